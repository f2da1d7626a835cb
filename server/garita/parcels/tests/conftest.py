import pytest

from garita.parcels.tests.factories import ParcelFactory
from tests.factories import ResidentFactory


@pytest.fixture
def pending_parcel(resident, guard):
    return ParcelFactory(resident=resident, received_by=guard)


@pytest.fixture
def other_unit_resident(complex):
    return ResidentFactory(unit__complex=complex, unit__label="B-202", name="Priya Nair")
