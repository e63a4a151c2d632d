from collections import defaultdict
from datetime import timedelta
from itertools import groupby

from sootline.analytics.models import STAGE_FIELDS, JobFigures
from sootline.analytics.results import RoundValues, combine_rounds
from sootline.analytics.selectors.rounds import HAS_BEFORE_VALUES
from sootline.jobs.models import Job, JobAction, QcRound

DAY = timedelta(days=1)


def store_job_figures(*, job: Job) -> None:
    """Create or replace the JobFigures of a job that has been delivered."""
    assert job.accepted_at
    assert job.first_delivered_at
    assert job.centre_id
    JobFigures(
        job=job,
        centre_id=job.centre_id,
        first_delivered_at=job.first_delivered_at,
        turnaround_days=(job.first_delivered_at - job.accepted_at) / DAY,
        make=job.make,
        model=job.model,
        **compute_event_figures(job),
        **compute_qc_figures(job),
    ).save()


def compute_event_figures(job: Job) -> dict[str, float]:
    figures: dict[str, float] = defaultdict(float, dispute_count=0)
    for action, status, duration in job.events.values_list(
        "action", "from_status", "stage_duration"
    ):
        if status in STAGE_FIELDS and duration is not None:
            figures[STAGE_FIELDS[status]] += duration / DAY
        if action == JobAction.DISPUTE:
            figures["dispute_count"] += 1
    return figures


def compute_qc_figures(job: Job) -> dict[str, object]:
    rows = list(
        QcRound.objects.filter(HAS_BEFORE_VALUES, filter__job=job)
        .order_by("filter_id", "number")
        .values_list(*RoundValues._fields, "filter_id", "released_at", named=True)
    )
    results = [
        combine_rounds(list(rounds)) for _, rounds in groupby(rows, key=lambda row: row.filter_id)
    ]
    reductions = [result.back_pressure_reduction_percent for result in results]
    return {
        "filter_count": len(results),
        "passed_count": sum(result.qc_pass for result in results),
        # A round that ended in a rework is never released.
        "first_round_passed_count": sum(
            row.number == 1 and row.released_at is not None and row.qc_pass for row in rows
        ),
        "cleaned_count": len(reductions) - reductions.count(None),
        "reduction_percent_sum": float(sum(filter(None, reductions))),
        "failure_reasons": sorted(filter(None, (result.failure_reason for result in results))),
    }
