from typing import Any

from django.db.models import Q
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from unfold.decorators import display

from garita.console.admin.columns import build_status_column, build_time_column
from garita.console.admin.records import ExportableRecordAdmin
from garita.console.conditions import build_overdue_condition
from garita.console.filters import ConditionFilter, ConflictFilter, FromDateFilter, GateFilter, Options, ToDateFilter
from garita.console.scope import ConsoleRequest
from garita.parcels.models import Parcel


class ParcelStatusFilter(ConditionFilter):
    title = _("status")
    parameter_name = "state"

    def get_options(self, request: ConsoleRequest) -> Options:
        options: Options = {value: (label, Q(status=value)) for value, label in Parcel.Status.choices}
        return options | {"overdue": (_("Waiting over three days"), build_overdue_condition())}


class ParcelAdmin(ExportableRecordAdmin):
    icon = "deployed_code"
    empty_message = _("Parcels appear here as guards receive them in the app.")
    time_field = "received_at"
    ordering = ["-received_at", "-id"]
    list_display = [
        "resident",
        "unit",
        "courier",
        "tracking",
        "get_received_time",
        "get_delivered_time",
        "render_status",
    ]
    list_select_related = ["unit", "resident"]
    list_filter = [FromDateFilter, ToDateFilter, ParcelStatusFilter, GateFilter, ConflictFilter]
    search_fields = ["search_text"]
    search_help_text = _("Recipient, unit or tracking number")
    change_form_template = "console/details/parcel.html"
    fields = ["resident", "unit", "courier", "tracking", "count", "get_password_use", "render_status"]
    export_columns = {
        "received_at": _("Received"),
        "delivered_at": _("Handed over"),
        "resident__name": _("Recipient"),
        "unit__label": _("Unit"),
        "courier": _("Courier"),
        "tracking": _("Tracking number"),
        "count": _("Packages"),
        "courier_password_used": _("Courier password used"),
        "status": _("Status"),
        "gate__name": _("Gate"),
        "received_by__name": _("Received by"),
        "delivered_by__name": _("Handed over by"),
        "collected_by__name": _("Collected by"),
        "conflict_codes": _("Offline conflicts"),
    }

    get_received_time = build_time_column("received_at", _("Received"))
    get_delivered_time = build_time_column("delivered_at", _("Handed over"))
    render_status = build_status_column({Parcel.Status.PENDING: "warning", Parcel.Status.DELIVERED: "success"})

    def get_detail_context(self, instance: Parcel) -> dict[str, Any]:
        return {"reassignments": instance.history.select_related("from_unit", "to_unit", "to_resident", "staff")}

    @display(description=_("Courier password used"))
    def get_password_use(self, parcel: Parcel) -> StrOrPromise:
        return _("Yes") if parcel.courier_password_used else _("No")
