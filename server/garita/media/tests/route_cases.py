from tests.factories import PhotoFactory, build_jpeg_file
from tests.support import ApiRequest, RouteCase


def build_upload_request(staff):
    return ApiRequest("/media", {"file": build_jpeg_file()}, format="multipart")


def build_download_request(staff):
    return ApiRequest(f"/media/{PhotoFactory(complex=staff.complex).id}")


ROUTE_CASES = [
    RouteCase("POST", "media", build_upload_request, max_queries=2),
    RouteCase("GET", "media/<uuid:key>", build_download_request, max_queries=2),
]
