from typing import Any

from django.db.models import Q
from django.utils.translation import gettext_lazy as _

from garita.console.admin.columns import build_status_column, build_time_column
from garita.console.admin.records import ExportableRecordAdmin
from garita.console.conditions import IS_GUEST_INSIDE
from garita.console.filters import ConditionFilter, ConflictFilter, FromDateFilter, GateFilter, Options, ToDateFilter
from garita.console.scope import ConsoleRequest
from garita.visits.models import Visit


class VisitStatusFilter(ConditionFilter):
    title = _("status")
    parameter_name = "state"

    def get_options(self, request: ConsoleRequest) -> Options:
        return {
            "guests_inside": (_("Visitors and suppliers inside"), IS_GUEST_INSIDE),
            "open": (_("Everybody inside"), Q(status=Visit.Status.OPEN)),
            "closed": (Visit.Status.CLOSED.label, Q(status=Visit.Status.CLOSED)),
        }


class PersonTypeFilter(ConditionFilter):
    title = _("type")
    parameter_name = "type"

    def get_options(self, request: ConsoleRequest) -> Options:
        return {value: (label, Q(person_type=value)) for value, label in Visit.PersonType.choices}


class VisitGateFilter(GateFilter):
    def build_condition(self, gate_id: object) -> Q:
        return Q(entry_gate=gate_id) | Q(exit_gate=gate_id)


class VisitAdmin(ExportableRecordAdmin):
    icon = "login"
    empty_message = _("Entries appear here as guards log them in the app.")
    time_field = "entry_at"
    ordering = ["-entry_at", "-id"]
    list_display = ["name", "person_type", "unit", "plate", "get_entry_time", "get_exit_time", "render_status"]
    list_select_related = ["unit"]
    list_filter = [FromDateFilter, ToDateFilter, VisitStatusFilter, PersonTypeFilter, VisitGateFilter, ConflictFilter]
    search_fields = ["search_text"]
    search_help_text = _("Name, unit or plate")
    change_form_template = "console/details/visit.html"
    fields = ["name", "render_status", "person_type", "unit", "company", "plate", "guest_pass", "note"]
    export_columns = {
        "entry_at": _("Entry"),
        "exit_at": _("Exit"),
        "name": _("Name"),
        "person_type": _("Type"),
        "unit__label": _("Unit"),
        "company": _("Company"),
        "plate": _("Plate"),
        "status": _("Status"),
        "entry_gate__name": _("Entry gate"),
        "entry_staff__name": _("Entry logged by"),
        "exit_gate__name": _("Exit gate"),
        "exit_staff__name": _("Exit logged by"),
        "note": _("Note"),
        "missing_photos": _("Missing photos"),
        "conflict_codes": _("Offline conflicts"),
    }

    get_entry_time = build_time_column("entry_at", _("Entry"))
    get_exit_time = build_time_column("exit_at", _("Exit"))
    render_status = build_status_column({Visit.Status.OPEN: "access"})

    def get_detail_context(self, instance: Visit) -> dict[str, Any]:
        photos = instance.get_photos()
        photo_slots = [
            (label, photos.get(photo_type), photo_type in instance.missing_photos)
            for photo_type, label in Visit.PhotoType.choices
        ]
        return {"photo_slots": photo_slots}
