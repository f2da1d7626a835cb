from django.utils.translation import gettext_lazy as _

from garita.core.errors import ApiError


class ComplexPausedError(ApiError):
    status_code = 403
    code = "complex_paused"
    message = _("The service is paused.")


class ResidentNotInUnitError(ApiError):
    message = _("This resident does not live in this unit.")
    field = "resident_id"
    conflict_code = "resident_moved_out"
