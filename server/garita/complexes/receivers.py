from typing import Any

from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from garita.complexes.models import Gate, Resident, Unit
from garita.core.events import publish_data_changed


@receiver([post_save, post_delete], sender=Gate)
@receiver([post_save, post_delete], sender=Unit)
def publish_location_change(instance: Gate | Unit, **kwargs: Any) -> None:
    publish_data_changed(instance.complex_id, "directory")


@receiver([post_save, post_delete], sender=Resident)
def publish_resident_change(instance: Resident, **kwargs: Any) -> None:
    publish_data_changed(instance.unit.complex_id, "directory")
