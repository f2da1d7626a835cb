import pytest
from django.core.management import call_command

from garita.passes.models import Pass
from garita_dev.demo import TOKENS
from garita_dev.management.commands.seed_demo import Command
from tests.routes import read_all_rows


@pytest.fixture(autouse=True)
def seed_database(db, settings):
    settings.PBX_PORT = 8088
    call_command(Command())


def test_second_run_duplicates_nothing():
    row_keys = set(read_all_rows())

    call_command(Command())

    assert set(read_all_rows()) == row_keys


def test_second_run_renews_a_used_demo_pass():
    Pass.objects.update(uses=1)

    call_command(Command())

    assert Pass.objects.get(token=TOKENS["singleUse"]).state == "valid"
