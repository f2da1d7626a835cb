from collections.abc import Collection
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.http import FileResponse
from django.utils.translation import gettext as _

from garita.accounts.models import User
from garita.accounts.replay import Authorship
from garita.complexes.models import Complex
from garita.core.errors import ApiError
from garita.media.errors import PhotoExpiredError
from garita.media.images import normalize_jpeg
from garita.media.models import Photo


def store_photo(*, complex: Complex, uploaded_by: User, file: "File[bytes]") -> Photo:
    """Store the JPEG `file` in normalized form. Raises InvalidImageError or PhotoTooLargeError."""
    content = ContentFile(normalize_jpeg(file), name="photo.jpg")
    return Photo.objects.create(complex=complex, uploaded_by=uploaded_by, file=content)


def find_record_photos(*, keys: Collection[UUID], authorship: Authorship, field: str) -> dict[UUID, Photo]:
    """Return the complex's photos by key. An unknown key is an error at `field`, but a replay only loses that photo."""
    photos = Photo.objects.filter(complex=authorship.sender.complex_id).in_bulk(keys)
    if set(keys) != set(photos) and not authorship.is_replay:
        raise ApiError(_("A photo was not found. Take it again."), field=field)
    return photos


def build_photo_response(photo: Photo) -> FileResponse:
    """Stream `photo` to a client that the caller has authorized. Raises PhotoExpiredError."""
    if photo.is_expired:
        raise PhotoExpiredError
    response = FileResponse(photo.file.open("rb"), content_type="image/jpeg")
    # Photos show identity documents, so no proxy or device may keep a copy.
    response["Cache-Control"] = "private, no-store"
    response.block_size = 256 * 1024
    return response
