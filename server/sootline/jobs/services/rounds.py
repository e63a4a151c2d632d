"""The life of QC rounds. Each function needs the job's row lock; the caller saves the job."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.db.models import F, Max

from sootline.jobs.errors import MissingRequirementsError
from sootline.jobs.models import ImageKind, Job, QcRound
from sootline.jobs.selectors.quality_check import get_missing_requirements, get_open_rounds


def start_rounds(*, job: Job, filter_ids: Collection[UUID], now: datetime) -> None:
    """Start a new round for each of `filter_ids`. A round that was open ends unreleased."""
    get_open_rounds(job=job).filter(filter_id__in=filter_ids).update(finished_at=now)
    filters = job.filters.filter(id__in=filter_ids)
    last_numbers = filters.values_list("id").annotate(last_number=Max("rounds__number"))
    QcRound.objects.bulk_create(
        QcRound(filter_id=filter_id, number=last_number + 1, created_at=now)
        for filter_id, last_number in last_numbers
    )
    filters.update(version=F("version") + 1)
    apply_qc_change(job=job)


def release_rounds(*, job: Job, now: datetime) -> None:
    """Finish the open rounds and show them, with the report, to the OEM.

    Raise MissingRequirementsError unless every one is complete and the report is current.
    """
    if requirements := get_missing_requirements(job=job):
        raise MissingRequirementsError(requirements)
    job.cover_image = job.images.filter(
        kind=ImageKind.AFTER, qc_round__finished_at__isnull=True
    ).earliest("qc_round__filter__position", "created_at")
    get_open_rounds(job=job).update(finished_at=now, released_at=now)
    job.reports.filter(is_outdated=False).update(released_at=now)


def apply_qc_change(*, job: Job) -> None:
    """Update what depends on the QC data: the report's validity and `job.pending_qc_count`."""
    job.reports.filter(is_outdated=False).update(is_outdated=True)
    filter_ids = {requirement["filter_id"] for requirement in get_missing_requirements(job=job)}
    job.pending_qc_count = len(filter_ids - {None})
