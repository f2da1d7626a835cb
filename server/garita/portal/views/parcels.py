from uuid import UUID

from django.http import FileResponse, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render

from garita.complexes.models import Resident
from garita.media.models import Photo
from garita.media.services import build_photo_response
from garita.portal.decorators import resident_required
from garita.portal.selectors import list_waiting_parcels


@resident_required("plan_parcels")
def list_parcels(request: HttpRequest, resident: Resident) -> HttpResponse:
    parcels = list_waiting_parcels(resident).select_related("gate", "resident", "photo").order_by("-received_at")
    return render(request, "portal/parcels.html", {"resident": resident, "parcels": parcels})


@resident_required("plan_parcels")
def show_photo(request: HttpRequest, resident: Resident, parcel_id: UUID) -> FileResponse:
    photo_ids = list_waiting_parcels(resident).filter(id=parcel_id).values("photo")
    return build_photo_response(get_object_or_404(Photo.objects.exclude(file=""), id__in=photo_ids))
