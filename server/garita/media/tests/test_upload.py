from contextlib import suppress
from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from django.core.files.uploadedfile import SimpleUploadedFile
from hypothesis import given, strategies
from PIL import ExifTags, Image

from garita.core.errors import ApiError
from garita.media.images import normalize_jpeg
from garita.media.models import Photo
from tests.factories import PhotoFactory, build_jpeg_file


def upload_file(client, file):
    return client.post("/media", {"file": file}, format="multipart")


def upload_and_download(client, file):
    return client.get(f"/media/{upload_file(client, file).json()['key']}").getvalue()


def build_camera_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone maker"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N", ExifTags.GPS.GPSLatitude: (19.0, 25.0, 0.0)}
    return exif


def build_png_content():
    output = BytesIO()
    Image.new("RGB", (10, 10)).save(output, "PNG")
    return output.getvalue()


def test_camera_photo_is_stored_upright_at_1600_pixels(guard_client):
    content = upload_and_download(guard_client, build_jpeg_file((4032, 3024), exif=build_camera_exif()))

    assert Image.open(BytesIO(content)).size == (1200, 1600)


def test_metadata_is_removed(guard_client):
    content = upload_and_download(guard_client, build_jpeg_file(exif=build_camera_exif(), comment="private note"))

    assert dict(Image.open(BytesIO(content)).getexif()) == {}
    assert b"private note" not in content


def test_small_photo_is_not_enlarged(guard_client):
    content = upload_and_download(guard_client, build_jpeg_file((800, 600)))

    assert Image.open(BytesIO(content)).size == (800, 600)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<script>alert(1)</script>", id="text"),
        pytest.param(build_png_content(), id="PNG"),
        pytest.param(build_jpeg_file((800, 600)).read()[:2000], id="truncated JPEG"),
    ],
)
def test_file_that_is_not_a_whole_jpeg_is_refused(guard_client, content):
    response = upload_file(guard_client, SimpleUploadedFile("photo.jpg", content, "image/jpeg"))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")
    assert not Photo.objects.exists()


def test_file_over_eight_megabytes_is_refused(guard_client):
    response = upload_file(guard_client, SimpleUploadedFile("photo.jpg", bytes(9 * 1024 * 1024)))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_photo_over_25_megapixels_is_refused(guard_client):
    response = upload_file(guard_client, build_jpeg_file((5100, 5000)))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_upload_without_a_file_is_refused(guard_client):
    assert list(upload_file(guard_client, "text").json()["fields"]) == ["file"]


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@given(strategies.lists(strategies.tuples(strategies.integers(0, 750), strategies.integers(0, 255)), max_size=8))
def test_corrupted_jpeg_is_normalized_or_refused(mutations):
    content = bytearray(build_jpeg_file(exif=build_camera_exif()).read())
    for index, value in mutations:
        content[index] = value

    with suppress(ApiError):
        assert Image.open(BytesIO(normalize_jpeg(ContentFile(content)))).format == "JPEG"


def test_photo_is_served_to_an_image_loader_without_caching(guard_client, complex):
    response = guard_client.get(f"/media/{PhotoFactory(complex=complex).id}", headers={"Accept": "image/*"})

    assert response.getvalue().startswith(b"\xff\xd8")
    assert (response["Content-Type"], response["Cache-Control"]) == ("image/jpeg", "private, no-store")
