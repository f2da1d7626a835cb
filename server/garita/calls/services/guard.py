"""Starts and ends calls for a staff session."""

from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils.translation import gettext as _

from garita.accounts.models import Staff, StaffSession
from garita.calls.choices import CallOutcome, CallStatus, EndReason
from garita.calls.errors import ChannelUnavailableError
from garita.calls.events import publish_incoming_call
from garita.calls.models import CallRecord
from garita.calls.services.lifecycle import get_expiry_time
from garita.calls.tasks import place_phone_call, terminate_call
from garita.complexes.channels import Channel, get_available_channels
from garita.complexes.models import Resident
from garita.core.errors import PermissionDeniedError
from garita.core.jobs import enqueue_on_commit

PLAN_FLAG_BY_CHANNEL: dict[str, str] = {
    Channel.APP: "plan_call_app",
    Channel.WHATSAPP: "plan_call_whatsapp",
    Channel.PHONE: "plan_call_phone",
}

END_REASON_BY_REPORTED_OUTCOME: dict[str | None, EndReason] = {
    CallOutcome.ANSWERED: EndReason.COMPLETED,
    CallOutcome.NO_ANSWER: EndReason.NOT_ANSWERED,
    CallOutcome.FAILED: EndReason.CONNECTION_ERROR,
    None: EndReason.NOT_REPORTED,
}


@transaction.atomic
def start_call(*, session: StaffSession, resident: Resident, channel: str) -> CallRecord:
    staff = session.staff
    staff.complex.require_feature(PLAN_FLAG_BY_CHANNEL[channel])
    if channel not in get_available_channels(resident=resident, complex=staff.complex, gate=staff.gate):
        raise ChannelUnavailableError

    # A device makes one call at a time. An earlier one is left over from a restart or from a lost response.
    for earlier_call in session.calls.filter_unfinished().exclude(channel=Channel.WHATSAPP).lock_rows():
        terminate_call(earlier_call, EndReason.CANCELED)

    status = CallStatus.AWAITING_OUTCOME if channel == Channel.WHATSAPP else CallStatus.DIALING
    call = CallRecord(
        complex=staff.complex,
        unit=resident.unit,
        resident=resident,
        gate=staff.gate,
        staff=staff,
        staff_session=session,
        channel=channel,
        status=status,
        expires_at=get_expiry_time(channel, status),
    )
    try:
        call.save(force_insert=True)
    except IntegrityError as error:
        # A unique constraint allows each resident one unfinished app call.
        raise ChannelUnavailableError(_("Another guard is calling this resident. Try again in a moment.")) from error

    if channel == Channel.APP:
        publish_incoming_call(call)
    elif channel == Channel.PHONE:
        enqueue_on_commit(place_phone_call, str(call.id))
    return call


@transaction.atomic
def end_call(*, call_id: UUID, staff: Staff, outcome: str | None = None) -> CallRecord:
    """End a call that `staff` started. An ended call keeps its outcome."""
    call = CallRecord.objects.lock_rows().get(id=call_id, complex=staff.complex)
    if call.staff_id != staff.id:
        raise PermissionDeniedError
    # The server sees for itself whether an app or phone call was answered.
    uses_reported_outcome = call.channel == Channel.WHATSAPP or outcome == CallOutcome.FAILED
    terminate_call(call, END_REASON_BY_REPORTED_OUTCOME[outcome] if uses_reported_outcome else EndReason.CANCELED)
    return call
