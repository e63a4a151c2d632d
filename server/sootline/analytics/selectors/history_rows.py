"""The rows of the history export, with their cells in the order of exports.columns.COLUMNS."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import groupby
from typing import Any

from django.db.models import BooleanField, ExpressionWrapper, Q, QuerySet, Sum
from django.utils import timezone

from sootline.accounts.models import User
from sootline.analytics.exports.columns import Cell, Row
from sootline.analytics.results import FilterResult, RoundValues, combine_rounds
from sootline.analytics.selectors.rounds import get_visible_result_condition
from sootline.jobs.models import CleaningMethod, FailureReason, FilterType, Job, JobStatus, QcRound

JOBS_PER_BATCH = 500
DAY = timedelta(days=1)

STATUS_LABELS = {status.value: status.label.capitalize() for status in JobStatus}
TYPE_LABELS = dict(FilterType.choices)
METHOD_LABELS = {None: None, **dict(CleaningMethod.choices)}
REASON_LABELS = {
    None: None,
    **{reason.value: reason.label.capitalize() for reason in FailureReason},
}

COPIED_JOB_COLUMNS = (
    "organisation_name",
    "organisation_gstin",
    "centre__name",
    "vehicle_registration",
    "make",
    "model",
    "year",
    "odometer_km",
    "engine_hours",
)
TIME_COLUMNS = ("created_at", "accepted_at", "first_delivered_at", "closed_at")
EMPTY_RESULT_CELLS = (None,) * 10


def count_history_rows(jobs: QuerySet[Job]) -> int:
    row_count: int = jobs.aggregate(row_count=Sum("filter_count", default=0))["row_count"]
    return row_count


def iterate_history_batches(*, jobs: QuerySet[Job], actor: User) -> Iterator[list[Row]]:
    """Yield one row for each filter of `jobs`, the latest job first.

    Each batch is a query of its own, so no cursor or transaction waits for a slow client.
    """
    job_rows = jobs.order_by("-created_at", "-id").values_list(
        "id", "ticket_number", "status", *TIME_COLUMNS, *COPIED_JOB_COLUMNS, named=True
    )
    remaining_rows = job_rows
    while batch := list(remaining_rows[:JOBS_PER_BATCH]):
        filter_cells = list_filter_cells(job_ids=[job.id for job in batch], actor=actor)
        yield [
            job_cells + cells
            for job, job_cells in zip(batch, map(build_job_cells, batch), strict=True)
            for cells in filter_cells[job.id]
        ]
        last = batch[-1]
        remaining_rows = job_rows.filter(
            Q(created_at__lt=last.created_at) | Q(id__lt=last.id), created_at__lte=last.created_at
        )


def convert_to_local_time(time: datetime | None) -> datetime | None:
    zone = timezone.get_default_timezone()
    return time and time.astimezone(zone).replace(microsecond=0, tzinfo=None)


def build_job_cells(job: Any) -> tuple[Cell, ...]:
    delivered_at = job.first_delivered_at
    return (
        job.ticket_number,
        STATUS_LABELS[job.status],
        *job[-len(COPIED_JOB_COLUMNS) :],
        *(convert_to_local_time(getattr(job, column)) for column in TIME_COLUMNS),
        delivered_at and round((delivered_at - job.accepted_at) / DAY, 2),
    )


def list_filter_cells(*, job_ids: list[Any], actor: User) -> dict[Any, list[tuple[Cell, ...]]]:
    """Return each filter's cells by job id. Every filter has a round, if only an empty one."""
    is_visible = ExpressionWrapper(get_visible_result_condition(actor=actor), BooleanField())
    rows = (
        QcRound.objects.filter(filter__job_id__in=job_ids)
        .order_by("filter__job_id", "filter__position", "number")
        .values_list(
            "filter__job_id", "filter__serial", "filter__type", is_visible, *RoundValues._fields
        )
    )
    cells_by_job = defaultdict(list)
    for (job_id, serial, filter_type), round_rows in groupby(rows, key=lambda row: row[:3]):
        rounds = [RoundValues._make(row[4:]) for row in round_rows if row[3]]
        result_cells = build_result_cells(combine_rounds(rounds)) if rounds else EMPTY_RESULT_CELLS
        cells_by_job[job_id].append((serial, TYPE_LABELS[filter_type], *result_cells))
    return cells_by_job


def build_result_cells(result: FilterResult) -> tuple[Cell, ...]:
    reduction = result.back_pressure_reduction_percent
    # The after values of a filter that was not cleaned are copies, and not measurements.
    is_cleaned = not result.is_not_cleaned
    return (
        result.round_count,
        result.back_pressure_before_kpa,
        result.back_pressure_after_kpa if is_cleaned else None,
        None if reduction is None else round(reduction, 1),
        result.weight_before_kg,
        result.weight_after_kg if is_cleaned else None,
        result.mass_removed_grams,
        METHOD_LABELS[result.cleaning_method],
        "Passed" if result.qc_pass else "Failed" if is_cleaned else "Not cleaned",
        REASON_LABELS[result.failure_reason],
    )
