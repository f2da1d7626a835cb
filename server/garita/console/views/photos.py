from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404

from garita.console.scope import ConsoleRequest
from garita.media.services import build_photo_response


def serve_photo(request: ConsoleRequest, photo_id: UUID) -> FileResponse:
    return build_photo_response(get_object_or_404(request.complex.photos.exclude(file=""), id=photo_id))
