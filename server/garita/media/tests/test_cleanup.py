from datetime import timedelta
from pathlib import Path

import pytest
from django.utils import timezone

from garita.complexes.models import Complex
from garita.media.models import Photo
from garita.media.tasks import delete_unused_uploads, expire_old_photos
from garita.parcels.tests.factories import ParcelFactory
from tests.factories import PhotoFactory, StaffFactory, VisitFactory


def create_photo(complex, *, age_days):
    return PhotoFactory(complex=complex, created_at=timezone.now() - timedelta(days=age_days))


def has_file(photo):
    return Path(photo.file.path).exists()


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_unused_upload_is_kept_for_thirty_days(complex, age_days, is_kept):
    photo = create_photo(complex, age_days=age_days)

    delete_unused_uploads()

    assert (has_file(photo), Photo.objects.exists()) == (is_kept, is_kept)


def test_photos_of_visits_and_parcels_are_not_unused(complex, guard, resident):
    visit = VisitFactory(entry_staff=guard, plate_photo=create_photo(complex, age_days=31))
    parcel = ParcelFactory(resident=resident, photo=create_photo(complex, age_days=31))

    delete_unused_uploads()

    assert has_file(visit.plate_photo)
    assert has_file(parcel.photo)


@pytest.mark.django_db
def test_each_complex_has_its_own_retention_period():
    visits = {}
    for retention_days in (30, 90):
        staff = StaffFactory(complex__photo_retention_days=retention_days)
        visits[retention_days] = VisitFactory(entry_staff=staff, id_photo=create_photo(staff.complex, age_days=60))

    expire_old_photos()

    assert not has_file(visits[30].id_photo)
    assert has_file(visits[90].id_photo)


def test_short_retention_keeps_the_upload_of_a_record_that_is_still_queued(complex):
    Complex.objects.update(photo_retention_days=1)
    photo = create_photo(complex, age_days=3)

    expire_old_photos()

    assert has_file(photo)


def test_visit_reports_its_expired_photo(complex, guard, guard_client):
    visit = VisitFactory(entry_staff=guard, id_photo=create_photo(complex, age_days=91))

    expire_old_photos()

    details = guard_client.get(f"/visits/{visit.id}").json()
    assert (details["photoKeys"], details["expiredPhotos"]) == ({}, ["id"])


def test_expired_photo_answers_410(complex, guard_client):
    response = guard_client.get(f"/media/{PhotoFactory(complex=complex, file='').id}")

    assert (response.status_code, response.json()["code"]) == (410, "photo_expired")
