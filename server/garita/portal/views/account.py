from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils import translation
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from garita.complexes.models import Resident
from garita.complexes.services import replace_qr_token
from garita.portal.decorators import resident_required
from garita.portal.forms.account import SettingsForm


@resident_required()
def edit_settings(request: HttpRequest, resident: Resident) -> HttpResponse:
    form = SettingsForm(request.POST or None, resident=resident)
    if not form.is_valid():
        return render(request, "portal/settings.html", {"resident": resident, "form": form})
    form.save()
    with translation.override(resident.language):
        messages.success(request, _("Settings saved"))
    return redirect("portal:settings")


@require_POST
@resident_required()
def replace_qr_code(request: HttpRequest, resident: Resident) -> HttpResponse:
    replace_qr_token(resident=resident)
    messages.success(request, _("This is your new QR code. The old one no longer works."))
    return redirect("portal:home")
