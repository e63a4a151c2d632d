"""The Apple Push Notification service's provider API, for iOS devices."""

import time
from pathlib import Path
from typing import Any
from urllib.parse import quote

import httpx
import jwt

from sootline.notifications.push.base import (
    PUSH_LIFETIME,
    PushMessage,
    TransientPushError,
    UnregisteredTokenError,
)
from sootline.notifications.push.http import REQUEST_TIMEOUT_SECONDS, raise_for_push_status

# APNs refuses a provider token older than 60 minutes, and a new one more often than every 20.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60


class ApnsBackend:
    def __init__(
        self, *, key_file: str, key_id: str, team_id: str, bundle_id: str, base_url: str
    ) -> None:
        self._signing_key = Path(key_file).read_text()
        self._key_id = key_id
        self._team_id = team_id
        self._bundle_id = bundle_id
        self._provider_token = ""
        self._provider_token_issued_at = 0
        self._client = httpx.Client(
            base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, http1=False, http2=True
        )

    def send_message(self, *, token: str, message: PushMessage) -> None:
        try:
            response = self._client.post(
                f"/3/device/{quote(token, safe='')}",
                headers={
                    "authorization": f"bearer {self._get_provider_token()}",
                    "apns-topic": self._bundle_id,
                    "apns-push-type": "alert",
                    "apns-collapse-id": message.collapse_id,
                    "apns-expiration": f"{time.time() + PUSH_LIFETIME.total_seconds():.0f}",
                },
                json=_build_payload(message),
            )
        except httpx.TransportError as error:
            raise TransientPushError(f"The APNs request failed: {error!r}") from error
        # Not BadDeviceToken: a base URL of the wrong environment gives that for every valid token.
        if response.status_code == httpx.codes.GONE:
            raise UnregisteredTokenError("APNs answered 410")
        raise_for_push_status(response)

    def _get_provider_token(self) -> str:
        now = int(time.time())
        if now - self._provider_token_issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._provider_token = jwt.encode(
                {"iss": self._team_id, "iat": now},
                self._signing_key,
                algorithm="ES256",
                headers={"kid": self._key_id},
            )
            self._provider_token_issued_at = now
        return self._provider_token


def _build_payload(message: PushMessage) -> dict[str, Any]:
    return {
        "aps": {
            "alert": {"title": message.title, "body": message.body},
            "badge": message.unread_count,
            "sound": "default",
        },
        # expo-notifications reads custom data from this top-level object.
        "body": message.data,
    }
