"""Contact fields that the roster import and the console's forms read in the same way."""

import re
from typing import Any

import phonenumbers
from django import forms
from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminEmailInputWidget, UnfoldAdminTextInputWidget

from garita.accounts.models import User
from garita.portal.forms.account import MAX_EMAIL_LENGTH, UsernameField

# Any other character marks an extension, a second number or scientific notation, which the parser would misread.
PHONE_PATTERN = re.compile(r"'?[\d\s+().\u2010-\u2015-]+")
FORMER_MEXICAN_MOBILE_PATTERN = re.compile(r"\+521(?P<national_number>\d{10})")
INVALID_PHONE_MESSAGE = _("Enter one phone number with its area code. Start a foreign one with + and its country code.")


class EmailField(forms.EmailField):
    widget = UnfoldAdminEmailInputWidget

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**{"max_length": MAX_EMAIL_LENGTH, **kwargs})

    def to_python(self, value: Any) -> str:
        return User.normalize_username(value or "")


class WhatsappUsernameField(UsernameField):
    widget = UnfoldAdminTextInputWidget

    def to_python(self, value: Any) -> str:
        username = super().to_python(value)
        if PHONE_PATTERN.fullmatch(username):
            raise ValidationError(_("This is a phone number, not a WhatsApp username. Numbers go under “Phone”."))
        return username


def parse_phone(text: str, country: str) -> str:
    """Return `text` in E.164 format, or "" if it is empty. A number without a country code belongs to `country`."""
    if not text:
        return ""
    if not PHONE_PATTERN.fullmatch(text):
        raise ValidationError(INVALID_PHONE_MESSAGE)
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException as error:
        raise ValidationError(INVALID_PHONE_MESSAGE) from error
    e164_text = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if match := FORMER_MEXICAN_MOBILE_PATTERN.fullmatch(e164_text):
        return parse_phone(match["national_number"], "MX")
    if not phonenumbers.is_valid_number(number):
        raise ValidationError(INVALID_PHONE_MESSAGE)
    return e164_text
