from django.utils.translation import gettext_lazy as _

from garita.core.errors import ApiError


class ParcelNotPendingError(ApiError):
    status_code = 409
    code = "parcel_not_pending"
    message = _("This parcel was already handed over")


class QrUnitMismatchError(ApiError):
    status_code = 409
    code = "qr_unit_mismatch"
    message = _("QR does not match this unit")


class SameRecipientError(ApiError):
    message = _("The parcel is already for this resident")
    field = "resident_id"
