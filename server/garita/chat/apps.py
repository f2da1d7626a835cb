from django.apps import AppConfig


class ChatConfig(AppConfig):
    name = "garita.chat"

    def ready(self) -> None:
        from garita.chat import receivers  # noqa: F401
