import base64
import email
import hashlib
import io
import json
import re

import pytest
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from django.core.management import CommandError, call_command

from garita.updates.models import Release

pytestmark = pytest.mark.django_db

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PRIVATE_KEY_PEM = PRIVATE_KEY.private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.TraditionalOpenSSL, serialization.NoEncryption()
).decode()
CLIENT_HEADERS = {
    "accept": "multipart/mixed,application/expo+json,application/json",
    "expo-platform": "android",
    "expo-protocol-version": "1",
    "expo-runtime-version": "1",
    "expo-expect-signature": 'sig, keyid="main", alg="rsa-v1_5-sha256"',
}


@pytest.fixture
def export_directory(tmp_path):
    file_metadata = {}
    for platform in ("android", "ios"):
        (tmp_path / f"{platform}.hbc").write_text(f"{platform} bundle")
        file_metadata[platform] = {"bundle": f"{platform}.hbc", "assets": [{"path": "font", "ext": "ttf"}]}
    (tmp_path / "font").write_text("font data")
    (tmp_path / "metadata.json").write_text(json.dumps({"fileMetadata": file_metadata}))
    (tmp_path / "app-config.json").write_text(json.dumps({"version": "1.1.0", "runtimeVersion": "1"}))
    return tmp_path


@pytest.fixture
def publish_update(export_directory, monkeypatch):
    def run_command(private_key_pem=PRIVATE_KEY_PEM):
        monkeypatch.setattr("sys.stdin", io.StringIO(private_key_pem))
        call_command("publish_update", export_directory)

    return run_command


def fetch_manifest_part(client, headers=None):
    response = client.get("/updates/manifest", headers=CLIENT_HEADERS | (headers or {}))
    message = email.message_from_bytes(f"Content-Type: {response['Content-Type']}\r\n\r\n".encode() + response.content)
    (part,) = message.get_payload()
    return part


def fetch_manifest(client, headers=None):
    return json.loads(fetch_manifest_part(client, headers).get_payload())


def test_signature_covers_the_exact_manifest_part(client, publish_update):
    publish_update()

    part = fetch_manifest_part(client)

    signature = base64.b64decode(re.fullmatch(r'sig="(.+)", keyid="main"', part["expo-signature"])[1])
    signed_digest = PRIVATE_KEY.public_key().recover_data_from_signature(signature, padding.PKCS1v15(), hashes.SHA256())
    assert signed_digest == hashlib.sha256(part.get_payload(decode=True)).digest()


def test_every_asset_downloads_with_its_hash(client, publish_update):
    publish_update()
    manifest = fetch_manifest(client)
    assets = [manifest["launchAsset"], *manifest["assets"]]

    digests = [hashlib.sha256(client.get(asset["url"]).getvalue()).digest() for asset in assets]

    assert digests == [base64.urlsafe_b64decode(asset["hash"] + "=") for asset in assets]


def test_manifest_has_the_fields_that_the_client_parses(client, publish_update):
    publish_update()

    manifest = fetch_manifest(client)

    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z", manifest["createdAt"])
    assert manifest["extra"]["expoClient"]["version"] == "1.1.0"
    assert manifest["assets"][0]["fileExtension"] == ".ttf"


def test_each_platform_gets_its_own_bundle(client, publish_update):
    publish_update()

    manifest = fetch_manifest(client, {"expo-platform": "ios"})

    assert client.get(manifest["launchAsset"]["url"]).getvalue() == b"ios bundle"


def test_changed_bundle_with_the_same_file_name_gets_a_new_key(client, publish_update, export_directory):
    publish_update()
    first_asset = fetch_manifest(client)["launchAsset"]
    (export_directory / "android.hbc").write_text("second bundle")

    publish_update()

    assert fetch_manifest(client)["launchAsset"]["key"] != first_asset["key"]


def test_client_that_runs_the_latest_release_gets_no_update(client, publish_update):
    publish_update()
    headers = CLIENT_HEADERS | {"expo-current-update-id": fetch_manifest(client)["id"].upper()}

    response = client.get("/updates/manifest", headers=headers)

    assert (response.status_code, response["expo-protocol-version"]) == (204, "1")


def test_client_with_another_runtime_version_gets_no_update(client, publish_update):
    publish_update()

    response = client.get("/updates/manifest", headers=CLIENT_HEADERS | {"expo-runtime-version": "2"})

    assert response.status_code == 204


def test_unknown_asset_is_not_found(client):
    response = client.get(f"/updates/assets/{'0' * 64}")

    assert response.json()["code"] == "not_found"


def test_incomplete_export_publishes_no_platform(publish_update, export_directory):
    (export_directory / "ios.hbc").unlink()

    with pytest.raises(CommandError, match=r"ios\.hbc is missing"):
        publish_update()

    assert not Release.objects.exists()


def test_text_that_is_not_a_private_key_is_refused(publish_update):
    with pytest.raises(CommandError, match="PEM format"):
        publish_update("not a key")
