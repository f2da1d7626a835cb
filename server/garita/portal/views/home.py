from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone

from garita.chat.selectors import count_resident_unread, list_resident_messages
from garita.complexes.models import Resident
from garita.portal.decorators import resident_required
from garita.portal.selectors import list_hosted_passes, list_waiting_parcels
from garita.visits.models import Visit


def summarize_parcels(resident: Resident) -> dict[str, object]:
    gate_names = list_waiting_parcels(resident).values_list("gate__name", flat=True)
    return {"parcel_count": len(gate_names), "parcel_gate_names": sorted(set(gate_names))}


def summarize_passes(resident: Resident) -> dict[str, object]:
    passes = list_hosted_passes(resident)
    arrivals_today = Visit.objects.filter(guest_pass__in=passes, entry_at__date=timezone.localdate())
    return {
        "active_pass_count": passes.filter_active().count(),
        "latest_arrival": arrivals_today.order_by("entry_at").last(),
    }


def summarize_chat(resident: Resident) -> dict[str, object]:
    return {"latest_message": list_resident_messages(resident).first(), "unread_count": count_resident_unread(resident)}


@resident_required()
def show_home(request: HttpRequest, resident: Resident) -> HttpResponse:
    complex = resident.unit.complex
    context: dict[str, object] = {"resident": resident, "complex": complex}
    if complex.plan_parcels:
        context |= summarize_parcels(resident)
    if complex.plan_access:
        context |= summarize_passes(resident)
    if complex.plan_chat:
        context |= summarize_chat(resident)
    return render(request, "portal/home.html", context)
