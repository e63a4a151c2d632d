"""Serves the built portal. These are views, not middleware, so API requests never reach them."""

import secrets
from functools import cache
from pathlib import Path

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.urls import re_path
from django.views.decorators.http import require_safe
from whitenoise import WhiteNoise

# The value of `html.cspNonce` in portal/vite.config.ts.
NONCE_PLACEHOLDER = "__CSP_NONCE__"

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "script-src 'self'",
        # Mantine writes the theme's variables into <style> elements.
        "style-src 'self' 'nonce-{nonce}'",
        # Vite inlines small icons.
        "img-src 'self' data:",
        "font-src 'self'",
        "connect-src 'self'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
)


@cache
def load_page(portal_root: Path) -> str:
    return (portal_root / "index.html").read_text(encoding="utf-8")


@cache
def load_assets(portal_root: Path) -> WhiteNoise:
    return WhiteNoise(
        application=None,
        root=portal_root / "assets",
        prefix="assets",
        allow_all_origins=False,
        # Vite puts a content hash in every asset's name.
        immutable_file_test=r"^/assets/",
    )


@require_safe
def serve_page(request: HttpRequest) -> HttpResponse:
    """Return index.html for any path, which the portal then routes."""
    nonce = secrets.token_urlsafe(16)
    headers = {
        "Content-Security-Policy": CONTENT_SECURITY_POLICY.format(nonce=nonce),
        "Cache-Control": "no-store",
    }
    page = load_page(settings.PORTAL_ROOT).replace(NONCE_PLACEHOLDER, nonce)
    return HttpResponse(page, headers=headers)


@require_safe
def serve_asset(request: HttpRequest) -> HttpResponse:
    asset = load_assets(settings.PORTAL_ROOT).files.get(request.path_info)
    if asset is None:
        raise Http404
    response = asset.get_response(request.method, request.META)
    # HttpResponse reads the file and closes it. Under ASGI, FileResponse would buffer it too.
    return HttpResponse(response.file or b"", status=response.status, headers=response.headers)


urlpatterns = [
    re_path(r"^assets/", serve_asset),
    re_path(r"^(?!api/)", serve_page),
]
