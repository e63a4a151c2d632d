"""Request ids, the access log, and the removal of secrets from every log line."""

import logging
import re
import secrets
import time
from collections.abc import Awaitable, Callable
from contextvars import ContextVar

from sootline.core.middleware import Message, Receive, Scope, Send

access_logger = logging.getLogger("sootline.access")

current_request_id = ContextVar("current_request_id", default="-")

# In each pattern, group 1 is the context that stays and the remainder is the secret.
SECRET_PATTERNS = (
    # The token of a signed image URL.
    re.compile(r"(/api/images/)\S+"),
    # The password in a service's URL.
    re.compile(r"(://[^\s:/@]*:)[^\s/]+(?=@)"),
    # The values that PostgreSQL quotes when a constraint fails.
    re.compile(r"(DETAIL:  (?:Key \(.*?\)=|Failing row contains )).*"),
)


class RedactingFormatter(logging.Formatter):
    """Provides `request_id`, and redacts the message together with its traceback."""

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        text = super().format(record)
        for pattern in SECRET_PATTERNS:
            text = pattern.sub(r"\1[redacted]", text)
        return text


class AccessLogMiddleware:
    """Gives each request an id, returns it as X-Request-ID, and logs the response."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = secrets.token_hex(8)
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = [*message["headers"], (b"x-request-id", request_id.encode())]
                message = {**message, "headers": headers}
                # raw_path is still percent-encoded and has no query string, which may hold a name.
                path = scope["raw_path"].decode("latin-1")
                duration_ms = (time.perf_counter() - start_time) * 1000
                access_logger.info(
                    "%s %s %d %.0f ms", scope["method"], path, message["status"], duration_ms
                )
            await send(message)

        context_token = current_request_id.set(request_id)
        try:
            await self.application(scope, receive, send_with_request_id)
        finally:
            current_request_id.reset(context_token)
