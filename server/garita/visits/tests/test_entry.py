import pytest

from garita.complexes.models import Complex
from garita.visits.models import Visit
from garita.visits.tests.builders import build_entry_body, build_resident_entry_body
from tests.factories import PassFactory, UnitFactory, VisitFactory


def test_entry_opens_a_visit_at_the_gate_of_the_guard(guard_client, unit):
    response = guard_client.post("/visits", build_entry_body(unit))

    expected = {"status": "open", "unitLabel": "A-101", "entryGateName": "North Gate", "entryStaffName": "Diego Ramos"}
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


def test_entry_is_announced_to_the_other_gates(guard_client, unit, published_events, run_on_commit):
    with run_on_commit():
        guard_client.post("/visits", build_entry_body(unit))

    assert [event.payload for event in published_events] == [{"resource": "visits"}]


def test_optional_fields_accept_null(guard_client, unit):
    body = build_entry_body(unit, residentId=None, passId=None, plate=None, note=None, photoKeys={"id": None})

    assert guard_client.post("/visits", body).status_code == 201


@pytest.mark.parametrize(
    ("typed_plate", "expected_plate"),
    [("abc-123 d", "ABC123D"), (" ñ·42 ", "Ñ42"), ("--", ""), ("A " * 16, "A" * 16)],
)
def test_plate_is_normalized(guard_client, unit, typed_plate, expected_plate):
    assert guard_client.post("/visits", build_entry_body(unit, plate=typed_plate)).json()["plate"] == expected_plate


@pytest.mark.parametrize(("field_name", "value"), [("name", " "), ("name", "a" * 121), ("plate", "A" * 17)])
def test_value_outside_its_limit_is_refused(guard_client, unit, field_name, value):
    response = guard_client.post("/visits", build_entry_body(unit, **{field_name: value}))

    assert (response.status_code, list(response.json()["fields"])) == (400, [field_name])


@pytest.mark.parametrize(("person_type", "expected_company"), [("supplier", "Aqua Pura"), ("visitor", "")])
def test_company_is_stored_for_suppliers_only(guard_client, unit, person_type, expected_company):
    body = build_entry_body(unit, personType=person_type, company="Aqua Pura")

    assert guard_client.post("/visits", body).json()["company"] == expected_company


def test_entry_needs_access_in_the_plan(guard_client, unit):
    Complex.objects.update(plan_access=False)

    response = guard_client.post("/visits", build_entry_body(unit))

    assert (response.status_code, response.json()["code"]) == (403, "feature_disabled")


def test_id_of_a_visit_of_another_complex_is_refused(guard_client, unit):
    response = guard_client.post("/visits", build_entry_body(unit, id=str(VisitFactory().id)))

    assert (response.status_code, list(response.json()["fields"])) == (400, ["id"])


def test_resident_entry_needs_a_resident(guard_client, unit):
    response = guard_client.post("/visits", build_entry_body(unit, personType="resident"))

    assert (response.status_code, list(response.json()["fields"])) == (400, ["residentId"])


def test_resident_must_live_in_the_unit(guard_client, complex, resident):
    body = build_resident_entry_body(resident, unitId=str(UnitFactory(complex=complex).id))

    response = guard_client.post("/visits", body)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["residentId"])
    assert not Visit.objects.exists()


def test_resident_cannot_enter_on_a_pass(guard_client, unit, resident):
    response = guard_client.post("/visits", build_resident_entry_body(resident, passId=str(PassFactory(unit=unit).id)))

    assert (response.status_code, list(response.json()["fields"])) == (400, ["passId"])


def test_new_resident_entry_closes_the_earlier_one_without_an_exit_time(guard_client, resident):
    guard_client.post("/visits", build_resident_entry_body(resident))

    guard_client.post("/visits", build_resident_entry_body(resident))

    visits = Visit.objects.order_by("entry_at").values_list("status", "exit_at")
    assert list(visits) == [("closed", None), ("open", None)]
