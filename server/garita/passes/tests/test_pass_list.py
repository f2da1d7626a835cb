import hashlib
from datetime import timedelta

import pytest
from django.utils import timezone

from garita.passes.models import Pass
from garita.passes.services import revoke_pass
from tests.factories import PassFactory


def list_passes(client, **query):
    return client.get("/passes", query).json()["results"]


def test_list_holds_the_digest_and_not_the_token_or_the_share_id(guard_client, unit):
    guest_pass = PassFactory(unit=unit)

    response = guard_client.get("/passes")

    assert response.json()["results"][0]["tokenHash"] == hashlib.sha256(guest_pass.token.encode()).hexdigest()
    assert guest_pass.token not in response.text
    assert str(guest_pass.share_id) not in response.text


@pytest.mark.parametrize(("days_since_end", "expected_count"), [(6, 1), (8, 0)])
def test_ended_pass_stays_listed_for_seven_days(guard_client, unit, days_since_end, expected_count):
    valid_to = timezone.now() - timedelta(days=days_since_end)
    PassFactory(unit=unit, valid_from=valid_to - timedelta(hours=1), valid_to=valid_to)

    assert len(list_passes(guard_client)) == expected_count


def test_since_returns_only_the_pass_that_was_revoked_meanwhile(guard_client, unit):
    revoked_pass, _ = PassFactory.create_batch(2, unit=unit)
    Pass.objects.update(updated_at=timezone.now() - timedelta(hours=1))
    server_time = guard_client.get("/passes").json()["serverTime"]
    revoke_pass(guest_pass=revoked_pass)

    passes = list_passes(guard_client, since=server_time)

    assert [(entry["id"], entry["status"]) for entry in passes] == [(str(revoked_pass.id), "revoked")]


def test_since_includes_a_change_that_committed_late(guard_client, unit):
    guest_pass = PassFactory(unit=unit)

    passes = list_passes(guard_client, since=(guest_pass.updated_at + timedelta(seconds=59)).isoformat())

    assert len(passes) == 1


def test_since_returns_the_passes_of_a_renamed_unit(guard_client, unit):
    PassFactory(unit=unit)
    Pass.objects.update(updated_at=timezone.now() - timedelta(hours=1))
    unit.label = "D-404"
    unit.save()

    passes = list_passes(guard_client, since=timezone.now().isoformat())

    assert [entry["unitLabel"] for entry in passes] == ["D-404"]
