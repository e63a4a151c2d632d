"""A centre's usual turnaround and pass rate."""

from datetime import date, timedelta
from math import ceil
from statistics import median
from uuid import UUID

from django.utils import timezone

from sootline.accounts.models import User
from sootline.analytics.models import JobFigures
from sootline.core.roles import STAFF_ROLES
from sootline.jobs.models import CentrePerformance, Job, JobStatus

MIN_JOB_COUNT = 5
# Only recent jobs count, so the figures follow a centre's change and their cost is constant.
MAX_JOB_COUNT = 50


def calculate_performance(*, centre_id: UUID) -> CentrePerformance | None:
    """Return the unsaved figures, or None if the centre has delivered too few jobs."""
    figures = JobFigures.objects.filter(centre_id=centre_id).order_by("-first_delivered_at")
    rows = figures.values_list("turnaround_days", "passed_count", "filter_count")[:MAX_JOB_COUNT]
    if len(rows) < MIN_JOB_COUNT:
        return None
    turnaround_days, passed_counts, filter_counts = zip(*rows, strict=True)
    return CentrePerformance(
        centre_id=centre_id,
        # The median, so that one stuck job does not move it.
        usual_turnaround_days=max(1, ceil(median(turnaround_days))),
        pass_rate_percent=round(sum(passed_counts) / sum(filter_counts) * 100, 1),
    )


def suggest_promised_date(*, job: Job, actor: User) -> date | None:
    if job.status != JobStatus.CENTRE_SELECTED or actor.role not in STAFF_ROLES:
        return None
    performance = CentrePerformance.objects.filter(centre=job.centre).first()
    if performance is None:
        return None
    return timezone.localdate() + timedelta(days=performance.usual_turnaround_days)
