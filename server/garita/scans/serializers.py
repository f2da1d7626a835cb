from typing import Any

from rest_framework import serializers

from garita.core.fields import TextField
from garita.directory.serializers import ResidentSerializer
from garita.passes.models import Pass
from garita.passes.serializers import PassSerializer
from garita.scans.services import RESIDENT_STATE, UNKNOWN_STATE, WRONG_COMPLEX_STATE
from garita.visits.serializers import VisitSerializer

MAX_SCAN_LENGTH = 500


class TokenSerializer(serializers.Serializer[object]):
    token = TextField(max_length=MAX_SCAN_LENGTH)


class ScanResultSerializer(serializers.Serializer[object]):
    state = serializers.ChoiceField([*Pass.State.values, WRONG_COMPLEX_STATE, RESIDENT_STATE, UNKNOWN_STATE])
    resident = ResidentSerializer(required=False)
    open_visit = VisitSerializer(required=False)
    pending_parcel_count = serializers.IntegerField(required=False)
    oldest_parcel_at = serializers.DateTimeField(required=False)

    def get_fields(self) -> dict[str, Any]:
        # "pass" is a Python keyword, so the class body cannot declare it.
        return {**super().get_fields(), "pass": PassSerializer(required=False)}
