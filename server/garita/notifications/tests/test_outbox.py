from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from django.core.mail.backends.locmem import EmailBackend
from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError

from garita.notifications.delivery import send_pending_mails
from garita.notifications.models import OutgoingMail
from garita.notifications.services import queue_mail
from garita.notifications.tasks import delete_expired_mails, send_mail, send_missed_mails
from garita.notifications.tests.builders import build_content
from tests.support import run_concurrently

RECIPIENT = "ana@example.com"


@pytest.fixture
def smtp_errors(monkeypatch):
    """The errors that the next attempts to send raise, in order."""
    errors = []
    send_messages = EmailBackend.send_messages

    def send_or_raise(backend, messages):
        if errors:
            raise errors.pop(0)
        return send_messages(backend, messages)

    monkeypatch.setattr(EmailBackend, "send_messages", send_or_raise)
    return errors


def test_mail_is_sent_only_after_the_commit(db, run_on_commit, mailoutbox):
    with run_on_commit():
        queue_mail(recipient=RECIPIENT, content=build_content())
        assert mailoutbox == []

    assert [message.to for message in mailoutbox] == [[RECIPIENT]]


def test_rolled_back_write_sends_nothing(db, run_on_commit, mailoutbox):
    with run_on_commit(), transaction.atomic():
        queue_mail(recipient=RECIPIENT, content=build_content())
        transaction.set_rollback(True)

    send_missed_mails()

    assert mailoutbox == []


def test_empty_recipient_queues_nothing(db):
    queue_mail(recipient="", content=build_content())

    assert not OutgoingMail.objects.exists()


def test_task_retries_after_a_connection_error(db, run_on_commit, smtp_errors, mailoutbox):
    smtp_errors.extend([ConnectionRefusedError(), TimeoutError()])

    with run_on_commit():
        queue_mail(recipient=RECIPIENT, content=build_content())

    assert len(mailoutbox) == 1


def test_periodic_task_sends_a_mail_that_ran_out_of_retries(db, run_on_commit, smtp_errors, mailoutbox):
    smtp_errors.extend([ConnectionRefusedError()] * (send_mail.max_retries + 1))
    with run_on_commit():
        queue_mail(recipient=RECIPIENT, content=build_content())
    assert mailoutbox == []

    send_missed_mails()

    assert len(mailoutbox) == 1


def test_periodic_task_sends_a_mail_that_the_broker_did_not_accept(db, run_on_commit, monkeypatch, mailoutbox):
    monkeypatch.setattr(send_mail, "delay", Mock(side_effect=OperationalError))
    with run_on_commit():
        queue_mail(recipient=RECIPIENT, content=build_content())
    assert mailoutbox == []

    send_missed_mails()

    assert len(mailoutbox) == 1


def test_sent_mail_is_not_sent_again(db, run_on_commit, mailoutbox):
    with run_on_commit():
        queue_mail(recipient=RECIPIENT, content=build_content())

    send_mail(str(OutgoingMail.objects.get().id))
    send_missed_mails()

    assert len(mailoutbox) == 1


def test_mail_is_not_sent_again_after_a_lost_commit(db, mailoutbox):
    queue_mail(recipient=RECIPIENT, content=build_content())
    with transaction.atomic():
        send_pending_mails()
        transaction.set_rollback(True)

    send_pending_mails()

    assert len(mailoutbox) == 1
    assert OutgoingMail.objects.get().status == "sent"


def test_concurrent_workers_send_each_mail_once(transactional_db, monkeypatch, mailoutbox):
    monkeypatch.setattr(send_mail, "delay", Mock())
    recipients = [f"resident{index}@example.com" for index in range(5)]
    for recipient in recipients:
        queue_mail(recipient=recipient, content=build_content())

    run_concurrently([send_pending_mails] * 4)

    assert sorted(message.to[0] for message in mailoutbox) == recipients


def test_sent_row_keeps_no_link(db):
    queue_mail(recipient=RECIPIENT, content=build_content(action_url="https://example.com/sign-in?token=abc"))

    send_pending_mails()

    assert OutgoingMail.objects.values("status", "content").get() == {"status": "sent", "content": {}}


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [
        (SMTPRecipientsRefused({RECIPIENT: (550, b"No such user")}), "rejected"),
        (SMTPRecipientsRefused({RECIPIENT: (450, b"Try again later")}), "pending"),
        (SMTPDataError(554, b"Message refused"), "rejected"),
        (ValueError("Invalid address"), "pending"),
    ],
)
def test_refused_mail_does_not_block_later_mails(db, smtp_errors, mailoutbox, error, expected_status):
    smtp_errors.append(error)
    queue_mail(recipient=RECIPIENT, content=build_content())
    queue_mail(recipient="luis@example.com", content=build_content())

    send_pending_mails()

    assert [message.to for message in mailoutbox] == [["luis@example.com"]]
    assert OutgoingMail.objects.get(recipient=RECIPIENT).status == expected_status


def test_unencodable_address_is_not_logged(db, smtp_errors, caplog):
    smtp_errors.append(ValueError(f'Invalid address "{RECIPIENT}"'))
    queue_mail(recipient=RECIPIENT, content=build_content())

    send_pending_mails()

    assert "cannot be encoded" in caplog.text
    assert RECIPIENT not in caplog.text


def test_expired_mail_is_not_sent(db, time_machine, mailoutbox):
    queue_mail(recipient=RECIPIENT, content=build_content(), lifetime=timedelta(minutes=15))
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    send_pending_mails()

    assert mailoutbox == []


def test_cleanup_deletes_only_expired_rows(db, time_machine):
    queue_mail(recipient="expired@example.com", content=build_content(), lifetime=timedelta(minutes=15))
    queue_mail(recipient=RECIPIENT, content=build_content())
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    delete_expired_mails()

    assert OutgoingMail.objects.get().recipient == RECIPIENT
