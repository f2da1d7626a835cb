import hashlib
from dataclasses import dataclass
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.validators import FileExtensionValidator
from django.utils.translation import gettext_lazy as _

from garita.complexes.models import Complex
from garita.console.roster.parser import Roster, parse_roster
from garita.console.roster.spreadsheet import read_rows

MAX_FILE_BYTES = 5 * 1024 * 1024

validate_extension = FileExtensionValidator(
    ["csv", "tsv", "txt", "xlsx"], _("Save the list as an Excel workbook (.xlsx) or as CSV, then choose that file.")
)


@dataclass(frozen=True)
class RosterUpload:
    roster: Roster
    # Identifies the file and the complex, so that a confirmation applies only to what was previewed.
    digest: str


def read_upload(uploaded_file: Any, complex: Complex) -> RosterUpload:
    """Validate and parse `uploaded_file`. Raises ValidationError with messages for the administrator."""
    file = forms.FileField(validators=[validate_extension]).clean(uploaded_file)
    data = file.read(MAX_FILE_BYTES + 1)
    if len(data) > MAX_FILE_BYTES:
        raise ValidationError(_("The file is larger than 5 MB. Split it, and import each part."))
    roster = parse_roster(read_rows(file_name=file.name, data=data), country=complex.country)
    return RosterUpload(roster, digest=hashlib.sha256(complex.id.bytes + data).hexdigest())
