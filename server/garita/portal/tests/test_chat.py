import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from garita.chat.tests.factories import GateMessageFactory, MessageFactory
from garita.portal.tests.support import get_page_text
from garita.portal.views.chat import PAGE_SIZE
from tests.factories import PhotoFactory, build_jpeg_file


def test_pages_hold_each_message_once_when_times_are_equal(resident_client, thread, guard):
    messages = GateMessageFactory.create_batch(PAGE_SIZE + 5, thread=thread, staff=guard, sent_at=timezone.now())

    latest_page = resident_client.get("/portal/chat/messages/").context
    older_page = resident_client.get(f"/portal/chat/messages/before/{latest_page['chat_messages'][-1].id}/").context

    listed_messages = latest_page["chat_messages"] + older_page["chat_messages"]
    assert sorted(message.id for message in listed_messages) == sorted(message.id for message in messages)
    assert (latest_page["has_older_messages"], older_page["has_older_messages"]) == (True, False)


@pytest.mark.parametrize(("read_at", "expected_state"), [(None, "Sent"), ("2027-07-11T02:31Z", "Read")])
def test_own_message_shows_its_local_time_and_state(resident, resident_client, thread, read_at, expected_state):
    MessageFactory(thread=thread, resident=resident, text="On my way", read_at=read_at)

    assert f"Today On my way Ana · 20:30 · {expected_state}" in get_page_text(resident_client.get("/portal/chat/"))


def test_uploaded_photo_can_be_read_back(resident_client):
    key = resident_client.post("/portal/chat/photos/", {"file": build_jpeg_file()}).json()["key"]

    assert resident_client.get(f"/portal/chat/photos/{key}/")["Content-Type"] == "image/jpeg"


@pytest.mark.parametrize("file", ["text", SimpleUploadedFile("photo.jpg", b"<svg></svg>", "image/jpeg")])
def test_upload_refuses_what_is_not_a_jpeg(resident_client, file):
    response = resident_client.post("/portal/chat/photos/", {"file": file})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")


def test_expired_photo_is_replaced_by_a_note(resident_client, thread, complex):
    message = GateMessageFactory(thread=thread, photo=PhotoFactory(complex=complex, file=""))

    assert "This photo has expired." in get_page_text(resident_client.get("/portal/chat/"))
    assert resident_client.get(f"/portal/chat/photos/{message.photo_id}/").status_code == 404
