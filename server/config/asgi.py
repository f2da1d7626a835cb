"""Socket.IO on the event loop, with Django's WSGI handler on a fixed thread pool beside it.

Django's own ASGI handler starts a thread and opens a database connection for each concurrent request.
"""

import gc
import os
from importlib import import_module

import socketio
from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = WSGIMiddleware(get_wsgi_application(), workers=settings.REQUEST_THREAD_COUNT)  # type: ignore[arg-type]

from garita.realtime.server import sio  # noqa: E402 (imports models, so Django must be set up first)

application = socketio.ASGIApp(sio, other_asgi_app=django_application)

# The loaded modules never become garbage. Freezing them cuts each full collection from a long pause to a short one.
import_module(settings.ROOT_URLCONF)
gc.freeze()
