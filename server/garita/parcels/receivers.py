from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from garita.complexes.models import Resident, Unit
from garita.core.models import refresh_search_text

SEARCHED_FIELDS = {"label", "name"}


@receiver(post_save, sender=Unit)
@receiver(post_save, sender=Resident)
def refresh_parcel_search_text(
    instance: Unit | Resident, created: bool, update_fields: frozenset[str] | None, **kwargs: Any
) -> None:
    """Keep earlier parcels findable by the unit's current label and the recipient's current name."""
    if not created and (update_fields is None or update_fields & SEARCHED_FIELDS):
        refresh_search_text(instance.parcels.select_related("unit", "resident"))
