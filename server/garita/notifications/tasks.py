from uuid import UUID

from celery import shared_task
from django.utils import timezone

from config.celery import app
from garita.notifications.delivery import send_pending_mail, send_pending_mails
from garita.notifications.models import OutgoingMail


# OSError covers socket errors and every SMTPException.
@shared_task(autoretry_for=[OSError], retry_backoff=5, max_retries=3)
def send_mail(mail_id: str) -> None:
    send_pending_mail(UUID(mail_id))


@shared_task
def send_missed_mails() -> None:
    """Send the mails whose task was lost with Redis, or ran out of retries."""
    send_pending_mails()


@shared_task
def delete_expired_mails() -> None:
    OutgoingMail.objects.filter(expires_at__lte=timezone.now()).delete()


app.add_periodic_task(60, send_missed_mails.s(), name="send-missed-mails", expires=60)
app.add_periodic_task(60 * 60, delete_expired_mails.s(), name="delete-expired-mails")
