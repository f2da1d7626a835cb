from tests.factories import VisitFactory


def test_exit_closes_the_visit_and_records_who_and_where(guard, guard_client):
    visit = guard_client.post(f"/visits/{VisitFactory(entry_staff=guard).id}/exit").json()

    assert (visit["status"], visit["exitStaffName"], visit["exitGateName"]) == ("closed", "Diego Ramos", "North Gate")
    assert visit["exitAt"] > visit["entryAt"]


def test_closed_visit_leaves_the_active_filter(guard, guard_client):
    guard_client.post(f"/visits/{VisitFactory(entry_staff=guard).id}/exit")

    assert guard_client.get("/visits?active=true").json()["results"] == []
    assert len(guard_client.get("/visits?active=false").json()["results"]) == 1


def test_second_exit_is_refused(guard, guard_client):
    response = guard_client.post(f"/visits/{VisitFactory(entry_staff=guard, status='closed').id}/exit")

    assert (response.status_code, response.json()["code"]) == (409, "visit_closed")


def test_guard_cannot_close_the_visit_of_a_colleague(complex, guard_client):
    visit = VisitFactory(entry_staff__complex=complex)

    response = guard_client.post(f"/visits/{visit.id}/exit")

    assert (response.status_code, response.json()["code"]) == (403, "permission_denied")
    assert guard_client.get(f"/visits/{visit.id}").json()["canExit"] is False


def test_admin_closes_the_visit_of_any_guard(complex, administrator_client):
    visit = VisitFactory(entry_staff__complex=complex)

    assert administrator_client.post(f"/visits/{visit.id}/exit").status_code == 200


def test_any_guard_logs_the_exit_of_a_resident(complex, guard_client, resident):
    visit = VisitFactory(entry_staff__complex=complex, person_type="resident", resident=resident)

    assert guard_client.post(f"/visits/{visit.id}/exit").status_code == 200
