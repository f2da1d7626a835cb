from django.utils.translation import gettext_lazy as _

from garita.core.errors import ApiError
from garita.passes.models import Pass

MESSAGES_BY_STATE = {
    Pass.State.REVOKED: _("This pass was revoked"),
    Pass.State.USED: _("This pass is already used"),
    Pass.State.EXPIRED: _("This pass has expired"),
    Pass.State.NOT_YET_VALID: _("This pass is not valid yet"),
}


class PassNotValidError(ApiError):
    """Has the code pass_revoked, pass_used, pass_expired or pass_not_yet_valid."""

    status_code = 409

    def __init__(self, state: Pass.State) -> None:
        super().__init__(MESSAGES_BY_STATE[state])
        self.code = f"pass_{state}"
