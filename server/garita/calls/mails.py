from django.conf import settings
from django.utils import translation
from django.utils.formats import date_format
from django.utils.translation import gettext as _

from garita.calls.models import CallRecord
from garita.notifications.content import MailContent
from garita.notifications.services import queue_mail


def queue_missed_call_mail(call: CallRecord) -> None:
    started_at = call.started_at.astimezone(call.complex.zone_info)
    with translation.override(call.resident.get_language(call.complex)):
        content = MailContent(
            complex_name=call.complex.name,
            subject=_("Missed call from the gatehouse"),
            heading=_("The gatehouse tried to call you"),
            paragraphs=[_("Someone may be waiting for you at the gate.")],
            details=[(_("Gate"), call.gate.name), (_("Called"), date_format(started_at, "DATETIME_FORMAT"))],
            action_label=_("Open the portal"),
            action_url=f"{settings.PUBLIC_URL}/portal/",
            footnote=_("Calls ring only while the portal is open in your browser."),
        )
        queue_mail(recipient=call.resident.email, content=content)
