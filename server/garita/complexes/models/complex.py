from typing import Any
from zoneinfo import ZoneInfo

from django.conf import settings
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models, transaction
from django.utils.translation import gettext_lazy as _

from garita.complexes.errors import ComplexPausedError
from garita.complexes.validators import validate_app_version, validate_country, validate_time_zone
from garita.core.errors import FeatureDisabledError
from garita.core.events import get_complex_room, publish_event
from garita.core.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from garita.core.models import UuidModel


class Complex(UuidModel):
    class Status(models.TextChoices):
        ACTIVE = "active", _("Active")
        PAUSED = "paused", _("Paused")

    PLAN_FIELDS = ("plan_access", "plan_parcels", "plan_chat", "plan_call_app", "plan_call_whatsapp", "plan_call_phone")
    PHOTO_RULE_FIELDS = (
        "requires_visitor_id_photo",
        "requires_supplier_id_photo",
        "requires_vehicle_photo",
        "requires_plate_photo",
    )

    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    status = models.CharField(_("status"), max_length=10, choices=Status, default=Status.ACTIVE)
    pause_reason = models.CharField(_("pause reason"), max_length=MAX_NOTE_LENGTH, blank=True)
    time_zone = models.CharField(
        _("time zone"), max_length=64, default="America/Mexico_City", validators=[validate_time_zone]
    )
    country = models.CharField(_("country"), max_length=2, default="MX", validators=[validate_country])
    language = models.CharField(_("language"), max_length=8, choices=settings.LANGUAGES, default="en")

    plan_access = models.BooleanField(_("access control"), default=True)
    plan_parcels = models.BooleanField(_("parcels"), default=False)
    plan_chat = models.BooleanField(_("chat"), default=False)
    plan_call_app = models.BooleanField(_("in-app calls"), default=False)
    plan_call_whatsapp = models.BooleanField(_("WhatsApp calls"), default=False)
    plan_call_phone = models.BooleanField(_("phone calls"), default=False)

    requires_visitor_id_photo = models.BooleanField(_("require a photo of a visitor's ID"), default=False)
    requires_supplier_id_photo = models.BooleanField(_("require a photo of a supplier's ID"), default=False)
    requires_vehicle_photo = models.BooleanField(_("require a photo of the vehicle"), default=False)
    requires_plate_photo = models.BooleanField(_("require a photo of the plate"), default=False)
    photo_retention_days = models.PositiveSmallIntegerField(
        _("days to keep photos"), default=90, validators=[MinValueValidator(1), MaxValueValidator(3650)]
    )

    min_app_version = models.CharField(
        _("minimum app version"), max_length=20, default="1.0.0", validators=[validate_app_version]
    )
    config_version = models.PositiveIntegerField(_("configuration version"), default=1, editable=False)

    pbx_url = models.URLField(_("PBX address"), blank=True)
    pbx_username = models.CharField(_("PBX username"), max_length=MAX_NAME_LENGTH, blank=True)
    pbx_password = models.CharField(_("PBX password"), max_length=MAX_NAME_LENGTH, blank=True)
    pbx_trunk = models.CharField(_("PBX trunk"), max_length=MAX_NAME_LENGTH, blank=True)
    pbx_caller_id = models.CharField(_("PBX caller ID"), max_length=MAX_NAME_LENGTH, blank=True)

    class Meta:
        verbose_name = _("complex")
        verbose_name_plural = _("complexes")

    def __str__(self) -> str:
        return self.name

    @transaction.atomic
    def save(self, **kwargs: Any) -> None:
        """Save, raise `config_version` if the plan or a photo rule changed, and notify connected devices."""
        previous = Complex.objects.select_for_update(no_key=True).filter(id=self.id).first()
        super().save(**kwargs)
        if previous is None:
            return

        self.config_version = previous.config_version
        if self.differs_from(previous, *self.PLAN_FIELDS, *self.PHOTO_RULE_FIELDS):
            self.config_version += 1
        Complex.objects.filter(id=self.id).update(config_version=self.config_version)

        room = get_complex_room(self.id)
        if self.differs_from(previous, "status", "pause_reason"):
            publish_event(room, "complex:status", {"status": str(self.status), "reason": self.pause_reason})
        if self.differs_from(previous, "min_app_version", "config_version"):
            versions = {"minAppVersion": self.min_app_version, "configVersion": self.config_version}
            publish_event(room, "config:changed", versions)

    def differs_from(self, other: "Complex", *field_names: str) -> bool:
        return any(getattr(self, name) != getattr(other, name) for name in field_names)

    def require_active(self) -> None:
        if self.is_paused:
            raise ComplexPausedError(self.pause_reason)

    def require_feature(self, *plan_fields: str) -> None:
        """Raise FeatureDisabledError unless at least one of `plan_fields` is set."""
        if not any(getattr(self, name) for name in plan_fields):
            raise FeatureDisabledError

    @property
    def is_paused(self) -> bool:
        return self.status == self.Status.PAUSED

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class Gate(UuidModel):
    complex = models.ForeignKey(Complex, models.PROTECT, related_name="gates", verbose_name=_("complex"))
    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    phone_endpoint = models.CharField(
        _("phone endpoint"),
        max_length=MAX_NAME_LENGTH,
        blank=True,
        help_text=_("The gate's phone in the PBX, such as PJSIP/north-gate."),
    )

    class Meta:
        verbose_name = _("gate")
        verbose_name_plural = _("gates")
        constraints = [models.UniqueConstraint(fields=["complex", "name"], name="gate_unique_name")]

    def __str__(self) -> str:
        return self.name
