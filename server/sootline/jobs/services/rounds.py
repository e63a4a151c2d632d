"""The life of QC rounds. Each function needs the job's row lock; the caller saves the job."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.db.models import F, Max

from sootline.jobs.errors import MissingRequirementsError
from sootline.jobs.models import Job, QcRound
from sootline.jobs.requirements import find_missing_requirements
from sootline.jobs.selectors.filters import list_rounds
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


def apply_qc_change(*, job: Job) -> None:
    """Update what depends on the QC data: the report's validity and `job.pending_qc_count`."""
    job.reports.filter(is_outdated=False).update(is_outdated=True)
    filter_ids = {requirement["filter_id"] for requirement in get_missing_requirements(job=job)}
    job.pending_qc_count = len(filter_ids - {None})
