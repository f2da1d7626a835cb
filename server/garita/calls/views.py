from uuid import UUID

from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from garita.accounts.api import StaffApiView
from garita.calls.models import CallQuerySet, CallRecord
from garita.calls.serializers import CallSerializer, EndCallSerializer, StartCallSerializer, StartedCallSerializer
from garita.calls.services.guard import PLAN_FLAG_BY_CHANNEL, end_call, start_call


class CallFilter(filters.FilterSet):
    unit_id = filters.UUIDFilter()


class CallApiView(StaffApiView):
    plan_flags = tuple(PLAN_FLAG_BY_CHANNEL.values())
    serializer_class = CallSerializer
    # Tells the schema generator the model.
    queryset = CallRecord.objects.none()

    def get_queryset(self) -> CallQuerySet:
        return CallRecord.objects.filter(complex=self.staff.complex).select_participants()


class CallListView(ListModelMixin, CallApiView):
    filterset_class = CallFilter
    ordering = ("-started_at", "-id")

    @extend_schema(operation_id="listCalls")
    def get(self, request: Request) -> Response:
        return self.list(request)

    @extend_schema(operation_id="startCall", request=StartCallSerializer, responses={201: StartedCallSerializer})
    def post(self, request: Request) -> Response:
        call = start_call(session=self.session, **self.validate_body(StartCallSerializer))
        return Response(StartedCallSerializer(call).data, status.HTTP_201_CREATED)


class CallDetailView(CallApiView):
    @extend_schema(operation_id="getCall")
    def get(self, request: Request, id: UUID) -> Response:
        return Response(CallSerializer(self.get_queryset().get(id=id)).data)


class CallEndView(CallApiView):
    @extend_schema(operation_id="endCall", request=EndCallSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        call = end_call(call_id=id, staff=self.staff, **self.validate_body(EndCallSerializer))
        return Response(CallSerializer(call).data)
