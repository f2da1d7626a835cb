from django.urls import include, path, re_path
from django.views.generic import RedirectView

from garita.core.views import HealthView, respond_not_found

urlpatterns = [
    path("", include("garita.scans.urls")),
    path("", include("garita.visits.urls")),
    path("", include("garita.accounts.urls")),
    path("", include("garita.summary.urls")),
    path("", include("garita.directory.urls")),
    path("", include("garita.passes.urls")),
    path("", include("garita.media.urls")),
    path("", include("garita.parcels.urls")),
    path("", include("garita.chat.urls")),
    path("", include("garita.calls.urls")),
    path("", include("garita.updates.urls")),
    path("health", HealthView.as_view()),
    path("portal/", include("garita.portal.urls")),
    path("admin/", include("garita.console.urls")),
    path("", RedirectView.as_view(url="/portal/")),
    re_path(r"^(?!admin|portal)", respond_not_found),
]

handler500 = "garita.core.views.respond_server_error"
