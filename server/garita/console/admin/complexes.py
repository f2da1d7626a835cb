from typing import Any

from django.db.models import QuerySet, URLField
from django.http import HttpResponse
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.decorators import method_decorator
from django.utils.html import format_html
from django.utils.text import capfirst
from django.utils.translation import gettext_lazy as _
from django.views.decorators.http import require_POST
from unfold.decorators import display

from garita.accounts.models import Staff
from garita.complexes.models import Complex
from garita.console.admin.base import ConsoleAdmin
from garita.console.admin.columns import render_pill
from garita.console.admin.dialogs import close_dialog, dialog_action
from garita.console.forms.complexes import ComplexForm, NewComplexForm, PauseForm
from garita.console.scope import ConsoleRequest, select_complex
from garita.console.services import invite_staff
from garita.core.events import publish_data_changed

PROFILE_FIELDS = ["name", "time_zone", "country", "language"]
PBX_FIELDS = ["pbx_url", "pbx_username", "pbx_password", "pbx_trunk", "pbx_caller_id"]
PLAN_FIELDSET = (_("Plan"), {"fields": Complex.PLAN_FIELDS})
PROCEDURE_FIELDSETS = [
    (
        _("Photos that guards must take"),
        {
            "fields": Complex.PHOTO_RULE_FIELDS,
            "description": _("Vehicle and plate photos apply only to entries with a plate."),
        },
    ),
    (_("Photo storage and app version"), {"fields": ["photo_retention_days", "min_app_version"]}),
]
CREATION_FIELDSETS = [
    (None, {"fields": PROFILE_FIELDS}),
    (_("Gatehouse"), {"fields": ["gate_name", "admin_name", "admin_email"]}),
    PLAN_FIELDSET,
]
ADMIN_FIELDSETS = [(None, {"fields": ["name", "get_plan", "time_zone", "language"]}), *PROCEDURE_FIELDSETS]
OPERATOR_FIELDSETS = [
    (None, {"fields": PROFILE_FIELDS}),
    PLAN_FIELDSET,
    *PROCEDURE_FIELDSETS,
    (_("Phone system"), {"fields": PBX_FIELDS}),
]


class ComplexAdmin(ConsoleAdmin):
    """The operator's list of complexes, and the settings page of each."""

    complex_lookup = "id"
    icon = "domain"
    empty_message = _("Add the first complex, with its gate and its administrator.")
    list_display = ["name", "render_status", "get_plan", "render_open_button"]
    search_fields = ["name"]
    search_help_text = _("Name")
    ordering = ["name"]
    formfield_overrides = {URLField: {"assume_scheme": "https"}}
    actions_detail = ["pause_service", "resume_service"]
    change_form_outer_before_template = "console/_paused_banner.html"

    def filter_accessible(self, request: ConsoleRequest, queryset: QuerySet[Complex]) -> QuerySet[Complex]:
        return queryset if request.user.is_superuser else super().filter_accessible(request, queryset)

    def has_view_permission(self, request: ConsoleRequest, obj: Complex | None = None) -> bool:
        return request.user.is_staff

    def has_add_permission(self, request: ConsoleRequest) -> bool:
        return request.user.is_superuser

    def has_pause_permission(self, request: ConsoleRequest, object_id: str) -> bool:
        return not self.has_resume_permission(request, object_id)

    def has_resume_permission(self, request: ConsoleRequest, object_id: str) -> bool:
        return bool(self.get_object_or_404(request, object_id).is_paused)

    def changelist_view(self, request: ConsoleRequest, extra_context: Any = None) -> Any:
        if not request.user.is_superuser:
            return redirect("admin:complexes_complex_change", request.complex.id)
        return super().changelist_view(request, extra_context)

    def get_custom_urls(self) -> list[tuple[str, str, Any]]:
        return [("<uuid:object_id>/open/", "complexes_complex_open", self.open_complex)]

    def get_form(self, request: ConsoleRequest, obj: Complex | None = None, **kwargs: Any) -> Any:
        return super().get_form(request, obj, form=ComplexForm if obj else NewComplexForm, **kwargs)

    def get_fieldsets(self, request: ConsoleRequest, obj: Complex | None = None) -> Any:
        if obj is None:
            return CREATION_FIELDSETS
        return OPERATOR_FIELDSETS if request.user.is_superuser else ADMIN_FIELDSETS

    def get_readonly_fields(self, request: ConsoleRequest, obj: Complex | None = None) -> list[str]:
        return [] if request.user.is_superuser else ["name", "get_plan", "time_zone"]

    def save_model(self, request: ConsoleRequest, obj: Complex, form: ComplexForm, change: bool) -> None:
        obj.save()
        if not change:
            gate = obj.gates.create(name=form.cleaned_data["gate_name"])
            first_admin = Staff(complex=obj, gate=gate, name=form.cleaned_data["admin_name"], role=Staff.Role.ADMIN)
            invite_staff(staff=first_admin, email=form.cleaned_data["admin_email"])
            select_complex(request, obj)
        elif set(PBX_FIELDS) & set(form.changed_data):
            # The directory lists each resident's available channels.
            publish_data_changed(obj.id, "directory")

    @display(description=_("Status"))
    def render_status(self, complex: Complex) -> str:
        return render_pill(complex.get_status_display(), "warning" if complex.is_paused else "success")

    @display(description=_("Plan"))
    def get_plan(self, complex: Complex) -> str:
        features = [self.opts.get_field(name).verbose_name for name in Complex.PLAN_FIELDS if getattr(complex, name)]
        return str(capfirst(", ".join(map(str, features))))

    @display(description=_("Console"))
    def render_open_button(self, complex: Complex) -> str:
        url = reverse("admin:complexes_complex_open", args=[complex.id])
        return format_html('<button class="console-button" formaction="{}">{}</button>', url, _("Manage"))

    @method_decorator(require_POST)
    def open_complex(self, request: ConsoleRequest, object_id: str, model_admin: "ComplexAdmin") -> HttpResponse:
        select_complex(request, self.get_object_or_404(request, object_id))
        return redirect("admin:index")

    @dialog_action(
        _("Pause service"),
        icon="pause_circle",
        explanation=_("The app stops at every gate within seconds. Unsaved forms stay on the devices."),
        permission="pause",
        form_class=PauseForm,
    )
    def pause_service(self, request: ConsoleRequest, form: PauseForm, object_id: str) -> HttpResponse:
        save_status(self.get_object_or_404(request, object_id), Complex.Status.PAUSED, form.cleaned_data["reason"])
        return close_dialog(request, _("Every gate was told about the pause."))

    @dialog_action(
        _("Resume service"),
        icon="play_circle",
        explanation=_("The app works again at every gate within seconds."),
        permission="resume",
    )
    def resume_service(self, request: ConsoleRequest, form: Any, object_id: str) -> HttpResponse:
        save_status(self.get_object_or_404(request, object_id), Complex.Status.ACTIVE, pause_reason="")
        return close_dialog(request, _("The service is running again."))


def save_status(complex: Complex, status: Complex.Status, pause_reason: str) -> None:
    complex.status = status
    complex.pause_reason = pause_reason
    complex.save(update_fields=["status", "pause_reason"])
