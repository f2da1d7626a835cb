from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver
from django.utils import timezone

from garita.complexes.models import Resident, Unit
from garita.complexes.signals import resident_moved_out
from garita.core.events import publish_data_changed
from garita.passes.models import Pass
from garita.passes.services import revoke_pass


@receiver(post_save, sender=Pass)
def publish_pass_change(instance: Pass, **kwargs: Any) -> None:
    publish_data_changed(instance.complex_id, "passes")


@receiver(post_save, sender=Unit)
def mark_unit_passes_changed(instance: Unit, created: bool, **kwargs: Any) -> None:
    """Devices cache each pass with the label of its unit, and fetch only the passes that changed."""
    if not created and Pass.objects.filter(unit=instance).filter_active().update(updated_at=timezone.now()):
        publish_data_changed(instance.complex_id, "passes")


@receiver(resident_moved_out)
def revoke_hosted_passes(resident: Resident, **kwargs: Any) -> None:
    for guest_pass in Pass.objects.filter(host=resident).filter_active():
        revoke_pass(guest_pass=guest_pass)
