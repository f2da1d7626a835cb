import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from garita.parcels.models import Parcel
from tests.factories import PARENT_COMPLEX, ResidentFactory, StaffFactory


class ParcelFactory(DjangoModelFactory):
    class Meta:
        model = Parcel

    class Params:
        delivered = factory.Trait(
            status=Parcel.Status.DELIVERED,
            delivered_at=factory.LazyFunction(timezone.now),
            delivered_by=factory.SelfAttribute("received_by"),
            collected_by=factory.SelfAttribute("resident"),
        )

    resident = factory.SubFactory(ResidentFactory)
    unit = factory.SelfAttribute("resident.unit")
    complex = factory.SelfAttribute("unit.complex")
    received_by = factory.SubFactory(StaffFactory, complex=PARENT_COMPLEX)
    sent_by = factory.SelfAttribute("received_by")
    gate = factory.SelfAttribute("received_by.gate")
    courier = "Amazon"
    tracking = factory.Sequence("TBA{:09}".format)
