from functools import partial
from uuid import uuid4

import pytest

from garita.chat.models import Message
from garita.chat.tests.factories import MessageFactory, ThreadFactory
from garita.realtime.tests.support import build_message_payload, emit_as_resident, emit_as_staff, sign_in_resident
from tests.factories import PhotoFactory
from tests.support import capture_queries, run_concurrently


def test_stores_a_guards_message_without_raising_the_unread_count(guard_session, thread):
    ack = emit_as_staff(guard_session, "message:send", build_message_payload(thread, text=" Hello \n"))

    thread.refresh_from_db()
    assert ack["message"].items() >= {"sender": "gate", "senderName": "Diego Ramos", "text": "Hello"}.items()
    assert (str(thread.last_message_id), thread.unread_for_gate) == (ack["message"]["id"], 0)


def test_a_residents_message_raises_the_unread_count(resident, thread):
    ack = emit_as_resident(resident, "message:send", build_message_payload(thread))

    thread.refresh_from_db()
    assert (ack["message"]["sender"], thread.unread_for_gate) == ("resident", 1)


def test_a_retry_after_a_lost_ack_stores_and_publishes_one_message(
    guard_session, thread, published_events, run_on_commit
):
    payload = build_message_payload(thread)

    with run_on_commit():
        first_ack, second_ack = (emit_as_staff(guard_session, "message:send", payload) for _ in range(2))

    assert second_ack == first_ack
    assert thread.messages.count() == 1
    assert [published.event for published in published_events] == ["message:new"]


def test_concurrent_copies_and_other_messages_keep_the_unread_count_exact(transactional_db, resident, thread):
    sign_in_resident(resident)
    payloads = [build_message_payload(thread), build_message_payload(thread)] * 2

    acks = run_concurrently([partial(emit_as_resident, resident, "message:send", payload) for payload in payloads])

    thread.refresh_from_db()
    assert all(ack["ok"] for ack in acks)
    assert (thread.messages.count(), thread.unread_for_gate) == (2, 2)


def test_does_not_reveal_the_message_of_another_author_through_its_id(resident, thread):
    earlier_message = MessageFactory(thread=thread)

    ack = emit_as_resident(resident, "message:send", build_message_payload(thread, id=str(earlier_message.id)))

    assert (ack["code"], list(ack["fields"])) == ("validation_error", ["id"])


@pytest.mark.parametrize(
    "text", ["<script>alert(1)</script>", "🙂" * 1000, "line one\nline two"], ids=["markup", "longest", "two lines"]
)
def test_keeps_text_as_it_was_written(guard_session, thread, text):
    emit_as_staff(guard_session, "message:send", build_message_payload(thread, text=text))

    assert thread.messages.get().text == text


@pytest.mark.parametrize(
    "text",
    ["", "  \n", "x" * 1001, "a\x00b", "\ud800", 7],
    ids=["empty", "blank", "too long", "NUL", "lone surrogate", "number"],
)
def test_refuses_invalid_text(guard_session, thread, text):
    ack = emit_as_staff(guard_session, "message:send", build_message_payload(thread, text=text))

    assert (ack["code"], list(ack["fields"])) == ("validation_error", ["text"])


def test_accepts_a_photo_without_text(guard, guard_session, thread):
    photo = PhotoFactory(complex=thread.complex, uploaded_by=guard.user)

    ack = emit_as_staff(guard_session, "message:send", build_message_payload(thread, text="", photoKey=str(photo.id)))

    assert ack["message"]["photoKey"] == str(photo.id)


def test_refuses_an_unknown_photo(guard_session, thread):
    ack = emit_as_staff(guard_session, "message:send", build_message_payload(thread, photoKey=str(uuid4())))

    assert list(ack["fields"]) == ["photoKey"]


def test_a_resident_cannot_attach_a_photo_that_the_gate_took(guard, resident, thread):
    photo = PhotoFactory(complex=thread.complex, uploaded_by=guard.user)

    ack = emit_as_resident(resident, "message:send", build_message_payload(thread, photoKey=str(photo.id)))

    assert list(ack["fields"]) == ["photoKey"]


def test_a_resident_cannot_write_in_another_units_thread(complex, resident):
    ack = emit_as_resident(resident, "message:send", build_message_payload(ThreadFactory(unit__complex=complex)))

    assert ack["code"] == "not_found"
    assert not Message.objects.exists()


def test_a_guard_cannot_write_in_another_complex(guard_session):
    ack = emit_as_staff(guard_session, "message:send", build_message_payload(ThreadFactory()))

    assert ack["code"] == "not_found"
    assert not Message.objects.exists()


def test_stays_within_its_query_ceiling(guard_session, thread):
    with capture_queries() as queries:
        ack = emit_as_staff(guard_session, "message:send", build_message_payload(thread))

    assert ack["ok"]
    assert len(queries) <= 6
