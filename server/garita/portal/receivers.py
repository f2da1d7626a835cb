from typing import Any

from django.dispatch import receiver
from django.utils import translation

from garita.notifications.services import queue_mail
from garita.portal.mails import build_arrival_mail
from garita.visits.models import Visit
from garita.visits.signals import visit_entered


@receiver(visit_entered)
def queue_arrival_mail(visit: Visit, **kwargs: Any) -> None:
    host = visit.guest_pass.host if visit.guest_pass else None
    # An entry that was logged offline can arrive after its host moved out.
    if host and host.lives_in(visit.unit):
        with translation.override(host.get_language(visit.complex)):
            queue_mail(recipient=host.email, content=build_arrival_mail(visit))
