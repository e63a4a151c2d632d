from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

# A push older than this is dropped, here and by the providers. The notification stays listed.
PUSH_LIFETIME = timedelta(days=1)


@dataclass(frozen=True)
class PushMessage:
    # The same for each attempt, so that a repeated delivery replaces the first on the device.
    collapse_id: str
    title: str
    body: str
    data: dict[str, str | None]
    unread_count: int


class PushBackend(Protocol):
    def send_message(self, *, token: str, message: PushMessage) -> None:
        """Hand `message` to the provider. Raise a PushError if it is not accepted."""


class PushError(Exception):
    """The provider refused the message, and would refuse it again."""


class UnregisteredTokenError(PushError):
    """The device token is no longer valid."""


class TransientPushError(PushError):
    """The message may be accepted later, but not before `retry_after` has passed."""

    def __init__(self, detail: str, retry_after: timedelta = timedelta()) -> None:
        super().__init__(detail)
        self.retry_after = retry_after
