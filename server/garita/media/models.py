from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from garita.accounts.models import User
from garita.complexes.models import Complex
from garita.core.models import UuidModel


def build_photo_path(photo: "Photo", filename: str) -> str:
    return f"photos/{photo.complex_id}/{photo.created_at:%Y-%m}/{photo.id}.jpg"


class Photo(UuidModel):
    """A stored JPEG, whose id is the API's photo key. The row outlives the file, to show that the photo expired."""

    complex = models.ForeignKey(Complex, models.PROTECT, related_name="photos")
    uploaded_by = models.ForeignKey(User, models.SET_NULL, null=True, blank=True, related_name="+")
    file = models.FileField(upload_to=build_photo_path, max_length=150, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name = _("photo")
        verbose_name_plural = _("photos")
        indexes = [models.Index(fields=["complex", "created_at"], condition=~models.Q(file=""), name="photo_stored")]

    @property
    def is_expired(self) -> bool:
        return not self.file
