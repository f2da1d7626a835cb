from tests.factories import PassFactory, ResidentFactory
from tests.support import ApiRequest, RouteCase


def build_list_request(staff):
    for host in ResidentFactory.create_batch(3, unit__complex=staff.complex):
        PassFactory(unit=host.unit, host=host)
    return ApiRequest("/passes")


ROUTE_CASES = [RouteCase("GET", "passes", build_list_request, max_queries=2)]
