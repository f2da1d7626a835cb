"""Writes rows of text, numbers and local times to a download in which no cell can be a formula."""

import io
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from itertools import islice
from tempfile import TemporaryFile
from typing import Any

from defusedcsv import csv
from django.http import FileResponse, StreamingHttpResponse
from django.utils.http import content_disposition_header
from xlsxwriter import Workbook

Cell = str | int | datetime | None
Rows = Iterable[Sequence[Cell]]

CHUNK_ROW_COUNT = 1000
COLUMN_WIDTH = 22
WORKBOOK_OPTIONS = {"constant_memory": True, "default_date_format": "yyyy-mm-dd hh:mm"}


def build_csv_response(rows: Rows, file_stem: str) -> StreamingHttpResponse:
    response = StreamingHttpResponse(generate_csv_chunks(iter(rows)), content_type="text/csv; charset=utf-8")
    response["Content-Disposition"] = str(content_disposition_header(as_attachment=True, filename=f"{file_stem}.csv"))
    return response


def generate_csv_chunks(rows: Iterator[Sequence[Cell]]) -> Iterator[str]:
    # Without a byte order mark, Excel does not read the file as UTF-8.
    yield "\ufeff"
    while chunk_rows := list(islice(rows, CHUNK_ROW_COUNT)):
        buffer = io.StringIO()
        csv.writer(buffer).writerows(chunk_rows)
        yield buffer.getvalue()


def build_xlsx_response(rows: Rows, file_stem: str) -> FileResponse:
    """Return a workbook whose first row is styled as headings."""
    file = TemporaryFile()  # noqa: SIM115 - FileResponse closes the file, which deletes it.
    with Workbook(file, WORKBOOK_OPTIONS) as workbook:
        sheet = workbook.add_worksheet()
        sheet.add_write_handler(str, write_text)
        sheet.set_row(0, cell_format=workbook.add_format({"bold": True}))
        # The text format keeps a typed 007 or 1-12 from becoming a number or a date.
        sheet.set_column("A:Z", COLUMN_WIDTH, workbook.add_format({"num_format": "@"}))
        sheet.freeze_panes(1, 0)
        number_format = workbook.add_format({"num_format": "0"})
        for row_index, row in enumerate(rows):
            for column_index, cell in enumerate(row):
                sheet.write(row_index, column_index, cell, number_format if isinstance(cell, int) else None)
    file.seek(0)
    return FileResponse(file, as_attachment=True, filename=f"{file_stem}.xlsx")


def write_text(sheet: Any, row_index: int, column_index: int, text: str, cell_format: None) -> Any:
    """Write `text` verbatim. XlsxWriter's options do not stop it from reading {=...} as a formula."""
    if text.startswith("<r>"):
        # write_string() would copy such text into the sheet as XML. A rich string needs three fragments.
        return sheet.write_rich_string(row_index, column_index, text[0], text[1], text[2:])
    return sheet.write_string(row_index, column_index, text) if text else 0
