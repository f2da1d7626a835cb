"""The pages on which guards, admins and operators set a password through a mailed link."""

from typing import Any
from uuid import UUID

from django.contrib.auth.tokens import default_token_generator
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters

from garita.console.forms.accounts import NewPasswordForm, PasswordLinkForm
from garita.console.services import get_password_users, send_password_link
from garita.console.site import site
from garita.core.errors import ThrottledError
from garita.portal.services.throttling import throttle_sign_in_request


def request_password_link(request: HttpRequest) -> HttpResponse:
    """Mail a link. The response is the same for every address, so it does not reveal who has an account."""
    form = PasswordLinkForm(request.POST or None)
    if not form.is_valid():
        return render_page(request, "request_link.html", form=form)
    email = form.cleaned_data["email"]
    try:
        throttle_sign_in_request(email=email, ip_address=request.META["REMOTE_ADDR"])
    except ThrottledError as error:
        form.add_error(None, error.message)
        return render_page(request, "request_link.html", form=form)
    if user := get_password_users().filter(email=email).first():
        send_password_link(user=user)
    return render_page(request, "link_sent.html", email=email)


@never_cache
@sensitive_post_parameters()
def set_password(request: HttpRequest, user_id: UUID) -> HttpResponse:
    # The token is a query parameter because paths are logged.
    user = get_password_users().filter(id=user_id).first()
    if user is None or not default_token_generator.check_token(user, request.GET.get("token")):
        return render_page(request, "link_expired.html")
    form = NewPasswordForm(user, request.POST or None)
    if not form.is_valid():
        return render_page(request, "set_password.html", form=form, account=user)
    form.save()
    return render_page(request, "password_saved.html", account=user)


def render_page(request: HttpRequest, template_name: str, **context: Any) -> HttpResponse:
    return render(request, f"console/accounts/{template_name}", site.each_context(request) | context)
