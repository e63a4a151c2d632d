"""The analytics figures of each centre, one page at a time."""

from collections.abc import Sequence
from datetime import date
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet

from sootline.accounts.models import User
from sootline.analytics.grouping import group_items
from sootline.analytics.selectors.figures import (
    SUMS,
    Row,
    describe_figures,
    filter_figures,
    resolve_centre_id,
)
from sootline.centres.models import Centre
from sootline.jobs.selectors.criteria import filter_jobs


def list_reported_centres(
    *,
    actor: User,
    date_from: date | None = None,
    date_to: date | None = None,
    centre_id: UUID | None = None,
) -> QuerySet[Centre]:
    """List the oldest first. A deactivated centre appears only where it has data."""
    centres = Centre.objects.order_by("created_at", "id")
    if centre_id := resolve_centre_id(actor, centre_id):
        return centres.filter(id=centre_id)
    jobs = filter_jobs(actor=actor, date_from=date_from, date_to=date_to)
    figures = filter_figures(date_from, date_to, None)
    return centres.filter(
        Q(is_active=True)
        | Exists(jobs.filter(centre=OuterRef("id")))
        | Exists(figures.filter(centre=OuterRef("id")))
    )


def describe_centres(
    *, centres: Sequence[Centre], actor: User, date_from: date | None, date_to: date | None
) -> list[Row]:
    jobs = filter_jobs(actor=actor, date_from=date_from, date_to=date_to).filter(centre__in=centres)
    count_by_centre = dict(jobs.values_list("centre_id").annotate(Count("created_at")))
    figures = filter_figures(date_from, date_to, None).filter(centre__in=centres)
    rows: Any = figures.values("centre_id").annotate(**SUMS)
    rows_by_centre = group_items(rows, itemgetter("centre_id"))
    return [
        {
            "id": centre.id,
            "name": centre.name,
            "job_count": count_by_centre.get(centre.id, 0),
            **describe_figures(rows_by_centre.get(centre.id, [])),
        }
        for centre in centres
    ]
