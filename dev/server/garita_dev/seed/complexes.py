from dataclasses import dataclass
from datetime import datetime, timedelta

from anyascii import anyascii
from django.conf import settings
from django.utils import timezone

from garita.accounts.models import Staff, User
from garita.complexes.models import Complex, Gate, Resident, Unit
from garita_dev.demo import EMAILS, PASSWORD, TOKENS

LOS_OLIVOS_ROSTER = {
    "A-101": ["Ana Ruiz", "Luis Ruiz"],
    "B-202": ["Priya Nair"],
    "C-305": ["Tomás Vega"],
    "A-207": ["Lucía Gómez"],
    "B-114": ["Omar Haddad", "Leila Haddad"],
    "C-110": ["Sofía Herrera", "Mateo Herrera"],
    "A-102": ["Carlos Ibáñez"],
    "A-103": ["Valeria Núñez", "Andrés Núñez"],
    "A-204": ["Kenji Watanabe"],
    "A-305": ["Isabel Fuentes", "Rodrigo Fuentes"],
    "B-105": ["Gabriela Ortiz"],
    "B-208": ["Daniel Kim", "Grace Kim"],
    "B-301": ["Fernanda Castillo"],
    "C-102": ["Joaquín Paredes"],
    "C-204": ["Amara Okafor"],
    "C-209": ["Héctor Molina"],
    "C-312": [],
}
TORRE_AZUL_ROSTER = {
    "101": ["Renata Silva"],
    "102": ["Pablo Acosta", "Inés Acosta"],
    "201": ["Miguel Serrano"],
    "202": ["Julia Campos"],
}
QR_TOKENS_BY_NAME = {"Ana Ruiz": TOKENS["residentA101"], "Priya Nair": TOKENS["residentB202"]}
NAMES_WITHOUT_WHATSAPP = {"Luis Ruiz", "Tomás Vega", "Kenji Watanabe"}
NAMES_WITHOUT_CONTACT = {"Héctor Molina"}


@dataclass(frozen=True)
class Demo:
    """What the seeds of the features build on. `units` and `residents` hold both complexes."""

    now: datetime
    complex: Complex
    staff: dict[str, Staff]
    units: dict[str, Unit]
    residents: dict[str, Resident]


def seed_complexes() -> Demo:
    los_olivos = Complex.objects.create(
        name="Los Olivos",
        requires_plate_photo=True,
        pbx_url=f"http://127.0.0.1:{settings.PBX_PORT}",
        pbx_username="garita",
        pbx_password=PASSWORD,
        pbx_trunk="trunk",
        **dict.fromkeys(Complex.PLAN_FIELDS, True),
    )
    torre_azul = Complex.objects.create(name="Torre Azul", plan_call_whatsapp=True)
    north_gate = los_olivos.gates.create(name="North Gate", phone_endpoint="PJSIP/north-gate")
    south_gate = los_olivos.gates.create(name="South Gate", phone_endpoint="PJSIP/south-gate")
    lobby = torre_azul.gates.create(name="Lobby")

    User.objects.create_superuser(EMAILS["operator"], PASSWORD)
    staff = {
        "guard": create_staff("guard", "Diego Ramos", north_gate),
        "senior": create_staff("senior", "Rosa Medina", south_gate, permissions=[Staff.Permission.PARCEL_REASSIGN]),
        "admin": create_staff("admin", "Marta Salinas", north_gate, role=Staff.Role.ADMIN),
        "basic": create_staff("basic", "Bruno Lara", lobby),
        "disabled": create_staff("disabled", "Iván Cruz", north_gate, active=False),
    }
    demo = Demo(now=timezone.now(), complex=los_olivos, staff=staff, units={}, residents={})
    for complex, roster in ((los_olivos, LOS_OLIVOS_ROSTER), (torre_azul, TORRE_AZUL_ROSTER)):
        for label, names in roster.items():
            demo.units[label] = complex.units.create(label=label)
            for name in names:
                demo.residents[name] = create_resident(name, demo.units[label], index=len(demo.residents))
    return demo


def create_staff(login_key: str, name: str, gate: Gate, **fields: object) -> Staff:
    user = User.objects.create_user(EMAILS[login_key], PASSWORD)
    return Staff.objects.create(user=user, name=name, complex=gate.complex, gate=gate, **fields)


def create_resident(name: str, unit: Unit, *, index: int) -> Resident:
    resident = Resident(unit=unit, name=name, moved_in_at=timezone.now() - timedelta(days=400))
    resident.qr_token = QR_TOKENS_BY_NAME.get(name, resident.qr_token)
    if name not in NAMES_WITHOUT_CONTACT:
        username = anyascii(name).lower().replace(" ", ".")
        resident.email = f"{username}@example.com"
        resident.phone = f"+120255501{index:02}"
        resident.whatsapp_username = "" if name in NAMES_WITHOUT_WHATSAPP else username
    resident.save(force_insert=True)
    return resident
