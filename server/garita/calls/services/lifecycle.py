"""The status changes of a call. Each one needs the call's row to be locked."""

from datetime import datetime, timedelta

from django.conf import settings
from django.utils import timezone

from garita.calls.choices import OUTCOME_BY_END_REASON, CallOutcome, CallStatus, EndReason
from garita.calls.events import publish_call_status
from garita.calls.mails import queue_missed_call_mail
from garita.calls.models import CallRecord
from garita.complexes.channels import Channel

# Asterisk ends an unanswered phone call first, so these timeouts pass only when the worker or the PBX has died.
PBX_RESPONSE_TIMEOUT = timedelta(seconds=15)
PBX_RING_TIMEOUT = settings.CALL_RING_TIMEOUT + PBX_RESPONSE_TIMEOUT

# How long a call can stay in each status, and why it ends after that.
STATUS_TIMEOUTS: dict[tuple[str, str], tuple[timedelta, EndReason]] = {
    (Channel.APP, CallStatus.DIALING): (timedelta(seconds=10), EndReason.PORTAL_CLOSED),
    (Channel.APP, CallStatus.RINGING): (settings.CALL_RING_TIMEOUT, EndReason.NOT_ANSWERED),
    (Channel.APP, CallStatus.CONNECTING): (timedelta(seconds=20), EndReason.CONNECTION_ERROR),
    (Channel.APP, CallStatus.CONNECTED): (settings.CALL_MAX_DURATION, EndReason.COMPLETED),
    (Channel.PHONE, CallStatus.DIALING): (PBX_RESPONSE_TIMEOUT, EndReason.PBX_ERROR),
    (Channel.PHONE, CallStatus.RINGING_GATE): (PBX_RING_TIMEOUT, EndReason.PBX_ERROR),
    (Channel.PHONE, CallStatus.RINGING): (PBX_RING_TIMEOUT, EndReason.PBX_ERROR),
    (Channel.PHONE, CallStatus.CONNECTED): (settings.CALL_MAX_DURATION, EndReason.COMPLETED),
    (Channel.WHATSAPP, CallStatus.AWAITING_OUTCOME): (timedelta(minutes=30), EndReason.NOT_REPORTED),
}


def get_expiry_time(channel: str, status: str) -> datetime:
    timeout, _ = STATUS_TIMEOUTS[channel, status]
    return timezone.now() + timeout


def advance_call(call: CallRecord, status: CallStatus) -> bool:
    """Move `call` to `status`. Return False, and change nothing, if it has already reached or passed it."""
    if CallStatus.values.index(status) <= CallStatus.values.index(call.status):
        return False
    call.status = status
    call.expires_at = get_expiry_time(call.channel, status)
    if status == CallStatus.CONNECTED:
        call.answered_at = timezone.now()
    call.save()
    publish_call_status(call)
    return True


def finish_call(call: CallRecord, reason: EndReason) -> None:
    """End `call` for `reason`, unless it has ended. A connected call counts as answered, however it ends."""
    if call.status == CallStatus.ENDED:
        return
    end_reason = EndReason.COMPLETED if call.status == CallStatus.CONNECTED else reason
    call.status = CallStatus.ENDED
    call.end_reason = end_reason
    call.outcome = OUTCOME_BY_END_REASON[end_reason]
    call.ended_at = timezone.now()
    call.save()
    publish_call_status(call)
    is_missed = call.outcome == CallOutcome.NO_ANSWER and end_reason != EndReason.DECLINED
    if call.channel == Channel.APP and is_missed and call.resident.active:
        queue_missed_call_mail(call)


def get_timeout_reason(call: CallRecord) -> EndReason:
    _, reason = STATUS_TIMEOUTS[call.channel, call.status]
    return reason
