"""Real Uvicorn processes on the test database, and real Socket.IO clients."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from itertools import takewhile
from queue import Queue
from urllib.parse import urlsplit

import socketio
from django.conf import settings
from django.db import connection

# Below the reauthentication interval, so that a test of an immediate disconnect does not wait for the periodic one.
TIMEOUT_SECONDS = 25
SHORT_INTERVAL_APPLICATION = "garita.realtime.tests.short_interval_asgi:application"


def build_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres://"))
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@contextmanager
def run_worker(application="config.asgi:application", **environment):
    """Start one Uvicorn process and yield its URL. The port is already open, so a client waits for the start."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", application, "--fd", str(listener.fileno()), "--log-level", "warning"],
            cwd=settings.BASE_DIR,
            env={
                **os.environ,
                "DJANGO_SETTINGS_MODULE": "garita.realtime.tests.worker_settings",
                "DATABASE_URL": build_test_database_url(),
                **environment,
            },
            pass_fds=[listener.fileno()],
        )
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            process.kill()
            process.wait()


class SocketClient:
    """Records the events that it receives, including "connect_error" and "disconnect"."""

    def __init__(self, url, *, token=None, session_key=None, origin=None):
        self.events = Queue()
        websocket_options = {"origin": origin or url}
        self.client = socketio.Client(
            reconnection=False, request_timeout=TIMEOUT_SECONDS, websocket_extra_options=websocket_options
        )
        self.client.on("*", lambda event, payload: self.events.put((event, payload)))
        self.client.on("connect", lambda: self.events.put(("connect", None)))
        self.client.on("connect_error", lambda error: self.events.put(("connect_error", error)))
        self.client.on("disconnect", lambda reason: self.events.put(("disconnect", reason)))
        self.client.connect(
            url,
            auth={"token": token} if token else None,
            headers={"Cookie": f"{settings.SESSION_COOKIE_NAME}={session_key}"} if session_key else {},
            transports=["websocket"],
            wait=False,
        )

    def read_event(self):
        return self.events.get(timeout=TIMEOUT_SECONDS)

    def read_events_before(self, last_event):
        """Wait for `last_event`, and return the `(event, payload)` pairs that arrived before it."""
        return list(takewhile(lambda item: item[0] != last_event, iter(self.read_event, None)))

    def emit_with_ack(self, event, payload):
        return self.client.call(event, payload, timeout=TIMEOUT_SECONDS)

    def close(self):
        self.client.disconnect()
