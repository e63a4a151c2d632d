from django.db import transaction

from sootline.analytics.models import StaleJob
from sootline.analytics.tasks import refresh_stale_figures
from sootline.jobs.models import Job


def mark_figures_stale(*, job: Job) -> None:
    """Call this after each status change, in its transaction and under the job's row lock."""
    if job.first_delivered_at is None:
        return
    StaleJob.objects.bulk_create([StaleJob(job=job)], ignore_conflicts=True)
    # With the broker down this fails after the commit, and beat runs the task later.
    transaction.on_commit(lambda: refresh_stale_figures.delay(), robust=True)
