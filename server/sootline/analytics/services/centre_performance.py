"""A centre's usual turnaround and pass rate, stored so that listing centres reads no jobs."""

from math import ceil
from statistics import median
from uuid import UUID

from django.db import transaction

from sootline.analytics.models import JobFigures
from sootline.core.locks import acquire_advisory_lock
from sootline.jobs.models import CentrePerformance

MIN_JOB_COUNT = 5
# Only recent jobs count, so the figures follow a centre's change and their cost is constant.
MAX_JOB_COUNT = 50


@transaction.atomic(savepoint=False)
def store_centre_performance(*, centre_id: UUID) -> None:
    """Store nothing until the centre has delivered MIN_JOB_COUNT jobs."""
    # Without a lock, two workers would each miss the other's job. The centre's row cannot serve:
    # requests lock it before a job's, and the caller already holds a job's.
    acquire_advisory_lock(f"centre-performance:{centre_id}")
    figures = JobFigures.objects.filter(centre_id=centre_id).order_by("-first_delivered_at")
    rows = figures.values_list("turnaround_days", "passed_count", "filter_count")[:MAX_JOB_COUNT]
    if len(rows) < MIN_JOB_COUNT:
        return
    turnaround_days, passed_counts, filter_counts = zip(*rows, strict=True)
    CentrePerformance.objects.update_or_create(
        centre_id=centre_id,
        defaults={
            # The median, so that one delayed job does not move it.
            "usual_turnaround_days": max(1, ceil(median(turnaround_days))),
            "pass_rate_percent": round(sum(passed_counts) / sum(filter_counts) * 100, 1),
        },
    )
