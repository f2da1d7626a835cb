from garita.complexes.errors import ResidentNotInUnitError, UnitDeletedError
from garita.core.errors import ApiError, FeatureDisabledError
from garita.passes.errors import PassNotValidError
from garita.passes.models import Pass
from garita.visits.errors import PhotoRequiredError
from garita.visits.models import Visit


def get_required_photo_types(visit: Visit) -> list[str]:
    complex = visit.complex
    requirements = {
        "id": (visit.person_type == Visit.PersonType.VISITOR and complex.requires_visitor_id_photo)
        or (visit.person_type == Visit.PersonType.SUPPLIER and complex.requires_supplier_id_photo),
        "vehicle": visit.plate and complex.requires_vehicle_photo,
        "plate": visit.plate and complex.requires_plate_photo,
    }
    return [photo_type for photo_type, is_required in requirements.items() if is_required]


def find_entry_violations(visit: Visit) -> list[ApiError]:
    """Return every reason to refuse the entry, most important first. The pass is judged at `visit.entry_at`."""
    violations: list[ApiError] = []
    if not visit.complex.plan_access:
        violations.append(FeatureDisabledError())
    if visit.guest_pass and (state := visit.guest_pass.get_state(visit.entry_at)) != Pass.State.VALID:
        violations.append(PassNotValidError(state))
    if visit.unit.is_deleted:
        violations.append(UnitDeletedError())
    if visit.resident and not visit.resident.lives_in(visit.unit):
        violations.append(ResidentNotInUnitError())
    # A missing photo was taken, and only its upload is outstanding.
    taken_photo_types = {*visit.get_photos(), *visit.missing_photos}
    for photo_type in get_required_photo_types(visit):
        if photo_type not in taken_photo_types:
            violations.append(PhotoRequiredError(photo_type))
    return violations
