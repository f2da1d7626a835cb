from dataclasses import asdict
from datetime import timedelta

from django.conf import settings
from django.utils import timezone, translation

from garita.core.jobs import enqueue_on_commit
from garita.notifications.content import MailContent
from garita.notifications.models import OutgoingMail
from garita.notifications.tasks import send_mail

DEFAULT_LIFETIME = timedelta(days=3)


def queue_mail(*, recipient: str, content: MailContent, lifetime: timedelta = DEFAULT_LIFETIME) -> None:
    """Store a mail in the caller's transaction, in the active language, and send it after the commit.

    An empty `recipient` queues nothing. A mail that is still unsent after `lifetime` is dropped.
    """
    if not recipient:
        return
    mail = OutgoingMail.objects.create(
        recipient=recipient,
        language=translation.get_language() or settings.LANGUAGE_CODE,
        content=asdict(content),
        expires_at=timezone.now() + lifetime,
    )
    enqueue_on_commit(send_mail, str(mail.id))
