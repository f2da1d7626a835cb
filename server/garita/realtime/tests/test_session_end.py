from datetime import timedelta

import pytest
from django.contrib.sessions.models import Session
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from garita.accounts.authentication import create_access_token
from garita.complexes.services import move_out_resident
from garita.realtime.tests.live_server import SHORT_INTERVAL_APPLICATION, run_worker
from garita.realtime.tests.support import sign_in_resident
from tests.factories import StaffSessionFactory

SESSION_ENDED = ("session:ended", {})


@pytest.fixture(scope="module")
def short_interval_url(django_db_setup):
    with run_worker(SHORT_INTERVAL_APPLICATION) as url:
        yield url


def test_sign_out_closes_only_the_socket_of_that_session(
    worker_urls, connect_staff, guard_session, guard_client, thread
):
    guard_socket = connect_staff(worker_urls[0], guard_session)
    second_device_socket = connect_staff(worker_urls[0], StaffSessionFactory(staff=guard_session.staff))

    guard_client.post("/auth/logout")

    assert SESSION_ENDED in guard_socket.read_events_before("disconnect")
    assert second_device_socket.emit_with_ack("thread:open", {"threadId": str(thread.id)})["ok"]


def test_disabling_an_account_closes_its_sockets_on_every_worker(worker_urls, connect_staff, guard, guard_client):
    sockets = [connect_staff(url, StaffSessionFactory(staff=guard)) for url in worker_urls]

    guard.active = False
    guard.save()

    assert all(SESSION_ENDED in socket.read_events_before("disconnect") for socket in sockets)
    assert guard_client.get("/config").status_code == 401


def test_move_out_closes_the_residents_socket(worker_urls, connect_resident, resident):
    resident_socket = connect_resident(worker_urls[1], resident)

    move_out_resident(resident=resident)

    assert resident_socket.read_events_before("disconnect") == [SESSION_ENDED]


def test_portal_sign_out_closes_only_the_sockets_of_that_browser(worker_urls, connect_resident, resident, thread):
    browser = sign_in_resident(resident)
    browser_socket = connect_resident(worker_urls[0], resident, browser)
    second_device_socket = connect_resident(worker_urls[0], resident)

    browser.logout()

    assert browser_socket.read_events_before("disconnect") == [SESSION_ENDED]
    assert second_device_socket.emit_with_ack("thread:open", {"threadId": str(thread.id)})["ok"]


def test_token_expiry_closes_only_the_socket_of_that_token(
    short_interval_url, connect_staff, open_socket, guard_session, thread
):
    valid_socket = connect_staff(short_interval_url, guard_session)
    token = AccessToken(create_access_token(guard_session))
    token.set_exp(lifetime=timedelta(seconds=3))

    expiring_socket = open_socket(short_interval_url, token=str(token))

    assert SESSION_ENDED in expiring_socket.read_events_before("disconnect")
    assert valid_socket.emit_with_ack("thread:open", {"threadId": str(thread.id)})["ok"]


def test_cookie_expiry_closes_the_residents_socket(short_interval_url, connect_resident, resident):
    resident_socket = connect_resident(short_interval_url, resident)

    Session.objects.update(expire_date=timezone.now())

    assert resident_socket.read_events_before("disconnect") == [SESSION_ENDED]
