import asyncio
from typing import Any

import socketio

from garita.core.errors import NotAuthenticatedError
from garita.core.events import SESSION_ENDED_EVENT
from garita.realtime.clients import authenticate_client
from garita.realtime.handlers import resolve_error
from garita.realtime.threads import run_in_thread

NAMESPACE = "/"
REAUTHENTICATION_INTERVAL_SECONDS = 30


class LocalSocketManager(socketio.AsyncManager):
    """Closes each socket that receives SESSION_ENDED_EVENT. Only the process that holds a socket can close it."""

    async def emit(self, event: str, data: Any, namespace: str, room: str | None = None, **kwargs: Any) -> None:
        await super().emit(event, data, namespace, room, **kwargs)
        if event == SESSION_ENDED_EVENT:
            for sid in self.list_sids(room):
                await self.server.disconnect(sid, ignore_queue=True)

    def list_sids(self, room: str | None = None) -> list[str]:
        return [sid for sid, _engine_sid in self.get_participants(NAMESPACE, room)]


class SessionAwareManager(socketio.AsyncRedisManager, LocalSocketManager):
    """AsyncRedisManager passes each event from Redis to the `emit` of the next base class."""

    def initialize(self) -> None:
        super().initialize()
        self.reauthentication_task = self.server.start_background_task(self.reauthenticate_periodically)

    async def reauthenticate_periodically(self) -> None:
        """Close the sockets whose session expired, or ended while Redis was down."""
        while True:
            await asyncio.sleep(REAUTHENTICATION_INTERVAL_SECONDS)
            # One socket at a time, so that a thread stays free for events.
            for sid in self.list_sids():
                if self.is_connected(sid, NAMESPACE) and await self.has_session_ended(sid):
                    await self.server.emit(SESSION_ENDED_EVENT, {}, to=sid, ignore_queue=True)

    async def has_session_ended(self, sid: str) -> bool:
        try:
            socket_session = await self.server.get_session(sid)
            await run_in_thread(authenticate_client, sid, socket_session["handshake"])
        except Exception as exception:
            return isinstance(resolve_error(exception), NotAuthenticatedError)
        return False
