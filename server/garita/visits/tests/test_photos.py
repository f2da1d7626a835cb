from uuid import uuid4

import pytest

from garita.complexes.models import Complex
from garita.passes.models import Pass
from garita.visits.tests.builders import build_entry_body, build_pass_entry_body
from tests.factories import PassFactory, PhotoFactory, VisitFactory


@pytest.mark.parametrize(
    ("rule", "fields", "expected_message"),
    [
        ("requires_visitor_id_photo", {}, "ID photo required"),
        ("requires_supplier_id_photo", {"personType": "supplier"}, "ID photo required"),
        ("requires_vehicle_photo", {"plate": "JKL4821"}, "Vehicle photo required"),
        ("requires_plate_photo", {"plate": "JKL4821"}, "Plate photo required"),
    ],
)
def test_entry_without_a_required_photo_is_refused(guard_client, unit, rule, fields, expected_message):
    Complex.objects.update(**{rule: True})

    error = guard_client.post("/visits", build_entry_body(unit, **fields)).json()

    assert (error["code"], error["message"]) == ("photo_required", expected_message)


@pytest.mark.parametrize(
    ("rule", "person_type"),
    [
        ("requires_visitor_id_photo", "supplier"),
        ("requires_supplier_id_photo", "visitor"),
        ("requires_vehicle_photo", "visitor"),
        ("requires_plate_photo", "visitor"),
    ],
)
def test_rule_does_not_apply_to_another_person_type_or_a_pedestrian(guard_client, unit, rule, person_type):
    Complex.objects.update(**{rule: True})

    assert guard_client.post("/visits", build_entry_body(unit, personType=person_type)).status_code == 201


def test_refusal_for_a_photo_spends_no_pass_use(guard_client, unit):
    Complex.objects.update(requires_visitor_id_photo=True)

    guard_client.post("/visits", build_pass_entry_body(PassFactory(unit=unit)))

    assert Pass.objects.get().uses == 0


def test_uploaded_photo_satisfies_the_rule(guard_client, complex, unit):
    Complex.objects.update(requires_visitor_id_photo=True)
    photo_keys = {"id": str(PhotoFactory(complex=complex).id)}

    visit = guard_client.post("/visits", build_entry_body(unit, photoKeys=photo_keys, missingPhotos=["id"])).json()

    assert (visit["photoKeys"], visit["missingPhotos"]) == (photo_keys, [])


def test_photo_whose_upload_failed_satisfies_the_rule_and_is_flagged(guard_client, unit):
    Complex.objects.update(requires_visitor_id_photo=True)

    visit = guard_client.post("/visits", build_entry_body(unit, missingPhotos=["id"])).json()

    assert visit["missingPhotos"] == ["id"]


def test_unknown_photo_key_is_refused(guard_client, unit):
    response = guard_client.post("/visits", build_entry_body(unit, photoKeys={"id": str(uuid4())}))

    assert (response.status_code, list(response.json()["fields"])) == (400, ["photoKeys"])


def test_late_photo_clears_its_missing_flag(guard, guard_client, complex):
    visit = VisitFactory(entry_staff=guard, missing_photos=["id", "plate"])
    key = str(PhotoFactory(complex=complex).id)

    details = guard_client.put(f"/visits/{visit.id}/photos/plate", {"key": key}).json()

    assert (details["photoKeys"], details["missingPhotos"]) == ({"plate": key}, ["id"])


def test_late_photo_never_replaces_an_attached_one(guard, guard_client, complex):
    visit = VisitFactory(entry_staff=guard, plate_photo=PhotoFactory(complex=complex))

    response = guard_client.put(f"/visits/{visit.id}/photos/plate", {"key": str(PhotoFactory(complex=complex).id)})

    assert response.json()["photoKeys"] == {"plate": str(visit.plate_photo_id)}


def test_unknown_photo_type_is_not_found(guard, guard_client, complex):
    visit = VisitFactory(entry_staff=guard)

    response = guard_client.put(f"/visits/{visit.id}/photos/face", {"key": str(PhotoFactory(complex=complex).id)})

    assert response.status_code == 404
