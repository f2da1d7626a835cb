from django.db import models
from django.utils import timezone


class SignInRequest(models.Model):
    """A recent request for a sign-in link. Rows exist only for throttling, which therefore works without Redis."""

    email = models.EmailField()
    ip_address = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.ip_address} at {self.created_at}"
