"""The base view and the related field that every staff endpoint builds on."""

from collections.abc import Mapping
from typing import Any, cast

from django.db.models import QuerySet
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request

from garita.accounts.models import Staff, StaffSession
from garita.core.fields import UuidField


class StaffApiView(GenericAPIView[Any]):
    # Names of Complex plan fields. The endpoint is available if any of them is set, or if none is listed.
    plan_flags: tuple[str, ...] = ()
    # Lets a POST with replayMetadata past the plan check. The service then records the conflict.
    accepts_replay = False
    is_available_while_paused = False

    @property
    def session(self) -> StaffSession:
        return cast(StaffSession, self.request.auth)

    @property
    def staff(self) -> Staff:
        return self.session.staff

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if not self.is_available_while_paused:
            self.staff.complex.require_active()
        if self.plan_flags and not (self.accepts_replay and is_replay_request(request)):
            self.staff.complex.require_feature(*self.plan_flags)

    def validate_body(self, serializer_class: type[serializers.Serializer[Any]]) -> dict[str, Any]:
        serializer = serializer_class(data=self.request.data, context=self.get_serializer_context())
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


def is_replay_request(request: Request) -> bool:
    return request.method == "POST" and isinstance(request.data, dict) and bool(request.data.get("replay_metadata"))


def get_context_staff(context: Mapping[str, Any]) -> Staff:
    """Return the signed-in staff member from a serializer's `context`."""
    return cast(StaffSession, context["request"].auth).staff


class ComplexRelatedField(serializers.PrimaryKeyRelatedField[Any]):
    """Resolves an id within the signed-in staff member's complex. `complex_lookup` leads from the model to Complex."""

    default_error_messages = {"does_not_exist": _("This record was not found.")}

    def __init__(self, *, complex_lookup: str = "complex", **kwargs: Any) -> None:
        self.complex_lookup = complex_lookup
        super().__init__(pk_field=UuidField(), **kwargs)

    def get_queryset(self) -> QuerySet[Any]:
        records = cast(QuerySet[Any], super().get_queryset())
        return records.filter(**{self.complex_lookup: get_context_staff(self.context).complex_id})
