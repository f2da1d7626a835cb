import base64
import json
from pathlib import Path
from typing import Any

from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.hashes import SHA256
from django.utils import timezone

from garita.updates.assets import store_asset
from garita.updates.models import Release


def publish_export(*, export_directory: Path, private_key: RSAPrivateKey) -> list[Release]:
    """Publish a signed release for each platform of the export, or none if any file is unreadable."""
    metadata = json.loads((export_directory / "metadata.json").read_bytes())
    app_config = json.loads((export_directory / "app-config.json").read_bytes())
    releases = []
    for platform, files in metadata["fileMetadata"].items():
        release = Release(
            platform=platform,
            runtime_version=app_config["runtimeVersion"],
            app_version=app_config["version"],
            created_at=timezone.now(),
        )
        release.manifest = build_manifest(
            release,
            app_config=app_config,
            launch_asset=store_asset(path=export_directory / files["bundle"], extension="js"),
            assets=[
                store_asset(path=export_directory / file["path"], extension=file["ext"]) for file in files["assets"]
            ],
        )
        signature = private_key.sign(release.manifest.encode(), PKCS1v15(), SHA256())
        release.signature = base64.b64encode(signature).decode()
        releases.append(release)
    return Release.objects.bulk_create(releases)


def build_manifest(
    release: Release, *, app_config: dict[str, Any], launch_asset: dict[str, str], assets: list[dict[str, str]]
) -> str:
    manifest = {
        "id": str(release.id),
        "createdAt": release.created_at.isoformat(timespec="milliseconds").replace("+00:00", "Z"),
        "runtimeVersion": release.runtime_version,
        "launchAsset": launch_asset,
        "assets": assets,
        "metadata": {},
        # The updated app reads its version from this field, through Constants.expoConfig.
        "extra": {"expoClient": app_config},
    }
    return json.dumps(manifest)
