from datetime import timedelta

from garita.chat.tests.factories import GateMessageFactory, MessageFactory
from garita.core.events import get_complex_room, get_resident_room
from garita.realtime.tests.support import emit_as_resident, emit_as_staff
from tests.support import capture_queries


def list_unread_messages(thread):
    return list(thread.messages.filter(read_at=None))


def test_a_guard_reads_only_the_residents_messages(guard_session, thread):
    MessageFactory.create_batch(2, thread=thread)
    gate_message = GateMessageFactory(thread=thread)

    emit_as_staff(guard_session, "thread:open", {"threadId": str(thread.id)})

    thread.refresh_from_db()
    assert thread.unread_for_gate == 0
    assert list_unread_messages(thread) == [gate_message]


def test_a_resident_reads_only_the_gates_messages(resident, thread):
    resident_message = MessageFactory(thread=thread)
    GateMessageFactory(thread=thread)

    emit_as_resident(resident, "thread:open", {"threadId": str(thread.id)})

    thread.refresh_from_db()
    assert thread.unread_for_gate == 1
    assert list_unread_messages(thread) == [resident_message]


def test_a_resident_does_not_read_messages_from_before_their_move_in(resident, thread):
    earlier_message = GateMessageFactory(thread=thread, sent_at=resident.moved_in_at - timedelta(days=1))

    emit_as_resident(resident, "thread:open", {"threadId": str(thread.id)})

    assert list_unread_messages(thread) == [earlier_message]


def test_tells_every_gate_and_the_unit_once(guard_session, resident, thread, published_events, run_on_commit):
    MessageFactory(thread=thread, resident=resident)

    with run_on_commit():
        for _ in range(2):
            emit_as_staff(guard_session, "thread:open", {"threadId": str(thread.id)})

    [(rooms, event, payload)] = published_events
    assert rooms == [get_complex_room(thread.complex_id), get_resident_room(resident.id)]
    assert (event, payload["threadId"], payload["reader"]) == ("thread:read", str(thread.id), "gate")


def test_a_resident_cannot_open_another_units_thread(complex, resident):
    message = GateMessageFactory(thread__unit__complex=complex)

    ack = emit_as_resident(resident, "thread:open", {"threadId": str(message.thread_id)})

    assert ack["code"] == "not_found"
    assert list_unread_messages(message.thread) == [message]


def test_stays_within_its_query_ceiling(guard_session, thread):
    MessageFactory.create_batch(3, thread=thread)

    with capture_queries() as queries:
        ack = emit_as_staff(guard_session, "thread:open", {"threadId": str(thread.id)})

    assert ack == {"ok": True}
    assert len(queries) <= 5
