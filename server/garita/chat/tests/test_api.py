import pytest

from garita.chat.models import ChatThread
from garita.chat.tests.factories import GateMessageFactory, MessageFactory, ThreadFactory
from tests.factories import PhotoFactory, ResidentFactory


def list_unit_labels(client, **params):
    return [thread["unitLabel"] for thread in client.get("/chat/threads", params).json()["results"]]


def test_lists_threads_by_their_last_message(guard_client, complex, unit):
    MessageFactory(thread__unit=unit)
    MessageFactory(thread__unit__complex=complex, thread__unit__label="B-202")
    GateMessageFactory(thread__unit=unit)

    assert list_unit_labels(guard_client) == ["A-101", "B-202"]


def test_a_thread_carries_its_unread_count_and_last_message(guard_client, unit):
    MessageFactory(thread__unit=unit)
    MessageFactory(thread__unit=unit, text="My plumber arrives around four")

    [thread] = guard_client.get("/chat/threads").json()["results"]

    assert (thread["unreadForGate"], thread["lastMessage"]["text"]) == (2, "My plumber arrives around four")


def test_lists_no_empty_thread_and_none_of_another_complex(guard_client, unit):
    ThreadFactory(unit=unit)
    MessageFactory()

    assert list_unit_labels(guard_client) == []


@pytest.mark.parametrize("query", ["a101", "A-101", "a 101", "101", "PENA maria"])
def test_finds_a_thread_by_unit_or_resident(guard_client, complex, unit, query):
    MessageFactory(thread__unit=unit, resident__name="Ana Ruiz")
    MessageFactory(thread__unit__complex=complex, thread__unit__label="B-202", resident__name="Priya Nair")
    ResidentFactory(unit=unit, name="María Peña")

    assert list_unit_labels(guard_client, q=query) == ["A-101"]


@pytest.mark.parametrize(("label", "query"), [("A-12", "12"), ("Casa 12", "casa12"), ("Torre 3-B", "torre b")])
def test_finds_a_thread_by_any_spelling_of_its_unit(guard_client, complex, label, query):
    MessageFactory(thread__unit__complex=complex, thread__unit__label=label, resident__name="Ana Ruiz")

    assert list_unit_labels(guard_client, q=query) == [label]


def test_finds_a_thread_by_the_new_label_of_its_unit(guard_client, unit):
    MessageFactory(thread__unit=unit)
    unit.label = "Casa 7"
    unit.save()

    assert list_unit_labels(guard_client, q="casa") == ["Casa 7"]


def test_starting_a_thread_twice_returns_the_same_one(guard_client, unit):
    responses = [guard_client.post("/chat/threads", {"unitId": str(unit.id)}) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [str(ChatThread.objects.get().id)] * 2


def test_pages_through_every_message_newest_first(guard_client, resident):
    messages = MessageFactory.create_batch(35, thread__unit=resident.unit, resident=resident)

    first_page = guard_client.get(f"/chat/threads/{messages[0].thread_id}/messages").json()
    second_page = guard_client.get(first_page["next"]).json()

    listed_ids = [message["id"] for message in first_page["results"] + second_page["results"]]
    assert listed_ids == [str(message.id) for message in reversed(messages)]
    assert second_page["next"] is None


def test_marks_a_photo_that_retention_deleted(guard_client, complex, unit):
    message = MessageFactory(thread__unit=unit, photo=PhotoFactory(complex=complex, file=""))

    [listed_message] = guard_client.get(f"/chat/threads/{message.thread_id}/messages").json()["results"]

    assert listed_message["isPhotoExpired"] is True


def test_the_unread_summary_counts_the_residents_messages_of_all_units(guard_client, complex, unit):
    MessageFactory.create_batch(2, thread=ThreadFactory(unit__complex=complex))
    latest_message = MessageFactory(thread__unit=unit)
    GateMessageFactory(thread__unit=unit)

    summary = guard_client.get("/chat/unread").json()

    assert (summary["unreadCount"], summary["threadCount"]) == (3, 2)
    assert summary["latestMessage"]["id"] == str(latest_message.id)


def test_the_unread_summary_leaves_out_other_complexes(guard_client):
    MessageFactory()

    assert guard_client.get("/chat/unread").json() == {"unreadCount": 0, "threadCount": 0, "latestMessage": None}
