"""The production settings, opened up for one developer's computer and the phones on its network."""

import os

API_PORT = int(os.environ.get("API_PORT", "8000"))
PBX_PORT = API_PORT + 88

os.environ.setdefault("SECRET_KEY", "development-secret-key-that-must-not-reach-production")
os.environ.setdefault("PUBLIC_URL", f"http://localhost:{API_PORT}")
os.environ.setdefault("EMAIL_URL", "consolemail://")

from config.settings import *  # noqa: E402

DEBUG = True
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True
SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

INSTALLED_APPS += ["garita_dev"]
ROOT_URLCONF = "garita_dev.urls"

# Every end-to-end test seeds the accounts and signs in, which the production hasher makes slow on purpose.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

STATIC_ROOT = None
STORAGES["staticfiles"] = {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}
