import struct
from hashlib import sha256

from django.core.files import File
from PIL import UnidentifiedImageError
from PIL.Image import DecompressionBombError

from sootline.core.errors import InvalidFieldError
from sootline.jobs.errors import FileTooLargeError, TooManyPixelsError
from sootline.jobs.image_processing import ProcessedImage, process_image
from sootline.jobs.limits import MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE


def validate_file_size(*, file: "File[bytes]", max_bytes: int) -> None:
    if file.size > max_bytes:
        raise FileTooLargeError(size_bytes=file.size, max_bytes=max_bytes)


def compute_file_digest(file: "File[bytes]") -> str:
    digest = sha256()
    for chunk in file.chunks():
        digest.update(chunk)
    return digest.hexdigest()


def process_uploaded_image(file: "File[bytes]") -> ProcessedImage:
    """Call `process_image`, and convert each of Pillow's refusals to a 4xx."""
    try:
        return process_image(file)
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
