"""Runs over every registered model, so a new one fails here until `create_records` covers it."""

import pytest
from django.apps import apps
from django.urls import reverse

from garita.calls.tests.factories import CallFactory
from garita.complexes.models import Complex, Resident
from garita.console.site import site
from garita.console.tests.support import (
    DIALOG_DATA,
    build_url,
    create_console_client,
    get_form_errors,
    import_roster,
    run_list_action,
    submit_dialog,
)
from garita.parcels.tests.factories import ParcelFactory
from tests.factories import ComplexFactory, PassFactory, PhotoFactory, ResidentFactory, StaffFactory, VisitFactory
from tests.support import capture_queries

MODELS = [model for model in apps.get_models() if site.is_registered(model)]
EXPORTED_MODELS = [model for model in MODELS if hasattr(site.get_model_admin(model), "export_columns")]
DETAIL_ACTIONS = [(model, name) for model in MODELS for name in site.get_model_admin(model).actions_detail]
LIST_ACTIONS = [(model, name) for model in MODELS for name in site.get_model_admin(model).actions_list]
SELECTION_ACTIONS = [
    (model, name) for model in MODELS for name in [*(site.get_model_admin(model).actions or []), "delete_selected"]
]
FOREIGN_KEYS = [field for model in MODELS for field in model._meta.fields if field.related_model in MODELS]
FOREIGN_TEXT = "Foreign"


def create_records(complex, text):
    """Return one row of each registered model, by model, with `text` in its name."""
    staff = StaffFactory(complex=complex, name=text, gate__name=text)
    resident = ResidentFactory(unit__complex=complex, unit__label=text, name=text)
    records = [
        complex,
        staff,
        staff.gate,
        resident,
        resident.unit,
        PassFactory(unit=resident.unit, guest_name=text),
        VisitFactory(entry_staff=staff, unit=resident.unit, name=text, conflict_codes=["pass_used"]),
        ParcelFactory(resident=resident, received_by=staff, conflict_codes=["invalid_time"]),
        CallFactory(resident=resident),
    ]
    return {type(record): record for record in records}


def dump_tables():
    models = [model for model in apps.get_models() if model.__module__.startswith("garita.")]
    return {model: list(model.objects.order_by("pk").values()) for model in models}


@pytest.fixture
def own_records(complex):
    return create_records(complex, "Domestic")


@pytest.fixture
def foreign_records(db):
    return create_records(ComplexFactory(name=FOREIGN_TEXT), FOREIGN_TEXT)


@pytest.mark.parametrize("model", MODELS)
def test_list_holds_own_rows_only(console_client, own_records, foreign_records, model):
    response = console_client.get(build_url(model, "changelist"), follow=True)

    assert str(own_records[model].id) in response.text
    assert FOREIGN_TEXT not in response.text


@pytest.mark.parametrize("model", MODELS)
def test_search_finds_no_foreign_row(console_client, foreign_records, model):
    response = console_client.get(build_url(model, "changelist"), {"q": FOREIGN_TEXT.lower()}, follow=True)

    assert response.status_code == 200
    assert FOREIGN_TEXT not in response.text


@pytest.mark.parametrize("model", MODELS)
def test_own_row_opens(console_client, own_records, model):
    assert console_client.get(build_url(model, "change", own_records[model].id)).status_code == 200


@pytest.mark.parametrize("model", MODELS)
@pytest.mark.parametrize("view_name", ["change", "history", "delete"])
def test_foreign_row_does_not_open(console_client, foreign_records, model, view_name):
    response = console_client.get(build_url(model, view_name, foreign_records[model].id))

    assert response.status_code in (302, 403, 404)


@pytest.mark.parametrize("model", MODELS)
@pytest.mark.parametrize("view_name", ["change", "delete"])
def test_foreign_row_does_not_change(console_client, foreign_records, model, view_name):
    expected_tables = dump_tables()

    url = build_url(model, view_name, foreign_records[model].id)
    response = console_client.post(url, {"name": "Changed", "label": "Changed", "post": "yes"})

    assert response.status_code in (302, 403, 404)
    assert dump_tables() == expected_tables


@pytest.mark.parametrize("field", FOREIGN_KEYS, ids=str)
def test_autocomplete_offers_no_foreign_row(console_client, foreign_records, field):
    options = field.model._meta
    params = {"app_label": options.app_label, "model_name": options.model_name, "field_name": field.name}

    response = console_client.get(reverse("admin:autocomplete"), params)

    assert response.status_code in (200, 404)
    assert FOREIGN_TEXT not in response.text


