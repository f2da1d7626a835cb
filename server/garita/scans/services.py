from django.db.models import Count, FilteredRelation, Min, Q

from garita.complexes.models import Complex, Resident
from garita.parcels.models import Parcel
from garita.passes.models import Pass
from garita.visits.models import Visit

UNKNOWN_STATE = "unknown"
WRONG_COMPLEX_STATE = "wrong_complex"
RESIDENT_STATE = "resident"


def look_up_token(*, token: str, complex: Complex) -> dict[str, object]:
    """Match `token` against passes, then against residents. The result holds only the keys that apply."""
    result = look_up_pass(token, complex) or look_up_resident(token, complex) or {"state": UNKNOWN_STATE}
    return {key: value for key, value in result.items() if value is not None}


def look_up_pass(token: str, complex: Complex) -> dict[str, object] | None:
    guest_pass = Pass.objects.select_related("unit", "host").filter(token=token).first()
    if guest_pass is None:
        return None
    if guest_pass.complex_id != complex.id:
        return {"state": WRONG_COMPLEX_STATE}
    return {
        "state": guest_pass.state,
        "pass": guest_pass,
        "open_visit": find_open_visit(guest_pass=guest_pass) if guest_pass.uses else None,
    }


def look_up_resident(token: str, complex: Complex) -> dict[str, object] | None:
    resident = (
        Resident.objects.select_related("unit", "user")
        .filter(qr_token=token, active=True)
        .annotate(
            pending=FilteredRelation("unit__parcels", condition=Q(unit__parcels__status=Parcel.Status.PENDING)),
            pending_parcel_count=Count("pending"),
            oldest_parcel_at=Min("pending__received_at"),
        )
        .order_by("id")
        .first()
    )
    if resident is None:
        return None
    if resident.unit.complex_id != complex.id:
        return {"state": WRONG_COMPLEX_STATE}
    return {
        "state": RESIDENT_STATE,
        "resident": resident,
        "open_visit": find_open_visit(resident=resident) if complex.plan_access else None,
        "pending_parcel_count": resident.pending_parcel_count if complex.plan_parcels else 0,
        "oldest_parcel_at": resident.oldest_parcel_at if complex.plan_parcels else None,
    }


def find_open_visit(**holder: Pass | Resident) -> Visit | None:
    return Visit.objects.select_details().filter(status=Visit.Status.OPEN, **holder).order_by("-entry_at").first()
