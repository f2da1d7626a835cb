"""Relays WebRTC descriptions and candidates between the guard's device and the page that accepted the call."""

from collections.abc import Mapping
from uuid import UUID

from garita.accounts.models import StaffSession
from garita.calls.models import CallRecord
from garita.core.events import get_session_room, publish_event


def relay_guard_signal(*, call_id: UUID, session: StaffSession, signal: Mapping[str, object]) -> None:
    call = session.calls.filter_unfinished().exclude(resident_socket_id="").get(id=call_id)
    publish_event(call.resident_socket_id, "call:signal", {"id": str(call_id), **signal})


def relay_resident_signal(*, call_id: UUID, socket_id: str, signal: Mapping[str, object]) -> None:
    call = CallRecord.objects.filter_unfinished().get(id=call_id, resident_socket_id=socket_id)
    publish_event(get_session_room(call.staff_session_id), "call:signal", {"id": str(call_id), **signal})
