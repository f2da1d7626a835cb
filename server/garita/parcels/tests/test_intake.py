from datetime import UTC, datetime
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from garita.notifications.tasks import send_mail, send_missed_mails
from garita.parcels.models import Parcel
from garita.parcels.tests.builders import build_intake_body
from tests.factories import ResidentFactory
from tests.support import create_session_client, run_concurrently


def test_intake_stores_a_pending_parcel_at_the_gate_of_the_guard(guard_client, resident):
    body = build_intake_body(resident, count=2, courierPasswordUsed=True)

    response = guard_client.post("/parcels", body)

    expected_fields = {**body, "status": "pending", "gateName": "North Gate", "receivedByName": "Diego Ramos"}
    assert response.status_code == 201
    assert {name: response.json()[name] for name in expected_fields} == expected_fields


def test_intake_never_stores_a_submitted_password(guard_client, resident):
    guard_client.post("/parcels", build_intake_body(resident, courierPasswordUsed=True, courierPassword="tulipan"))

    assert "tulipan" not in str(Parcel.objects.values().get())


def test_intake_mails_the_recipient(guard_client, resident, run_on_commit, mailoutbox):
    with run_on_commit():
        guard_client.post("/parcels", build_intake_body(resident))

    [message] = mailoutbox
    assert message.to == [resident.email]
    assert message.subject == "Your Amazon parcel is at North Gate"
    assert "TBA300412978" in message.body


@pytest.mark.time_machine(datetime(2027, 7, 11, 5, 30, tzinfo=UTC))
def test_mail_uses_the_language_of_the_recipient_and_the_zone_of_the_complex(
    guard_client, complex, run_on_commit, mailoutbox
):
    complex.time_zone = "America/Mexico_City"
    complex.save()
    resident = ResidentFactory(unit__complex=complex, language="es")

    with run_on_commit():
        guard_client.post("/parcels", build_intake_body(resident, count=2))

    assert mailoutbox[0].subject == "Tus 2 paquetes de Amazon están en North Gate"
    assert "recibido: 10 jul, 23:30" in mailoutbox[0].body.lower()


def test_intake_reports_a_recipient_without_email(guard_client, unit):
    response = guard_client.post("/parcels", build_intake_body(ResidentFactory(unit=unit, email="")))

    assert response.status_code == 201
    assert response.json()["recipientHasEmail"] is False


def test_intake_succeeds_without_the_broker_and_mails_later(
    guard_client, resident, monkeypatch, run_on_commit, mailoutbox
):
    monkeypatch.setattr(send_mail, "delay", Mock(side_effect=OperationalError))
    with run_on_commit():
        response = guard_client.post("/parcels", build_intake_body(resident))

    send_missed_mails()

    assert response.status_code == 201
    assert len(mailoutbox) == 1


def test_intake_tells_other_devices_to_refetch(guard_client, resident, run_on_commit, published_events):
    with run_on_commit():
        guard_client.post("/parcels", build_intake_body(resident))

    assert [(event.event, event.payload) for event in published_events] == [("data:changed", {"resource": "parcels"})]


def test_retried_intake_gives_one_parcel_and_one_mail(guard_client, resident, run_on_commit, mailoutbox):
    body = build_intake_body(resident)

    with run_on_commit():
        responses = [guard_client.post("/parcels", body) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert responses[0].json() == responses[1].json()
    assert (Parcel.objects.count(), len(mailoutbox)) == (1, 1)


def test_concurrent_copies_give_one_parcel_and_one_mail(transactional_db, guard_session, resident, mailoutbox):
    body = build_intake_body(resident)

    responses = run_concurrently([lambda: create_session_client(guard_session).post("/parcels", body)] * 10)

    assert sorted(response.status_code for response in responses) == [200] * 9 + [201]
    assert (Parcel.objects.count(), len(mailoutbox)) == (1, 1)


def test_intake_rejects_a_recipient_outside_the_unit(guard_client, unit, other_unit_resident):
    response = guard_client.post("/parcels", build_intake_body(other_unit_resident, unitId=str(unit.id)))

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["residentId"]
    assert not Parcel.objects.exists()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("count", 0),
        ("count", 100),
        ("count", 9400100000000000000006),
        ("count", "TBA300412978"),
        ("courier", "  "),
        ("tracking", "7" * 65),
        ("photoKey", "00000000-0000-4000-8000-000000000000"),
    ],
)
def test_intake_reports_an_invalid_value_at_its_field(guard_client, resident, field, value):
    response = guard_client.post("/parcels", build_intake_body(resident, **{field: value}))

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize(
    ("tracking", "expected_tracking"),
    [
        ("LOCAL-77", "LOCAL-77"),
        ("guía#7/b", "guía#7/b"),
        ("1234 " * 16, "1234" * 16),
        ("42078745\x1d9400100000000000000006", "420787459400100000000000000006"),
        (None, ""),
    ],
)
def test_tracking_is_stored_without_whitespace_or_control_characters(
    guard_client, resident, tracking, expected_tracking
):
    response = guard_client.post("/parcels", build_intake_body(resident, tracking=tracking))

    assert response.json()["tracking"] == expected_tracking


def test_intake_accepts_a_tracking_number_that_is_already_pending(guard_client, resident, pending_parcel):
    response = guard_client.post("/parcels", build_intake_body(resident, tracking=pending_parcel.tracking))

    assert response.status_code == 201
