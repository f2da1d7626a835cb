from datetime import timedelta
from typing import NamedTuple

from garita.chat.models import Message
from garita.chat.services import get_or_create_thread, get_sender, record_last_message
from garita_dev.seed.complexes import Demo
from garita_dev.seed.photos import draw_vehicle, save_photo

MINUTES_IN_DAY = 24 * 60


class DemoMessage(NamedTuple):
    age_minutes: int
    # A key of Demo.staff or of Demo.residents.
    author: str
    text: str
    is_read: bool = True
    vehicle_plate: str = ""


MESSAGES_BY_UNIT = {
    "B-202": [
        DemoMessage(320, "Priya Nair", "Has anything come for me?"),
        DemoMessage(319, "guard", "Yes, one FedEx box. Bring your QR."),
        DemoMessage(4, "Priya Nair", "Great, I will come by tonight.", is_read=False),
        DemoMessage(3, "Priya Nair", "My plumber arrives around four", is_read=False),
    ],
    "A-101": [
        DemoMessage(2 * MINUTES_IN_DAY, "Luis Ruiz", "My mother is coming by taxi. Could you help her with her bags?"),
        DemoMessage(2 * MINUTES_IN_DAY - 2, "senior", "Of course. I will let you know when she is here."),
        DemoMessage(13, "guard", "Your parcel is at the gate", is_read=False),
    ],
    "C-305": [
        DemoMessage(213, "Tomás Vega", "I have a rental car this week. This is the one:"),
        DemoMessage(212, "Tomás Vega", "", vehicle_plate="RNT2210"),
    ],
    "A-207": [
        DemoMessage(MINUTES_IN_DAY + 6, "senior", "The lights of your car are on."),
        DemoMessage(MINUTES_IN_DAY, "Lucía Gómez", "Thank you!"),
    ],
}


def seed_chat(demo: Demo) -> None:
    for unit_label, demo_messages in MESSAGES_BY_UNIT.items():
        thread = get_or_create_thread(unit=demo.units[unit_label])
        for age_minutes, author_key, text, is_read, vehicle_plate in demo_messages:
            author = demo.staff.get(author_key) or demo.residents[author_key]
            sent_at = demo.now - timedelta(minutes=age_minutes)
            message = Message.objects.create(
                thread=thread,
                sender=get_sender(author),
                sender_name=author.name,
                staff=demo.staff.get(author_key),
                resident=demo.residents.get(author_key),
                text=text,
                photo=save_photo(draw_vehicle(vehicle_plate), complex=demo.complex) if vehicle_plate else None,
                sent_at=sent_at,
                read_at=sent_at if is_read else None,
                is_mailed=True,
            )
            record_last_message(message)
