import pytest

from garita.calls.tests.factories import ReachableResidentFactory
from garita.core.events import get_resident_room, get_session_room
from garita.notifications.models import OutgoingMail
from garita.realtime.tests.support import emit_as_resident, emit_as_staff
from tests.factories import StaffSessionFactory

OFFER = {"type": "offer", "sdp": "v=0\r\n"}
CANDIDATE = {"candidate": "candidate:1 1 udp 1 192.0.2.1 5000 typ host", "sdpMid": "0", "sdpMLineIndex": 0}


@pytest.fixture
def ringing_call(create_call):
    return create_call(status="ringing")


@pytest.fixture
def accepted_call(create_call):
    return create_call(status="connecting", resident_socket_id="phone")


def test_receiving_a_call_tells_both_sides_that_it_rings(
    create_call, resident, guard_session, published_events, run_on_commit
):
    call = create_call(status="dialing")

    with run_on_commit():
        ack = emit_as_resident(resident, "call:receive", {})

    [event] = [event for event in published_events if event.event == "call:status"]
    assert (ack["call"]["id"], ack["call"]["gateName"]) == (str(call.id), "North Gate")
    assert event.room == [get_session_room(guard_session.id), get_resident_room(resident.id)]
    assert event.payload["status"] == "ringing"


def test_a_phone_call_does_not_ring_the_portal(create_call, resident):
    create_call(channel="phone", status="ringing")

    assert emit_as_resident(resident, "call:receive", {}) == {"ok": True, "call": None}


def test_the_first_device_to_accept_wins(ringing_call, resident):
    first_ack = emit_as_resident(resident, "call:accept", {"id": str(ringing_call.id)}, sid="phone")
    second_ack = emit_as_resident(resident, "call:accept", {"id": str(ringing_call.id)}, sid="laptop")

    ringing_call.refresh_from_db()
    assert (first_ack["ok"], second_ack["code"]) == (True, "call_unavailable")
    assert (ringing_call.status, ringing_call.resident_socket_id) == ("connecting", "phone")


def test_a_declined_call_is_logged_without_a_mail(ringing_call, resident):
    emit_as_resident(resident, "call:decline", {"id": str(ringing_call.id)})

    ringing_call.refresh_from_db()
    assert (ringing_call.outcome, ringing_call.end_reason) == ("no_answer", "declined")
    assert not OutgoingMail.objects.exists()


def test_another_device_cannot_decline_an_accepted_call(accepted_call, resident):
    ack = emit_as_resident(resident, "call:decline", {"id": str(accepted_call.id)}, sid="laptop")

    assert ack["code"] == "call_unavailable"


@pytest.mark.parametrize(
    ("events", "expected_outcome"), [(["call:connected", "call:end"], "answered"), (["call:end"], "failed")]
)
def test_an_accepted_call_is_answered_only_once_its_audio_connects(accepted_call, resident, events, expected_outcome):
    for event in events:
        emit_as_resident(resident, event, {"id": str(accepted_call.id)})

    accepted_call.refresh_from_db()
    assert accepted_call.outcome == expected_outcome


@pytest.mark.parametrize("event", ["call:accept", "call:decline", "call:connected", "call:end"])
def test_another_resident_of_the_unit_cannot_act_on_the_call(ringing_call, unit, event):
    ack = emit_as_resident(ReachableResidentFactory(unit=unit), event, {"id": str(ringing_call.id)})

    assert ack["code"] == "not_found"


def test_the_guard_cannot_accept_for_the_resident(ringing_call, guard_session):
    assert emit_as_staff(guard_session, "call:accept", {"id": str(ringing_call.id)})["code"] == "permission_denied"


def test_relays_the_offer_to_the_accepting_device_only(accepted_call, guard_session, published_events, run_on_commit):
    signal = {"id": str(accepted_call.id), "description": OFFER}

    with run_on_commit():
        emit_as_staff(guard_session, "call:signal", signal)

    assert published_events == [("phone", "call:signal", signal)]


def test_relays_a_candidate_to_the_guards_session(
    accepted_call, resident, guard_session, published_events, run_on_commit
):
    signal = {"id": str(accepted_call.id), "candidate": CANDIDATE}

    with run_on_commit():
        emit_as_resident(resident, "call:signal", signal, sid="phone")

    assert published_events[-1] == (get_session_room(guard_session.id), "call:signal", signal)


def test_refuses_a_signal_from_another_device_of_the_resident(accepted_call, resident):
    ack = emit_as_resident(resident, "call:signal", {"id": str(accepted_call.id), "candidate": CANDIDATE}, sid="laptop")

    assert ack["code"] == "not_found"


def test_refuses_a_signal_from_another_session(accepted_call, guard):
    ack = emit_as_staff(
        StaffSessionFactory(staff=guard), "call:signal", {"id": str(accepted_call.id), "description": OFFER}
    )

    assert ack["code"] == "not_found"


def test_refuses_a_signal_before_the_call_is_accepted(ringing_call, guard_session):
    ack = emit_as_staff(guard_session, "call:signal", {"id": str(ringing_call.id), "description": OFFER})

    assert ack["code"] == "not_found"


@pytest.mark.parametrize("signal", [{}, {"description": "v=0"}, {"description": OFFER, "candidate": CANDIDATE}])
def test_refuses_a_malformed_signal(accepted_call, guard_session, signal):
    ack = emit_as_staff(guard_session, "call:signal", {"id": str(accepted_call.id), **signal})

    assert ack["code"] == "validation_error"
