from dataclasses import replace
from uuid import UUID

import pytest
from django.urls import URLResolver, get_resolver
from rest_framework.views import APIView

from garita.accounts.models import Staff
from garita.complexes.models import Complex
from tests.factories import StaffFactory
from tests.routes import ROUTE_CASES, STAFF_ROUTE_CASES, filter_writes, parametrize_cases, read_all_rows, send_request
from tests.support import capture_queries

ROUTES_AVAILABLE_WHILE_PAUSED = {"auth/login", "auth/logout", "config", "health"}


def list_api_operations(resolver, prefix=""):
    for entry in resolver.url_patterns:
        route = f"{prefix}{entry.pattern}"
        if isinstance(entry, URLResolver):
            yield from list_api_operations(entry, route)
        elif issubclass(view_class := getattr(entry.callback, "cls", object), APIView):
            yield from ((method, route) for method in view_class().allowed_methods if method != "OPTIONS")


def build_foreign_request(case):
    """Return a request that succeeds in a new complex, and that complex's rows."""
    existing_rows = read_all_rows()
    request = case.build_request(StaffFactory(role=Staff.Role.ADMIN))
    return request, {key: row for key, row in read_all_rows().items() if key not in existing_rows}


def assert_isolated(response, foreign_rows):
    """Assert that `foreign_rows` are unchanged, and that neither `response` nor any other row refers to them."""
    rows = read_all_rows()
    assert {key: rows.get(key) for key in foreign_rows} == foreign_rows
    visible_text = repr([response.getvalue(), *(row for key, row in rows.items() if key not in foreign_rows)])
    assert [key for key in foreign_rows if isinstance(key[1], UUID) and str(key[1]) in visible_text] == []


def test_route_table_lists_every_operation():
    assert {(case.method, case.route) for case in ROUTE_CASES} == set(list_api_operations(get_resolver()))


@parametrize_cases(ROUTE_CASES)
def test_route_succeeds_within_its_query_ceiling(case, administrator, administrator_client):
    request = case.build_request(administrator)

    with capture_queries() as queries:
        response = send_request(administrator_client, case, request)

    assert response.status_code in (200, 201, 204), response.getvalue()
    assert len(queries) <= case.max_queries, "\n".join(queries)


@parametrize_cases(STAFF_ROUTE_CASES)
@pytest.mark.parametrize("authorization", ["", "Bearer not-a-token"])
def test_route_refuses_a_request_without_a_valid_token(case, authorization, administrator, anonymous_client):
    anonymous_client.credentials(HTTP_AUTHORIZATION=authorization)

    response = send_request(anonymous_client, case, case.build_request(administrator))

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@parametrize_cases(ROUTE_CASES)
def test_pause_blocks_every_route_but_sign_in_and_config(case, administrator, administrator_client):
    request = case.build_request(administrator)
    Complex.objects.update(status=Complex.Status.PAUSED, pause_reason="Maintenance")

    response = send_request(administrator_client, case, request)

    if case.route in ROUTES_AVAILABLE_WHILE_PAUSED:
        assert response.status_code in (200, 204)
    else:
        assert (response.status_code, response.json()) == (403, {"code": "complex_paused", "message": "Maintenance"})


@parametrize_cases(STAFF_ROUTE_CASES)
def test_route_neither_shows_nor_changes_another_complex(case, administrator_client):
    foreign_request, foreign_rows = build_foreign_request(case)

    response = send_request(administrator_client, case, foreign_request)

    assert_isolated(response, foreign_rows)


@parametrize_cases([case for case in STAFF_ROUTE_CASES if "<uuid:" in case.route])
def test_id_of_another_complex_in_the_path_is_not_found(case, administrator, administrator_client):
    own_request = case.build_request(administrator)
    foreign_request, foreign_rows = build_foreign_request(case)

    response = send_request(administrator_client, case, replace(own_request, path=foreign_request.path))

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
    assert_isolated(response, foreign_rows)


@parametrize_cases(filter_writes(STAFF_ROUTE_CASES))
def test_no_body_field_reaches_another_complex(case, administrator, administrator_client):
    foreign_request, foreign_rows = build_foreign_request(case)

    for field_name, foreign_value in (foreign_request.body or {}).items():
        own_request = case.build_request(administrator)
        mixed_request = replace(own_request, body={**own_request.body, field_name: foreign_value})
        assert_isolated(send_request(administrator_client, case, mixed_request), foreign_rows)
