from garita.parcels.tests.factories import ParcelFactory
from tests.factories import VisitFactory


def test_active_visits_exclude_residents_and_closed_visits(guard, guard_client):
    VisitFactory(entry_staff=guard)
    VisitFactory(entry_staff=guard, person_type="supplier")
    VisitFactory(entry_staff=guard, person_type="resident")
    VisitFactory(entry_staff=guard, status="closed")

    assert guard_client.get("/summary").json()["activeVisitCount"] == 2


def test_only_an_admin_counts_the_visits_of_other_gates(complex, guard_client, administrator_client):
    VisitFactory(entry_staff__complex=complex)

    assert guard_client.get("/summary").json()["activeVisitCount"] == 0
    assert administrator_client.get("/summary").json()["activeVisitCount"] == 1


def test_only_pending_parcels_are_counted(guard_client, resident):
    ParcelFactory(resident=resident)
    ParcelFactory(resident=resident, delivered=True)

    assert guard_client.get("/summary").json()["pendingParcelCount"] == 1


def test_records_of_another_complex_are_not_counted(administrator_client):
    VisitFactory()
    ParcelFactory()

    assert administrator_client.get("/summary").json() == {"activeVisitCount": 0, "pendingParcelCount": 0}
