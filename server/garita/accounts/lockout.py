"""The callables that django-axes is configured with."""

from typing import Any

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render

from garita.accounts.models import User
from garita.core.errors import ThrottledError

MAX_USERNAME_LENGTH = 255


def get_lockout_username(request: HttpRequest, credentials: dict[str, Any] | None) -> str:
    """Normalize as the account lookup does, so that no other spelling of an address gets more attempts."""
    source = credentials or request.POST
    username = source.get("email") or source.get("username") or ""
    return User.normalize_username(username)[:MAX_USERNAME_LENGTH]


def is_sign_in_link(request: HttpRequest, credentials: dict[str, Any] | None) -> bool:
    """Exempt mailed links, which name no account: stale ones would lock out everybody at the same address."""
    return credentials is not None and "sesame" in credentials


def build_lockout_response(
    request: HttpRequest, original_response: HttpResponse | None, credentials: dict[str, Any] | None
) -> HttpResponse:
    error = ThrottledError()
    if request.content_type == "application/json":
        return JsonResponse(error.get_body(), status=error.status_code)
    return render(request, "accounts/lockout.html", {"message": error.message}, status=error.status_code)
