from datetime import datetime, time, timedelta
from typing import Any

from django.db.models import Count, Q, QuerySet
from django.db.models.functions import ExtractHour
from django.utils import timezone

from garita.accounts.models import Staff
from garita.complexes.models import Complex, Resident
from garita.console.conditions import HAS_CONFLICT, IS_GUEST_INSIDE, build_overdue_condition
from garita.visits.models import Visit

PANEL_ROW_COUNT = 5
CONFLICT_DAY_COUNT = 7


def build_dashboard_context(complex: Complex) -> dict[str, Any]:
    """Return the figures of `complex`. Days and hours are those of the current time zone."""
    today_start = timezone.make_aware(datetime.combine(timezone.localdate(), time.min))
    conflicts_start = today_start - timedelta(days=CONFLICT_DAY_COUNT - 1)
    visits = complex.visits.select_related("unit").order_by("-entry_at", "-id")
    parcels = complex.parcels.select_related("unit", "resident").order_by("-received_at")
    hourly_entry_counts = count_entries_by_hour(complex.visits.filter(entry_at__gte=today_start))
    setup_steps = check_setup_steps(complex)
    return {
        "today_start": today_start,
        "setup_steps": setup_steps,
        "completed_step_count": sum(setup_steps.values()),
        "hourly_entry_counts": hourly_entry_counts,
        "entry_count": sum(hourly_entry_counts),
        "peak_entry_count": max(hourly_entry_counts),
        "inside": summarize_records(visits, IS_GUEST_INSIDE),
        "overdue_parcels": summarize_records(parcels.reverse(), build_overdue_condition()),
        "conflicts_start": conflicts_start,
        "visit_conflicts": summarize_records(visits, HAS_CONFLICT & Q(entry_at__gte=conflicts_start)),
        "parcel_conflicts": summarize_records(parcels, HAS_CONFLICT & Q(received_at__gte=conflicts_start)),
    }


def summarize_records(records: QuerySet[Any], condition: Q) -> dict[str, Any]:
    matching_records = records.filter(condition)
    return {"count": matching_records.count(), "records": matching_records[:PANEL_ROW_COUNT]}


def count_entries_by_hour(visits: QuerySet[Visit]) -> list[int]:
    count_by_hour = dict(visits.annotate(hour=ExtractHour("entry_at")).values_list("hour").annotate(count=Count("*")))
    return [count_by_hour.get(hour, 0) for hour in range(24)]


def check_setup_steps(complex: Complex) -> dict[str, bool]:
    """Return whether each step that applies to the plan of `complex` is complete."""
    residents = Resident.objects.filter(unit__complex=complex)
    steps = {
        "has_residents": residents.exists(),
        "has_guard": complex.staff.filter(role=Staff.Role.GUARD).exists(),
        "has_invitation": residents.exclude(user=None).exists(),
    }
    if complex.plan_access:
        steps |= {"has_pass": complex.passes.exists(), "has_visit": complex.visits.exists()}
    return steps
