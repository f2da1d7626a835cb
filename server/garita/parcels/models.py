from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from garita.accounts.models import Staff
from garita.complexes.models import Complex, Gate, Resident, Unit
from garita.core.conflicts import ConflictCode
from garita.core.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from garita.core.models import SearchableModel, UuidModel
from garita.media.models import Photo

MAX_TRACKING_LENGTH = 64
MAX_PACKAGE_COUNT = 99


class ParcelQuerySet(models.QuerySet["Parcel"]):
    def select_details(self) -> "ParcelQuerySet":
        history = Reassignment.objects.select_related("from_unit", "from_resident", "to_unit", "to_resident", "staff")
        return self.select_related(
            "unit", "resident", "gate", "photo", "received_by", "delivered_by", "collected_by"
        ).prefetch_related(models.Prefetch("history", history))


class Parcel(SearchableModel):
    class Status(models.TextChoices):
        PENDING = "pending", _("Pending")
        DELIVERED = "delivered", _("Delivered")

    complex = models.ForeignKey(
        Complex, models.PROTECT, related_name="parcels", db_index=False, verbose_name=_("complex")
    )
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="parcels", db_index=False, verbose_name=_("unit"))
    resident = models.ForeignKey(Resident, models.PROTECT, related_name="parcels", verbose_name=_("recipient"))
    gate = models.ForeignKey(Gate, models.PROTECT, related_name="+", verbose_name=_("gate"))
    courier = models.CharField(_("courier"), max_length=MAX_NAME_LENGTH)
    tracking = models.CharField(_("tracking number"), max_length=MAX_TRACKING_LENGTH, blank=True)
    courier_password_used = models.BooleanField(_("courier password used"), default=False)
    count = models.PositiveSmallIntegerField(_("packages"), default=1)
    photo = models.ForeignKey(Photo, models.PROTECT, null=True, blank=True, related_name="+", verbose_name=_("photo"))
    is_photo_missing = models.BooleanField(_("photo missing"), default=False)
    status = models.CharField(_("status"), max_length=10, choices=Status, default=Status.PENDING)
    conflict_codes = ArrayField(
        models.CharField(max_length=30, choices=ConflictCode), default=list, blank=True, verbose_name=_("conflicts")
    )

    received_at = models.DateTimeField(_("received"), default=timezone.now)
    received_by = models.ForeignKey(Staff, models.PROTECT, related_name="+", verbose_name=_("received by"))
    # It differs from received_by when a colleague's sign-in replays the device's queue.
    sent_by = models.ForeignKey(Staff, models.PROTECT, related_name="+", verbose_name=_("record sent by"))

    delivered_at = models.DateTimeField(_("handed over"), null=True, blank=True)
    delivered_by = models.ForeignKey(
        Staff, models.PROTECT, null=True, blank=True, related_name="+", verbose_name=_("handed over by")
    )
    collected_by = models.ForeignKey(
        Resident, models.PROTECT, null=True, blank=True, related_name="+", verbose_name=_("collected by")
    )

    objects = ParcelQuerySet.as_manager()

    class Meta:
        verbose_name = _("parcel")
        verbose_name_plural = _("parcels")
        indexes = [
            models.Index(fields=["complex", "-received_at", "-id"], name="parcel_list"),
            models.Index(
                fields=["complex", "-received_at", "-id"], condition=models.Q(status="pending"), name="parcel_pending"
            ),
            models.Index(fields=["unit", "status", "-received_at"], name="parcel_unit"),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="parcel_search"),
        ]
        constraints = [
            models.CheckConstraint(condition=models.Q(count__range=(1, MAX_PACKAGE_COUNT)), name="parcel_count_range")
        ]

    def __str__(self) -> str:
        return f"{self.courier} {self.tracking}".strip()

    def get_search_values(self) -> list[str]:
        return [*self.unit.get_search_values(), self.resident.name, self.tracking]


class Reassignment(UuidModel):
    parcel = models.ForeignKey(Parcel, models.CASCADE, related_name="history", verbose_name=_("parcel"))
    at = models.DateTimeField(_("time"), default=timezone.now)
    from_unit = models.ForeignKey(Unit, models.PROTECT, related_name="+", verbose_name=_("previous unit"))
    from_resident = models.ForeignKey(Resident, models.PROTECT, related_name="+", verbose_name=_("previous recipient"))
    to_unit = models.ForeignKey(Unit, models.PROTECT, related_name="+", verbose_name=_("new unit"))
    to_resident = models.ForeignKey(Resident, models.PROTECT, related_name="+", verbose_name=_("new recipient"))
    reason = models.CharField(_("reason"), max_length=MAX_NOTE_LENGTH)
    staff = models.ForeignKey(Staff, models.PROTECT, related_name="+", verbose_name=_("reassigned by"))

    class Meta:
        verbose_name = _("reassignment")
        verbose_name_plural = _("reassignments")
        ordering = ["at"]

    def __str__(self) -> str:
        return f"{self.from_unit} → {self.to_unit}"
