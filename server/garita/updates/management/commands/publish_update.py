import sys
from pathlib import Path

from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from django.core.management.base import BaseCommand, CommandError, CommandParser

from garita.updates.services import publish_export


def read_private_key() -> RSAPrivateKey:
    try:
        private_key = load_pem_private_key(sys.stdin.read().encode(), password=None)
    except (TypeError, ValueError) as error:
        raise CommandError("Standard input must hold an unencrypted private key in PEM format.") from error
    if not isinstance(private_key, RSAPrivateKey):
        raise CommandError("The private key must be an RSA key.")
    return private_key


class Command(BaseCommand):
    help = "Publish the output of `npm run build` as an update, signed with the private key on standard input."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("export_directory", type=Path)

    def handle(self, *, export_directory: Path, **options: object) -> None:
        try:
            releases = publish_export(export_directory=export_directory, private_key=read_private_key())
        except FileNotFoundError as error:
            raise CommandError(f"{error.filename} is missing. Pass the whole output of `npm run build`.") from error
        for release in releases:
            self.stdout.write(f"Published {release}")
