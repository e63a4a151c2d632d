"""Signed image URLs. Whoever holds one can read that one file until it expires."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from django.core.signing import BadSignature, TimestampSigner

from sootline.core.errors import NotFoundError

URL_LIFETIME = timedelta(hours=1)
SIGNING_SALT = "sootline.jobs.image"


class ImageVariant(StrEnum):
    """The file fields of JobImage."""

    FULL = "file"
    THUMBNAIL = "thumbnail"


class ImageUrlBuilder:
    def __init__(self, base_url: str) -> None:
        self.base_url = base_url
        self.signer = TimestampSigner(salt=SIGNING_SALT)

    def build_url(self, image_id: UUID, variant: ImageVariant) -> str:
        return f"{self.base_url}{self.signer.sign(f'{image_id.hex}.{variant}')}"


def decode_image_token(token: str) -> tuple[UUID, ImageVariant]:
    """Return what a URL's `token` names. Raise NotFoundError if it is altered or expired."""
    try:
        value = TimestampSigner(salt=SIGNING_SALT).unsign(token, max_age=URL_LIFETIME)
    except BadSignature as error:
        raise NotFoundError("The image URL is invalid or expired.") from error
    image_id, variant = value.split(".")
    return UUID(image_id), ImageVariant(variant)
