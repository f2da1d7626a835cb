from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from garita.accounts.api import StaffApiView
from garita.parcels.models import Parcel
from garita.visits.models import Visit


class SummarySerializer(serializers.Serializer[object]):
    active_visit_count = serializers.IntegerField(help_text="Open visits of visitors and suppliers.")
    pending_parcel_count = serializers.IntegerField()


class SummaryView(StaffApiView):
    @extend_schema(operation_id="getSummary", responses=SummarySerializer)
    def get(self, request: Request) -> Response:
        """Return the counts of the Home screen. A feature outside the plan counts 0."""
        complex = self.staff.complex
        open_visits = Visit.objects.filter_listed_for(self.staff).filter(status=Visit.Status.OPEN)
        active_visits = open_visits.exclude(person_type=Visit.PersonType.RESIDENT)
        pending_parcels = complex.parcels.filter(status=Parcel.Status.PENDING)
        counts = {
            "active_visit_count": active_visits.count() if complex.plan_access else 0,
            "pending_parcel_count": pending_parcels.count() if complex.plan_parcels else 0,
        }
        return Response(counts)
