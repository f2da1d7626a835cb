from django.utils import timezone
from rest_framework import serializers

from garita.complexes.models import Complex


class PlanSerializer(serializers.Serializer[Complex]):
    access = serializers.BooleanField(source="plan_access")
    parcels = serializers.BooleanField(source="plan_parcels")
    chat = serializers.BooleanField(source="plan_chat")
    call_app = serializers.BooleanField(source="plan_call_app")
    call_whats_app = serializers.BooleanField(source="plan_call_whatsapp")
    call_phone = serializers.BooleanField(source="plan_call_phone")


class PhotoRulesSerializer(serializers.Serializer[Complex]):
    visitor_id = serializers.BooleanField(source="requires_visitor_id_photo")
    supplier_id = serializers.BooleanField(source="requires_supplier_id_photo")
    vehicle = serializers.BooleanField(source="requires_vehicle_photo")
    plate = serializers.BooleanField(source="requires_plate_photo")


class ComplexSerializer(serializers.Serializer[Complex]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    status = serializers.ChoiceField(Complex.Status.values)
    pause_reason = serializers.CharField()
    plan = PlanSerializer(source="*")
    photo_rules = PhotoRulesSerializer(source="*")
    min_app_version = serializers.CharField()
    config_version = serializers.IntegerField()
    language = serializers.CharField()
    time_zone = serializers.CharField()
    utc_offset = serializers.SerializerMethodField(help_text="The current offset of timeZone, such as -06:00.")

    def get_utc_offset(self, complex: Complex) -> str:
        offset = timezone.localtime(timezone=complex.zone_info).strftime("%z")
        return f"{offset[:3]}:{offset[3:]}"
