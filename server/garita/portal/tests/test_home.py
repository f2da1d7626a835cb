from datetime import timedelta

import pytest
from django.utils import timezone

from garita.chat.tests.factories import GateMessageFactory
from garita.complexes.models import Complex
from garita.parcels.tests.factories import ParcelFactory
from garita.portal.tests.support import get_page_text
from tests.factories import ResidentFactory, VisitFactory


def test_home_counts_the_waiting_parcels_of_the_whole_unit(resident, resident_client, gate):
    ParcelFactory(resident=resident, gate=gate)
    ParcelFactory(resident=ResidentFactory(unit=resident.unit), gate=gate)
    ParcelFactory(resident=resident, delivered=True)

    assert "2 parcels waiting At North Gate" in get_page_text(resident_client.get("/portal/"))


def test_parcel_list_says_where_and_since_when_a_parcel_waits(resident, resident_client, gate):
    ParcelFactory(resident=resident, gate=gate, received_at=timezone.now() - timedelta(days=1))

    assert "Collect at North Gate Received Yesterday, 20:30" in get_page_text(resident_client.get("/portal/parcels/"))


@pytest.mark.parametrize(
    ("age", "expected_text"), [(timedelta(hours=6), "Camila arrived at 14:30"), (timedelta(hours=21), "1 active pass")]
)
def test_home_shows_an_arrival_only_on_its_day(resident_client, guest_pass, guard, age, expected_text):
    entry_at = timezone.now() - age
    VisitFactory(entry_staff=guard, unit=guest_pass.unit, guest_pass=guest_pass, name="Camila", entry_at=entry_at)

    assert expected_text in get_page_text(resident_client.get("/portal/"))


def test_home_shows_the_latest_message_and_the_unread_count(resident_client, thread):
    GateMessageFactory(thread=thread, text="Good evening")
    GateMessageFactory(thread=thread, text="Your taxi is here")

    assert "Your taxi is here 2 unread" in get_page_text(resident_client.get("/portal/"))


@pytest.mark.parametrize(
    ("plan_flag", "path"),
    [("plan_parcels", "/portal/parcels/"), ("plan_access", "/portal/passes/"), ("plan_chat", "/portal/chat/")],
)
def test_home_hides_a_feature_that_leaves_the_plan(resident_client, plan_flag, path):
    assert path in resident_client.get("/portal/").text

    Complex.objects.update(**{plan_flag: False})

    assert path not in resident_client.get("/portal/").text
