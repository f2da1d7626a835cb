from django.urls import include, path

from garita.console.site import site
from garita.console.views.passwords import request_password_link, set_password

urlpatterns = [
    path("password/", request_password_link, name="admin_password_reset"),
    path("password/<uuid:user_id>/", set_password, name="admin_password_set"),
    path("language/", include("django.conf.urls.i18n")),
    path("", site.urls),
]
