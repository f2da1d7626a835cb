from collections.abc import Collection
from datetime import timedelta

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import translation
from django.utils.translation import gettext as _

from garita.accounts.models import Staff, StaffSession, User
from garita.complexes.models import Complex, Resident, Unit
from garita.core.events import publish_data_changed
from garita.core.links import build_absolute_url
from garita.core.models import refresh_search_text
from garita.notifications.content import MailContent
from garita.notifications.services import queue_mail
from garita.portal.services.sign_in import end_portal_sessions


def get_password_users() -> QuerySet[User]:
    """Return the users who sign in with a password. Residents sign in with a link instead."""
    return User.objects.filter(Q(is_superuser=True) | Q(staff__active=True), is_active=True)


@transaction.atomic
def invite_staff(*, staff: Staff, email: str) -> None:
    """Save `staff` with the sign-in address `email`. Only the link that is mailed to it can set the password."""
    user = User() if staff._state.adding else staff.user
    user.email = email
    user.set_unusable_password()
    user.save()
    staff.user = user
    staff.save()
    StaffSession.objects.filter(staff=staff).end()
    send_password_link(user=user)


def send_password_link(*, user: User) -> None:
    complex = user.staff.complex if hasattr(user, "staff") else None
    complex_name = complex.name if complex else ""
    url = f"{build_absolute_url('admin_password_set', user.id)}?token={default_token_generator.make_token(user)}"
    with translation.override(complex.language if complex else translation.get_language()):
        if user.has_usable_password():
            heading = _("Reset your Garita password")
            introduction = _("Your current password keeps working until you choose a new one.")
        else:
            heading = _("Your Garita account is ready")
            introduction = _("Choose a password, then sign in with this email address.")
        content = MailContent(
            complex_name=complex_name,
            subject=heading,
            heading=heading,
            paragraphs=[introduction],
            details=[(_("Email"), user.email)],
            action_label=_("Choose a password"),
            action_url=url,
            footnote=_("The link works once and expires in three days."),
        )
        queue_mail(recipient=user.email, content=content, lifetime=timedelta(seconds=settings.PASSWORD_RESET_TIMEOUT))


def delete_units(*, complex: Complex, units: Collection[Unit]) -> None:
    Unit.objects.filter(id__in=[unit.id for unit in units]).update(is_deleted=True)
    publish_data_changed(complex.id, "directory")


@transaction.atomic
def delete_residents(*, complex: Complex, residents: Collection[Resident]) -> None:
    """Soft-delete `residents`, erase their contact details, and end their QR and portal access."""
    end_portal_sessions(residents=residents)
    Resident.objects.filter(id__in=[resident.id for resident in residents]).update(
        is_deleted=True, active=False, email="", phone="", whatsapp_username=""
    )
    # update() sends no post_save signal.
    unit_ids = {resident.unit_id for resident in residents}
    refresh_search_text(complex.chat_threads.filter(unit__in=unit_ids).select_related("unit"))
    publish_data_changed(complex.id, "directory")
