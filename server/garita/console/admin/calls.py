from django.db.models import Q
from django.utils.translation import gettext_lazy as _
from unfold.decorators import display

from garita.calls.choices import CallOutcome
from garita.calls.models import CallRecord
from garita.console.admin.columns import build_time_column, render_pill
from garita.console.admin.records import RecordAdmin
from garita.console.filters import ConditionFilter, FromDateFilter, GateFilter, Options, ToDateFilter
from garita.console.scope import ConsoleRequest
from garita.console.site import site

ACCENT_BY_OUTCOME: dict[str, str] = {
    CallOutcome.ANSWERED: "success",
    CallOutcome.NO_ANSWER: "warning",
    CallOutcome.FAILED: "danger",
}


class OutcomeFilter(ConditionFilter):
    title = _("outcome")
    parameter_name = "outcome"

    def get_options(self, request: ConsoleRequest) -> Options:
        return {value: (label, Q(outcome=value)) for value, label in CallOutcome.choices}


class CallAdmin(RecordAdmin):
    icon = "call"
    empty_message = _("Calls appear here as guards call residents from the app.")
    time_field = "started_at"
    ordering = ["-started_at", "-id"]
    list_display = ["resident", "unit", "get_start_time", "channel", "staff", "get_duration", "render_outcome"]
    list_select_related = ["resident", "unit", "staff"]
    list_filter = [FromDateFilter, ToDateFilter, OutcomeFilter, GateFilter]
    search_text_lookup = "resident__search_text"
    search_fields = [search_text_lookup]
    search_help_text = _("Name or unit")
    fields = [*list_display, "end_reason", "gate"]

    get_start_time = build_time_column("started_at", _("Time"))

    @display(description=_("Duration"))
    def get_duration(self, call: CallRecord) -> str:
        if call.answered_at is None or call.ended_at is None:
            return site.empty_value_display
        minutes, seconds = divmod(int((call.ended_at - call.answered_at).total_seconds()), 60)
        return f"{minutes}:{seconds:02}"

    @display(description=_("Outcome"))
    def render_outcome(self, call: CallRecord) -> str:
        if not call.outcome:
            return render_pill(call.get_status_display(), "neutral")
        return render_pill(call.get_outcome_display(), ACCENT_BY_OUTCOME[call.outcome])
