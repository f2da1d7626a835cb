from datetime import datetime
from uuid import uuid4

import pytest

from garita.complexes.models import Complex
from garita.complexes.services import move_out_resident
from garita.passes.models import Pass
from garita.visits.models import Visit
from garita.visits.tests.builders import build_entry_body, build_pass_entry_body, build_resident_entry_body
from tests.factories import PassFactory, StaffSessionFactory, VisitFactory
from tests.support import build_replay_metadata


def parse_time(time_of_day):
    return datetime.fromisoformat(f"2027-07-10T{time_of_day}Z")


@pytest.fixture(autouse=True)
def freeze_time_at_noon(time_machine):
    time_machine.move_to(parse_time("12:00"), tick=False)


@pytest.fixture
def replay_request(guard_client, guard_session):
    def send_replay(path, body, *, at, session=guard_session):
        return guard_client.post(path, {**body, "replayMetadata": build_replay_metadata(session, parse_time(at))})

    return send_replay


@pytest.mark.parametrize(
    ("pass_fields", "expected_codes"),
    [
        ({"uses": 1}, ["pass_used"]),
        ({"revoked_at": parse_time("10:02")}, ["pass_revoked"]),
        ({"valid_to": parse_time("10:02")}, ["pass_expired"]),
        ({"revoked_at": parse_time("10:30")}, []),
        ({"valid_to": parse_time("10:30")}, []),
    ],
)
def test_pass_is_judged_at_the_recorded_time(replay_request, unit, pass_fields, expected_codes):
    guest_pass = PassFactory(unit=unit, valid_from=parse_time("08:00"), **pass_fields)

    replay_request("/visits", build_pass_entry_body(guest_pass), at="10:05")

    assert Visit.objects.values_list("entry_at", "conflict_codes").get() == (parse_time("10:05"), expected_codes)


def test_replay_after_a_lost_response_adds_no_use_and_no_conflict(guard_client, replay_request, unit):
    body = build_pass_entry_body(PassFactory(unit=unit))
    guard_client.post("/visits", body)

    response = replay_request("/visits", body, at="12:00")

    assert (response.status_code, response.json()["conflictCodes"], Pass.objects.get().uses) == (200, [], 1)


def test_entry_is_kept_although_the_plan_and_the_photo_rules_changed(replay_request, unit):
    Complex.objects.update(plan_access=False, requires_vehicle_photo=True, requires_plate_photo=True)

    response = replay_request("/visits", build_entry_body(unit, plate="JKL4821"), at="10:05")

    assert (response.status_code, response.json()["conflictCodes"]) == (201, ["feature_disabled", "photo_required"])


def test_entry_is_kept_although_the_resident_moved_out(replay_request, resident):
    move_out_resident(resident=resident)

    response = replay_request("/visits", build_resident_entry_body(resident), at="10:05")

    assert (response.status_code, response.json()["conflictCodes"]) == (201, ["resident_moved_out"])


def test_unknown_photo_key_counts_as_a_missing_photo(replay_request, unit):
    visit = replay_request("/visits", build_entry_body(unit, photoKeys={"id": str(uuid4())}), at="10:05").json()

    assert (visit["photoKeys"], visit["missingPhotos"]) == ({}, ["id"])


def test_offline_entry_and_exit_keep_their_times(replay_request, unit):
    visit_id = replay_request("/visits", build_entry_body(unit), at="09:00").json()["id"]

    replay_request(f"/visits/{visit_id}/exit", {}, at="09:20")

    visit = Visit.objects.get()
    assert (visit.status, visit.entry_at, visit.exit_at) == ("closed", parse_time("09:00"), parse_time("09:20"))


def test_records_keep_their_author_and_gate_when_a_colleague_sends_them(replay_request, complex, guard, unit):
    session = StaffSessionFactory(staff__complex=complex, started_at=parse_time("06:00"), ended_at=parse_time("11:00"))

    for time_of_day in ("09:00", "09:30", "10:00"):
        replay_request("/visits", build_entry_body(unit), at=time_of_day, session=session)

    visits = Visit.objects.values_list("entry_staff", "entry_gate", "entry_sender", "conflict_codes")
    assert list(visits) == [(session.staff_id, session.gate_id, guard.id, [])] * 3


def test_colleague_can_send_the_exit_that_the_author_logged(replay_request, complex):
    session = StaffSessionFactory(staff__complex=complex, started_at=parse_time("06:00"))
    visit = VisitFactory(entry_staff=session.staff, entry_at=parse_time("09:00"))

    response = replay_request(f"/visits/{visit.id}/exit", {}, at="09:20", session=session)

    assert response.json()["exitStaffId"] == str(session.staff_id)


@pytest.mark.parametrize("time_of_day", ["05:54", "11:06", "23:00"])
def test_time_outside_the_session_is_replaced_and_credited_to_the_sender(replay_request, guard, unit, time_of_day):
    session = StaffSessionFactory(
        staff__complex=guard.complex, started_at=parse_time("06:00"), ended_at=parse_time("11:00")
    )

    replay_request("/visits", build_entry_body(unit), at=time_of_day, session=session)

    visit = Visit.objects.get()
    assert (visit.entry_at, visit.entry_staff, visit.conflict_codes) == (parse_time("12:00"), guard, ["invalid_time"])


def test_slightly_fast_device_clock_gives_no_conflict_and_no_future_time(replay_request, unit):
    replay_request("/visits", build_entry_body(unit), at="12:04")

    assert Visit.objects.values_list("entry_at", "conflict_codes").get() == (parse_time("12:00"), [])


def test_replayed_exit_of_a_closed_visit_changes_nothing(replay_request, guard):
    visit = VisitFactory(entry_staff=guard, status="closed", entry_at=parse_time("09:00"), exit_at=parse_time("09:10"))

    response = replay_request(f"/visits/{visit.id}/exit", {}, at="09:20")

    assert (response.status_code, Visit.objects.get().exit_at) == (200, parse_time("09:10"))


def test_exit_never_precedes_its_entry(replay_request, guard):
    visit = VisitFactory(entry_staff=guard, entry_at=parse_time("09:00"))

    replay_request(f"/visits/{visit.id}/exit", {}, at="08:58")

    assert Visit.objects.get().exit_at == parse_time("09:00")


def test_late_resident_entry_does_not_close_a_newer_one(guard_client, replay_request, resident):
    newer_visit_id = guard_client.post("/visits", build_resident_entry_body(resident)).json()["id"]

    older_visit = replay_request("/visits", build_resident_entry_body(resident), at="09:00").json()

    assert (older_visit["status"], Visit.objects.get(id=newer_visit_id).status) == ("closed", "open")


def test_late_exit_completes_a_visit_that_a_newer_entry_closed(guard_client, replay_request, resident):
    visit_id = replay_request("/visits", build_resident_entry_body(resident), at="09:00").json()["id"]
    guard_client.post("/visits", build_resident_entry_body(resident))

    replay_request(f"/visits/{visit_id}/exit", {}, at="09:20")

    assert Visit.objects.get(id=visit_id).exit_at == parse_time("09:20")
