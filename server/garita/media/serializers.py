from rest_framework import serializers

from garita.accounts.api import ComplexRelatedField
from garita.media.models import Photo


class PhotoUploadSerializer(serializers.Serializer[object]):
    file = serializers.FileField()


class PhotoKeySerializer(serializers.Serializer[Photo]):
    key = serializers.UUIDField(source="id")


class PhotoAttachmentSerializer(serializers.Serializer[object]):
    key = ComplexRelatedField(source="photo", queryset=Photo.objects.all())
