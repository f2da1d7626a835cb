"""Publishes Socket.IO events from Django and Celery. An event only tells a client what to fetch again."""

from collections.abc import Mapping
from typing import Literal
from uuid import UUID

import socketio
from django.conf import settings

from garita.core.publishing import publish_on_commit

SESSION_ENDED_EVENT = "session:ended"

event_manager = socketio.RedisManager(
    settings.REDIS_URL,
    channel=settings.SOCKETIO_CHANNEL,
    write_only=True,
    redis_options=settings.REDIS_TIMEOUT_OPTIONS,
)


def get_complex_room(complex_id: UUID) -> str:
    """Return the room of the complex's staff."""
    return f"complex:{complex_id}"


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_resident_room(resident_id: UUID) -> str:
    return f"resident:{resident_id}"


def publish_event(room: str | list[str], event: str, payload: Mapping[str, object]) -> None:
    """Emit `event` after the current transaction commits. `payload` holds JSON primitives only.

    A failure is logged, and never fails the write.
    """
    publish_on_commit(lambda: event_manager.emit(event, payload, room=room))


def publish_data_changed(complex_id: UUID, resource: Literal["passes", "directory", "visits", "parcels"]) -> None:
    publish_event(get_complex_room(complex_id), "data:changed", {"resource": resource})
