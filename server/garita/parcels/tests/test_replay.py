from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from garita.complexes.services import move_out_resident
from garita.notifications.models import OutgoingMail
from garita.parcels.models import Parcel
from garita.parcels.tests.builders import build_intake_body
from tests.factories import PhotoFactory, StaffFactory
from tests.support import build_replay_metadata, create_staff_client


@pytest.fixture
def recorded_at():
    return timezone.now() - timedelta(hours=2)


@pytest.fixture
def replayed_body(resident, guard_session, recorded_at):
    return build_intake_body(resident, replayMetadata=build_replay_metadata(guard_session, recorded_at))


@pytest.fixture
def plan_without_parcels(complex):
    complex.plan_parcels = False
    complex.save()


def test_replay_by_a_colleague_keeps_the_author_gate_and_time(guard, replayed_body, recorded_at):
    colleague = StaffFactory(complex=guard.complex)

    create_staff_client(colleague).post("/parcels", replayed_body)

    parcel = Parcel.objects.get()
    assert (parcel.received_by, parcel.gate, parcel.received_at) == (guard, guard.gate, recorded_at)
    assert parcel.sent_by == colleague


def test_replay_with_a_time_outside_the_session_is_flagged(guard_client, guard_session, resident):
    replay_metadata = build_replay_metadata(guard_session, timezone.now() - timedelta(days=2))

    response = guard_client.post("/parcels", build_intake_body(resident, replayMetadata=replay_metadata))

    assert response.json()["conflictCodes"] == ["invalid_time"]


def test_replay_for_a_former_resident_is_kept_without_a_mail(guard_client, resident, replayed_body):
    move_out_resident(resident=resident)

    guard_client.post("/parcels", replayed_body)

    assert Parcel.objects.get().conflict_codes == ["resident_moved_out"]
    assert not OutgoingMail.objects.exists()


def test_replay_is_kept_after_parcels_left_the_plan(guard_client, replayed_body, plan_without_parcels):
    response = guard_client.post("/parcels", replayed_body)

    assert response.status_code == 201
    assert response.json()["conflictCodes"] == ["feature_disabled"]


def test_late_photo_is_kept_after_parcels_left_the_plan(guard_client, complex, pending_parcel, plan_without_parcels):
    photo = PhotoFactory(complex=complex)

    response = guard_client.put(f"/parcels/{pending_parcel.id}/photo", {"key": str(photo.id)})

    assert response.json()["photoKey"] == str(photo.id)


def test_live_intake_requires_parcels_in_the_plan(guard_client, resident, plan_without_parcels):
    response = guard_client.post("/parcels", build_intake_body(resident))

    assert response.status_code == 403
    assert response.json()["code"] == "feature_disabled"


def test_replay_with_an_unknown_photo_key_flags_the_photo_as_missing(guard_client, replayed_body):
    response = guard_client.post("/parcels", {**replayed_body, "photoKey": str(uuid4())})

    assert response.status_code == 201
    assert response.json()["missingPhotos"] == ["package"]
