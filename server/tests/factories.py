from datetime import timedelta
from io import BytesIO

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from factory.django import DjangoModelFactory
from PIL import Image

from garita.accounts.models import Staff, StaffSession, User
from garita.complexes.models import Complex, Gate, Resident, Unit
from garita.media.models import Photo
from garita.passes.models import Pass
from garita.visits.models import Visit

PASSWORD = "correct horse battery"
PARENT_COMPLEX = factory.SelfAttribute("..complex")


def build_jpeg_file(size=(64, 48), **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, "JPEG", **save_options)
    return SimpleUploadedFile("photo.jpg", output.getvalue(), "image/jpeg")


class ComplexFactory(DjangoModelFactory):
    class Meta:
        model = Complex

    name = factory.Sequence("Complex {}".format)
    plan_access = plan_parcels = plan_chat = plan_call_app = plan_call_whatsapp = plan_call_phone = True


class GateFactory(DjangoModelFactory):
    class Meta:
        model = Gate

    complex = factory.SubFactory(ComplexFactory)
    name = factory.Sequence("Gate {}".format)


class UnitFactory(DjangoModelFactory):
    class Meta:
        model = Unit

    complex = factory.SubFactory(ComplexFactory)
    label = factory.Sequence("U-{}".format)


class ResidentFactory(DjangoModelFactory):
    class Meta:
        model = Resident

    unit = factory.SubFactory(UnitFactory)
    name = factory.Sequence("Resident {}".format)
    email = factory.Sequence("resident{}@example.com".format)


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence("user{}@example.com".format)
    password = factory.django.Password(PASSWORD)


class StaffFactory(DjangoModelFactory):
    class Meta:
        model = Staff

    user = factory.SubFactory(UserFactory)
    complex = factory.SubFactory(ComplexFactory)
    gate = factory.SubFactory(GateFactory, complex=PARENT_COMPLEX)
    name = factory.Sequence("Guard {}".format)


class StaffSessionFactory(DjangoModelFactory):
    class Meta:
        model = StaffSession

    staff = factory.SubFactory(StaffFactory)
    gate = factory.SelfAttribute("staff.gate")


class PhotoFactory(DjangoModelFactory):
    class Meta:
        model = Photo

    complex = factory.SubFactory(ComplexFactory)
    file = factory.LazyFunction(build_jpeg_file)


class PassFactory(DjangoModelFactory):
    class Meta:
        model = Pass

    unit = factory.SubFactory(UnitFactory)
    complex = factory.SelfAttribute("unit.complex")
    guest_name = factory.Sequence("Guest {}".format)
    valid_from = factory.LazyFunction(lambda: timezone.now() - timedelta(hours=1))
    valid_to = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=8))


class VisitFactory(DjangoModelFactory):
    class Meta:
        model = Visit

    entry_staff = factory.SubFactory(StaffFactory)
    entry_sender = factory.SelfAttribute("entry_staff")
    entry_gate = factory.SelfAttribute("entry_staff.gate")
    complex = factory.SelfAttribute("entry_staff.complex")
    unit = factory.SubFactory(UnitFactory, complex=PARENT_COMPLEX)
    person_type = Visit.PersonType.VISITOR
    name = factory.Sequence("Visitor {}".format)
