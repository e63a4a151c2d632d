from uuid import uuid4

import pytest

from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.files import build_image_file


@pytest.mark.parametrize("path", ["/api/unknown", "/api/me/", "/api/employees/not-a-uuid"])
def test_unknown_path_returns_404_in_the_error_shape(admin_client, path):
    assert_error(admin_client.get(path), 404, "not_found")


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe", b"[" * 100_000], ids=["truncated", "not UTF-8", "deeply nested"]
)
def test_malformed_json_returns_400(anonymous_client, body):
    response = anonymous_client.post("/api/auth/login", body, content_type="application/json")

    assert_error(response, 400, "parse_error")


@pytest.mark.parametrize("body", [b"[]", b"null", b'"text"', b'{"email": {}, "password": []}'])
def test_json_of_the_wrong_type_returns_400(anonymous_client, body):
    response = anonymous_client.post("/api/auth/login", body, content_type="application/json")

    assert response.status_code == 400


def test_unwritable_media_directory_returns_503(oem_client, settings):
    settings.MEDIA_ROOT.write_text("A file, so that no directory can be created below it.")
    oem_client.raise_request_exception = False
    body = {"id": uuid4(), "kind": "intake", "file": build_image_file()}

    response = oem_client.post(f"/api/jobs/{uuid4()}/images", body, format="multipart")

    assert_error(response, 503, "storage_unavailable")


def test_error_that_quotes_a_lone_surrogate_is_rendered(admin_client):
    path = f"/api/employees/{uuid4()}"

    response = admin_client.patch(path, r'{"role": "\ud800"}', content_type="application/json")

    assert_error(response, 400, "invalid_choice", "role")
