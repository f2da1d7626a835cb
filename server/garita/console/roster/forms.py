import re

from django import forms
from django.core.validators import RegexValidator
from django.utils.translation import gettext_lazy as _

from garita.console.forms.fields import EmailField, WhatsappUsernameField, parse_phone
from garita.console.forms.validators import validate_resident_name
from garita.console.matching import build_unit_key
from garita.core.limits import MAX_NAME_LENGTH

CONTACT_FIELDS = ("email", "phone", "whatsapp_username")
# Building, hyphen and unit together must fit in a unit's label.
MAX_LABEL_PART_LENGTH = (MAX_NAME_LENGTH - 1) // 2

# The 1 of unit 1A is its floor, also in building 1.
FLOOR_AND_DOOR_PATTERN = re.compile(r"\d+\W*[A-Za-z]")

MESSAGE_BY_REFUSED_PATTERN = {
    r"^(\d{4}-\d\d-\d\d )?\d\d:\d\d:\d\d$|^\d\d?/\d\d?/\d{4}$": _(
        "The spreadsheet turned this into a date. Format the column as text, and type it again."
    ),
    r"^\d{1,3}([., ]\d{3})+$|^\d+[.,]0+$|^[\d.,]+[eE]\+\d+$": _(
        "This looks like a formatted number. Write only digits, as in 1101, or use a hyphen, as in 1-101."
    ),
    r"^=|^#.*[!?]$": _("This is a formula, or a formula's error. Type the value itself."),
    r"[\x00-\x1f\x7f-\x9f\ufffd]": _("This holds an unreadable character. Type it again."),
}
CELL_VALIDATORS = [
    RegexValidator(pattern, message, inverse_match=True) for pattern, message in MESSAGE_BY_REFUSED_PATTERN.items()
]
validate_has_letter = RegexValidator(r"[^\W\d_]", _("A name needs at least one letter."))


class RosterRowForm(forms.Form):
    building = forms.CharField(max_length=MAX_LABEL_PART_LENGTH, validators=CELL_VALIDATORS)
    unit = forms.CharField(max_length=MAX_LABEL_PART_LENGTH, validators=CELL_VALIDATORS)
    name = forms.CharField(
        max_length=MAX_NAME_LENGTH, validators=[*CELL_VALIDATORS, validate_has_letter, validate_resident_name]
    )
    email = EmailField(required=False)
    mobile = forms.CharField(required=False)
    phone = forms.CharField(required=False)
    whatsapp_username = WhatsappUsernameField(required=False)

    def __init__(self, values: dict[str, str], *, country: str, has_buildings: bool) -> None:
        super().__init__(values)
        self.country = country
        # Under merged cells only the first row names the building, and the others would share the wrong unit.
        self.fields["building"].required = has_buildings

    def clean_mobile(self) -> str:
        return parse_phone(self.cleaned_data["mobile"], self.country)

    def clean_phone(self) -> str:
        """Prefer the mobile number where a roster has both columns."""
        return self.cleaned_data.get("mobile") or parse_phone(self.cleaned_data["phone"], self.country)

    def get_unit_label(self) -> str:
        """Return "A-101" for building A and unit 101, and also for building A and unit A-101."""
        building: str = self.cleaned_data["building"]
        unit: str = self.cleaned_data["unit"]
        building_key, unit_key = build_unit_key(building), build_unit_key(unit)
        starts_with_building = unit_key != building_key and unit_key[: len(building_key)] == building_key
        if not building or (starts_with_building and not FLOOR_AND_DOOR_PATTERN.fullmatch(unit)):
            return unit
        return f"{building}-{unit}"
