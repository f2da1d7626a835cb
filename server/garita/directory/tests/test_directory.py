import hashlib

import pytest
from django.utils import timezone

from garita.complexes.models import Complex, Gate
from tests.factories import ResidentFactory, UnitFactory, UserFactory


@pytest.fixture
def reachable_resident(unit, gate):
    Complex.objects.update(pbx_url="http://127.0.0.1:8088", pbx_trunk="trunk")
    Gate.objects.update(phone_endpoint="PJSIP/north-gate")
    user = UserFactory(last_login=timezone.now())
    return ResidentFactory(unit=unit, user=user, phone="+12025550142", whatsapp_username="ana.ruiz")


def get_only_resident(client):
    [resident] = client.get("/directory").json()["residents"]
    return resident


def test_directory_lists_only_current_residents(guard_client, unit, resident):
    ResidentFactory(unit=unit, active=False)

    directory = guard_client.get("/directory").json()

    assert [entry["name"] for entry in directory["residents"]] == ["Ana Ruiz"]
    assert directory["units"] == [{"id": str(unit.id), "label": "A-101", "residentIds": [str(resident.id)]}]


def test_units_are_ordered_by_number(guard_client, complex):
    for label in ("Casa 10", "Casa 2", "Casa 1"):
        UnitFactory(complex=complex, label=label)

    units = guard_client.get("/directory").json()["units"]

    assert [unit["label"] for unit in units] == ["Casa 1", "Casa 2", "Casa 10"]


def test_directory_holds_no_contact_detail_or_token(guard_client, reachable_resident):
    content = guard_client.get("/directory").text

    for secret in ("5550142", "ana.ruiz", reachable_resident.email, reachable_resident.qr_token):
        assert secret not in content


def test_directory_holds_the_digest_of_the_qr_token(guard_client, resident):
    assert get_only_resident(guard_client)["qrTokenHash"] == hashlib.sha256(resident.qr_token.encode()).hexdigest()


@pytest.mark.usefixtures("reachable_resident")
@pytest.mark.parametrize(
    ("complex_fields", "expected_channels"),
    [
        ({"plan_call_app": True}, ["app", "whatsapp", "phone"]),
        ({"plan_call_app": False, "plan_call_phone": False}, ["whatsapp"]),
        ({"pbx_url": ""}, ["app", "whatsapp"]),
    ],
)
def test_channels_follow_the_plan_and_the_pbx(guard_client, complex_fields, expected_channels):
    Complex.objects.update(**complex_fields)

    assert get_only_resident(guard_client)["availableChannels"] == expected_channels


def test_resident_without_contact_details_has_no_channel(guard_client, unit):
    ResidentFactory(unit=unit, email="")

    resident = get_only_resident(guard_client)

    assert (resident["hasContact"], resident["availableChannels"]) == (False, [])


def test_unchanged_directory_answers_304(guard_client, resident):
    etag = guard_client.get("/directory")["ETag"]

    assert guard_client.get("/directory", headers={"If-None-Match": etag}).status_code == 304


def test_changed_directory_is_sent_again(guard_client, unit):
    etag = guard_client.get("/directory")["ETag"]
    ResidentFactory(unit=unit)

    assert guard_client.get("/directory", headers={"If-None-Match": etag}).status_code == 200
