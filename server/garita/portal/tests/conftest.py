from datetime import UTC, datetime

import pytest

from garita.chat.tests.factories import ThreadFactory
from garita.portal.tests.support import create_resident_client
from tests.factories import PassFactory


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """It is 20:30 on Saturday 10 July in the complex, and already 11 July in UTC."""
    time_machine.move_to(datetime(2027, 7, 11, 2, 30, tzinfo=UTC))


@pytest.fixture
def resident_client(resident):
    return create_resident_client(resident)


@pytest.fixture
def guest_pass(resident):
    return PassFactory(unit=resident.unit, host=resident, guest_name="Camila Torres")


@pytest.fixture
def thread(resident):
    return ThreadFactory(unit=resident.unit)
