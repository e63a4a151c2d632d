from collections.abc import Collection, Iterator, Mapping
from itertools import groupby
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from sootline.analytics.estimates import summarise_cleanings
from sootline.analytics.grouping import group_items
from sootline.analytics.models import CleaningInterval, FilterSummary
from sootline.analytics.selectors.cleanings import Cleaning, iterate_cleanings
from sootline.analytics.selectors.rounds import IS_RELEASED
from sootline.jobs.search import build_search_key

INSERT_BATCH_SIZE = 1000


def update_cleaning_interval(*, organisation_id: UUID, changes: Mapping[str, int | None]) -> None:
    CleaningInterval.objects.update_or_create(organisation_id=organisation_id, defaults=changes)


@transaction.atomic(savepoint=False)
def store_filter_summaries(*, organisation_id: UUID, serials: Collection[str]) -> None:
    """Replace the organisation's summaries of `serials`."""
    # Without this lock, two deliveries of one serial would each miss the other's cleaning.
    CleaningInterval.objects.select_for_update().get_or_create(organisation_id=organisation_id)
    cleanings = iterate_cleanings(
        IS_RELEASED & Q(filter__serial__in=serials, filter__job__organisation_id=organisation_id)
    )
    summaries = [
        summary
        for _, serial_cleanings in groupby(cleanings, key=lambda cleaning: cleaning.serial)
        for summary in build_summaries(list(serial_cleanings))
    ]
    # Each side of the condition matches one of the two partial unique indexes.
    in_any_scope = Q(centre=None) | Q(centre__in={summary.centre_id for summary in summaries})
    FilterSummary.objects.filter(
        in_any_scope, organisation_id=organisation_id, serial__in=serials
    ).delete()
    FilterSummary.objects.bulk_create(summaries, batch_size=INSERT_BATCH_SIZE)


def build_summaries(cleanings: list[Cleaning]) -> Iterator[FilterSummary]:
    """Yield the organisation's summary of one serial, and each centre's."""
    cleanings_by_centre = group_items(cleanings, lambda cleaning: cleaning.centre_id)
    for centre_id, visible_cleanings in [(None, cleanings), *cleanings_by_centre.items()]:
        latest = visible_cleanings[-1]
        yield FilterSummary(
            centre_id=centre_id,
            search_key=build_search_key(latest.serial, latest.vehicle_registration),
            **summarise_cleanings(visible_cleanings),
        )
