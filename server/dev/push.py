import logging

from sootline.notifications.push.base import PushMessage

logger = logging.getLogger(__name__)


class FakePushBackend:
    """Writes each push to the log."""

    def send_message(self, *, token: str, message: PushMessage) -> None:
        logger.info("Push to device %s: %s: %s", token[:12], message.title, message.body)
