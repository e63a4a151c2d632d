"""Sends each row of the outbox at least once."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from sootline.accounts.mail.messages import prepare_message
from sootline.accounts.models import OutgoingEmail

logger = logging.getLogger(__name__)

# Longer than an SMTP exchange under EMAIL_TIMEOUT, so that two workers never send one row.
RETRY_DELAY = timedelta(minutes=2)
MAX_EMAIL_AGE = timedelta(days=7)
MIN_PERMANENT_SMTP_CODE = 500


def get_due_emails() -> QuerySet[OutgoingEmail]:
    return OutgoingEmail.objects.filter(due_at__lte=timezone.now())


def attempt_delivery(email_id: UUID) -> None:
    """Send the e-mail if it is due. Its row stays for a retry unless the attempt is final."""
    # Postponing the row claims it: other workers skip it, and a crash leaves a retry.
    if not get_due_emails().filter(id=email_id).update(due_at=timezone.now() + RETRY_DELAY):
        return
    rows = OutgoingEmail.objects.filter(id=email_id)
    email = rows.first()
    message = prepare_message(email) if email else None
    try:
        if message:
            message.send()
    # SMTPException is an OSError too. Its text can name the address, so only its type is logged.
    except OSError as error:
        if not is_permanent_refusal(error):
            logger.warning("E-mail %s will be retried: %s", email_id, type(error).__name__)
            return
        logger.error("The mail server refused the recipient of e-mail %s.", email_id)
    rows.delete()


def is_permanent_refusal(error: OSError) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        code >= MIN_PERMANENT_SMTP_CODE for code, _ in error.recipients.values()
    )


def delete_undeliverable_emails() -> None:
    emails = OutgoingEmail.objects.filter(created_at__lt=timezone.now() - MAX_EMAIL_AGE)
    deleted_count, _ = emails.delete()
    if deleted_count:
        logger.error("Deleted %d e-mails that failed for %s.", deleted_count, MAX_EMAIL_AGE)
