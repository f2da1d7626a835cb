from rest_framework import serializers

from garita.accounts.models import Staff
from garita.complexes.serializers import ComplexSerializer
from garita.core.fields import TextField


class CredentialsSerializer(serializers.Serializer[object]):
    email = TextField(max_length=254)
    password = TextField(max_length=1024, trim_whitespace=False)


class StaffSerializer(serializers.Serializer[Staff]):
    id = serializers.UUIDField()
    complex_id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField(source="user.email")
    role = serializers.ChoiceField(Staff.Role.values)
    permissions = serializers.ListField(child=serializers.ChoiceField(Staff.Permission.values))
    gate_id = serializers.UUIDField()
    gate_name = serializers.CharField(source="gate.name")
    active = serializers.BooleanField()


class ConfigSerializer(serializers.Serializer[object]):
    staff = StaffSerializer()
    complex = ComplexSerializer(source="staff.complex")
    server_time = serializers.DateTimeField()


class LoginSerializer(ConfigSerializer):
    token = serializers.CharField()
    session_id = serializers.UUIDField()
