"""Schemathesis sends generated requests to every operation, and checks each response against the OpenAPI schema."""

from datetime import timedelta
from urllib.parse import urlsplit

import httpx
import pytest
import schemathesis
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.renderers import OpenApiJsonRenderer
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from garita.accounts.authentication import create_access_token
from tests.factories import StaffSessionFactory
from tests.routes import ROUTE_CASES, parametrize_cases, send_request

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
document = OpenApiJsonRenderer().render(SchemaGenerator().get_schema(public=True)).decode()
schema = schemathesis.openapi.from_file(document, config=config)
schema.app = get_wsgi_application()


@pytest.fixture
def keep_test_transaction():
    """The WSGI handler closes the connection after each request, which would end the test's transaction."""
    for signal in (signals.request_started, signals.request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (signals.request_started, signals.request_finished):
        signal.connect(close_old_connections)


@schema.parametrize()
@settings(max_examples=25, suppress_health_check=list(HealthCheck))
@pytest.mark.usefixtures("keep_test_transaction")
def test_generated_request_gets_a_documented_response(case, administrator):
    token = create_access_token(StaffSessionFactory(staff=administrator))

    with transaction.atomic():
        case.call_and_validate(headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)
        transaction.set_rollback(True)


@parametrize_cases(ROUTE_CASES)
def test_successful_response_matches_the_schema(case, administrator, administrator_client):
    request = case.build_request(administrator)
    operation = schema.find_operation_by_path(case.method, urlsplit(request.path).path)

    response = send_request(administrator_client, case, request)

    http_response = httpx.Response(
        response.status_code,
        headers=dict(response.headers),
        content=response.getvalue(),
        request=httpx.Request(case.method, f"http://testserver{request.path}"),
    )
    http_response.elapsed = timedelta()
    assert str(response.status_code) in operation.definition.raw["responses"]
    operation.validate_response(http_response)
