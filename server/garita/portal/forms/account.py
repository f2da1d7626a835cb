from typing import Any

from django import forms
from django.conf import settings
from django.http import QueryDict
from django.utils.translation import gettext_lazy as _

from garita.complexes.models import Resident
from garita.complexes.validators import validate_whatsapp_username

MAX_EMAIL_LENGTH = 254


class SignInForm(forms.Form):
    email = forms.EmailField(
        label=_("Email"),
        max_length=MAX_EMAIL_LENGTH,
        help_text=_("Use the address that your administration has for you. You need no password."),
        widget=forms.EmailInput({"autocomplete": "email"}),
    )


class UsernameField(forms.CharField):
    default_validators = [validate_whatsapp_username]

    def to_python(self, value: Any) -> str:
        return str(super().to_python(value)).removeprefix("@").lower()


class SettingsForm(forms.Form):
    language = forms.ChoiceField(label=_("Language"), choices=settings.LANGUAGES, widget=forms.RadioSelect)
    whatsapp_username = UsernameField(
        label=_("WhatsApp username"),
        required=False,
        help_text=_("Your username, not your number. The gatehouse uses it to call you on WhatsApp."),
        widget=forms.TextInput({"autocapitalize": "none", "spellcheck": "false", "placeholder": _("Optional")}),
    )

    def __init__(self, data: QueryDict | None, *, resident: Resident) -> None:
        complex = resident.unit.complex
        initial = {"language": resident.get_language(complex), "whatsapp_username": resident.whatsapp_username}
        super().__init__(data, initial=initial)
        self.resident = resident
        if not complex.plan_call_whatsapp:
            del self.fields["whatsapp_username"]

    def save(self) -> None:
        for name, value in self.cleaned_data.items():
            setattr(self.resident, name, value)
        self.resident.save(update_fields=list(self.cleaned_data))
