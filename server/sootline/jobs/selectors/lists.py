from collections.abc import Collection
from typing import Any

from django.db.models import Count, Q, QuerySet, Value
from django.db.models.functions import StrIndex
from django.db.models.lookups import GreaterThan

from sootline.accounts.models import User
from sootline.core.roles import Role
from sootline.jobs.image_urls import ImageUrlBuilder, ImageVariant
from sootline.jobs.models import CLOSED_STATUSES, OPEN_STATUSES, QC_STATUSES, Job, JobStatus, JobTab
from sootline.jobs.search import build_search_key
from sootline.jobs.selectors.scope import get_visible_jobs

INDEXED_SUFFIX_LENGTH = 7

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

COUNTED_STATUSES = {
    "active": TAB_STATUSES[JobTab.ACTIVE],
    "incoming": TAB_STATUSES[JobTab.INCOMING],
    "in_progress": TAB_STATUSES[JobTab.IN_PROGRESS],
    "awaiting_approval": (JobStatus.SUBMITTED,),
}

SUMMARY_COLUMNS = (
    "id",
    "ticket_number",
    "status",
    "vehicle_registration",
    "make",
    "model",
    "organisation_name",
    "filter_count",
    "pending_qc_count",
    "cover_image_id",
    "status_changed_at",
    "updated_at",
    "created_at",
)


def list_job_rows(
    *,
    actor: User,
    tab: str = JobTab.ALL,
    statuses: Collection[str] = (),
    search: str = "",
    ordering: str = "-created_at",
) -> QuerySet[Job, Any]:
    """Return the SUMMARY_COLUMNS of the jobs that match every given criterion."""
    jobs = get_visible_jobs(actor=actor)
    if tab != JobTab.ALL:
        jobs = jobs.filter(status__in=TAB_STATUSES[tab])
    if statuses:
        jobs = jobs.filter(status__in=statuses)
    if search:
        jobs = search_jobs(jobs=jobs, key=build_search_key(search), actor=actor)
    rows: QuerySet[Job, Any] = jobs.values(*SUMMARY_COLUMNS)
    return rows.order_by(ordering)


def search_jobs(*, jobs: QuerySet[Job], key: str, actor: User) -> QuerySet[Job]:
    if not key:
        return jobs.none()
    # `contains` uses the trigram index, which `icontains` would ignore. Tickets and serials share
    # long prefixes whose trigrams match most rows, so only the key's suffix goes to the index.
    condition = Q(
        GreaterThan(StrIndex("search_key", Value(key)), 0),
        search_key__contains=key[-INDEXED_SUFFIX_LENGTH:],
    )
    if actor.role != Role.OEM:
        condition |= Q(company_search_key__contains=key)
    return jobs.filter(condition)


def build_job_summary(
    *, row: dict[str, Any], actor: User, image_urls: ImageUrlBuilder
) -> dict[str, Any]:
    """Convert a row of SUMMARY_COLUMNS to a JobSummary."""
    shows_qc_progress = actor.role != Role.OEM and row["status"] in QC_STATUSES
    return row | {
        "pending_qc_count": row["pending_qc_count"] if shows_qc_progress else 0,
        "thumbnail_url": image_urls.build_url(row["cover_image_id"], ImageVariant.THUMBNAIL),
    }


def get_job_counts(*, actor: User) -> dict[str, int]:
    """Count open jobs only, so that the cost does not grow with the history."""
    open_jobs = get_visible_jobs(actor=actor).filter(status__in=OPEN_STATUSES)
    count_by_status = dict(open_jobs.values_list("status").annotate(job_count=Count("*")))
    return {
        name: sum(count_by_status.get(status, 0) for status in statuses)
        for name, statuses in COUNTED_STATUSES.items()
    }
