import pytest

from garita.calls.tests.factories import CallFactory, ReachableResidentFactory
from garita.calls.tests.replay_pbx import ReplayPbx


@pytest.fixture
def resident(unit):
    return ReachableResidentFactory(unit=unit, name="Ana Ruiz")


@pytest.fixture
def replay_pbx():
    with ReplayPbx() as pbx:
        yield pbx


@pytest.fixture
def pbx(transactional_db, published_events, replay_pbx, complex, gate):
    """The PBX of `complex`. Transactions commit, so a phone call runs to its end inside the request that starts it."""
    complex.pbx_url = replay_pbx.url
    complex.pbx_username = "garita"
    complex.pbx_password = "ari-secret"
    complex.pbx_trunk = "trunk"
    complex.pbx_caller_id = "12025550100"
    complex.save()
    gate.phone_endpoint = "PJSIP/gate"
    gate.save()
    return replay_pbx


@pytest.fixture
def post_call(guard_client, resident):
    return lambda channel: guard_client.post("/calls", {"residentId": str(resident.id), "channel": channel})


@pytest.fixture
def create_call(guard_session, resident):
    return lambda **fields: CallFactory(resident=resident, staff_session=guard_session, **fields)
