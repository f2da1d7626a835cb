from typing import Any

from django import forms
from django.contrib.auth.forms import SetPasswordForm
from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _
from unfold.forms import AuthenticationForm
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from garita.accounts.models import Staff, User
from garita.console.forms.base import ConsoleForm
from garita.console.forms.fields import EmailField
from garita.console.forms.widgets import INPUT_CLASS


def validate_unused_email(email: str) -> None:
    """Refuse an existing account, which may belong to an operator or to another complex."""
    if User.objects.filter(email=email).exists():
        raise ValidationError(_("This email already has a Garita account. Use another address."))


class SignInForm(AuthenticationForm):
    def get_invalid_login_error(self) -> ValidationError:
        return ValidationError(_("The email or the password is wrong."), code="invalid_login")

    def confirm_login_allowed(self, user: User) -> None:
        if not user.is_staff:
            raise ValidationError(_("This console is for administrators. Guards sign in to the Garita app."))


class PasswordLinkForm(forms.Form):
    email = EmailField(label=_("Email"))


class NewPasswordForm(SetPasswordForm):  # type: ignore[type-arg]
    def __init__(self, *args: Any) -> None:
        super().__init__(*args)
        self.fields["new_password1"].help_text = _("At least 8 characters, and not only digits.")
        self.fields["new_password2"].label = _("Repeat the password")
        self.fields["new_password2"].help_text = ""
        for field in self.fields.values():
            field.widget.attrs["class"] = INPUT_CLASS


class StaffForm(ConsoleForm):
    email = EmailField(label=_("Email"), help_text=_("A new address gets a link to choose a password."))
    permissions = forms.MultipleChoiceField(
        label=_("Permissions"),
        choices=Staff.Permission.choices,
        required=False,
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
        help_text=_("Administrators have every permission, and can use this console."),
    )

    class Meta:
        labels = {"active": _("Can sign in")}
        help_texts = {"active": _("Turning this off signs the person out at once. Their records stay.")}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.user_id:
            self.initial["email"] = self.instance.user.email
        elif self.request.complex.gates.count() == 1:
            self.initial["gate"] = self.request.complex.gates.get()
        if self.instance.user_id == self.request.user.id:
            # Administrators cannot lock themselves out, so a complex always keeps one.
            for field_name in ("email", "role", "active"):
                self.fields[field_name].disabled = True
                self.fields[field_name].help_text = _("Only another administrator can change this for you.")

    def clean_email(self) -> str:
        email: str = self.cleaned_data["email"]
        if not self.instance.user_id or email != self.instance.user.email:
            validate_unused_email(email)
        return email
