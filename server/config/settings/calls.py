from datetime import timedelta

from .environment import env

CALL_RING_TIMEOUT = timedelta(seconds=30)
CALL_MAX_DURATION = timedelta(minutes=10)

CELERY_TASK_ROUTES = {
    # A phone call occupies a worker until it ends, so it has its own queue.
    "garita.calls.tasks.place_phone_call": {"queue": "calls"},
    # With Redis, 9 is the lowest priority. Hang-ups and timeouts must not wait behind a whole complex's invitations.
    "garita.notifications.tasks.send_mail": {"priority": 9},
}

# The operator's coturn. Without it, an app call connects only between devices that reach each other directly.
TURN_URLS = env.list("TURN_URLS", default=[])
TURN_SECRET = env.str("TURN_SECRET") if TURN_URLS else ""
