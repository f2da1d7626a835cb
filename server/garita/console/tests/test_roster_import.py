import io

import pytest
from django.urls import reverse
from openpyxl import load_workbook

from garita.chat.tests.factories import GateMessageFactory
from garita.complexes.models import Resident, Unit
from garita.console.roster.upload import MAX_FILE_BYTES
from garita.console.tests.support import (
    confirm_roster,
    create_console_client,
    get_listed_rows,
    get_message_texts,
    get_preview_digest,
    import_roster,
    preview_roster,
    read_workbook_entries,
    submit_dialog,
)
from tests.factories import ComplexFactory, ResidentFactory, UserFactory
from tests.support import capture_queries, run_concurrently

ROSTER = "Unit,Name,Email,Phone\nA-101,Ana Ruiz,ana@example.com,222 123 4567\nB-202,Íñigo Muñoz,,"


def test_import_creates_units_and_residents(console_client):
    import_roster(console_client, ROSTER)

    assert list(Resident.objects.order_by("unit__label").values_list("unit__label", "name", "email", "phone")) == [
        ("A-101", "Ana Ruiz", "ana@example.com", "+522221234567"),
        ("B-202", "Íñigo Muñoz", "", ""),
    ]


def test_imported_residents_are_searchable(console_client):
    import_roster(console_client, ROSTER)

    assert [row.name for row in get_listed_rows(console_client, Resident, q="munoz b202")] == ["Íñigo Muñoz"]


def test_imported_resident_is_found_in_the_chat_list(console_client, guard_client, unit):
    GateMessageFactory(thread__unit=unit)

    import_roster(console_client, ROSTER)

    assert len(guard_client.get("/chat/threads", {"q": "ana ruiz"}).json()["results"]) == 1


def test_import_tells_devices_once(console_client, published_events, run_on_commit):
    with run_on_commit():
        import_roster(console_client, ROSTER)

    assert [event.payload for event in published_events] == [{"resource": "directory"}]


def test_preview_counts_each_outcome(console_client, unit, resident):
    ResidentFactory(unit=unit, name="Luis Ruiz")

    response = preview_roster(console_client, f"{ROSTER}\na101,LUIS RUÍZ,,")

    assert response.context["plan"].counts == {"new": 1, "changed": 1, "unchanged": 1, "moved_out": 0}


def test_preview_stores_nothing(console_client, settings):
    preview_roster(console_client, ROSTER)

    assert not Unit.objects.exists()
    assert not settings.MEDIA_ROOT.exists()


@pytest.mark.parametrize("roster", ["Unit,Name,<img>\n<img>,<img>,", "Unit,Name,Email\n1,Ana,<img>"])
def test_preview_escapes_the_text_of_the_file(console_client, roster):
    response = preview_roster(console_client, roster)

    assert "&lt;img&gt;" in response.text
    assert "<img>" not in response.text


def test_one_faulty_row_imports_nothing(console_client):
    response = confirm_roster(console_client, f"{ROSTER}\nC-303,Eva Gil,eva@,", digest="")

    assert "Row 4: Email" in response.text
    assert not Unit.objects.exists()


def test_second_import_changes_nothing(console_client):
    import_roster(console_client, ROSTER)
    expected_rows = list(Resident.objects.order_by("id").values())

    response = import_roster(console_client, ROSTER)

    assert get_message_texts(response)[-1] == "Residents imported. New: 0. Changed: 0. Unchanged: 2."
    assert list(Resident.objects.order_by("id").values()) == expected_rows


def test_concurrent_confirmations_import_once(transactional_db, administrator):
    clients = [create_console_client(administrator.user) for _ in range(3)]
    digest = get_preview_digest(clients[0], ROSTER)

    responses = run_concurrently([lambda client=client: confirm_roster(client, ROSTER, digest) for client in clients])

    assert [response.status_code for response in responses] == [302] * 3
    assert Resident.objects.count() == 2


def test_blank_cell_keeps_the_stored_contact(console_client, resident):
    import_roster(console_client, "Unit,Name,Email,Phone\nA-101,Ana Ruiz,,222 123 4567")

    assert Resident.objects.values_list("email", "phone", "qr_token").get() == (
        resident.email,
        "+522221234567",
        resident.qr_token,
    )


def test_changed_email_ends_portal_sessions(console_client, unit, published_events, run_on_commit):
    ResidentFactory(unit=unit, name="Ana Ruiz", user=UserFactory())

    with run_on_commit():
        import_roster(console_client, ROSTER)

    assert "session:ended" in [event.event for event in published_events]


def test_former_resident_is_not_added_again(console_client, unit):
    ResidentFactory(unit=unit, name="Ana Ruiz", active=False)

    import_roster(console_client, ROSTER)

    assert not unit.residents.get().active


def test_row_that_fits_two_stored_residents_is_refused(console_client, unit):
    ResidentFactory.create_batch(2, unit=unit, name="Ana Ruiz")

    assert "Row 2: Several residents of A-101 are named Ana Ruiz" in preview_roster(console_client, ROSTER).text


def test_confirmation_needs_the_previewed_file(console_client):
    response = confirm_roster(console_client, f"{ROSTER}\nC-303,Eva Gil,,", get_preview_digest(console_client, ROSTER))

    assert "changed after the preview" in response.text
    assert not Unit.objects.exists()


def test_confirmation_needs_the_previewed_complex(operator_client, complex):
    digest = get_preview_digest(operator_client, ROSTER)
    submit_dialog(operator_client, ComplexFactory(), "open")

    confirm_roster(operator_client, ROSTER, digest)

    assert not Unit.objects.exists()


def test_file_over_five_megabytes_is_refused(console_client):
    assert "larger than 5 MB" in preview_roster(console_client, ROSTER.ljust(MAX_FILE_BYTES + 1)).text


def test_other_file_type_is_refused(console_client):
    assert "Save the list as an Excel workbook" in preview_roster(console_client, ROSTER, "roster.xls").text


def test_import_makes_no_query_for_each_row(console_client):
    roster = "Unit,Name\n" + "\n".join(f"House {index},Resident {index}" for index in range(300))

    with capture_queries() as queries:
        import_roster(console_client, roster)

    assert Resident.objects.count() == 300
    assert len(queries) <= 20


@pytest.mark.parametrize("language", ["en", "es"])
def test_filled_template_is_read_completely(console_client, language):
    response = console_client.get(reverse("admin:roster_template"), headers={"Accept-Language": language})
    workbook = load_workbook(io.BytesIO(response.getvalue()))
    workbook.active.append(["007", "Ana", "ana@example.com", "2221234567", "ana.ruiz"])

    assert read_workbook_entries(workbook) == [
        ("007", "Ana", {"email": "ana@example.com", "phone": "+522221234567", "whatsapp_username": "ana.ruiz"})
    ]
