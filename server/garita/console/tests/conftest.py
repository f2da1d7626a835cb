import pytest

from garita.console.tests.support import create_console_client
from tests.factories import UserFactory


@pytest.fixture
def console_client(administrator):
    return create_console_client(administrator.user)


@pytest.fixture
def operator(db):
    return UserFactory(is_superuser=True)


@pytest.fixture
def operator_client(operator):
    return create_console_client(operator)
