from uuid import UUID

from django.http import FileResponse, Http404
from django.shortcuts import get_object_or_404

from garita.console.scope import ConsoleRequest, has_current_complex
from garita.media.services import build_photo_response


def serve_photo(request: ConsoleRequest, photo_id: UUID) -> FileResponse:
    if not has_current_complex(request):
        raise Http404
    return build_photo_response(get_object_or_404(request.complex.photos.exclude(file=""), id=photo_id))
