import gzip
import re

import pytest

from sootline.core.tests.assertions import assert_error

pytestmark = pytest.mark.urls("config.production_urls")

SCRIPT = b"console.log('portal');\n" * 20


@pytest.fixture(autouse=True)
def build_portal(settings, tmp_path):
    settings.PORTAL_ROOT = tmp_path
    (tmp_path / "index.html").write_text('<meta nonce="__CSP_NONCE__">')
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-a1.js").write_bytes(SCRIPT)
    (tmp_path / "assets" / "index-a1.js.gz").write_bytes(gzip.compress(SCRIPT))


def get_policy_nonce(response):
    return re.search(r"'nonce-(.+?)'", response["Content-Security-Policy"])[1]


@pytest.mark.parametrize("path", ["/", "/accounts", "/filters/AB-1001"])
def test_client_side_route_returns_the_page_with_the_nonce_of_its_policy(client, path):
    response = client.get(path)

    assert response.text == f'<meta nonce="{get_policy_nonce(response)}">'


def test_each_response_has_its_own_nonce(client):
    assert get_policy_nonce(client.get("/")) != get_policy_nonce(client.get("/"))


def test_policy_has_no_unsafe_source(client):
    assert "unsafe" not in client.get("/")["Content-Security-Policy"]


def test_asset_is_immutable(client):
    response = client.get("/assets/index-a1.js")

    assert response.content == SCRIPT
    assert "immutable" in response["Cache-Control"]


def test_asset_is_compressed_on_request(client):
    response = client.get("/assets/index-a1.js", headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.content) == SCRIPT


@pytest.mark.parametrize("path", ["/api/unknown", "/assets/index-b2.js", "/assets/../index.html"])
def test_unknown_api_route_or_asset_returns_404(client, path):
    assert_error(client.get(path), 404, "not_found")
