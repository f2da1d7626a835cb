from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from garita.accounts.models import Staff
from garita.chat.models import ChatThread, Message
from garita.chat.selectors import list_resident_messages, list_threads
from garita.chat.serializers import serialize_message
from garita.complexes.models import Resident, Unit
from garita.core.errors import ApiError
from garita.core.events import get_complex_room, get_resident_room, publish_event
from garita.core.idempotency import insert_once
from garita.media.models import Photo


def get_or_create_thread(*, unit: Unit) -> ChatThread:
    return ChatThread.objects.get_or_create(unit=unit, defaults={"complex_id": unit.complex_id})[0]


@transaction.atomic
def send_message(
    *, message_id: UUID, thread_id: UUID, author: Staff | Resident, text: str, photo_key: UUID | None = None
) -> Message:
    """Store and publish a message. If `author` already sent `message_id`, return that message and change nothing."""
    thread = lock_thread(thread_id, author)
    author_field = {"staff": author} if isinstance(author, Staff) else {"resident": author}
    message, is_created = insert_once(
        Message(
            id=message_id,
            thread=thread,
            sender=get_sender(author),
            sender_name=author.name,
            text=text,
            photo=get_uploaded_photo(photo_key, author) if photo_key else None,
            **author_field,
        ),
        scope=thread.messages.filter(**author_field),
    )
    if is_created:
        record_last_message(message)
        publish_event(list_thread_rooms(thread), "message:new", serialize_message(message))
    return message


@transaction.atomic
def mark_thread_read(*, thread_id: UUID, reader: Staff | Resident) -> None:
    """Mark the other side's messages as read. One guard reads for all gates, and one resident for the unit."""
    thread = lock_thread(thread_id, reader)
    if isinstance(reader, Staff):
        received_messages = thread.messages.filter(sender=Message.Sender.RESIDENT)
        thread.unread_for_gate = 0
        thread.save(update_fields=["unread_for_gate"])
    else:
        received_messages = list_resident_messages(reader).filter(sender=Message.Sender.GATE)
    read_at = timezone.now()
    if received_messages.filter(read_at=None).update(read_at=read_at):
        payload = {"threadId": str(thread.id), "reader": get_sender(reader), "readAt": read_at.isoformat()}
        publish_event(list_thread_rooms(thread), "thread:read", payload)


def record_last_message(message: Message) -> None:
    """Update the thread's preview and unread count with its new `message`."""
    thread = message.thread
    thread.last_message = message
    thread.last_message_at = message.sent_at
    if message.sender == Message.Sender.RESIDENT and message.read_at is None:
        thread.unread_for_gate += 1
    thread.save()


def lock_thread(thread_id: UUID, participant: Staff | Resident) -> ChatThread:
    """The lock keeps the unread count exact and makes `sent_at` follow the commit order."""
    return list_threads(participant).select_for_update(of=["self"], no_key=True).get(id=thread_id)


def get_sender(participant: Staff | Resident) -> str:
    return Message.Sender.GATE.value if isinstance(participant, Staff) else Message.Sender.RESIDENT.value


def get_uploaded_photo(photo_key: UUID, author: Staff | Resident) -> Photo:
    """Attaching a photo shows it to the unit, so an author may attach only a photo that they uploaded."""
    photo = Photo.objects.exclude(uploaded_by=None).filter(id=photo_key, uploaded_by=author.user_id).first()
    if photo is None:
        raise ApiError(_("The photo was not found. Add it again."), field="photo_key")
    return photo


def list_thread_rooms(thread: ChatThread) -> list[str]:
    """Residents are looked up for each event, so a socket that outlives a change of unit receives nothing."""
    residents = thread.unit.residents.filter(active=True, moved_in_at__lte=timezone.now())
    return [get_complex_room(thread.complex_id), *map(get_resident_room, residents.values_list("id", flat=True))]
