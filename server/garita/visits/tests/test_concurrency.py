from collections import Counter
from functools import partial

import pytest

from garita.passes.models import Pass
from garita.visits.models import Visit
from garita.visits.tests.builders import build_pass_entry_body, build_resident_entry_body
from tests.factories import PassFactory, VisitFactory
from tests.support import create_session_client, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def post_concurrently(session, path, bodies):
    """Return how many responses had each `(status, error code)`."""
    responses = run_concurrently([partial(create_session_client(session).post, path, body) for body in bodies])
    return Counter((response.status_code, response.json().get("code")) for response in responses)


def test_fifty_copies_of_one_entry_give_one_visit_and_one_use(guard_session, unit):
    body = build_pass_entry_body(PassFactory(unit=unit))

    outcomes = post_concurrently(guard_session, "/visits", [body] * 50)

    assert outcomes == {(201, None): 1, (200, None): 49}
    assert (Visit.objects.count(), Pass.objects.get().uses) == (1, 1)


def test_fifty_different_entries_on_a_single_use_pass_admit_one(guard_session, unit):
    guest_pass = PassFactory(unit=unit)

    outcomes = post_concurrently(guard_session, "/visits", [build_pass_entry_body(guest_pass) for _ in range(50)])

    assert outcomes == {(201, None): 1, (409, "pass_used"): 49}
    assert (Visit.objects.count(), Pass.objects.get().uses) == (1, 1)


def test_concurrent_entries_of_a_resident_leave_one_open_visit(guard_session, resident):
    outcomes = post_concurrently(guard_session, "/visits", [build_resident_entry_body(resident) for _ in range(10)])

    assert outcomes == {(201, None): 10}
    assert Visit.objects.filter(status="open").count() == 1


def test_concurrent_exits_close_the_visit_once(guard, guard_session):
    visit = VisitFactory(entry_staff=guard)

    outcomes = post_concurrently(guard_session, f"/visits/{visit.id}/exit", [{}] * 10)

    assert outcomes == {(200, None): 1, (409, "visit_closed"): 9}
