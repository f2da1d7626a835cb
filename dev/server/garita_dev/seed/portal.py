from datetime import timedelta

from garita.accounts.models import User
from garita.complexes.models import Resident
from garita.passes.services import create_pass
from garita.portal.services.sign_in import INVITATION_LINK, create_link, get_or_create_users
from garita_dev.demo import TOKENS
from garita_dev.seed.complexes import Demo

NAMES_WITHOUT_PORTAL = {"Luis Ruiz", "Héctor Molina"}

# Guest, allowed entries, and the validity window in days from the start of the current hour.
HOSTED_PASSES = [("Rocío Campos", 12, (-3, 27)), ("Esteban Ruiz", 2, (-6, -5))]


def seed_portal(demo: Demo) -> None:
    users = get_or_create_users([demo.residents[name] for name in demo.residents.keys() - NAMES_WITHOUT_PORTAL])
    User.objects.filter(id__in=[user.id for user in users]).update(last_login=demo.now)

    host = demo.residents["Ana Ruiz"]
    current_hour = demo.now.replace(minute=0, second=0, microsecond=0)
    for guest_name, max_uses, (start_days, end_days) in HOSTED_PASSES:
        create_pass(
            unit=host.unit,
            host=host,
            guest_name=guest_name,
            valid_from=current_hour + timedelta(days=start_days),
            valid_to=current_hour + timedelta(days=end_days),
            max_uses=max_uses,
        )


def build_demo_portal_link() -> str:
    # Her name and her QR token can be changed while trying the product, but she stays the host of this pass.
    resident = Resident.objects.get(passes__token=TOKENS["singleUse"])
    return create_link(resident=resident, link_type=INVITATION_LINK)
