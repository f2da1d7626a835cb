"""The content of the portal's mails, in the active language."""

from datetime import timedelta

from django.utils.translation import gettext as _

from garita.complexes.models import Resident
from garita.core.links import build_absolute_url
from garita.notifications.content import MailContent, format_mail_time
from garita.visits.models import Visit


def build_resident_details(resident: Resident) -> list[tuple[str, str]]:
    return [(_("Resident"), resident.name), (_("Unit"), resident.unit.label)]


def build_sign_in_mail(resident: Resident, url: str, lifetime: timedelta) -> MailContent:
    return MailContent(
        complex_name=resident.unit.complex.name,
        subject=_("Your sign-in link for %(unit)s") % {"unit": resident.unit.label},
        heading=_("Sign in to the resident portal"),
        paragraphs=[_("Open this link on the phone that you use at the gate.")],
        details=build_resident_details(resident),
        action_label=_("Sign in"),
        action_url=url,
        footnote=_("The link works once, for %(minutes)d minutes. If you did not ask for it, ignore this email.")
        % {"minutes": lifetime // timedelta(minutes=1)},
    )


def build_invitation_mail(resident: Resident, url: str, lifetime: timedelta) -> MailContent:
    complex_name = resident.unit.complex.name
    return MailContent(
        complex_name=complex_name,
        subject=_("Welcome to the resident portal of %(complex)s") % {"complex": complex_name},
        heading=_("Your gatehouse, in your pocket"),
        paragraphs=[
            _("The resident portal holds your QR code for the gate and keeps you in touch with the gatehouse."),
            _("It opens in your phone's browser. There is nothing to install and no password."),
        ],
        details=build_resident_details(resident),
        action_label=_("Open the portal"),
        action_url=url,
        footnote=_("The link works once, for %(days)d days. After that, ask for a new one at %(url)s")
        % {"days": lifetime.days, "url": build_absolute_url("portal:home")},
    )


def build_arrival_mail(visit: Visit) -> MailContent:
    return MailContent(
        complex_name=visit.complex.name,
        subject=_("%(name)s has arrived") % {"name": visit.name},
        heading=_("Your guest has arrived"),
        paragraphs=[_("%(name)s entered with your guest pass.") % {"name": visit.name}],
        details=[
            (_("Gate"), visit.entry_gate.name),
            (_("Arrival"), format_mail_time(visit.entry_at, visit.complex.zone_info)),
            (_("Unit"), visit.unit.label),
        ],
        action_label=_("View the pass"),
        action_url=build_absolute_url("portal:pass-detail", visit.guest_pass_id),
        footnote=_("If you were not expecting this visit, tell the gatehouse."),
    )
