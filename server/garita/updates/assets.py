import hashlib
import mimetypes
from pathlib import Path

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils.http import urlsafe_base64_encode

from garita.core.links import build_absolute_url


def get_storage_name(digest: str) -> str:
    return f"updates/{digest}"


def store_asset(*, path: Path, extension: str) -> dict[str, str]:
    """Store the file under its SHA-256 digest, and return its manifest entry.

    Two exports can give different bundles one file name, so the key and the URL derive from the content.
    """
    content = path.read_bytes()
    sha256 = hashlib.sha256(content)
    storage_name = get_storage_name(sha256.hexdigest())
    if not default_storage.exists(storage_name):
        default_storage.save(storage_name, ContentFile(content))
    return {
        # The bundle refers to each asset by its MD5 digest.
        "key": hashlib.md5(content, usedforsecurity=False).hexdigest(),
        "hash": urlsafe_base64_encode(sha256.digest()),
        "fileExtension": f".{extension}",
        "contentType": mimetypes.types_map.get(f".{extension}", "application/octet-stream"),
        "url": build_absolute_url("update-asset", sha256.hexdigest()),
    }
