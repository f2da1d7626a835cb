from typing import Any

import socketio
from django.conf import settings

from garita.core.limits import MAX_JSON_BYTES
from garita.realtime import calls, chat  # noqa: F401 (they register their handlers)
from garita.realtime.clients import authenticate_client
from garita.realtime.handlers import process_event, resolve_error
from garita.realtime.handshake import is_allowed_origin, read_handshake
from garita.realtime.manager import SessionAwareManager
from garita.realtime.threads import run_in_thread

# The default heartbeat takes 45 s to notice a dead link.
HEARTBEAT_SECONDS = 5

sio = socketio.AsyncServer(
    async_mode="asgi",
    client_manager=SessionAwareManager(settings.REDIS_URL, channel=settings.SOCKETIO_CHANNEL),
    # Long polling needs sticky sessions, which several Uvicorn workers on one port do not have.
    transports=["websocket"],
    cors_allowed_origins=is_allowed_origin,
    ping_interval=HEARTBEAT_SECONDS,
    ping_timeout=HEARTBEAT_SECONDS,
    max_http_buffer_size=MAX_JSON_BYTES,
    # Each socket's events run in order, so one client cannot queue unbounded work.
    async_handlers=False,
)


@sio.on("connect")
async def handle_connect(sid: str, environ: dict[str, Any], auth: object) -> None:
    handshake = read_handshake(environ, auth)
    await sio.save_session(sid, {"handshake": handshake})
    try:
        client = await run_in_thread(authenticate_client, sid, handshake)
    except Exception as exception:
        error = resolve_error(exception)
        raise socketio.exceptions.ConnectionRefusedError(error.code, error.get_body()) from exception
    for room in client.rooms:
        await sio.enter_room(sid, room)


@sio.on("*")
async def handle_client_event(event: str, sid: str, payload: object = None, *extra: object) -> dict[str, Any]:
    socket_session = await sio.get_session(sid)
    return await run_in_thread(process_event, sid, socket_session["handshake"], event, payload)
