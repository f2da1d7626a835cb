import zoneinfo
from functools import cache

import phonenumbers
from django import forms
from django.utils.translation import gettext_lazy as _
from unfold.forms import BaseDialogForm
from unfold.widgets import (
    UnfoldAdminPasswordWidget,
    UnfoldAdminSelectWidget,
    UnfoldAdminTextareaWidget,
    UnfoldAdminTextInputWidget,
)

from garita.console.forms.accounts import validate_unused_email
from garita.console.forms.base import ConsoleForm
from garita.console.forms.fields import EmailField
from garita.core.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH


@cache
def build_time_zone_choices() -> list[tuple[str, str]]:
    return [(name, name.replace("_", " ")) for name in sorted(zoneinfo.available_timezones())]


def build_country_choices() -> list[tuple[str, str]]:
    codes = sorted(phonenumbers.SUPPORTED_REGIONS)
    return [(code, f"{code} (+{phonenumbers.country_code_for_region(code)})") for code in codes]


class ComplexForm(ConsoleForm):
    class Meta:
        widgets = {
            "time_zone": UnfoldAdminSelectWidget(choices=build_time_zone_choices),
            "country": UnfoldAdminSelectWidget(choices=build_country_choices),
            "pbx_password": UnfoldAdminPasswordWidget({"autocomplete": "new-password"}),
        }
        labels = {
            "requires_visitor_id_photo": _("A visitor's ID"),
            "requires_supplier_id_photo": _("A supplier's ID"),
            "requires_vehicle_photo": _("The vehicle"),
            "requires_plate_photo": _("The licence plate"),
        }
        help_texts = {
            "language": _("For mail to staff, and to residents who have not chosen a language."),
            "country": _("Phone numbers without a country code belong to this country."),
            "photo_retention_days": _("Older photos are deleted for good. Their records stay."),
            "min_app_version": _("Devices with an older app count down 60 seconds, then update."),
            "pbx_password": _("Leave empty to keep the current password."),
        }

    def clean_pbx_password(self) -> str:
        return str(self.cleaned_data["pbx_password"] or self.instance.pbx_password)


class NewComplexForm(ComplexForm):
    gate_name = forms.CharField(
        label=_("First gate"), initial=_("Main Gate"), max_length=MAX_NAME_LENGTH, widget=UnfoldAdminTextInputWidget
    )
    admin_name = forms.CharField(
        label=_("Administrator's name"), max_length=MAX_NAME_LENGTH, widget=UnfoldAdminTextInputWidget
    )
    admin_email = EmailField(
        label=_("Administrator's email"), help_text=_("A new address gets a link to choose a password.")
    )

    def clean_admin_email(self) -> str:
        email: str = self.cleaned_data["admin_email"]
        validate_unused_email(email)
        return email


class PauseForm(BaseDialogForm):
    reason = forms.CharField(
        label=_("Reason that guards will see"),
        max_length=MAX_NOTE_LENGTH,
        widget=UnfoldAdminTextareaWidget({"rows": 3}),
    )
