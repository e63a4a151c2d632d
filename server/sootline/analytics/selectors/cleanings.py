from collections.abc import Iterator
from datetime import datetime
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from sootline.analytics.selectors.rounds import (
    FilterResult,
    RoundValues,
    combine_rounds,
    select_rounds,
)


class Cleaning(NamedTuple):
    """One filter of one delivered job."""

    serial: str
    type: str
    job_id: UUID
    ticket_number: str
    organisation_id: UUID
    organisation_name: str
    centre_id: UUID
    centre_name: str
    vehicle_key: str
    vehicle_registration: str
    make: str
    model: str
    odometer_km: int
    engine_hours: int | None
    submitted_at: datetime
    delivered_at: datetime
    result: FilterResult


# The sources of Cleaning's fields, in order, without `result`.
CLEANING_COLUMNS = (
    "filter__serial",
    "filter__type",
    "filter__job_id",
    "filter__job__ticket_number",
    "filter__job__organisation_id",
    "filter__job__organisation_name",
    "filter__job__centre_id",
    "filter__job__centre__name",
    "filter__job__vehicle_key",
    "filter__job__vehicle_registration",
    "filter__job__make",
    "filter__job__model",
    "filter__job__odometer_km",
    "filter__job__engine_hours",
    "filter__job__created_at",
    "filter__job__first_delivered_at",
)


def iterate_cleanings(filter_condition: Q, *, result_condition: Q) -> Iterator[Cleaning]:
    """Yield the cleanings of the filters that match, by serial and then oldest first.

    Both conditions are on QcRound. `filter_condition` must keep all of a filter's rounds or none,
    and `result_condition` must match every released round.
    """
    rows = (
        select_rounds(result_condition)
        .filter(filter_condition, filter__job__first_delivered_at__isnull=False)
        .values_list(*CLEANING_COLUMNS, *RoundValues._fields)
        .order_by("filter__serial", "filter__job__created_at", "filter_id", "number")
    )
    column_count = len(CLEANING_COLUMNS)
    for values, round_rows in groupby(rows, key=lambda row: row[:column_count]):
        rounds = [RoundValues._make(row[column_count:]) for row in round_rows]
        yield Cleaning._make((*values, combine_rounds(rounds)))
