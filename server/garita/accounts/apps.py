from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class AccountsConfig(AppConfig):
    name = "garita.accounts"
    verbose_name = _("Accounts")

    def ready(self) -> None:
        from garita.accounts import schema  # noqa: F401
