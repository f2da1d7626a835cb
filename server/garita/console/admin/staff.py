from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpResponse
from django.utils.translation import gettext_lazy as _
from unfold.decorators import display

from garita.accounts.models import Staff
from garita.console.admin.base import ConsoleAdmin
from garita.console.admin.columns import render_pill
from garita.console.admin.dialogs import close_dialog, dialog_action
from garita.console.forms.accounts import StaffForm
from garita.console.scope import ConsoleRequest
from garita.console.services import invite_staff, send_password_link

LINK_SENT_MESSAGE = _("A link to choose a password was sent to %(email)s.")


class StaffAdmin(ConsoleAdmin):
    icon = "badge"
    empty_message = _("Add each guard, so that every record shows who made it.")
    form = StaffForm
    fields = ["name", "email", "role", "gate", "permissions", "active"]
    add_fieldsets = [(None, {"fields": ["name", "email", "role", "gate", "permissions"]})]
    radio_fields = {"role": admin.HORIZONTAL}
    list_display = ["name", "get_email", "role", "gate", "render_status"]
    list_select_related = ["user", "gate"]
    search_fields = ["name", "user__email"]
    search_help_text = _("Name or email")
    ordering = ["-active", "name"]
    sortable_by = ["name", "role"]
    actions_detail = ["send_link"]

    def filter_accessible(self, request: ConsoleRequest, queryset: QuerySet[Staff]) -> QuerySet[Staff]:
        # An admin who could change an operator's email could take over that account.
        return super().filter_accessible(request, queryset.filter(user__is_superuser=False))

    def has_send_link_permission(self, request: ConsoleRequest, object_id: str) -> bool:
        return bool(self.get_object_or_404(request, object_id).active)

    def save_model(self, request: ConsoleRequest, obj: Staff, form: StaffForm, change: bool) -> None:
        obj.complex = request.complex
        email = form.cleaned_data["email"]
        if change and email == obj.user.email:
            obj.save()
        else:
            invite_staff(staff=obj, email=email)
            messages.info(request, LINK_SENT_MESSAGE % {"email": email})

    @display(description=_("Email"))
    def get_email(self, staff: Staff) -> str:
        return staff.user.email

    @display(description=_("Status"))
    def render_status(self, staff: Staff) -> str:
        if not staff.active:
            return render_pill(_("Disabled"), "danger")
        if not staff.user.has_usable_password():
            return render_pill(_("Invited"), "access")
        return render_pill(_("Active"), "success")

    @dialog_action(
        _("Send password link"),
        icon="key",
        explanation=_("This person gets an email with a link to choose a new password."),
        permission="send_link",
    )
    def send_link(self, request: ConsoleRequest, form: Any, object_id: str) -> HttpResponse:
        user = self.get_object_or_404(request, object_id).user
        send_password_link(user=user)
        return close_dialog(request, LINK_SENT_MESSAGE % {"email": user.email})
