"""Runs the handlers of client events, with the same checks and the same errors as an API request."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.utils import translation
from djangorestframework_camel_case.util import camel_to_underscore, camelize
from rest_framework.serializers import Serializer

from garita.core.errors import ApiError, MalformedRequestError, ServiceUnavailableError
from garita.core.exception_handler import convert_exception
from garita.realtime.clients import Client, authenticate_client
from garita.realtime.handshake import Handshake

logger = logging.getLogger(__name__)

HandlerFunction = Callable[[Client, dict[str, Any]], dict[str, Any] | None]


@dataclass(frozen=True)
class Handler:
    function: HandlerFunction
    serializer: type[Serializer[Any]]
    plan_flag: str


handlers_by_event: dict[str, Handler] = {}


def handle_event(
    event: str, *, serializer: type[Serializer[Any]], plan_flag: str
) -> Callable[[HandlerFunction], HandlerFunction]:
    """Register the decorated function for `event`. `plan_flag` names the Complex plan field that the event needs.

    The function receives the Client and the payload that `serializer` validated. What it returns is added to the ack.
    """

    def register_function(function: HandlerFunction) -> HandlerFunction:
        handlers_by_event[event] = Handler(function, serializer, plan_flag)
        return function

    return register_function


def process_event(sid: str, handshake: Handshake, event: str, payload: object) -> dict[str, Any]:
    """Return the ack for `event`. It never raises, because python-socketio would then send no ack."""
    language = handshake.language
    try:
        client = authenticate_client(sid, handshake)
        language = language or client.default_language
        with translation.override(language):
            ack = {"ok": True, **run_handler(client, event, payload)}
    except Exception as exception:
        with translation.override(language or None):
            ack = {"ok": False, **resolve_error(exception).get_body()}
    return dict(camelize(ack))


def run_handler(client: Client, event: str, payload: object) -> dict[str, Any]:
    handler = handlers_by_event.get(event)
    if handler is None or not isinstance(payload, dict):
        raise MalformedRequestError
    client.complex.require_active()
    client.complex.require_feature(handler.plan_flag)
    # Nested keys keep their case, because a WebRTC signal is relayed as it arrived.
    serializer = handler.serializer(data={camel_to_underscore(key): value for key, value in payload.items()})
    serializer.is_valid(raise_exception=True)
    return handler.function(client, dict(serializer.validated_data)) or {}


def resolve_error(exception: Exception) -> ApiError:
    """Return the error to report to a client for `exception`. A server fault is logged."""
    if error := convert_exception(exception):
        return error
    logger.error("A Socket.IO handler failed", exc_info=exception)
    return ServiceUnavailableError()
