"""When a filter is next due for cleaning."""

from collections.abc import Sequence
from datetime import date, timedelta
from itertools import pairwise
from statistics import fmean
from typing import Any, NamedTuple

from django.utils import timezone

from sootline.analytics.models import EstimateBasis, UsageUnit
from sootline.analytics.selectors.cleanings import Cleaning

# Ash builds up over a filter's life, so its older intervals would flatter it.
MAX_AVERAGED_INTERVALS = 3
# Readings closer together than this do not show a vehicle's daily usage.
MIN_USAGE_PERIOD = timedelta(days=1)
# A longer projection comes from a vehicle that stood still, or from a mistyped reading.
MAX_PROJECTED_DAYS = 10 * 365
DUE_SOON_PERIOD = timedelta(days=30)

# In order of preference. A reading of 0 or null means that the vehicle has no such meter.
READING_FIELDS = {UsageUnit.KM: "odometer_km", UsageUnit.HOURS: "engine_hours"}


class Interval(NamedTuple):
    vehicle_key: str
    usage: int
    period: timedelta


def list_intervals(cleanings: Sequence[Cleaning], unit: UsageUnit) -> list[Interval]:
    """Return the usage between consecutive cleanings on one vehicle, where the reading rose."""
    intervals = []
    for earlier, later in pairwise(cleanings):
        start, end = (getattr(cleaning, READING_FIELDS[unit]) for cleaning in (earlier, later))
        if earlier.vehicle_key == later.vehicle_key and start and end and end > start:
            period = later.submitted_at - earlier.submitted_at
            intervals.append(Interval(later.vehicle_key, end - start, period))
    return intervals


def project_due_date(latest: Cleaning, intervals: list[Interval], usage: int) -> date | None:
    """Return the day on which the current vehicle will have covered `usage` since its reading."""
    observed = [interval for interval in intervals if interval.vehicle_key == latest.vehicle_key]
    period = sum((interval.period for interval in observed), timedelta())
    if period < MIN_USAGE_PERIOD:
        return None
    daily_usage = sum(interval.usage for interval in observed) / (period / timedelta(days=1))
    day_count = usage / daily_usage
    if day_count > MAX_PROJECTED_DAYS:
        return None
    return timezone.localdate(latest.submitted_at + timedelta(days=day_count))


def estimate_own_interval(cleanings: Sequence[Cleaning]) -> dict[str, Any]:
    """Return FilterSummary's interval fields for one organisation's `cleanings`, oldest first."""
    latest = cleanings[-1]
    for unit, reading_field in READING_FIELDS.items():
        intervals = list_intervals(cleanings, unit)[-MAX_AVERAGED_INTERVALS:]
        if intervals and getattr(latest, reading_field) and latest.result.qc_pass:
            mean_usage = round(fmean(interval.usage for interval in intervals))
            return {
                "unit": unit,
                "interval": mean_usage,
                "interval_count": len(intervals),
                "due_date": project_due_date(latest, intervals, mean_usage),
            }
    return {"unit": "", "interval": None, "interval_count": 0, "due_date": None}


def get_due_soon_cutoff() -> date:
    return timezone.localdate() + DUE_SOON_PERIOD


def describe_next_cleaning(summary: dict[str, Any], due_soon_cutoff: date) -> dict[str, Any] | None:
    """`summary` holds FilterSummary's fields and CleaningInterval's."""
    candidates = [
        (EstimateBasis.OWN_INTERVALS, summary["unit"], summary["interval"]),
        (EstimateBasis.ORGANISATION_INTERVAL, UsageUnit.KM, summary["interval_km"]),
        (EstimateBasis.ORGANISATION_INTERVAL, UsageUnit.HOURS, summary["interval_hours"]),
    ]
    due_date = summary["due_date"]
    for basis, unit, interval in candidates:
        if summary["qc_pass"] and interval and (reading := summary[READING_FIELDS[unit]]):
            return {
                "unit": unit,
                "due_reading": reading + interval,
                "interval": interval,
                "basis": basis,
                "interval_count": summary["interval_count"],
                "due_date": due_date,
                "is_due_soon": due_date is not None and due_date <= due_soon_cutoff,
            }
    return None


def summarise_cleanings(cleanings: Sequence[Cleaning]) -> dict[str, Any]:
    """Return FilterSummary's fields. `cleanings` are as for `estimate_own_interval`."""
    latest = cleanings[-1]
    return {
        "serial": latest.serial,
        "type": latest.type,
        "organisation_id": latest.organisation_id,
        "organisation_name": latest.organisation_name,
        "vehicle_registration": latest.vehicle_registration,
        "cleaning_count": len(cleanings),
        "last_delivered_at": latest.delivered_at,
        "qc_pass": latest.result.qc_pass,
        "odometer_km": latest.odometer_km,
        "engine_hours": latest.engine_hours,
        **estimate_own_interval(cleanings),
    }
