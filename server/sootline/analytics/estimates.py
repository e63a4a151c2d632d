"""When a filter is next due for cleaning."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from itertools import pairwise
from statistics import fmean
from typing import Any, NamedTuple

from django.utils import timezone

from sootline.analytics.models import CleaningInterval, EstimateBasis, UsageUnit
from sootline.analytics.selectors.cleanings import Cleaning
from sootline.analytics.selectors.readings import Reading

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


class Estimate(NamedTuple):
    basis: EstimateBasis
    unit: UsageUnit
    interval: int
    due_reading: int


def get_meter_value(reading: Cleaning | Reading, unit: UsageUnit) -> int:
    return getattr(reading, READING_FIELDS[unit]) or 0


def list_intervals(readings: Sequence[Cleaning | Reading], unit: UsageUnit) -> list[Interval]:
    """Return the latest usages between consecutive readings of one vehicle, where they rose."""
    intervals = []
    for earlier, later in pairwise(readings):
        start, end = get_meter_value(earlier, unit), get_meter_value(later, unit)
        if earlier.vehicle_key == later.vehicle_key and 0 < start < end:
            period = later.submitted_at - earlier.submitted_at
            intervals.append(Interval(later.vehicle_key, end - start, period))
    return intervals[-MAX_AVERAGED_INTERVALS:]


def project_due_date(readings: Sequence[Cleaning | Reading], estimate: Estimate) -> date | None:
    """Return the day on which the vehicle of the last of `readings` reaches the due reading."""
    latest = readings[-1]
    intervals = list_intervals(readings, estimate.unit)
    observed = [interval for interval in intervals if interval.vehicle_key == latest.vehicle_key]
    period = sum((interval.period for interval in observed), timedelta())
    if period < MIN_USAGE_PERIOD:
        return None
    daily_usage = sum(interval.usage for interval in observed) / (period / timedelta(days=1))
    day_count = (estimate.due_reading - get_meter_value(latest, estimate.unit)) / daily_usage
    if abs(day_count) > MAX_PROJECTED_DAYS:
        return None
    return timezone.localdate(latest.submitted_at + timedelta(days=day_count))


def estimate_own_interval(cleanings: Sequence[Cleaning]) -> dict[str, Any]:
    """Return FilterSummary's interval fields for one organisation's `cleanings`, oldest first."""
    latest = cleanings[-1]
    for unit in READING_FIELDS:
        intervals = list_intervals(cleanings, unit)
        if intervals and get_meter_value(latest, unit) and latest.result.last_round.qc_pass:
            mean_usage = round(fmean(interval.usage for interval in intervals))
            return {"unit": unit, "interval": mean_usage, "interval_count": len(intervals)}
    return {"unit": "", "interval": None, "interval_count": 0}


def choose_estimate(summary: Mapping[str, Any]) -> Estimate | None:
    """`summary` holds FilterSummary's fields and CleaningInterval's."""
    candidates = [
        (EstimateBasis.OWN_INTERVALS, summary["unit"], summary["interval"]),
        (EstimateBasis.ORGANISATION_INTERVAL, UsageUnit.KM, summary["interval_km"]),
        (EstimateBasis.ORGANISATION_INTERVAL, UsageUnit.HOURS, summary["interval_hours"]),
    ]
    for basis, unit, interval in candidates:
        if summary["qc_pass"] and interval and (reading := summary[READING_FIELDS[unit]]):
            return Estimate(basis, unit, interval, due_reading=reading + interval)
    return None


def estimate_due_date(
    estimate: Estimate, cleanings: Sequence[Cleaning], vehicle_readings: Sequence[Reading]
) -> date | None:
    """Use the usage between the filter's own cleanings, or else that between its vehicle's jobs."""
    latest = cleanings[-1]
    # A later reading below the filter's is a typing error or a replaced meter.
    plausible_readings = [
        reading
        for reading in vehicle_readings
        if reading.submitted_at <= latest.submitted_at
        or get_meter_value(reading, estimate.unit) >= get_meter_value(latest, estimate.unit)
    ]
    return project_due_date(cleanings, estimate) or project_due_date(plausible_readings, estimate)


def get_due_soon_cutoff() -> date:
    return timezone.localdate() + DUE_SOON_PERIOD


def describe_next_cleaning(summary: dict[str, Any], due_soon_cutoff: date) -> dict[str, Any] | None:
    """`summary` is as for `choose_estimate`."""
    estimate, due_date = choose_estimate(summary), summary["due_date"]
    if estimate is None:
        return None
    return {
        **estimate._asdict(),
        "interval_count": summary["interval_count"],
        "due_date": due_date,
        "is_due_soon": due_date is not None and due_date <= due_soon_cutoff,
    }


def summarise_cleanings(
    cleanings: Sequence[Cleaning], vehicle_readings: Sequence[Reading], interval: CleaningInterval
) -> dict[str, Any]:
    """Return FilterSummary's fields. `vehicle_readings` are of the last cleaning's vehicle."""
    latest = cleanings[-1]
    summary = {
        "serial": latest.serial,
        "type": latest.type,
        "organisation_id": latest.organisation_id,
        "organisation_name": latest.organisation_name,
        "vehicle_registration": latest.vehicle_registration,
        "cleaning_count": len(cleanings),
        "last_delivered_at": latest.delivered_at,
        "qc_pass": latest.result.last_round.qc_pass,
        "odometer_km": latest.odometer_km,
        "engine_hours": latest.engine_hours,
        "has_usage_rate": any(list_intervals(vehicle_readings, unit) for unit in READING_FIELDS),
        **estimate_own_interval(cleanings),
    }
    estimate = choose_estimate(
        summary | {"interval_km": interval.interval_km, "interval_hours": interval.interval_hours}
    )
    due_date = estimate and estimate_due_date(estimate, cleanings, vehicle_readings)
    return summary | {"due_date": due_date}
