"""Decides who made a record, where and when, for a live request and for one replayed from a device's queue."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypedDict
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from garita.accounts.models import Staff, StaffSession
from garita.complexes.models import Gate
from garita.core.errors import ApiError
from garita.core.fields import UuidField

CLOCK_TOLERANCE = timedelta(minutes=5)


class ReplayMetadata(TypedDict):
    recorded_at: datetime
    session_id: UUID


class ReplayMetadataSerializer(serializers.Serializer[ReplayMetadata]):
    recorded_at = serializers.DateTimeField()
    session_id = UuidField()


@dataclass(frozen=True, kw_only=True)
class Authorship:
    staff: Staff
    gate: Gate
    recorded_at: datetime
    sender: Staff
    is_replay: bool = False
    has_invalid_time: bool = False

    def resolve_conflicts(self, violations: Sequence[ApiError]) -> list[str]:
        """Raise the first of `violations` for a live request. A replay already happened, so return their codes."""
        if violations and not self.is_replay:
            raise violations[0]
        codes = [violation.conflict_code or violation.code for violation in violations]
        if self.has_invalid_time:
            codes.append("invalid_time")
        return list(dict.fromkeys(codes))


def resolve_authorship(*, sender: Staff, replay_metadata: ReplayMetadata | None = None) -> Authorship:
    now = timezone.now()
    if replay_metadata is None:
        return Authorship(staff=sender, gate=sender.gate, recorded_at=now, sender=sender)

    sessions = StaffSession.objects.select_related("staff", "gate").filter(staff__complex=sender.complex_id)
    session = sessions.filter(id=replay_metadata["session_id"]).first()
    recorded_at = replay_metadata["recorded_at"]
    if session is None or not is_within_session(recorded_at, session=session, now=now):
        return Authorship(
            staff=sender, gate=sender.gate, recorded_at=now, sender=sender, is_replay=True, has_invalid_time=True
        )
    return Authorship(
        staff=session.staff, gate=session.gate, recorded_at=min(recorded_at, now), sender=sender, is_replay=True
    )


def is_within_session(recorded_at: datetime, *, session: StaffSession, now: datetime) -> bool:
    ended_at = min(session.ended_at or now, session.expires_at)
    return session.started_at - CLOCK_TOLERANCE <= recorded_at <= ended_at + CLOCK_TOLERANCE
