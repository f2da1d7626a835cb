from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from garita.accounts.api import StaffApiView
from garita.media.models import Photo
from garita.media.parsers import PhotoUploadParser
from garita.media.serializers import PhotoKeySerializer, PhotoUploadSerializer
from garita.media.services import build_photo_response, store_photo


class PhotoUploadView(StaffApiView):
    parser_classes = [PhotoUploadParser]

    @extend_schema(operation_id="uploadPhoto", request=PhotoUploadSerializer, responses={201: PhotoKeySerializer})
    def post(self, request: Request) -> Response:
        """Store a JPEG of up to 8 MB and 25 megapixels: upright, at most 1600 pixels a side, without metadata."""
        file = self.validate_body(PhotoUploadSerializer)["file"]
        photo = store_photo(complex=self.staff.complex, uploaded_by=self.staff.user, file=file)
        return Response(PhotoKeySerializer(photo).data, status=status.HTTP_201_CREATED)


class PhotoView(StaffApiView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> tuple[BaseRenderer, str]:
        # Image loaders send "Accept: image/*", which the JSON renderer of errors would answer with 406.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(operation_id="getPhoto", responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, key: UUID) -> FileResponse:
        """Return the JPEG, or 410 `photo_expired` after the retention period."""
        return build_photo_response(Photo.objects.get(id=key, complex=self.staff.complex_id))
