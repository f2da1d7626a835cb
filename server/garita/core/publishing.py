"""Writes to Redis on one background thread, in order, so that a frozen Redis occupies no request thread."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from django.db import transaction

logger = logging.getLogger(__name__)

publishing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="publishing")


def publish_on_commit(publish: Callable[[], object]) -> None:
    """Call `publish` after the current transaction commits. A failure is logged, and never fails the write."""

    def publish_or_log() -> None:
        try:
            publish()
        except Exception:
            logger.exception("Cannot publish to Redis")

    transaction.on_commit(lambda: publishing_executor.submit(publish_or_log))
