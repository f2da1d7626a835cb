from datetime import datetime

from django import template
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.html import format_html
from django.utils.safestring import SafeString
from django.utils.timesince import timesince

from garita.core.conflicts import ConflictCode

register = template.Library()


@register.filter
def format_time(value: datetime) -> str:
    """Return "9 Jan, 14:32" in the current time zone, with the year unless it is the current one."""
    local_value = timezone.localtime(value)
    return date_format(local_value, "j M, H:i" if local_value.year == timezone.localdate().year else "j M Y, H:i")


@register.filter
def format_age(value: datetime) -> str:
    return timesince(value, depth=1)


@register.filter
def describe_conflicts(conflict_codes: list[str]) -> str:
    return " · ".join(str(ConflictCode(code).label) for code in conflict_codes)


@register.simple_tag(name="symbol")
def render_symbol(name: str) -> SafeString:
    """Render an icon of the Material Symbols font that Unfold bundles."""
    return format_html('<span class="material-symbols-outlined" aria-hidden="true">{}</span>', name)
