from io import BytesIO
from math import ceil

from django.core.files import File
from django.utils.translation import gettext_lazy as _
from PIL import Image, ImageOps

from garita.core.errors import PayloadTooLargeError
from garita.media.errors import InvalidImageError

MAX_PHOTO_BYTES = 8 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_SIDE_PIXELS = 1600
JPEG_QUALITY = 70


class PhotoTooLargeError(PayloadTooLargeError):
    message = _("A photo can have up to 8 MB and 25 megapixels.")


def normalize_jpeg(file: "File[bytes]") -> bytes:
    """Re-encode `file` upright, at most MAX_SIDE_PIXELS on its longer side, and without metadata."""
    if file.size > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError
    try:
        image = decode_jpeg(file)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except Exception as error:
        # Pillow reports damaged pixel data and damaged EXIF data with many unrelated exception types.
        raise InvalidImageError from error
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def decode_jpeg(file: "File[bytes]") -> Image.Image:
    with Image.open(file, formats=["JPEG"]) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # Decoding at a reduced scale keeps a full-size bitmap out of memory.
        scale = MAX_SIDE_PIXELS / max(image.size)
        image.draft("RGB", (ceil(image.width * scale), ceil(image.height * scale)))
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGB")
