"""A client for Asterisk's REST Interface (ARI).

Request bodies, responses and events contain the resident's number, so none of them is logged or put in an exception.
"""

import json
import logging
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import httpx
from websockets.exceptions import WebSocketException
from websockets.headers import build_authorization_basic
from websockets.sync.client import connect

REQUEST_TIMEOUT_SECONDS = 5

AriEvent = dict[str, Any]

logger = logging.getLogger(__name__)
# websockets logs every frame at DEBUG level.
websocket_logger = logging.getLogger(f"{__name__}.websocket")
websocket_logger.setLevel(logging.INFO)


class AriError(Exception):
    """The PBX is unreachable, or it refused a request."""

    status_code: int | None = None


class AriResponseError(AriError):
    def __init__(self, response: httpx.Response) -> None:
        super().__init__(f"{response.request.method} {response.url.path} returned HTTP {response.status_code}")
        self.status_code = response.status_code


class AriClient:
    def __init__(self, *, base_url: str, username: str, password: str) -> None:
        self.api_url = f"{base_url.rstrip('/')}/ari"
        self.headers = {"Authorization": build_authorization_basic(username, password)}
        # Both transports bypass any HTTP proxy and trust the system's certificate store.
        self.http_client = httpx.Client(
            base_url=self.api_url,
            headers=self.headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
            verify=ssl.create_default_context(),
        )

    def close(self) -> None:
        self.http_client.close()

    def send_request(self, method: str, path: str, body: dict[str, Any] | None = None) -> None:
        try:
            response = self.http_client.request(method, path, json=body)
        except httpx.HTTPError as error:
            raise AriError(f"{method} {path} failed: {error!r}") from error
        if not response.is_success:
            raise AriResponseError(response)

    def delete_resource(self, path: str) -> None:
        """Delete the channel or bridge at `path`, if it exists. A failure is logged, so that cleanup continues."""
        try:
            self.send_request("DELETE", path)
        except AriError as error:
            if error.status_code != httpx.codes.NOT_FOUND:
                logger.warning("PBX cleanup failed: %s", error)

    @contextmanager
    def subscribe_to_events(self, *, app_name: str, idle_timeout: float) -> Iterator[Iterator[AriEvent]]:
        """Yield the endless event stream of the Stasis application `app_name`.

        Raises `AriError` when the WebSocket cannot open, closes, or is silent for `idle_timeout` seconds.
        """
        url = httpx.URL(f"{self.api_url}/events", params={"app": app_name})
        try:
            with connect(
                str(url.copy_with(scheme="wss" if url.scheme == "https" else "ws")),
                additional_headers=self.headers,
                open_timeout=REQUEST_TIMEOUT_SECONDS,
                # With a bounded queue, the unread events that follow a hang-up would block the closing handshake.
                max_queue=None,
                proxy=None,
                logger=websocket_logger,
            ) as websocket:
                yield iter(lambda: json.loads(websocket.recv(timeout=idle_timeout)), None)
        except (OSError, WebSocketException) as error:
            raise AriError(f"The event WebSocket failed: {type(error).__name__}: {error}") from error
