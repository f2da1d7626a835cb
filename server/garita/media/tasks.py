from datetime import timedelta

from celery import shared_task
from celery.schedules import crontab
from django.db import IntegrityError
from django.utils import timezone

from config.celery import app
from garita.complexes.models import Complex
from garita.core.models import filter_unreferenced
from garita.media.models import Photo

UNUSED_UPLOAD_LIFETIME = timedelta(days=30)


@shared_task
def expire_old_photos() -> None:
    """Delete the files that are older than their complex's retention period. Their rows stay."""
    for complex in Complex.objects.all():
        cutoff = timezone.now() - timedelta(days=complex.photo_retention_days)
        photos = complex.photos.exclude(file="").filter(created_at__lt=cutoff)
        # An upload that no record uses yet can belong to a record that is still queued on a device.
        for photo in photos.exclude(id__in=filter_unreferenced(photos)).iterator():
            photo.file.delete()


@shared_task
def delete_unused_uploads() -> None:
    """Delete the uploads that no record used within UNUSED_UPLOAD_LIFETIME, such as those of abandoned forms."""
    photos = Photo.objects.exclude(file="").filter(created_at__lt=timezone.now() - UNUSED_UPLOAD_LIFETIME)
    for photo in filter_unreferenced(photos):
        try:
            # The row goes first: its foreign keys refuse the deletion if a record took the photo meanwhile.
            photo.delete()
        except IntegrityError:
            continue
        photo.file.delete(save=False)


app.add_periodic_task(crontab(hour="9", minute="0"), expire_old_photos.s(), name="expire old photos")
app.add_periodic_task(crontab(hour="9", minute="30"), delete_unused_uploads.s(), name="delete unused uploads")
