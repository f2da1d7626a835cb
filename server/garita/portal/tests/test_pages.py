"""Properties of every rendered page: escaping, headers, query count and error pages."""

import re
from urllib.parse import urlsplit

import pytest
from django.template.loader import render_to_string
from django.utils.html import escape

from garita.chat.tests.factories import GateMessageFactory, MessageFactory, ThreadFactory
from garita.complexes.models import Complex
from garita.notifications.tests.support import deliver_mails
from garita.parcels.tests.factories import ParcelFactory
from garita.portal.services.sign_in import invite_resident, send_sign_in_links
from garita.portal.tests.support import get_page_text
from tests.factories import PassFactory, PhotoFactory, ResidentFactory, StaffFactory, VisitFactory
from tests.support import capture_queries

MARKUP = '"><script>alert(1)</script>'

# Each count includes the session, the user and the resident.
MAX_QUERY_COUNTS = {
    "/portal/": 8,
    "/portal/settings/": 3,
    "/portal/parcels/": 4,
    "/portal/passes/": 5,
    "/portal/passes/{0.id}/": 5,
    "/portal/passes/{0.id}/renew/": 4,
    "/portal/chat/": 5,
    "/portal/chat/messages/": 4,
    "/portal/guest/{0.share_id}/": 2,
}

for_each_page = pytest.mark.parametrize("path", MAX_QUERY_COUNTS)


@pytest.fixture
def resident(db):
    return ResidentFactory(name=MARKUP, unit__label=MARKUP, unit__complex__name=MARKUP)


@pytest.fixture
def guest_pass(resident):
    """The last of three passes, among as many records of every other kind. All their texts are MARKUP."""
    unit = resident.unit
    guard = StaffFactory(complex=unit.complex, name=MARKUP, gate__name=MARKUP)
    thread = ThreadFactory(unit=unit)
    for photo in PhotoFactory.create_batch(3, complex=unit.complex):
        guest_pass = PassFactory(unit=unit, host=resident, guest_name=MARKUP)
        ParcelFactory(resident=resident, gate=guard.gate, courier=MARKUP, tracking=MARKUP, photo=photo)
        GateMessageFactory(thread=thread, staff=guard, text=MARKUP)
        MessageFactory(thread=thread, resident=resident, text=MARKUP, photo=photo)
    VisitFactory.create_batch(3, entry_staff=guard, unit=unit, guest_pass=guest_pass, name=MARKUP)
    return guest_pass


def is_markup_escaped(html):
    return escape(MARKUP) in html and "<script>" not in html


@for_each_page
def test_markup_stays_text(resident_client, guest_pass, path):
    assert is_markup_escaped(resident_client.get(path.format(guest_pass)).text)


def test_markup_in_a_pause_reason_stays_text(resident_client):
    Complex.objects.update(status=Complex.Status.PAUSED, pause_reason=MARKUP)

    assert is_markup_escaped(resident_client.get("/portal/").text)


def test_markup_stays_text_in_sign_in_and_invitation_mails(resident):
    send_sign_in_links(email=resident.email)
    invite_resident(resident=resident)

    assert [is_markup_escaped(mail.alternatives[0].content) for mail in deliver_mails()] == [True, True]


@for_each_page
def test_query_count_is_bounded(resident_client, guest_pass, path):
    with capture_queries() as queries:
        resident_client.get(path.format(guest_pass))

    assert len(queries) <= MAX_QUERY_COUNTS[path]


@pytest.mark.parametrize("path", [*MAX_QUERY_COUNTS, "/portal/sign-in/", "/portal/missing/"])
def test_response_forbids_caching_and_inline_code(resident_client, guest_pass, path):
    response = resident_client.get(path.format(guest_pass))

    assert response["Cache-Control"] == "private, no-store"
    assert response["Content-Security-Policy"].startswith("default-src 'self';")
    assert "unsafe" not in response["Content-Security-Policy"]


@for_each_page
def test_page_loads_nothing_from_another_host(resident_client, guest_pass, path):
    html = resident_client.get(path.format(guest_pass)).text

    resource_urls = re.findall(r'<(?:script|link|img|use)\b[^>]*(?:src|href)="([^"]*)"', html)
    assert {urlsplit(url).netloc for url in resource_urls} == {""}


def test_unknown_address_gets_the_branded_page(client, db):
    response = client.get("/portal/missing/")

    assert response.status_code == 404
    assert "Page not found · Garita" in get_page_text(response)


@pytest.mark.parametrize("template_name", ["400.html", "403.html", "403_csrf.html", "404.html", "500.html"])
def test_error_page_renders_without_a_request_or_a_database(template_name):
    assert "· Garita</title>" in render_to_string(template_name)
