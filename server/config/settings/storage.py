from .environment import BASE_DIR, env

REQUEST_THREAD_COUNT = 4

DATABASES = {"default": env.db_url("DATABASE_URL", default="postgres:///garita")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"]["OPTIONS"] = {
    # Socket handlers use the connections that the request threads leave.
    # reconnect_timeout ends the pool's exponential backoff, which would otherwise prolong an outage by minutes.
    "pool": {"min_size": 1, "max_size": REQUEST_THREAD_COUNT + 2, "timeout": 5, "reconnect_timeout": 2},
    # The joins of select_related only follow foreign keys, so searching for their best order takes longer than the
    # query itself. So does compiling a query with JIT.
    "options": "-c join_collapse_limit=1 -c jit=off",
    **DATABASES["default"].get("OPTIONS", {}),
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL: str = env.str("REDIS_URL", default="redis://127.0.0.1:6379/0")
# Environments can share one Redis, because every key and channel starts with the name of the database.
REDIS_KEY_PREFIX = f"{DATABASES['default']['NAME']}:"
# A frozen Redis must not hold up a request.
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.25, "socket_connect_timeout": 0.25}
SOCKETIO_CHANNEL = f"{REDIS_KEY_PREFIX}socketio"

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "var" / "static"))
STATIC_URL = "/static/"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
