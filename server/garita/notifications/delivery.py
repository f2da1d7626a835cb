import logging
from smtplib import SMTPDataError, SMTPRecipientsRefused
from uuid import UUID

from django.db import transaction

from garita.notifications.models import OutgoingMail
from garita.notifications.rendering import build_message

logger = logging.getLogger(__name__)

MIN_PERMANENT_FAILURE_CODE = 500

# If PostgreSQL stops between SMTP and the commit, the row stays pending. Its next attempt stores the status kept here.
uncommitted_statuses: dict[UUID, OutgoingMail.Status] = {}


def send_pending_mails() -> None:
    """Send every pending mail, oldest first. Raises OSError, and stops, if the mail server is unavailable."""
    for mail_id in OutgoingMail.objects.filter_sendable().order_by("created_at").values_list("id", flat=True):
        send_pending_mail(mail_id)


@transaction.atomic
def send_pending_mail(mail_id: UUID) -> None:
    """Send the mail `mail_id`, unless it was sent, has expired or is locked by another worker."""
    mail = OutgoingMail.objects.filter_sendable().select_for_update(skip_locked=True).filter(id=mail_id).first()
    if mail is None:
        return
    status = uncommitted_statuses.get(mail_id) or submit_to_mail_server(mail)
    if status != OutgoingMail.Status.PENDING:
        uncommitted_statuses[mail_id] = status
        transaction.on_commit(lambda: uncommitted_statuses.pop(mail_id))
        mail.status = status
        # The content can hold a sign-in link, which must not stay in the database or its backups.
        mail.content = {}
        mail.save(update_fields=["status", "content"])


def submit_to_mail_server(mail: OutgoingMail) -> OutgoingMail.Status:
    """Return the status of `mail` after one attempt. A refusal of this one mail must not block the others."""
    try:
        build_message(mail).send()
    except SMTPRecipientsRefused as error:
        [(reply_code, _reply_text)] = error.recipients.values()
    except SMTPDataError as error:
        reply_code = error.smtp_code
    except ValueError:
        # The exception's message quotes the address.
        logger.error("The sender or recipient address of mail %s cannot be encoded", mail.id)
        return OutgoingMail.Status.PENDING
    else:
        return OutgoingMail.Status.SENT
    logger.warning("The mail server refused mail %s with reply code %d", mail.id, reply_code)
    return OutgoingMail.Status.REJECTED if reply_code >= MIN_PERMANENT_FAILURE_CODE else OutgoingMail.Status.PENDING
