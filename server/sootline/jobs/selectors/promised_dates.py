from datetime import date, timedelta

from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.roles import STAFF_ROLES
from sootline.jobs.models import CentrePerformance, Job, JobStatus


def suggest_promised_date(*, job: Job, actor: User) -> date | None:
    if job.status != JobStatus.CENTRE_SELECTED or actor.role not in STAFF_ROLES:
        return None
    performance = CentrePerformance.objects.filter(centre=job.centre).first()
    if performance is None:
        return None
    return timezone.localdate() + timedelta(days=performance.usual_turnaround_days)
