"""Draws the demo's photos."""

from io import BytesIO

from anyascii import anyascii
from django.core.files.base import ContentFile
from PIL import Image, ImageDraw, ImageOps

from garita.complexes.models import Complex
from garita.media.models import Photo

CANVAS_SIZE = (1200, 900)


def save_photo(image: Image.Image, *, complex: Complex) -> Photo:
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return Photo.objects.create(complex=complex, file=ContentFile(output.getvalue(), name="photo.jpg"))


def create_canvas(top_color: str, bottom_color: str) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    gradient = ImageOps.colorize(Image.linear_gradient("L"), top_color, bottom_color)
    image = gradient.resize(CANVAS_SIZE, Image.Resampling.NEAREST)
    return image, ImageDraw.Draw(image)


def draw_id_card(name: str) -> Image.Image:
    image, draw = create_canvas("#6B5644", "#33281F")
    draw.rounded_rectangle((132, 178, 1092, 768), 40, fill="#2A2019")
    draw.rounded_rectangle((120, 155, 1080, 745), 40, fill="#F1F5F2")
    draw.rounded_rectangle((120, 155, 1080, 275), 40, fill="#1F6F5C", corners=(True, True, False, False))
    draw.text((170, 215), "IDENTITY CARD", fill="white", font_size=52, anchor="lm", stroke_width=1)
    draw.text((1030, 215), "SPECIMEN", fill="#A7D7C9", font_size=34, anchor="rm")

    draw.rounded_rectangle((170, 325, 440, 675), 18, fill="#C9D6E2")
    draw.pieslice((190, 550, 420, 800), 180, 360, fill="#5B6F86")
    draw.ellipse((240, 385, 370, 540), fill="#5B6F86")

    details = {"NAME": anyascii(name).upper(), "DOCUMENT NUMBER": "0000 4821 0937", "VALID UNTIL": "12 / 2034"}
    for index, (label, value) in enumerate(details.items()):
        draw.text((490, 335 + index * 120), label, fill="#6B7A86", font_size=26)
        draw.text((490, 368 + index * 120), value, fill="#17212B", font_size=52)
    return image


def draw_vehicle(plate: str) -> Image.Image:
    image, draw = create_canvas("#9CC4E4", "#E9EEF0")
    draw.rectangle((0, 470, 1200, 620), fill="#5F8A5B")
    draw.rectangle((0, 620, 1200, 900), fill="#565C64")
    draw.ellipse((190, 745, 1010, 830), fill="#363A40")
    for left in (275, 805):
        draw.rounded_rectangle((left, 640, left + 120, 795), 26, fill="#15171B")

    draw.polygon([(395, 215), (805, 215), (905, 420), (295, 420)], fill="#2F5D9B")
    draw.polygon([(415, 245), (785, 245), (855, 395), (345, 395)], fill="#16222F")
    draw.polygon([(470, 245), (560, 245), (470, 395), (380, 395)], fill="#26384B")
    draw.rounded_rectangle((245, 400, 955, 700), 70, fill="#3A70B8")
    draw.rounded_rectangle((235, 630, 965, 720), 36, fill="#222831")
    for left in (275, 775):
        draw.rounded_rectangle((left, 465, left + 150, 530), 22, fill="#D9363E")
    add_plate(draw, plate, center=(600, 555), width=250)
    return image


def draw_plate(plate: str) -> Image.Image:
    image, draw = create_canvas("#4A82CC", "#1F3F6E")
    draw.rectangle((0, 730, 1200, 900), fill="#222831")
    draw.rounded_rectangle((110, 200, 1090, 660), 50, fill="#1B3559")
    add_plate(draw, plate, center=(600, 430), width=900)
    return image


def add_plate(draw: ImageDraw.ImageDraw, plate: str, *, center: tuple[int, int], width: int) -> None:
    x, y = center
    box = (x - width * 0.5, y - width * 0.21, x + width * 0.5, y + width * 0.21)
    draw.rounded_rectangle(box, width * 0.04, fill="#F8F8F4", outline="#1B1F24", width=width // 80)
    draw.text((x, y - width * 0.14), "SPECIMEN", fill="#1F6F5C", font_size=width * 0.05, anchor="mm")
    draw.text(
        (x, y + width * 0.03), plate, fill="#1B1F24", font_size=width * 0.2, anchor="mm", stroke_width=width // 220
    )
