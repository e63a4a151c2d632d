"""Reminders about jobs that wait. A flag on the locked job makes each go out once."""

from collections.abc import Callable
from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from sootline.accounts.models import EmailKind, User
from sootline.accounts.services.mail import queue_email
from sootline.core.roles import Role
from sootline.jobs.models import Job, JobStatus
from sootline.jobs.selectors.criteria import build_overdue_condition
from sootline.jobs.selectors.recipients import get_recipient_ids, get_staff_ids
from sootline.notifications.models import NotificationKind
from sootline.notifications.services import notify_job_update

# Bounds the time for which a job's row stays locked.
BATCH_SIZE = 50

STAGE_FLAG = "is_stage_reminder_sent"
OVERDUE_FLAG = "is_overdue_reminder_sent"


def send_due_reminders() -> None:
    reminders = (
        (build_waiting_condition(JobStatus.SUBMITTED, days=1), STAGE_FLAG, remind_admins),
        (build_waiting_condition(JobStatus.CENTRE_SELECTED, days=1), STAGE_FLAG, remind_staff),
        (build_waiting_condition(JobStatus.DELIVERED, days=3), STAGE_FLAG, remind_oem),
        (build_overdue_condition(), OVERDUE_FLAG, remind_oem_and_staff),
    )
    for condition, flag, notify_recipients in reminders:
        send_reminders_once(condition, flag, notify_recipients)


def build_waiting_condition(status: JobStatus, *, days: int) -> Q:
    return Q(status=status, status_changed_at__lte=timezone.now() - timedelta(days=days))


def send_reminders_once(
    condition: Q, flag: str, notify_recipients: Callable[[list[Job]], None]
) -> None:
    """Set `flag` on the matching jobs that lack it, and pass each batch to `notify_recipients`."""
    due_jobs = Job.objects.filter(condition, **{flag: False}).order_by("created_at")
    while True:
        with transaction.atomic():
            # A locked job is being changed or reminded of; the next run looks at it again.
            jobs = list(due_jobs.select_for_update(no_key=True, skip_locked=True)[:BATCH_SIZE])
            if not jobs:
                return
            Job.objects.filter(id__in=[job.id for job in jobs]).update(**{flag: True})
            notify_recipients(jobs)


def remind_admins(jobs: list[Job]) -> None:
    admins = User.objects.filter(role=Role.ADMIN, is_active=True)
    admin_ids = [admin.id for admin in admins]
    for job in jobs:
        notify_job_update(job=job, kind=NotificationKind.APPROVAL_REMINDER, recipient_ids=admin_ids)
    # Admins use the portal, which receives no pushes.
    ticket_numbers = ", ".join(job.ticket_number for job in jobs)
    for admin in admins:
        queue_email(
            kind=EmailKind.APPROVAL_REMINDER, recipient=admin.email, ticket_numbers=ticket_numbers
        )


def remind_staff(jobs: list[Job]) -> None:
    for job in jobs:
        notify_job_update(
            job=job, kind=NotificationKind.ACCEPTANCE_REMINDER, recipient_ids=get_staff_ids(job)
        )


def remind_oem(jobs: list[Job]) -> None:
    for job in jobs:
        oem_ids = get_recipient_ids(job) - get_staff_ids(job)
        notify_job_update(job=job, kind=NotificationKind.CLOSURE_REMINDER, recipient_ids=oem_ids)


def remind_oem_and_staff(jobs: list[Job]) -> None:
    for job in jobs:
        notify_job_update(
            job=job,
            kind=NotificationKind.OVERDUE_REMINDER,
            recipient_ids=get_recipient_ids(job),
            parameters={"promised_date": str(job.promised_date)},
        )
