import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from django.core.exceptions import ValidationError

from garita.console.roster.spreadsheet import MAX_UNCOMPRESSED_BYTES
from garita.console.tests.support import build_workbook, read_entries, read_workbook_entries, serialize_workbook

ANA_RUIZ = ("A-101", "Ana Ruiz", {})


@pytest.mark.parametrize("encoding", ["cp1252", "utf-8-sig", "utf-8", "utf-16"])
def test_accents_survive_each_encoding(encoding):
    data = "Unidad;Nombre\nA-101;Íñigo Muñoz".encode(encoding)

    assert read_entries(data) == [("A-101", "Íñigo Muñoz", {})]


def test_workbook_cells_are_read_as_shown():
    rows = [
        ["Unit", "Name", "Phone"],
        [101, "Ana", 2221234567],
        ["007", "Luis", "+52 1 222 123 4567"],
        [102.0, "Eva", "--"],
    ]

    assert read_workbook_entries(build_workbook(rows)) == [
        ("101", "Ana", {"phone": "+522221234567"}),
        ("007", "Luis", {"phone": "+522221234567"}),
        ("102", "Eva", {}),
    ]


def test_number_format_keeps_leading_zeros():
    workbook = build_workbook([["Unit", "Name"], [7, "Ana"]])
    workbook.active["A2"].number_format = "000"

    assert read_workbook_entries(workbook) == [("007", "Ana", {})]


def test_roster_is_found_behind_a_cover_sheet():
    workbook = build_workbook([["Unit", "Name"], ["A-101", "Ana Ruiz"]])
    workbook.create_sheet("Instructions", 0).append(["Fill in the next sheet"])

    assert read_workbook_entries(workbook) == [ANA_RUIZ]


@pytest.mark.parametrize(
    "text",
    [
        "Residents, July 2027\n\nUnit;Name\nA-101;Ana Ruiz",
        "Unit,Name\n\n,\nA-101,Ana Ruiz\n\n",
        "Parking,Unit,Name,Pet\n12,A-101,Ana Ruiz,Cat",
        "Torre,Apartamento,Nombre\nA,101,Ana Ruiz",
        "Torre,Apartamento,Nombre\nA,A-101,Ana Ruiz",
        "Torre,Apartamento,Nombre\n,A-101,Ana Ruiz",
        "Unit,First Name,Last Name\nA-101,Ana,Ruiz",
        "Unit,First Name,Full Name\nA-101,Ana,Ana Ruiz",
        "Bloco,Nº do Apto.,Nome do morador\nA,101,Ana Ruiz",
        "Unit,Name\nA-101,Ana Ruiz\na 101,ANA RUÍZ",
        "Unit,Name\n\u202aA-101\u202c,Ana\u200b Ruiz",
        "Unit,Name,Email,Phone\nA-101,Ana Ruiz,N/A,no tiene",
    ],
)
def test_layout_reads_like_a_clean_file(text):
    assert read_entries(text.encode()) == [ANA_RUIZ]


def test_contacts_are_normalized():
    text = "Unidade,Nome,E-mail,Telefone,WhatsApp\n1,Ana,Ana@Example.com,+1 (202) 555-0100,@Ana.Ruiz"

    assert read_entries(text.encode()) == [
        ("1", "Ana", {"email": "ana@example.com", "phone": "+12025550100", "whatsapp_username": "ana.ruiz"})
    ]


def test_mobile_number_is_preferred_to_the_landline():
    text = "Casa,Nombre,Teléfono,Celular\n1,Ana,2221234567,2227654321\n2,Luis,2221234567,"

    phones = [contacts["phone"] for _unit, _name, contacts in read_entries(text.encode())]

    assert phones == ["+522227654321", "+522221234567"]


def test_floor_number_is_not_read_as_the_building():
    entries = read_entries(b"Torre,Depto,Nombre\n1,1A,Ana\n1,2A,Luis\n2,2-A,Eva\n2,2-101,Omar")

    assert [unit for unit, _name, _contacts in entries] == ["1-1A", "1-2A", "2-2-A", "2-101"]


