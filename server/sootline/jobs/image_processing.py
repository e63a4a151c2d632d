"""Re-encoding of uploaded images. A child process imports this module, so it uses no Django."""

from concurrent.futures import ProcessPoolExecutor, ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from multiprocessing import get_context
from threading import Lock
from typing import IO

from PIL import Image, ImageOps

from sootline.jobs.limits import MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_SIDE = 2000
JPEG_QUALITY = 80
MAX_THUMBNAIL_BYTES = 20_000
# (longest side, JPEG quality), best first. The last fits the limit even for random noise.
THUMBNAIL_SETTINGS = ((400, 70), (320, 60), (256, 50), (160, 50))

# Each request has its own thread. These keep simultaneous uploads from multiplying the memory.
image_executor = ThreadPoolExecutor(max_workers=1)
large_image_lock = Lock()


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def process_image(file: IO[bytes]) -> ProcessedImage:
    """Convert an upload to an upright JPEG of at most 2000 px, without metadata.

    The app sends nothing larger than that. A larger image can take hundreds of megabytes to
    decode, so a child process converts it, and the memory returns to the system when it exits.
    """
    width, height = image_executor.submit(read_image_size, file).result()
    if width * height > MAX_IMAGE_PIXELS or max(width, height) > MAX_IMAGE_SIDE:
        raise Image.DecompressionBombError(f"The image has {width}x{height} pixels.")
    if max(width, height) <= MAX_STORED_SIDE:
        return image_executor.submit(convert_image, file).result()
    with large_image_lock, ProcessPoolExecutor(1, get_context("spawn")) as executor:
        file.seek(0)
        return executor.submit(convert_image, BytesIO(file.read())).result()


def read_image_size(file: IO[bytes]) -> tuple[int, int]:
    """Decode no pixel. Pillow reads a WebP file whole, and only the header of the others."""
    return Image.open(file, formats=ACCEPTED_FORMATS).size


def convert_image(file: IO[bytes]) -> ProcessedImage:
    image = decode_image(file)
    return ProcessedImage(encode_jpeg(image, JPEG_QUALITY), encode_thumbnail(image), *image.size)


def decode_image(file: IO[bytes]) -> Image.Image:
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    image.draft("RGB", (MAX_STORED_SIDE, MAX_STORED_SIDE))
    if image.mode == "I;16":
        # `convert` clips 16-bit grey to white unless it is scaled first.
        image = image.point(lambda level: level / 256).convert("L")
    if image.mode not in ("RGB", "RGBA"):
        image = image.convert("RGBA")
    image = shrink_image(image, MAX_STORED_SIDE)
    ImageOps.exif_transpose(image, in_place=True)
    # A new image inherits no EXIF, XMP or comment, and is white where the upload is transparent.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    return canvas


def shrink_image(image: Image.Image, max_side: int) -> Image.Image:
    """Fit `image` into a square. Pillow's `thumbnail` can round the shorter side to zero."""
    scale = max_side / max(image.size)
    if scale >= 1:
        return image
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), reducing_gap=2)


def encode_thumbnail(image: Image.Image) -> bytes:
    for side, quality in THUMBNAIL_SETTINGS:
        image = shrink_image(image, side)
        content = encode_jpeg(image, quality)
        if len(content) <= MAX_THUMBNAIL_BYTES:
            break
    return content


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()