@pytest.mark.parametrize("field", FOREIGN_KEYS, ids=str)
def test_filter_by_foreign_row_shows_nothing_of_it(console_client, foreign_records, field):
    params = {field.name: foreign_records[field.related_model].id}
    filter_names = [list_filter.parameter_name for list_filter in site.get_model_admin(field.model).list_filter]

    response = console_client.get(build_url(field.model, "changelist"), params, follow=True)

    assert response.status_code == (200 if field.name in filter_names else 400)
    assert FOREIGN_TEXT not in response.text


def test_forms_refuse_links_to_foreign_rows(console_client, foreign_records):
    refused_fields = set()
    for field in FOREIGN_KEYS:
        data = {field.name: foreign_records[field.related_model].id}
        response = console_client.post(build_url(field.model, "add"), data)
        if response.status_code == 200 and field.name in response.context["adminform"].form.fields:
            assert get_form_errors(response)[field.name].data[0].code == "invalid_choice"
            assert FOREIGN_TEXT not in response.text
            refused_fields.add(str(field))

    assert refused_fields == {"accounts.Staff.gate", "complexes.Resident.unit", "passes.Pass.unit"}


@pytest.mark.parametrize("model", EXPORTED_MODELS)
def test_export_holds_own_rows_only(console_client, own_records, foreign_records, model):
    text = console_client.get(build_url(model, "export", "csv")).getvalue().decode()

    assert "Domestic" in text
    assert FOREIGN_TEXT not in text


@pytest.mark.parametrize(("model", "action_name"), [*DETAIL_ACTIONS, (Complex, "open")])
def test_action_on_foreign_row_is_not_found(console_client, foreign_records, model, action_name):
    assert submit_dialog(console_client, foreign_records[model], action_name, reason="Drill").status_code == 404


@pytest.mark.parametrize(("model", "action_name"), DETAIL_ACTIONS)
def test_action_changes_nothing_on_get(console_client, own_records, model, action_name):
    expected_tables = dump_tables()

    console_client.get(build_url(model, action_name, own_records[model].id), DIALOG_DATA | {"reason": "Drill"})

    assert dump_tables() == expected_tables


@pytest.mark.parametrize(("model", "action_name"), SELECTION_ACTIONS)
def test_action_ignores_foreign_selection(console_client, foreign_records, model, action_name):
    expected_tables = dump_tables()

    response = run_list_action(console_client, action_name, [foreign_records[model]], post="yes")

    assert FOREIGN_TEXT not in response.text
    assert dump_tables() == expected_tables


@pytest.mark.parametrize(("model", "action_name"), LIST_ACTIONS)
def test_action_on_whole_list_ignores_foreign_rows(console_client, foreign_records, model, action_name):
    expected_tables = dump_tables()

    response = console_client.post(build_url(model, action_name), DIALOG_DATA)

    assert FOREIGN_TEXT not in response.text
    assert dump_tables() == expected_tables


def test_import_writes_to_own_complex_only(console_client, complex, foreign_records):
    roster = f"Unit,Name,Email\n{FOREIGN_TEXT},{FOREIGN_TEXT},new@example.com"

    import_roster(console_client, roster, complex=foreign_records[Complex].id)

    assert Resident.objects.get(email="new@example.com").unit.complex == complex


def test_dashboard_shows_no_foreign_row(console_client, foreign_records):
    assert FOREIGN_TEXT not in console_client.get(reverse("admin:index")).text


def test_foreign_photo_is_not_found(console_client):
    assert console_client.get(reverse("admin:photo", args=[PhotoFactory().id])).status_code == 404


@pytest.mark.parametrize("model", MODELS)
def test_guard_session_opens_no_list(guard, model):
    response = create_console_client(guard.user).get(build_url(model, "changelist"))

    assert response.url.startswith(reverse("admin:login"))


@pytest.mark.parametrize("model", MODELS)
def test_list_query_count_does_not_grow_with_rows(console_client, complex, own_records, model):
    with capture_queries() as initial_queries:
        console_client.get(build_url(model, "changelist"), follow=True)
    create_records(complex, "Second")

    with capture_queries() as queries:
        console_client.get(build_url(model, "changelist"), follow=True)

    assert len(queries) == len(initial_queries)
