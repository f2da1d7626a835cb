from typing import Any

from django.contrib import messages
from django.db import transaction
from django.db.models import Q, QuerySet
from django.http import HttpResponse
from django.urls import URLPattern, path
from django.utils.translation import gettext_lazy as _
from django.utils.translation import ngettext
from unfold.decorators import action, display

from garita.complexes.models import Resident
from garita.complexes.services import move_out_resident, replace_qr_token
from garita.console.admin.columns import render_pill
from garita.console.admin.deletable import DeletableAdmin
from garita.console.admin.dialogs import close_dialog, dialog_action
from garita.console.filters import ConditionFilter, Options
from garita.console.forms.directory import ResidentForm
from garita.console.scope import ConsoleRequest
from garita.console.services import delete_residents
from garita.console.site import site
from garita.console.views.qr_cards import render_cards
from garita.console.views.roster import confirm_import, download_template, preview_import
from garita.portal.services.sign_in import end_portal_sessions, get_or_create_users, invite_resident

STATUS_OPTIONS: Options = {
    "not_invited": (_("Not invited"), Q(active=True, user=None)),
    "invited": (_("Invited"), Q(active=True, user__isnull=False, user__last_login=None)),
    "uses_portal": (_("Uses the portal"), Q(active=True, user__last_login__isnull=False)),
    "moved_out": (_("Moved out"), Q(active=False)),
}


class ResidentStatusFilter(ConditionFilter):
    title = _("status")
    parameter_name = "state"

    def get_options(self, request: ConsoleRequest) -> Options:
        return STATUS_OPTIONS


class ResidentAdmin(DeletableAdmin):
    complex_lookup = "unit__complex"
    icon = "group"
    empty_message = _("Import your spreadsheet to add everybody at once, or add residents one by one.")
    form = ResidentForm
    fields = ["name", "unit", "email", "phone", "whatsapp_username", "language"]
    autocomplete_fields = ["unit"]
    change_form_template = "console/details/resident.html"
    list_display = ["name", "get_unit_label", "email", "get_phone", "render_status"]
    list_select_related = ["unit", "user"]
    list_filter = [ResidentStatusFilter]
    search_fields = ["search_text"]
    search_help_text = _("Name or unit")
    ordering = ["-active", "unit__label", "name"]
    actions = ["invite_selected", "print_selected"]
    actions_list = ["import_roster", "invite_all", "print_all"]
    actions_detail = ["send_invitation", "print_card", "replace_qr", "move_out"]

    def get_readonly_fields(self, request: ConsoleRequest, obj: Resident | None = None) -> list[str]:
        # Passes, parcels and the chat belong to the unit, so a change of unit is a move-out and a new resident.
        return ["unit"] if obj else []

    def has_manage_permission(self, request: ConsoleRequest, object_id: str) -> bool:
        return bool(self.get_object_or_404(request, object_id).active)

    def save_model(self, request: ConsoleRequest, obj: Resident, form: ResidentForm, change: bool) -> None:
        obj.save()
        if change and "email" in form.changed_data:
            end_portal_sessions(residents=[obj])

    def delete_queryset(self, request: ConsoleRequest, queryset: QuerySet[Resident]) -> None:
        delete_residents(complex=request.complex, residents=list(queryset))

    def get_urls(self) -> list[URLPattern]:
        return [
            path("import/preview/", site.admin_view(preview_import), name="roster_preview"),
            path("import/template/", site.admin_view(download_template), name="roster_template"),
            *super().get_urls(),
        ]

    @display(description=_("Unit"), ordering="unit__label")
    def get_unit_label(self, resident: Resident) -> str:
        return resident.unit.label

    @display(description=_("Phone"))
    def get_phone(self, resident: Resident) -> str | None:
        return resident.phone.as_international if resident.phone else None

    @display(description=_("Status"))
    def render_status(self, resident: Resident) -> str:
        if not resident.active:
            return render_pill(_("Moved out"), "danger")
        if resident.user is None:
            return render_pill(_("Not invited"), "neutral")
        if resident.user.last_login is None:
            return render_pill(_("Invited"), "access")
        return render_pill(_("Uses the portal"), "success")

    @action(description=_("Import"), icon="upload_file", url_path="import", permissions=["add"])
    def import_roster(self, request: ConsoleRequest) -> HttpResponse:
        return confirm_import(request)

    @action(description=_("Invite to the portal"), permissions=["change"])
    def invite_selected(self, request: ConsoleRequest, queryset: QuerySet[Resident]) -> None:
        self.message_user(request, *invite_residents(queryset))

    @dialog_action(
        _("Invite all"),
        icon="mail",
        explanation=_("Residents who have an email, and were not invited before, get a link to the resident portal."),
        permission="change",
    )
    def invite_all(self, request: ConsoleRequest, form: Any) -> HttpResponse:
        return close_dialog(request, *invite_residents(self.get_queryset(request).filter(active=True, user=None)))

    @dialog_action(
        _("Invite"),
        icon="mail",
        explanation=_("This resident gets a link to the portal, with their QR, guest passes, parcels and chat."),
        permission="manage",
    )
    def send_invitation(self, request: ConsoleRequest, form: Any, object_id: str) -> HttpResponse:
        return close_dialog(request, *invite_residents(self.get_queryset(request).filter(id=object_id)))

    @action(description=_("Print QR cards"), permissions=["view"])
    def print_selected(self, request: ConsoleRequest, queryset: QuerySet[Resident]) -> HttpResponse:
        return render_cards(request, queryset)

    @action(description=_("QR cards"), icon="print", permissions=["view"])
    def print_all(self, request: ConsoleRequest) -> HttpResponse:
        return render_cards(request, self.get_queryset(request))

    @action(description=_("Print"), icon="print", permissions=["manage"])
    def print_card(self, request: ConsoleRequest, object_id: str) -> HttpResponse:
        return render_cards(request, self.get_queryset(request).filter(id=object_id))

    @dialog_action(
        _("Replace QR"),
        icon="autorenew",
        explanation=_("The current QR and its printed cards stop working. The portal shows the new one."),
        permission="manage",
    )
    def replace_qr(self, request: ConsoleRequest, form: Any, object_id: str) -> HttpResponse:
        replace_qr_token(resident=self.get_object_or_404(request, object_id))
        return close_dialog(request, _("The QR was replaced. The previous one no longer works."))

    @dialog_action(
        _("Move out"),
        icon="logout",
        explanation=_("Their QR, guest passes and portal access end for good. Their records stay."),
        permission="manage",
    )
    def move_out(self, request: ConsoleRequest, form: Any, object_id: str) -> HttpResponse:
        move_out_resident(resident=self.get_object_or_404(request, object_id))
        return close_dialog(request, _("The move-out was saved."))


@transaction.atomic
def invite_residents(residents: QuerySet[Resident]) -> tuple[str, int]:
    """Invite those of `residents` who can be invited, and return the text and the level of a message about it."""
    skipped_count = residents.filter(Q(active=False) | Q(email="")).count()
    recipients = list(residents.filter(active=True).exclude(email="").select_related("unit__complex", "user"))
    # Creating the users in bulk leaves one query for each invitation.
    get_or_create_users(recipients)
    for resident in recipients:
        invite_resident(resident=resident)
    message = ngettext("%d invitation was sent.", "%d invitations were sent.", len(recipients)) % len(recipients)
    if not skipped_count:
        return message, messages.SUCCESS
    reason = ngettext(
        "%d resident has no email or has moved out.", "%d residents have no email or have moved out.", skipped_count
    )
    return f"{message} {reason % skipped_count}", messages.WARNING
