import json
from datetime import datetime, timedelta
from pathlib import Path

import pytest

from garita.passes.models import Pass

# The app's offline check is tested against the same file.
CASES = json.loads(Path(__file__).with_name("pass_state_cases.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_pass_state(case):
    now = datetime.fromisoformat(case["now"])
    guest_pass = Pass(
        valid_from=datetime.fromisoformat(case["pass"]["validFrom"]),
        valid_to=datetime.fromisoformat(case["pass"]["validTo"]),
        max_uses=case["pass"]["maxUses"],
        uses=case["pass"]["uses"],
        revoked_at=now - timedelta(minutes=1) if case["pass"]["status"] == "revoked" else None,
    )

    assert guest_pass.get_state(now) == case["expectedState"]
