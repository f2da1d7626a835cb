from typing import Any

from django import forms

from garita.console.scope import ConsoleRequest


class ConsoleForm(forms.ModelForm[Any]):
    # Set by ConsoleAdmin.get_form on the subclass that Django builds for each request.
    request: ConsoleRequest
