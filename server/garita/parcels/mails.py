from django.utils import translation
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from garita.core.links import build_absolute_url
from garita.notifications.content import MailContent, format_mail_time
from garita.notifications.services import queue_mail
from garita.parcels.models import Parcel


def notify_recipient(parcel: Parcel) -> None:
    with translation.override(parcel.resident.get_language(parcel.complex)):
        queue_mail(recipient=parcel.resident.email, content=build_arrival_content(parcel))


def build_arrival_content(parcel: Parcel) -> MailContent:
    values = {"count": parcel.count, "courier": parcel.courier, "gate": parcel.gate.name, "name": parcel.resident.name}
    subject = ngettext(
        "Your %(courier)s parcel is at %(gate)s", "Your %(count)d %(courier)s packages are at %(gate)s", parcel.count
    )
    details = [
        (_("Collect at"), parcel.gate.name),
        (_("Unit"), parcel.unit.label),
        (_("Courier"), parcel.courier),
        (_("Tracking number"), parcel.tracking),
        (_("Packages"), str(parcel.count)),
        (_("Received"), format_mail_time(parcel.received_at, parcel.complex.zone_info)),
    ]
    return MailContent(
        complex_name=parcel.complex.name,
        subject=subject % values,
        heading=_("Your parcel has arrived"),
        paragraphs=[_("Hello, %(name)s. Show your resident QR code at the gatehouse to collect it.") % values],
        details=[(label, value) for label, value in details if value],
        action_label=_("Show my QR code"),
        action_url=build_absolute_url("portal:home"),
        footnote=_("Anyone who lives in your unit can collect it with their own QR code."),
    )
