import textwrap
from datetime import datetime
from typing import NamedTuple

import segno
from django import template
from django.contrib.humanize.templatetags.humanize import naturalday
from django.templatetags.static import static
from django.utils import timezone
from django.utils.formats import date_format
from django.utils.html import format_html
from django.utils.safestring import SafeString, mark_safe
from django.utils.translation import gettext, gettext_lazy
from django_stubs_ext import StrOrPromise

from garita.passes.models import Pass

register = template.Library()


class PassAppearance(NamedTuple):
    label: StrOrPromise
    accent: str
    icon_name: str


PASS_APPEARANCES = {
    Pass.State.VALID: PassAppearance(gettext_lazy("Valid now"), "success", "checkmark"),
    Pass.State.NOT_YET_VALID: PassAppearance(Pass.State.NOT_YET_VALID.label, "warning", "time"),
    Pass.State.USED: PassAppearance(Pass.State.USED.label, "neutral", "checkmark-done"),
    Pass.State.EXPIRED: PassAppearance(Pass.State.EXPIRED.label, "neutral", "hourglass"),
    Pass.State.REVOKED: PassAppearance(Pass.State.REVOKED.label, "danger", "ban"),
}


@register.filter
def get_pass_appearance(guest_pass: Pass) -> PassAppearance:
    return PASS_APPEARANCES[guest_pass.state]


@register.simple_tag(name="icon")
def render_icon(name: str) -> SafeString:
    sprite_url = static("portal/vendor/ionicons/sprite.svg")
    return format_html('<svg class="icon" aria-hidden="true"><use href="{}#{}"/></svg>', sprite_url, name)


@register.simple_tag(name="qr_code")
def render_qr_code(token: str, label: str) -> SafeString:
    """Render `token` as an inline SVG whose accessible name is `label`, which segno escapes."""
    return mark_safe(segno.make_qr(token).svg_inline(omitsize=True, svgclass="qr-code", title=label))


@register.filter
def group_digits(token: str) -> str:
    return " ".join(textwrap.wrap(token, 4))


@register.filter(expects_localtime=True)
def format_day(value: datetime) -> str:
    day = str(naturalday(value, "D j M" if value.year == timezone.localdate().year else "j M Y"))
    return day[0].upper() + day[1:]


@register.filter(expects_localtime=True)
def format_datetime(value: datetime) -> str:
    return f"{format_day(value)}, {value:%H:%M}"


@register.filter(expects_localtime=True)
def format_end(value: datetime) -> str:
    pattern = "H:i" if value.date() == timezone.localdate() else "j M, H:i"
    return gettext("Until %(time)s") % {"time": date_format(value, pattern)}


@register.filter(expects_localtime=True)
def format_window(start: datetime, end: datetime) -> str:
    end = timezone.localtime(end)
    end_text = f"{end:%H:%M}" if end.date() == start.date() else format_datetime(end)
    return f"{format_datetime(start)} \N{EN DASH} {end_text}"
