from typing import Any

from django.db.models import Q

from sootline.accounts.models import User
from sootline.analytics.estimates import get_due_soon_cutoff
from sootline.analytics.grouping import group_items
from sootline.analytics.selectors.cleanings import Cleaning, iterate_cleanings
from sootline.analytics.selectors.filter_list import (
    SUMMARY_ROWS,
    build_summary_scope_condition,
    describe_summary,
)
from sootline.analytics.selectors.rounds import get_result_condition
from sootline.core.errors import NotFoundError
from sootline.jobs.selectors.scope import is_in_scope


def get_filter_history(*, serial: str, actor: User) -> dict[str, Any]:
    """Return the cleanings that `actor` may see, in a separate record for each organisation."""
    result_condition = get_result_condition(actor=actor)
    cleanings = [
        cleaning
        for cleaning in iterate_cleanings(
            Q(filter__serial=serial), result_condition=result_condition
        )
        if is_in_scope(
            organisation_id=cleaning.organisation_id, centre_id=cleaning.centre_id, actor=actor
        )
    ]
    rows = SUMMARY_ROWS.filter(build_summary_scope_condition(actor=actor), serial=serial)
    summaries = {row["organisation_id"]: row for row in rows}
    groups = group_items(cleanings, lambda cleaning: cleaning.organisation_id)
    # The worker stores a first summary shortly after the delivery.
    records = [describe_record(summaries[key], groups[key]) for key in groups if key in summaries]
    if not records:
        raise NotFoundError(f"Serial {serial} has no delivered cleaning.")
    return {"serial": serial, "records": records}


def describe_record(summary: dict[str, Any], cleanings: list[Cleaning]) -> dict[str, Any]:
    latest_first = cleanings[::-1]
    vehicle_groups = group_items(latest_first, lambda cleaning: cleaning.vehicle_key)
    return {
        **describe_summary(summary, get_due_soon_cutoff()),
        "vehicles": [describe_vehicle(group) for group in vehicle_groups.values()],
        "cleanings": [describe_cleaning(cleaning) for cleaning in latest_first],
    }


def describe_vehicle(latest_first: list[Cleaning]) -> dict[str, Any]:
    latest = latest_first[0]
    return {
        "vehicle_registration": latest.vehicle_registration,
        "make": latest.make,
        "model": latest.model,
        "cleaning_count": len(latest_first),
        "first_delivered_at": latest_first[-1].delivered_at,
        "last_delivered_at": latest.delivered_at,
    }


def describe_cleaning(cleaning: Cleaning) -> dict[str, Any]:
    last_round, reduction = cleaning.result
    return {
        "job_id": cleaning.job_id,
        "ticket_number": cleaning.ticket_number,
        "centre_name": cleaning.centre_name,
        "delivered_at": cleaning.delivered_at,
        "vehicle_registration": cleaning.vehicle_registration,
        "odometer_km": cleaning.odometer_km,
        "engine_hours": cleaning.engine_hours,
        "round_count": last_round.number,
        "back_pressure_before_kpa": reduction.initial_back_pressure_kpa,
        "back_pressure_after_kpa": last_round.back_pressure_after_kpa,
        "back_pressure_reduction_percent": reduction.back_pressure_percent,
        "mass_removed_grams": reduction.mass_removed_grams,
        "cleaning_method": last_round.cleaning_method,
        "qc_pass": last_round.qc_pass,
        "failure_reason": last_round.failure_reason,
        "is_not_cleaned": last_round.is_not_cleaned,
    }
