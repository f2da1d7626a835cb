from typing import Any

from django import forms
from django.contrib.admin.widgets import AutocompleteSelect
from django.utils.translation import gettext as _
from unfold.widgets import INPUT_CLASSES

INPUT_CLASS = " ".join(INPUT_CLASSES)


class DateInput(forms.DateInput):
    """The browser's own date picker."""

    def __init__(self) -> None:
        super().__init__({"type": "date", "class": INPUT_CLASS}, format="%Y-%m-%d")


class DateTimeInput(forms.DateTimeInput):
    """The browser's own date and time picker."""

    def __init__(self) -> None:
        super().__init__({"type": "datetime-local", "class": INPUT_CLASS}, format="%Y-%m-%dT%H:%M")


class SearchSelect(AutocompleteSelect):
    """Django's autocomplete, with a placeholder and an accessible name."""

    class Media:
        js = ["admin/js/autocomplete.js", "console/js/searchSelect.js"]

    def build_attrs(self, *args: Any, **kwargs: Any) -> dict[str, Any]:
        return {**super().build_attrs(*args, **kwargs), "data-placeholder": _("Type to search")}
