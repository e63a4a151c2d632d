"""What the providers' backends share. Only the worker imports it, and so loads httpx."""

from datetime import timedelta

import httpx

from sootline.notifications.push.base import PushError, TransientPushError

REQUEST_TIMEOUT_SECONDS = 10


def raise_for_push_status(response: httpx.Response) -> None:
    """Raise TransientPushError for 429 and 5xx, and PushError for any other failure status."""
    if response.is_success:
        return
    detail = f"{response.url.host} answered {response.status_code}: {response.text[:300]}"
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
        retry_after = response.headers.get("Retry-After", "")
        seconds = int(retry_after) if retry_after.isdecimal() else 0
        raise TransientPushError(detail, retry_after=timedelta(seconds=seconds))
    raise PushError(detail)
