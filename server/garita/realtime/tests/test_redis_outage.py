import socket
from uuid import uuid4

import httpx
import pytest

from garita.accounts.authentication import create_access_token
from garita.chat.tests.factories import ThreadFactory
from garita.realtime.tests.live_server import SHORT_INTERVAL_APPLICATION, TIMEOUT_SECONDS, run_worker
from garita.realtime.tests.support import build_message_payload
from tests.factories import PassFactory


@pytest.fixture(scope="module", params=["stopped", "frozen"])
def server_url(request, django_db_setup):
    """A server whose Redis port refuses connections, or accepts them and never answers."""
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        if request.param == "frozen":
            redis_socket.listen()
        redis_url = f"redis://127.0.0.1:{redis_socket.getsockname()[1]}/0"
        with run_worker(SHORT_INTERVAL_APPLICATION, REDIS_URL=redis_url) as url:
            yield url


@pytest.fixture
def api_client(transactional_db, server_url, guard_session):
    headers = {"Authorization": f"Bearer {create_access_token(guard_session)}"}
    with httpx.Client(base_url=server_url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


def test_a_scan_succeeds(api_client, unit):
    response = api_client.post("/scans", json={"token": PassFactory(unit=unit).token})

    assert response.json()["state"] == "valid"


def test_an_entry_on_a_pass_is_saved(api_client, unit, resident):
    guest_pass = PassFactory(unit=unit, host=resident)
    ids = {"id": str(uuid4()), "unitId": str(unit.id), "passId": str(guest_pass.id)}

    response = api_client.post("/visits", json={**ids, "personType": "visitor", "name": "Camila Torres"})

    assert response.status_code == 201


def test_a_parcel_is_saved(api_client, unit, resident):
    ids = {"id": str(uuid4()), "unitId": str(unit.id), "residentId": str(resident.id)}

    response = api_client.post("/parcels", json={**ids, "courier": "DHL", "courierPasswordUsed": False, "count": 1})

    assert response.status_code == 201


def test_a_residents_message_is_acknowledged_and_found_by_the_poll(server_url, api_client, connect_resident, resident):
    payload = build_message_payload(ThreadFactory(unit=resident.unit))

    ack = connect_resident(server_url, resident).emit_with_ack("message:send", payload)

    assert api_client.get("/chat/unread").json()["latestMessage"] == ack["message"]


def test_sign_out_still_closes_the_socket(server_url, api_client, connect_staff, guard_session):
    guard_socket = connect_staff(server_url, guard_session)

    api_client.post("/auth/logout")

    assert guard_socket.read_events_before("disconnect") == [("session:ended", {})]
