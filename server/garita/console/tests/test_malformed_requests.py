import pytest

from garita.complexes.models import Complex, Resident
from garita.console.tests.support import build_url
from garita.passes.models import Pass
from garita.visits.models import Visit

MALFORMED_IDS = ["x", "\0"]


@pytest.mark.parametrize("params", [{"name": "\0"}, {"name__regex": "("}, {"id": "x"}])
@pytest.mark.parametrize("route", [(Resident, "changelist"), (Complex, "changelist"), (Visit, "export", "csv")])
def test_list_refuses_a_malformed_lookup(operator_client, complex, route, params):
    response = operator_client.get(build_url(*route), params)

    assert response.status_code == 400


@pytest.mark.parametrize("malformed_id", MALFORMED_IDS)
def test_action_refuses_a_selection_with_a_malformed_id(console_client, resident, malformed_id):
    data = {"action": "delete_selected", "_selected_action": [resident.id, malformed_id], "post": "yes"}

    response = console_client.post(build_url(Resident, "changelist"), data)

    assert response.status_code == 400
    assert Resident.objects.exists()


@pytest.mark.parametrize("malformed_id", MALFORMED_IDS)
@pytest.mark.parametrize("model", [Resident, Pass])
def test_form_refuses_a_malformed_unit_id(console_client, model, malformed_id):
    response = console_client.post(build_url(model, "add"), {"unit": malformed_id})

    assert response.status_code == 400


def test_malformed_initial_value_gets_an_explanation(console_client):
    response = console_client.get(build_url(Resident, "add"), {"unit": "x"})

    assert response.status_code == 400
    assert "The request could not be read" in response.text
