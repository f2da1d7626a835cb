from contextlib import closing
from datetime import timedelta

import pytest

from garita.calls.choices import OUTCOME_BY_END_REASON, EndReason
from garita.calls.pbx.bridged_call import BridgedCall, CallLeg
from garita.calls.pbx.client import AriClient, AriError
from garita.calls.tests.replay_pbx import CLEANUP_REQUESTS, RECORDING_NAMES, load_recording


def run_call(pbx, report_status=lambda status: True, password="ari-secret"):
    with closing(AriClient(base_url=pbx.url, username="garita", password=password)) as client:
        return BridgedCall(client=client, call_id="call").run_until_hangup(
            gate=CallLeg("PJSIP/gate", "A-101", "100"),
            resident=CallLeg("PJSIP/12025550199@trunk", "Gatehouse", "12025550100"),
            report_status=report_status,
        )


@pytest.mark.parametrize("name", RECORDING_NAMES)
def test_gives_the_recorded_outcome(replay_pbx, name):
    replay_pbx.recording = load_recording(name)

    end_reason = run_call(replay_pbx)

    assert OUTCOME_BY_END_REASON[end_reason] == replay_pbx.recording["outcome"]


@pytest.mark.parametrize("name", RECORDING_NAMES)
def test_sends_the_recorded_requests_and_deletes_its_resources(replay_pbx, name):
    replay_pbx.recording = load_recording(name)

    run_call(replay_pbx)

    assert replay_pbx.requests == [exchange["request"] for exchange in replay_pbx.recording["exchanges"]]
    assert replay_pbx.requests[-3:] == CLEANUP_REQUESTS


def test_sends_the_bodies_that_asterisk_accepted(replay_pbx, settings):
    settings.CALL_RING_TIMEOUT = timedelta(seconds=3)

    run_call(replay_pbx)

    exchanges = replay_pbx.recording["exchanges"]
    assert replay_pbx.bodies == {exchange["request"]: exchange["body"] for exchange in exchanges if "body" in exchange}


@pytest.mark.parametrize(
    ("name", "expected_reason"),
    [
        ("busy_486", EndReason.BUSY),
        ("declined_603", EndReason.DECLINED),
        ("no_answer", EndReason.NOT_ANSWERED),
        ("gate_hangup_while_ringing", EndReason.CANCELED),
        ("gate_no_answer", EndReason.GATE_UNREACHABLE),
        ("gate_unregistered", EndReason.GATE_UNREACHABLE),
        ("trunk_silent", EndReason.TRUNK_ERROR),
    ],
)
def test_tells_why_a_call_was_not_answered(replay_pbx, name, expected_reason):
    replay_pbx.recording = load_recording(name)

    assert run_call(replay_pbx) == expected_reason


def test_does_not_ring_the_resident_after_a_cancellation(replay_pbx):
    end_reason = run_call(replay_pbx, report_status=lambda status: False)

    assert end_reason == EndReason.CANCELED
    assert replay_pbx.requests == ["POST /channels/call-gate", *CLEANUP_REQUESTS]


def test_reads_a_destroyed_gate_channel_as_a_cancellation(replay_pbx):
    replay_pbx.find_exchange("POST /channels/call-gate/ring")["status"] = 404

    assert run_call(replay_pbx) == EndReason.CANCELED


def test_deletes_its_resources_when_the_bridge_is_refused(replay_pbx):
    replay_pbx.find_exchange("POST /bridges/call-bridge")["status"] = 500

    with pytest.raises(AriError, match="HTTP 500"):
        run_call(replay_pbx)

    assert replay_pbx.requests[-3:] == CLEANUP_REQUESTS


def test_deletes_its_resources_when_the_event_socket_closes(replay_pbx):
    replay_pbx.find_exchange("POST /channels/call-gate")["events"] = []

    def close_event_socket(status):
        replay_pbx.close_event_socket()
        return True

    with pytest.raises(AriError, match="ConnectionClosed"):
        run_call(replay_pbx, report_status=close_event_socket)

    assert replay_pbx.requests[-3:] == CLEANUP_REQUESTS


def test_keeps_the_outcome_and_deletes_the_rest_when_one_deletion_fails(replay_pbx):
    replay_pbx.find_exchange("DELETE /channels/call-gate")["status"] = 500

    end_reason = run_call(replay_pbx)

    assert end_reason == EndReason.COMPLETED
    assert replay_pbx.requests[-3:] == CLEANUP_REQUESTS


def test_rings_nobody_with_a_wrong_password(replay_pbx):
    with pytest.raises(AriError, match="HTTP 401"):
        run_call(replay_pbx, password="wrong")

    assert replay_pbx.requests == []


def test_caller_name_cannot_replace_the_caller_number():
    leg = CallLeg("PJSIP/gate", 'A" <911>\r\n\\', "100")

    assert leg.caller_id == '"A 911" <100>'
