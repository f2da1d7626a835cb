"""The logins and codes of dev/demo.json, which the end-to-end tests read too."""

import json
from pathlib import Path

DEMO_VALUES = json.loads((Path(__file__).parents[2] / "demo.json").read_text())

PASSWORD: str = DEMO_VALUES["password"]
EMAILS: dict[str, str] = DEMO_VALUES["emails"]
TOKENS: dict[str, str] = DEMO_VALUES["tokens"]

LOGIN_DESCRIPTIONS = {
    "guard": "Guard at Los Olivos, North Gate",
    "senior": "Guard at Los Olivos, South Gate, may reassign parcels",
    "admin": "Administrator of Los Olivos (app and console)",
    "basic": "Guard at Torre Azul, whose plan has only access and WhatsApp",
    "disabled": "Disabled guard",
    "operator": "Platform operator (console only)",
}

TOKEN_DESCRIPTIONS = {
    "singleUse": "Valid pass for A-101, one entry",
    "multiUse": "Valid pass, 1,000 entries",
    "expired": "Expired pass",
    "revoked": "Revoked pass",
    "notYetValid": "Pass that is not valid yet",
    "otherComplex": "Valid pass of Torre Azul",
    "residentA101": "Resident of A-101",
    "residentB202": "Resident of B-202",
}
