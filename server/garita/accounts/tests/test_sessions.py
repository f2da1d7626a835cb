from datetime import timedelta

import pytest
from django.utils import timezone

from garita.core.events import get_session_room
from tests.factories import GateFactory
from tests.support import create_staff_client


def disable_account(staff):
    staff.active = False
    staff.save()


def change_password(staff):
    staff.user.set_password("another long password")
    staff.user.save()


def change_gate(staff):
    staff.gate = GateFactory(complex=staff.complex)
    staff.save()


@pytest.mark.parametrize(
    ("elapsed", "expected_status"), [(timedelta(hours=11), 200), (timedelta(days=29), 200), (timedelta(days=31), 401)]
)
def test_session_lasts_thirty_days(guard_client, time_machine, elapsed, expected_status):
    time_machine.move_to(timezone.now() + elapsed)

    assert guard_client.get("/config").status_code == expected_status


@pytest.mark.parametrize("change_account", [disable_account, change_password, change_gate])
def test_account_change_ends_the_session_and_its_socket(
    change_account, guard, guard_session, guard_client, published_events, run_on_commit
):
    with run_on_commit():
        change_account(guard)

    assert guard_client.get("/config").status_code == 401
    assert (get_session_room(guard_session.id), "session:ended", {}) in published_events


def test_enabling_the_account_again_does_not_revive_its_token(guard, guard_client):
    disable_account(guard)

    guard.active = True
    guard.save()

    assert guard_client.get("/config").status_code == 401


def test_new_permission_applies_without_a_new_sign_in(guard, guard_client):
    guard.permissions = ["parcel.reassign"]
    guard.save()

    assert guard_client.get("/config").json()["staff"]["permissions"] == ["parcel.reassign"]


def test_logout_ends_only_that_session(guard, guard_client):
    other_device_client = create_staff_client(guard)

    guard_client.post("/auth/logout")

    assert guard_client.get("/config").status_code == 401
    assert other_device_client.get("/config").status_code == 200
