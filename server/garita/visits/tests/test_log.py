from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from garita.visits.tests.builders import build_entry_body
from tests.factories import StaffFactory, VisitFactory


def list_names(client, query=None):
    return [visit["name"] for visit in client.get("/visits", query).json()["results"]]


@pytest.mark.parametrize(
    "query", ["maria pena", "PEÑA", "pena jose", "jo", "de la", "ABC123D", "abc 123", "abc-123 d", "a101", "A 101"]
)
def test_search_ignores_case_accents_punctuation_and_word_order(guard, guard_client, unit, query):
    guard_client.post("/visits", build_entry_body(unit, name="María José de la Peña", plate="abc-123 d"))
    VisitFactory(entry_staff=guard, name="Hannah Lee", unit__label="B-202")

    assert list_names(guard_client, {"q": query}) == ["María José de la Peña"]


@pytest.mark.parametrize("query", ["maria lopez", "ar", "m%a", "m_ria"])
def test_search_needs_every_term_and_has_no_wildcards(guard, guard_client, query):
    VisitFactory(entry_staff=guard, name="Rosa Amaria")

    assert list_names(guard_client, {"q": query}) == []


@pytest.mark.parametrize("query", ["12", "casa 12", "casa12"])
def test_search_finds_a_unit_by_its_short_number(guard, guard_client, query):
    VisitFactory(entry_staff=guard, name="Hannah Lee", unit__label="Casa 12")

    assert list_names(guard_client, {"q": query}) == ["Hannah Lee"]


def test_search_follows_a_renamed_unit(guard, guard_client, unit):
    VisitFactory(entry_staff=guard, name="Hannah Lee", unit=unit)

    unit.label = "D-404"
    unit.save()

    assert list_names(guard_client, {"q": "d404"}) == ["Hannah Lee"]


@pytest.mark.parametrize(("day", "expected_count"), [("2027-07-09", 0), ("2027-07-10", 1), ("2027-07-11", 0)])
def test_date_range_uses_the_time_zone_of_the_complex(guard, guard_client, day, expected_count):
    VisitFactory(entry_staff=guard, entry_at=datetime(2027, 7, 11, 5, 30, tzinfo=UTC))

    assert len(list_names(guard_client, {"from": day, "to": day})) == expected_count


def test_type_filter_is_repeatable(guard, guard_client):
    for person_type in ("visitor", "supplier", "resident"):
        VisitFactory(entry_staff=guard, person_type=person_type, name=person_type)

    assert list_names(guard_client, {"type": ["visitor", "supplier"]}) == ["supplier", "visitor"]


def test_guard_sees_the_visits_that_entered_or_left_by_their_gate(complex, guard, guard_client):
    colleague = StaffFactory(complex=complex)
    VisitFactory(entry_staff=guard, name="Entered here")
    VisitFactory(entry_staff=colleague, exit_gate=guard.gate, name="Left here")
    VisitFactory(entry_staff=colleague, name="Other gate")

    assert list_names(guard_client) == ["Left here", "Entered here"]


def test_admin_sees_every_gate_and_can_filter_by_one(complex, guard, administrator_client):
    VisitFactory(entry_staff=guard, name="North")
    south_visit = VisitFactory(entry_staff__complex=complex, name="South")

    assert list_names(administrator_client) == ["South", "North"]
    assert list_names(administrator_client, {"gateId": south_visit.entry_gate_id}) == ["South"]


def test_pages_hold_each_visit_once_while_new_entries_arrive(guard, guard_client, unit):
    now = timezone.now()
    visits = [
        VisitFactory(entry_staff=guard, unit=unit, entry_at=now - timedelta(hours=index // 4)) for index in range(70)
    ]

    listed_ids = []
    url = "/visits"
    while url:
        page = guard_client.get(url).json()
        listed_ids += [visit["id"] for visit in page["results"]]
        url = page["next"]
        VisitFactory(entry_staff=guard, unit=unit)

    assert sorted(listed_ids) == sorted(str(visit.id) for visit in visits)
