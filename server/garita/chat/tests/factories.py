import factory
from factory.django import DjangoModelFactory

from garita.chat.models import ChatThread, Message
from garita.chat.services import record_last_message
from tests.factories import ResidentFactory, StaffFactory, UnitFactory


class ThreadFactory(DjangoModelFactory):
    class Meta:
        model = ChatThread
        django_get_or_create = ["unit"]

    unit = factory.SubFactory(UnitFactory)
    complex = factory.SelfAttribute("unit.complex")


class MessageFactory(DjangoModelFactory):
    """A resident's message."""

    class Meta:
        model = Message
        skip_postgeneration_save = True

    thread = factory.SubFactory(ThreadFactory)
    sender = Message.Sender.RESIDENT
    resident = factory.SubFactory(ResidentFactory, unit=factory.SelfAttribute("..thread.unit"))
    sender_name = factory.SelfAttribute("resident.name")
    text = factory.Sequence("Message {}".format)
    update_thread = factory.PostGeneration(lambda message, *args: record_last_message(message))


class GateMessageFactory(MessageFactory):
    sender = Message.Sender.GATE
    resident = None
    staff = factory.SubFactory(StaffFactory, complex=factory.SelfAttribute("..thread.complex"))
    sender_name = factory.SelfAttribute("staff.name")
