from typing import Any

from djangorestframework_camel_case.util import camelize

from garita.calls.models import CallRecord
from garita.calls.serializers import CallSerializer
from garita.complexes.channels import Channel
from garita.core.events import get_resident_room, get_session_room, publish_event


def serialize_call(call: CallRecord) -> dict[str, Any]:
    return dict(camelize(CallSerializer(call).data))


def publish_incoming_call(call: CallRecord) -> None:
    publish_event(get_resident_room(call.resident_id), "call:incoming", serialize_call(call))


def publish_call_status(call: CallRecord) -> None:
    rooms = [get_session_room(call.staff_session_id)]
    if call.channel == Channel.APP:
        rooms.append(get_resident_room(call.resident_id))
    publish_event(rooms, "call:status", serialize_call(call))
