from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django_stubs_ext import StrOrPromise
from unfold.decorators import action


def dialog_action(
    label: StrOrPromise, *, icon: str, explanation: StrOrPromise, permission: str, form_class: type | None = None
) -> Any:
    """Declare an action that shows a dialog on GET and runs on a valid POST, if has_<permission>_permission allows."""
    dialog = {"title": label, "description": explanation, "form_submit_text": label, "form_class": form_class}
    return action(description=label, icon=icon, permissions=[permission], dialog=dialog)


def close_dialog(request: HttpRequest, message: StrOrPromise, level: int = messages.SUCCESS) -> HttpResponse:
    """Reload the page behind the dialog, which then shows `message`."""
    messages.add_message(request, level, message)
    return HttpResponse(headers={"HX-Refresh": "true"})
