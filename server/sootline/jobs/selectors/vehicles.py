"""An organisation's known vehicles. A vehicle is the latest job with its registration."""

from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery

from sootline.accounts.models import User
from sootline.jobs.models import Filter, Job, JobStatus
from sootline.jobs.search import build_search_condition, build_search_key
from sootline.jobs.selectors.scope import get_visible_jobs

# A job is often rejected or cancelled because its details are wrong.
IGNORED_STATUSES = (JobStatus.REJECTED, JobStatus.CANCELLED)


def list_vehicle_rows(*, actor: User, search: str = "") -> QuerySet[Job, Any]:
    """Return one row for each vehicle whose registration contains `search`, newest first."""
    jobs = get_visible_jobs(actor=actor).exclude(status__in=IGNORED_STATUSES)
    latest_job = jobs.filter(vehicle_key=OuterRef("vehicle_key")).order_by("-created_at")
    if search:
        key = build_search_key(search)
        matches = jobs.filter(build_search_condition(key), vehicle_key__contains=key)
        jobs = matches if key else jobs.none()
    latest_jobs = jobs.filter(id=Subquery(latest_job.values("id")[:1]))
    vehicles = latest_jobs.annotate(
        last_job_id=F("id"), last_submitted_at=F("created_at")
    ).order_by("-last_submitted_at")
    rows: QuerySet[Job, Any] = vehicles.values(
        "vehicle_registration",
        "make",
        "model",
        "year",
        "odometer_km",
        "engine_hours",
        "last_job_id",
        "last_submitted_at",
    )
    return rows


def describe_vehicles(rows: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Add its latest job's filters to each row of `list_vehicle_rows`."""
    vehicles: dict[UUID, dict[str, Any]] = {
        row["last_job_id"]: row | {"filters": []} for row in rows
    }
    filters = Filter.objects.filter(job_id__in=vehicles).order_by("position")
    for job_id, serial, filter_type in filters.values_list("job_id", "serial", "type"):
        vehicles[job_id]["filters"].append({"serial": serial, "type": filter_type})
    return list(vehicles.values())
