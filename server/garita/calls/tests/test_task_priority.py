from uuid import uuid4

import pytest

from config.celery import app
from garita.calls.tasks import end_expired_calls
from garita.notifications.tasks import send_mail


@pytest.fixture
def queue(settings):
    """An empty queue in Redis that no worker consumes."""
    settings.CELERY_TASK_ALWAYS_EAGER = False
    with app.connection_for_read() as connection:
        queue = app.amqp.queues["test"].bind(connection.default_channel)
        queue.purge()
        yield queue


def test_call_timeout_is_served_before_earlier_mail(queue):
    send_mail.apply_async([str(uuid4())], queue=queue.name)
    end_expired_calls.apply_async(queue=queue.name)

    task_names = [queue.get(no_ack=True).headers["task"] for _ in range(2)]

    assert task_names == [end_expired_calls.name, send_mail.name]
