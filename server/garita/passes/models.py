import uuid
from datetime import datetime

from django.contrib.postgres.indexes import GinIndex
from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from garita.complexes.models import Complex, Resident, Unit
from garita.core.limits import MAX_NAME_LENGTH
from garita.core.models import SearchableModel
from garita.core.tokens import TOKEN_LENGTH, generate_token

MAX_PASS_USES = 1000


class PassQuerySet(models.QuerySet["Pass"]):
    def filter_active(self) -> "PassQuerySet":
        """Keep the passes that can admit a guest now or later."""
        return self.filter(revoked_at=None, uses__lt=models.F("max_uses"), valid_to__gte=timezone.now())


class Pass(SearchableModel):
    class State(models.TextChoices):
        VALID = "valid", _("Valid")
        REVOKED = "revoked", _("Revoked")
        USED = "used", _("Used")
        EXPIRED = "expired", _("Expired")
        NOT_YET_VALID = "not_yet_valid", _("Not yet valid")

    complex = models.ForeignKey(Complex, models.PROTECT, related_name="passes", verbose_name=_("complex"))
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="passes", verbose_name=_("unit"))
    host = models.ForeignKey(
        Resident, models.PROTECT, null=True, blank=True, related_name="passes", verbose_name=_("host")
    )
    guest_name = models.CharField(_("guest name"), max_length=MAX_NAME_LENGTH)
    token = models.CharField(max_length=TOKEN_LENGTH, unique=True, default=generate_token, editable=False)
    # The address of the guest's page. Staff devices know `id`, so `id` must not lead to the token.
    share_id = models.UUIDField(unique=True, default=uuid.uuid4, editable=False)
    valid_from = models.DateTimeField(_("valid from"))
    valid_to = models.DateTimeField(_("valid until"))
    max_uses = models.PositiveIntegerField(
        _("entries allowed"), default=1, validators=[MinValueValidator(1), MaxValueValidator(MAX_PASS_USES)]
    )
    uses = models.PositiveIntegerField(_("entries used"), default=0, editable=False)
    revoked_at = models.DateTimeField(_("revoked at"), null=True, blank=True, editable=False)
    created_at = models.DateTimeField(_("created at"), default=timezone.now, editable=False)
    updated_at = models.DateTimeField(auto_now=True)

    objects = PassQuerySet.as_manager()

    class Meta:
        verbose_name = _("pass")
        verbose_name_plural = _("passes")
        indexes = [
            models.Index(fields=["complex", "valid_to"], name="pass_valid_to"),
            models.Index(fields=["complex", "updated_at"], name="pass_updated_at"),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="pass_search"),
        ]

    def __str__(self) -> str:
        return self.guest_name

    def get_search_values(self) -> list[str]:
        return [self.guest_name, *self.unit.get_search_values()]

    def clean(self) -> None:
        if self.valid_from and self.valid_to and self.valid_to <= self.valid_from:
            raise ValidationError({"valid_to": _("The end must be after the start.")})
        if self.host and self.unit_id and not self.host.lives_in(self.unit):
            raise ValidationError({"host": _("This resident does not live in this unit.")})

    def get_state(self, at: datetime) -> "Pass.State":
        """Return what a scan at the time `at` reads. Both bounds of the validity window are inclusive."""
        if self.revoked_at and self.revoked_at <= at:
            return self.State.REVOKED
        if self.uses >= self.max_uses:
            return self.State.USED
        if at > self.valid_to:
            return self.State.EXPIRED
        if at < self.valid_from:
            return self.State.NOT_YET_VALID
        return self.State.VALID

    @property
    def state(self) -> "Pass.State":
        return self.get_state(timezone.now())

    @property
    def status(self) -> str:
        """One of active, used, expired and revoked. A pass is active before its window too."""
        state = self.state
        return "active" if state in (self.State.VALID, self.State.NOT_YET_VALID) else state.value
