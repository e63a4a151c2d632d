from django.utils import timezone

from sootline.core.models import apply_changes
from sootline.jobs.models import Job
from sootline.notifications.events import publish_job_change


def save_job_changes(job: Job, **changes: object) -> None:
    """Save `changes` to the locked job with a new `updated_at`, and publish the live event."""
    apply_changes(job, {**changes, "updated_at": timezone.now()})
    publish_job_change(job=job)
