import re
import zoneinfo

import phonenumbers
from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator
from django.utils.translation import gettext_lazy as _

WHATSAPP_USERNAME_PATTERN = re.compile(r"(?=.*[a-z])[a-z0-9._]{3,35}")
MIN_PHONE_DIGIT_COUNT = 7

validate_app_version = RegexValidator(r"^[0-9]+\.[0-9]+\.[0-9]+\Z", _("Enter a version such as 1.4.0."))


def validate_time_zone(name: str) -> None:
    if name not in zoneinfo.available_timezones():
        raise ValidationError(_("Enter a time zone such as America/Mexico_City."))


def validate_country(code: str) -> None:
    if code not in phonenumbers.SUPPORTED_REGIONS:
        raise ValidationError(_("Enter a two-letter country code such as MX."))


def validate_whatsapp_username(username: str) -> None:
    if not WHATSAPP_USERNAME_PATTERN.fullmatch(username):
        raise ValidationError(
            _("Use 3 to 35 lowercase letters, digits, dots or underscores, with at least one letter.")
        )
    if sum(character.isdigit() for character in username) >= MIN_PHONE_DIGIT_COUNT:
        raise ValidationError(_("Use a username with fewer than 7 digits, so that it cannot reveal a phone number."))
