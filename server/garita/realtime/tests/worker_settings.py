"""Settings of the Uvicorn processes that tests start. They publish jobs to Redis, as production does."""

from tests.settings import *  # noqa: F403

CELERY_TASK_ALWAYS_EAGER = False
