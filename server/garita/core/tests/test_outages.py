import socket
from concurrent.futures import ThreadPoolExecutor
from threading import Lock

import pytest
import redis
import socketio
from django.db import OperationalError, connection

from garita.visits.models import Visit
from garita.visits.tests.builders import build_entry_body
from tests.factories import PhotoFactory


@pytest.fixture
def closed_redis_url():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"


def fail_query(*args):
    raise OperationalError("the connection is closed")


def test_health_reports_a_running_redis(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok", "redis": True}


def test_health_stays_ok_without_redis(anonymous_client, monkeypatch, closed_redis_url):
    monkeypatch.setattr("garita.core.views.redis_client", redis.Redis.from_url(closed_redis_url))

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, False)


def test_entry_is_saved_without_redis(guard_client, unit, monkeypatch, closed_redis_url, run_on_commit):
    monkeypatch.setattr("garita.core.events.event_manager", socketio.RedisManager(closed_redis_url, write_only=True))

    with run_on_commit():
        response = guard_client.post("/visits", build_entry_body(unit))

    assert response.status_code == 201
    assert Visit.objects.count() == 1


def test_response_does_not_wait_for_its_event(guard_client, unit, monkeypatch, published_events, run_on_commit):
    lock = Lock()
    with ThreadPoolExecutor(max_workers=1) as blocked_executor, lock:
        blocked_executor.submit(lock.acquire)
        monkeypatch.setattr("garita.core.publishing.publishing_executor", blocked_executor)

        with run_on_commit():
            response = guard_client.post("/visits", build_entry_body(unit))

        assert (response.status_code, published_events) == (201, [])
    assert [event.payload for event in published_events] == [{"resource": "visits"}]


@pytest.mark.parametrize("path", ["/health", "/visits"])
def test_database_outage_gets_503(guard_client, path):
    with connection.execute_wrapper(fail_query):
        response = guard_client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("accept_header", "expected_type"),
    [("application/json, text/plain, */*", "application/json"), ("text/html,*/*;q=0.8", "text/html; charset=utf-8")],
)
def test_server_fault_answers_in_the_format_of_the_client(guard_client, complex, accept_header, expected_type):
    photo = PhotoFactory(complex=complex, file="photos/deleted-from-disk.jpg")
    guard_client.raise_request_exception = False

    response = guard_client.get(f"/media/{photo.id}", headers={"Accept": accept_header})

    assert (response.status_code, response["Content-Type"]) == (500, expected_type)
