"""Tasks take a call's id only: arguments are stored in Redis and appear in Celery's logs."""

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from config.celery import app
from garita.calls.choices import EndReason
from garita.calls.models import CallRecord
from garita.calls.services.lifecycle import finish_call, get_timeout_reason
from garita.calls.services.phone import delete_pbx_resources, run_phone_call
from garita.complexes.channels import Channel
from garita.core.jobs import enqueue_on_commit

EXPIRY_CHECK_INTERVAL_SECONDS = 2


@shared_task
def place_phone_call(call_id: str) -> None:
    run_phone_call(call_id=call_id)


# On the default queue, so that it never waits for the calls that it is meant to end.
@shared_task
def hang_up_phone_call(call_id: str) -> None:
    delete_pbx_resources(call_id=call_id)


def terminate_call(call: CallRecord, reason: EndReason) -> None:
    """Finish the locked `call`, and hang up its phones even if the worker that placed it has died."""
    finish_call(call, reason)
    if call.channel == Channel.PHONE:
        enqueue_on_commit(hang_up_phone_call, str(call.id))


@shared_task
def end_expired_calls() -> None:
    """Give an outcome to each call that nobody answered, or that its devices or its worker abandoned."""
    expired_calls = CallRecord.objects.filter_unfinished().filter(expires_at__lte=timezone.now())
    if not expired_calls.exists():
        return
    with transaction.atomic():
        for call in expired_calls.lock_rows().order_by("id"):
            terminate_call(call, get_timeout_reason(call))


app.add_periodic_task(EXPIRY_CHECK_INTERVAL_SECONDS, end_expired_calls.s(), name="end expired calls", expires=60)
