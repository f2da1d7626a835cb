from django.contrib import auth
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from garita.core.errors import ThrottledError
from garita.portal.forms.account import SignInForm
from garita.portal.selectors import find_active_resident
from garita.portal.services.sign_in import LinkType, send_sign_in_links, sign_in_with_token
from garita.portal.services.throttling import throttle_sign_in_request


def request_link(request: HttpRequest) -> HttpResponse:
    """Mail a sign-in link. The response is the same for a known and an unknown address."""
    form = SignInForm(request.POST or None)
    if not form.is_valid():
        return render(request, "portal/sign_in.html", {"form": form})
    email = form.cleaned_data["email"]
    try:
        throttle_sign_in_request(email=email, ip_address=request.META["REMOTE_ADDR"])
    except ThrottledError as error:
        return render(request, "portal/sign_in.html", {"form": form, "error": error.message}, status=error.status_code)
    send_sign_in_links(email=email)
    return render(request, "portal/sign_in_sent.html", {"email": email})


def confirm_link(request: HttpRequest, link_type: LinkType) -> HttpResponse:
    """Spend a mailed link. Only a POST does, because mail scanners open every link that they see."""
    if request.method != "POST":
        return render(request, "portal/sign_in_confirm.html")
    is_accepted = sign_in_with_token(request=request, token=request.POST.get("token", ""), link_type=link_type)
    # Residents keep the mail as a bookmark, so a spent link still leads a signed-in browser to the portal.
    if is_accepted or find_active_resident(request.user):
        return redirect("portal:home")
    error = _("That link was already used or has expired. Ask for a new one.")
    return render(request, "portal/sign_in.html", {"form": SignInForm(), "error": error}, status=403)


@require_POST
def sign_out(request: HttpRequest) -> HttpResponse:
    auth.logout(request)
    return redirect("portal:sign-in")
