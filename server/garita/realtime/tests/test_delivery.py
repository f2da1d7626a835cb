from garita.core.events import publish_event
from garita.passes.services import revoke_pass
from garita.realtime.tests.support import build_message_payload
from tests.factories import PassFactory, ResidentFactory, StaffSessionFactory, UnitFactory

MARKER_EVENT = "test:marker"


def read_pending_events(*clients):
    """Return what each of `clients` received so far. Redis keeps the order, so a broadcast marks the end."""
    publish_event(room=None, event=MARKER_EVENT, payload={})
    return [client.read_events_before(MARKER_EVENT) for client in clients]


def send_and_wait_for_event(client, thread):
    """Return the sent message once its event is published, which can be after its ack."""
    ack = client.emit_with_ack("message:send", build_message_payload(thread))
    client.read_events_before("message:new")
    return ack["message"]


def test_an_event_reaches_every_client_of_its_complex_on_both_workers_and_no_other(worker_urls, connect_staff, unit):
    guest_pass = PassFactory(unit=unit)
    own_sessions = StaffSessionFactory.create_batch(2, staff__complex=unit.complex)
    sessions = [*own_sessions, *StaffSessionFactory.create_batch(2)]
    clients = [connect_staff(url, session) for url, session in zip(worker_urls * 2, sessions, strict=True)]
    read_pending_events(*clients)

    revoke_pass(guest_pass=guest_pass)

    expected_events = [("data:changed", {"resource": "passes"})]
    assert read_pending_events(*clients) == [expected_events, expected_events, [], []]


def test_a_residents_message_reaches_the_gate_on_another_worker(
    worker_urls, connect_staff, connect_resident, guard_session, resident, thread
):
    resident_socket = connect_resident(worker_urls[0], resident)
    guard_socket = connect_staff(worker_urls[1], guard_session)
    read_pending_events(guard_socket)

    ack = resident_socket.emit_with_ack("message:send", build_message_payload(thread))

    assert guard_socket.read_event() == ("message:new", ack["message"])


def test_a_message_reaches_the_residents_of_its_unit_only(
    worker_urls, connect_staff, connect_resident, guard_session, resident, thread
):
    residents = [resident, ResidentFactory(unit=thread.unit), ResidentFactory(unit__complex=thread.complex)]
    resident_sockets = [connect_resident(worker_urls[0], each_resident) for each_resident in residents]

    message = send_and_wait_for_event(connect_staff(worker_urls[1], guard_session), thread)

    expected_events = [("message:new", message)]
    assert read_pending_events(*resident_sockets) == [expected_events, expected_events, []]


def test_a_resident_who_changes_unit_stops_receiving_the_former_thread(
    worker_urls, connect_staff, connect_resident, guard_session, resident, thread
):
    resident_socket = connect_resident(worker_urls[0], resident)
    resident.unit = UnitFactory(complex=thread.complex)
    resident.save()

    send_and_wait_for_event(connect_staff(worker_urls[1], guard_session), thread)

    assert read_pending_events(resident_socket) == [[]]


def test_a_resident_receives_no_staff_event(worker_urls, connect_staff, connect_resident, guard_session, resident):
    sockets = [connect_resident(worker_urls[0], resident), connect_staff(worker_urls[0], guard_session)]
    read_pending_events(*sockets)
    complex = resident.unit.complex

    PassFactory(unit=resident.unit)
    complex.status = "paused"
    complex.min_app_version = "2.0.0"
    complex.save()

    resident_events, guard_events = read_pending_events(*sockets)
    assert {event for event, _payload in guard_events} == {"data:changed", "complex:status", "config:changed"}
    assert resident_events == []


def test_an_oversized_packet_closes_the_socket(worker_urls, connect_staff, guard_session, thread):
    guard_socket = connect_staff(worker_urls[0], guard_session)

    guard_socket.client.emit("message:send", build_message_payload(thread, padding="x" * 100_000))

    guard_socket.read_events_before("disconnect")
    assert not thread.messages.exists()
