from django.conf import settings
from django.urls import reverse


def build_absolute_url(route_name: str, *args: object) -> str:
    return settings.PUBLIC_URL + reverse(route_name, args=args)
