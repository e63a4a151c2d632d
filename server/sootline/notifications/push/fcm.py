"""Firebase Cloud Messaging's HTTP v1 API, for Android devices."""

import json
from typing import Any

import httpx
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from sootline.notifications.push.base import (
    PUSH_LIFETIME,
    PushMessage,
    TransientPushError,
    UnregisteredTokenError,
)
from sootline.notifications.push.http import REQUEST_TIMEOUT_SECONDS, raise_for_push_status

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The app creates a notification channel with this id.
UPDATES_CHANNEL_ID = "updates"


class FcmBackend:
    def __init__(self, *, service_account_file: str, base_url: str) -> None:
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            service_account_file, scopes=[OAUTH_SCOPE]
        )
        self._client = httpx.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, http2=True)

    def send_message(self, *, token: str, message: PushMessage) -> None:
        try:
            response = self._client.post(
                f"/v1/projects/{self._credentials.project_id}/messages:send",
                headers={"Authorization": f"Bearer {self._get_access_token()}"},
                json={"message": _build_payload(token, message)},
            )
        except (httpx.TransportError, GoogleAuthError) as error:
            raise TransientPushError(f"The FCM request failed: {error!r}") from error
        if _is_unregistered(response):
            raise UnregisteredTokenError("FCM answered UNREGISTERED")
        raise_for_push_status(response)

    def _get_access_token(self) -> str:
        if not self._credentials.valid:
            self._credentials.refresh(Request())
        return str(self._credentials.token)


def _build_payload(token: str, message: PushMessage) -> dict[str, Any]:
    return {
        "token": token,
        "notification": {"title": message.title, "body": message.body},
        # expo-notifications reads custom data from a JSON string in `body`, and `tag` as the id.
        "data": {"body": json.dumps(message.data), "tag": message.collapse_id},
        "android": {
            "priority": "HIGH",
            "ttl": f"{PUSH_LIFETIME.total_seconds():.0f}s",
            "notification": {"channel_id": UPDATES_CHANNEL_ID, "tag": message.collapse_id},
        },
    }


def _is_unregistered(response: httpx.Response) -> bool:
    # A wrong project id is also a 404, with a body that may not be JSON, and must delete no token.
    return response.status_code == httpx.codes.NOT_FOUND and '"UNREGISTERED"' in response.text
