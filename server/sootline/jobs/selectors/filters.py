from collections import defaultdict
from typing import Any

from django.db.models import F

from sootline.accounts.models import User
from sootline.core.roles import STAFF_ROLES
from sootline.jobs.models import (
    MEASUREMENT_FIELDS,
    QC_STATUSES,
    UNACCEPTED_STATUSES,
    Filter,
    Job,
    QcRound,
)
from sootline.jobs.selectors.scope import is_result_visible
from sootline.jobs.selectors.serials import describe_serial_usage, get_serial_usages


def list_rounds(*, job: Job) -> list[QcRound]:
    """Return all rounds with their filters and `checked_by_name`, by filter and then by number."""
    return list(
        QcRound.objects.filter(filter__job_id=job.id)
        .select_related("filter")
        .annotate(checked_by_name=F("checked_by__name"))
        .order_by("filter__position", "number")
    )


def can_edit_qc(*, job: Job, actor: User) -> bool:
    return actor.role in STAFF_ROLES and job.status in QC_STATUSES


def describe_round(qc_round: QcRound) -> dict[str, Any]:
    measurements = {field: getattr(qc_round, field) for field in MEASUREMENT_FIELDS}
    return {
        "round_number": qc_round.number,
        **{field: value and str(value) for field, value in measurements.items()},
        "back_pressure_reduction_percent": qc_round.back_pressure_reduction_percent,
        "mass_removed_grams": qc_round.mass_removed_grams,
        "cleaning_method": qc_round.cleaning_method,
        "qc_pass": qc_round.qc_pass,
        "failure_reason": qc_round.failure_reason,
        "failure_note": qc_round.failure_note,
        "is_not_cleaned": qc_round.is_not_cleaned,
        "checked_by_name": getattr(qc_round, "checked_by_name", None),
        "checked_at": qc_round.checked_at,
    }


def describe_filters(*, job: Job, rounds: list[QcRound], actor: User) -> list[dict[str, Any]]:
    """Convert the result of `list_rounds` to JobFilters, without the rounds hidden from `actor`."""
    rounds_by_filter: dict[Filter, list[QcRound]] = defaultdict(list)
    for qc_round in rounds:
        rounds_by_filter[qc_round.filter].append(qc_round)

    usages = {}
    if job.status in UNACCEPTED_STATUSES:
        serials = [job_filter.serial for job_filter in rounds_by_filter]
        usages = get_serial_usages(serials=serials, excluded_job_id=job.id, actor=actor)

    descriptions = []
    for job_filter, filter_rounds in rounds_by_filter.items():
        visible_rounds = [
            row for row in filter_rounds if is_result_visible(result=row, actor=actor)
        ]
        *earlier_rounds, latest_round = visible_rounds or [QcRound()]
        descriptions.append(
            {
                "id": job_filter.id,
                "serial": job_filter.serial,
                "type": job_filter.type,
                "version": job_filter.version,
                "is_editable": can_edit_qc(job=job, actor=actor) and not latest_round.finished_at,
                **describe_round(latest_round),
                "earlier_rounds": [describe_round(qc_round) for qc_round in earlier_rounds],
                **describe_serial_usage(usages.get(job_filter.serial)),
            }
        )
    return descriptions
