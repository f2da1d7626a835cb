import pytest

from garita.console.tests.support import create_console_client
from garita.notifications.delivery import send_pending_mails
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


@pytest.fixture
def deliver_mails(mailoutbox):
    """A function that sends the queued mails and returns all that were sent."""

    def send_and_list_mails():
        send_pending_mails()
        return mailoutbox

    return send_and_list_mails
