import json
import logging
from hashlib import sha256
from pathlib import Path

from django.conf import settings

from sootline.notifications.push.base import PushMessage

logger = logging.getLogger(__name__)


class FakePushBackend:
    """Logs each push, and appends it where mobile/dev/testing/server-pushes.ts reads it."""

    def send_message(self, *, token: str, message: PushMessage) -> None:
        logger.info("Push to device %s: %s: %s", token[:12], message.title, message.body)
        directory = Path(settings.BASE_DIR) / "var" / "pushes"
        directory.mkdir(parents=True, exist_ok=True)
        with (directory / f"{sha256(token.encode()).hexdigest()}.jsonl").open("a") as file:
            file.write(f"{json.dumps(message.data)}\n")
