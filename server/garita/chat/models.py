from django.db import models
from django.utils import timezone

from garita.accounts.models import Staff
from garita.complexes.models import Complex, Resident, Unit
from garita.core.limits import MAX_NAME_LENGTH
from garita.core.models import SearchableModel, UuidModel
from garita.media.models import Photo

MAX_MESSAGE_LENGTH = 1000


class ChatThread(SearchableModel):
    """The one conversation between a unit's residents and all gates."""

    complex = models.ForeignKey(Complex, models.PROTECT, related_name="chat_threads")
    unit = models.OneToOneField(Unit, models.CASCADE, related_name="chat_thread")
    last_message = models.ForeignKey("Message", models.SET_NULL, null=True, blank=True, related_name="+")
    last_message_at = models.DateTimeField(null=True, blank=True)
    unread_for_gate = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(fields=["complex", "-last_message_at", "-id"], name="thread_recent"),
            models.Index(fields=["complex"], condition=models.Q(unread_for_gate__gt=0), name="thread_unread"),
        ]

    def __str__(self) -> str:
        return self.unit.label

    def get_search_values(self) -> list[str]:
        resident_names = self.unit.residents.filter(active=True).values_list("name", flat=True)
        return [*self.unit.get_search_values(), *resident_names]


class Message(UuidModel):
    """The client chooses the id, so a repeated send stores nothing new."""

    class Sender(models.TextChoices):
        RESIDENT = "resident"
        GATE = "gate"

    thread = models.ForeignKey(ChatThread, models.PROTECT, related_name="messages", db_index=False)
    sender = models.CharField(max_length=10, choices=Sender)
    sender_name = models.CharField(max_length=MAX_NAME_LENGTH)
    staff = models.ForeignKey(Staff, models.PROTECT, null=True, blank=True, related_name="messages")
    resident = models.ForeignKey(Resident, models.PROTECT, null=True, blank=True, related_name="messages")
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH, blank=True)
    photo = models.ForeignKey(Photo, models.PROTECT, null=True, blank=True, related_name="messages")
    sent_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True, blank=True)
    is_mailed = models.BooleanField(default=False, db_default=False)

    class Meta:
        indexes = [
            models.Index(fields=["thread", "-sent_at", "-id"], name="message_recent"),
            models.Index(fields=["thread", "sender"], condition=models.Q(read_at=None), name="message_unread"),
            models.Index(
                fields=["sent_at"],
                condition=models.Q(sender="gate", read_at=None, is_mailed=False),
                name="message_unmailed",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.sender_name}: {self.text}"

    @property
    def is_photo_expired(self) -> bool:
        return self.photo is not None and self.photo.is_expired
