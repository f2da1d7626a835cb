from datetime import UTC, datetime, timedelta

import pytest
from django.urls import reverse

from garita.console.tests.support import get_listed_rows
from garita.parcels.models import Parcel
from garita.parcels.tests.factories import ParcelFactory
from garita.visits.models import Visit
from tests.factories import PassFactory, ResidentFactory, UserFactory, VisitFactory

# 23:45 on 10 July in the complex's time zone.
NOW = datetime(2027, 7, 11, 5, 45, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def get_dashboard(client):
    return client.get(reverse("admin:index"))


def test_inside_holds_open_visits_of_guests(console_client, guard):
    expected_visit = VisitFactory(entry_staff=guard)
    VisitFactory(entry_staff=guard, status=Visit.Status.CLOSED)
    VisitFactory(entry_staff=guard, person_type=Visit.PersonType.RESIDENT)

    assert list(get_dashboard(console_client).context["inside"]["records"]) == [expected_visit]
    assert get_listed_rows(console_client, Visit, state="guests_inside") == [expected_visit]


def test_entries_are_counted_by_local_hour_of_today(console_client, guard):
    for age_in_hours in [0, 0, 23, 24]:
        VisitFactory(entry_staff=guard, entry_at=NOW - timedelta(hours=age_in_hours))

    assert get_dashboard(console_client).context["hourly_entry_counts"] == [1, *[0] * 22, 2]


def test_overdue_parcels_have_waited_over_three_days(console_client, resident):
    expected_parcel = ParcelFactory(resident=resident, received_at=NOW - timedelta(hours=73))
    ParcelFactory(resident=resident, received_at=NOW - timedelta(hours=71))
    ParcelFactory(resident=resident, received_at=NOW - timedelta(days=9), delivered=True)

    assert list(get_dashboard(console_client).context["overdue_parcels"]["records"]) == [expected_parcel]
    assert get_listed_rows(console_client, Parcel, state="overdue") == [expected_parcel]


def test_conflicts_of_the_last_week_are_named(console_client, guard, resident):
    VisitFactory(entry_staff=guard, conflict_codes=["pass_used"])
    VisitFactory(entry_staff=guard, conflict_codes=["pass_expired"], entry_at=NOW - timedelta(days=7))
    ParcelFactory(resident=resident, conflict_codes=["resident_moved_out"])

    text = get_dashboard(console_client).text

    assert "The pass was already used" in text
    assert "The resident had moved out" in text
    assert "The pass had expired" not in text


def test_checklist_counts_completed_steps(console_client, guard, resident):
    assert "2 of 5" in get_dashboard(console_client).text


def test_checklist_disappears_once_complete(console_client, guard, unit):
    ResidentFactory(unit=unit, user=UserFactory())
    PassFactory(unit=unit)
    VisitFactory(entry_staff=guard)

    assert "Get your gate running" not in get_dashboard(console_client).text


def test_feature_outside_the_plan_is_hidden(console_client, complex):
    complex.plan_parcels = False
    complex.save()

    assert "Parcels" not in get_dashboard(console_client).text
