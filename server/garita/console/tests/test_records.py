from datetime import UTC, datetime

import pytest
from django.urls import reverse

from garita.calls.tests.factories import CallFactory
from garita.console.tests.support import build_url, get_listed_rows, submit_form
from garita.parcels.tests.factories import ParcelFactory
from garita.visits.models import Visit
from tests.factories import PhotoFactory, ResidentFactory, StaffFactory, VisitFactory
from tests.support import capture_queries


def get_detail_text(client, record):
    return client.get(build_url(record, "change", record.id)).text


@pytest.fixture(params=[VisitFactory, ParcelFactory, CallFactory])
def record(request, complex, resident):
    return request.param(complex=complex, resident=resident)


def test_record_cannot_be_changed(console_client, record):
    assert submit_form(console_client, record, {}).status_code == 403


def test_record_cannot_be_deleted(console_client, record):
    assert console_client.post(build_url(record, "delete", record.id), {"post": "yes"}).status_code == 403


def test_record_cannot_be_added(console_client, record):
    assert console_client.get(build_url(record, "add")).status_code == 403


def test_list_shows_times_in_the_zone_of_the_complex(console_client, guard):
    VisitFactory(entry_staff=guard, entry_at=datetime(2025, 7, 11, 5, 30, tzinfo=UTC))

    assert "10 Jul 2025, 23:30" in console_client.get(build_url(Visit, "changelist")).text


@pytest.mark.parametrize(("params", "expected_text"), [({}, "No visits yet"), ({"q": "nobody"}, "Nothing matches")])
def test_empty_list_says_why(console_client, params, expected_text):
    assert expected_text in console_client.get(build_url(Visit, "changelist"), params).text


def test_last_day_includes_the_hour_that_daylight_saving_repeats(console_client, complex, guard):
    complex.time_zone = "America/Santiago"
    complex.save()
    visit = VisitFactory(entry_staff=guard, entry_at=datetime.fromisoformat("2025-04-05T23:30-04:00"))

    assert get_listed_rows(console_client, Visit, to="2025-04-05") == [visit]


def test_visit_list_is_not_counted(console_client, guard):
    VisitFactory(entry_staff=guard)

    with capture_queries() as queries:
        console_client.get(build_url(Visit, "changelist"))

    assert not [query for query in queries if "COUNT(" in query]


def test_gate_filter_includes_exits_by_that_gate(console_client, complex, gate):
    south_guard = StaffFactory(complex=complex)
    VisitFactory(entry_staff=south_guard)
    expected_visit = VisitFactory(entry_staff=south_guard, exit_gate=gate)

    assert get_listed_rows(console_client, Visit, gate=gate.id) == [expected_visit]


@pytest.mark.parametrize("params", [{"from": "soon"}, {"to": "9999-12-31"}, {"gate": "1"}, {"q": "\0"}, {"p": "x"}])
def test_malformed_parameter_still_shows_the_list(console_client, params):
    assert console_client.get(build_url(Visit, "changelist"), params, follow=True).status_code == 200


def test_visit_shows_its_photo(console_client, complex, guard):
    visit = VisitFactory(entry_staff=guard, id_photo=PhotoFactory(complex=complex))
    photo_url = reverse("admin:photo", args=[visit.id_photo_id])

    assert photo_url in get_detail_text(console_client, visit)
    assert console_client.get(photo_url).getvalue().startswith(b"\xff\xd8")


def test_visit_says_that_its_photo_expired(console_client, complex, guard):
    visit = VisitFactory(entry_staff=guard, id_photo=PhotoFactory(complex=complex, file=""))

    assert "This photo has expired." in get_detail_text(console_client, visit)


def test_visit_names_its_conflict(console_client, guard):
    visit = VisitFactory(entry_staff=guard, conflict_codes=["pass_revoked"])

    assert "The pass had been revoked" in get_detail_text(console_client, visit)


def test_parcel_shows_its_reassignment_as_text(console_client, complex, guard, resident):
    parcel = ParcelFactory(resident=resident)
    previous_resident = ResidentFactory(unit__complex=complex, unit__label="B-202")
    parcel.history.create(
        from_unit=previous_resident.unit,
        from_resident=previous_resident,
        to_unit=resident.unit,
        to_resident=resident,
        reason="<b>Wrong label",
        staff=guard,
    )

    assert "B-202 → A-101, for Ana Ruiz: “&lt;b&gt;Wrong label”" in get_detail_text(console_client, parcel)
