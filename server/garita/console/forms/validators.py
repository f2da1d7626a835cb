from datetime import datetime

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from garita.complexes.validators import MIN_PHONE_DIGIT_COUNT

MIN_YEAR = 2000
MAX_YEAR = 2999


def validate_year(value: datetime) -> None:
    """With a negative UTC offset, the end of 9999 is in the year 10000, which Python cannot load from PostgreSQL."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(_("Enter a year from %(min)d to %(max)d."), params={"min": MIN_YEAR, "max": MAX_YEAR})


def validate_resident_name(name: str) -> None:
    """Staff devices receive the name, so it must hold no contact detail."""
    if "@" in name or sum(character.isdigit() for character in name) >= MIN_PHONE_DIGIT_COUNT:
        raise ValidationError(_("Guards see this name, so leave phone numbers and emails out of it."))
