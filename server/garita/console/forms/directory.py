from django import forms
from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminTextInputWidget

from garita.console.forms.base import ConsoleForm
from garita.console.forms.fields import EmailField, WhatsappUsernameField, parse_phone
from garita.console.forms.validators import validate_resident_name
from garita.console.matching import build_unit_key

DUPLICATE_MESSAGE = _("%(name)s already exists.")


class GateForm(ConsoleForm):
    def clean_name(self) -> str:
        name: str = self.cleaned_data["name"]
        if self.request.complex.gates.exclude(id=self.instance.id).filter(name__iexact=name).exists():
            raise ValidationError(DUPLICATE_MESSAGE, params={"name": name})
        return name


class UnitForm(ConsoleForm):
    class Meta:
        labels = {"label": _("Unit")}
        help_texts = {"label": _("As guards and residents say it, such as A-101 or House 12.")}

    def clean_label(self) -> str:
        label: str = self.cleaned_data["label"]
        key = build_unit_key(label)
        for other_label in self.request.complex.units.exclude(id=self.instance.id).values_list("label", flat=True):
            if build_unit_key(other_label) == key:
                raise ValidationError(DUPLICATE_MESSAGE, params={"name": other_label})
        return label


class ResidentForm(ConsoleForm):
    phone = forms.CharField(
        label=_("Phone"),
        required=False,
        widget=UnfoldAdminTextInputWidget({"type": "tel"}),
        help_text=_("Guards can call this number, but never see it."),
    )

    class Meta:
        field_classes = {"email": EmailField, "whatsapp_username": WhatsappUsernameField}
        help_texts = {
            "email": _("For signing in to the resident portal, and for notices."),
            "whatsapp_username": _("The username from WhatsApp's settings, not the phone number."),
        }

    def clean_name(self) -> str:
        name: str = self.cleaned_data["name"]
        validate_resident_name(name)
        return name

    def clean_phone(self) -> str:
        return parse_phone(self.cleaned_data["phone"], self.request.complex.country)
