import pytest

from garita.complexes.models import Gate, Resident, Unit
from garita.console.tests.support import (
    DIALOG_DATA,
    build_url,
    get_form_errors,
    get_message_texts,
    run_list_action,
    submit_dialog,
    submit_form,
)
from garita.console.views import qr_cards
from garita.notifications.tests.support import deliver_mails
from garita.portal.templatetags.portal import render_qr_code
from tests.factories import ResidentFactory, UserFactory
from tests.support import capture_queries


def scan_token(client, token):
    return client.post("/scans", {"token": token}).json()["state"]


def test_new_unit_belongs_to_the_complex(console_client, complex):
    console_client.post(build_url(Unit, "add"), {"label": "C-303"})

    assert complex.units.get().label == "C-303"


@pytest.mark.parametrize(("model", "field_name", "value"), [(Unit, "label", "a 101"), (Gate, "name", "north gate")])
def test_duplicate_location_is_refused(console_client, unit, model, field_name, value):
    response = console_client.post(build_url(model, "add"), {field_name: value})

    assert "already exists" in get_form_errors(response)[field_name][0]


def test_unit_in_use_is_not_deleted(console_client, unit, resident):
    response = console_client.post(build_url(Unit, "delete", unit.id), {"post": "yes"})

    assert "This cannot be deleted" in response.text
    assert Unit.objects.exists()


def test_residents_without_records_are_deleted(console_client, resident):
    run_list_action(console_client, "delete_selected", [resident], post="yes")

    assert not Resident.objects.exists()


def test_phone_is_read_in_the_country_of_the_complex(console_client, unit):
    console_client.post(build_url(Resident, "add"), {"name": "Eva Gil", "unit": unit.id, "phone": "222 123 4567"})

    assert unit.residents.get().phone == "+522221234567"


def test_name_that_holds_a_phone_number_is_refused(console_client, resident):
    response = submit_form(console_client, resident, {"name": "Ana Ruiz 222 123 4567"})

    assert list(get_form_errors(response)) == ["name"]


def test_changed_email_ends_portal_sessions(console_client, unit, published_events, run_on_commit):
    resident = ResidentFactory(unit=unit, user=UserFactory())

    with run_on_commit():
        submit_form(console_client, resident, {"name": resident.name, "email": "new@example.com"})

    assert "session:ended" in [event.event for event in published_events]


def test_invitation_is_mailed(console_client, resident):
    submit_dialog(console_client, resident, "send_invitation")

    assert [mail.to for mail in deliver_mails()] == [[resident.email]]


def test_invitation_reports_residents_without_email(console_client, unit, resident):
    response = run_list_action(console_client, "invite_selected", [resident, ResidentFactory(unit=unit, email="")])

    assert get_message_texts(response) == ["1 invitation was sent. 1 resident has no email or has moved out."]


def test_invite_all_skips_those_already_invited(console_client, unit, resident):
    ResidentFactory(unit=unit, user=UserFactory())

    console_client.post(build_url(Resident, "invite_all"), DIALOG_DATA)

    assert [mail.to for mail in deliver_mails()] == [[resident.email]]


def test_invite_all_includes_a_resident_whose_email_was_corrected(console_client, resident):
    submit_dialog(console_client, resident, "send_invitation")
    submit_form(console_client, resident, {"name": resident.name, "email": "new@example.com"})

    console_client.post(build_url(Resident, "invite_all"), DIALOG_DATA)

    assert deliver_mails()[-1].to == ["new@example.com"]


def test_invite_all_makes_one_query_for_each_resident(console_client, unit):
    ResidentFactory.create_batch(20, unit=unit)

    with capture_queries() as queries:
        console_client.post(build_url(Resident, "invite_all"), DIALOG_DATA)

    assert len(queries) <= 20 + 10


def test_cards_hold_the_qr_of_current_residents(console_client, unit, resident):
    ResidentFactory(unit=unit, name="Former Tenant", active=False)

    response = console_client.get(build_url(Resident, "print_all"))

    assert render_qr_code(resident.qr_token, resident.name) in response.text
    assert "Former Tenant" not in response.text


def test_large_selection_is_printed_in_parts(console_client, unit, monkeypatch):
    monkeypatch.setattr(qr_cards, "CARDS_PER_PAGE", 2)
    residents = [ResidentFactory(unit=unit, name=name) for name in ["Ana", "Eva", "Luis"]]

    response = run_list_action(console_client, "print_selected", residents, page=2)

    assert list(response.context["residents"]) == residents[2:]
    assert "Part 1" in response.text
    assert all(f'name="_selected_action" value="{resident.id}"' in response.text for resident in residents)


def test_replaced_qr_no_longer_scans(console_client, guard_client, resident):
    submit_dialog(console_client, resident, "replace_qr")

    assert scan_token(guard_client, resident.qr_token) == "unknown"
    assert scan_token(guard_client, Resident.objects.get().qr_token) == "resident"


def test_move_out_ends_access(console_client, guard_client, resident):
    submit_dialog(console_client, resident, "move_out")

    assert not Resident.objects.get().active
    assert scan_token(guard_client, resident.qr_token) == "unknown"
