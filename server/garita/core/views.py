import redis
from django.conf import settings
from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.defaults import server_error
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from garita.core.errors import NotFoundError, ServerError

redis_client = redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUT_OPTIONS)


def is_redis_available() -> bool:
    try:
        return bool(redis_client.ping())
    except redis.RedisError:
        return False


class HealthSerializer(serializers.Serializer[object]):
    status = serializers.ChoiceField(["ok"])
    redis = serializers.BooleanField(help_text="False while live events and background jobs are unavailable.")


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = ()

    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answer 200 while PostgreSQL answers, because records can be saved without Redis."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok", "redis": is_redis_available()}, headers={"Cache-Control": "no-store"})


@csrf_exempt
def respond_not_found(request: HttpRequest) -> JsonResponse:
    return JsonResponse(NotFoundError().get_body(), status=NotFoundError.status_code)


def respond_server_error(request: HttpRequest) -> HttpResponse:
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        return server_error(request)
    return JsonResponse(ServerError().get_body(), status=ServerError.status_code)
