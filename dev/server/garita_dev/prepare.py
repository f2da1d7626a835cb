"""Checks PostgreSQL and Redis, creates, migrates and seeds the database, and prints the logins and codes."""

import sys

import django
from django.conf import settings
from django.core.management import call_command

from garita_dev.database import create_database_if_absent
from garita_dev.demo import EMAILS, LOGIN_DESCRIPTIONS, PASSWORD, TOKEN_DESCRIPTIONS, TOKENS

django.setup()

from garita.core.views import is_redis_available  # noqa: E402
from garita_dev.seed.portal import build_demo_portal_link  # noqa: E402


def print_instructions() -> None:
    print(f"\nLogins, all with the password {PASSWORD}")
    for key, email in EMAILS.items():
        print(f"  {email:<22}{LOGIN_DESCRIPTIONS[key]}")
    print("\nCodes to scan or type")
    for key, token in TOKENS.items():
        print(f"  {token:<22}{TOKEN_DESCRIPTIONS[key]}")
    print(f"\nAPI               {settings.PUBLIC_URL}")
    print(f"QR codes          {settings.PUBLIC_URL}/dev/codes")
    print(f"Console           {settings.PUBLIC_URL}/admin/")
    print(f"Resident portal   {build_demo_portal_link()}")


if __name__ == "__main__":
    if not is_redis_available():
        sys.exit("Cannot connect to Redis. Start it, or set REDIS_URL.")
    create_database_if_absent(settings.DATABASES["default"]["NAME"])
    call_command("migrate", verbosity=0)
    call_command("seed_demo")
    print_instructions()
