import pytest

from garita.complexes.models import Complex
from garita.passes.models import Pass
from garita.portal.links import build_guest_pass_url
from garita.portal.templatetags.portal import group_digits
from garita.portal.tests.support import get_page_text
from tests.factories import VisitFactory


def read_guest_page(client, guest_pass, language="en"):
    return get_page_text(client.get(build_guest_pass_url(guest_pass), headers={"Accept-Language": language}))


@pytest.mark.parametrize(
    ("fields", "expected_state", "is_code_expected"),
    [
        ({"uses": 0}, "Valid now", True),
        ({"valid_from": "2027-07-11T04:00Z"}, "Not yet valid", True),
        ({"valid_to": "2027-07-11T02:00Z"}, "Expired", False),
        ({"revoked_at": "2027-07-11T02:00Z"}, "Revoked", False),
        ({"uses": 1}, "Used", False),
    ],
)
def test_page_shows_the_state_and_only_a_usable_code(client, guest_pass, fields, expected_state, is_code_expected):
    Pass.objects.update(**fields)

    text = read_guest_page(client, guest_pass)

    assert expected_state in text
    assert (group_digits(guest_pass.token) in text) == is_code_expected


def test_guest_who_is_inside_keeps_the_code_for_the_exit(client, guest_pass, guard):
    Pass.objects.update(uses=1)
    VisitFactory(entry_staff=guard, unit=guest_pass.unit, guest_pass=guest_pass)

    assert f"{group_digits(guest_pass.token)} Used" in read_guest_page(client, guest_pass)


@pytest.mark.parametrize(
    ("language", "expected_text"), [("en", "Valid until Tomorrow, 04:30"), ("es-MX", "Válido hasta Mañana, 04:30")]
)
def test_times_use_the_zone_of_the_complex_and_the_language_of_the_browser(client, guest_pass, language, expected_text):
    assert expected_text in read_guest_page(client, guest_pass, language)


@pytest.mark.parametrize("field_name", ["id", "token"])
def test_page_is_not_found_by_a_value_that_the_gate_knows(client, guest_pass, field_name):
    assert client.get(f"/portal/guest/{getattr(guest_pass, field_name)}/").status_code == 404


def test_page_does_not_identify_the_host(client, resident, guest_pass):
    html = client.get(build_guest_pass_url(guest_pass)).text

    assert resident.name not in html
    assert resident.email not in html


@pytest.mark.parametrize("fields", [{"status": Complex.Status.PAUSED}, {"plan_access": False}])
def test_page_warns_when_the_gate_scans_no_passes(client, guest_pass, fields):
    Complex.objects.update(**fields)

    assert "not scanning passes right now" in read_guest_page(client, guest_pass)
