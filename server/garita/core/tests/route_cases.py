from tests.support import ApiRequest, RouteCase

ROUTE_CASES = [RouteCase("GET", "health", lambda staff: ApiRequest("/health"), max_queries=1, is_public=True)]
