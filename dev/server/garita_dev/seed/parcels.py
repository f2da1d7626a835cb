import random
from datetime import timedelta

from PIL import Image

from garita.parcels.models import Parcel
from garita_dev.seed.complexes import LOS_OLIVOS_ROSTER, Demo
from garita_dev.seed.photos import create_canvas, save_photo

DELIVERED_PARCEL_COUNT = 36
TRACKING_FORMATS = {"Amazon": "TBA30{}", "DHL": "441{}", "FedEx": "77120{}", "Mercado Libre": "4300{}"}


def seed_parcels(demo: Demo) -> None:
    add_photo(
        create_parcel(demo, "Ana Ruiz", "Amazon", "TBA300412978", hours_ago=0.2, count=2, courier_password_used=True)
    )
    add_photo(create_parcel(demo, "Tomás Vega", "DHL", "4410028876", hours_ago=1))
    reassigned_parcel = create_parcel(demo, "Priya Nair", "FedEx", "771204558190", hours_ago=5)
    create_parcel(demo, "Lucía Gómez", "Mercado Libre", "", hours_ago=24)
    create_parcel(demo, "Luis Ruiz", "DHL", "4410031542", hours_ago=26)
    create_parcel(demo, "Héctor Molina", "UPS", "1Z84E7A20391556208", hours_ago=50, login_key="senior")
    create_parcel(demo, "Ana Ruiz", "Estafeta", "8055239017", hours_ago=75)
    create_parcel(demo, "Grace Kim", "Amazon", "TBA300398114", hours_ago=98, count=3, login_key="senior")
    create_parcel(demo, "Omar Haddad", "Estafeta", "8055241130", hours_ago=144)

    reassigned_parcel.history.create(
        at=demo.now - timedelta(hours=4),
        from_unit=demo.units["B-208"],
        from_resident=demo.residents["Daniel Kim"],
        to_unit=reassigned_parcel.unit,
        to_resident=reassigned_parcel.resident,
        reason="The unit number on the label was smudged",
        staff=demo.staff["admin"],
    )
    seed_delivered_parcels(demo)


def seed_delivered_parcels(demo: Demo) -> None:
    generator = random.Random(1)
    households = [names for names in LOS_OLIVOS_ROSTER.values() if names]
    for index in range(DELIVERED_PARCEL_COUNT):
        names = generator.choice(households)
        courier = generator.choice(list(TRACKING_FORMATS))
        tracking = TRACKING_FORMATS[courier].format(generator.randrange(10**6, 10**7))
        parcel = create_parcel(demo, names[0], courier, tracking, hours_ago=8 + index * 7 + generator.random())
        parcel.status = Parcel.Status.DELIVERED
        parcel.delivered_at = parcel.received_at + timedelta(hours=generator.uniform(1, 7))
        parcel.delivered_by = parcel.received_by
        parcel.collected_by = demo.residents[generator.choice(names)]
        parcel.save()


def create_parcel(
    demo: Demo, name: str, courier: str, tracking: str, *, hours_ago: float, login_key: str = "guard", **fields: object
) -> Parcel:
    resident = demo.residents[name]
    staff = demo.staff[login_key]
    return demo.complex.parcels.create(
        unit=resident.unit,
        resident=resident,
        courier=courier,
        tracking=tracking,
        gate=staff.gate,
        received_at=demo.now - timedelta(hours=hours_ago),
        received_by=staff,
        sent_by=staff,
        **fields,
    )


def add_photo(parcel: Parcel) -> None:
    parcel.photo = save_photo(draw_package(parcel), complex=parcel.complex)
    parcel.save()


def draw_package(parcel: Parcel) -> Image.Image:
    image, draw = create_canvas("#AEB6BF", "#7B8591")
    draw.rectangle((0, 600, 1200, 900), fill="#414954")
    draw.polygon([(200, 775), (870, 775), (1090, 640), (420, 640)], fill="#2D333B")
    draw.polygon([(220, 280), (380, 150), (1000, 150), (840, 280)], fill="#DDB37F")
    draw.polygon([(840, 280), (1000, 150), (1000, 630), (840, 760)], fill="#9C7244")
    draw.rectangle((220, 280, 840, 760), fill="#C4975F")
    draw.polygon([(480, 280), (640, 150), (740, 150), (580, 280)], fill="#EBD3AC")
    draw.rectangle((480, 280, 580, 370), fill="#DABD8E")

    draw.rounded_rectangle((300, 410, 760, 710), 12, fill="#FAFAF7")
    draw.text((330, 460), parcel.courier.upper(), fill="#17212B", font_size=42, anchor="lm", stroke_width=1)
    draw.text((730, 460), parcel.unit.label, fill="#17212B", font_size=42, anchor="rm")
    generator = random.Random(parcel.tracking)
    for left in range(330, 730, 10):
        draw.rectangle((left, 510, left + generator.choice([1, 3, 6]), 630), fill="#17212B")
    draw.text((530, 668), parcel.tracking, fill="#17212B", font_size=34, anchor="mm")
    return image
