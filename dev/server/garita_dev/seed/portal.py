from django.conf import settings

from garita_dev.seed.complexes import Demo


def seed_portal(demo: Demo) -> None:
    pass


def build_demo_portal_link() -> str:
    return f"{settings.PUBLIC_URL}/portal/"
