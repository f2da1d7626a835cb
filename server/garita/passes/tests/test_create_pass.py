from datetime import UTC, datetime, timedelta

import pytest
from django.core.exceptions import ValidationError

from garita.passes.models import Pass
from garita.passes.services import create_pass
from tests.factories import ResidentFactory

VALID_FROM = datetime(2027, 7, 10, 18, tzinfo=UTC)


@pytest.fixture
def pass_fields(unit, resident):
    window = {"valid_from": VALID_FROM, "valid_to": VALID_FROM + timedelta(hours=4)}
    return {"unit": unit, "host": resident, "guest_name": "Camila Torres", "max_uses": 1, **window}


def test_new_pass_is_announced_to_the_gates(pass_fields, published_events, run_on_commit):
    with run_on_commit():
        create_pass(**pass_fields)

    assert [event.payload for event in published_events] == [{"resource": "passes"}]


@pytest.mark.parametrize(("field_name", "value"), [("valid_to", VALID_FROM), ("max_uses", 0), ("guest_name", "")])
def test_invalid_pass_is_refused(pass_fields, field_name, value):
    with pytest.raises(ValidationError, match=field_name):
        create_pass(**{**pass_fields, field_name: value})

    assert not Pass.objects.exists()


def test_host_must_live_in_the_unit(complex, pass_fields):
    with pytest.raises(ValidationError, match="host"):
        create_pass(**{**pass_fields, "host": ResidentFactory(unit__complex=complex)})
