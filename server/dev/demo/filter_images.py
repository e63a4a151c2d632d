"""Draws workshop photos of a diesel particulate filter: a steel canister with a ceramic face."""

import math
from enum import Enum
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

Colour = tuple[int, int, int]
Size = tuple[int, int]

# Shapes are drawn at twice the output size, and the reduction antialiases them.
CANVAS_SIZE = (1600, 1200)
FACE_SIZE = (900, 900)
FACE_CENTRE = FACE_SIZE[0] // 2
CERAMIC_RADIUS = 385
CELL_PITCH = 12
FLOOR_COLOURS = ((132, 134, 132), (146, 138, 124), (78, 104, 124), (92, 114, 100), (112, 116, 124))


class FilterCondition(Enum):
    SOOTY = "sooty"
    CLEAN = "clean"
    CRACKED = "cracked"


@cache
def draw_filter_photo(condition: FilterCondition, variant: int) -> bytes:
    """Return an 800x600 JPEG. `variant` selects the floor, the camera angle and the stains."""
    random = Random(f"{condition.value}-{variant}")
    diameter = random.randint(800, 900)
    face_size = (diameter, round(diameter * random.uniform(0.76, 0.88)))
    body_height = round((diameter - face_size[1]) * 0.9) + 150
    left = (CANVAS_SIZE[0] - diameter) // 2 + random.randint(-50, 50)
    top = (CANVAS_SIZE[1] - face_size[1] - body_height) // 2 - random.randint(0, 30)

    body = _draw_body(face_size, body_height, condition, random)
    face = _draw_face(condition, random).resize(face_size, Image.Resampling.BILINEAR)
    photo = _draw_floor(FLOOR_COLOURS[variant % len(FLOOR_COLOURS)], random)
    _draw_shadow(photo, (left, top + body_height), face_size)
    photo.paste(body, (left, top), body)
    photo.paste(face, (left, top), face)

    output = BytesIO()
    _apply_lighting(photo.reduce(2)).save(output, "JPEG", quality=80)
    return output.getvalue()


def _create_noise(size: Size, grid_size: Size, random: Random) -> Image.Image:
    """Return smooth greyscale noise of `size`, interpolated from `grid_size` random samples."""
    samples = Image.frombytes("L", grid_size, random.randbytes(grid_size[0] * grid_size[1]))
    return samples.resize(size, Image.Resampling.BICUBIC)


def _create_stains(size: Size, random: Random) -> Image.Image:
    stains = _create_noise(size, (5, 5), random)
    for sample_count, weight in ((14, 0.35), (45, 0.2), (260, 0.15)):
        detail = _create_noise(size, (sample_count, sample_count), random)
        stains = Image.blend(stains, detail, weight)
    return stains


def _scale_colour(colour: Colour, factor: float) -> Colour:
    red, green, blue = (min(255, round(channel * factor)) for channel in colour)
    return red, green, blue


def _get_circle_bounds(radius: int, offset: int = 0) -> tuple[int, int, int, int]:
    low, high = FACE_CENTRE - radius + offset, FACE_CENTRE + radius + offset
    return low, low, high, high


def _create_circle_mask(radius: int, offset: int = 0) -> Image.Image:
    mask = Image.new("L", FACE_SIZE)
    ImageDraw.Draw(mask).ellipse(_get_circle_bounds(radius, offset), fill=255)
    return mask


def _draw_floor(colour: Colour, random: Random) -> Image.Image:
    stains = _create_stains(CANVAS_SIZE, random)
    floor = ImageOps.colorize(stains, _scale_colour(colour, 0.68), _scale_colour(colour, 1.3))
    draw = ImageDraw.Draw(floor, "RGBA")
    for _ in range(40):
        x, y = random.randrange(CANVAS_SIZE[0]), random.randrange(CANVAS_SIZE[1])
        end = (x + random.randint(-140, 140), y + random.randint(-50, 50))
        draw.line([(x, y), end], fill=(235, 235, 230, random.randint(8, 30)), width=2)
    joint_y = random.randint(120, 330)
    joint = [(0, joint_y), (CANVAS_SIZE[0], joint_y + random.randint(-110, 110))]
    draw.line(joint, fill=(25, 25, 25, 90), width=7)
    return floor


def _draw_shadow(photo: Image.Image, base_origin: Size, base_size: Size) -> None:
    """Darken the floor around the canister's base: a soft cast shadow, then a contact shadow."""
    (left, top), (width, height) = base_origin, base_size
    for offset_x, offset_y, blur_radius, opacity in ((130, 20, 45, 150), (14, 14, 12, 215)):
        mask = Image.new("L", photo.size)
        bounds = (left, top, left + width + offset_x, top + height + offset_y)
        ImageDraw.Draw(mask).ellipse(bounds, fill=opacity)
        photo.paste((12, 12, 14), mask=mask.filter(ImageFilter.GaussianBlur(blur_radius)))


