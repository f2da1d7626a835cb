from tests.factories import ResidentFactory, UserFactory
from tests.support import ApiRequest, RouteCase


def build_directory_request(staff):
    for _ in range(3):
        ResidentFactory(unit__complex=staff.complex, user=UserFactory())
    return ApiRequest("/directory")


ROUTE_CASES = [RouteCase("GET", "directory", build_directory_request, max_queries=4)]
