"""The records that a resident may see. Every portal view starts from these, or from garita.chat.selectors."""

from django.contrib.auth.models import AnonymousUser
from django.db.models import QuerySet

from garita.accounts.models import User
from garita.complexes.models import Resident
from garita.parcels.models import Parcel
from garita.passes.models import Pass, PassQuerySet


def find_active_resident(user: User | AnonymousUser) -> Resident | None:
    if not user.is_authenticated:
        return None
    return Resident.objects.select_related("unit__complex").filter(user=user, active=True).first()


def list_hosted_passes(resident: Resident) -> PassQuerySet:
    return Pass.objects.filter(host=resident, unit=resident.unit_id)


def list_waiting_parcels(resident: Resident) -> QuerySet[Parcel]:
    return Parcel.objects.filter(unit=resident.unit_id, status=Parcel.Status.PENDING)
