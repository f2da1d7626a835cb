from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from garita.console.matching import build_resident_key
from garita.console.roster.columns import Header, parse_header
from garita.console.roster.errors import RowError
from garita.console.roster.forms import CONTACT_FIELDS, RosterRowForm
from garita.console.roster.spreadsheet import MISSING_HEADER_MESSAGE, Row

MAX_ROW_COUNT = 20_000
MAX_ERROR_COUNT = 50
MAX_QUOTED_LENGTH = 60


@dataclass(frozen=True)
class RosterEntry:
    row_number: int
    unit_label: str
    name: str
    # Holds only the contact fields whose cells are filled.
    contacts: dict[str, str]


@dataclass(frozen=True)
class Roster:
    entries: list[RosterEntry]
    ignored_headings: list[str]


def parse_roster(rows: Iterator[Row], *, country: str) -> Roster:
    """Return one entry for each distinct resident. Phone numbers without a country code belong to `country`."""
    header_row = next(rows, None)
    if header_row is None:
        raise ValidationError(MISSING_HEADER_MESSAGE)
    header = parse_header(header_row.cells)
    data_rows = list(islice(rows, MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise ValidationError(_("The file has more than 20,000 rows. Split it, and import each part."))
    if not data_rows:
        raise ValidationError(_("The file has column headings, but no residents under them."))
    return Roster(parse_entries(header, data_rows, country=country), header.ignored_headings)


def parse_entries(header: Header, rows: list[Row], *, country: str) -> list[RosterEntry]:
    has_buildings = any(header.get_values(row.cells).get("building") for row in rows)
    entry_by_key: dict[object, RosterEntry] = {}
    errors: list[ValidationError] = []
    for row in rows:
        try:
            entry = parse_entry(header, row, country=country, has_buildings=has_buildings)
            first_entry = entry_by_key.setdefault(build_resident_key(entry.unit_label, entry.name), entry)
            if entry.contacts != first_entry.contacts:
                raise build_duplicate_error(entry, first_entry)
        except ValidationError as error:
            errors.append(error)
        if len(errors) == MAX_ERROR_COUNT:
            errors.append(ValidationError(_("The rows after this one were not checked yet.")))
            break
    if errors:
        raise ValidationError(errors)
    return list(entry_by_key.values())


def parse_entry(header: Header, row: Row, *, country: str, has_buildings: bool) -> RosterEntry:
    values = header.get_values(row.cells)
    if any(row.cells[len(header.headings) :]):
        raise RowError(row.number, _("There are more cells than headings. Look for a stray comma or semicolon."))
    if values.get("unit") == header.get_heading("unit"):
        raise RowError(row.number, _("The headings appear again. Keep one table, with one row of headings."))
    form = RosterRowForm(values, country=country, has_buildings=has_buildings)
    if not form.is_valid():
        raise ValidationError([build_cell_error(header, row, form, field_name) for field_name in form.errors])
    contacts = {name: form.cleaned_data[name] for name in CONTACT_FIELDS if form.cleaned_data[name]}
    return RosterEntry(row.number, form.get_unit_label(), form.cleaned_data["name"], contacts)


def build_cell_error(header: Header, row: Row, form: RosterRowForm, field_name: str) -> RowError:
    value = form.data.get(field_name, "")[:MAX_QUOTED_LENGTH]
    heading = header.get_heading(field_name)
    if not value:
        return RowError(row.number, _("“%(heading)s” is empty. Fill it in, or delete the row.") % {"heading": heading})
    return RowError(row.number, f"{heading} “{value}”. {form.errors[field_name][0]}")


def build_duplicate_error(entry: RosterEntry, first_entry: RosterEntry) -> RowError:
    problem = _(
        "%(name)s of %(unit)s is also in row %(number)d, with different contact details. "
        "Keep one row, or tell the two names apart."
    )
    return RowError(
        entry.row_number, problem % {"name": entry.name, "unit": entry.unit_label, "number": first_entry.row_number}
    )
