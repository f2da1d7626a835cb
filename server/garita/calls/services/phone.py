import logging
from collections.abc import Iterator
from contextlib import closing, contextmanager
from functools import partial

from django.db import connection, transaction

from garita.calls.choices import CallStatus, EndReason
from garita.calls.models import CallRecord
from garita.calls.pbx.bridged_call import BridgedCall, CallLeg
from garita.calls.pbx.client import AriClient, AriError
from garita.calls.services.lifecycle import advance_call, finish_call

# The gate's phone shows this in place of the resident's number.
GATE_DISPLAY_NUMBER = "100"

logger = logging.getLogger(__name__)


@contextmanager
def open_bridged_call(call: CallRecord) -> Iterator[BridgedCall]:
    """Yield `call` on its complex's PBX. An `AriError` in the block is logged and suppressed."""
    complex = call.complex
    client = AriClient(base_url=complex.pbx_url, username=complex.pbx_username, password=complex.pbx_password)
    try:
        with closing(client):
            yield BridgedCall(client=client, call_id=str(call.id))
    except AriError as error:
        logger.warning("PBX error in call %s: %s", call.id, error)


def report_status(call_id: str, status: CallStatus) -> bool:
    # The connection goes back to the pool, so that a call does not hold one while it waits for the PBX.
    with closing(connection), transaction.atomic():
        return advance_call(CallRecord.objects.lock_rows().get(id=call_id), status)


def run_phone_call(*, call_id: str) -> None:
    """Place the call, wait until it ends and record its outcome. Do nothing for a call that is past dialing."""
    call = CallRecord.objects.select_participants().select_related("complex").get(id=call_id)
    if call.status != CallStatus.DIALING:
        return
    number = call.resident.phone.as_e164.removeprefix("+")
    end_reason = EndReason.PBX_ERROR
    with open_bridged_call(call) as bridged_call:
        end_reason = bridged_call.run_until_hangup(
            gate=CallLeg(call.gate.phone_endpoint, call.unit.label, GATE_DISPLAY_NUMBER),
            resident=CallLeg(f"PJSIP/{number}@{call.complex.pbx_trunk}", call.complex.name, call.complex.pbx_caller_id),
            report_status=partial(report_status, call_id),
        )
    with transaction.atomic():
        finish_call(CallRecord.objects.lock_rows().get(id=call_id), end_reason)


def delete_pbx_resources(*, call_id: str) -> None:
    with open_bridged_call(CallRecord.objects.select_related("complex").get(id=call_id)) as bridged_call:
        bridged_call.delete_resources()
