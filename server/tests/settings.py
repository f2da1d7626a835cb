"""The production settings, without TLS, collected static files, slow password hashing or a Celery worker."""

import os

os.environ.setdefault("SECRET_KEY", "test-secret-key-that-is-long-enough-for-hmac-sha256")
os.environ.setdefault("PUBLIC_URL", "http://testserver")

from config.settings import *

ALLOWED_HOSTS = ["testserver", "localhost", "127.0.0.1"]
SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

STATIC_ROOT = None
STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}

# A server process that a test starts on the test database derives the same channel as the test itself.
SOCKETIO_CHANNEL = f"test_{SOCKETIO_CHANNEL.removeprefix('test_')}"
CELERY_TASK_ALWAYS_EAGER = True
