from datetime import timedelta

import pytest
from django.urls import reverse
from django.utils import timezone

from garita.accounts.models import Staff
from garita.console.tests.support import build_url, get_form_errors, submit_dialog, submit_form
from garita.notifications.tests.support import deliver_mails, get_action_url
from tests.factories import PASSWORD, ComplexFactory, StaffFactory

NEW_PASSWORD = "orange tree lantern"


@pytest.fixture
def staff_data(gate):
    return {"name": "Tomás Vega", "email": "tomas@example.com", "role": "guard", "gate": gate.id, "active": "on"}


def set_password(client, link, password=NEW_PASSWORD):
    return client.post(link, {"new_password1": password, "new_password2": password})


def request_link(client, email):
    return client.post(reverse("admin_password_reset"), {"email": email})


def sign_in_to_app(client, email, password):
    return client.post("/auth/login", {"email": email, "password": password}, content_type="application/json")


def sign_in_to_console(client, staff):
    return client.post(reverse("admin:login"), {"username": staff.user.email, "password": PASSWORD})


def test_admin_signs_in_to_the_dashboard(client, administrator):
    assert sign_in_to_console(client, administrator).url == reverse("admin:index")


@pytest.mark.parametrize(("role", "active"), [("guard", True), ("admin", False)])
def test_only_an_active_admin_signs_in(client, db, role, active):
    response = sign_in_to_console(client, StaffFactory(role=role, active=active))

    assert "This console is for administrators" in response.text


def test_new_guard_sets_a_password_and_signs_in_to_the_app(client, console_client, staff_data):
    console_client.post(build_url(Staff, "add"), staff_data | {"permissions": "parcel.reassign"})

    set_password(client, get_action_url(deliver_mails()[0]))

    response = sign_in_to_app(client, "tomas@example.com", NEW_PASSWORD)
    assert response.json()["staff"]["permissions"] == ["parcel.reassign"]


def test_permission_can_be_removed(console_client, complex, staff_data):
    staff = StaffFactory(complex=complex, user__email=staff_data["email"], permissions=["parcel.reassign"])

    submit_form(console_client, staff, staff_data)

    staff.refresh_from_db()
    assert staff.permissions == []


def test_mail_is_in_the_language_of_the_complex(console_client, complex, guard):
    complex.language = "es"
    complex.save()

    submit_dialog(console_client, guard, "send_link")

    assert deliver_mails()[0].subject == "Restablece tu contraseña de Garita"


def test_admin_cannot_take_over_an_existing_account(console_client, guard, operator, staff_data):
    data = staff_data | {"email": operator.email.upper()}

    assert list(get_form_errors(console_client.post(build_url(Staff, "add"), data))) == ["email"]
    assert list(get_form_errors(submit_form(console_client, guard, data))) == ["email"]


def test_admin_cannot_edit_the_staff_profile_of_an_operator(console_client, complex, operator, staff_data):
    assert submit_form(console_client, StaffFactory(complex=complex, user=operator), staff_data).status_code == 404


def test_admin_cannot_raise_their_own_rights(console_client, complex, administrator, staff_data):
    submit_form(console_client, administrator, staff_data | {"is_superuser": "on", "complex": ComplexFactory().id})

    assert Staff.objects.values_list("name", "complex", "user__is_superuser").get() == ("Tomás Vega", complex.id, False)


def test_admin_cannot_lock_themselves_out(console_client, administrator, staff_data):
    submit_form(console_client, administrator, staff_data | {"active": ""})

    assert console_client.get(reverse("admin:index")).status_code == 200


def test_disabling_a_guard_ends_their_session(console_client, guard, guard_client, staff_data):
    submit_form(console_client, guard, staff_data | {"email": guard.user.email, "active": ""})

    assert guard_client.get("/config").status_code == 401


def test_changed_email_invalidates_password_and_session(client, console_client, guard, guard_client, staff_data):
    submit_form(console_client, guard, staff_data)

    assert guard_client.get("/config").status_code == 401
    assert sign_in_to_app(client, staff_data["email"], PASSWORD).status_code == 401


def test_link_works_once(client, guard):
    request_link(client, guard.user.email)
    link = get_action_url(deliver_mails()[0])

    assert "Your password is saved" in set_password(client, link).text
    assert "This link no longer works" in set_password(client, link).text


def test_link_expires_after_three_days(client, guard, time_machine):
    request_link(client, guard.user.email)
    link = get_action_url(deliver_mails()[0])

    time_machine.move_to(timezone.now() + timedelta(days=3, minutes=1))

    assert "This link no longer works" in set_password(client, link).text


def test_weak_password_is_refused(client, guard):
    request_link(client, guard.user.email)

    assert "too short" in set_password(client, get_action_url(deliver_mails()[0]), "abc").text


def test_unknown_email_gets_the_same_page_and_no_mail(client, db):
    assert "Check your email" in request_link(client, "nobody@example.com").text
    assert deliver_mails() == []


def test_sixth_request_sends_no_mail(client, guard):
    for _ in range(5):
        request_link(client, guard.user.email)

    response = request_link(client, guard.user.email.upper())

    assert "Too many" in response.text
    assert len(deliver_mails()) == 5
