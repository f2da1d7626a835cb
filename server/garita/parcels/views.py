from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from garita.accounts.api import StaffApiView
from garita.accounts.models import Staff
from garita.accounts.replay import resolve_authorship
from garita.core.errors import PermissionDeniedError
from garita.media.serializers import PhotoAttachmentSerializer
from garita.parcels.filters import ParcelFilter
from garita.parcels.models import Parcel, ParcelQuerySet
from garita.parcels.serializers import (
    ParcelDeliverySerializer,
    ParcelIntakeSerializer,
    ParcelReassignmentSerializer,
    ParcelSerializer,
)
from garita.parcels.services import attach_parcel_photo, deliver_parcel, reassign_parcel, receive_parcel


class ParcelApiView(StaffApiView):
    plan_flags: tuple[str, ...] = ("plan_parcels",)
    serializer_class = ParcelSerializer
    # The schema generator reads the model from this attribute.
    queryset = Parcel.objects.none()

    def get_queryset(self) -> ParcelQuerySet:
        return Parcel.objects.filter(complex=self.staff.complex_id).select_details()

    def build_parcel_response(self, parcel_id: UUID) -> Response:
        return Response(ParcelSerializer(self.get_queryset().get(id=parcel_id)).data)


class ParcelListView(ListModelMixin, ParcelApiView):
    accepts_replay = True
    filterset_class = ParcelFilter
    ordering = ("-received_at", "-id")

    @extend_schema(operation_id="listParcels")
    def get(self, request: Request) -> Response:
        return self.list(request)

    @extend_schema(
        operation_id="receiveParcel",
        request=ParcelIntakeSerializer,
        responses={200: ParcelSerializer, 201: ParcelSerializer},
    )
    def post(self, request: Request) -> Response:
        """Receive a parcel and notify its recipient. A repeated id returns 200 with the stored parcel."""
        fields = self.validate_body(ParcelIntakeSerializer)
        authorship = resolve_authorship(sender=self.staff, replay_metadata=fields.pop("replay_metadata", None))
        photo_key = fields.pop("photo_key", None)
        is_photo_missing = bool(fields.pop("missing_photos", []))
        parcel, is_created = receive_parcel(
            parcel=Parcel(**fields, is_photo_missing=is_photo_missing), photo_key=photo_key, authorship=authorship
        )
        return Response(ParcelSerializer(parcel).data, status.HTTP_201_CREATED if is_created else status.HTTP_200_OK)


class ParcelDetailView(ParcelApiView):
    @extend_schema(operation_id="getParcel")
    def get(self, request: Request, id: UUID) -> Response:
        return self.build_parcel_response(id)


class ParcelDeliveryView(ParcelApiView):
    @extend_schema(operation_id="deliverParcel", request=ParcelDeliverySerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Hand the parcel to a resident of its unit, identified by their QR token."""
        deliver_parcel(parcel_id=id, staff=self.staff, **self.validate_body(ParcelDeliverySerializer))
        return self.build_parcel_response(id)


class ParcelReassignmentView(ParcelApiView):
    @extend_schema(operation_id="reassignParcel", request=ParcelReassignmentSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Address a pending parcel to another resident. Requires the admin role or `parcel.reassign`."""
        if not self.staff.has_permission(Staff.Permission.PARCEL_REASSIGN):
            raise PermissionDeniedError
        reassign_parcel(parcel_id=id, staff=self.staff, **self.validate_body(ParcelReassignmentSerializer))
        return self.build_parcel_response(id)


class ParcelPhotoView(ParcelApiView):
    # A replayed parcel is stored whatever the plan, and so is its photo.
    plan_flags = ()

    @extend_schema(operation_id="attachParcelPhoto", request=PhotoAttachmentSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        """Attach a photo to a parcel that has none. Otherwise the parcel is returned unchanged."""
        attach_parcel_photo(parcel_id=id, staff=self.staff, **self.validate_body(PhotoAttachmentSerializer))
        return self.build_parcel_response(id)
