from functools import partial

import pytest

from garita.parcels.models import Parcel
from garita.parcels.tests.builders import build_reassign_body
from garita.parcels.tests.factories import ParcelFactory
from tests.factories import PassFactory, ResidentFactory, StaffFactory
from tests.support import create_staff_client, run_concurrently


def post_delivery(client, parcel, qr_token):
    return client.post(f"/parcels/{parcel.id}/deliver", {"qrToken": qr_token})


def test_any_resident_of_the_unit_can_collect(guard_client, unit, pending_parcel):
    collector = ResidentFactory(unit=unit, name="Luis Ruiz")

    parcel = post_delivery(guard_client, pending_parcel, collector.qr_token).json()

    assert parcel["status"] == "delivered"
    assert (parcel["collectedByName"], parcel["deliveredByName"]) == ("Luis Ruiz", "Diego Ramos")
    assert parcel["deliveredAt"] is not None


@pytest.mark.parametrize(
    "create_token",
    [
        pytest.param(lambda unit: ResidentFactory(unit__complex=unit.complex).qr_token, id="another unit"),
        pytest.param(lambda unit: ResidentFactory(unit=unit, active=False).qr_token, id="former resident"),
        pytest.param(lambda unit: PassFactory(unit=unit).token, id="guest pass"),
        pytest.param(lambda unit: "HELLO", id="unknown"),
    ],
)
def test_token_of_anyone_else_leaves_the_parcel_pending(guard_client, unit, pending_parcel, create_token):
    response = post_delivery(guard_client, pending_parcel, create_token(unit))

    assert response.status_code == 409
    assert response.json() == {"code": "qr_unit_mismatch", "message": "QR does not match this unit"}
    assert Parcel.objects.get().status == Parcel.Status.PENDING


def test_repeated_delivery_changes_nothing(guard_client, resident, pending_parcel):
    first_response = post_delivery(guard_client, pending_parcel, resident.qr_token)

    second_response = post_delivery(guard_client, pending_parcel, resident.qr_token)

    assert second_response.status_code == 200
    assert second_response.json() == first_response.json()


def test_delivered_parcel_is_not_handed_to_a_second_resident(guard_client, guard, resident):
    parcel = ParcelFactory(resident=resident, received_by=guard, delivered=True)

    response = post_delivery(guard_client, parcel, ResidentFactory(unit=resident.unit).qr_token)

    assert response.status_code == 409
    assert response.json()["code"] == "parcel_not_pending"


def test_two_guards_at_once_give_one_success_and_one_refusal(transactional_db, complex, resident, pending_parcel):
    clients = [create_staff_client(StaffFactory(complex=complex)) for _ in range(2)]

    responses = run_concurrently(
        [partial(post_delivery, client, pending_parcel, resident.qr_token) for client in clients]
    )

    outcomes = {(response.status_code, response.json().get("code")) for response in responses}
    assert outcomes == {(200, None), (409, "parcel_not_pending")}


def test_delivery_and_reassignment_at_once_apply_only_one(
    transactional_db, guard_client, administrator_client, pending_parcel, other_unit_resident
):
    reassign_path = f"/parcels/{pending_parcel.id}/reassign"

    responses = run_concurrently(
        [
            partial(post_delivery, guard_client, pending_parcel, pending_parcel.resident.qr_token),
            partial(administrator_client.post, reassign_path, build_reassign_body(other_unit_resident)),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert Parcel.objects.values_list("status", "unit__label").get() in [("delivered", "A-101"), ("pending", "B-202")]
