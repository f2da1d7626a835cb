from django.urls import path, re_path

from garita.updates.views import serve_asset, serve_manifest

urlpatterns = [
    path("updates/manifest", serve_manifest),
    re_path(r"^updates/assets/(?P<digest>[0-9a-f]{64})$", serve_asset, name="update-asset"),
]
