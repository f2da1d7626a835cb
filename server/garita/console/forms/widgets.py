from django import forms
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
