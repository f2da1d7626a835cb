from typing import Any

from django.utils.html import format_html
from django.utils.safestring import SafeString
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from unfold.decorators import display

from garita.console.templatetags.console import format_time


def render_pill(label: StrOrPromise, accent: str) -> SafeString:
    return format_html('<span class="pill accent-{}">{}</span>', accent, label)


def build_time_column(field_name: str, description: StrOrPromise) -> Any:
    """Return a model admin method that shows the datetime `field_name` in the console's short format."""

    @display(description=description)
    def get_time(model_admin: Any, record: Any) -> Any:
        value = getattr(record, field_name)
        return format_time(value) if value else model_admin.get_empty_value_display()

    return get_time


def build_status_column(accent_by_status: dict[str, str]) -> Any:
    """Return a model admin method that shows the record's status, and a second pill if it has a conflict."""

    @display(description=_("Status"))
    def render_status(model_admin: Any, record: Any) -> str:
        status_pill = render_pill(record.get_status_display(), accent_by_status.get(record.status, "neutral"))
        return status_pill + render_pill(_("Conflict"), "danger") if record.conflict_codes else status_pill

    return render_status
