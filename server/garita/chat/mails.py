from collections.abc import Sequence

from django.utils import translation
from django.utils.translation import gettext as _

from garita.chat.models import Message
from garita.complexes.models import Resident
from garita.core.links import build_absolute_url
from garita.notifications.content import MailContent
from garita.notifications.services import queue_mail


def queue_unread_mail(*, resident: Resident, messages: Sequence[Message]) -> None:
    complex = resident.unit.complex
    with translation.override(resident.get_language(complex)):
        content = MailContent(
            complex_name=complex.name,
            subject=_("New message from the gatehouse"),
            heading=_("The gatehouse wrote to %(unit)s") % {"unit": resident.unit.label},
            paragraphs=[format_message(message) for message in messages],
            action_label=_("Read and reply"),
            action_url=build_absolute_url("portal:chat"),
        )
        queue_mail(recipient=resident.email, content=content)


def format_message(message: Message) -> str:
    photo_label = _("(photo)") if message.photo_id else ""
    return " ".join(filter(None, [f"{message.sender_name}:", message.text, photo_label]))
