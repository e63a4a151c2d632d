"""Whom to notify of something other than a transition."""

from uuid import UUID

from sootline.accounts.models import User
from sootline.jobs.models import Job
from sootline.jobs.selectors.scope import is_job_visible
from sootline.notifications.selectors import list_job_recipients


def get_recipient_ids(job: Job) -> set[UUID]:
    """Return the OEM's contact for the job, and the staff of its centre."""
    return {recipient.id for recipient in list_job_recipients(job=job)}


def get_staff_ids(job: Job) -> set[UUID]:
    return set(User.objects.filter(centre__jobs=job).values_list("id", flat=True))


def get_participant_ids(job: Job) -> set[UUID]:
    """Return the usual recipients, and everyone who has commented and still sees the job."""
    authors = User.objects.filter(id__in=job.comments.values("author_id"))
    author_ids = {author.id for author in authors if is_job_visible(job=job, actor=author)}
    return author_ids | get_recipient_ids(job)
