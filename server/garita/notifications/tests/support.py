import re

from django.core import mail

from garita.notifications.delivery import send_pending_mails


def deliver_mails():
    """Send the queued mails, and return every mail that the test has sent."""
    send_pending_mails()
    return mail.outbox


def get_action_url(message):
    return re.search(r"^http\S+", message.body, re.MULTILINE).group()
