from django.urls import include, path

from garita_dev.views import show_demo_codes

urlpatterns = [
    path("dev/codes", show_demo_codes),
    path("", include("config.urls")),
]
