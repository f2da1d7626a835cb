import pytest

from garita.accounts.models import Staff
from garita.parcels.tests.builders import build_reassign_body
from garita.parcels.tests.factories import ParcelFactory
from tests.factories import StaffFactory
from tests.support import create_staff_client, run_concurrently


def post_reassignment(client, parcel, resident, **overrides):
    return client.post(f"/parcels/{parcel.id}/reassign", build_reassign_body(resident, **overrides))


def test_parcel_stays_pending_under_the_new_unit(administrator_client, pending_parcel, other_unit_resident):
    parcel = post_reassignment(administrator_client, pending_parcel, other_unit_resident).json()

    assert (parcel["status"], parcel["unitLabel"], parcel["residentName"]) == ("pending", "B-202", "Priya Nair")


def test_each_reassignment_appends_history(administrator_client, pending_parcel, resident, other_unit_resident):
    post_reassignment(administrator_client, pending_parcel, other_unit_resident, reason="Wrong tower")

    history = post_reassignment(administrator_client, pending_parcel, resident, reason=" Right ").json()["history"]

    assert [
        (entry["fromUnitLabel"], entry["toUnitLabel"], entry["reason"], entry["staffName"]) for entry in history
    ] == [
        ("A-101", "B-202", "Wrong tower", "Marta Salinas"),
        ("B-202", "A-101", "Right", "Marta Salinas"),
    ]


def test_new_recipient_is_mailed(administrator_client, pending_parcel, other_unit_resident, run_on_commit, mailoutbox):
    with run_on_commit():
        post_reassignment(administrator_client, pending_parcel, other_unit_resident)

    assert [message.to for message in mailoutbox] == [[other_unit_resident.email]]


def test_search_follows_the_new_unit(administrator_client, pending_parcel, other_unit_resident):
    post_reassignment(administrator_client, pending_parcel, other_unit_resident)

    assert len(administrator_client.get("/parcels?q=b202").json()["results"]) == 1
    assert administrator_client.get("/parcels?q=a101").json()["results"] == []


@pytest.mark.parametrize(("permissions", "expected_status"), [([], 403), ([Staff.Permission.PARCEL_REASSIGN], 200)])
def test_guard_needs_the_permission(complex, pending_parcel, other_unit_resident, permissions, expected_status):
    client = create_staff_client(StaffFactory(complex=complex, permissions=permissions))

    response = post_reassignment(client, pending_parcel, other_unit_resident)

    assert response.status_code == expected_status


@pytest.mark.parametrize("reason", ["", "typo", "  typo   ", "x" * 501])
def test_reason_must_have_5_to_500_characters_after_trimming(
    administrator_client, pending_parcel, other_unit_resident, reason
):
    response = post_reassignment(administrator_client, pending_parcel, other_unit_resident, reason=reason)

    assert list(response.json()["fields"]) == ["reason"]


def test_recipient_must_live_in_the_new_unit(administrator_client, unit, pending_parcel, other_unit_resident):
    response = post_reassignment(administrator_client, pending_parcel, other_unit_resident, unitId=str(unit.id))

    assert list(response.json()["fields"]) == ["residentId"]


def test_recipient_must_change(administrator_client, pending_parcel, resident):
    response = post_reassignment(administrator_client, pending_parcel, resident)

    assert response.json()["fields"] == {"residentId": ["The parcel is already for this resident"]}


def test_delivered_parcel_cannot_be_reassigned(administrator_client, resident, other_unit_resident):
    parcel = ParcelFactory(resident=resident, delivered=True)

    response = post_reassignment(administrator_client, parcel, other_unit_resident)

    assert response.status_code == 409
    assert response.json()["code"] == "parcel_not_pending"


def test_concurrent_copies_give_one_history_entry_and_one_mail(
    transactional_db, administrator, pending_parcel, other_unit_resident, mailoutbox
):
    responses = run_concurrently(
        [lambda: post_reassignment(create_staff_client(administrator), pending_parcel, other_unit_resident)] * 4
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert (pending_parcel.history.count(), len(mailoutbox)) == (1, 1)
