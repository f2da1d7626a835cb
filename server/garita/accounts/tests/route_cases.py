from tests.factories import PASSWORD
from tests.support import ApiRequest, RouteCase


def build_login_request(staff):
    return ApiRequest("/auth/login", {"email": staff.user.email, "password": PASSWORD})


ROUTE_CASES = [
    RouteCase("POST", "auth/login", build_login_request, max_queries=8, is_public=True),
    RouteCase("POST", "auth/logout", lambda staff: ApiRequest("/auth/logout"), max_queries=3),
    RouteCase("GET", "config", lambda staff: ApiRequest("/config"), max_queries=1),
]
