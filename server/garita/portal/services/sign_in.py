from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta

import sesame.utils
from django.conf import settings
from django.contrib import auth
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone, translation

from garita.accounts.models import User
from garita.complexes.models import Resident
from garita.core.events import SESSION_ENDED_EVENT, get_resident_room, publish_data_changed, publish_event
from garita.core.links import build_absolute_url
from garita.notifications.services import queue_mail
from garita.portal.mails import build_invitation_mail, build_sign_in_mail

# Bounds the work of one request when a roster gives an office's address to many residents.
MAX_RESIDENTS_PER_EMAIL = 10


@dataclass(frozen=True)
class LinkType:
    # Also the token's scope, so that a token cannot be spent at the route with the longer lifetime.
    route_name: str
    lifetime: timedelta


SIGN_IN_LINK = LinkType("portal:sign-in-confirm", settings.SESAME_MAX_AGE)
INVITATION_LINK = LinkType("portal:invitation", settings.PORTAL_INVITATION_LIFETIME)


def get_or_create_users(residents: Collection[Resident]) -> list[User]:
    """Return the user of each of `residents`. The missing ones are created in bulk, under their resident's id."""
    missing_ids = [resident.id for resident in residents if resident.user is None]
    # User.email is unique, but residents can share a mailbox with each other or with a staff account.
    new_users = [
        User(id=user_id, email=f"{user_id}@resident.invalid", password=make_password(None)) for user_id in missing_ids
    ]
    User.objects.bulk_create(new_users, ignore_conflicts=True)
    Resident.objects.filter(id__in=missing_ids).update(user=F("id"))
    # A concurrent request may have stored another password hash, from which tokens are derived.
    stored_users = User.objects.in_bulk(missing_ids)
    users = []
    for resident in residents:
        resident.user = resident.user or stored_users[resident.id]
        users.append(resident.user)
    return users


def create_link(*, resident: Resident, link_type: LinkType) -> str:
    """Return a single-use URL that signs `resident` in. The token is its fragment, which no access log sees."""
    [user] = get_or_create_users([resident])
    token = sesame.utils.get_token(user, scope=link_type.route_name)
    return f"{build_absolute_url(link_type.route_name)}#{token}"


@transaction.atomic
def send_sign_in_links(*, email: str) -> None:
    """Mail one link for each active resident who has the address `email`."""
    residents = Resident.objects.filter(email__iexact=email, active=True).select_related("unit__complex", "user")
    for resident in residents[:MAX_RESIDENTS_PER_EMAIL]:
        url = create_link(resident=resident, link_type=SIGN_IN_LINK)
        with translation.override(resident.get_language(resident.unit.complex)):
            content = build_sign_in_mail(resident, url, SIGN_IN_LINK.lifetime)
            queue_mail(recipient=resident.email, content=content, lifetime=SIGN_IN_LINK.lifetime)


@transaction.atomic
def invite_resident(*, resident: Resident) -> None:
    if not (resident.active and resident.email):
        raise ValueError(f"resident {resident.id} must be active and have an email")
    url = create_link(resident=resident, link_type=INVITATION_LINK)
    with translation.override(resident.get_language(resident.unit.complex)):
        queue_mail(recipient=resident.email, content=build_invitation_mail(resident, url, INVITATION_LINK.lifetime))


def sign_in_with_token(*, request: HttpRequest, token: str, link_type: LinkType) -> bool:
    """Spend `token` and start a session. Returns False if `token` is invalid, expired or already spent."""
    user = auth.authenticate(request, sesame=token, scope=link_type.route_name, max_age=link_type.lifetime)
    # The session of a staff user would also open the console.
    if user is None or user.is_staff or not (hasattr(user, "resident") and user.resident.active):
        return False
    # The token is derived from last_login, so only one of several concurrent requests matches this row.
    if not User.objects.filter(id=user.id, last_login=user.last_login).update(last_login=timezone.now()):
        return False
    if user.last_login is None:
        # The first sign-in makes the resident reachable by an in-app call.
        publish_data_changed(user.resident.unit.complex_id, "directory")
    auth.login(request, user)
    request.session.set_expiry(settings.PORTAL_SESSION_LIFETIME)
    return True


def end_portal_sessions(*, residents: Collection[Resident]) -> None:
    """Invalidate the links, cookies and sockets of `residents`, as a change of their email requires.

    Without a user, each counts as not invited again, and cannot be called in the app until their next sign-in.
    """
    User.objects.filter(resident__in=residents).delete()
    for resident in residents:
        if resident.user_id:
            publish_event(get_resident_room(resident.id), SESSION_ENDED_EVENT, {})
