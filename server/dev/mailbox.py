import json
import time
from hashlib import sha256
from pathlib import Path

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.console import EmailBackend


class MailboxBackend(EmailBackend):
    """Prints each message, and stores it where packages/test-support/src/mailbox.ts reads it."""

    def write_message(self, message: EmailMessage) -> None:
        super().write_message(message)
        for recipient in message.to:
            directory = Path(settings.EMAIL_FILE_PATH) / sha256(recipient.encode()).hexdigest()
            directory.mkdir(parents=True, exist_ok=True)
            # The rename is atomic, so a reader never sees a partly written file.
            temporary_path = directory / f"{time.time_ns()}.tmp"
            temporary_path.write_text(
                json.dumps({"subject": message.subject, "body": message.body})
            )
            temporary_path.rename(temporary_path.with_suffix(".json"))
