from django.utils.translation import gettext_lazy as _

from garita.core.errors import ApiError, PermissionDeniedError

MESSAGES_BY_PHOTO_TYPE = {
    "id": _("ID photo required"),
    "vehicle": _("Vehicle photo required"),
    "plate": _("Plate photo required"),
}


class PhotoRequiredError(ApiError):
    code = "photo_required"
    field = "photo_keys"

    def __init__(self, photo_type: str) -> None:
        super().__init__(MESSAGES_BY_PHOTO_TYPE[photo_type])


class PassNotOfUnitError(ApiError):
    message = _("This pass is not for this unit.")
    field = "pass_id"


class VisitClosedError(ApiError):
    status_code = 409
    code = "visit_closed"
    message = _("This visit is already closed")


class ExitNotAllowedError(PermissionDeniedError):
    message = _("Only the guard who logged this entry or an administrator can close it.")
