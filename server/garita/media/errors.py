from django.utils.translation import gettext_lazy as _

from garita.core.errors import ApiError


class InvalidImageError(ApiError):
    code = "invalid_image"
    message = _("This file is not a JPEG photo.")


class PhotoExpiredError(ApiError):
    status_code = 410
    code = "photo_expired"
    message = _("This photo has expired.")
