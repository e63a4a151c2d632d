from datetime import date
from typing import Any

from django.db.models import Exists, F, OuterRef, QuerySet, Subquery
from django.db.models.lookups import Exact

from sootline.accounts.models import User
from sootline.analytics.estimates import describe_next_cleaning, get_due_soon_cutoff
from sootline.analytics.models import FilterSummary
from sootline.core.roles import Role
from sootline.jobs.models import OPEN_STATUSES, Filter, Job
from sootline.jobs.search import build_search_condition, build_search_key

RESPONSE_COLUMNS = (
    "serial",
    "type",
    "organisation_id",
    "organisation_name",
    "vehicle_registration",
    "cleaning_count",
    "last_delivered_at",
    "qc_pass",
)
ESTIMATE_COLUMNS = ("odometer_km", "engine_hours", "unit", "interval", "interval_count", "due_date")

# Given a join, PostgreSQL would read all of the organisation's open jobs for each summary.
UNDELIVERED_JOB_ORGANISATION = Subquery(
    Job.objects.filter(
        id=OuterRef("job_id"), status__in=OPEN_STATUSES, first_delivered_at=None
    ).values("organisation_id")
)
HAS_NO_UNDELIVERED_JOB = ~Exists(
    Filter.objects.filter(
        Exact(UNDELIVERED_JOB_ORGANISATION, OuterRef("organisation_id")), serial=OuterRef("serial")
    )
)


def get_visible_summaries(*, actor: User) -> QuerySet[FilterSummary]:
    if actor.role == Role.ADMIN:
        return FilterSummary.objects.filter(centre=None)
    if actor.role == Role.OEM:
        return FilterSummary.objects.filter(centre=None, organisation=actor.organisation)
    return FilterSummary.objects.filter(centre=actor.centre)


def list_summary_rows(*, actor: User, search: str, is_due_soon: bool) -> QuerySet[Any]:
    summaries = get_visible_summaries(actor=actor)
    if search:
        summaries = summaries.filter(build_search_condition(build_search_key(search)))
    if is_due_soon:
        summaries = summaries.filter(HAS_NO_UNDELIVERED_JOB, due_date__lte=get_due_soon_cutoff())
    return select_summary_rows(summaries.order_by("due_date" if is_due_soon else "serial", "id"))


def select_summary_rows(summaries: QuerySet[FilterSummary]) -> QuerySet[Any]:
    rows: QuerySet[Any] = summaries.values(
        *RESPONSE_COLUMNS,
        *ESTIMATE_COLUMNS,
        interval_km=F("organisation__cleaning_interval__interval_km"),
        interval_hours=F("organisation__cleaning_interval__interval_hours"),
    )
    return rows


def describe_summary(row: dict[str, Any], due_soon_cutoff: date) -> dict[str, Any]:
    """Convert a row of `select_summary_rows` to a FilterSummary response."""
    return {
        **{column: row[column] for column in RESPONSE_COLUMNS},
        "next_cleaning": describe_next_cleaning(row, due_soon_cutoff),
    }
