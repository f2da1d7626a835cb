from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from garita.chat.models import ChatThread
from garita.complexes.models import Resident
from garita.core.models import refresh_search_text


@receiver(post_save, sender=Resident)
def refresh_thread_search_text(instance: Resident, **kwargs: Any) -> None:
    refresh_search_text(ChatThread.objects.filter(unit=instance.unit_id))
