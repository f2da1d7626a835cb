import pytest
from django.core.exceptions import ValidationError

from garita.complexes.models import Complex
from garita.core.events import get_complex_room


@pytest.mark.parametrize("field_name", [*Complex.PLAN_FIELDS, *Complex.PHOTO_RULE_FIELDS])
def test_plan_or_photo_rule_change_raises_the_config_version(complex, field_name):
    setattr(complex, field_name, not getattr(complex, field_name))

    complex.save()

    assert Complex.objects.get().config_version == 2


def test_stale_instance_does_not_lower_the_config_version(complex):
    Complex.objects.update(config_version=5)

    complex.save()

    assert Complex.objects.get().config_version == 5


def test_rename_restarts_no_device(complex, published_events, run_on_commit):
    complex.name = "Los Olivos II"

    with run_on_commit():
        complex.save()

    assert published_events == []


def test_pause_is_published_with_its_reason(complex, published_events, run_on_commit):
    complex.status = Complex.Status.PAUSED
    complex.pause_reason = "Maintenance"

    with run_on_commit():
        complex.save()

    room = get_complex_room(complex.id)
    assert published_events == [(room, "complex:status", {"status": "paused", "reason": "Maintenance"})]


def test_new_minimum_version_is_published(complex, published_events, run_on_commit):
    complex.min_app_version = "1.10.0"

    with run_on_commit():
        complex.save()

    room = get_complex_room(complex.id)
    assert published_events == [(room, "config:changed", {"minAppVersion": "1.10.0", "configVersion": 1})]


@pytest.mark.parametrize(
    ("field_name", "value"), [("time_zone", "Mexico City"), ("country", "ZZ"), ("min_app_version", "v2")]
)
def test_invalid_setting_is_refused(complex, field_name, value):
    setattr(complex, field_name, value)

    with pytest.raises(ValidationError, match=field_name):
        complex.full_clean()
