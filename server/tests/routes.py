"""Collects the route table from each app's tests/route_cases.py."""

from importlib import import_module
from pathlib import Path

import pytest
from django.apps import apps
from django.conf import settings

ROUTE_CASES = [
    case
    for path in sorted(Path(settings.BASE_DIR).glob("garita/*/tests/route_cases.py"))
    for case in import_module(f"garita.{path.parts[-3]}.tests.route_cases").ROUTE_CASES
]
STAFF_ROUTE_CASES = [case for case in ROUTE_CASES if not case.is_public]


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: f"{case.method} {case.route}")


def filter_writes(cases):
    return [case for case in cases if case.method != "GET"]


def send_request(client, case, request):
    return getattr(client, case.method.lower())(request.path, request.body, format=request.format)


def read_all_rows():
    """Return every row of Garita's tables, by primary key."""
    models = [model for model in apps.get_models() if model.__module__.startswith("garita.")]
    return {(model, row["id"]): row for model in models for row in model.objects.values()}