def _draw_body(
    face_size: Size, body_height: int, condition: FilterCondition, random: Random
) -> Image.Image:
    width, face_height = face_size
    size = (width, face_height + body_height)
    # Brightness from left to right: the reflections of a polished cylinder lit from the left.
    reflections = bytes([70, 135, 215, 250, 185, 140, 150, 120, 85, 110, 140, 75, 40])
    steel = Image.frombytes("L", (len(reflections), 1), reflections)
    steel = steel.resize(size, Image.Resampling.BICUBIC)
    steel = Image.blend(steel, _create_noise(size, (width // 3, 3), random), 0.1)
    body = ImageOps.colorize(steel, (22, 24, 28), (240, 243, 246))
    tarnish = (84, 54, 30) if condition is FilterCondition.SOOTY else (150, 128, 92)
    strength = 1.5 if condition is FilterCondition.SOOTY else 0.5
    stains = _create_stains(size, random).point(lambda level: max(0, level - 80) * strength)
    body.paste(tarnish, mask=stains)

    draw = ImageDraw.Draw(body, "RGBA")
    draw.arc((0, 22, width, face_height + 22), 0, 180, fill=(0, 0, 0, 130), width=12)
    for fraction in (0.48, 0.88):
        y = round(body_height * fraction)
        draw.arc((0, y, width, y + face_height), 0, 180, fill=(255, 255, 255, 70), width=7)
        draw.arc((0, y + 8, width, y + face_height + 8), 0, 180, fill=(0, 0, 0, 110), width=8)

    mask = Image.new("L", size)
    outline = ImageDraw.Draw(mask)
    outline.rectangle((0, face_height // 2, width, face_height // 2 + body_height), fill=255)
    outline.ellipse((0, body_height, width, size[1]), fill=255)
    body.putalpha(mask)
    return body


def _draw_face(condition: FilterCondition, random: Random) -> Image.Image:
    face = Image.new("RGB", FACE_SIZE, (70, 70, 74))
    draw = ImageDraw.Draw(face)
    steel = (176, 168, 158) if condition is FilterCondition.SOOTY else (214, 218, 224)
    # Each ring of the flange reflects the light at its own angle.
    for radius, brightness, phase in ((448, 1, 0), (430, 0.55, 80), (425, 0.9, 20), (402, 0.4, 90)):
        for angle in range(0, 360, 2):
            reflection = 0.82 + 0.26 * math.cos(math.radians(2 * (angle - 225 + phase)))
            colour = _scale_colour(steel, brightness * reflection)
            draw.pieslice(_get_circle_bounds(radius), angle, angle + 3, fill=colour)
    face.paste(_draw_ceramic(condition, random), mask=_create_circle_mask(CERAMIC_RADIUS))

    lit_area = _create_circle_mask(CERAMIC_RADIUS, 22).filter(ImageFilter.GaussianBlur(14))
    rim_shadow = ImageChops.subtract(_create_circle_mask(CERAMIC_RADIUS + 4), lit_area)
    face.paste((8, 7, 6), mask=rim_shadow.point(lambda level: level * 0.7))
    face.putalpha(_create_circle_mask(448))
    return face


def _draw_ceramic(condition: FilterCondition, random: Random) -> Image.Image:
    stains = _create_stains(FACE_SIZE, random)
    if condition is FilterCondition.SOOTY:
        ceramic = ImageOps.colorize(stains, (6, 6, 6), (128, 116, 102), mid=(46, 43, 41))
        channel_colour = (0, 0, 0, 215)
    else:
        ceramic = ImageOps.colorize(stains, (204, 184, 146), (255, 250, 228))
        channel_colour = (78, 60, 38, 205)

    draw = ImageDraw.Draw(ceramic, "RGBA")
    cell_count = FACE_SIZE[0] // CELL_PITCH
    for row in range(cell_count):
        # A wall-flow filter plugs every second channel, and cement joins its square segments.
        for column in range(row % 2, cell_count, 2):
            if row % 15 and column % 15:
                x, y = column * CELL_PITCH, row * CELL_PITCH
                draw.rectangle((x + 1, y + 1, x + 9, y + 9), fill=channel_colour)
    if condition is FilterCondition.CRACKED:
        crack = [(x, 300 + x // 3 + random.randint(-22, 22)) for x in range(40, 880, 35)]
        draw.line(crack, fill=(30, 26, 22, 60), width=60, joint="curve")
        draw.line(crack, fill=(14, 12, 10, 255), width=11, joint="curve")
    return ceramic.rotate(random.uniform(-40, 40), Image.Resampling.BILINEAR)


def _apply_lighting(photo: Image.Image) -> Image.Image:
    """Darken the photo with distance from a lamp above its top left."""
    falloff = Image.radial_gradient("L").crop((50, 60, 236, 226)).resize(photo.size)
    photo.paste((10, 10, 14), mask=falloff.point(lambda level: level * level / 420))
    return photo
