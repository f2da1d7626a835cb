from garita.calls.tests.factories import CallFactory, ReachableResidentFactory
from tests.factories import StaffSessionFactory
from tests.support import ApiRequest, RouteCase


def create_call(staff, **fields):
    return CallFactory(resident__unit__complex=staff.complex, staff_session=StaffSessionFactory(staff=staff), **fields)


def build_list_request(staff):
    for _ in range(3):
        create_call(staff)
    return ApiRequest("/calls")


def build_start_request(staff):
    resident = ReachableResidentFactory(unit__complex=staff.complex)
    return ApiRequest("/calls", {"residentId": str(resident.id), "channel": "app"})


def build_detail_request(staff):
    return ApiRequest(f"/calls/{create_call(staff).id}")


def build_end_request(staff):
    return ApiRequest(f"/calls/{create_call(staff, status='ringing').id}/end", {"outcome": "no_answer"})


ROUTE_CASES = [
    RouteCase("GET", "calls", build_list_request, max_queries=2),
    RouteCase("POST", "calls", build_start_request, max_queries=5),
    RouteCase("GET", "calls/<uuid:id>", build_detail_request, max_queries=2),
    RouteCase("POST", "calls/<uuid:id>/end", build_end_request, max_queries=4),
]
