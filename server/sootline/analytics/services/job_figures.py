from collections import defaultdict
from datetime import timedelta

from sootline.analytics.models import STAGE_FIELDS, JobFigures
from sootline.analytics.selectors.rounds import IS_RELEASED, list_filter_results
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
    results = list_filter_results(job=job)
    last_rounds = [result.last_round for result in results]
    reductions = [result.reduction.exact_back_pressure_percent for result in results]
    # A round that ended in a rework is never released.
    first_round_passes = QcRound.objects.filter(
        IS_RELEASED, filter__job=job, number=1, qc_pass=True
    )
    return {
        "filter_count": len(results),
        "passed_count": sum(bool(qc_round.qc_pass) for qc_round in last_rounds),
        "first_round_passed_count": first_round_passes.count(),
        "cleaned_count": len(reductions) - reductions.count(None),
        "reduction_percent_sum": float(sum(filter(None, reductions))),
        "failure_reasons": sorted(
            qc_round.failure_reason for qc_round in last_rounds if qc_round.failure_reason
        ),
    }
