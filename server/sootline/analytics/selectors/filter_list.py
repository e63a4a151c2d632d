from datetime import date
from typing import Any

from django.db.models import Exists, F, OuterRef, Q, QuerySet, Subquery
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
SUMMARY_ROWS: QuerySet[Any] = FilterSummary.objects.values(
    *RESPONSE_COLUMNS,
    *ESTIMATE_COLUMNS,
    interval_km=F("organisation__cleaning_interval__interval_km"),
    interval_hours=F("organisation__cleaning_interval__interval_hours"),
)
ROWS_BY_SERIAL = SUMMARY_ROWS.order_by("serial", "id")
ROWS_BY_DUE_DATE = SUMMARY_ROWS.filter(HAS_NO_UNDELIVERED_JOB).order_by("due_date", "id")


def build_summary_scope_condition(*, actor: User) -> Q:
    if actor.role == Role.ADMIN:
        return Q(centre=None)
    if actor.role == Role.OEM:
        return Q(centre=None, organisation=actor.organisation)
    return Q(centre=actor.centre)


def list_summary_rows(*, actor: User, search: str, is_due_soon: bool) -> QuerySet[Any]:
    condition = build_summary_scope_condition(actor=actor)
    if search:
        condition &= build_search_condition(build_search_key(search))
    if is_due_soon:
        return ROWS_BY_DUE_DATE.filter(condition, due_date__lte=get_due_soon_cutoff())
    return ROWS_BY_SERIAL.filter(condition)


def describe_summary(row: dict[str, Any], due_soon_cutoff: date) -> dict[str, Any]:
    """Convert a row of SUMMARY_ROWS to a FilterSummary response."""
    return {
        **{column: row[column] for column in RESPONSE_COLUMNS},
        "next_cleaning": describe_next_cleaning(row, due_soon_cutoff),
    }
