from datetime import timedelta
from typing import Any

from django import forms
from django.db import models
from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import redirect
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from unfold.contrib.filters.admin import RadioFilter
from unfold.decorators import display

from garita.console.admin.columns import build_time_column, render_pill
from garita.console.admin.dialogs import close_dialog, dialog_action
from garita.console.admin.records import RecordAdmin
from garita.console.forms.validators import validate_year
from garita.console.forms.widgets import DateTimeInput
from garita.console.scope import ConsoleRequest
from garita.passes.models import Pass, PassQuerySet
from garita.passes.services import create_pass, revoke_pass
from garita.portal.links import build_guest_pass_url
from garita.portal.templatetags.portal import get_pass_appearance

DEFAULT_VALIDITY = timedelta(days=1)


class ActivePassFilter(RadioFilter):
    title = _("status")
    parameter_name = "state"

    def lookups(self, request: ConsoleRequest, model_admin: Any) -> list[tuple[str, StrOrPromise]]:
        return [("active", _("Valid now or later"))]

    def queryset(self, request: ConsoleRequest, queryset: PassQuerySet) -> QuerySet[Pass]:
        return queryset.filter_active() if self.value() else queryset


class PassAdmin(RecordAdmin):
    icon = "qr_code"
    empty_message = _("Residents create passes for their guests in the portal. You can create one here too.")
    add_fieldsets = [(None, {"fields": ["guest_name", "unit", "valid_from", "valid_to", "max_uses"]})]
    fields = ["guest_name", "unit", "host", "get_valid_from", "get_valid_to", "get_uses"]
    readonly_fields = ["get_valid_from", "get_valid_to", "get_uses"]
    autocomplete_fields = ["unit"]
    formfield_overrides = {
        models.DateTimeField: {
            "form_class": forms.DateTimeField,
            "widget": DateTimeInput,
            "validators": [validate_year],
        }
    }
    change_form_template = "console/details/pass.html"
    list_display = ["guest_name", "unit", "get_valid_from", "get_valid_to", "get_uses", "render_state"]
    list_select_related = ["unit"]
    list_filter = [ActivePassFilter]
    search_fields = ["search_text"]
    search_help_text = _("Guest or unit")
    ordering = ["-valid_to", "-id"]
    actions_detail = ["revoke_pass"]

    get_valid_from = build_time_column("valid_from", _("Valid from"))
    get_valid_to = build_time_column("valid_to", _("Valid until"))

    def has_add_permission(self, request: ConsoleRequest) -> bool:
        return self.has_view_permission(request) and request.complex.plan_access

    def has_revoke_permission(self, request: ConsoleRequest, object_id: str) -> bool:
        return bool(self.get_object_or_404(request, object_id).status == "active")

    def get_changeform_initial_data(self, request: ConsoleRequest) -> dict[str, Any]:
        now = timezone.now()
        return {"valid_from": now, "valid_to": now + DEFAULT_VALIDITY}

    def get_detail_context(self, instance: Pass) -> dict[str, Any]:
        return {"guest_url": build_guest_pass_url(instance)}

    def save_model(self, request: ConsoleRequest, obj: Pass, form: Any, change: bool) -> None:
        obj.id = create_pass(host=None, **form.cleaned_data).id

    def response_post_save_add(self, request: ConsoleRequest, obj: Pass) -> HttpResponse:
        return redirect("admin:passes_pass_change", obj.id)

    @display(description=_("Entries used"))
    def get_uses(self, guest_pass: Pass) -> str:
        return _("%(count)s of %(total)s") % {"count": guest_pass.uses, "total": guest_pass.max_uses}

    @display(description=_("Status"))
    def render_state(self, guest_pass: Pass) -> str:
        appearance = get_pass_appearance(guest_pass)
        return render_pill(appearance.label, appearance.accent)

    @dialog_action(
        _("Revoke pass"),
        icon="block",
        explanation=_("The QR stops working at every gate. This cannot be undone."),
        permission="revoke",
    )
    def revoke_pass(self, request: ConsoleRequest, form: Any, object_id: str) -> HttpResponse:
        revoke_pass(guest_pass=self.get_object_or_404(request, object_id))
        return close_dialog(request, _("The pass was revoked."))
