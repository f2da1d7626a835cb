from uuid import UUID

from django.contrib import messages
from django.core.exceptions import ValidationError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.utils import timezone
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from garita.complexes.models import Resident
from garita.passes import services
from garita.passes.models import Pass
from garita.portal.decorators import resident_required
from garita.portal.forms.passes import PassForm
from garita.portal.links import build_guest_pass_url
from garita.portal.selectors import list_hosted_passes
from garita.visits.models import Visit

PAST_PASS_COUNT = 20
RECENT_VISIT_COUNT = 10


def has_qr_code(guest_pass: Pass) -> bool:
    """Return whether the code is still of use: to enter, or for the guard to log the exit of a guest who is inside."""
    return guest_pass.status == "active" or guest_pass.visits.filter(status=Visit.Status.OPEN).exists()


@resident_required("plan_access")
def list_passes(request: HttpRequest, resident: Resident) -> HttpResponse:
    passes = list_hosted_passes(resident)
    context = {
        "resident": resident,
        "active_passes": passes.filter_active().order_by("-created_at"),
        "past_passes": passes.exclude(id__in=passes.filter_active()).order_by("-updated_at")[:PAST_PASS_COUNT],
    }
    return render(request, "portal/passes.html", context)


@resident_required("plan_access")
def create_pass(request: HttpRequest, resident: Resident, pass_id: UUID | None = None) -> HttpResponse:
    """Show and submit the form. With `pass_id` it starts from the guest of that earlier pass."""
    initial = {}
    if pass_id:
        earlier_pass = get_object_or_404(list_hosted_passes(resident), id=pass_id)
        initial = {"guest_name": earlier_pass.guest_name, "max_uses": earlier_pass.max_uses}
    form = PassForm(request.POST or None, host=resident, initial=initial)
    if form.is_valid():
        try:
            guest_pass = form.save()
        except ValidationError as error:
            form.add_error(None, error)
        else:
            messages.success(request, _("Pass created. Share it with your guest."))
            return redirect("portal:pass-detail", guest_pass.id)
    return render(request, "portal/pass_form.html", {"resident": resident, "form": form})


@resident_required("plan_access")
def show_pass(request: HttpRequest, resident: Resident, pass_id: UUID) -> HttpResponse:
    guest_pass = get_object_or_404(list_hosted_passes(resident).select_related("unit"), id=pass_id)
    context = {
        "resident": resident,
        "guest_pass": guest_pass,
        "has_qr_code": has_qr_code(guest_pass),
        "visits": guest_pass.visits.select_related("entry_gate").order_by("-entry_at")[:RECENT_VISIT_COUNT],
        "share_url": build_guest_pass_url(guest_pass),
        "share_text": _("Here is your pass for %(complex)s. Show it at the gate:") % {"complex": resident.unit.complex},
    }
    return render(request, "portal/pass_detail.html", context)


@require_POST
@resident_required("plan_access")
def revoke_pass(request: HttpRequest, resident: Resident, pass_id: UUID) -> HttpResponse:
    services.revoke_pass(guest_pass=get_object_or_404(list_hosted_passes(resident), id=pass_id))
    messages.success(request, _("Pass revoked"))
    return redirect("portal:passes")


def show_guest_pass(request: HttpRequest, share_id: UUID) -> HttpResponse:
    """Show the pass to whoever has its address, in the language of their browser."""
    guest_pass = get_object_or_404(Pass.objects.select_related("complex", "unit"), share_id=share_id)
    context = {"guest_pass": guest_pass, "has_qr_code": has_qr_code(guest_pass)}
    with timezone.override(guest_pass.complex.zone_info):
        return render(request, "portal/guest_pass.html", context)
