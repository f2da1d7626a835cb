from typing import Any

from rest_framework.parsers import MultiPartParser

from garita.media.images import MAX_PHOTO_BYTES, PhotoTooLargeError

MULTIPART_OVERHEAD_BYTES = 4096


class PhotoUploadParser(MultiPartParser):
    """Refuses an oversized upload by its Content-Length, before it is written to a temporary file."""

    def parse(self, stream: Any, media_type: str | None = None, parser_context: Any = None) -> Any:
        if int(parser_context["request"].META["CONTENT_LENGTH"]) > MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise PhotoTooLargeError
        return super().parse(stream, media_type, parser_context)
