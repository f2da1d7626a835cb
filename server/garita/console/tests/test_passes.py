from datetime import UTC, datetime

import pytest

from garita.console.tests.support import build_url, get_form_errors, get_listed_rows, submit_dialog
from garita.passes.models import Pass
from garita.portal.links import build_guest_pass_url
from tests.factories import PassFactory


@pytest.fixture
def pass_data(unit):
    window = {"valid_from": "2099-07-10T18:00", "valid_to": "2099-07-10T23:00"}
    return {"guest_name": "Paula Ríos", "unit": unit.id, "max_uses": 1, **window}


def test_validity_is_read_in_the_zone_of_the_complex(console_client, pass_data):
    console_client.post(build_url(Pass, "add"), pass_data)

    assert Pass.objects.get().valid_from == datetime(2099, 7, 11, 0, 0, tzinfo=UTC)


def test_new_pass_opens_with_the_link_for_its_guest(console_client, pass_data):
    response = console_client.post(build_url(Pass, "add"), pass_data, follow=True)

    assert build_guest_pass_url(Pass.objects.get()) in response.text


def test_pass_cannot_end_before_it_starts(console_client, pass_data):
    response = console_client.post(build_url(Pass, "add"), pass_data | {"valid_to": "2099-07-10T17:00"})

    assert list(get_form_errors(response)) == ["valid_to"]


@pytest.mark.parametrize(
    ("field_name", "value"), [("valid_from", "0027-07-10T18:00"), ("valid_to", "9999-12-31T23:59")]
)
def test_year_out_of_range_is_refused(console_client, pass_data, field_name, value):
    response = console_client.post(build_url(Pass, "add"), pass_data | {field_name: value})

    assert list(get_form_errors(response)) == [field_name]


def test_pass_needs_access_control_in_the_plan(console_client, complex, pass_data):
    complex.plan_access = False
    complex.save()

    assert console_client.post(build_url(Pass, "add"), pass_data).status_code == 403


def test_revoked_pass_leaves_the_active_list(console_client, unit):
    revoked_pass, active_pass = PassFactory.create_batch(2, unit=unit)

    submit_dialog(console_client, revoked_pass, "revoke_pass")

    assert get_listed_rows(console_client, Pass, state="active") == [active_pass]
