import pytest
import socketio
from django.test import Client

from garita.accounts.authentication import create_access_token
from garita.realtime.handshake import Handshake, read_handshake
from garita.realtime.tests.support import sign_in_resident


def read_refusal_code(client):
    event, error = client.read_event()
    assert event == "connect_error"
    return error["data"]["code"]


def build_environ(origin):
    return {
        "asgi.scope": {"scheme": "wss"},
        "HTTP_HOST": "garita.example",
        "HTTP_ORIGIN": origin,
        "HTTP_COOKIE": "sessionid=abc",
    }


@pytest.mark.parametrize("token", [None, "not-a-token", {"nested": 1}])
def test_refuses_a_socket_without_a_valid_token(worker_urls, open_socket, token):
    client = open_socket(worker_urls[0], token=token)

    assert read_refusal_code(client) == "not_authenticated"


def test_refuses_the_token_of_a_disabled_account(worker_urls, open_socket, guard_session):
    guard_session.staff.active = False
    guard_session.staff.save()

    client = open_socket(worker_urls[0], token=create_access_token(guard_session))

    assert read_refusal_code(client) == "not_authenticated"


def test_refuses_the_console_cookie_of_an_administrator(worker_urls, open_socket, administrator):
    browser = Client()
    browser.force_login(administrator.user)

    client = open_socket(worker_urls[0], session_key=browser.session.session_key)

    assert read_refusal_code(client) == "not_authenticated"


def test_refuses_the_cookie_of_an_inactive_resident(worker_urls, open_socket, resident):
    browser = sign_in_resident(resident)
    resident.active = False
    resident.save()

    client = open_socket(worker_urls[0], session_key=browser.session.session_key)

    assert read_refusal_code(client) == "not_authenticated"


def test_refuses_a_websocket_from_another_site(worker_urls, open_socket, resident):
    session_key = sign_in_resident(resident).session.session_key

    with pytest.raises(socketio.exceptions.ConnectionError):
        open_socket(worker_urls[0], session_key=session_key, origin="https://other.example")


def test_reads_the_cookie_from_the_servers_own_origin():
    assert read_handshake(build_environ("https://garita.example"), None) == Handshake(session_key="abc")


@pytest.mark.parametrize("origin", [None, "null", "https://other.example", "http://garita.example"])
def test_ignores_the_cookie_from_any_other_origin_that_cors_allows(settings, origin):
    settings.CORS_ALLOW_ALL_ORIGINS = True

    assert read_handshake(build_environ(origin), None) == Handshake()


def test_ignores_an_unsupported_language():
    handshake = read_handshake(build_environ(None), {"token": "abc", "language": "../fr"})

    assert handshake == Handshake(token="abc")
