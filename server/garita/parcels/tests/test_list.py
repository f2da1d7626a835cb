from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from garita.core.pagination import ForwardCursorPagination
from garita.parcels.tests.factories import ParcelFactory

COPY_PARCEL_SQL = """
    INSERT INTO parcels_parcel
    SELECT copy.*
    FROM parcels_parcel AS original, generate_series(1, %s) AS number, jsonb_populate_record(
        original,
        jsonb_build_object(
            'id', md5(number::text),
            'received_at', original.received_at + number * interval '1 minute',
            'search_text', ' c305 tomas vega ' || 4410000000 + number * 7919
        )
    ) AS copy
"""


def list_parcel_ids(client, **params):
    return [parcel["id"] for parcel in client.get("/parcels", params).json()["results"]]


def test_list_pages_through_every_gate_newest_first(guard_client, resident):
    now = timezone.now()
    parcels = [
        ParcelFactory(resident=resident, received_at=now - timedelta(minutes=index))
        for index in range(ForwardCursorPagination.page_size + 1)
    ]

    first_page = guard_client.get("/parcels").json()
    second_page = guard_client.get(first_page["next"]).json()

    listed_parcels = first_page["results"] + second_page["results"]
    assert [parcel["id"] for parcel in listed_parcels] == [str(parcel.id) for parcel in parcels]


def test_list_leaves_out_other_complexes(guard_client, pending_parcel):
    ParcelFactory()

    assert list_parcel_ids(guard_client) == [str(pending_parcel.id)]


def test_list_filters_by_status(guard_client, resident, pending_parcel):
    delivered_parcel = ParcelFactory(resident=resident, delivered=True)

    assert list_parcel_ids(guard_client, status="pending") == [str(pending_parcel.id)]
    assert list_parcel_ids(guard_client, status="delivered") == [str(delivered_parcel.id)]


def test_list_filters_by_unit(guard_client, pending_parcel, other_unit_resident):
    ParcelFactory(resident=other_unit_resident)

    assert list_parcel_ids(guard_client, unitId=pending_parcel.unit_id) == [str(pending_parcel.id)]


@pytest.mark.parametrize(
    ("tracking", "query"),
    [
        ("1001921334250001000300123456789012", "1234 5678 9012"),
        ("420787459400100000000000000006", "9400100000000000000006"),
        ("9400100000000000000006", "9400 1000 0000 0000 0000 06"),
        ("LOCAL-77", "local 77"),
        ("", "a-101"),
        ("", "RUÍZ ana"),
    ],
)
def test_search_finds_a_parcel(guard_client, resident, other_unit_resident, tracking, query):
    parcel = ParcelFactory(resident=resident, tracking=tracking)
    ParcelFactory(resident=other_unit_resident)

    assert list_parcel_ids(guard_client, q=query) == [str(parcel.id)]


def test_search_follows_a_renamed_unit(guard_client, unit, pending_parcel):
    unit.label = "Casa 14"
    unit.save()

    assert list_parcel_ids(guard_client, q="casa 14") == [str(pending_parcel.id)]


def test_search_follows_a_renamed_recipient(guard_client, resident, pending_parcel):
    resident.name = "Ana Peña"
    resident.save()

    assert list_parcel_ids(guard_client, q="pena") == [str(pending_parcel.id)]


def test_search_uses_the_trigram_index_at_100_000_parcels(guard_client, resident):
    parcel = ParcelFactory(resident=resident, tracking="771204558190")
    with connection.cursor() as cursor:
        cursor.execute(COPY_PARCEL_SQL, [100_000])
        cursor.execute("SELECT gin_clean_pending_list('parcel_search'); ANALYZE parcels_parcel")

    with CaptureQueriesContext(connection) as queries:
        parcel_ids = list_parcel_ids(guard_client, q="7712 0455 8190")

    [search_sql] = [query["sql"] for query in queries if "LIKE" in query["sql"]]
    with connection.cursor() as cursor:
        cursor.execute(f"EXPLAIN {search_sql}")
        assert "Bitmap Index Scan on parcel_search" in str(cursor.fetchall())
    assert parcel_ids == [str(parcel.id)]
