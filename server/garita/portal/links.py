from django.conf import settings
from django.urls import reverse

from garita.passes.models import Pass


def build_absolute_url(route_name: str, *args: object) -> str:
    return settings.PUBLIC_URL + reverse(route_name, args=args)


def build_guest_pass_url(guest_pass: Pass) -> str:
    return build_absolute_url("portal:guest-pass", guest_pass.share_id)
