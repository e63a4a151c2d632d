"""An organisation's known vehicles. A vehicle is the latest job with its registration."""

from typing import Any
from uuid import UUID

from django.db.models import Exists, F, OuterRef, QuerySet

from sootline.accounts.models import User
from sootline.jobs.models import Filter, Job, JobStatus
from sootline.jobs.search import build_search_condition, build_search_key
from sootline.jobs.selectors.scope import get_visible_jobs

# A job is often rejected or cancelled because its details are wrong.
IGNORED_STATUSES = (JobStatus.REJECTED, JobStatus.CANCELLED)
TRIGRAM_LENGTH = 3


def list_vehicle_rows(*, actor: User, search: str = "") -> QuerySet[Job, Any]:
    """Return one row for each vehicle whose registration matches `search`, newest first."""
    jobs = get_visible_jobs(actor=actor).exclude(status__in=IGNORED_STATUSES)
    newer_jobs = jobs.filter(
        vehicle_key=OuterRef("vehicle_key"), created_at__gt=OuterRef("created_at")
    )
    latest_jobs = jobs.filter(~Exists(newer_jobs))
    if search:
        latest_jobs = search_registrations(jobs=latest_jobs, key=build_search_key(search))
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


def search_registrations(*, jobs: QuerySet[Job], key: str) -> QuerySet[Job]:
    """Match `key` anywhere in a registration, or at its start if it has one or two characters."""
    if not key:
        return jobs.none()
    if len(key) < TRIGRAM_LENGTH:
        # The index finds so short a key only at the start of a word.
        return jobs.filter(search_key__contains=f" {key}", vehicle_key__startswith=key)
    # A second `contains` would square the estimated selectivity, and PostgreSQL would then sort
    # every match of a common key instead of reading the newest jobs.
    return jobs.filter(build_search_condition(key, "vehicle_key"))


def describe_vehicles(rows: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Add its latest job's filters to each row of `list_vehicle_rows`."""
    vehicles: dict[UUID, dict[str, Any]] = {
        row["last_job_id"]: row | {"filters": []} for row in rows
    }
    filters = Filter.objects.filter(job_id__in=vehicles).order_by("position")
    for job_id, serial, filter_type in filters.values_list("job_id", "serial", "type"):
        vehicles[job_id]["filters"].append({"serial": serial, "type": filter_type})
    return list(vehicles.values())
