from django.apps import AppConfig
from django.utils.translation import gettext_lazy as _


class ComplexesConfig(AppConfig):
    name = "garita.complexes"
    verbose_name = _("Complexes")

    def ready(self) -> None:
        from garita.complexes import receivers  # noqa: F401
