"""The Analytics response. Job counts go by submission, and the rest by first delivery."""

from collections import Counter
from collections.abc import Iterator
from datetime import date, timedelta
from operator import itemgetter
from typing import Any
from uuid import UUID

from django.db.models import Count, QuerySet, Sum
from django.db.models.functions import TruncDate
from django.utils import timezone

from sootline.accounts.models import User
from sootline.analytics.grouping import group_items
from sootline.analytics.models import STAGE_FIELDS, JobFigures
from sootline.core.errors import NotFoundError
from sootline.core.roles import Role
from sootline.jobs.search import build_search_key
from sootline.jobs.selectors.criteria import build_date_range_condition, filter_jobs

MAX_VEHICLE_MODELS = 20

SUMMED_FIELDS = (
    "turnaround_days",
    "dispute_count",
    "filter_count",
    "passed_count",
    "first_round_passed_count",
    "cleaned_count",
    "reduction_percent_sum",
)
# Sums, unlike means, can be added up across groups.
SUMS = {
    "job_count": Count("*"),
    **{f"{field}_sum": Sum(field, default=0) for field in SUMMED_FIELDS},
}
STAGE_SUMS = {
    **{f"{field}_sum": Sum(field, default=0) for field in STAGE_FIELDS.values()},
    **{f"{field}_count": Count(field) for field in STAGE_FIELDS.values()},
}

Row = dict[str, Any]


def get_analytics(
    *,
    actor: User,
    date_from: date | None = None,
    date_to: date | None = None,
    centre_id: UUID | None = None,
) -> dict[str, Any]:
    centre_id = resolve_centre_id(actor, centre_id)
    jobs = filter_jobs(actor=actor, date_from=date_from, date_to=date_to, centre_id=centre_id)
    count_by_day = dict(jobs.values_list(TruncDate("created_at")).annotate(Count("created_at")))
    months = describe_months(count_by_day, date_from, date_to)

    figures = filter_figures(date_from, date_to, centre_id)
    sums = figures.aggregate(**SUMS, **STAGE_SUMS)
    return {
        "job_count": sum(count_by_day.values()),
        "current_month_job_count": next(
            (month["job_count"] for month in months if month["is_current"]), None
        ),
        "totals": describe_figures([sums]),
        "jobs_per_month": months,
        "stages": describe_stages(sums),
        "failure_reasons": describe_failure_reasons(figures),
        "vehicle_models": describe_vehicle_models(figures),
    }


def resolve_centre_id(actor: User, centre_id: UUID | None) -> UUID | None:
    """Return the centre that the figures are limited to: for a manager, always their own."""
    if actor.role == Role.ADMIN:
        return centre_id
    if centre_id not in (None, actor.centre_id):
        raise NotFoundError("centre_id is not the user's centre.")
    return actor.centre_id


def filter_figures(
    date_from: date | None, date_to: date | None, centre_id: UUID | None
) -> QuerySet[JobFigures]:
    figures = JobFigures.objects.filter(
        build_date_range_condition("first_delivered_at", date_from, date_to)
    )
    return figures.filter(centre_id=centre_id) if centre_id else figures


def compute_mean(total: float, count: int, digits: int) -> float | None:
    return round(total / count, digits) if count else None


def describe_figures(rows: list[Row]) -> Row:
    """Combine `rows`, each of which holds the SUMS of one group of jobs."""
    sums = {field: sum(row[f"{field}_sum"] for row in rows) for field in SUMMED_FIELDS}
    job_count, filter_count = sum(row["job_count"] for row in rows), sums["filter_count"]
    return {
        "delivered_job_count": job_count,
        "turnaround_days": compute_mean(sums["turnaround_days"], job_count, 3),
        "dispute_count": sums["dispute_count"],
        "filter_count": filter_count,
        "passed_count": sums["passed_count"],
        "pass_rate_percent": compute_mean(100 * sums["passed_count"], filter_count, 1),
        "first_round_pass_rate_percent": compute_mean(
            100 * sums["first_round_passed_count"], filter_count, 1
        ),
        "back_pressure_reduction_percent": compute_mean(
            sums["reduction_percent_sum"], sums["cleaned_count"], 1
        ),
    }


def iterate_months(first_day: date, last_day: date) -> Iterator[date]:
    month = first_day.replace(day=1)
    while month <= last_day:
        yield month
        month = (month + timedelta(days=31)).replace(day=1)


def describe_months(
    count_by_day: dict[date, int], date_from: date | None, date_to: date | None
) -> list[Row]:
    """List each month of the range up to today, including those without a job."""
    today = timezone.localdate()
    count_by_month: Counter[date] = Counter()
    for day, job_count in count_by_day.items():
        count_by_month[day.replace(day=1)] += job_count
    first_day = date_from or min(count_by_day, default=today)
    return [
        {
            "month": month,
            "job_count": count_by_month[month],
            "is_current": month == today.replace(day=1),
        }
        for month in iterate_months(first_day, min(date_to or today, today))
    ]


def describe_stages(sums: Row) -> list[Row]:
    stages = []
    for status, field in STAGE_FIELDS.items():
        job_count = sums[f"{field}_count"]
        average_days = compute_mean(sums[f"{field}_sum"], job_count, 3)
        stages.append({"status": status, "average_days": average_days, "job_count": job_count})
    return stages


def describe_failure_reasons(figures: QuerySet[JobFigures]) -> list[Row]:
    failures = figures.exclude(failure_reasons=[]).values_list("failure_reasons")
    count_by_reason: Counter[str] = Counter()
    for reasons, job_count in failures.annotate(job_count=Count("*")):
        count_by_reason.update(reasons * job_count)
    ranking = sorted(count_by_reason.items(), key=lambda item: (-item[1], item[0]))
    return [{"reason": reason, "filter_count": count} for reason, count in ranking]


def describe_vehicle_models(figures: QuerySet[JobFigures]) -> list[Row]:
    """Count "Tata Signa 4825" and "TATA signa-4825" as one, under the commonest spelling."""
    spellings: Any = figures.values("make", "model").annotate(**SUMS)
    rows = spellings.order_by("-job_count", "make", "model")
    groups = group_items(rows, lambda row: build_search_key(row["make"], row["model"]))
    descriptions = [
        {"make": group[0]["make"], "model": group[0]["model"], **describe_figures(group)}
        for group in groups.values()
    ]
    descriptions.sort(key=itemgetter("delivered_job_count"), reverse=True)
    return descriptions[:MAX_VEHICLE_MODELS]
