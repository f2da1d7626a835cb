from django.db import models
from django.utils.translation import gettext_lazy as _

from garita.complexes.models import Complex, Gate, Resident


class Channel(models.TextChoices):
    APP = "app", _("App")
    WHATSAPP = "whatsapp", _("WhatsApp")
    PHONE = "phone", _("Phone")


def get_available_channels(*, resident: Resident, complex: Complex, gate: Gate) -> list[Channel]:
    """Return the channels of the plan that can reach `resident` from `gate`. Reads `resident.user`."""
    has_used_portal = resident.user is not None and resident.user.last_login is not None
    has_phone_line = complex.pbx_url and complex.pbx_trunk and gate.phone_endpoint
    availability = {
        Channel.APP: complex.plan_call_app and has_used_portal,
        Channel.WHATSAPP: complex.plan_call_whatsapp and resident.whatsapp_username,
        Channel.PHONE: complex.plan_call_phone and has_phone_line and resident.has_phone,
    }
    return [channel for channel, is_available in availability.items() if is_available]
