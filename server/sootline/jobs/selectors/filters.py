from collections import defaultdict
from decimal import Decimal
from operator import attrgetter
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
from sootline.jobs.reduction import compute_reduction
from sootline.jobs.selectors.scope import is_result_visible
from sootline.jobs.selectors.serials import describe_serial_usage, get_serial_usages

ROUNDS = QcRound.objects.select_related("filter").annotate(checked_by_name=F("checked_by__name"))


def list_rounds(*, job: Job) -> list[QcRound]:
    """Return all rounds with their filters and `checked_by_name`, by filter and then by number."""
    return sorted(ROUNDS.filter(filter__job_id=job.id), key=attrgetter("filter.position", "number"))


def can_edit_qc(*, job: Job, actor: User) -> bool:
    return actor.role in STAFF_ROLES and job.status in QC_STATUSES


def format_measurement(value: Decimal | None) -> str | None:
    return None if value is None else str(value)


def describe_reduction(rounds: list[QcRound]) -> dict[str, Any]:
    reduction = compute_reduction(rounds)
    return {
        "initial_back_pressure_kpa": format_measurement(reduction.initial_back_pressure_kpa),
        "initial_weight_kg": format_measurement(reduction.initial_weight_kg),
        "back_pressure_reduction_percent": reduction.back_pressure_percent,
        "mass_removed_grams": reduction.mass_removed_grams,
    }


def describe_round(qc_round: QcRound) -> dict[str, Any]:
    return {
        "round_number": qc_round.number,
        **{field: format_measurement(getattr(qc_round, field)) for field in MEASUREMENT_FIELDS},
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
        # A round that is hidden from an OEM can still hold the values at arrival.
        measured_rounds = filter_rounds[: latest_round.number] if visible_rounds else [latest_round]
        descriptions.append(
            {
                "id": job_filter.id,
                "serial": job_filter.serial,
                "type": job_filter.type,
                "version": job_filter.version,
                "is_editable": can_edit_qc(job=job, actor=actor) and not latest_round.finished_at,
                **describe_round(latest_round),
                **describe_reduction(measured_rounds),
                "earlier_rounds": [describe_round(qc_round) for qc_round in earlier_rounds],
                **describe_serial_usage(usages.get(job_filter.serial)),
            }
        )
    return descriptions
