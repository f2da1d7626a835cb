from datetime import datetime, timedelta
from typing import Any, NamedTuple

from django import forms
from django.db import models
from django.forms.boundfield import BoundWidget
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from garita.complexes.models import Resident
from garita.core.limits import MAX_NAME_LENGTH
from garita.passes.models import MAX_PASS_USES, Pass
from garita.passes.services import create_pass
from garita.portal.selectors import list_hosted_passes

MAX_ACTIVE_PASS_COUNT = 100
MAX_TIME_AHEAD = timedelta(days=366)


class WindowOption(models.TextChoices):
    TODAY = "today", _("Today")
    FOUR_HOURS = "four_hours", _("Next 4 hours")
    TOMORROW = "tomorrow", _("Tomorrow")
    WEEK = "week", _("Next 7 days")
    CUSTOM = "custom", _("Choose dates")


class ValidityWindow(NamedTuple):
    valid_from: datetime
    valid_to: datetime


def build_preset_windows() -> dict[str, ValidityWindow]:
    """Return the window of each option except CUSTOM. Days are calendar days in the active time zone."""
    now = timezone.now().replace(second=0, microsecond=0)
    start_of_today = timezone.localtime(now).replace(hour=0, minute=0)
    end_of_today = start_of_today.replace(hour=23, minute=59, second=59)
    day = timedelta(days=1)
    return {
        WindowOption.TODAY: ValidityWindow(now, end_of_today),
        WindowOption.FOUR_HOURS: ValidityWindow(now, now + timedelta(hours=4)),
        WindowOption.TOMORROW: ValidityWindow(start_of_today + day, end_of_today + day),
        WindowOption.WEEK: ValidityWindow(now, end_of_today + 7 * day),
    }


class LocalDateTimeInput(forms.DateTimeInput):
    input_type = "datetime-local"

    def __init__(self) -> None:
        super().__init__(format="%Y-%m-%dT%H:%M")


class PassForm(forms.Form):
    guest_name = forms.CharField(
        label=_("Guest's name"),
        max_length=MAX_NAME_LENGTH,
        error_messages={"required": _("Enter your guest's name.")},
        widget=forms.TextInput({"autocomplete": "off", "autocapitalize": "words", "placeholder": _("As on their ID")}),
    )
    window = forms.ChoiceField(
        label=_("When"), choices=WindowOption.choices, initial=WindowOption.TODAY, widget=forms.RadioSelect
    )
    valid_from = forms.DateTimeField(label=_("Valid from"), widget=LocalDateTimeInput)
    valid_to = forms.DateTimeField(label=_("Valid until"), widget=LocalDateTimeInput)
    max_uses = forms.IntegerField(
        label=_("Entries"),
        min_value=1,
        max_value=MAX_PASS_USES,
        initial=1,
        help_text=_("How many times your guest can come in. You get an email each time."),
        widget=forms.NumberInput({"inputmode": "numeric"}),
    )

    def __init__(self, *args: Any, host: Resident, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.host = host
        self.preset_windows = build_preset_windows()
        self.initial.update(self.preset_windows[WindowOption.TODAY]._asdict())
        if selected_window := self.preset_windows.get(self.data.get("window", "")):
            # A preset replaces the values of the date fields, which are hidden while it is selected.
            self.data = dict(self.data.items()) | selected_window._asdict()

    def get_window_options(self) -> list[tuple[BoundWidget, ValidityWindow | None]]:
        return [(option, self.preset_windows.get(option.data["value"])) for option in self["window"].subwidgets]

    def clean_valid_from(self) -> datetime:
        valid_from: datetime = self.cleaned_data["valid_from"]
        return max(valid_from, self.preset_windows[WindowOption.TODAY].valid_from)

    def clean_valid_to(self) -> datetime:
        valid_to: datetime = self.cleaned_data["valid_to"]
        if valid_to <= timezone.now():
            raise forms.ValidationError(_("Choose a time in the future."))
        if valid_to > timezone.now() + MAX_TIME_AHEAD:
            raise forms.ValidationError(_("Choose a time within one year."))
        return valid_to

    def clean(self) -> None:
        if list_hosted_passes(self.host).filter_active().count() >= MAX_ACTIVE_PASS_COUNT:
            message = _("You already have %(count)d active passes. Revoke one to create another.")
            raise forms.ValidationError(message, params={"count": MAX_ACTIVE_PASS_COUNT})

    def save(self) -> Pass:
        """Create the pass. Raises ValidationError if the model's own rules refuse it."""
        values = {name: value for name, value in self.cleaned_data.items() if name != "window"}
        return create_pass(unit=self.host.unit, host=self.host, **values)
