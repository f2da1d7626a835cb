"""Conditions that a dashboard figure shares with the list filter that it links to."""

from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from garita.parcels.models import Parcel
from garita.visits.models import Visit

OVERDUE_PARCEL_AGE = timedelta(days=3)

HAS_CONFLICT = ~Q(conflict_codes=[])
IS_GUEST_INSIDE = Q(status=Visit.Status.OPEN) & ~Q(person_type=Visit.PersonType.RESIDENT)


def build_overdue_condition() -> Q:
    return Q(status=Parcel.Status.PENDING, received_at__lt=timezone.now() - OVERDUE_PARCEL_AGE)
