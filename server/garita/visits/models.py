from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from garita.accounts.models import Staff
from garita.complexes.models import Complex, Gate, Resident, Unit
from garita.core.conflicts import ConflictCode
from garita.core.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from garita.core.models import SearchableModel
from garita.media.models import Photo
from garita.passes.models import Pass

MAX_PLATE_LENGTH = 16


class VisitQuerySet(models.QuerySet["Visit"]):
    def filter_by_gate(self, gate_id: UUID) -> "VisitQuerySet":
        return self.filter(models.Q(entry_gate=gate_id) | models.Q(exit_gate=gate_id))

    def filter_listed_for(self, staff: Staff) -> "VisitQuerySet":
        """Keep the whole complex for an admin, and the visits that used their own gate for a guard."""
        visits = self.filter(complex=staff.complex_id)
        return visits if staff.is_admin else visits.filter_by_gate(staff.gate_id)

    def select_details(self) -> "VisitQuerySet":
        return self.select_related(
            "unit", "entry_gate", "entry_staff", "exit_gate", "exit_staff", "id_photo", "vehicle_photo", "plate_photo"
        )


class Visit(SearchableModel):
    class PersonType(models.TextChoices):
        VISITOR = "visitor", _("Visitor")
        SUPPLIER = "supplier", _("Supplier")
        RESIDENT = "resident", _("Resident")

    class Status(models.TextChoices):
        OPEN = "open", _("Inside")
        CLOSED = "closed", _("Left")

    class PhotoType(models.TextChoices):
        ID = "id", _("ID photo")
        VEHICLE = "vehicle", _("Vehicle photo")
        PLATE = "plate", _("Plate photo")

    complex = models.ForeignKey(
        Complex, models.PROTECT, related_name="visits", db_index=False, verbose_name=_("complex")
    )
    person_type = models.CharField(_("type"), max_length=10, choices=PersonType)
    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="visits", verbose_name=_("unit"))
    resident = models.ForeignKey(
        Resident, models.PROTECT, null=True, blank=True, related_name="visits", verbose_name=_("resident")
    )
    guest_pass = models.ForeignKey(
        Pass, models.PROTECT, null=True, blank=True, related_name="visits", verbose_name=_("pass")
    )
    company = models.CharField(_("company"), max_length=MAX_NAME_LENGTH, blank=True)
    plate = models.CharField(_("plate"), max_length=MAX_PLATE_LENGTH, blank=True)
    note = models.CharField(_("note"), max_length=MAX_NOTE_LENGTH, blank=True)
    status = models.CharField(_("status"), max_length=10, choices=Status, default=Status.OPEN)

    id_photo = models.ForeignKey(Photo, models.PROTECT, null=True, blank=True, related_name="+")
    vehicle_photo = models.ForeignKey(Photo, models.PROTECT, null=True, blank=True, related_name="+")
    plate_photo = models.ForeignKey(Photo, models.PROTECT, null=True, blank=True, related_name="+")
    missing_photos = ArrayField(
        models.CharField(max_length=10, choices=PhotoType), default=list, blank=True, verbose_name=_("missing photos")
    )
    conflict_codes = ArrayField(
        models.CharField(max_length=30, choices=ConflictCode), default=list, blank=True, verbose_name=_("conflicts")
    )

    entry_at = models.DateTimeField(_("entry time"), default=timezone.now)
    entry_gate = models.ForeignKey(Gate, models.PROTECT, related_name="+", verbose_name=_("entry gate"))
    entry_staff = models.ForeignKey(Staff, models.PROTECT, related_name="+", verbose_name=_("entry logged by"))
    # A resident's visit that a later entry closed has no exit.
    exit_at = models.DateTimeField(_("exit time"), null=True, blank=True)
    exit_gate = models.ForeignKey(
        Gate, models.PROTECT, null=True, blank=True, related_name="+", verbose_name=_("exit gate")
    )
    exit_staff = models.ForeignKey(
        Staff, models.PROTECT, null=True, blank=True, related_name="+", verbose_name=_("exit logged by")
    )

    # The sender differs from the author when a colleague's sign-in replays the device's queue.
    entry_sender = models.ForeignKey(Staff, models.PROTECT, related_name="+", verbose_name=_("entry sent by"))
    exit_sender = models.ForeignKey(
        Staff, models.PROTECT, null=True, blank=True, related_name="+", verbose_name=_("exit sent by")
    )
    created_at = models.DateTimeField(_("received by the server"), default=timezone.now, editable=False)

    objects = VisitQuerySet.as_manager()

    class Meta:
        verbose_name = _("visit")
        verbose_name_plural = _("visits")
        indexes = [
            models.Index(fields=["complex", "-entry_at", "-id"], name="visit_log"),
            models.Index(fields=["complex", "-entry_at", "-id"], condition=models.Q(status="open"), name="visit_open"),
            models.Index(
                fields=["complex", "-entry_at", "-id"], condition=~models.Q(conflict_codes=[]), name="visit_conflict"
            ),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="visit_search"),
        ]
        constraints = [
            models.CheckConstraint(condition=models.Q(exit_at__gte=models.F("entry_at")), name="visit_exit_after_entry")
        ]

    def __str__(self) -> str:
        return self.name

    def get_search_values(self) -> list[str]:
        return [self.name, self.company, *self.unit.get_search_values(), self.plate]

    def get_photos(self) -> dict[str, Photo]:
        """Return the attached photos by photo type."""
        photos = {"id": self.id_photo, "vehicle": self.vehicle_photo, "plate": self.plate_photo}
        return {photo_type: photo for photo_type, photo in photos.items() if photo}

    def set_photo(self, photo_type: str, photo: Photo) -> None:
        setattr(self, f"{photo_type}_photo", photo)

    def is_closable_by(self, staff: Staff) -> bool:
        return staff.is_admin or self.entry_staff_id == staff.id or self.person_type == self.PersonType.RESIDENT
