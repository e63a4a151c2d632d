from django.db import transaction

from sootline.accounts.models import EmailKind, OutgoingEmail
from sootline.accounts.tasks import send_email


def queue_email(*, kind: EmailKind, recipient: str, **parameters: str) -> None:
    """Write an outbox row in the caller's transaction, and send it after the commit."""
    email = OutgoingEmail.objects.create(kind=kind, recipient=recipient, parameters=parameters)
    # With the broker down this fails after the commit, and `send_due_emails` sends the row later.
    transaction.on_commit(lambda: send_email.delay(str(email.id)), robust=True)
