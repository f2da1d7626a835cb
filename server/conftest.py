from collections import namedtuple
from datetime import timedelta

import pytest
from django.utils import timezone
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from garita.accounts.models import Staff
from garita.core.events import event_manager
from garita.core.publishing import publishing_executor
from tests import factories
from tests.support import create_session_client, create_staff_client

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

PublishedEvent = namedtuple("PublishedEvent", ["room", "event", "payload"])


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(autouse=True)
def publish_synchronously(monkeypatch):
    monkeypatch.setattr(publishing_executor, "submit", lambda function: function())


@pytest.fixture
def published_events(monkeypatch):
    """The events that were emitted. They are emitted on commit, so act inside `with run_on_commit():`."""
    events = []
    monkeypatch.setattr(
        event_manager, "emit", lambda event, payload, room: events.append(PublishedEvent(room, event, payload))
    )
    return events


@pytest.fixture
def run_on_commit(django_capture_on_commit_callbacks):
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def complex(db):
    return factories.ComplexFactory(name="Los Olivos")


@pytest.fixture
def gate(complex):
    return factories.GateFactory(complex=complex, name="North Gate")


@pytest.fixture
def unit(complex):
    return factories.UnitFactory(complex=complex, label="A-101")


@pytest.fixture
def resident(unit):
    return factories.ResidentFactory(unit=unit, name="Ana Ruiz")


@pytest.fixture
def guard(complex, gate):
    return factories.StaffFactory(complex=complex, gate=gate, name="Diego Ramos")


@pytest.fixture
def administrator(complex, gate):
    return factories.StaffFactory(complex=complex, gate=gate, name="Marta Salinas", role=Staff.Role.ADMIN)


@pytest.fixture
def guard_session(guard):
    return factories.StaffSessionFactory(staff=guard, started_at=timezone.now() - timedelta(hours=8))


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def guard_client(guard_session):
    return create_session_client(guard_session)


@pytest.fixture
def administrator_client(administrator):
    return create_staff_client(administrator)
