from typing import Any

from garita.chat.serializers import OpenThreadSerializer, SendMessageSerializer, serialize_message
from garita.chat.services import mark_thread_read, send_message
from garita.realtime.clients import Client
from garita.realtime.handlers import handle_event


@handle_event("message:send", serializer=SendMessageSerializer, plan_flag="plan_chat")
def handle_message_send(client: Client, data: dict[str, Any]) -> dict[str, Any]:
    return {"message": serialize_message(send_message(author=client.person, **data))}


@handle_event("thread:open", serializer=OpenThreadSerializer, plan_flag="plan_chat")
def handle_thread_open(client: Client, data: dict[str, Any]) -> None:
    mark_thread_read(reader=client.person, **data)
