import httpx
import pytest
from asgiref.sync import async_to_sync

from config.asgi import application
from sootline.core.middleware import MAX_JSON_BODY_BYTES, MAX_MULTIPART_BODY_BYTES

JSON = "application/json"
MULTIPART = "multipart/form-data; boundary=x"

# Django's ASGI handler closes database connections after each request.
pytestmark = pytest.mark.django_db(transaction=True)


@async_to_sync
async def post_body(content, content_type):
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        headers = {"Content-Type": content_type}
        return await client.post("/api/auth/refresh", content=content, headers=headers)


async def generate_chunks(chunk_count, chunk_size):
    for _ in range(chunk_count):
        yield b" " * chunk_size


def test_json_body_at_the_limit_reaches_the_view():
    response = post_body(b"{}".ljust(MAX_JSON_BODY_BYTES), JSON)

    assert response.json()["errors"][0]["code"] == "required"


def test_multipart_body_over_the_json_limit_reaches_the_view():
    response = post_body(b" " * (MAX_JSON_BODY_BYTES + 1), MULTIPART)

    assert response.json()["errors"][0]["code"] == "unsupported_media_type"


@pytest.mark.parametrize(
    ("content_type", "max_bytes"),
    [(JSON, MAX_JSON_BODY_BYTES), (MULTIPART, MAX_MULTIPART_BODY_BYTES)],
)
def test_body_over_the_limit_returns_413(content_type, max_bytes):
    response = post_body(b" " * (max_bytes + 1), content_type)

    assert response.status_code == 413
    assert response.json()["errors"][0]["code"] == "payload_too_large"


def test_chunked_body_over_the_limit_returns_413():
    response = post_body(generate_chunks(3, MAX_JSON_BODY_BYTES // 2), JSON)

    assert response.status_code == 413
