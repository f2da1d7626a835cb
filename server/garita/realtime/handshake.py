from dataclasses import dataclass, field
from typing import Any

from django.conf import settings
from django.http import parse_cookie


@dataclass(frozen=True)
class Handshake:
    """What a socket presented when it connected: the app's `token`, or the portal's `session_key`."""

    token: str = field(default="", repr=False)
    session_key: str = field(default="", repr=False)
    language: str = ""


def read_handshake(environ: dict[str, Any], auth: object) -> Handshake:
    options = auth if isinstance(auth, dict) else {}
    language = next((code for code, _name in settings.LANGUAGES if code == options.get("language")), "")
    if "token" in options:
        return Handshake(token=str(options["token"]), language=language)
    # A browser sends the cookie with a WebSocket that any site opens, so it counts only from the portal's own pages.
    if is_own_origin(environ.get("HTTP_ORIGIN"), environ):
        cookies = parse_cookie(environ.get("HTTP_COOKIE", ""))
        return Handshake(session_key=cookies.get(settings.SESSION_COOKIE_NAME, ""), language=language)
    return Handshake()


def is_own_origin(origin: str | None, environ: dict[str, Any]) -> bool:
    scheme = "https" if environ["asgi.scope"]["scheme"] == "wss" else "http"
    return origin in (settings.PUBLIC_URL, f"{scheme}://{environ.get('HTTP_HOST')}")


def is_allowed_origin(origin: str | None, environ: dict[str, Any]) -> bool:
    """Accept the origins that the API accepts. React Native sends the server's own origin."""
    return is_own_origin(origin, environ) or settings.CORS_ALLOW_ALL_ORIGINS or origin in settings.CORS_ALLOWED_ORIGINS
