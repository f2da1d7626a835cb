from django.apps import AppConfig


class RealtimeConfig(AppConfig):
    name = "garita.realtime"

    def ready(self) -> None:
        from garita.realtime import receivers  # noqa: F401
