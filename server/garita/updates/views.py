"""The server side of the Expo Updates protocol, version 1. expo-updates sends no credentials."""

from django.core.files.storage import default_storage
from django.http import FileResponse, HttpRequest, HttpResponse, HttpResponseBase
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET

from garita.core.views import respond_not_found
from garita.updates.assets import get_storage_name
from garita.updates.models import Release

PROTOCOL_HEADERS = {"expo-protocol-version": "1", "expo-sfv-version": "0"}


@require_GET
@never_cache
def serve_manifest(request: HttpRequest) -> HttpResponse:
    releases = Release.objects.filter(
        platform=request.headers.get("expo-platform", ""),
        runtime_version=request.headers.get("expo-runtime-version", ""),
    )
    release = releases.order_by("created_at").last()
    if release is None or str(release.id) == request.headers.get("expo-current-update-id", "").lower():
        return HttpResponse(status=204, headers=PROTOCOL_HEADERS)

    boundary = release.id.hex
    lines = [
        f"--{boundary}",
        'Content-Disposition: form-data; name="manifest"',
        "Content-Type: application/json",
        f'expo-signature: sig="{release.signature}", keyid="main"',
        "",
        release.manifest,
        f"--{boundary}--",
        "",
    ]
    return HttpResponse(
        "\r\n".join(lines), content_type=f"multipart/mixed; boundary={boundary}", headers=PROTOCOL_HEADERS
    )


@require_GET
def serve_asset(request: HttpRequest, digest: str) -> HttpResponseBase:
    storage_name = get_storage_name(digest)
    if not default_storage.exists(storage_name):
        return respond_not_found(request)
    return FileResponse(default_storage.open(storage_name), headers={"Cache-Control": "max-age=31536000, immutable"})
