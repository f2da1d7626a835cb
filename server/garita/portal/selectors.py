"""The records that a resident may see. Every portal view starts from these, or from garita.chat.selectors."""

from django.db.models import QuerySet

from garita.complexes.models import Resident
from garita.parcels.models import Parcel
from garita.passes.models import Pass, PassQuerySet


def list_hosted_passes(resident: Resident) -> PassQuerySet:
    return Pass.objects.filter(host=resident, unit=resident.unit_id)


def list_waiting_parcels(resident: Resident) -> QuerySet[Parcel]:
    return Parcel.objects.filter(unit=resident.unit_id, status=Parcel.Status.PENDING)
