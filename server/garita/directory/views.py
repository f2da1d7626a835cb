from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from garita.accounts.api import StaffApiView
from garita.complexes.models import Resident
from garita.directory.serializers import DirectorySerializer


class DirectoryView(StaffApiView):
    serializer_class = DirectorySerializer

    @extend_schema(operation_id="getDirectory", responses={200: DirectorySerializer, 304: None})
    def get(self, request: Request) -> Response:
        """Return the gates, units and current residents. Answers 304 when If-None-Match has the current ETag."""
        complex = self.staff.complex
        residents = Resident.objects.filter(active=True).order_by("name", "id")
        resident_ids = ArraySubquery(residents.filter(unit=OuterRef("id")).values("id"))
        directory = {
            "gates": complex.gates.order_by("name"),
            "units": complex.units.annotate(resident_ids=resident_ids).order_by("label"),
            "residents": residents.filter(unit__complex=complex).select_related("unit", "user"),
        }
        return Response(self.get_serializer(directory).data, headers={"Cache-Control": "private, no-cache"})
