import pytest

from garita.parcels.tests.builders import build_intake_body
from garita.parcels.tests.factories import ParcelFactory
from tests.factories import PhotoFactory


@pytest.fixture
def photo(complex):
    return PhotoFactory(complex=complex)


def test_intake_attaches_an_uploaded_photo(guard_client, resident, photo):
    response = guard_client.post("/parcels", build_intake_body(resident, photoKey=str(photo.id)))

    assert response.json()["photoKey"] == str(photo.id)


def test_intake_flags_a_photo_that_was_not_uploaded(guard_client, resident):
    response = guard_client.post("/parcels", build_intake_body(resident, missingPhotos=["package"]))

    assert response.json()["missingPhotos"] == ["package"]


def test_late_photo_clears_the_missing_flag(guard_client, resident, photo):
    parcel = ParcelFactory(resident=resident, is_photo_missing=True)

    response = guard_client.put(f"/parcels/{parcel.id}/photo", {"key": str(photo.id)})

    assert (response.json()["photoKey"], response.json()["missingPhotos"]) == (str(photo.id), [])


def test_late_photo_never_replaces_an_attached_one(guard_client, resident, photo):
    parcel = ParcelFactory(resident=resident, photo=photo)

    response = guard_client.put(f"/parcels/{parcel.id}/photo", {"key": str(PhotoFactory(complex=photo.complex).id)})

    assert response.status_code == 200
    assert response.json()["photoKey"] == str(photo.id)


def test_photo_deleted_by_retention_is_reported_as_expired(guard_client, resident, complex):
    parcel = ParcelFactory(resident=resident, photo=PhotoFactory(complex=complex, file=""))

    response = guard_client.get(f"/parcels/{parcel.id}")

    assert (response.json()["photoKey"], response.json()["expiredPhotos"]) == (None, ["package"])
