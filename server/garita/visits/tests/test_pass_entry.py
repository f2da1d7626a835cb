from datetime import UTC, datetime

import pytest

from garita.passes.models import Pass
from garita.visits.models import Visit
from garita.visits.tests.builders import build_pass_entry_body
from tests.factories import PassFactory, UnitFactory

PAST = datetime(2020, 1, 1, tzinfo=UTC)
FUTURE = datetime(2100, 1, 1, tzinfo=UTC)


def test_pass_admits_as_many_entries_as_it_allows(guard_client, unit):
    guest_pass = PassFactory(unit=unit, max_uses=2)

    status_codes = [guard_client.post("/visits", build_pass_entry_body(guest_pass)).status_code for _ in range(3)]

    assert status_codes == [201, 201, 409]
    assert Pass.objects.get().status == "used"


@pytest.mark.parametrize(
    ("pass_fields", "expected_code"),
    [
        ({"uses": 1}, "pass_used"),
        ({"valid_to": PAST}, "pass_expired"),
        ({"revoked_at": PAST}, "pass_revoked"),
        ({"valid_from": FUTURE}, "pass_not_yet_valid"),
    ],
)
def test_entry_on_an_invalid_pass_is_refused(guard_client, unit, pass_fields, expected_code):
    response = guard_client.post("/visits", build_pass_entry_body(PassFactory(unit=unit, **pass_fields)))

    assert (response.status_code, response.json()["code"]) == (409, expected_code)
    assert not Visit.objects.exists()


def test_pass_of_another_unit_is_refused(guard_client, complex, unit):
    body = build_pass_entry_body(PassFactory(unit=unit), unitId=str(UnitFactory(complex=complex).id))

    response = guard_client.post("/visits", body)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["passId"])


def test_retry_after_a_lost_response_returns_the_stored_visit(guard_client, unit):
    body = build_pass_entry_body(PassFactory(unit=unit))
    first_response = guard_client.post("/visits", body)

    second_response = guard_client.post("/visits", body)

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())
    assert (Visit.objects.count(), Pass.objects.get().uses) == (1, 1)


def test_retry_publishes_no_event(guard_client, unit, published_events, run_on_commit):
    body = build_pass_entry_body(PassFactory(unit=unit))
    guard_client.post("/visits", body)

    with run_on_commit():
        guard_client.post("/visits", body)

    assert published_events == []
