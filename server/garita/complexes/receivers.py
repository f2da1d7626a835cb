from typing import Any

from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from garita.complexes.models import Gate, Resident, Unit
from garita.core.events import publish_data_changed
from garita.core.models import refresh_related_search_text


@receiver([post_save, post_delete], sender=Gate)
@receiver(post_save, sender=Unit)
def publish_location_change(instance: Gate | Unit, **kwargs: Any) -> None:
    publish_data_changed(instance.complex_id, "directory")


@receiver(post_save, sender=Resident)
def publish_resident_change(instance: Resident, **kwargs: Any) -> None:
    publish_data_changed(instance.unit.complex_id, "directory")


@receiver(post_save, sender=Unit)
@receiver(post_save, sender=Resident)
def refresh_dependent_search_text(
    instance: Unit | Resident, created: bool, update_fields: frozenset[str] | None, **kwargs: Any
) -> None:
    """Keep records findable by the current label of their unit and the current name of their resident."""
    if not created and (update_fields is None or update_fields & {"label", "name"}):
        refresh_related_search_text(instance)
