from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' blob:; object-src 'none'; "
    "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)


def add_portal_headers(get_response: Handler) -> Handler:
    """Keep every portal response, error pages included, free of inline code and out of caches and search engines."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        if request.path_info.startswith("/portal/"):
            response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
            response["Cache-Control"] = "private, no-store"
            response["X-Robots-Tag"] = "noindex"
        return response

    return handle_request
