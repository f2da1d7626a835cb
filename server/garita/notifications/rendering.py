from email.headerregistry import Address
from email.utils import parseaddr

from django.conf import settings
from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string
from django.utils import translation

from garita.notifications.content import MailContent
from garita.notifications.models import OutgoingMail


def build_message(mail: OutgoingMail) -> EmailMultiAlternatives:
    content = MailContent(**mail.content)
    context = {"content": content, "language": mail.language}
    with translation.override(mail.language):
        text_body = render_to_string("notifications/mail.txt", context)
        html_body = render_to_string("notifications/mail.html", context)

    default_name, sender_address = parseaddr(settings.DEFAULT_FROM_EMAIL)
    sender = Address(join_lines(content.complex_name) or default_name, addr_spec=sender_address)
    message = EmailMultiAlternatives(
        subject=join_lines(content.subject),
        body=text_body,
        from_email=str(sender),
        to=[mail.recipient],
        # A worker that dies between SMTP and commit sends the row again; mailboxes drop a repeated Message-ID.
        headers={"Message-ID": f"<{mail.id}@{sender.domain}>", "Auto-Submitted": "auto-generated"},
    )
    message.attach_alternative(html_body, "text/html")
    return message


def join_lines(text: str) -> str:
    """Return `text` on one line, as a header value requires."""
    return " ".join(text.split())
