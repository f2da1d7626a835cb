from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from garita.accounts.api import StaffApiView
from garita.accounts.authentication import create_access_token
from garita.accounts.models import StaffSession
from garita.accounts.serializers import ConfigSerializer, CredentialsSerializer, LoginSerializer
from garita.accounts.services import start_staff_session


class LoginView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(operation_id="login", request=CredentialsSerializer, responses=LoginSerializer)
    def post(self, request: Request) -> Response:
        """Start a session of 30 days. Ten failures lock the account at that address for 15 minutes."""
        credentials = CredentialsSerializer(data=request.data)
        credentials.is_valid(raise_exception=True)
        # django-axes marks a lockout on the request that its middleware sees, not on the wrapper.
        session = start_staff_session(request=request._request, **credentials.validated_data)
        login = {
            "token": create_access_token(session),
            "session_id": session.id,
            "staff": session.staff,
            "server_time": timezone.now(),
        }
        return Response(LoginSerializer(login).data)


class LogoutView(StaffApiView):
    is_available_while_paused = True

    @extend_schema(operation_id="logout", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """End this session and close its socket."""
        StaffSession.objects.filter(id=self.session.id).end()
        return Response(status=status.HTTP_204_NO_CONTENT)


class ConfigView(StaffApiView):
    is_available_while_paused = True
    serializer_class = ConfigSerializer

    @extend_schema(operation_id="getConfig")
    def get(self, request: Request) -> Response:
        """Return the staff profile and the settings of the complex."""
        return Response(self.get_serializer({"staff": self.staff, "server_time": timezone.now()}).data)
