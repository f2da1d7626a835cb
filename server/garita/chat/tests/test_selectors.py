from datetime import timedelta

import pytest

from garita.chat.selectors import count_resident_unread, list_resident_messages, list_resident_photos
from garita.chat.tests.factories import GateMessageFactory, MessageFactory
from tests.factories import PhotoFactory, ResidentFactory, UserFactory


@pytest.fixture(autouse=True)
def create_hidden_messages(complex, resident):
    """Create a photo message of another unit, and one of the resident's unit from before their move-in."""
    GateMessageFactory(thread__unit__complex=complex, photo=PhotoFactory(complex=complex))
    sent_at = resident.moved_in_at - timedelta(seconds=1)
    GateMessageFactory(thread__unit=resident.unit, sent_at=sent_at, photo=PhotoFactory(complex=complex))


def test_a_resident_sees_their_units_messages_since_moving_in(resident):
    older_message, newer_message = MessageFactory.create_batch(2, thread__unit=resident.unit)

    assert list(list_resident_messages(resident)) == [newer_message, older_message]


def test_a_resident_sees_only_the_photos_of_those_messages(complex, resident):
    message = GateMessageFactory(thread__unit=resident.unit, photo=PhotoFactory(complex=complex))

    assert list(list_resident_photos(resident)) == [message.photo]


def test_a_resident_sees_their_own_upload_before_sending_it(complex, unit):
    uploader = ResidentFactory(unit=unit, user=UserFactory())
    photo = PhotoFactory(complex=complex, uploaded_by=uploader.user)

    assert list(list_resident_photos(uploader)) == [photo]


def test_a_residents_unread_count_holds_the_visible_unread_messages_from_the_gate(resident):
    GateMessageFactory(thread__unit=resident.unit)
    GateMessageFactory(thread__unit=resident.unit, read_at=resident.moved_in_at)
    MessageFactory(thread__unit=resident.unit)

    assert count_resident_unread(resident) == 1
