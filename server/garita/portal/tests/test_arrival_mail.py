from uuid import uuid4

import pytest
from django.utils import timezone

from garita.complexes.models import Resident
from garita.complexes.services import move_out_resident
from garita.notifications.tests.support import deliver_mails
from garita.passes.models import Pass
from tests.support import build_replay_metadata


@pytest.fixture
def entry_body(guest_pass):
    return {
        "id": str(uuid4()),
        "personType": "visitor",
        "name": guest_pass.guest_name,
        "unitId": str(guest_pass.unit_id),
        "passId": str(guest_pass.id),
    }


def test_host_gets_the_gate_and_the_local_time(guard_client, resident, entry_body):
    guard_client.post("/visits", entry_body)

    [mail] = deliver_mails()
    assert (mail.to, mail.subject) == ([resident.email], "Camila Torres has arrived")
    assert "North Gate" in mail.body
    assert "10 Jul, 20:30" in mail.body


def test_mail_is_in_the_language_of_the_host(guard_client, entry_body):
    Resident.objects.update(language="es")

    guard_client.post("/visits", entry_body)

    assert [mail.subject for mail in deliver_mails()] == ["Llegó Camila Torres"]


def test_repeated_request_sends_one_mail(guard_client, entry_body):
    guard_client.post("/visits", entry_body)
    guard_client.post("/visits", entry_body)

    assert len(deliver_mails()) == 1


def test_refused_entry_sends_no_mail(guard_client, entry_body):
    Pass.objects.update(uses=1)

    assert guard_client.post("/visits", entry_body).status_code == 409
    assert deliver_mails() == []


def test_pass_without_a_host_sends_no_mail(guard_client, entry_body):
    Pass.objects.update(host=None)

    assert guard_client.post("/visits", entry_body).status_code == 201
    assert deliver_mails() == []


def test_replayed_entry_sends_no_mail_to_a_host_who_moved_out(guard_client, guard_session, resident, entry_body):
    entry_body["replayMetadata"] = build_replay_metadata(guard_session, timezone.now())
    move_out_resident(resident=resident)

    assert guard_client.post("/visits", entry_body).status_code == 201
    assert deliver_mails() == []


def test_markup_in_the_name_of_a_guest_stays_text(guard_client, entry_body):
    guard_client.post("/visits", entry_body | {"name": "<script>alert(1)</script>"})

    html = deliver_mails()[0].alternatives[0].content
    assert "&lt;script&gt;alert(1)" in html
    assert "<script>" not in html
