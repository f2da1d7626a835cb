from django.db import models

from garita.core.models import UuidModel


class Release(UuidModel):
    """A published JavaScript bundle for one platform. `signature` covers the exact text of `manifest`."""

    class Platform(models.TextChoices):
        ANDROID = "android"
        IOS = "ios"

    platform = models.CharField(max_length=10, choices=Platform.choices)
    runtime_version = models.TextField()
    app_version = models.TextField()
    manifest = models.TextField()
    signature = models.TextField()
    created_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.app_version} for {self.platform}, runtime {self.runtime_version}"
