from tests.support import ApiRequest, RouteCase

ROUTE_CASES = [RouteCase("GET", "summary", lambda staff: ApiRequest("/summary"), max_queries=3)]
