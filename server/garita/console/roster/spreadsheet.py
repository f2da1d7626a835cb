"""Turns a CSV or XLSX file into numbered rows of text, starting at the header row."""

import csv
import io
import re
import zlib
from collections.abc import Iterator
from contextlib import closing
from itertools import dropwhile, islice
from pathlib import PurePath
from typing import Any, NamedTuple
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes
from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _
from openpyxl import load_workbook

from garita.console.roster.columns import is_header
from garita.console.roster.errors import RowError

SEPARATORS = ",;\t|"
HEADER_SEARCH_ROW_COUNT = 50
MAX_COLUMN_COUNT = 100
MAX_SHEET_ROW_NUMBER = 1_048_576
MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024
ZERO_PADDED_FORMAT_PATTERN = re.compile(r"0+")
# Zero-width and direction marks come along with text that is pasted from a phone's contacts.
INVISIBLE_MARK_PATTERN = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\ufeff]")
MISSING_HEADER_MESSAGE = _(
    "No row of column headings was found. The file needs a column named “Unit” and one named “Name”, "
    "as in the template."
)


class Row(NamedTuple):
    number: int
    cells: list[str]


def read_rows(*, file_name: str, data: bytes) -> Iterator[Row]:
    """Return the header row, then every later row that is not empty."""
    rows = read_xlsx_rows(data) if PurePath(file_name).suffix.lower() == ".xlsx" else read_csv_rows(data)
    return dropwhile(lambda row: not is_header(row.cells), (row for row in rows if any(row.cells)))


def read_csv_rows(data: bytes) -> Iterator[Row]:
    match = from_bytes(data, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None:
        raise ValidationError(_("This file cannot be read as text. Save it as CSV UTF-8 or as an Excel workbook."))
    text = str(match)
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=find_separator(text), skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield Row(row_number, [normalize_text(cell) for cell in cells])
    except csv.Error as error:
        raise RowError(row_number + 1, _("A quotation mark is not closed, or text follows it in its cell.")) from error


def find_separator(text: str) -> str:
    """Return the separator that splits one of the first lines of `text` into a header row."""
    for line in islice(io.StringIO(text, newline=""), HEADER_SEARCH_ROW_COUNT):
        for separator in SEPARATORS:
            if is_header(line.split(separator)[:MAX_COLUMN_COUNT]):
                return separator
    raise ValidationError(MISSING_HEADER_MESSAGE)


def read_xlsx_rows(data: bytes) -> Iterator[Row]:
    try:
        with ZipFile(io.BytesIO(data)) as archive:
            if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise ValidationError(_("This workbook is too large. Copy the residents into a new one."))
        with closing(load_workbook(io.BytesIO(data), read_only=True, data_only=True)) as workbook:
            yield from read_sheet_rows(find_roster_sheet(workbook), max_row_number=MAX_SHEET_ROW_NUMBER)
    except (BadZipFile, LookupError, OSError, ParseError, RuntimeError, TypeError, ValueError, zlib.error) as error:
        raise ValidationError(
            _("This file cannot be opened as an Excel workbook. Save it again as .xlsx, without a password.")
        ) from error


def find_roster_sheet(workbook: Any) -> Any:
    sheets = [
        sheet
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
        and any(is_header(row.cells) for row in read_sheet_rows(sheet, max_row_number=HEADER_SEARCH_ROW_COUNT))
    ]
    if not sheets:
        raise ValidationError(MISSING_HEADER_MESSAGE)
    if len(sheets) > 1:
        raise ValidationError(
            _("Several sheets list residents: %(titles)s. Put everybody on one sheet."),
            params={"titles": ", ".join(sheet.title for sheet in sheets)},
        )
    return sheets[0]


def read_sheet_rows(sheet: Any, *, max_row_number: int) -> Iterator[Row]:
    # Explicit bounds override the sheet's declared dimensions, which some programs write incorrectly.
    for row_number, cells in enumerate(sheet.iter_rows(max_row=max_row_number, max_col=MAX_COLUMN_COUNT), start=1):
        yield Row(row_number, ["" if cell.value is None else format_cell(cell) for cell in cells])


def format_cell(cell: Any) -> str:
    """Return the text that a spreadsheet shows for `cell`: "101" for 101.0, and "007" for 7 with the format 000."""
    if cell.data_type != "n" or not float(cell.value).is_integer():
        return normalize_text(str(cell.value))
    digits = str(int(cell.value))
    return digits.zfill(len(cell.number_format)) if ZERO_PADDED_FORMAT_PATTERN.fullmatch(cell.number_format) else digits


def normalize_text(text: str) -> str:
    return " ".join(INVISIBLE_MARK_PATTERN.sub("", text).split())
