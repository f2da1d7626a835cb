import pytest
from django.db import OperationalError

from garita.realtime.tests.support import build_message_payload, emit_as_resident, emit_as_staff


@pytest.fixture
def payload(thread):
    return build_message_payload(thread)


@pytest.mark.parametrize("event", ["message:send", "thread:open"])
def test_refuses_events_while_the_complex_is_paused(complex, guard_session, resident, event, payload):
    complex.status = "paused"
    complex.pause_reason = "Contract renewal"
    complex.save()

    acks = [emit_as_staff(guard_session, event, payload), emit_as_resident(resident, event, payload)]

    assert acks == [{"ok": False, "code": "complex_paused", "message": "Contract renewal"}] * 2


@pytest.mark.parametrize("event", ["message:send", "thread:open"])
def test_refuses_chat_events_outside_the_plan(complex, guard_session, resident, event, payload):
    complex.plan_chat = False
    complex.save()

    acks = [emit_as_staff(guard_session, event, payload), emit_as_resident(resident, event, payload)]

    assert [ack["code"] for ack in acks] == ["feature_disabled"] * 2


def test_checks_the_session_on_every_event(guard, guard_session, payload):
    guard.sessions.all().end()

    assert emit_as_staff(guard_session, "message:send", payload)["code"] == "not_authenticated"


def test_acknowledges_an_unknown_event_with_an_error(guard_session):
    assert emit_as_staff(guard_session, "message:delete", {})["code"] == "validation_error"


@pytest.mark.parametrize("malformed_payload", [None, "text", 7, [], b"bytes", {}, {"id": [], "threadId": 7}])
def test_acknowledges_a_malformed_payload_with_an_error(guard_session, malformed_payload):
    assert emit_as_staff(guard_session, "message:send", malformed_payload)["code"] == "validation_error"


@pytest.mark.parametrize("exception", [RuntimeError("internal detail"), OperationalError("internal detail")])
def test_acknowledges_and_logs_a_server_fault(monkeypatch, caplog, guard_session, payload, exception):
    def raise_exception(**kwargs):
        raise exception

    monkeypatch.setattr("garita.realtime.chat.send_message", raise_exception)

    ack = emit_as_staff(guard_session, "message:send", payload)

    assert ack["code"] == "service_unavailable"
    assert "internal detail" not in ack["message"]
    assert "internal detail" in caplog.text


def test_answers_in_the_language_of_the_handshake(guard_session, payload):
    ack = emit_as_staff(guard_session, "message:send", {**payload, "text": ""}, language="es")

    assert ack["fields"] == {"text": ["Escribe un mensaje o agrega una foto."]}


def test_answers_in_the_language_of_the_resident(resident, payload):
    resident.language = "es"
    resident.save()

    ack = emit_as_resident(resident, "message:send", {**payload, "text": ""})

    assert ack["fields"] == {"text": ["Escribe un mensaje o agrega una foto."]}
