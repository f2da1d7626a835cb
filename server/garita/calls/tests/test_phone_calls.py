from django.utils import timezone

from garita.calls.models import CallRecord
from garita.calls.tasks import end_expired_calls, place_phone_call
from garita.calls.tests.replay_pbx import CLEANUP_REQUESTS, load_recording
from garita.core.events import get_session_room


def test_publishes_each_status_to_the_guard_only(pbx, post_call, published_events, guard_session):
    post_call("phone")

    status_events = [event for event in published_events if event.event == "call:status"]
    assert [event.payload["status"] for event in status_events] == ["ringing_gate", "ringing", "connected", "ended"]
    assert all(event.room == [get_session_room(guard_session.id)] for event in status_events)


def test_dials_the_resident_through_the_trunk_and_shows_the_unit_at_the_gate(pbx, post_call):
    post_call("phone")

    assert pbx.bodies["POST /channels/call-gate"]["callerId"] == '"A-101" <100>'
    assert pbx.bodies["POST /channels/call-resident"]["endpoint"] == "PJSIP/12025550199@trunk"


def test_records_the_outcome_and_its_reason(pbx, post_call):
    pbx.recording = load_recording("busy_486")

    post_call("phone")

    assert CallRecord.objects.values_list("outcome", "end_reason").get() == ("no_answer", "busy")


def test_fails_when_the_pbx_is_down(pbx, post_call):
    pbx.stop_serving()

    post_call("phone")

    assert CallRecord.objects.values_list("outcome", "end_reason").get() == ("failed", "pbx_error")


def test_a_late_task_does_not_place_an_ended_call(pbx, create_call):
    call = create_call(channel="phone", end_reason="canceled")

    place_phone_call(str(call.id))

    assert pbx.requests == []


def test_ending_the_call_hangs_up_both_phones(pbx, create_call, guard_client):
    call = create_call(channel="phone", status="connected")

    guard_client.post(f"/calls/{call.id}/end", {})

    assert pbx.requests == CLEANUP_REQUESTS


def test_hangs_up_the_phones_that_a_dead_worker_left(pbx, create_call):
    create_call(channel="phone", status="ringing", expires_at=timezone.now())

    end_expired_calls()

    assert pbx.requests == CLEANUP_REQUESTS
