from typing import Any

from django.db.models import Prefetch, QuerySet
from django.utils.translation import gettext_lazy as _
from unfold.decorators import display

from garita.accounts.models import Staff
from garita.complexes.models import Gate, Resident, Unit
from garita.console.admin.deletable import DeletableAdmin
from garita.console.forms.directory import GateForm, UnitForm
from garita.console.matching import build_unit_key
from garita.console.scope import ConsoleRequest
from garita.console.services import delete_units


class LocationAdmin(DeletableAdmin):
    def save_model(self, request: ConsoleRequest, obj: Gate | Unit, form: Any, change: bool) -> None:
        obj.complex = request.complex
        obj.save()


class GateAdmin(LocationAdmin):
    icon = "gate"
    empty_message = _("Add each entrance that has a guard.")
    form = GateForm
    list_display = ["name", "get_staff_names"]
    ordering = ["name"]
    actions = None

    def get_queryset(self, request: ConsoleRequest) -> QuerySet[Gate]:
        active_staff = Staff.objects.filter(active=True).order_by("name")
        return super().get_queryset(request).prefetch_related(Prefetch("staff", active_staff))

    def get_fields(self, request: ConsoleRequest, obj: Gate | None = None) -> list[str]:
        # The PBX dials the endpoint as written, so it belongs to the operator like the other PBX settings.
        return ["name", "phone_endpoint"] if request.user.is_superuser else ["name"]

    @display(description=_("Staff"))
    def get_staff_names(self, gate: Gate) -> str:
        return ", ".join(staff.name for staff in gate.staff.all()) or self.get_empty_value_display()


class UnitAdmin(LocationAdmin):
    icon = "apartment"
    empty_message = _("Importing your residents creates their units. You can also add units one by one.")
    form = UnitForm
    fields = ["label"]
    list_display = ["get_label", "get_resident_names"]
    search_fields = ["label"]
    search_help_text = _("Unit")
    ordering = ["label"]

    def get_queryset(self, request: ConsoleRequest) -> QuerySet[Unit]:
        active_residents = Resident.objects.filter(active=True).order_by("name").only("name", "unit")
        return super().get_queryset(request).prefetch_related(Prefetch("residents", active_residents))

    def get_search_results(self, request: ConsoleRequest, queryset: QuerySet[Unit], search_term: str) -> Any:
        """Search for letters and digits separately, so that a101 finds A-101."""
        return super().get_search_results(request, queryset, " ".join(build_unit_key(search_term)))

    def delete_queryset(self, request: ConsoleRequest, queryset: QuerySet[Unit]) -> None:
        delete_units(complex=request.complex, units=list(queryset))

    @display(description=_("Unit"), ordering="label")
    def get_label(self, unit: Unit) -> str:
        return unit.label

    @display(description=_("Residents"))
    def get_resident_names(self, unit: Unit) -> str:
        return ", ".join(resident.name for resident in unit.residents.all()) or self.get_empty_value_display()
