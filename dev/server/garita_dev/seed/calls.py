from datetime import timedelta

from garita.accounts.models import StaffSession
from garita.calls.choices import OUTCOME_BY_END_REASON, CallStatus, EndReason
from garita.calls.models import CallRecord
from garita.complexes.channels import Channel
from garita_dev.seed.complexes import Demo

# Resident, channel, end reason, and age in minutes.
CALLS = [
    ("Tomás Vega", Channel.PHONE, EndReason.COMPLETED, 50),
    ("Tomás Vega", Channel.APP, EndReason.PORTAL_CLOSED, 52),
    ("Leila Haddad", Channel.WHATSAPP, EndReason.COMPLETED, 148),
    ("Ana Ruiz", Channel.APP, EndReason.COMPLETED, 290),
    ("Carlos Ibáñez", Channel.PHONE, EndReason.TRUNK_ERROR, 1410),
    ("Sofía Herrera", Channel.PHONE, EndReason.BUSY, 1620),
    ("Lucía Gómez", Channel.WHATSAPP, EndReason.COMPLETED, 2950),
]


def seed_calls(demo: Demo) -> None:
    guard = demo.staff["guard"]
    session = StaffSession.objects.create(
        staff=guard, gate=guard.gate, started_at=demo.now - timedelta(days=3), ended_at=demo.now
    )
    for name, channel, end_reason, age_minutes in CALLS:
        started_at = demo.now - timedelta(minutes=age_minutes)
        ended_at = started_at + timedelta(seconds=40)
        CallRecord.objects.create(
            complex=demo.complex,
            unit=demo.residents[name].unit,
            resident=demo.residents[name],
            gate=guard.gate,
            staff=guard,
            staff_session=session,
            channel=channel,
            status=CallStatus.ENDED,
            outcome=OUTCOME_BY_END_REASON[end_reason],
            end_reason=end_reason,
            started_at=started_at,
            ended_at=ended_at,
            expires_at=ended_at,
        )
