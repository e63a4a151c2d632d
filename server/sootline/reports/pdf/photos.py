from io import BytesIO

from django.db.models.fields.files import FieldFile
from PIL import Image

from sootline.jobs.image_processing import encode_jpeg, shrink_image
from sootline.jobs.models import JobImage

PHOTO_SIDE = 720
# Twenty photos of this size, ten thumbnails and the fonts stay under 2 MB.
MAX_PHOTO_BYTES = 75_000
JPEG_QUALITIES = (75, 55, 35)


def read_file(file: FieldFile) -> BytesIO:
    with file.open("rb"):
        return BytesIO(file.read())


def read_photo(image: JobImage) -> BytesIO:
    """Return the sharpest JPEG of `image` that fits MAX_PHOTO_BYTES."""
    original = Image.open(read_file(image.file))
    original.draft("RGB", (PHOTO_SIDE, PHOTO_SIDE))
    photo = shrink_image(original, PHOTO_SIDE)
    for quality in JPEG_QUALITIES:
        content = encode_jpeg(photo, quality)
        if len(content) <= MAX_PHOTO_BYTES:
            return BytesIO(content)
    return read_file(image.thumbnail)
