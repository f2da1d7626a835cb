from datetime import timedelta

import pytest
from django.contrib.sessions.models import Session
from django.test import Client

from garita.complexes.services import move_out_resident
from garita.core.events import get_complex_room, get_resident_room
from garita.notifications.tests.support import deliver_mails, get_action_url
from garita.portal.services.sign_in import (
    INVITATION_LINK,
    SIGN_IN_LINK,
    create_link,
    end_portal_sessions,
    invite_resident,
)
from garita.portal.tasks import delete_expired_sessions
from garita.portal.tests.support import get_page_text, is_signed_in, submit_link
from tests.factories import ResidentFactory
from tests.support import run_concurrently


@pytest.fixture
def link(resident):
    return create_link(resident=resident, link_type=SIGN_IN_LINK)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_mail_scanner_does_not_spend_the_link(client, link, method):
    scanner_client = Client()
    scanner_client.generic(method, link)

    submit_link(client, link)

    assert is_signed_in(client)
    assert not is_signed_in(scanner_client)


def test_link_works_once(client, link):
    submit_link(Client(), link)

    response = submit_link(client, link)

    assert "already used or has expired" in get_page_text(response)
    assert not is_signed_in(client)


def test_one_of_several_concurrent_requests_spends_the_link(transactional_db, link):
    responses = run_concurrently([lambda: submit_link(Client(), link)] * 8)

    assert sorted(response.status_code for response in responses) == [302] + [403] * 7


def test_spent_link_leads_a_signed_in_browser_to_the_portal(client, link):
    submit_link(client, link)

    assert submit_link(client, link).url == "/portal/"


@pytest.mark.parametrize(
    ("link_type", "age", "is_accepted"),
    [
        (SIGN_IN_LINK, timedelta(minutes=14), True),
        (SIGN_IN_LINK, timedelta(minutes=16), False),
        (INVITATION_LINK, timedelta(days=6), True),
        (INVITATION_LINK, timedelta(days=8), False),
    ],
)
def test_link_expires(client, resident, time_machine, link_type, age, is_accepted):
    link = create_link(resident=resident, link_type=link_type)
    time_machine.shift(age)

    submit_link(client, link)

    assert is_signed_in(client) == is_accepted


def test_sign_in_token_is_refused_as_an_invitation(client, link):
    assert submit_link(client, link.replace("sign-in/confirm", "invitation")).status_code == 403


@pytest.mark.parametrize("token", ["", "abc", "ñ\x00", "A" * 5000])
def test_malformed_token_is_refused(client, db, token):
    assert submit_link(client, f"/portal/sign-in/confirm/#{token}").status_code == 403


def test_invalid_links_do_not_lock_out_an_ip_address(client, link):
    for _ in range(12):
        submit_link(client, link[:-4])

    submit_link(client, link)

    assert is_signed_in(client)


def test_link_of_a_staff_user_is_refused(client, administrator):
    link = create_link(resident=ResidentFactory(user=administrator.user), link_type=SIGN_IN_LINK)

    assert submit_link(client, link).status_code == 403


def test_reactivation_does_not_revive_a_link(client, resident, link):
    move_out_resident(resident=resident)
    resident.active = True
    resident.save()

    assert submit_link(client, link).status_code == 403


def test_first_sign_in_refreshes_the_directory_of_the_gates(client, complex, link, published_events, run_on_commit):
    with run_on_commit():
        submit_link(client, link)

    assert published_events == [(get_complex_room(complex.id), "data:changed", {"resource": "directory"})]


def test_session_lasts_for_months(resident_client, time_machine):
    time_machine.shift(timedelta(days=170))

    assert is_signed_in(resident_client)


def test_sign_out_ends_the_session(resident_client):
    resident_client.post("/portal/sign-out/")

    assert not is_signed_in(resident_client)


def test_invitation_mail_opens_the_portal(client, resident):
    invite_resident(resident=resident)
    [mail] = deliver_mails()

    submit_link(client, get_action_url(mail))

    assert mail.to == [resident.email]
    assert is_signed_in(client)


@pytest.mark.parametrize("fields", [{"email": ""}, {"active": False}])
def test_invitation_needs_an_active_resident_with_an_email(db, fields):
    with pytest.raises(ValueError, match="must be active and have an email"):
        invite_resident(resident=ResidentFactory(**fields))


def test_ending_portal_sessions_invalidates_cookies_and_links(client, resident, resident_client, link):
    end_portal_sessions(residents=[resident])

    assert not is_signed_in(resident_client)
    assert submit_link(client, link).status_code == 403


def test_ending_portal_sessions_closes_sockets(resident, resident_client, published_events, run_on_commit):
    with run_on_commit():
        end_portal_sessions(residents=[resident])

    assert published_events == [(get_resident_room(resident.id), "session:ended", {})]


def test_ending_portal_sessions_withdraws_the_app_channel(resident, resident_client, guard_client):
    end_portal_sessions(residents=[resident])

    [listed_resident] = guard_client.get("/directory").json()["residents"]
    assert listed_resident["availableChannels"] == []


def test_daily_task_deletes_expired_sessions(resident_client, time_machine):
    time_machine.shift(timedelta(days=181))

    delete_expired_sessions()

    assert not Session.objects.exists()
