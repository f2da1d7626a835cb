import pytest
from django.core.management import call_command
from django.urls import reverse

from garita.accounts.models import User
from garita.complexes.models import Complex
from garita.console.tests.support import build_url, create_console_client, get_form_errors, submit_dialog, submit_form
from garita.notifications.tests.support import deliver_mails
from tests.factories import ComplexFactory

SETTINGS_DATA = {"language": "en", "photo_retention_days": 90, "min_app_version": "1.0.0"}
PROFILE_DATA = {"name": "Villa Naranjos", "time_zone": "America/Bogota", "country": "CO", "language": "en"}
CREATION_DATA = PROFILE_DATA | {"gate_name": "Main Gate", "admin_name": "Julia", "admin_email": "julia@example.com"}


def test_first_operator_starts_at_the_empty_list_of_complexes(db):
    call_command("createsuperuser", email="operator@example.com", interactive=False, verbosity=0)

    response = create_console_client(User.objects.get()).get(reverse("admin:index"), follow=True)

    assert "No complexes yet" in response.text


@pytest.mark.parametrize("path", ["/admin/visits/visit/export/csv/", "/admin/complexes/resident/import/preview/"])
def test_export_and_import_need_a_complex(operator_client, path):
    assert operator_client.post(path).status_code == 403


def test_operator_creates_a_complex_with_its_first_admin(operator_client):
    operator_client.post(build_url(Complex, "add"), CREATION_DATA)

    first_admin = Complex.objects.get(name="Villa Naranjos").staff.get()
    assert (first_admin.is_admin, first_admin.gate.name) == (True, "Main Gate")
    assert [mail.to for mail in deliver_mails()] == [["julia@example.com"]]


def test_first_admin_needs_an_unused_email(operator_client, operator):
    response = operator_client.post(build_url(Complex, "add"), CREATION_DATA | {"admin_email": operator.email})

    assert list(get_form_errors(response)) == ["admin_email"]


def test_operator_switches_between_complexes(operator_client, complex):
    other_complex = ComplexFactory(name="Torre Azul")

    submit_dialog(operator_client, other_complex, "open")

    assert operator_client.get(reverse("admin:index")).wsgi_request.complex == other_complex


def test_operator_changes_the_plan(operator_client, complex):
    submit_form(operator_client, complex, SETTINGS_DATA | PROFILE_DATA | {"plan_chat": "on"})

    assert Complex.objects.values_list("plan_chat", "plan_parcels", "config_version").get() == (True, False, 2)


def test_pbx_password_is_kept_but_never_shown(operator_client):
    complex = ComplexFactory(pbx_password="pbx-secret")

    submit_form(operator_client, complex, SETTINGS_DATA | PROFILE_DATA)

    assert Complex.objects.values_list("name", "pbx_password").get() == ("Villa Naranjos", "pbx-secret")
    assert "pbx-secret" not in operator_client.get(build_url(complex, "change", complex.id)).text


def test_pbx_change_refreshes_the_directory(operator_client, complex, published_events, run_on_commit):
    with run_on_commit():
        submit_form(operator_client, complex, SETTINGS_DATA | PROFILE_DATA | {"pbx_trunk": "trunk"})

    assert {"resource": "directory"} in [event.payload for event in published_events]


def test_admin_changes_photo_rules_and_app_version(console_client, complex, published_events, run_on_commit):
    with run_on_commit():
        submit_form(console_client, complex, SETTINGS_DATA | {"requires_plate_photo": "on", "min_app_version": "1.4.0"})

    assert [event.payload for event in published_events] == [{"minAppVersion": "1.4.0", "configVersion": 2}]


def test_admin_cannot_change_plan_or_pbx(console_client, complex):
    Complex.objects.update(plan_chat=False)

    response = submit_form(console_client, complex, SETTINGS_DATA | {"plan_chat": "on", "pbx_trunk": "other"})

    assert response.status_code == 302
    assert Complex.objects.values_list("plan_chat", "plan_parcels", "pbx_trunk").get() == (False, True, "")


def test_admin_cannot_change_a_gate_endpoint(console_client, gate):
    submit_form(console_client, gate, {"name": "East Gate", "phone_endpoint": "PJSIP/other"})

    gate.refresh_from_db()
    assert (gate.name, gate.phone_endpoint) == ("East Gate", "")


def test_admin_cannot_filter_by_the_pbx_password(console_client, complex):
    response = console_client.get(build_url(Complex, "changelist"), {"pbx_password__startswith": "a"})

    assert response.url == build_url(Complex, "change", complex.id)


def test_admin_cannot_create_a_complex(console_client):
    assert console_client.post(build_url(Complex, "add"), CREATION_DATA).status_code == 403


def test_pause_reaches_devices_with_its_reason(console_client, complex, published_events, run_on_commit):
    with run_on_commit():
        submit_dialog(console_client, complex, "pause_service", reason="Fire drill")

    assert [event.payload for event in published_events] == [{"status": "paused", "reason": "Fire drill"}]


def test_pause_needs_a_reason(console_client, complex):
    response = submit_dialog(console_client, complex, "pause_service", reason=" ")

    assert "This field is required" in response.text
    assert not Complex.objects.get().is_paused


def test_admin_resumes_a_paused_complex(console_client, complex):
    submit_dialog(console_client, complex, "pause_service", reason="Fire drill")

    submit_dialog(console_client, complex, "resume_service")

    assert Complex.objects.values_list("status", "pause_reason").get() == ("active", "")
