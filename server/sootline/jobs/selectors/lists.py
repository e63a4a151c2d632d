from collections.abc import Iterable
from typing import Any

from django.db.models import Count, F, QuerySet, Value
from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.roles import Role
from sootline.jobs.image_urls import ImageUrlBuilder, ImageVariant
from sootline.jobs.models import OPEN_STATUSES, QC_STATUSES, Job, JobStatus, JobTab
from sootline.jobs.selectors.criteria import TAB_STATUSES, filter_jobs, is_job_overdue
from sootline.jobs.selectors.scope import get_visible_jobs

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
    "version",
    "vehicle_registration",
    "make",
    "model",
    "organisation_name",
    "filter_count",
    "pending_qc_count",
    "cover_image_id",
    "is_vehicle_off_road",
    "promised_date",
    "status_changed_at",
    "updated_at",
    "created_at",
)


def list_job_rows(
    *, actor: User, ordering: str = "-created_at", **criteria: Any
) -> QuerySet[Job, Any]:
    """Return the SUMMARY_COLUMNS and `centre_name` of the jobs that `filter_jobs` selects."""
    jobs = filter_jobs(actor=actor, **criteria)
    # A staff member's jobs are all at their centre, so their lists need no join.
    centre_name = Value(actor.centre.name) if actor.centre else F("centre__name")
    rows: QuerySet[Job, Any] = jobs.values(*SUMMARY_COLUMNS, centre_name=centre_name)
    return rows.order_by(ordering)


def describe_job_rows(
    *, rows: Iterable[dict[str, Any]], actor: User, image_urls: ImageUrlBuilder
) -> list[dict[str, Any]]:
    """Convert each row of `list_job_rows` to a JobSummary."""
    today = timezone.localdate()
    progress_statuses = () if actor.role == Role.OEM else QC_STATUSES
    return [
        {
            **row,
            "pending_qc_count": row["pending_qc_count"]
            if row["status"] in progress_statuses
            else 0,
            "is_overdue": is_job_overdue(
                status=row["status"], promised_date=row["promised_date"], today=today
            ),
            "thumbnail_url": image_urls.build_url(row["cover_image_id"], ImageVariant.THUMBNAIL),
        }
        for row in rows
    ]


def get_job_counts(*, actor: User) -> dict[str, int]:
    """Count open jobs only, so that the cost does not grow with the history."""
    open_jobs = get_visible_jobs(actor=actor).filter(status__in=OPEN_STATUSES)
    count_by_status = dict(open_jobs.values_list("status").annotate(job_count=Count("*")))
    return {
        name: sum(count_by_status.get(status, 0) for status in statuses)
        for name, statuses in COUNTED_STATUSES.items()
    }
