import pytest
from django.core.exceptions import ValidationError

from garita.complexes.services import move_out_resident, replace_qr_token
from garita.complexes.validators import validate_whatsapp_username
from garita.core.events import get_complex_room, get_resident_room
from tests.factories import PassFactory, UserFactory


def get_scan_state(client, token):
    return client.post("/scans", {"token": token}).json()["state"]


def test_only_the_new_qr_scans_after_a_replacement(guard_client, resident):
    old_token = resident.qr_token

    replace_qr_token(resident=resident)

    assert get_scan_state(guard_client, old_token) == "unknown"
    assert get_scan_state(guard_client, resident.qr_token) == "resident"


def test_resident_change_tells_devices_to_fetch_the_directory(complex, resident, published_events, run_on_commit):
    with run_on_commit():
        replace_qr_token(resident=resident)

    assert published_events == [(get_complex_room(complex.id), "data:changed", {"resource": "directory"})]


def test_move_out_revokes_only_the_passes_of_that_host(guard_client, unit, resident):
    hosted_pass = PassFactory(unit=unit, host=resident)
    other_pass = PassFactory(unit=unit)

    move_out_resident(resident=resident)

    assert get_scan_state(guard_client, hosted_pass.token) == "revoked"
    assert get_scan_state(guard_client, other_pass.token) == "valid"


def test_move_out_closes_the_sockets_of_the_resident(resident, published_events, run_on_commit):
    with run_on_commit():
        move_out_resident(resident=resident)

    assert (get_resident_room(resident.id), "session:ended", {}) in published_events


def test_move_out_invalidates_session_cookies(resident):
    resident.user = UserFactory()
    session_hash = resident.user.get_session_auth_hash()

    move_out_resident(resident=resident)

    resident.user.refresh_from_db()
    assert resident.user.get_session_auth_hash() != session_hash


@pytest.mark.parametrize("username", ["ab", "Ana", "2025550100", "ana.2025550100", "ana ruiz", "ana\n", "a" * 36])
def test_invalid_whatsapp_username_is_refused(username):
    with pytest.raises(ValidationError):
        validate_whatsapp_username(username)
