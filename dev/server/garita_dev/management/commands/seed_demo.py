from typing import Any

from django.apps import apps
from django.contrib.auth.models import Permission
from django.contrib.contenttypes.models import ContentType
from django.core.management.base import BaseCommand, CommandParser
from django.db import connection, transaction

from garita.accounts.models import User
from garita.media.models import Photo
from garita_dev.demo import EMAILS
from garita_dev.seed.calls import seed_calls
from garita_dev.seed.chat import seed_chat
from garita_dev.seed.complexes import seed_complexes
from garita_dev.seed.parcels import seed_parcels
from garita_dev.seed.passes import renew_demo_passes, seed_passes
from garita_dev.seed.portal import seed_portal
from garita_dev.seed.visits import seed_visits


class Command(BaseCommand):
    help = "Create the demo data, or renew the demo passes if it exists."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Delete all data first.")

    @transaction.atomic
    def handle(self, *, reset: bool, **options: Any) -> None:
        if reset:
            delete_all_data()
        if User.objects.filter(email__in=EMAILS.values()).exists():
            renew_demo_passes()
            return
        demo = seed_complexes()
        for seed_feature in (seed_passes, seed_visits, seed_portal, seed_parcels, seed_chat, seed_calls):
            seed_feature(demo)


def delete_all_data() -> None:
    for photo in Photo.objects.all():
        photo.file.delete(save=False)
    # A running server caches the ids of content types, so those rows and their permissions stay.
    with connection.cursor() as cursor:
        for model in apps.get_models(include_auto_created=True):
            if model not in (ContentType, Permission):
                cursor.execute(f"DELETE FROM {connection.ops.quote_name(model._meta.db_table)}")
