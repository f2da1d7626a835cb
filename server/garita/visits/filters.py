from datetime import date, datetime, time
from uuid import UUID

from django_filters import rest_framework as filters

from garita.core.filters import SearchTextFilter
from garita.visits.models import Visit, VisitQuerySet


class VisitFilter(filters.FilterSet):
    q = SearchTextFilter(help_text="Words of the name, company, unit or plate.")
    type = filters.MultipleChoiceFilter(field_name="person_type", choices=Visit.PersonType.choices, distinct=False)
    active = filters.BooleanFilter(method="filter_active", help_text="True keeps only open visits.")
    gate_id = filters.UUIDFilter(method="filter_gate")
    to = filters.DateFilter(method="filter_to", help_text="The last day, in the time zone of the complex.")

    def filter_active(self, visits: VisitQuerySet, name: str, is_active_only: bool) -> VisitQuerySet:
        return visits.filter(status=Visit.Status.OPEN) if is_active_only else visits

    def filter_gate(self, visits: VisitQuerySet, name: str, gate_id: UUID) -> VisitQuerySet:
        return visits.filter_by_gate(gate_id)

    def filter_from(self, visits: VisitQuerySet, name: str, day: date) -> VisitQuerySet:
        return visits.filter(entry_at__gte=self.build_local_time(day, time.min))

    def filter_to(self, visits: VisitQuerySet, name: str, day: date) -> VisitQuerySet:
        # fold=1 takes the second 23:59 where clocks go back at midnight.
        return visits.filter(entry_at__lte=self.build_local_time(day, time.max.replace(fold=1)))

    def build_local_time(self, day: date, time_of_day: time) -> datetime:
        return datetime.combine(day, time_of_day, self.request.auth.staff.complex.zone_info)


# "from" is a Python keyword, so the class body cannot declare it.
VisitFilter.base_filters["from"] = filters.DateFilter(
    field_name="entry_at", method="filter_from", help_text="The first day, in the time zone of the complex."
)
