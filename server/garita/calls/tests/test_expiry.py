from datetime import timedelta

import pytest
from django.db import IntegrityError
from django.utils import timezone

from garita.calls.models import CallRecord
from garita.calls.tasks import end_expired_calls
from garita.complexes.services import move_out_resident
from garita.notifications.tests.support import deliver_mails
from garita.realtime.tests.support import emit_as_resident


@pytest.mark.parametrize(
    ("channel", "status", "expected_outcome", "expected_reason"),
    [
        ("app", "dialing", "no_answer", "portal_closed"),
        ("app", "ringing", "no_answer", "not_answered"),
        ("app", "connecting", "failed", "connection_error"),
        ("app", "connected", "answered", "completed"),
        ("phone", "dialing", "failed", "pbx_error"),
        ("phone", "ringing_gate", "failed", "pbx_error"),
        ("phone", "ringing", "failed", "pbx_error"),
        ("phone", "connected", "answered", "completed"),
        ("whatsapp", "awaiting_outcome", "failed", "not_reported"),
    ],
)
def test_gives_an_abandoned_call_an_outcome(create_call, channel, status, expected_outcome, expected_reason):
    call = create_call(channel=channel, status=status, expires_at=timezone.now())

    end_expired_calls()

    call.refresh_from_db()
    assert (call.status, call.outcome, call.end_reason) == ("ended", expected_outcome, expected_reason)


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(29, "ringing"), (30, "ended")])
def test_an_app_call_rings_for_30_seconds(post_call, resident, time_machine, elapsed_seconds, expected_status):
    time_machine.move_to(timezone.now(), tick=False)
    post_call("app")
    emit_as_resident(resident, "call:receive", {})
    time_machine.shift(timedelta(seconds=elapsed_seconds))

    end_expired_calls()

    assert CallRecord.objects.get().status == expected_status


@pytest.mark.parametrize(
    ("language", "expected_subject"), [("en", "Missed call from the gatehouse"), ("es", "Llamada perdida de la caseta")]
)
def test_mails_a_missed_app_call_once(create_call, resident, language, expected_subject):
    resident.language = language
    resident.save()
    create_call(status="dialing", expires_at=timezone.now())

    end_expired_calls()
    end_expired_calls()

    assert [(mail.to, mail.subject) for mail in deliver_mails()] == [([resident.email], expected_subject)]


def test_does_not_mail_a_resident_who_moved_out_during_the_call(create_call, resident):
    create_call(status="ringing", expires_at=timezone.now())
    move_out_resident(resident=resident)

    end_expired_calls()

    assert deliver_mails() == []


def test_the_database_refuses_an_ended_call_without_an_outcome(create_call):
    with pytest.raises(IntegrityError):
        create_call(status="ended", outcome="")
