from collections.abc import Collection, Iterator, Mapping
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from sootline.analytics.estimates import summarise_cleanings
from sootline.analytics.grouping import group_items
from sootline.analytics.models import CleaningInterval, FilterSummary
from sootline.analytics.selectors.cleanings import Cleaning, iterate_cleanings
from sootline.analytics.selectors.readings import Reading, list_readings
from sootline.analytics.selectors.rounds import IS_RELEASED
from sootline.jobs.models import Filter
from sootline.jobs.search import build_search_key

INSERT_BATCH_SIZE = 1000
SERIAL_BATCH_SIZE = 2000


@transaction.atomic
def update_cleaning_interval(*, organisation_id: UUID, changes: Mapping[str, int | None]) -> None:
    """Store `changes`, and move the due dates that rest on the organisation's interval."""
    CleaningInterval.objects.update_or_create(organisation_id=organisation_id, defaults=changes)
    summaries = FilterSummary.objects.filter(
        organisation_id=organisation_id, interval=None, has_usage_rate=True
    )
    store_summary_batches(organisation_id=organisation_id, rows=summaries)


def store_summary_batches(
    *, organisation_id: UUID, rows: QuerySet[Filter] | QuerySet[FilterSummary]
) -> None:
    """Replace the organisation's summaries of the serials in `rows`, in bounded memory."""
    serials = list(rows.values_list("serial", flat=True).distinct())
    for start in range(0, len(serials), SERIAL_BATCH_SIZE):
        batch = serials[start : start + SERIAL_BATCH_SIZE]
        store_filter_summaries(organisation_id=organisation_id, serials=batch)


@transaction.atomic(savepoint=False)
def store_filter_summaries(*, organisation_id: UUID, serials: Collection[str]) -> None:
    # Without this lock, two deliveries of one serial would each miss the other's cleaning.
    interval, _ = CleaningInterval.objects.select_for_update().get_or_create(
        organisation_id=organisation_id
    )
    condition = Q(filter__serial__in=serials, filter__job__organisation_id=organisation_id)
    cleanings = list(iterate_cleanings(condition, result_condition=IS_RELEASED))
    readings = list_readings(
        organisation_id=organisation_id,
        vehicle_keys={cleaning.vehicle_key for cleaning in cleanings},
    )
    readings_by_vehicle = group_items(readings, attrgetter("vehicle_key"))
    summaries = [
        summary
        for _, serial_cleanings in groupby(cleanings, key=attrgetter("serial"))
        for summary in build_summaries(list(serial_cleanings), readings_by_vehicle, interval)
    ]
    # Each side of the condition matches one of the two partial unique indexes.
    in_any_scope = Q(centre=None) | Q(centre__in={summary.centre_id for summary in summaries})
    FilterSummary.objects.filter(
        in_any_scope, organisation_id=organisation_id, serial__in=serials
    ).delete()
    FilterSummary.objects.bulk_create(summaries, batch_size=INSERT_BATCH_SIZE)


def build_summaries(
    cleanings: list[Cleaning],
    readings_by_vehicle: Mapping[str, list[Reading]],
    interval: CleaningInterval,
) -> Iterator[FilterSummary]:
    """Yield the organisation's summary of one serial, and each centre's."""
    cleanings_by_centre = group_items(cleanings, attrgetter("centre_id"))
    for centre_id, visible_cleanings in [(None, cleanings), *cleanings_by_centre.items()]:
        latest = visible_cleanings[-1]
        visible_readings = [
            reading
            for reading in readings_by_vehicle[latest.vehicle_key]
            if centre_id in (None, reading.centre_id)
        ]
        yield FilterSummary(
            centre_id=centre_id,
            search_key=build_search_key(latest.serial, latest.vehicle_registration),
            **summarise_cleanings(visible_cleanings, visible_readings, interval),
        )
