from celery import Task

from garita.core.publishing import publish_on_commit


def enqueue_on_commit(task: Task, *args: object) -> None:
    """Send `task` to a worker after the current transaction commits. A failure is logged, and never fails the write."""
    publish_on_commit(lambda: task.delay(*args))
