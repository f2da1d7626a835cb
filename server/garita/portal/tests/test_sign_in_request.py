from datetime import timedelta

import pytest
from django.test import Client

from garita.notifications.tests.support import deliver_mails, get_action_url
from garita.portal.services.throttling import MAX_REQUESTS_PER_EMAIL, MAX_REQUESTS_PER_IP_ADDRESS
from garita.portal.tests.support import SIGN_IN_PATH, get_page_text, submit_link
from tests.factories import ResidentFactory

pytestmark = pytest.mark.django_db


def request_links(client, email, request_count=1):
    return [client.post(SIGN_IN_PATH, {"email": email}) for _ in range(request_count)][-1]


def test_mailed_link_opens_the_portal(client, resident):
    request_links(client, f" {resident.email.upper()} ")

    submit_link(client, get_action_url(deliver_mails()[0]))

    assert "Hello, Ana" in get_page_text(client.get("/portal/"))


def test_mail_is_in_the_language_of_the_resident(client, unit):
    resident = ResidentFactory(unit=unit, language="es")

    request_links(client, resident.email)

    assert [mail.subject for mail in deliver_mails()] == ["Tu enlace de acceso para A-101"]


@pytest.mark.parametrize("request_count", [1, MAX_REQUESTS_PER_EMAIL + 1])
def test_response_does_not_reveal_whether_the_address_is_known(client, request_count):
    ResidentFactory(email="known@example.com")

    known_response = request_links(client, "known@example.com", request_count)
    other_response = request_links(client, "other@example.com", request_count)

    assert known_response.status_code == other_response.status_code
    assert known_response.headers == other_response.headers
    assert get_page_text(known_response) == get_page_text(other_response).replace("other@", "known@")


def test_former_resident_gets_no_mail(client):
    request_links(client, ResidentFactory(active=False).email)

    assert deliver_mails() == []


def test_staff_member_gets_no_mail(client, administrator):
    request_links(client, administrator.user.email)

    assert deliver_mails() == []


def test_residents_who_share_a_mailbox_each_get_their_own_link(client):
    residents = ResidentFactory.create_batch(2, email="family@example.com")
    request_links(client, "family@example.com")

    signed_in_residents = set()
    for mail in deliver_mails():
        submit_link(client, get_action_url(mail))
        signed_in_residents.add(client.get("/portal/").context["resident"])

    assert signed_in_residents == set(residents)


@pytest.mark.parametrize("email", ["", "ana", "ana\x00@example.com", "a" * 300 + "@example.com"])
def test_invalid_address_gets_a_field_error(client, email):
    assert list(request_links(client, email).context["form"].errors) == ["email"]


def test_requests_for_one_address_are_throttled_in_any_letter_case(client, resident):
    request_links(client, resident.email, MAX_REQUESTS_PER_EMAIL)

    response = request_links(Client(REMOTE_ADDR="192.0.2.7"), resident.email.upper())

    assert response.status_code == 429
    assert "Too many attempts" in get_page_text(response)
    assert len(deliver_mails()) == MAX_REQUESTS_PER_EMAIL


def test_requests_from_one_ip_address_are_throttled(client):
    for index in range(MAX_REQUESTS_PER_IP_ADDRESS):
        request_links(client, f"person{index}@example.com")

    assert request_links(client, "next@example.com").status_code == 429
    assert request_links(Client(REMOTE_ADDR="192.0.2.7"), "next@example.com").status_code == 200


def test_refused_requests_do_not_extend_the_throttle(client, time_machine):
    request_links(client, "ana@example.com", MAX_REQUESTS_PER_EMAIL)
    time_machine.shift(timedelta(minutes=14))
    request_links(client, "ana@example.com", MAX_REQUESTS_PER_EMAIL)

    time_machine.shift(timedelta(minutes=1))

    assert request_links(client, "ana@example.com").status_code == 200
