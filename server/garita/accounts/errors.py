from django.utils.translation import gettext_lazy as _

from garita.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"
    message = _("Wrong email or password")


class AccountDisabledError(ApiError):
    status_code = 403
    code = "account_disabled"
    message = _("This account is disabled")


class NotStaffError(ApiError):
    status_code = 403
    code = "not_staff"
    message = _("This is not a staff account")
