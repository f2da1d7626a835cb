from datetime import timedelta
from itertools import groupby
from operator import attrgetter

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from config.celery import app
from garita.chat.mails import queue_unread_mail
from garita.chat.models import Message

# A resident who has the chat open reads a message sooner, and gets no mail.
UNREAD_MAIL_DELAY = timedelta(seconds=30)


@shared_task
@transaction.atomic
def mail_unread_messages() -> None:
    """Mail each unit's residents the gate's messages that none of them has read. A message is mailed once."""
    messages = list(
        Message.objects.filter(sender=Message.Sender.GATE, read_at=None, is_mailed=False)
        .filter(sent_at__lte=timezone.now() - UNREAD_MAIL_DELAY)
        .select_related("thread__unit__complex")
        .select_for_update(of=["self"], no_key=True, skip_locked=True)
        .order_by("thread", "sent_at")
    )
    for thread, group in groupby(messages, attrgetter("thread")):
        thread_messages = list(group)
        for resident in thread.unit.residents.filter(active=True):
            if visible_messages := [message for message in thread_messages if message.sent_at >= resident.moved_in_at]:
                queue_unread_mail(resident=resident, messages=visible_messages)
    Message.objects.filter(id__in=[message.id for message in messages]).update(is_mailed=True)


app.add_periodic_task(30, mail_unread_messages.s(), name="mail-unread-messages", expires=30)
