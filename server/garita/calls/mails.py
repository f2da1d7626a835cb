from django.utils import translation
from django.utils.translation import gettext as _

from garita.calls.models import CallRecord
from garita.core.links import build_absolute_url
from garita.notifications.content import MailContent, format_mail_time
from garita.notifications.services import queue_mail


def queue_missed_call_mail(call: CallRecord) -> None:
    with translation.override(call.resident.get_language(call.complex)):
        content = MailContent(
            complex_name=call.complex.name,
            subject=_("Missed call from the gatehouse"),
            heading=_("The gatehouse tried to call you"),
            paragraphs=[_("Someone may be waiting for you at the gate.")],
            details=[
                (_("Gate"), call.gate.name),
                (_("Called"), format_mail_time(call.started_at, call.complex.zone_info)),
            ],
            action_label=_("Open the portal"),
            action_url=build_absolute_url("portal:home"),
            footnote=_("Calls ring only while the portal is open in your browser."),
        )
        queue_mail(recipient=call.resident.email, content=content)
