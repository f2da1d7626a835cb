from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class PassesConfig(AppConfig):
    name = "garita.passes"
    verbose_name = _("Passes")

    def ready(self) -> None:
        from garita.passes import receivers  # noqa: F401
