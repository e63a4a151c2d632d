"""Validation and re-encoding of uploaded images."""

import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from sootline.core.errors import InvalidFieldError
from sootline.jobs.errors import TooManyPixelsError
from sootline.jobs.limits import MAX_IMAGE_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_SIZE = (2000, 2000)
JPEG_QUALITY = 80

MAX_THUMBNAIL_BYTES = 20_000
# (longest side, JPEG quality), best first. The last fits the limit even for random noise.
THUMBNAIL_SETTINGS = ((400, 70), (320, 60), (256, 50), (160, 50))


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def process_image(content: bytes) -> ProcessedImage:
    """Convert an upload to an upright JPEG of at most 2000 px, without metadata."""
    try:
        image = decode_image(content)
    except UnidentifiedImageError as error:
        raise InvalidFieldError(
            field="file",
            code="unsupported_image_format",
            detail="file is not a JPEG, PNG or WebP image.",
        ) from error
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(max_pixels=MAX_IMAGE_PIXELS) from error
    except (OSError, SyntaxError, TypeError, ValueError, struct.error) as error:
        raise InvalidFieldError(
            field="file", code="invalid_image", detail="The image is truncated or corrupt."
        ) from error
    return ProcessedImage(encode_jpeg(image, JPEG_QUALITY), encode_thumbnail(image), *image.size)


def decode_image(content: bytes) -> Image.Image:
    # `open` reads only the header, so the size is checked before any pixel is allocated.
    image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise TooManyPixelsError(max_pixels=MAX_IMAGE_PIXELS)
    image.draft("RGB", MAX_STORED_SIZE)
    if image.mode == "I;16":
        # `convert` clips 16-bit grey to white unless it is scaled first.
        image = image.point(lambda level: level / 256).convert("L")
    if image.mode not in ("RGB", "RGBA"):
        image = image.convert("RGBA")
    image.thumbnail(MAX_STORED_SIZE)
    ImageOps.exif_transpose(image, in_place=True)

    # A new image inherits no EXIF, XMP or comment, and is white where the upload is transparent.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    return canvas


def encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    for side, quality in THUMBNAIL_SETTINGS:
        thumbnail.thumbnail((side, side))
        content = encode_jpeg(thumbnail, quality)
        if len(content) <= MAX_THUMBNAIL_BYTES:
            break
    return content


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()
