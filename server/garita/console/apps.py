from django.apps import AppConfig


class ConsoleConfig(AppConfig):
    name = "garita.console"

    def ready(self) -> None:
        from garita.console.admin import registry  # noqa: F401
