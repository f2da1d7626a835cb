from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import PASSWORD, StaffFactory, UserFactory


def log_in(client, email, password=PASSWORD, **request_options):
    return client.post("/auth/login", {"email": email, "password": password}, **request_options)


def fail_ten_logins(client, email):
    for index in range(10):
        log_in(client, email.upper() if index % 2 else email, "wrong")


def test_login_returns_the_profile_and_the_complex(anonymous_client, guard):
    login = log_in(anonymous_client, guard.user.email).json()

    assert (login["staff"]["name"], login["staff"]["gateName"]) == ("Diego Ramos", "North Gate")
    assert (login["complex"]["name"], login["complex"]["utcOffset"]) == ("Los Olivos", "-06:00")
    assert set(login["complex"]["plan"]) == {"access", "parcels", "chat", "callApp", "callWhatsApp", "callPhone"}


def test_login_token_authenticates_later_requests(anonymous_client, guard):
    token = log_in(anonymous_client, guard.user.email).json()["token"]

    response = anonymous_client.get("/config", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["staff"]["id"] == str(guard.id)


def test_login_ignores_case_and_spaces_around_the_email(anonymous_client, guard):
    assert log_in(anonymous_client, f" {guard.user.email.upper()} ").status_code == 200


@pytest.mark.parametrize("is_active", [True, False])
def test_wrong_password_reveals_nothing_about_the_account(anonymous_client, is_active):
    staff = StaffFactory(active=is_active)

    response = log_in(anonymous_client, staff.user.email, "wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")
    assert response.json() == log_in(anonymous_client, "nobody@example.com").json()


def test_disabled_account_is_refused(anonymous_client):
    response = log_in(anonymous_client, StaffFactory(active=False).user.email)

    assert (response.status_code, response.json()["code"]) == (403, "account_disabled")


def test_user_without_a_staff_profile_is_refused(anonymous_client):
    response = log_in(anonymous_client, UserFactory(is_superuser=True).email)

    assert (response.status_code, response.json()["code"]) == (403, "not_staff")


def test_error_message_follows_accept_language(anonymous_client):
    response = log_in(anonymous_client, "nobody@example.com", headers={"Accept-Language": "es-MX"})

    assert response.json()["message"] == "Correo o contraseña incorrectos"


def test_ten_failures_in_any_letter_case_lock_the_account(anonymous_client, guard):
    fail_ten_logins(anonymous_client, guard.user.email)

    response = log_in(anonymous_client, guard.user.email)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_lock_does_not_affect_a_colleague_at_the_same_address(anonymous_client, guard, administrator):
    fail_ten_logins(anonymous_client, guard.user.email)

    assert log_in(anonymous_client, administrator.user.email).status_code == 200


def test_lock_does_not_affect_another_address(anonymous_client, guard):
    fail_ten_logins(anonymous_client, guard.user.email)

    assert log_in(anonymous_client, guard.user.email, REMOTE_ADDR="192.0.2.7").status_code == 200


def test_lock_ends_after_fifteen_minutes(anonymous_client, guard, time_machine):
    fail_ten_logins(anonymous_client, guard.user.email)

    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert log_in(anonymous_client, guard.user.email).status_code == 200


def test_failed_login_logs_no_password(anonymous_client, guard, caplog):
    log_in(anonymous_client, guard.user.email, "mistyped-secret")

    assert "login failure" in caplog.text
    assert "mistyped-secret" not in caplog.text
