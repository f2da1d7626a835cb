from datetime import datetime

from django.utils import timezone

from garita.complexes.models import Resident, Unit
from garita.passes.models import Pass


def create_pass(
    *,
    unit: Unit,
    host: Resident | None,
    guest_name: str,
    valid_from: datetime,
    valid_to: datetime,
    max_uses: int,
) -> Pass:
    """Create a pass with a new token. Raises Django's ValidationError, keyed by parameter name."""
    guest_pass = Pass(
        complex_id=unit.complex_id,
        unit=unit,
        host=host,
        guest_name=guest_name,
        valid_from=valid_from,
        valid_to=valid_to,
        max_uses=max_uses,
    )
    guest_pass.full_clean(validate_unique=False)
    guest_pass.save()
    return guest_pass


def revoke_pass(*, guest_pass: Pass) -> None:
    if guest_pass.revoked_at is None:
        guest_pass.revoked_at = timezone.now()
        guest_pass.save(update_fields=["revoked_at", "updated_at"])
