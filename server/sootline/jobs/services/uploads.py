import struct

from django.core.files import File
from PIL import UnidentifiedImageError
from PIL.Image import DecompressionBombError

from sootline.core.errors import InvalidFieldError
from sootline.jobs.errors import FileTooLargeError, TooManyPixelsError
from sootline.jobs.image_processing import ProcessedImage, process_image
from sootline.jobs.limits import MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE


def read_upload(*, file: "File[bytes]", max_bytes: int) -> bytes:
    if file.size > max_bytes:
        raise FileTooLargeError(size_bytes=file.size, max_bytes=max_bytes)
    file.seek(0)
    return file.read()


def process_uploaded_image(content: bytes) -> ProcessedImage:
    """Call `process_image`, and convert each of Pillow's refusals to a 4xx."""
    try:
        return process_image(content)
    except UnidentifiedImageError as error:
        raise InvalidFieldError(
            field="file",
            code="unsupported_image_format",
            detail="file is not a JPEG, PNG or WebP image.",
        ) from error
    except DecompressionBombError as error:
        raise TooManyPixelsError(max_pixels=MAX_IMAGE_PIXELS, max_side=MAX_IMAGE_SIDE) from error
    except (OSError, SyntaxError, TypeError, ValueError, struct.error) as error:
        raise InvalidFieldError(
            field="file", code="invalid_image", detail="The image is truncated or corrupt."
        ) from error
