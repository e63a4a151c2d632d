"""Starts and releases QC rounds. The caller holds the job's row lock and saves the job."""

from collections.abc import Collection
from datetime import datetime

from django.db.models import F

from sootline.jobs.errors import MissingRequirementsError
from sootline.jobs.models import Filter, Job, QcRound
from sootline.jobs.requirements import find_missing_requirements
from sootline.jobs.selectors.filters import list_rounds
from sootline.jobs.selectors.quality_check import count_pending_filters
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


def release_rounds(*, job: Job, now: datetime) -> list[str]:
    """Finish the open rounds and show them, with the report, to the OEM.

    Return the serials whose latest round is a failure. Raise MissingRequirementsError unless
    every open round is complete and the report is current.
    """
    rounds = list_rounds(job=job)
    open_rounds = [qc_round for qc_round in rounds if not qc_round.finished_at]
    # A later row replaces an earlier one, which leaves each round's oldest image.
    first_image_ids = dict(job.images.order_by("-created_at").values_list("qc_round_id", "id"))
    if requirements := find_missing_requirements(
        open_rounds=open_rounds,
        round_ids_with_images=first_image_ids,
        latest_report=job.reports.order_by("revision").last(),
    ):
        raise MissingRequirementsError(requirements)
    job.cover_image_id = first_image_ids[open_rounds[0].id]
    open_round_ids = [qc_round.id for qc_round in open_rounds]
    QcRound.objects.filter(id__in=open_round_ids).update(finished_at=now, released_at=now)
    job.reports.filter(is_outdated=False).update(released_at=now)
    latest_verdicts = {qc_round.filter.serial: qc_round.qc_pass for qc_round in rounds}
    return sorted(serial for serial, qc_pass in latest_verdicts.items() if not qc_pass)
