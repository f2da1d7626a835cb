import os
import secrets
import subprocess
import sys

from django.conf import settings


def run_deployment_check(**environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_default_settings_pass_the_deployment_check():
    result = run_deployment_check(SECRET_KEY=secrets.token_urlsafe(50))

    assert result.returncode == 0, result.stderr


def test_server_refuses_to_start_without_a_secret_key():
    result = run_deployment_check()

    assert result.returncode != 0
    assert "Set the SECRET_KEY environment variable" in result.stderr
