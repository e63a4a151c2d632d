"""Starts and releases QC rounds. The caller holds the job's row lock and saves the job."""

from collections.abc import Collection
from datetime import datetime
from operator import attrgetter

from django.db.models import F

from sootline.core.models import apply_changes
from sootline.jobs.errors import MissingRequirementsError
from sootline.jobs.models import Filter, Job, QcRound
from sootline.jobs.selectors.quality_check import count_pending_filters
from sootline.jobs.selectors.records import JobRecords
from sootline.jobs.services.reports import mark_report_outdated


def start_rounds(*, job: Job, filters: Collection[Filter], now: datetime) -> None:
    """Start a new round for each of `filters`. A round that was open ends unreleased."""
    QcRound.objects.filter(filter__in=filters, finished_at=None).update(finished_at=now)
    QcRound.objects.bulk_create(
        QcRound(filter=job_filter, number=job_filter.round_count + 1, created_at=now)
        for job_filter in filters
    )
    Filter.objects.filter(id__in=[job_filter.id for job_filter in filters]).update(
        round_count=F("round_count") + 1, version=F("version") + 1
    )
    mark_report_outdated(job=job)
    # A new round is empty, so only the job's other filters can be complete.
    has_other_filters = len(filters) < job.filter_count
    job.pending_qc_count = count_pending_filters(job=job) if has_other_filters else len(filters)


def release_rounds(*, records: JobRecords, now: datetime) -> list[str]:
    """Finish the open rounds and show them, with the report, to the OEM.

    Return the serials whose latest round is a failure. Raise MissingRequirementsError unless
    every open round is complete and the report is current.
    """
    if requirements := records.list_missing_requirements():
        raise MissingRequirementsError(requirements)
    open_rounds = records.list_open_rounds()
    cover_images = [image for image in records.images if image.qc_round_id == open_rounds[0].id]
    records.job.cover_image_id = min(cover_images, key=attrgetter("created_at")).id

    open_round_ids = [qc_round.id for qc_round in open_rounds]
    QcRound.objects.filter(id__in=open_round_ids).update(finished_at=now, released_at=now)
    for qc_round in open_rounds:
        qc_round.finished_at = qc_round.released_at = now
    apply_changes(records.reports[-1], {"released_at": now})

    latest_verdicts = {qc_round.filter.serial: qc_round.qc_pass for qc_round in records.rounds}
    return sorted(serial for serial, qc_pass in latest_verdicts.items() if not qc_pass)
