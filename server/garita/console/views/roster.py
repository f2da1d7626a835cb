"""The roster import. The browser sends the file for the preview and again to confirm, so the server stores nothing."""

from typing import Any

from django.contrib import messages
from django.core.exceptions import PermissionDenied, ValidationError
from django.http import FileResponse, HttpResponse
from django.shortcuts import redirect, render
from django.utils.translation import gettext as _
from django.views.decorators.http import require_POST

from garita.complexes.models import Resident
from garita.console.exports import build_xlsx_response
from garita.console.roster.services import import_roster, preview_roster
from garita.console.roster.upload import read_upload
from garita.console.scope import ConsoleRequest, has_current_complex
from garita.console.site import site


def confirm_import(request: ConsoleRequest) -> HttpResponse:
    if request.method != "POST":
        return render_import_page(request)
    try:
        upload = read_upload(request.FILES.get("file"), request.complex)
        if upload.digest != request.POST.get("digest"):
            raise ValidationError(_("The file or the complex changed after the preview. Choose the file again."))
        plan = import_roster(complex=request.complex, entries=upload.roster.entries)
    except ValidationError as error:
        return render_import_page(request, problems=error.messages)
    messages.success(
        request, _("Residents imported. New: %(new)d. Changed: %(changed)d. Unchanged: %(unchanged)d.") % plan.counts
    )
    return redirect("admin:complexes_resident_changelist")


@require_POST
def preview_import(request: ConsoleRequest) -> HttpResponse:
    """Return the HTML fragment that the import page shows under the file input."""
    if not has_current_complex(request):
        raise PermissionDenied
    try:
        upload = read_upload(request.FILES.get("file"), request.complex)
        plan = preview_roster(complex=request.complex, entries=upload.roster.entries)
    except ValidationError as error:
        return render(request, "console/roster/_problems.html", {"problems": error.messages})
    return render(request, "console/roster/_preview.html", {"upload": upload, "plan": plan})


def download_template(request: ConsoleRequest) -> FileResponse:
    headings = [_("Unit"), _("Name"), _("Email"), _("Phone"), _("WhatsApp username")]
    return build_xlsx_response([headings], _("residents-template"))


def render_import_page(request: ConsoleRequest, **context: Any) -> HttpResponse:
    page_context = {"title": _("Import residents"), "opts": Resident._meta}
    return render(request, "console/roster/import.html", site.each_context(request) | page_context | context)
