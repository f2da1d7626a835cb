"""Sends socket events through the real authentication and handlers, without a server."""

from uuid import uuid4

from django.test import Client

from garita.accounts.authentication import create_access_token
from garita.portal.services.sign_in import get_or_create_users
from garita.realtime.handshake import Handshake
from garita.realtime.server import process_event


def sign_in_resident(resident):
    """Return a Django test client that holds a portal session of `resident`."""
    [user] = get_or_create_users([resident])
    browser = Client()
    browser.force_login(user, backend="sesame.backends.ModelBackend")
    return browser


def emit_as_staff(staff_session, event, payload, *, sid="staff-socket", language=""):
    return process_event(sid, Handshake(token=create_access_token(staff_session), language=language), event, payload)


def emit_as_resident(resident, event, payload, *, sid="resident-socket"):
    session_key = sign_in_resident(resident).session.session_key
    return process_event(sid, Handshake(session_key=session_key), event, payload)


def build_message_payload(thread, **overrides):
    return {"id": str(uuid4()), "threadId": str(thread.id), "text": "Your visitor is here", **overrides}
