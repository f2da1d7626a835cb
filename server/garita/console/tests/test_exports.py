import csv
import io
from datetime import UTC, datetime
from itertools import count, islice

import pytest
from openpyxl import load_workbook

from garita.console.admin import records
from garita.console.exports import CHUNK_ROW_COUNT, build_csv_response
from garita.console.tests.support import build_url, get_message_texts
from garita.parcels.models import Parcel
from garita.parcels.tests.factories import ParcelFactory
from garita.visits.models import Visit
from tests.factories import VisitFactory

ENTRY_TIME = datetime(2027, 7, 11, 5, 30, tzinfo=UTC)


def export_csv(client, model=Visit, params=None, **options):
    content = client.get(build_url(model, "export", "csv"), params, **options).getvalue()
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


def export_xlsx(client, model=Visit, params=None):
    content = client.get(build_url(model, "export", "xlsx"), params).getvalue()
    headings, *rows = load_workbook(io.BytesIO(content)).active.rows
    return [{heading.value: cell for heading, cell in zip(headings, row, strict=True)} for row in rows]


def test_formula_is_escaped_in_csv(console_client, guard):
    VisitFactory(entry_staff=guard, name="=1+1")

    assert export_csv(console_client)[0]["Name"] == "'=1+1"


@pytest.mark.parametrize("name", ["=1+1", "{=1+1}", "<r><t>Ana</t></r>", "https://example.com"])
def test_text_stays_text_in_xlsx(console_client, guard, name):
    VisitFactory(entry_staff=guard, name=name)

    cell = export_xlsx(console_client)[0]["Name"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)


def test_times_are_in_the_zone_of_the_complex(console_client, guard):
    VisitFactory(entry_staff=guard, entry_at=ENTRY_TIME)

    assert export_csv(console_client)[0]["Entry"] == "2027-07-10 23:30:00"
    assert export_xlsx(console_client)[0]["Entry"].value.isoformat() == "2027-07-10T23:30:00"


def test_export_follows_search_and_filters(console_client, guard):
    VisitFactory(entry_staff=guard, name="María Peña", entry_at=ENTRY_TIME)
    VisitFactory(entry_staff=guard, name="Luis Soto", entry_at=ENTRY_TIME)
    VisitFactory(entry_staff=guard, name="Eva Peña", entry_at=ENTRY_TIME.replace(day=12))
    params = {"q": "pena", "from": "2027-07-10", "to": "2027-07-10"}

    assert [row["Name"] for row in export_csv(console_client, params=params)] == ["María Peña"]
    assert [row["Name"].value for row in export_xlsx(console_client, params=params)] == ["María Peña"]


def test_codes_are_exported_as_words(console_client, guard):
    VisitFactory(entry_staff=guard, conflict_codes=["pass_used"])

    [row] = export_csv(console_client)

    assert (row["Type"], row["Offline conflicts"]) == ("Visitor", "The pass was already used")


def test_headings_follow_the_language(console_client, guard):
    VisitFactory(entry_staff=guard, name="Eva")

    assert export_csv(console_client, headers={"Accept-Language": "es"})[0]["Nombre"] == "Eva"


def test_parcel_export_keeps_a_long_tracking_number(console_client, resident):
    ParcelFactory(resident=resident, tracking="9400100000000000000006", count=2)

    [row] = export_xlsx(console_client, Parcel)

    assert (row["Tracking number"].value, row["Packages"].value) == ("9400100000000000000006", 2)


def test_csv_reads_only_the_rows_that_it_has_sent():
    rows = ([index] for index in count())

    list(islice(build_csv_response(rows, "numbers").streaming_content, 2))

    assert next(rows) == [CHUNK_ROW_COUNT]


def test_oversized_xlsx_export_suggests_csv(console_client, guard, monkeypatch):
    monkeypatch.setattr(records, "MAX_XLSX_ROW_COUNT", 1)
    VisitFactory.create_batch(2, entry_staff=guard)

    response = console_client.get(build_url(Visit, "export", "xlsx"))

    assert "export CSV" in get_message_texts(response)[0]


def test_unknown_filter_exports_nothing(console_client):
    assert console_client.get(build_url(Visit, "export", "csv"), {"colour": "red"}).status_code == 400


def test_invalid_page_number_redirects_to_the_list(console_client):
    assert console_client.get(build_url(Visit, "export", "csv"), {"p": "-1"}).status_code == 302
