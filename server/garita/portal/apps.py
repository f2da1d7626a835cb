from django.apps import AppConfig


class PortalConfig(AppConfig):
    name = "garita.portal"

    def ready(self) -> None:
        from garita.portal import receivers  # noqa: F401
