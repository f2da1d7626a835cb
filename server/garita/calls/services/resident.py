"""The status transitions of an app call that the resident's portal requests."""

from uuid import UUID

from django.db import transaction

from garita.calls.choices import CallStatus, EndReason
from garita.calls.errors import CallUnavailableError
from garita.calls.models import CallQuerySet, CallRecord
from garita.calls.services.lifecycle import advance_call, finish_call
from garita.complexes.channels import Channel
from garita.complexes.models import Resident

UNANSWERED_STATUSES = (CallStatus.DIALING, CallStatus.RINGING)


def lock_app_calls(resident: Resident) -> CallQuerySet:
    return CallRecord.objects.filter(resident=resident, channel=Channel.APP).lock_rows()


@transaction.atomic
def receive_call(*, resident: Resident) -> CallRecord | None:
    """Return the resident's call in progress, and tell its guard that a portal page is ringing."""
    call = lock_app_calls(resident).filter_unfinished().first()
    if call:
        advance_call(call, CallStatus.RINGING)
    return call


@transaction.atomic
def accept_call(*, call_id: UUID, resident: Resident, socket_id: str) -> None:
    """Give the call to the page with `socket_id`. The first page to accept wins."""
    call = lock_app_calls(resident).get(id=call_id)
    call.resident_socket_id = socket_id
    if not advance_call(call, CallStatus.CONNECTING):
        raise CallUnavailableError


@transaction.atomic
def confirm_connection(*, call_id: UUID, resident: Resident) -> None:
    call = lock_app_calls(resident).get(id=call_id)
    if call.status == CallStatus.CONNECTING:
        advance_call(call, CallStatus.CONNECTED)


@transaction.atomic
def decline_call(*, call_id: UUID, resident: Resident) -> None:
    call = lock_app_calls(resident).get(id=call_id)
    if call.status not in UNANSWERED_STATUSES:
        raise CallUnavailableError
    finish_call(call, EndReason.DECLINED)


@transaction.atomic
def hang_up_call(*, call_id: UUID, resident: Resident) -> None:
    """End an accepted call. It has failed unless its audio was connected."""
    finish_call(lock_app_calls(resident).get(id=call_id), EndReason.CONNECTION_ERROR)
