from django.utils.translation import gettext_lazy as _

from garita.core.errors import ApiError


class ChannelUnavailableError(ApiError):
    status_code = 409
    code = "channel_unavailable"
    message = _("This resident cannot be called that way.")


class CallUnavailableError(ApiError):
    status_code = 409
    code = "call_unavailable"
    message = _("This call has ended or was answered on another device.")
