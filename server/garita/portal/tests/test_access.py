"""Rules that hold for every route. A new route is private unless it is added to PUBLIC_ROUTE_NAMES."""

from uuid import uuid4

import pytest
from django.test import Client
from django.urls import reverse

from garita.complexes.models import Complex, Resident
from garita.complexes.services import move_out_resident
from garita.portal.tests.support import SIGN_IN_PATH, create_resident_client, get_page_text, is_signed_in
from garita.portal.urls import urlpatterns
from tests.factories import ResidentFactory

PUBLIC_ROUTE_NAMES = {"sign-in", "sign-in-confirm", "invitation", "sign-out", "guest-pass"}
PRIVATE_ROUTES = [route for route in urlpatterns if route.name not in PUBLIC_ROUTE_NAMES]
PLAN_FLAGS = {"parcels": "plan_parcels", "passes": "plan_access", "chat": "plan_chat"}

for_each_private_route = pytest.mark.parametrize("route", PRIVATE_ROUTES, ids=lambda route: route.name)


def request_route(client, route):
    path = reverse(f"portal:{route.name}", kwargs={name: uuid4() for name in route.pattern.converters})
    response = client.get(path)
    return client.post(path) if response.status_code == 405 else response


@for_each_private_route
def test_route_needs_a_session(client, db, route):
    assert request_route(client, route).url == SIGN_IN_PATH


@for_each_private_route
def test_route_refuses_an_inactive_resident(resident_client, route):
    Resident.objects.update(active=False)

    assert request_route(resident_client, route).url == SIGN_IN_PATH


@for_each_private_route
def test_route_shows_the_reason_of_a_pause(resident_client, route):
    Complex.objects.update(status=Complex.Status.PAUSED, pause_reason="Contract renewal")

    response = request_route(resident_client, route)

    assert response.status_code == 403
    assert "Contract renewal" in get_page_text(response)


@for_each_private_route
@pytest.mark.parametrize(("path_prefix", "plan_flag"), PLAN_FLAGS.items())
def test_route_follows_the_plan(resident_client, route, path_prefix, plan_flag):
    Complex.objects.update(**{name: name != plan_flag for name in Complex.PLAN_FIELDS})

    is_refused = request_route(resident_client, route).status_code == 403

    assert is_refused == str(route.pattern).startswith(path_prefix)


def test_console_session_does_not_open_the_portal(client, administrator):
    client.force_login(administrator.user, "django.contrib.auth.backends.ModelBackend")

    assert client.get("/portal/").url == SIGN_IN_PATH


def test_resident_with_the_email_of_an_administrator_cannot_open_the_console(unit, administrator):
    client = create_resident_client(ResidentFactory(unit=unit, email=administrator.user.email))

    assert is_signed_in(client)
    assert client.get("/admin/").url.startswith("/admin/login/")


def test_move_out_ends_the_portal_the_qr_code_and_the_passes(resident, resident_client, guest_pass, guard_client):
    qr_token = resident.qr_token

    move_out_resident(resident=resident)

    assert not is_signed_in(resident_client)
    assert guard_client.post("/scans", {"token": qr_token}).json()["state"] == "unknown"
    assert guard_client.post("/scans", {"token": guest_pass.token}).json()["state"] == "revoked"


def test_form_without_a_csrf_token_changes_nothing(resident, resident_client):
    client = Client(enforce_csrf_checks=True)
    client.cookies = resident_client.cookies

    response = client.post("/portal/settings/replace-qr/")

    assert "This page expired" in get_page_text(response)
    assert Resident.objects.get().qr_token == resident.qr_token
