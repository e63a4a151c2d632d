import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from sootline.core.errors import PayloadTooLargeError, build_error_body

MEBIBYTE = 1024 * 1024
MAX_JSON_BODY_BYTES = MEBIBYTE
# The largest upload is a 20 MB report; the remainder covers the multipart envelope.
MAX_MULTIPART_BODY_BYTES = 21 * MEBIBYTE

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodySizeLimitMiddleware:
    """Answers 413 at the ASGI layer, because Django spools a whole body before any view runs."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = dict(scope.get("headers", []))
        is_multipart = headers.get(b"content-type", b"").startswith(b"multipart/form-data")
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        if int(headers.get(b"content-length", 0)) > max_bytes:
            await send_payload_too_large(send, max_bytes)
            return

        received_bytes = 0

        # A chunked request declares no length, so its body is counted as it arrives.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                await send_payload_too_large(send, max_bytes)
                return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)


async def send_payload_too_large(send: Send, max_bytes: int) -> None:
    error = PayloadTooLargeError(f"The request body exceeds {max_bytes} bytes.")
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(build_error_body(error)).encode()})
