from datetime import datetime, timedelta
from typing import Any

from django.db.models import QuerySet, Value
from django.utils import timezone
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from garita.accounts.api import StaffApiView
from garita.core.pagination import ForwardCursorPagination
from garita.passes.models import Pass
from garita.passes.serializers import PassSerializer

# A pass that ended recently stays listed, so that an offline scan reads "expired" and not "unknown".
ENDED_PASS_LIFETIME = timedelta(days=7)
# A transaction can commit after a later one has been read, so each request reads this far back again.
LATE_COMMIT_OVERLAP = timedelta(seconds=60)


class PassFilter(filters.FilterSet):
    since = filters.IsoDateTimeFilter(method="filter_since", help_text="The serverTime of the previous first page.")

    def filter_since(self, passes: QuerySet[Pass], name: str, since: datetime) -> QuerySet[Pass]:
        return passes.filter(updated_at__gte=Value(since) - LATE_COMMIT_OVERLAP)


class PassPagination(ForwardCursorPagination):
    page_size = 1000

    def get_paginated_response(self, data: Any) -> Response:
        response = super().get_paginated_response(data)
        response.data["server_time"] = timezone.now()
        return response

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["required"].append("server_time")
        page_schema["properties"]["server_time"] = {"type": "string", "format": "date-time"}
        return page_schema


class PassListView(ListModelMixin, StaffApiView):
    plan_flags = ("plan_access", "plan_parcels")
    queryset = Pass.objects.select_related("unit", "host").defer("host__phone")
    serializer_class = PassSerializer
    filterset_class = PassFilter
    pagination_class = PassPagination
    ordering = ("-created_at", "-id")

    def get_queryset(self) -> QuerySet[Pass]:
        cutoff = timezone.now() - ENDED_PASS_LIFETIME
        return super().get_queryset().filter(complex=self.staff.complex_id, valid_to__gte=cutoff)

    @extend_schema(operation_id="listPasses")
    def get(self, request: Request) -> Response:
        """List the passes for a device's offline cache: revoked ones too, but none that ended over 7 days ago."""
        return self.list(request)
