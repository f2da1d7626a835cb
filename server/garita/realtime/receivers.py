from typing import Any

from django.contrib.auth.signals import user_logged_out
from django.dispatch import receiver
from django.http import HttpRequest

from garita.core.events import SESSION_ENDED_EVENT, publish_event
from garita.realtime.clients import get_browser_room


@receiver(user_logged_out)
def close_browser_sockets(request: HttpRequest, **kwargs: Any) -> None:
    """Close the sockets of the browser's other tabs. The resident's other devices stay signed in."""
    if request.session.session_key:
        publish_event(get_browser_room(request.session.session_key), SESSION_ENDED_EVENT, {})
