from collections.abc import Iterator
from datetime import datetime, time
from typing import Any

from django import forms
from django.contrib.admin import SimpleListFilter
from django.contrib.admin.views.main import ChangeList
from django.db.models import Q, QuerySet
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from unfold.contrib.filters.admin import RadioFilter

from garita.console.conditions import HAS_CONFLICT
from garita.console.forms.widgets import DateInput
from garita.console.scope import ConsoleRequest

Options = dict[str, tuple[StrOrPromise, Q]]


class ConditionFilter(RadioFilter):
    """A radio group in which each option stands for a condition."""

    def get_options(self, request: ConsoleRequest) -> Options:
        """Return the label and the condition of each parameter value."""
        raise NotImplementedError

    def lookups(self, request: ConsoleRequest, model_admin: Any) -> list[tuple[str, StrOrPromise]]:
        self.options = self.get_options(request)
        return [(value, label) for value, (label, _condition) in self.options.items()]

    def queryset(self, request: ConsoleRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if not self.value():
            return queryset
        if self.value() not in self.options:
            return queryset.none()
        _label, condition = self.options[self.value()]
        return queryset.filter(condition)


class GateFilter(ConditionFilter):
    title = _("gate")
    parameter_name = "gate"

    def get_options(self, request: ConsoleRequest) -> Options:
        gates = request.complex.gates.order_by("name")
        return {str(gate.id): (gate.name, self.build_condition(gate.id)) for gate in gates}

    def build_condition(self, gate_id: object) -> Q:
        return Q(gate=gate_id)


class ConflictFilter(ConditionFilter):
    title = _("offline conflict")
    parameter_name = "conflict"

    def get_options(self, request: ConsoleRequest) -> Options:
        return {"yes": (_("With a conflict"), HAS_CONFLICT)}


class DateBoundFilter(SimpleListFilter):
    """An inclusive bound on the model admin's `time_field`, as a day in the current time zone."""

    template = "unfold/filters/filters_field.html"
    parameter_name: str
    lookup: str
    time_of_day: time

    def __init__(self, request: Any, params: Any, model: Any, model_admin: Any) -> None:
        super().__init__(request, params, model, model_admin)
        self.time_field = model_admin.time_field
        self.form = forms.Form(self.used_parameters)
        self.form.fields[self.parameter_name] = forms.DateField(label=self.title, required=False, widget=DateInput)

    def has_output(self) -> bool:
        return True

    def lookups(self, request: Any, model_admin: Any) -> None:
        return None

    def choices(self, changelist: ChangeList) -> Iterator[Any]:
        yield {"form": self.form}

    def queryset(self, request: Any, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if not self.value():
            return queryset
        if not self.form.is_valid():
            return queryset.none()
        bound = timezone.make_aware(datetime.combine(self.form.cleaned_data[self.parameter_name], self.time_of_day))
        return queryset.filter(Q((f"{self.time_field}__{self.lookup}", bound)))


class FromDateFilter(DateBoundFilter):
    title = _("First day")
    parameter_name = "from"
    lookup = "gte"
    time_of_day = time.min


class ToDateFilter(DateBoundFilter):
    title = _("Last day")
    parameter_name = "to"
    lookup = "lte"
    # fold=1 takes the second 23:59 where clocks go back at midnight.
    time_of_day = time.max.replace(fold=1)
