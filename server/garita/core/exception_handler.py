"""Maps every expected exception to the body `{code, message, fields?}`."""

import logging
from typing import Any

from django import db
from django.core import exceptions as django_exceptions
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error

from garita.core import errors

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
    return Response(error.get_body(), status=error.status_code, headers=headers)


def convert_exception(exception: Exception) -> errors.ApiError | None:
    """Return the ApiError that stands for `exception`, or None if `exception` is a server fault."""
    match exception:
        case errors.ApiError():
            return exception
        case exceptions.ValidationError() | django_exceptions.ValidationError():
            details = as_serializer_error(exception)
            return errors.InvalidInputError({name: flatten_messages(detail) for name, detail in details.items()})
        case exceptions.ParseError() | django_exceptions.TooManyFieldsSent() | django_exceptions.TooManyFilesSent():
            return errors.MalformedRequestError()
        case db.DataError():
            # Python accepts some values that PostgreSQL does not, such as the UTC offset +23:00.
            return errors.MalformedRequestError()
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return errors.NotAuthenticatedError()
        case exceptions.PermissionDenied() | django_exceptions.PermissionDenied():
            return errors.PermissionDeniedError()
        case exceptions.NotFound() | Http404() | django_exceptions.ObjectDoesNotExist():
            return errors.NotFoundError()
        case django_exceptions.RequestDataTooBig():
            return errors.PayloadTooLargeError()
        case db.OperationalError() | db.InterfaceError():
            # The app retries a queued record after any number of 503s, but sets it aside after five 500s.
            logger.error("PostgreSQL is unavailable: %s", exception)
            return errors.ServiceUnavailableError()
        case exceptions.APIException():
            error = errors.ApiError(str(exception.detail))
            error.status_code = exception.status_code
            error.code = exception.default_code
            return error
    return None


def flatten_messages(detail: object) -> list[str]:
    """Return the messages of one field, including those of its nested fields and list items."""
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        return [message for item in detail for message in flatten_messages(item)]
    return [str(detail)]
