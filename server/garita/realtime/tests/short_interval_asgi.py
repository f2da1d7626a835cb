"""The production application, with sockets reauthenticated several times a second."""

from config.asgi import application  # noqa: F401
from garita.realtime import manager

manager.REAUTHENTICATION_INTERVAL_SECONDS = 0.2
