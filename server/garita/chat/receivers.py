from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from garita.chat.models import ChatThread
from garita.complexes.models import Resident, Unit
from garita.core.models import refresh_search_text


@receiver(post_save, sender=Unit)
@receiver(post_save, sender=Resident)
def refresh_thread_search_text(instance: Unit | Resident, **kwargs: Any) -> None:
    unit_id = instance.id if isinstance(instance, Unit) else instance.unit_id
    refresh_search_text(ChatThread.objects.filter(unit=unit_id))
