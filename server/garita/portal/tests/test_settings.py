import pytest

from garita.complexes.models import Complex, Resident
from garita.portal.tests.support import get_page_text


def save_settings(client, **fields):
    return client.post("/portal/settings/", {"language": "en", **fields}, follow=True)


@pytest.mark.parametrize(("value", "expected_username"), [(" @Ana.Ruiz_1 ", "ana.ruiz_1"), ("", "")])
def test_whatsapp_username_is_normalized(resident_client, value, expected_username):
    Resident.objects.update(whatsapp_username="previous")

    save_settings(resident_client, whatsapp_username=value)

    assert Resident.objects.get().whatsapp_username == expected_username


@pytest.mark.parametrize("value", ["ab", "a" * 36, "123456", "+12025550100", "ana.555.01.00", "ana/ruiz"])
def test_invalid_whatsapp_username_is_refused(resident_client, value):
    response = save_settings(resident_client, whatsapp_username=value)

    assert list(response.context["form"].errors) == ["whatsapp_username"]
    assert Resident.objects.get().whatsapp_username == ""


def test_plan_without_whatsapp_hides_the_field_and_keeps_its_value(resident_client):
    Resident.objects.update(whatsapp_username="ana.ruiz")
    Complex.objects.update(plan_call_whatsapp=False)

    response = save_settings(resident_client)

    assert "WhatsApp" not in get_page_text(response)
    assert Resident.objects.get().whatsapp_username == "ana.ruiz"


def test_chosen_language_applies_at_once(resident_client):
    response = save_settings(resident_client, language="es")

    assert '<html lang="es">' in response.text
    assert "Ajustes guardados" in get_page_text(response)


def test_language_defaults_to_that_of_the_complex(resident_client):
    Complex.objects.update(language="es")

    assert "Hola, Ana" in get_page_text(resident_client.get("/portal/"))


def test_gate_accepts_only_the_replacement_qr_code(resident, resident_client, guard_client):
    resident_client.post("/portal/settings/replace-qr/")

    assert guard_client.post("/scans", {"token": resident.qr_token}).json()["state"] == "unknown"
    assert guard_client.post("/scans", {"token": Resident.objects.get().qr_token}).json()["state"] == "resident"
