"""The pages and photos of the chat. Messages are sent, and marked as read, over the socket."""

from typing import cast
from uuid import UUID

from django.db.models import Q, QuerySet
from django.http import FileResponse, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_POST

from garita.accounts.models import User
from garita.chat.models import MAX_MESSAGE_LENGTH, Message
from garita.chat.selectors import list_resident_messages, list_resident_photos
from garita.chat.services import get_or_create_thread
from garita.complexes.models import Resident
from garita.core.errors import ApiError
from garita.media.errors import InvalidImageError
from garita.media.services import build_photo_response, store_photo
from garita.portal.decorators import resident_required

PAGE_SIZE = 30


def build_page_context(messages: QuerySet[Message]) -> dict[str, object]:
    rows = list(messages[: PAGE_SIZE + 1])
    return {"chat_messages": rows[:PAGE_SIZE], "has_older_messages": len(rows) > PAGE_SIZE}


@resident_required("plan_chat")
def show_chat(request: HttpRequest, resident: Resident) -> HttpResponse:
    context = {
        "resident": resident,
        "thread": get_or_create_thread(unit=resident.unit),
        "max_message_length": MAX_MESSAGE_LENGTH,
        **build_page_context(list_resident_messages(resident)),
    }
    return render(request, "portal/chat.html", context)


@resident_required("plan_chat")
def list_messages(request: HttpRequest, resident: Resident, before_id: UUID | None = None) -> HttpResponse:
    """Render the latest page of messages, or the page that precedes the message `before_id`."""
    messages = list_resident_messages(resident)
    if before_id:
        sent_at = get_object_or_404(messages, id=before_id).sent_at
        messages = messages.filter(Q(sent_at__lt=sent_at) | Q(sent_at=sent_at, id__lt=before_id))
    return render(request, "portal/_message_page.html", build_page_context(messages))


@require_POST
@resident_required("plan_chat")
def upload_photo(request: HttpRequest, resident: Resident) -> JsonResponse:
    try:
        file = request.FILES.get("file")
        if file is None:
            raise InvalidImageError
        photo = store_photo(complex=resident.unit.complex, uploaded_by=cast(User, request.user), file=file)
    except ApiError as error:
        return JsonResponse(error.get_body(), status=error.status_code)
    return JsonResponse({"key": photo.id}, status=201)


@resident_required("plan_chat")
def show_photo(request: HttpRequest, resident: Resident, key: UUID) -> FileResponse:
    return build_photo_response(get_object_or_404(list_resident_photos(resident).exclude(file=""), id=key))
