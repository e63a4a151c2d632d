"""The rows of the history export, with their cells in the order of exports.columns.COLUMNS."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import timedelta
from itertools import groupby
from operator import itemgetter
from typing import Any

from django.db.models import F, Func, Q, QuerySet, Sum

from sootline.accounts.models import User
from sootline.analytics.exports.columns import Cell, Row
from sootline.analytics.selectors.expressions import EqualsAnyUuid, LocalTimeText, convert_to_text
from sootline.analytics.selectors.rounds import (
    FilterResult,
    RoundValues,
    combine_rounds,
    get_result_condition,
    select_rounds,
)
from sootline.jobs.models import (
    VEHICLE_FIELDS,
    CleaningMethod,
    FailureReason,
    FilterType,
    Job,
    JobStatus,
)

# With larger batches, PostgreSQL scans every filter for each one instead of using the index.
JOBS_PER_BATCH = 200
DAY = timedelta(days=1)

STATUS_LABELS = {status.value: status.label.capitalize() for status in JobStatus}
TYPE_LABELS = dict(FilterType.choices)
METHOD_LABELS = {method.value: method.label for method in CleaningMethod}
REASON_LABELS = {reason.value: reason.label.capitalize() for reason in FailureReason}

EMPTY_RESULT_CELLS = (None,) * 10


# The job's cells between its status and its turnaround.
JOB_CELLS: tuple[str | Func, ...] = (
    "organisation_name",
    "organisation_gstin",
    "centre__name",
    *VEHICLE_FIELDS,
    *map(LocalTimeText, ("created_at", "accepted_at", "first_delivered_at", "closed_at")),
)
TURNAROUND = F("first_delivered_at") - F("accepted_at")


def count_history_rows(jobs: QuerySet[Job]) -> int:
    row_count: int = jobs.aggregate(row_count=Sum("filter_count", default=0))["row_count"]
    return row_count


def iterate_history_batches(*, jobs: QuerySet[Job], actor: User) -> Iterator[list[Row]]:
    """Yield one row for each filter of `jobs`, the latest job first.

    Each batch is a query of its own, so no cursor or transaction waits for a slow client.
    """
    job_rows = jobs.order_by("-created_at", "-id").values_list(
        *map(convert_to_text, ("id", "created_at")),
        "ticket_number",
        "status",
        TURNAROUND,
        *JOB_CELLS,
    )
    round_rows = get_round_rows(actor=actor)
    remaining_rows = job_rows
    while batch := list(remaining_rows[:JOBS_PER_BATCH]):
        is_in_batch = EqualsAnyUuid(F("filter__job_id"), [job_row[0] for job_row in batch])
        cells_by_job = group_filter_cells(round_rows.filter(is_in_batch))
        rows: list[Row] = []
        for job_id, _, ticket_number, status, turnaround, *cells in batch:
            turnaround_days = None if turnaround is None else round(turnaround / DAY, 2)
            job_cells = (ticket_number, STATUS_LABELS[status], *cells, turnaround_days)
            rows += [job_cells + filter_cells for filter_cells in cells_by_job[job_id]]
        yield rows
        last_id, last_time = batch[-1][:2]
        remaining_rows = job_rows.filter(
            Q(created_at__lt=last_time) | Q(id__lt=last_id), created_at__lte=last_time
        )


def get_round_rows(*, actor: User) -> QuerySet[Any]:
    rounds = select_rounds(get_result_condition(actor=actor))
    rows: QuerySet[Any] = rounds.order_by(
        "filter__job_id", "filter__position", "number"
    ).values_list(
        "filter__serial", "filter__type", convert_to_text("filter__job_id"), *RoundValues._fields
    )
    return rows


def group_filter_cells(rows: QuerySet[Any]) -> dict[str, list[tuple[Cell, ...]]]:
    """Return each filter's cells by job id. Every filter has a round, if only an empty one."""
    cells_by_job = defaultdict(list)
    for (serial, filter_type, job_id), round_rows in groupby(rows, key=itemgetter(0, 1, 2)):
        result = combine_rounds([RoundValues._make(row[3:]) for row in round_rows])
        result_cells = build_result_cells(result) if result else EMPTY_RESULT_CELLS
        cells_by_job[job_id].append((serial, TYPE_LABELS[filter_type], *result_cells))
    return cells_by_job


def build_result_cells(result: FilterResult) -> tuple[Cell, ...]:
    last_round, reduction = result
    # The after values of a filter that was not cleaned are copies, and not measurements.
    is_cleaned = not last_round.is_not_cleaned
    return (
        last_round.number,
        reduction.initial_back_pressure_kpa,
        last_round.back_pressure_after_kpa if is_cleaned else None,
        reduction.back_pressure_percent,
        reduction.initial_weight_kg,
        last_round.weight_after_kg if is_cleaned else None,
        reduction.mass_removed_grams,
        last_round.cleaning_method and METHOD_LABELS[last_round.cleaning_method],
        "Passed" if last_round.qc_pass else "Failed" if is_cleaned else "Not cleaned",
        last_round.failure_reason and REASON_LABELS[last_round.failure_reason],
    )
