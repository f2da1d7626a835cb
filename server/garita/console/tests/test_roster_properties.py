import csv
import io

from django.core.exceptions import ValidationError
from hypothesis import given
from hypothesis import strategies as st

from garita.console.tests.support import read_entries

HEADINGS = [
    ["Unit", "Name", "Email", "Phone"],
    ["Unidad", "Nombre", "Correo electrónico", "Teléfono"],
    ["Unidade", "Nome", "E-mail", "Telefone"],
]
ROWS = [
    ["A-101", "Íñigo Muñoz", "inigo@example.com", "222 123 4567"],
    ["007", "Conceição, João", "", "+1 202 555 0100"],
    ["Casa 12", 'José "Pepe" O\'Neil; Jr.', "pepe@example.com", ""],
]
EXPECTED_ENTRIES = [
    ("A-101", "Íñigo Muñoz", {"email": "inigo@example.com", "phone": "+522221234567"}),
    ("007", "Conceição, João", {"phone": "+12025550100"}),
    ("Casa 12", 'José "Pepe" O\'Neil; Jr.', {"email": "pepe@example.com"}),
]
SPACES = st.sampled_from(["", " ", "  ", "\N{NO-BREAK SPACE}"])


@st.composite
def build_roster_variant(draw):
    change_case = draw(st.sampled_from([str, str.upper, str.lower]))
    rows = [[change_case(heading) for heading in draw(st.sampled_from(HEADINGS))], *ROWS]
    column_indexes = draw(st.permutations(range(4)))
    output = io.StringIO()
    writer = csv.writer(
        output,
        delimiter=draw(st.sampled_from(",;\t|")),
        lineterminator=draw(st.sampled_from(["\n", "\r\n", "\r"])),
        quoting=draw(st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL])),
    )
    writer.writerows(draw(st.lists(st.sampled_from([[], ["Los Olivos, residents; 2027"]]), max_size=3)))
    for row in rows:
        writer.writerow([draw(SPACES) + row[index] + draw(SPACES) for index in column_indexes])
        writer.writerows(draw(st.lists(st.sampled_from([[], [""] * 4]), max_size=2)))
    return output.getvalue().encode(draw(st.sampled_from(["utf-8", "utf-8-sig", "cp1252", "utf-16"])))


@given(build_roster_variant())
def test_variant_reads_like_the_clean_roster(data):
    assert read_entries(data) == EXPECTED_ENTRIES


@given(st.binary() | st.text(alphabet='aé1,;"\r\n\0 =@+-').map(str.encode))
def test_arbitrary_rows_give_complete_entries_or_a_message(data):
    try:
        results = [unit and name for unit, name, _contacts in read_entries(b"Unit,Name,Email,Phone\n" + data)]
    except ValidationError as error:
        results = error.messages

    assert results
    assert all(results)
