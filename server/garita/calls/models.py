from typing import Self

from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from garita.accounts.models import Staff, StaffSession
from garita.calls.choices import CallOutcome, CallStatus, EndReason
from garita.complexes.channels import Channel
from garita.complexes.models import Complex, Gate, Resident, Unit
from garita.core.models import UuidModel

IS_ENDED = Q(status=CallStatus.ENDED)


class CallQuerySet(models.QuerySet["CallRecord"]):
    def filter_unfinished(self) -> Self:
        return self.filter(~IS_ENDED)

    def select_participants(self) -> Self:
        return self.select_related("resident", "unit", "staff", "gate")

    def lock_rows(self) -> Self:
        """Lock the calls, and only them, until the transaction ends."""
        return self.select_participants().select_related("complex").select_for_update(of=["self"])


class CallRecord(UuidModel):
    complex = models.ForeignKey(Complex, models.PROTECT, "calls", verbose_name=_("complex"), db_index=False)
    unit = models.ForeignKey(Unit, models.PROTECT, "calls", verbose_name=_("unit"), db_index=False)
    resident = models.ForeignKey(Resident, models.PROTECT, "calls", verbose_name=_("resident"))
    gate = models.ForeignKey(Gate, models.PROTECT, "calls", verbose_name=_("gate"))
    staff = models.ForeignKey(Staff, models.PROTECT, "calls", verbose_name=_("called by"))
    staff_session = models.ForeignKey(StaffSession, models.PROTECT, "calls", editable=False)
    # The socket of the portal page that accepted an app call.
    resident_socket_id = models.CharField(max_length=64, blank=True, editable=False)

    channel = models.CharField(_("channel"), max_length=16, choices=Channel)
    status = models.CharField(_("status"), max_length=16, choices=CallStatus)
    outcome = models.CharField(_("outcome"), max_length=16, choices=CallOutcome, blank=True)
    end_reason = models.CharField(_("end reason"), max_length=24, choices=EndReason, blank=True)

    started_at = models.DateTimeField(_("start time"), default=timezone.now)
    answered_at = models.DateTimeField(_("answer time"), null=True, blank=True)
    ended_at = models.DateTimeField(_("end time"), null=True, blank=True)
    # A call that is still in its current status at this time is ended by a periodic task.
    expires_at = models.DateTimeField(editable=False)

    objects = CallQuerySet.as_manager()

    class Meta:
        verbose_name = _("call")
        verbose_name_plural = _("calls")
        indexes = [
            models.Index(fields=["complex", "-started_at", "-id"], name="call_complex_started_idx"),
            models.Index(fields=["unit", "-started_at", "-id"], name="call_unit_started_idx"),
            models.Index(fields=["expires_at"], condition=~IS_ENDED, name="call_unfinished_idx"),
        ]
        constraints = [
            models.CheckConstraint(condition=IS_ENDED ^ Q(outcome=""), name="call_has_outcome_once_ended"),
            models.UniqueConstraint(
                fields=["resident"], condition=~IS_ENDED & Q(channel=Channel.APP), name="call_unique_unfinished_app"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.resident.name} · {self.get_channel_display()}"
