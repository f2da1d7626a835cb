import pytest

from garita.accounts.authentication import create_access_token
from garita.chat.tests.factories import ThreadFactory
from garita.realtime.tests.live_server import SocketClient, run_worker
from garita.realtime.tests.support import sign_in_resident


@pytest.fixture
def thread(unit):
    return ThreadFactory(unit=unit)


@pytest.fixture(scope="package")
def worker_urls(django_db_setup):
    """Two workers that share only PostgreSQL and Redis. Each has its own port, so a test chooses between them."""
    with run_worker() as first_url, run_worker() as second_url:
        yield [first_url, second_url]


@pytest.fixture
def open_socket(transactional_db):
    clients = []

    def open_client(url, **options):
        clients.append(SocketClient(url, **options))
        return clients[-1]

    yield open_client
    for client in clients:
        client.close()


@pytest.fixture
def connect_staff(open_socket):
    def connect(url, session):
        client = open_socket(url, token=create_access_token(session))
        assert client.read_event() == ("connect", None)
        return client

    return connect


@pytest.fixture
def connect_resident(open_socket):
    def connect(url, resident, browser=None):
        client = open_socket(url, session_key=(browser or sign_in_resident(resident)).session.session_key)
        assert client.read_event() == ("connect", None)
        return client

    return connect
