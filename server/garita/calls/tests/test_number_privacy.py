import logging
import re

import pytest
from celery.signals import task_prerun
from django.utils import timezone

from garita.calls.models import CallRecord
from garita.calls.tasks import end_expired_calls
from garita.calls.tests.factories import RESIDENT_PHONE
from garita.calls.tests.replay_pbx import RECORDING_NAMES, load_recording
from garita.realtime.tests.support import emit_as_resident

# The last seven digits, with or without separators.
NUMBER_PATTERN = re.compile(r"\W{0,2}".join(RESIDENT_PHONE[-7:]))


@pytest.fixture
def collect_output(pbx, guard_client, published_events, caplog):
    """Returns the text of the given responses and of every list, socket event, task argument and log line so far."""
    caplog.set_level(logging.DEBUG)
    task_arguments = []

    def record_task(args, kwargs, **signal_fields):
        task_arguments.append((args, kwargs))

    def collect_text(*responses):
        paths = ["/directory", "/calls", *(f"/calls/{call.id}" for call in CallRecord.objects.all())]
        http_messages = [response.serialize() for response in (*responses, *map(guard_client.get, paths))]
        return f"{http_messages} {published_events} {task_arguments} {caplog.text}"

    task_prerun.connect(record_task)
    yield collect_text
    task_prerun.disconnect(record_task)


def test_the_pbx_receives_the_number(pbx, post_call):
    post_call("phone")

    assert NUMBER_PATTERN.search(str(pbx.bodies))


@pytest.mark.parametrize("name", RECORDING_NAMES)
def test_a_phone_call_hides_the_number(pbx, post_call, guard_client, collect_output, name):
    pbx.recording = load_recording(name)

    start_response = post_call("phone")
    end_response = guard_client.post(f"/calls/{start_response.json()['id']}/end", {})

    assert end_response.json()["outcome"] == pbx.recording["outcome"]
    assert not NUMBER_PATTERN.search(collect_output(start_response, end_response))


def test_a_pbx_outage_hides_the_number(pbx, post_call, collect_output):
    pbx.stop_serving()

    output = collect_output(post_call("phone"))

    assert "PBX error" in output
    assert not NUMBER_PATTERN.search(output)


def test_a_refused_pbx_request_hides_the_number(pbx, post_call, collect_output):
    pbx.find_exchange("POST /bridges/call-bridge")["status"] = 500

    output = collect_output(post_call("phone"))

    assert "HTTP 500" in output
    assert not NUMBER_PATTERN.search(output)


@pytest.mark.parametrize("outcome", ["answered", "no_answer", "failed"])
def test_a_whatsapp_call_hides_the_number(post_call, guard_client, collect_output, outcome):
    start_response = post_call("whatsapp")
    end_response = guard_client.post(f"/calls/{start_response.json()['id']}/end", {"outcome": outcome})

    assert not NUMBER_PATTERN.search(collect_output(start_response, end_response))


def test_whatsapp_does_not_fall_back_to_the_number(post_call, resident, collect_output):
    resident.whatsapp_username = ""
    resident.save()

    assert not NUMBER_PATTERN.search(collect_output(post_call("whatsapp")))


@pytest.mark.parametrize(
    "events", [[], ["call:decline"], ["call:accept"], ["call:accept", "call:connected", "call:end"]], ids=str
)
def test_an_app_call_hides_the_number(post_call, resident, collect_output, events):
    response = post_call("app")

    acks = [emit_as_resident(resident, event, {"id": response.json()["id"]}) for event in ["call:receive", *events]]
    CallRecord.objects.update(expires_at=timezone.now())
    end_expired_calls.delay()

    assert all(ack["ok"] for ack in acks)
    assert not NUMBER_PATTERN.search(f"{acks} {collect_output(response)}")
