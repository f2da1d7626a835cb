from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise


class ApiError(Exception):
    """A refusal with a `code` for the client and a `message` for the user. A subclass sets the class attributes."""

    status_code = 400
    code = "validation_error"
    message: StrOrPromise = _("Check the marked fields.")
    # The request field that the message belongs to.
    field: str | None = None
    # What a replayed record stores in its conflict codes, where `code` is too general.
    conflict_code: str | None = None

    def __init__(self, message: StrOrPromise | None = None, *, field: str | None = None) -> None:
        self.message = message or self.message
        self.field = field or self.field
        super().__init__(self.message)

    def get_body(self) -> dict[str, object]:
        body: dict[str, object] = {"code": self.code, "message": str(self.message)}
        if self.field:
            body["fields"] = {self.field: [str(self.message)]}
        return body


class InvalidInputError(ApiError):
    """A validation failure. `fields` maps each field name to its messages."""

    def __init__(self, fields: dict[str, list[str]]) -> None:
        super().__init__()
        self.fields = fields

    def get_body(self) -> dict[str, object]:
        return {**super().get_body(), "fields": self.fields}


class MalformedRequestError(ApiError):
    message = _("The request could not be read.")


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = "not_authenticated"
    message = _("Your session has ended. Sign in again.")


class PermissionDeniedError(ApiError):
    status_code = 403
    code = "permission_denied"
    message = _("You do not have permission to do this.")


class FeatureDisabledError(ApiError):
    status_code = 403
    code = "feature_disabled"
    message = _("This feature is not part of the plan.")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = _("This record was not found.")


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    message = _("This is too large to send.")


class ThrottledError(ApiError):
    status_code = 429
    code = "throttled"
    message = _("Too many attempts. Try again in 15 minutes.")


class ServerError(ApiError):
    status_code = 500
    code = "server_error"
    message = _("Something went wrong on the server. Try again.")


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = _("The server is not available. Try again in a moment.")
