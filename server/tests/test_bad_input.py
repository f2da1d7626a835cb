import json

import pytest

from tests.routes import ROUTE_CASES, filter_writes, parametrize_cases

JSON_ROUTE_CASES = [case for case in filter_writes(ROUTE_CASES) if case.route not in ("auth/logout", "media")]

# No field of the API accepts any of these.
INVALID_VALUES = [[[1]], 1.5, "a\x00b", "\ud800", "x" * 5000]


def send_raw_body(client, case, path, content, content_type="application/json"):
    return client.generic(case.method, path, content, content_type=content_type)


@parametrize_cases(JSON_ROUTE_CASES)
def test_invalid_value_gets_an_error_at_its_field(case, administrator, administrator_client):
    request = case.build_request(administrator)

    for field_name in request.body or {}:
        for value in INVALID_VALUES:
            content = json.dumps({**request.body, field_name: value}, default=str)
            response = send_raw_body(administrator_client, case, request.path, content)
            assert response.status_code == 400, (field_name, value)
            assert field_name in response.json()["fields"]


@parametrize_cases(JSON_ROUTE_CASES)
@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        pytest.param(b'{"id":', 400, "validation_error", id="truncated"),
        pytest.param(b"\xff\xfe", 400, "validation_error", id="not UTF-8"),
        pytest.param(b"[]", 400, "validation_error", id="array"),
        pytest.param(b"[" * 30_000 + b"]" * 30_000, 400, "validation_error", id="deeply nested"),
        pytest.param(b" " * 70_000 + b"{}", 413, "payload_too_large", id="oversized"),
    ],
)
def test_malformed_body_is_refused(case, content, expected_status, expected_code, administrator, administrator_client):
    response = send_raw_body(administrator_client, case, case.build_request(administrator).path, content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


@pytest.mark.parametrize(
    ("path", "field_name"),
    [
        ("/visits?q=%00", "q"),
        ("/visits?q=" + "a" * 101, "q"),
        ("/visits?type=courier", "type"),
        ("/visits?from=yesterday", "from"),
        ("/visits?gateId=7", "gateId"),
        ("/passes?since=noon", "since"),
    ],
)
def test_invalid_query_parameter_gets_an_error_at_its_field(guard_client, path, field_name):
    response = guard_client.get(path)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == [field_name]


@pytest.mark.parametrize("path", ["/visits?from=0001-01-01&to=9999-12-31", "/passes?since=0001-01-01T00:00:00Z"])
def test_extreme_dates_are_accepted(guard_client, path):
    assert guard_client.get(path).status_code == 200


def test_utc_offset_outside_the_range_of_postgresql_is_refused(guard_client):
    assert guard_client.get("/passes", {"since": "2027-07-10T00:00:00+23:00"}).status_code == 400


@pytest.mark.parametrize("cursor", ["bz14", "cD1ub3QtYS1kYXRl", "cD0lMDA="])
def test_forged_cursor_is_refused(guard_client, cursor):
    response = guard_client.get("/visits", {"cursor": cursor})

    assert response.json()["code"] in ("validation_error", "not_found")


@pytest.mark.parametrize("path", ["/visits/not-a-uuid", "/visits/", "/unknown"])
def test_unknown_path_gets_the_error_body(guard_client, path):
    response = guard_client.post(path)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_unsupported_method_gets_the_error_body(guard_client):
    response = guard_client.delete("/visits")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")
