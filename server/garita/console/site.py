from collections.abc import Callable
from functools import wraps
from typing import Any

from django.core.exceptions import BadRequest, ValidationError
from django.http import HttpResponseBase
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from unfold.sites import UnfoldAdminSite

from garita.console.dashboard import build_dashboard_context
from garita.console.forms.accounts import SignInForm
from garita.console.scope import ConsoleRequest, find_current_complex, has_current_complex
from garita.console.views.photos import serve_photo

View = Callable[..., HttpResponseBase]


class ConsoleSite(UnfoldAdminSite):
    index_title = _("Dashboard")
    index_template = "console/dashboard.html"
    login_form = SignInForm
    login_template = "console/accounts/sign_in.html"
    empty_value_display = "—"

    def admin_view(self, view: View, cacheable: bool = False) -> Any:
        """Run `view` with `request.complex` set, in the time zone of that complex."""

        @wraps(view)
        def run_in_complex(request: ConsoleRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
            complex = find_current_complex(request)
            if complex is None:
                return view(request, *args, **kwargs)
            request.complex = complex
            try:
                with timezone.override(complex.zone_info):
                    response = view(request, *args, **kwargs)
                    return response.render() if isinstance(response, TemplateResponse) else response
            except ValidationError as error:
                # Django's actions and autocomplete widget filter by the request's ids without validating them as UUIDs.
                raise BadRequest(error) from error

        return super().admin_view(run_in_complex, cacheable)

    def extra_urls(self) -> list[URLPattern]:
        return [path("photos/<uuid:photo_id>/", self.admin_view(serve_photo), name="photo")]

    def index(self, request: ConsoleRequest) -> Any:
        if not has_current_complex(request):
            return redirect("admin:complexes_complex_changelist")
        return super().index(request, build_dashboard_context(request.complex))

    def app_index(self, request: ConsoleRequest, app_label: str) -> HttpResponseBase:
        """Redirect to the dashboard: the sidebar groups pages by task, not by Django app."""
        return redirect("admin:index")


site = ConsoleSite()
