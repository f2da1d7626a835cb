from django.db import transaction

from garita.complexes.models import Resident
from garita.complexes.signals import resident_moved_out
from garita.core.events import SESSION_ENDED_EVENT, get_resident_room, publish_event
from garita.core.tokens import generate_token


def replace_qr_token(*, resident: Resident) -> None:
    resident.qr_token = generate_token()
    resident.save(update_fields=["qr_token"])


@transaction.atomic
def move_out_resident(*, resident: Resident) -> None:
    """Deactivate `resident`. Their QR, sign-in links, portal sessions and passes stay invalid after a reactivation."""
    resident.active = False
    resident.qr_token = generate_token()
    resident.save(update_fields=["active", "qr_token"])
    if resident.user:
        # Sign-in links and session cookies are both derived from the password hash.
        resident.user.set_unusable_password()
        resident.user.save(update_fields=["password"])
    resident_moved_out.send(sender=Resident, resident=resident)
    publish_event(get_resident_room(resident.id), SESSION_ENDED_EVENT, {})
