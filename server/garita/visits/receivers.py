from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from garita.complexes.models import Unit
from garita.core.models import refresh_search_text


@receiver(post_save, sender=Unit)
def refresh_visit_search_text(instance: Unit, created: bool, **kwargs: Any) -> None:
    """Keep earlier visits findable by the unit's current label."""
    if not created:
        refresh_search_text(instance.visits.all())
