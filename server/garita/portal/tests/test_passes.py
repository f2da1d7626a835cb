from datetime import timedelta

import pytest
from django.utils import timezone

from garita.complexes.models import Complex
from garita.passes.models import Pass
from garita.portal.forms.passes import MAX_ACTIVE_PASS_COUNT
from garita.portal.tests.support import get_page_text
from tests.factories import PassFactory, VisitFactory


def submit_pass(client, **fields):
    defaults = {"guest_name": "Camila Torres", "window": "custom", "max_uses": 1}
    window = {"valid_from": "2027-07-12T09:00", "valid_to": "2027-07-12T18:00"}
    return client.post("/portal/passes/new/", defaults | window | fields, follow=True)


def format_local_window(guest_pass):
    bounds = (guest_pass.valid_from, guest_pass.valid_to)
    return " to ".join(f"{bound.astimezone(guest_pass.complex.zone_info):%m-%d %H:%M}" for bound in bounds)


def test_created_pass_belongs_to_the_resident(resident, resident_client):
    submit_pass(resident_client, max_uses=3)

    guest_pass = Pass.objects.get()
    assert (guest_pass.host, guest_pass.unit) == (resident, resident.unit)
    assert (guest_pass.guest_name, guest_pass.max_uses) == ("Camila Torres", 3)


@pytest.mark.parametrize(
    ("window", "expected_window"),
    [
        ("today", "07-10 20:30 to 07-10 23:59"),
        ("four_hours", "07-10 20:30 to 07-11 00:30"),
        ("tomorrow", "07-11 00:00 to 07-11 23:59"),
        ("week", "07-10 20:30 to 07-17 23:59"),
        ("custom", "07-12 09:00 to 07-12 18:00"),
    ],
)
def test_window_is_in_the_time_zone_of_the_complex(resident_client, window, expected_window):
    submit_pass(resident_client, window=window)

    assert format_local_window(Pass.objects.get()) == expected_window


def test_preset_covers_a_day_whose_midnight_is_skipped_by_daylight_saving(resident_client, time_machine):
    Complex.objects.update(time_zone="America/Santiago")
    time_machine.move_to("2027-09-04T18:00Z")

    submit_pass(resident_client, window="tomorrow")

    assert format_local_window(Pass.objects.get()) == "09-05 01:00 to 09-05 23:59"


def test_preset_ignores_the_hidden_date_fields(resident_client):
    submit_pass(resident_client, window="today", valid_from="", valid_to="not a date")

    assert Pass.objects.get().state == Pass.State.VALID


def test_start_in_the_past_becomes_the_current_time(resident_client):
    submit_pass(resident_client, valid_from="0001-01-01T00:00")

    assert format_local_window(Pass.objects.get()) == "07-10 20:30 to 07-12 18:00"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("guest_name", "  "),
        ("guest_name", "a" * 121),
        ("guest_name", "a\x00"),
        ("window", "forever"),
        ("max_uses", 0),
        ("max_uses", 1001),
        ("max_uses", "two"),
        ("valid_from", ""),
        ("valid_to", "2027-07-10T20:00"),
        ("valid_to", "2027-07-12T08:00"),
        ("valid_to", "9999-12-31T23:59"),
    ],
)
def test_invalid_value_gets_an_error_at_its_field(resident_client, field_name, value):
    response = submit_pass(resident_client, **{field_name: value})

    assert list(response.context["form"].errors) == [field_name]
    assert not Pass.objects.exists()


def test_refused_form_keeps_what_was_typed(resident_client):
    response = submit_pass(resident_client, max_uses=0)

    assert 'value="Camila Torres"' in response.text
    assert 'value="2027-07-12T18:00"' in response.text


def test_active_passes_are_limited(resident, resident_client):
    PassFactory.create_batch(MAX_ACTIVE_PASS_COUNT, unit=resident.unit, host=resident)

    response = submit_pass(resident_client)

    assert "You already have 100 active passes" in get_page_text(response)
    assert Pass.objects.count() == MAX_ACTIVE_PASS_COUNT


def test_created_pass_offers_the_address_of_the_guest_page(resident_client):
    response = submit_pass(resident_client)

    assert f'value="http://testserver/portal/guest/{Pass.objects.get().share_id}/"' in response.text


def test_list_separates_active_from_past_passes(resident, resident_client, guest_pass):
    expired_pass = PassFactory(unit=resident.unit, host=resident, valid_to=timezone.now() - timedelta(minutes=1))

    context = resident_client.get("/portal/passes/").context

    assert list(context["active_passes"]) == [guest_pass]
    assert list(context["past_passes"]) == [expired_pass]


def test_pass_lists_its_arrivals(resident_client, guest_pass, guard):
    VisitFactory(entry_staff=guard, unit=guest_pass.unit, guest_pass=guest_pass)

    assert "Today, 20:30 North Gate Inside" in get_page_text(resident_client.get(f"/portal/passes/{guest_pass.id}/"))


def test_gate_refuses_a_revoked_pass(resident_client, guest_pass, guard_client):
    resident_client.post(f"/portal/passes/{guest_pass.id}/revoke/")

    assert guard_client.post("/scans", {"token": guest_pass.token}).json()["state"] == "revoked"


def test_revoking_needs_a_post(resident_client, guest_pass):
    assert resident_client.get(f"/portal/passes/{guest_pass.id}/revoke/").status_code == 405


def test_renewal_starts_from_the_earlier_guest(resident_client, guest_pass):
    assert 'value="Camila Torres"' in resident_client.get(f"/portal/passes/{guest_pass.id}/renew/").text
