from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from garita.calls.choices import OUTCOME_BY_END_REASON, CallStatus, EndReason
from garita.calls.models import CallRecord
from garita.complexes.channels import Channel
from tests.factories import ResidentFactory, StaffSessionFactory, UserFactory

RESIDENT_PHONE = "+12025550199"


class ReachableResidentFactory(ResidentFactory):
    phone = RESIDENT_PHONE
    whatsapp_username = "ana.ruiz"
    user = factory.SubFactory(UserFactory, last_login=factory.LazyFunction(timezone.now))


class CallFactory(DjangoModelFactory):
    """An answered app call. Its unit, complex and caller follow `resident`, and its outcome follows `end_reason`."""

    class Meta:
        model = CallRecord

    resident = factory.SubFactory(ReachableResidentFactory)
    unit = factory.SelfAttribute("resident.unit")
    complex = factory.SelfAttribute("unit.complex")
    staff_session = factory.LazyAttribute(lambda call: StaffSessionFactory(staff__complex=call.complex))
    staff = factory.SelfAttribute("staff_session.staff")
    gate = factory.SelfAttribute("staff_session.gate")
    channel = Channel.APP
    status = CallStatus.ENDED
    end_reason = factory.LazyAttribute(lambda call: EndReason.COMPLETED if call.status == CallStatus.ENDED else "")
    outcome = factory.LazyAttribute(lambda call: OUTCOME_BY_END_REASON.get(call.end_reason, ""))
    expires_at = factory.LazyFunction(lambda: timezone.now() + timedelta(minutes=1))
