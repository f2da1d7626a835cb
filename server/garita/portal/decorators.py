from collections.abc import Callable
from functools import wraps

from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import redirect, render
from django.utils import timezone, translation

from garita.portal.selectors import find_active_resident

View = Callable[..., HttpResponseBase]


def resident_required(plan_flag: str | None = None) -> Callable[[View], View]:
    """Call the view as `view(request, resident)`, in the resident's language and the complex's time zone.

    The complex must be active and, if `plan_flag` is given, have that feature in its plan.
    """

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view(request: HttpRequest, **kwargs: object) -> HttpResponseBase:
            resident = find_active_resident(request.user)
            if resident is None:
                return redirect("portal:sign-in")
            complex = resident.unit.complex
            translation.activate(resident.get_language(complex))
            if complex.is_paused:
                return render(request, "portal/paused.html", {"complex": complex}, status=403)
            if plan_flag and not getattr(complex, plan_flag):
                return render(request, "portal/feature_disabled.html", {"complex": complex}, status=403)
            with timezone.override(complex.zone_info):
                return view(request, resident, **kwargs)

        return call_view

    return decorate_view
