import base64
import hashlib
import hmac
import time
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from garita.calls.models import CallRecord
from garita.calls.tests.factories import CallFactory
from garita.core.events import get_resident_room
from tests.factories import StaffFactory
from tests.support import create_staff_client, run_concurrently


def test_app_call_rings_the_residents_portal(post_call, resident, published_events, run_on_commit):
    with run_on_commit():
        response = post_call("app")

    [event] = published_events
    assert (response.status_code, response.json()["status"]) == (201, "dialing")
    assert (event.room, event.event) == (get_resident_room(resident.id), "call:incoming")


def test_app_call_gets_time_limited_turn_credentials(post_call, settings):
    settings.TURN_URLS = ["turn:turn.example.com:3478"]
    settings.TURN_SECRET = "turn-secret"

    call = post_call("app").json()

    [server] = call["iceServers"]
    expiry, call_id = server["username"].split(":")
    expected_digest = hmac.new(b"turn-secret", server["username"].encode(), hashlib.sha1).digest()
    assert (server["urls"], call_id) == (settings.TURN_URLS, call["id"])
    assert int(expiry) == pytest.approx(time.time() + 1200, abs=60)
    assert base64.b64decode(server["credential"]) == expected_digest


def test_app_call_uses_no_ice_server_by_default(post_call):
    assert post_call("app").json()["iceServers"] == []


def test_whatsapp_call_links_to_the_username(post_call):
    assert post_call("whatsapp").json()["whatsappUrl"] == "https://wa.me/ana.ruiz"


@pytest.mark.parametrize(
    ("channel", "field_name", "empty_value"),
    [("app", "user", None), ("whatsapp", "whatsapp_username", ""), ("phone", "phone", "")],
)
def test_refuses_a_channel_that_cannot_reach_the_resident(pbx, post_call, resident, channel, field_name, empty_value):
    setattr(resident, field_name, empty_value)
    resident.save()

    response = post_call(channel)

    assert (response.status_code, response.json()["code"]) == (409, "channel_unavailable")
    assert not CallRecord.objects.exists()


@pytest.mark.parametrize("channel", ["app", "whatsapp", "phone"])
def test_refuses_a_channel_outside_the_plan(post_call, complex, channel):
    setattr(complex, f"plan_call_{channel}", False)
    complex.save()

    response = post_call(channel)

    assert (response.status_code, response.json()["code"]) == (403, "feature_disabled")


def test_refuses_a_resident_who_moved_out(post_call, resident):
    resident.active = False
    resident.save()

    assert post_call("whatsapp").status_code == 400


def test_refuses_an_app_call_while_another_guard_is_calling(post_call, resident):
    CallFactory(resident=resident, status="connected")

    assert post_call("app").json()["code"] == "channel_unavailable"


def test_concurrent_app_calls_ring_the_resident_once(transactional_db, complex, resident):
    clients = [create_staff_client(StaffFactory(complex=complex)) for _ in range(4)]
    body = {"residentId": str(resident.id), "channel": "app"}

    responses = run_concurrently([partial(client.post, "/calls", body) for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_a_new_call_ends_the_unfinished_call_of_the_device(post_call, create_call):
    earlier_call = create_call(status="ringing")

    response = post_call("app")

    earlier_call.refresh_from_db()
    assert response.status_code == 201
    assert earlier_call.outcome == "no_answer"


def test_a_new_call_leaves_a_whatsapp_call_open_for_its_report(post_call, create_call):
    earlier_call = create_call(channel="whatsapp", status="awaiting_outcome")

    post_call("app")

    earlier_call.refresh_from_db()
    assert earlier_call.status == "awaiting_outcome"


@pytest.mark.parametrize(
    ("channel", "status", "body", "expected_outcome"),
    [
        ("whatsapp", "awaiting_outcome", {"outcome": "answered"}, "answered"),
        ("whatsapp", "awaiting_outcome", {"outcome": "no_answer"}, "no_answer"),
        ("whatsapp", "awaiting_outcome", {"outcome": "failed"}, "failed"),
        ("whatsapp", "awaiting_outcome", {}, "failed"),
        ("app", "ringing", {}, "no_answer"),
        ("app", "ringing", {"outcome": "answered"}, "no_answer"),
        ("app", "connecting", {"outcome": "failed"}, "failed"),
        ("app", "connected", {}, "answered"),
        ("app", "connected", {"outcome": "failed"}, "answered"),
    ],
)
def test_ending_a_call_records_its_outcome(guard_client, create_call, channel, status, body, expected_outcome):
    call = create_call(channel=channel, status=status)

    guard_client.post(f"/calls/{call.id}/end", body)

    assert guard_client.get(f"/calls/{call.id}").json()["outcome"] == expected_outcome


def test_ending_an_ended_call_keeps_its_outcome(guard_client, create_call):
    call = create_call(end_reason="declined")

    response = guard_client.post(f"/calls/{call.id}/end", {"outcome": "failed"})

    assert (response.status_code, response.json()["endReason"]) == (200, "declined")


def test_only_the_caller_ends_a_call(administrator_client, create_call):
    call = create_call(status="connected")

    assert administrator_client.post(f"/calls/{call.id}/end", {}).json()["code"] == "permission_denied"


def test_lists_the_calls_of_the_complex_newest_first(guard_client, create_call, complex):
    older_call = create_call(started_at=timezone.now() - timedelta(hours=1))
    colleague_call = CallFactory(resident__unit__complex=complex)
    CallFactory()

    results = guard_client.get("/calls").json()["results"]

    assert [call["id"] for call in results] == [str(colleague_call.id), str(older_call.id)]


def test_lists_the_calls_of_one_unit(guard_client, create_call, complex, unit):
    unit_call = create_call()
    CallFactory(resident__unit__complex=complex)

    results = guard_client.get("/calls", {"unitId": unit.id}).json()["results"]

    assert [call["id"] for call in results] == [str(unit_call.id)]
