"""The socket events of an app call."""

from typing import Any

from rest_framework.serializers import Serializer

from garita.calls.events import serialize_call
from garita.calls.services.resident import accept_call, confirm_connection, decline_call, hang_up_call, receive_call
from garita.calls.services.signaling import relay_guard_signal, relay_resident_signal
from garita.calls.socket_serializers import CallIdSerializer, SignalSerializer
from garita.calls.turn import build_ice_servers
from garita.complexes.models import Resident
from garita.core.errors import PermissionDeniedError
from garita.realtime.clients import Client
from garita.realtime.handlers import handle_event


def require_resident(client: Client) -> Resident:
    if client.resident is None:
        raise PermissionDeniedError
    return client.resident


@handle_event("call:receive", serializer=Serializer, plan_flag="plan_call_app")
def handle_call_receive(client: Client, data: dict[str, Any]) -> dict[str, Any]:
    call = receive_call(resident=require_resident(client))
    return {"call": serialize_call(call), "ice_servers": build_ice_servers(call.id)} if call else {"call": None}


@handle_event("call:accept", serializer=CallIdSerializer, plan_flag="plan_call_app")
def handle_call_accept(client: Client, data: dict[str, Any]) -> None:
    accept_call(call_id=data["id"], resident=require_resident(client), socket_id=client.sid)


@handle_event("call:decline", serializer=CallIdSerializer, plan_flag="plan_call_app")
def handle_call_decline(client: Client, data: dict[str, Any]) -> None:
    decline_call(call_id=data["id"], resident=require_resident(client))


@handle_event("call:connected", serializer=CallIdSerializer, plan_flag="plan_call_app")
def handle_call_connected(client: Client, data: dict[str, Any]) -> None:
    confirm_connection(call_id=data["id"], resident=require_resident(client))


@handle_event("call:end", serializer=CallIdSerializer, plan_flag="plan_call_app")
def handle_call_end(client: Client, data: dict[str, Any]) -> None:
    hang_up_call(call_id=data["id"], resident=require_resident(client))


@handle_event("call:signal", serializer=SignalSerializer, plan_flag="plan_call_app")
def handle_call_signal(client: Client, data: dict[str, Any]) -> None:
    call_id = data.pop("id")
    if client.staff_session:
        relay_guard_signal(call_id=call_id, session=client.staff_session, signal=data)
    else:
        relay_resident_signal(call_id=call_id, socket_id=client.sid, signal=data)
