import random
import struct
import zlib
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from sootline.core.tests.assertions import assert_error
from sootline.jobs.limits import MAX_IMAGE_BYTES
from sootline.jobs.tests.api import post_image
from sootline.jobs.tests.files import encode_image, encode_pdf

ROTATE_90_CLOCKWISE = 6


@pytest.fixture
def upload_image(oem_client):
    return lambda content: post_image(oem_client, uuid4(), content)


@pytest.fixture
def store_image(upload_image, anonymous_client):
    """Upload `content`, and return the bytes that the server then serves."""

    def upload_and_download(content, url_field="url"):
        response = upload_image(content)
        assert response.status_code == 201, response.content
        return anonymous_client.get(response.json()[url_field]).content

    return upload_and_download


def open_image(content):
    return Image.open(BytesIO(content))


def build_noise_image(side):
    return Image.frombytes("RGB", (side, side), random.Random(1).randbytes(side * side * 3))


def encode_sideways_photo(image_format="JPEG"):
    """An 80x40 sensor image with GPS data, whose left half is white and belongs on top."""
    image = Image.new("RGB", (80, 40), "black")
    image.paste("white", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (18.0, 31.0, 13.0)}
    return encode_image(image, image_format, exif=exif, comment="Yard 4", xmp=b"<gps/>")


def encode_png_claiming_size(width, height):
    """A PNG whose header claims a size. Decoding it would fail, as it has one pixel of data."""
    content = encode_image(Image.new("L", (1, 1)), "PNG")
    header_chunk = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header_chunk + struct.pack(">I", zlib.crc32(header_chunk)) + content[33:]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_sideways_photo_is_stored_upright(image_format, store_image):
    image = open_image(store_image(encode_sideways_photo(image_format))).convert("L")

    assert image.size == (40, 80)
    assert image.getpixel((20, 10)) > 200 > image.getpixel((20, 70))


@pytest.mark.parametrize("url_field", ["url", "thumbnail_url"])
def test_gps_and_other_metadata_are_removed(url_field, store_image):
    image = open_image(store_image(encode_sideways_photo(), url_field))

    assert not {"exif", "xmp", "comment"} & set(image.info)


@pytest.mark.parametrize(("size", "expected"), [((2000, 1), (400, 1)), ((1, 6000), (1, 400))])
def test_narrow_image_gets_a_thumbnail(size, expected, store_image):
    content = store_image(encode_image(Image.new("RGB", size)), "thumbnail_url")

    assert open_image(content).size == expected


def test_sideways_photo_over_2000_px_is_stored_upright(store_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    content = store_image(encode_image(Image.new("RGB", (4000, 200)), exif=exif))

    assert open_image(content).size == (100, 2000)


def test_large_image_is_reduced_to_2000_px(store_image):
    content = store_image(encode_image(Image.new("RGB", (4000, 3000))))

    assert open_image(content).size == (2000, 1500)


@pytest.mark.parametrize(
    ("image", "image_format", "expected_level"),
    [
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", 255),
        (Image.new("I;16", (8, 8), 0x8000), "PNG", 128),
        (Image.new("L", (8, 8), 128).convert("P"), "PNG", 128),
        (Image.new("CMYK", (8, 8), (0, 0, 0, 127)), "JPEG", 128),
    ],
    ids=["transparent", "16-bit", "palette", "cmyk"],
)
def test_colour_mode_keeps_its_appearance(image, image_format, expected_level, store_image):
    stored_image = open_image(store_image(encode_image(image, image_format)))

    assert stored_image.convert("L").getpixel((4, 4)) == pytest.approx(expected_level, abs=3)


def test_thumbnail_of_noise_is_at_most_20_kb(store_image):
    assert len(store_image(encode_image(build_noise_image(400)), "thumbnail_url")) <= 20_000


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_image_is_refused(image_format, upload_image):
    content = encode_image(build_noise_image(100), image_format)

    assert_error(upload_image(content[: len(content) // 2]), 400, "invalid_image", "file")


def test_truncated_image_over_2000_px_is_refused(upload_image):
    content = encode_image(Image.new("RGB", (2001, 100)))

    assert_error(upload_image(content[: len(content) // 2]), 400, "invalid_image", "file")


@pytest.mark.parametrize(
    "content",
    [b"plain text", b"<svg/>", encode_pdf(), encode_image(image_format="GIF")],
    ids=["text", "svg", "pdf", "gif"],
)
def test_other_file_type_is_refused(content, upload_image):
    assert_error(upload_image(content), 400, "unsupported_image_format", "file")


def test_empty_file_is_refused(upload_image):
    assert_error(upload_image(b""), 400, "empty", "file")


def test_file_of_10_mb_is_accepted(upload_image):
    assert upload_image(encode_image().ljust(MAX_IMAGE_BYTES, b"\0")).status_code == 201


def test_file_over_10_mb_is_refused(upload_image):
    response = upload_image(encode_image().ljust(MAX_IMAGE_BYTES + 1, b"\0"))

    assert_error(response, 413, "file_too_large")


@pytest.mark.parametrize("size", [(10_000, 5_001), (30_000, 30_000), (50_000_000, 1)])
def test_decompression_bomb_is_refused_before_decoding(size, upload_image):
    assert_error(upload_image(encode_png_claiming_size(*size)), 413, "too_many_pixels")
