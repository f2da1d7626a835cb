from typing import Any

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django_filters import FilterSet
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from garita.accounts.api import StaffApiView
from garita.chat.models import ChatThread, Message
from garita.chat.selectors import get_unread_summary, list_threads
from garita.chat.serializers import (
    ChatThreadSerializer,
    MessageSerializer,
    StartThreadSerializer,
    UnreadSummarySerializer,
)
from garita.chat.services import get_or_create_thread
from garita.core.filters import SearchTextFilter


class ThreadFilter(FilterSet):
    q = SearchTextFilter(help_text="Words of the unit's label or of its residents' names.")


class ChatView(StaffApiView):
    plan_flags = ("plan_chat",)


class ThreadView(ChatView):
    # The schema generator reads the model from `queryset`.
    queryset = ChatThread.objects.none()
    serializer_class = ChatThreadSerializer

    def get_queryset(self) -> QuerySet[ChatThread]:
        return list_threads(self.staff).select_related("last_message__thread__unit", "last_message__photo")


class ThreadListView(ListModelMixin, ThreadView):
    filterset_class = ThreadFilter
    ordering = ("-last_message_at", "-id")

    def get_queryset(self) -> QuerySet[ChatThread]:
        return super().get_queryset().exclude(last_message_at=None)

    @extend_schema(operation_id="listChatThreads")
    def get(self, request: Request) -> Response:
        """List the threads that have a message, most recently active first."""
        return self.list(request)

    @extend_schema(operation_id="startChatThread", request=StartThreadSerializer, responses={200: ChatThreadSerializer})
    def post(self, request: Request) -> Response:
        """Return the unit's thread, which is created if it has none."""
        thread = get_or_create_thread(**self.validate_body(StartThreadSerializer))
        return Response(self.get_serializer(thread).data)


class ThreadDetailView(RetrieveModelMixin, ThreadView):
    lookup_field = "id"

    @extend_schema(operation_id="getChatThread")
    def get(self, request: Request, **kwargs: Any) -> Response:
        return self.retrieve(request)


class MessageListView(ListModelMixin, ChatView):
    queryset = Message.objects.none()
    serializer_class = MessageSerializer
    ordering = ("-sent_at", "-id")

    def get_queryset(self) -> QuerySet[Message]:
        thread = get_object_or_404(list_threads(self.staff), id=self.kwargs["id"])
        return thread.messages.select_related("photo")

    @extend_schema(operation_id="listChatMessages")
    def get(self, request: Request, **kwargs: Any) -> Response:
        return self.list(request)


class UnreadSummaryView(ChatView):
    serializer_class = UnreadSummarySerializer

    @extend_schema(operation_id="getUnreadSummary")
    def get(self, request: Request) -> Response:
        return Response(self.get_serializer(get_unread_summary(self.staff.complex)).data)
