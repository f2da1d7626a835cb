from garita.chat.tests.factories import MessageFactory, ThreadFactory
from tests.factories import PhotoFactory, UnitFactory
from tests.support import ApiRequest, RouteCase


def create_thread_with_messages(staff):
    thread = ThreadFactory(unit__complex=staff.complex)
    MessageFactory.create_batch(3, thread=thread, photo=PhotoFactory(complex=staff.complex))
    return thread


def build_thread_list_request(staff):
    for _ in range(3):
        create_thread_with_messages(staff)
    return ApiRequest("/chat/threads")


def build_start_thread_request(staff):
    return ApiRequest("/chat/threads", {"unitId": str(UnitFactory(complex=staff.complex).id)})


def build_thread_request(staff):
    return ApiRequest(f"/chat/threads/{create_thread_with_messages(staff).id}")


def build_message_list_request(staff):
    return ApiRequest(f"/chat/threads/{create_thread_with_messages(staff).id}/messages")


def build_unread_request(staff):
    create_thread_with_messages(staff)
    return ApiRequest("/chat/unread")


ROUTE_CASES = [
    RouteCase("GET", "chat/threads", build_thread_list_request, max_queries=2),
    RouteCase("POST", "chat/threads", build_start_thread_request, max_queries=5),
    RouteCase("GET", "chat/threads/<uuid:id>", build_thread_request, max_queries=2),
    RouteCase("GET", "chat/threads/<uuid:id>/messages", build_message_list_request, max_queries=3),
    RouteCase("GET", "chat/unread", build_unread_request, max_queries=3),
]
