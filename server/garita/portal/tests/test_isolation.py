from datetime import timedelta

import pytest
from django.utils import timezone

from garita.chat.tests.factories import GateMessageFactory
from garita.parcels.tests.factories import ParcelFactory
from garita.portal.tests.support import create_resident_client
from tests.factories import PassFactory, PhotoFactory, ResidentFactory, VisitFactory, build_jpeg_file
from tests.routes import STAFF_ROUTE_CASES, parametrize_cases, send_request

LIST_PATHS = ["/portal/", "/portal/parcels/", "/portal/passes/", "/portal/chat/", "/portal/chat/messages/"]
RECORD_PATHS = [
    "/portal/passes/{guest_pass.id}/",
    "/portal/passes/{guest_pass.id}/renew/",
    "/portal/parcels/{parcel.id}/photo/",
    "/portal/chat/photos/{message.photo_id}/",
    "/portal/chat/messages/before/{message.id}/",
]


@pytest.fixture
def records(resident, thread, complex, guard):
    guest_pass = PassFactory(unit=resident.unit, host=resident, guest_name="Private guest")
    VisitFactory(entry_staff=guard, unit=resident.unit, guest_pass=guest_pass, name="Private guest")
    return {
        "guest_pass": guest_pass,
        "parcel": ParcelFactory(resident=resident, courier="Private courier", photo=PhotoFactory(complex=complex)),
        "message": GateMessageFactory(thread=thread, text="Private text", photo=PhotoFactory(complex=complex)),
    }


@pytest.fixture
def other_unit_client(complex):
    moved_in_at = timezone.now() - timedelta(days=30)
    return create_resident_client(ResidentFactory(unit__complex=complex, moved_in_at=moved_in_at))


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_holds_nothing_of_another_unit(resident_client, other_unit_client, records, path):
    assert "Private" in resident_client.get(path).text
    assert "Private" not in other_unit_client.get(path).text


@pytest.mark.parametrize("path", RECORD_PATHS)
def test_record_of_another_unit_is_not_found(resident_client, other_unit_client, records, path):
    assert resident_client.get(path.format(**records)).status_code == 200
    assert other_unit_client.get(path.format(**records)).status_code == 404


@pytest.mark.parametrize("is_same_unit", [True, False])
def test_only_the_host_revokes_a_pass(unit, guest_pass, is_same_unit):
    other_resident = ResidentFactory(unit=unit) if is_same_unit else ResidentFactory(unit__complex=unit.complex)

    response = create_resident_client(other_resident).post(f"/portal/passes/{guest_pass.id}/revoke/")

    guest_pass.refresh_from_db()
    assert response.status_code == 404
    assert guest_pass.revoked_at is None


def test_id_photo_of_an_own_guest_is_not_found(resident_client, unit, guard):
    visit = VisitFactory(entry_staff=guard, unit=unit, id_photo=PhotoFactory(complex=unit.complex))

    assert resident_client.get(f"/portal/chat/photos/{visit.id_photo_id}/").status_code == 404


def test_unsent_upload_of_another_resident_is_not_found(resident_client, other_unit_client):
    key = resident_client.post("/portal/chat/photos/", {"file": build_jpeg_file()}).json()["key"]

    assert other_unit_client.get(f"/portal/chat/photos/{key}/").status_code == 404


@pytest.mark.parametrize("path", ["/portal/", "/portal/passes/", "/portal/chat/", "/portal/chat/messages/"])
def test_new_resident_sees_no_earlier_message_or_guest(unit, records, path):
    assert "Private" not in create_resident_client(ResidentFactory(unit=unit)).get(path).text


def test_new_resident_cannot_open_an_earlier_photo(unit, records):
    client = create_resident_client(ResidentFactory(unit=unit))

    assert client.get(f"/portal/chat/photos/{records['message'].photo_id}/").status_code == 404


@parametrize_cases(STAFF_ROUTE_CASES)
def test_cookie_opens_no_staff_endpoint(case, resident_client, anonymous_client, administrator):
    anonymous_client.cookies = resident_client.cookies

    response = send_request(anonymous_client, case, case.build_request(administrator))

    assert response.status_code == 401
