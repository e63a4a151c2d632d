from datetime import date, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.errors import InvalidFieldError
from sootline.core.models import apply_changes
from sootline.jobs.change_rules import PROMISED_DATE_RULE
from sootline.jobs.limits import MAX_PROMISE_DAYS
from sootline.jobs.models import Job
from sootline.jobs.selectors.recipients import get_recipient_ids
from sootline.jobs.services.access import lock_job_for_change, require_status
from sootline.notifications.models import NotificationKind
from sootline.notifications.services import notify_job_update


@transaction.atomic
def change_promised_date(
    *, job_id: UUID, promised_date: date, actor: User, reason: str = ""
) -> Job:
    """Record the new date and notify. `reason` is required if it replaces an earlier promise."""
    job = lock_job_for_change(job_id=job_id, actor=actor, rule=PROMISED_DATE_RULE)
    if promised_date == job.promised_date:
        return job
    require_status(job=job, rule=PROMISED_DATE_RULE)
    validate_promised_date(promised_date)
    if job.promised_date and not reason:
        raise InvalidFieldError(
            field="reason", code="required", detail="reason is required to change promised_date."
        )

    change = job.promised_date_changes.create(
        previous_date=job.promised_date, promised_date=promised_date, reason=reason, actor=actor
    )
    apply_changes(
        job,
        {
            "promised_date": promised_date,
            "has_promised_date_changes": True,
            "is_overdue_reminder_sent": False,
            "updated_at": change.occurred_at,
        },
    )
    notify_job_update(
        job=job,
        kind=NotificationKind.JOB_PROMISED_DATE_CHANGED,
        recipient_ids=get_recipient_ids(job) - {actor.id},
        parameters={"promised_date": promised_date.isoformat(), "reason": reason},
    )
    return job


def validate_promised_date(promised_date: date) -> None:
    today = timezone.localdate()
    last_date = today + timedelta(days=MAX_PROMISE_DAYS)
    if not today <= promised_date <= last_date:
        raise InvalidFieldError(
            field="promised_date",
            code="date_in_past" if promised_date < today else "date_too_far",
            detail=f"promised_date is {promised_date}; it must be from {today} to {last_date}.",
        )
