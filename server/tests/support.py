import re
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from garita.accounts.authentication import create_access_token
from garita.accounts.models import Staff
from tests.factories import StaffSessionFactory

TRANSACTION_CONTROL_PATTERN = re.compile(r"SAVEPOINT|RELEASE|ROLLBACK")


@dataclass(frozen=True)
class ApiRequest:
    path: str
    body: dict | None = None
    format: str = "json"


@dataclass(frozen=True)
class RouteCase:
    """A row of the route table.

    `build_request` creates records in the complex of the admin that it is given, and returns a request that succeeds.
    """

    method: str
    route: str
    build_request: Callable[[Staff], ApiRequest]
    max_queries: int
    is_public: bool = False


def create_session_client(session):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_access_token(session)}")
    return client


def create_staff_client(staff):
    return create_session_client(StaffSessionFactory(staff=staff))


def build_replay_metadata(session, recorded_at):
    return {"sessionId": str(session.id), "recordedAt": recorded_at.isoformat()}


@contextmanager
def capture_queries():
    """Collect the SQL of the block, without transaction control statements."""
    queries = []

    def record_query(execute, sql, params, many, context):
        if not TRANSACTION_CONTROL_PATTERN.match(sql):
            queries.append(sql)
        return execute(sql, params, many, context)

    with connection.execute_wrapper(record_query):
        yield queries


def run_concurrently(functions):
    """Start `functions` together, one thread each, and return their results. Needs `transactional_db`."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
