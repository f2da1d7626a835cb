import random
from datetime import timedelta
from string import ascii_uppercase

from garita.visits.models import Visit
from garita_dev.seed.complexes import LOS_OLIVOS_ROSTER, Demo
from garita_dev.seed.photos import draw_id_card, draw_plate, draw_vehicle, save_photo

EARLIER_VISIT_COUNT = 70
EARLIER_VISITORS = [
    "Adriana López",
    "Samuel Ortega",
    "Chloé Martin",
    "Esteban Rojas",
    "Mei Chen",
    "Nicolás Bravo",
    "Paola Estrada",
    "Rafael Domínguez",
    "Yusuf Demir",
    "Ximena Cordero",
]
EARLIER_SUPPLIERS = {"Arturo Beltrán": "Gas Express", "Beatriz Luna": "Limpia Hogar", "Óscar Tapia": "FibraNet"}


def seed_visits(demo: Demo) -> None:
    raul = create_visit(demo, "Raúl Méndez", "C-305", minutes_ago=48, company="Aqua Pura", plate="PTR9034")
    add_photos(raul, "id", "vehicle", "plate")
    hannah = create_visit(demo, "Hannah Lee", "B-114", minutes_ago=145, note="Birthday lunch, on foot")
    add_photos(hannah, "id")
    joao = create_visit(demo, "João Pereira", "A-207", minutes_ago=360, company="Verde Vivo", plate="RIO2A18")
    add_photos(joao, "plate")
    create_visit(demo, "Martín Quiroga", "A-305", minutes_ago=25, login_key="senior")
    create_visit(demo, "Omar Haddad", "B-114", minutes_ago=380)

    create_visit(
        demo, "Elena Soto", "C-110", minutes_ago=90, duration_minutes=35, plate="GNT5512", missing_photos=["plate"]
    )
    create_visit(demo, "Priya Nair", "B-202", minutes_ago=403, duration_minutes=203)
    create_visit(demo, "Felipe Navarro", "A-204", minutes_ago=520, duration_minutes=64, conflict_codes=["pass_used"])
    create_visit(demo, "Marco Bianchi", "B-202", minutes_ago=1215, duration_minutes=207)
    create_visit(demo, "Lorena Prieto", "102", minutes_ago=40, login_key="basic")
    create_visit(demo, "Hugo Benítez", "201", minutes_ago=300, duration_minutes=50, login_key="basic")
    seed_earlier_visits(demo)


def seed_earlier_visits(demo: Demo) -> None:
    generator = random.Random(1)
    for index in range(EARLIER_VISIT_COUNT):
        name = generator.choice([*EARLIER_VISITORS, *EARLIER_SUPPLIERS])
        plate = "".join(generator.choices(ascii_uppercase, k=3)) + str(generator.randrange(1000, 10000))
        visit = create_visit(
            demo,
            name,
            generator.choice(list(LOS_OLIVOS_ROSTER)),
            minutes_ago=1300 + index * 170 + generator.randrange(120),
            duration_minutes=generator.randrange(15, 240),
            login_key=generator.choice(["guard", "guard", "senior"]),
            company=EARLIER_SUPPLIERS.get(name, ""),
            plate=plate if index % 15 == 0 else "",
        )
        if visit.plate:
            add_photos(visit, "plate")


def create_visit(
    demo: Demo,
    name: str,
    unit_label: str,
    *,
    minutes_ago: int,
    duration_minutes: int | None = None,
    login_key: str = "guard",
    **fields: object,
) -> Visit:
    """Create a visit, which stays open without `duration_minutes`."""
    staff = demo.staff[login_key]
    visit = Visit(
        complex=staff.complex,
        person_type=Visit.PersonType.VISITOR,
        name=name,
        unit=demo.units[unit_label],
        resident=demo.residents.get(name),
        entry_at=demo.now - timedelta(minutes=minutes_ago),
        entry_gate=staff.gate,
        entry_staff=staff,
        entry_sender=staff,
        **fields,
    )
    visit.created_at = visit.entry_at
    if visit.resident:
        visit.person_type = Visit.PersonType.RESIDENT
    elif visit.company:
        visit.person_type = Visit.PersonType.SUPPLIER
    if duration_minutes:
        visit.status = Visit.Status.CLOSED
        visit.exit_at = visit.entry_at + timedelta(minutes=duration_minutes)
        visit.exit_gate = staff.gate
        visit.exit_staff = visit.exit_sender = staff
    visit.save(force_insert=True)
    return visit


def add_photos(visit: Visit, *photo_types: str) -> None:
    drawings = {
        "id": (draw_id_card, visit.name),
        "vehicle": (draw_vehicle, visit.plate),
        "plate": (draw_plate, visit.plate),
    }
    for photo_type in photo_types:
        draw_image, text = drawings[photo_type]
        visit.set_photo(photo_type, save_photo(draw_image(text), complex=visit.complex))
    visit.save()
