from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from garita.chat.tasks import mail_unread_messages
from garita.chat.tests.factories import GateMessageFactory, MessageFactory, ThreadFactory
from garita.notifications.delivery import send_pending_mails
from tests.factories import PhotoFactory, ResidentFactory


@pytest.fixture
def thread(resident):
    return ThreadFactory(unit=resident.unit)


def run_task_after(seconds):
    with time_machine.travel(timezone.now() + timedelta(seconds=seconds)):
        mail_unread_messages()
        send_pending_mails()


def test_mails_the_unread_messages_together_and_once(guard, resident, thread, mailoutbox):
    GateMessageFactory(thread=thread, staff=guard, text="Your visitor is here")
    GateMessageFactory(thread=thread, staff=guard, text="", photo=PhotoFactory(complex=thread.complex))

    run_task_after(31)
    run_task_after(61)

    [mail] = mailoutbox
    assert mail.to == [resident.email]
    assert "Diego Ramos: Your visitor is here" in mail.body
    assert "Diego Ramos: (photo)" in mail.body


def test_leaves_time_to_read_a_message_in_the_portal(thread, mailoutbox):
    GateMessageFactory(thread=thread)

    run_task_after(1)

    assert mailoutbox == []


def test_mails_neither_a_read_message_nor_a_residents(thread, mailoutbox):
    GateMessageFactory(thread=thread, read_at=timezone.now())
    MessageFactory(thread=thread)

    run_task_after(31)

    assert mailoutbox == []


def test_mails_only_the_residents_who_may_read_the_message(resident, thread, mailoutbox):
    ResidentFactory(unit=thread.unit, active=False)
    ResidentFactory(unit__complex=thread.complex)
    message = GateMessageFactory(thread=thread)
    ResidentFactory(unit=thread.unit, moved_in_at=message.sent_at + timedelta(seconds=1))

    run_task_after(31)

    assert [mail.to for mail in mailoutbox] == [[resident.email]]


def test_mails_a_new_resident_only_the_messages_since_their_move_in(complex, mailoutbox):
    thread = ThreadFactory(unit__complex=complex)
    GateMessageFactory(thread=thread, text="For the former tenant")
    ResidentFactory(unit=thread.unit)
    GateMessageFactory(thread=thread, text="Welcome")

    run_task_after(31)

    [mail] = mailoutbox
    assert "Welcome" in mail.body
    assert "For the former tenant" not in mail.body


def test_markup_in_a_message_stays_text(thread, mailoutbox):
    GateMessageFactory(thread=thread, text="<script>alert(1)</script>")

    run_task_after(31)

    html = mailoutbox[0].alternatives[0].content
    assert "&lt;script&gt;" in html
    assert "<script>" not in html


def test_writes_in_the_residents_language(resident, thread, mailoutbox):
    resident.language = "es"
    resident.save()
    GateMessageFactory(thread=thread)

    run_task_after(31)

    assert mailoutbox[0].subject == "Nuevo mensaje de la caseta"