def test_units_with_the_same_digits_stay_distinct():
    assert len(read_entries(b"Unit,Name\n1-101,Ana\n11-01,Ana")) == 2


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("Owner,Parking\nAna,12", "No row of column headings"),
        ("Unit,Name\n", "no residents"),
        ("Unit,Name,Resident\n1,Ana,Yes", "“Name” and “Resident” mean the same"),
        ("Title\n\nUnit,Name\n\n,Ana", "Row 5: “Unit” is empty"),
        ('Unit,Name,Note\n1,Ana,"two\nlines"\n2,', "Row 3: “Name” is empty"),
        ("Torre,Apto,Nombre\nA,1,Ana\n,2,Luis", "Row 3: “Torre” is empty"),
        ("Unit,Name\n1,Ruiz, Ana", "Row 2: There are more cells than headings"),
        ('Unit,Name,Note\n1,Ana,"open\n2,Luis,', "Row 2: A quotation mark is not closed"),
        ("Unit,Name\n1,Ana\nUnit,Name\n1,Luis", "Row 3: The headings appear again"),
        ("Unit,Name\n1,Ana\nTotal,1", "Row 3: Name “1”. A name needs at least one letter"),
        ("Unit,Name\n1,Ana Ruiz (222) 123-4567", "Row 2: Name .* Guards see this name"),
        ("Unit,Name\n1,ana@example.com", "Row 2: Name .* Guards see this name"),
        ("Unit,Name\n1,#REF!", "formula"),
        ("Unit;Name\n1.101;Ana", "formatted number"),
        ("Unit,Name\n101.0,Ana", "formatted number"),
        ("Unit,Name\n1.1E+03,Ana", "formatted number"),
        ("Unit,Name\n1,Mu\ufffdoz", "unreadable character"),
        ("Unit,Name,Email\n1,Ana,ana@", "Row 2: Email “ana@”. Enter a valid email"),
        ("Unit,Name,Phone\n1,Ana,555", "Row 2: Phone “555”. Enter one phone number"),
        ("Unit,Name,Phone\n1,Ana,2.2212346E+09", "Enter one phone number"),
        ("Unit,Name,Phone\n1,Ana,2221234567 ext 12", "Enter one phone number"),
        ("Unit,Name,WhatsApp\n1,Ana,222 123 4567", "phone number, not a WhatsApp username"),
        (f"Unit,Name\n1,{'Ana ' * 31}", "at most 120 characters"),
        ("Unit,Name,Email\n1,Ana,a@example.com\n1,ANA,b@example.com", "Row 3: ANA of 1 is also in row 2"),
    ],
)
def test_problem_is_named(text, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        read_entries(text.encode())


def test_every_faulty_row_is_reported():
    with pytest.raises(ValidationError) as error:
        read_entries(b"Unit,Name\n,Ana\n2,Luis\n3,")

    assert [message[:5] for message in error.value.messages] == ["Row 2", "Row 4"]


def test_checking_stops_after_fifty_faulty_rows():
    with pytest.raises(ValidationError) as error:
        read_entries(b"Unit,Name\n" + b",Ana\n" * 200)

    assert error.value.messages[50:] == ["The rows after this one were not checked yet."]


def test_more_than_twenty_thousand_rows_are_refused():
    with pytest.raises(ValidationError, match="more than 20,000 rows"):
        read_entries(b"Unit,Name\n" + b"101,Ana Ruiz\n" * 20_001)


def test_unit_that_became_a_date_is_refused():
    with pytest.raises(ValidationError, match="turned this into a date"):
        read_workbook_entries(build_workbook([["Unit", "Name"], [date(2027, 1, 12), "Ana"]]))


def test_several_roster_sheets_are_refused():
    workbook = build_workbook([["Unit", "Name"], [101, "Ana"]])
    workbook.copy_worksheet(workbook.active).title = "Tower B"

    with pytest.raises(ValidationError, match="Several sheets list residents: Sheet, Tower B"):
        read_workbook_entries(workbook)


@pytest.mark.parametrize(
    "data", [b"Unit,Name", serialize_workbook(build_workbook([]))[:500]], ids=["text", "truncated"]
)
def test_damaged_workbook_is_refused(data):
    with pytest.raises(ValidationError, match="cannot be opened as an Excel workbook"):
        read_entries(data, "roster.xlsx")


def test_workbook_is_refused_by_its_uncompressed_size():
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_UNCOMPRESSED_BYTES + 1))

    with pytest.raises(ValidationError, match="too large"):
        read_entries(output.getvalue(), "roster.xlsx")
