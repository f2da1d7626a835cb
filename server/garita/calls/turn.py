import base64
import hmac
from typing import TypedDict
from uuid import UUID

from django.conf import settings
from django.utils import timezone


class IceServer(TypedDict):
    urls: list[str]
    username: str
    credential: str


def build_ice_servers(call_id: UUID) -> list[IceServer]:
    """Return the operator's coturn, with `use-auth-secret` credentials that expire soon after the longest call."""
    if not settings.TURN_URLS:
        return []
    expires_at = timezone.now() + 2 * settings.CALL_MAX_DURATION
    username = f"{int(expires_at.timestamp())}:{call_id}"
    digest = hmac.digest(settings.TURN_SECRET.encode(), username.encode(), "sha1")
    return [{"urls": settings.TURN_URLS, "username": username, "credential": base64.b64encode(digest).decode()}]
