from dataclasses import dataclass

from django.db.models import Count, Q, QuerySet, Sum

from garita.accounts.models import Staff
from garita.chat.models import ChatThread, Message
from garita.complexes.models import Complex, Resident
from garita.media.models import Photo


@dataclass(frozen=True)
class UnreadSummary:
    unread_count: int
    thread_count: int
    latest_message: Message | None


def list_threads(participant: Staff | Resident) -> QuerySet[ChatThread]:
    """Return the threads that `participant` may read and write in."""
    threads = ChatThread.objects.select_related("unit")
    if isinstance(participant, Staff):
        return threads.filter(complex=participant.complex_id)
    return threads.filter(unit=participant.unit_id)


def list_messages() -> QuerySet[Message]:
    return Message.objects.select_related("thread__unit", "photo").order_by("-sent_at", "-id")


def list_resident_messages(resident: Resident) -> QuerySet[Message]:
    """Return the messages of the resident's unit since they moved in, newest first."""
    return list_messages().filter(thread__unit=resident.unit_id, sent_at__gte=resident.moved_in_at)


def count_resident_unread(resident: Resident) -> int:
    return list_resident_messages(resident).filter(sender=Message.Sender.GATE, read_at=None).count()


def list_resident_photos(resident: Resident) -> QuerySet[Photo]:
    """Return the photos that `resident` may see: their own uploads, and those in the messages that they may read."""
    message_photo_ids = list_resident_messages(resident).values("photo")
    return Photo.objects.filter(Q(uploaded_by__resident=resident) | Q(id__in=message_photo_ids))


def get_unread_summary(complex: Complex) -> UnreadSummary:
    unread_threads = ChatThread.objects.filter(complex=complex, unread_for_gate__gt=0)
    counts = unread_threads.aggregate(unread_count=Sum("unread_for_gate", default=0), thread_count=Count("id"))
    unread_messages = list_messages().filter(thread__in=unread_threads, sender=Message.Sender.RESIDENT, read_at=None)
    return UnreadSummary(**counts, latest_message=unread_messages.first() if counts["thread_count"] else None)
