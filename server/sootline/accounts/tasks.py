from uuid import UUID

from celery import shared_task
from django.utils import timezone

from sootline.accounts.mail.delivery import (
    attempt_delivery,
    delete_undeliverable_emails,
    get_due_emails,
)
from sootline.accounts.models import PasswordResetCode, ThrottleEntry

MAX_EMAILS_PER_RUN = 50


@shared_task
def send_email(email_id: str) -> None:
    attempt_delivery(UUID(email_id))


@shared_task
def send_due_emails() -> None:
    """Send the e-mails that never reached the broker, and those whose retry is due."""
    email_ids = get_due_emails().order_by("due_at").values_list("id", flat=True)
    for email_id in email_ids[:MAX_EMAILS_PER_RUN]:
        attempt_delivery(email_id)


@shared_task
def delete_expired_records() -> None:
    ThrottleEntry.objects.filter(expires_at__lte=timezone.now()).delete()
    PasswordResetCode.objects.filter(expires_at__lte=timezone.now()).delete()
    delete_undeliverable_emails()
