import pytest
from django.urls import reverse
from django.utils import timezone

from garita.chat.tests.factories import GateMessageFactory
from garita.complexes.models import Gate, Resident, Unit
from garita.console.tests.support import build_url, get_listed_rows, import_roster, run_list_action
from garita.parcels.models import Parcel
from garita.parcels.tests.builders import build_intake_body, build_reassign_body
from garita.parcels.tests.factories import ParcelFactory
from garita.portal.tests.support import create_resident_client, is_signed_in
from garita.visits.models import Visit
from garita.visits.tests.builders import build_entry_body, build_resident_entry_body
from tests.factories import GateFactory, ResidentFactory, StaffSessionFactory
from tests.support import build_replay_metadata


def delete_row(client, instance):
    return client.post(build_url(instance, "delete", instance.id), {"post": "yes"})


@pytest.fixture
def deleted_resident(console_client, resident):
    run_list_action(console_client, "delete_selected", [resident], post="yes")
    return resident


@pytest.fixture
def deleted_unit(console_client, unit, deleted_resident):
    run_list_action(console_client, "delete_selected", [unit], post="yes")
    return unit


@pytest.fixture
def replay_request(guard_client, guard_session):
    replay_metadata = build_replay_metadata(guard_session, timezone.now())
    return lambda path, body: guard_client.post(path, body | {"replayMetadata": replay_metadata})


def test_queued_entry_of_a_deleted_resident_is_stored(replay_request, deleted_resident):
    response = replay_request("/visits", build_resident_entry_body(deleted_resident))

    assert response.status_code == 201
    assert response.json()["conflictCodes"] == ["resident_moved_out"]


def test_queued_entry_for_a_deleted_unit_is_found_in_the_log(replay_request, guard_client, deleted_unit):
    replay_request("/visits", build_entry_body(deleted_unit))

    visits = guard_client.get("/visits", {"q": "a101"}).json()["results"]

    assert [(visit["unitLabel"], visit["conflictCodes"]) for visit in visits] == [("A-101", ["unit_deleted"])]


def test_queued_parcel_is_stored_after_deletions_from_the_detail_pages(replay_request, console_client, unit, resident):
    delete_row(console_client, resident)
    delete_row(console_client, unit)

    response = replay_request("/parcels", build_intake_body(resident))

    assert response.status_code == 201
    assert response.json()["conflictCodes"] == ["unit_deleted", "resident_moved_out"]


def test_queued_parcel_can_be_reassigned_after_a_new_import(
    replay_request, console_client, administrator_client, deleted_unit, deleted_resident
):
    intake_body = build_intake_body(deleted_resident)
    replay_request("/parcels", intake_body)
    import_roster(console_client, "Unit,Name\nA-101,Ana Ruiz")
    new_resident = Resident.objects.get()

    response = administrator_client.post(f"/parcels/{intake_body['id']}/reassign", build_reassign_body(new_resident))

    assert response.status_code == 200
    assert response.json()["residentId"] == str(new_resident.id)


@pytest.mark.parametrize(
    ("model", "path", "build_body"),
    [(Visit, "/visits", build_resident_entry_body), (Parcel, "/parcels", build_intake_body)],
)
def test_console_explains_the_conflict(
    replay_request, console_client, deleted_unit, deleted_resident, model, path, build_body
):
    body = build_body(deleted_resident)
    replay_request(path, body)

    response = console_client.get(build_url(model, "change", body["id"]))

    assert "The unit had been deleted" in response.text


@pytest.mark.parametrize("path", ["/visits", "/parcels", "/chat/threads"])
def test_live_request_refuses_a_deleted_unit(guard_client, deleted_unit, deleted_resident, path):
    response = guard_client.post(path, build_intake_body(deleted_resident) | build_entry_body(deleted_unit))

    assert response.status_code == 400
    assert "unitId" in response.json()["fields"]


@pytest.mark.parametrize("path", ["/visits", "/parcels", "/calls"])
def test_live_request_refuses_a_deleted_resident(guard_client, deleted_resident, path):
    body = build_intake_body(deleted_resident) | build_resident_entry_body(deleted_resident) | {"channel": "app"}

    response = guard_client.post(path, body)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["residentId"])


def test_parcel_is_not_reassigned_to_a_deleted_resident(administrator_client, unit, deleted_resident):
    parcel = ParcelFactory(resident=ResidentFactory(unit=unit))

    response = administrator_client.post(f"/parcels/{parcel.id}/reassign", build_reassign_body(deleted_resident))

    assert (response.status_code, list(response.json()["fields"])) == (400, ["residentId"])


def test_directory_omits_deleted_rows(guard_client, deleted_unit):
    directory = guard_client.get("/directory").json()

    assert (directory["units"], directory["residents"]) == ([], [])


@pytest.mark.parametrize("model", [Unit, Resident])
def test_console_list_omits_deleted_rows(console_client, deleted_unit, model):
    assert get_listed_rows(console_client, model) == []


def test_chat_search_omits_a_deleted_resident(console_client, guard_client, unit, resident):
    GateMessageFactory(thread__unit=unit)

    delete_row(console_client, resident)

    assert guard_client.get("/chat/threads", {"q": "ruiz"}).json()["results"] == []


def test_dashboard_asks_for_an_import_again(console_client, deleted_resident):
    response = console_client.get(reverse("admin:index"))

    assert not response.context["setup_steps"]["has_residents"]


def test_same_file_is_imported_again_after_a_deletion(console_client):
    roster_text = "Unit,Name,Email\nB-202,Eva Gil,eva@example.com"
    import_roster(console_client, roster_text)
    delete_row(console_client, Resident.objects.get())
    delete_row(console_client, Unit.objects.get())

    import_roster(console_client, roster_text)

    assert Unit.objects.get(label="B-202").residents.get(active=True).email == "eva@example.com"


@pytest.mark.parametrize("fixture_name", ["unit", "resident"])
def test_deletion_notifies_devices(console_client, published_events, run_on_commit, request, fixture_name):
    instance = request.getfixturevalue(fixture_name)

    with run_on_commit():
        delete_row(console_client, instance)

    assert [event.payload for event in published_events] == [{"resource": "directory"}]


def test_deletion_erases_contact_details(console_client, unit):
    resident = ResidentFactory(unit=unit, email="eva@example.com", phone="+522221234567", whatsapp_username="eva.gil")

    delete_row(console_client, resident)

    resident.refresh_from_db()
    assert (resident.email, resident.phone, resident.whatsapp_username) == ("", "", "")


def test_qr_of_a_deleted_resident_is_unknown(guard_client, deleted_resident):
    response = guard_client.post("/scans", {"token": deleted_resident.qr_token})

    assert response.json()["state"] == "unknown"


def test_deletion_ends_the_portal_session(console_client, resident):
    portal_client = create_resident_client(resident)

    delete_row(console_client, resident)

    assert not is_signed_in(portal_client)


def test_gate_of_a_past_sign_in_is_not_deleted(console_client, guard):
    former_gate = GateFactory(complex=guard.complex)
    StaffSessionFactory(staff=guard, gate=former_gate, ended_at=timezone.now())

    response = delete_row(console_client, former_gate)

    assert "This cannot be deleted" in response.text
    assert Gate.objects.contains(former_gate)
