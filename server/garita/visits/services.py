from collections.abc import Collection, Mapping
from uuid import UUID

from django.db import transaction

from garita.accounts.replay import Authorship
from garita.complexes.models import Resident
from garita.core.events import publish_data_changed
from garita.core.idempotency import insert_once
from garita.media.models import Photo
from garita.media.services import find_record_photos
from garita.passes.models import Pass
from garita.visits.errors import ExitNotAllowedError, PassNotOfUnitError, VisitClosedError
from garita.visits.models import Visit
from garita.visits.rules import find_entry_violations
from garita.visits.signals import visit_entered


@transaction.atomic
def register_entry(
    *,
    authorship: Authorship,
    photo_keys: Mapping[str, UUID],
    missing_photos: Collection[str],
    **visit_fields: object,
) -> tuple[Visit, bool]:
    """Store an entry, and return `(visit, is_created)`. A repeated `id` returns the stored visit and has no effect."""
    visit = Visit(
        complex=authorship.sender.complex,
        entry_at=authorship.recorded_at,
        entry_gate=authorship.gate,
        entry_staff=authorship.staff,
        entry_sender=authorship.sender,
        **visit_fields,
    )
    assign_photos(visit, photo_keys=photo_keys, missing_photos=missing_photos, authorship=authorship)

    # Inserting before the checks keeps a retry from being refused for the pass use that its first copy spent.
    visit, is_created = insert_once(visit, scope=Visit.objects.filter(complex=visit.complex_id).select_details())
    if not is_created:
        return visit, False

    if visit.guest_pass_id:
        visit.guest_pass = lock_pass(pass_id=visit.guest_pass_id, unit_id=visit.unit_id)
    visit.conflict_codes = authorship.resolve_conflicts(find_entry_violations(visit))
    if visit.conflict_codes:
        visit.save(update_fields=["conflict_codes"])
    if visit.guest_pass:
        visit.guest_pass.uses += 1
        visit.guest_pass.save(update_fields=["uses", "updated_at"])
    if visit.resident:
        close_superseded_visits(visit.resident)
        visit.refresh_from_db(fields=["status"])

    visit_entered.send(sender=Visit, visit=visit)
    publish_data_changed(visit.complex_id, "visits")
    return visit, True


def assign_photos(
    visit: Visit, *, photo_keys: Mapping[str, UUID], missing_photos: Collection[str], authorship: Authorship
) -> None:
    photos = find_record_photos(keys=photo_keys.values(), authorship=authorship, field="photo_keys")
    for photo_type in Visit.PhotoType.values:
        if photo_type in photo_keys and photo_keys[photo_type] in photos:
            visit.set_photo(photo_type, photos[photo_keys[photo_type]])
        elif photo_type in photo_keys or photo_type in missing_photos:
            visit.missing_photos.append(photo_type)


def lock_pass(*, pass_id: UUID, unit_id: UUID) -> Pass:
    passes = Pass.objects.select_for_update(no_key=True, of=["self"]).select_related("host")
    try:
        return passes.get(id=pass_id, unit=unit_id)
    except Pass.DoesNotExist:
        raise PassNotOfUnitError from None


def close_superseded_visits(resident: Resident) -> None:
    """Close the resident's open visits that precede their latest entry. Replayed entries can arrive out of order."""
    # The lock makes the second of two concurrent entries see the first.
    Resident.all_objects.select_for_update(no_key=True).get(id=resident.id)
    latest_visit = resident.visits.order_by("-entry_at", "-created_at")[:1]
    resident.visits.filter(status=Visit.Status.OPEN).exclude(id__in=latest_visit).update(status=Visit.Status.CLOSED)


def lock_visit(*, visit_id: UUID, complex_id: UUID) -> Visit:
    visits = Visit.objects.filter(id=visit_id, complex=complex_id)
    # Two queries: after waiting for a lock, PostgreSQL rereads the locked row but not the rows joined to it.
    visits.select_for_update(no_key=True).only("id").get()
    return visits.select_details().get()


@transaction.atomic
def register_exit(*, visit_id: UUID, authorship: Authorship) -> Visit:
    """Close the visit. A replay keeps an exit that is already stored, and fills in one that is not."""
    visit = lock_visit(visit_id=visit_id, complex_id=authorship.sender.complex_id)
    if visit.status == Visit.Status.CLOSED and not authorship.is_replay:
        raise VisitClosedError
    if visit.exit_at:
        return visit
    if not (visit.is_closable_by(authorship.staff) or visit.is_closable_by(authorship.sender)):
        raise ExitNotAllowedError

    visit.status = Visit.Status.CLOSED
    visit.exit_at = max(authorship.recorded_at, visit.entry_at)
    visit.exit_gate = authorship.gate
    visit.exit_staff = authorship.staff
    visit.exit_sender = authorship.sender
    visit.conflict_codes += [code for code in authorship.resolve_conflicts([]) if code not in visit.conflict_codes]
    visit.save(update_fields=["status", "exit_at", "exit_gate", "exit_staff", "exit_sender", "conflict_codes"])
    publish_data_changed(visit.complex_id, "visits")
    return visit


@transaction.atomic
def attach_visit_photo(*, visit_id: UUID, photo_type: str, photo: Photo) -> Visit:
    """Attach a photo whose upload finished after the entry was saved. An attached photo is never replaced."""
    visit = lock_visit(visit_id=visit_id, complex_id=photo.complex_id)
    if photo_type not in visit.get_photos():
        visit.set_photo(photo_type, photo)
        visit.missing_photos = [missing_type for missing_type in visit.missing_photos if missing_type != photo_type]
        visit.save()
        publish_data_changed(visit.complex_id, "visits")
    return visit
