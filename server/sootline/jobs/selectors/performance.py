"""A centre's usual turnaround and pass rate."""

from datetime import date, timedelta
from math import ceil
from statistics import median
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.roles import STAFF_ROLES
from sootline.jobs.models import CentrePerformance, Job, JobStatus
from sootline.jobs.selectors.quality_check import get_latest_released_rounds

MIN_JOB_COUNT = 5
# Only recent jobs count, so the figures follow a centre's change and their cost is constant.
MAX_JOB_COUNT = 50


def calculate_performance(*, centre_id: UUID) -> CentrePerformance | None:
    """Return the unsaved figures, or None if the centre has delivered too few jobs."""
    jobs = Job.objects.filter(centre_id=centre_id, first_delivered_at__isnull=False)
    turnaround_by_job_id = dict(
        jobs.annotate(turnaround=F("first_delivered_at") - F("accepted_at"))
        .order_by("-first_delivered_at")
        .values_list("id", "turnaround")[:MAX_JOB_COUNT]
    )
    if len(turnaround_by_job_id) < MIN_JOB_COUNT:
        return None
    days = [turnaround / timedelta(days=1) for turnaround in turnaround_by_job_id.values()]
    rounds = get_latest_released_rounds(job_ids=turnaround_by_job_id.keys())
    verdicts = list(rounds.values_list("qc_pass", flat=True))
    return CentrePerformance(
        centre_id=centre_id,
        # The median, so that one stuck job does not move it.
        usual_turnaround_days=max(1, ceil(median(days))),
        pass_rate_percent=round(verdicts.count(True) / len(verdicts) * 100, 1),
    )


def suggest_promised_date(*, job: Job, actor: User) -> date | None:
    if job.status != JobStatus.CENTRE_SELECTED or actor.role not in STAFF_ROLES:
        return None
    performance = CentrePerformance.objects.filter(centre=job.centre).first()
    if performance is None:
        return None
    return timezone.localdate() + timedelta(days=performance.usual_turnaround_days)
