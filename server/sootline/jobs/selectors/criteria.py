"""The criteria that select jobs, for the job list and the history export."""

from collections.abc import Collection
from datetime import date, datetime, time, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.roles import Role
from sootline.jobs.models import (
    CLOSED_STATUSES,
    OPEN_STATUSES,
    PROMISED_STATUSES,
    Job,
    JobStatus,
    JobTab,
)
from sootline.jobs.search import build_search_condition, build_search_key
from sootline.jobs.selectors.scope import get_visible_jobs

TAB_STATUSES: dict[str, tuple[JobStatus, ...]] = {
    JobTab.ACTIVE: OPEN_STATUSES,
    JobTab.CLOSED: CLOSED_STATUSES,
    JobTab.INCOMING: (JobStatus.CENTRE_SELECTED,),
    JobTab.IN_PROGRESS: (
        JobStatus.ACCEPTED,
        JobStatus.LOGISTICS,
        JobStatus.PROCESSING,
        JobStatus.QUALITY_CHECK,
        JobStatus.DELIVERY,
        JobStatus.DISPUTED,
    ),
    JobTab.DONE: (JobStatus.DELIVERED, JobStatus.CLOSED, JobStatus.CANCELLED),
}


def filter_jobs(
    *,
    actor: User,
    tab: str = JobTab.ALL,
    statuses: Collection[str] = (),
    search: str = "",
    organisation_id: UUID | None = None,
    centre_id: UUID | None = None,
    date_from: date | None = None,
    date_to: date | None = None,
    min_stage_hours: int | None = None,
    is_overdue: bool = False,
    is_vehicle_off_road: bool = False,
) -> QuerySet[Job]:
    """Return the visible jobs that match every given criterion, unordered."""
    jobs = get_visible_jobs(actor=actor)
    if tab != JobTab.ALL:
        jobs = jobs.filter(status__in=TAB_STATUSES[tab])
    if statuses:
        jobs = jobs.filter(status__in=statuses)
    if search:
        jobs = search_jobs(jobs=jobs, key=build_search_key(search), actor=actor)
    if organisation_id:
        jobs = jobs.filter(organisation_id=organisation_id)
    if centre_id:
        jobs = jobs.filter(centre_id=centre_id)
    if date_from or date_to:
        jobs = jobs.filter(build_date_range_condition("created_at", date_from, date_to))
    if min_stage_hours is not None:
        latest_start = timezone.now() - timedelta(hours=min_stage_hours)
        jobs = jobs.filter(status__in=OPEN_STATUSES, status_changed_at__lte=latest_start)
    if is_overdue:
        jobs = jobs.filter(build_overdue_condition())
    if is_vehicle_off_road:
        jobs = jobs.filter(status__in=OPEN_STATUSES, is_vehicle_off_road=True)
    return jobs


def build_overdue_condition() -> Q:
    return Q(status__in=PROMISED_STATUSES, promised_date__lt=timezone.localdate())


def is_job_overdue(*, status: str, promised_date: date | None, today: date) -> bool:
    """The rule of `build_overdue_condition`, for a job that is already loaded."""
    return promised_date is not None and promised_date < today and status in PROMISED_STATUSES


def build_date_range_condition(field: str, date_from: date | None, date_to: date | None) -> Q:
    """Match the rows whose timestamp `field` is within the days given, in India's time zone."""
    # A `__date` lookup would not use the indexes on `field`.
    zone = timezone.get_default_timezone()
    condition = Q()
    if date_from:
        condition &= Q((f"{field}__gte", datetime.combine(date_from, time.min, zone)))
    if date_to:
        condition &= Q((f"{field}__lte", datetime.combine(date_to, time.max, zone)))
    return condition


def search_jobs(*, jobs: QuerySet[Job], key: str, actor: User) -> QuerySet[Job]:
    condition = build_search_condition(key)
    if actor.role != Role.OEM:
        condition |= build_search_condition(key, "company_search_key")
    return jobs.filter(condition)
