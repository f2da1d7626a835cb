from celery import Task
from django.db import transaction


def enqueue_on_commit(task: Task, *args: object) -> None:
    """Send `task` to a worker after the current transaction commits. A failure is logged, and never fails the write."""
    transaction.on_commit(lambda: task.delay(*args), robust=True)
