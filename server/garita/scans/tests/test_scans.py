from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from garita.complexes.models import Complex
from garita.parcels.tests.factories import ParcelFactory
from garita.visits.tests.builders import build_pass_entry_body
from tests.factories import PassFactory, ResidentFactory, VisitFactory


def scan_token(client, token):
    return client.post("/scans", {"token": token}).json()


def test_valid_pass_shows_its_guest_unit_and_host(guard_client, unit, resident):
    guest_pass = PassFactory(unit=unit, host=resident, guest_name="Camila Torres")

    result = scan_token(guard_client, guest_pass.token)

    assert result["state"] == "valid"
    assert (
        result["pass"].items() >= {"guestName": "Camila Torres", "unitLabel": "A-101", "hostName": "Ana Ruiz"}.items()
    )


def test_scan_spends_no_use(guard_client, unit):
    guest_pass = PassFactory(unit=unit)
    scan_token(guard_client, guest_pass.token)

    assert scan_token(guard_client, guest_pass.token)["state"] == "valid"


def test_pass_that_ended_yesterday_is_expired(guard_client, unit):
    now = timezone.now()
    guest_pass = PassFactory(unit=unit, valid_from=now - timedelta(days=2), valid_to=now - timedelta(days=1))

    assert scan_token(guard_client, guest_pass.token)["state"] == "expired"


def test_used_pass_offers_the_exit_of_its_guest(guard_client, unit):
    guest_pass = PassFactory(unit=unit)
    visit = guard_client.post("/visits", build_pass_entry_body(guest_pass)).json()

    result = scan_token(guard_client, guest_pass.token)

    assert (result["state"], result["pass"]["status"]) == ("used", "used")
    assert (result["openVisit"]["id"], result["openVisit"]["canExit"]) == (visit["id"], True)


def test_pass_whose_guest_has_left_has_no_open_visit(guard, guard_client, unit):
    guest_pass = PassFactory(unit=unit, uses=1)
    VisitFactory(entry_staff=guard, guest_pass=guest_pass, status="closed")

    assert "openVisit" not in scan_token(guard_client, guest_pass.token)


def test_pass_of_another_complex_reveals_nothing(guard_client):
    assert scan_token(guard_client, PassFactory(revoked_at=timezone.now()).token) == {"state": "wrong_complex"}


def test_resident_of_another_complex_reveals_nothing(guard_client):
    assert scan_token(guard_client, ResidentFactory().qr_token) == {"state": "wrong_complex"}


@pytest.mark.parametrize("token", ["HELLO", "0" * 20, "%", "' OR '1'='1"])
def test_unmatched_token_is_unknown(guard_client, unit, token):
    PassFactory(unit=unit)

    assert scan_token(guard_client, token) == {"state": "unknown"}


def test_inactive_resident_is_unknown(guard_client, unit):
    assert scan_token(guard_client, ResidentFactory(unit=unit, active=False).qr_token) == {"state": "unknown"}


def test_resident_scan_shows_their_open_visit(guard, guard_client, resident):
    visit = VisitFactory(entry_staff=guard, resident=resident, person_type="resident")

    result = scan_token(guard_client, resident.qr_token)

    assert (result["state"], result["resident"]["name"]) == ("resident", "Ana Ruiz")
    assert result["openVisit"]["id"] == str(visit.id)


def test_resident_scan_counts_the_pending_parcels_of_the_whole_unit(guard_client, unit, resident):
    ParcelFactory(resident=resident, received_at=datetime(2026, 7, 2, tzinfo=UTC))
    ParcelFactory(resident=ResidentFactory(unit=unit), received_at=datetime(2026, 7, 5, tzinfo=UTC))
    ParcelFactory(resident=resident, received_at=datetime(2026, 7, 1, tzinfo=UTC), delivered=True)

    result = scan_token(guard_client, resident.qr_token)

    assert (result["pendingParcelCount"], result["oldestParcelAt"]) == (2, "2026-07-02T00:00:00Z")


@pytest.mark.parametrize(("plan_parcels", "expected_status"), [(True, 200), (False, 403)])
def test_scanner_needs_access_or_parcels_in_the_plan(guard_client, resident, plan_parcels, expected_status):
    Complex.objects.update(plan_access=False, plan_parcels=plan_parcels)

    assert guard_client.post("/scans", {"token": resident.qr_token}).status_code == expected_status
