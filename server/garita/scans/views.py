from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from garita.accounts.api import StaffApiView
from garita.scans.serializers import ScanResultSerializer, TokenSerializer
from garita.scans.services import look_up_token


class ScanView(StaffApiView):
    plan_flags = ("plan_access", "plan_parcels")
    serializer_class = ScanResultSerializer

    @extend_schema(operation_id="scanToken", request=TokenSerializer, responses={200: ScanResultSerializer})
    def post(self, request: Request) -> Response:
        """Look up a scanned token, changing nothing. It is a POST to keep tokens out of URLs and access logs."""
        token = self.validate_body(TokenSerializer)["token"]
        return Response(self.get_serializer(look_up_token(token=token, complex=self.staff.complex)).data)
