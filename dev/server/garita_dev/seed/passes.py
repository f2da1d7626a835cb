from datetime import timedelta

from django.utils import timezone

from garita.passes.models import Pass
from garita_dev.demo import TOKENS
from garita_dev.seed.complexes import Demo

# Token key: guest, host, allowed entries, and the validity window in hours from the start of the current hour.
DEMO_PASSES = {
    "singleUse": ("Camila Torres", "Ana Ruiz", 1, (-2, 24)),
    "multiUse": ("Teresa Aguilar", "Tomás Vega", 1000, (-24, 90 * 24)),
    "expired": ("Marco Bianchi", "Priya Nair", 1, (-34, -24)),
    "revoked": ("Víctor Salas", "Lucía Gómez", 1, (-2, 24)),
    "notYetValid": ("Noemí Vargas", "Omar Haddad", 1, (48, 58)),
    "otherComplex": ("Emilio Duarte", "Renata Silva", 1, (-2, 24)),
}


def seed_passes(demo: Demo) -> None:
    for key, (guest_name, host_name, max_uses, _) in DEMO_PASSES.items():
        host = demo.residents[host_name]
        guest_pass = Pass(
            token=TOKENS[key],
            complex=host.unit.complex,
            unit=host.unit,
            host=host,
            guest_name=guest_name,
            max_uses=max_uses,
        )
        renew_pass(guest_pass, key)


def renew_demo_passes() -> None:
    for key in DEMO_PASSES:
        renew_pass(Pass.objects.get(token=TOKENS[key]), key)


def renew_pass(guest_pass: Pass, key: str) -> None:
    current_hour = timezone.now().replace(minute=0, second=0, microsecond=0)
    *_, (start_hours, end_hours) = DEMO_PASSES[key]
    guest_pass.valid_from = current_hour + timedelta(hours=start_hours)
    guest_pass.valid_to = current_hour + timedelta(hours=end_hours)
    guest_pass.revoked_at = current_hour if key == "revoked" else None
    guest_pass.uses = 0
    guest_pass.save()
