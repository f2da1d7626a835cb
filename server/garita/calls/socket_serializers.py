from typing import Any

from rest_framework import serializers

from garita.core.fields import TextField, UuidField


class CallIdSerializer(serializers.Serializer[Any]):
    id = UuidField()


class DescriptionSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["offer", "answer"])
    # An SDP is invalid without its final line break.
    sdp = TextField(max_length=32_000, trim_whitespace=False)


class SignalSerializer(CallIdSerializer):
    description = DescriptionSerializer(required=False)
    # WebRTC's RTCIceCandidateInit, relayed as it is.
    candidate = serializers.DictField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("description" in attrs) == ("candidate" in attrs):
            raise serializers.ValidationError("Exactly one of description and candidate is required.")
        return attrs
