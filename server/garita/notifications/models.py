from django.db import models
from django.utils import timezone

from garita.core.models import UuidModel


class OutgoingMailQuerySet(models.QuerySet["OutgoingMail"]):
    def filter_sendable(self) -> "OutgoingMailQuerySet":
        return self.filter(status=OutgoingMail.Status.PENDING, expires_at__gt=timezone.now())


class OutgoingMail(UuidModel):
    """An outbox row, written in the same transaction as the change that it announces."""

    class Status(models.TextChoices):
        PENDING = "pending"
        SENT = "sent"
        REJECTED = "rejected"

    recipient = models.EmailField()
    language = models.CharField(max_length=16)
    content = models.JSONField(help_text="The fields of MailContent; empty unless the status is pending.")
    status = models.CharField(max_length=8, choices=Status, default=Status.PENDING)
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)

    objects = OutgoingMailQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["created_at"], condition=models.Q(status="pending"), name="outgoing_mail_pending"),
        ]

    def __str__(self) -> str:
        return f"{self.id} ({self.status})"
