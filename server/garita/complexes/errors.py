from django.utils.translation import gettext_lazy as _

from garita.core.errors import ApiError


class ComplexPausedError(ApiError):
    status_code = 403
    code = "complex_paused"
    message = _("The service is paused.")


class UnitDeletedError(ApiError):
    message = _("This unit was deleted. Choose another.")
    field = "unit_id"
    conflict_code = "unit_deleted"


class ResidentNotInUnitError(ApiError):
    message = _("This resident does not live in this unit.")
    field = "resident_id"
    conflict_code = "resident_moved_out"
