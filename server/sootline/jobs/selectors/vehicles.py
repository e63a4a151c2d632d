"""An organisation's known vehicles. A vehicle is the latest job with its registration."""

from typing import Any
from uuid import UUID

from django.db.models import Exists, F, OuterRef, Q, QuerySet

from sootline.accounts.models import User
from sootline.jobs.models import ABANDONED_STATUSES, VEHICLE_FIELDS, Filter, Job
from sootline.jobs.search import build_search_condition, build_search_key
from sootline.jobs.selectors.scope import build_scope_condition

TRIGRAM_LENGTH = 3

IS_NOT_ABANDONED = ~Q(status__in=ABANDONED_STATUSES)
HAS_NO_NEWER_JOB = ~Exists(
    Job.objects.filter(
        IS_NOT_ABANDONED,
        organisation=OuterRef("organisation"),
        vehicle_key=OuterRef("vehicle_key"),
        created_at__gt=OuterRef("created_at"),
    )
)
# The index `job_vehicle_list` must include each of these columns.
VEHICLE_ROWS: QuerySet[Job, Any] = (
    Job.objects.filter(IS_NOT_ABANDONED, HAS_NO_NEWER_JOB)
    .values(*VEHICLE_FIELDS, last_job_id=F("id"), last_submitted_at=F("created_at"))
    .order_by("-last_submitted_at")
)
FILTER_ROWS = Filter.objects.order_by("position").values_list("job_id", "serial", "type")


def list_vehicle_rows(*, actor: User, search: str = "") -> QuerySet[Job, Any]:
    """Return one row for each vehicle whose registration matches `search`, newest first."""
    rows = VEHICLE_ROWS.filter(build_scope_condition(actor=actor))
    return rows.filter(build_registration_condition(build_search_key(search))) if search else rows


def build_registration_condition(key: str) -> Q:
    """Match `key` anywhere in a registration, or at its start if it has one or two characters."""
    if 0 < len(key) < TRIGRAM_LENGTH:
        # The trigram index finds so short a key only at the start of a value.
        return Q(vehicle_key__startswith=key)
    return build_search_condition(key, "vehicle_key")


def describe_vehicles(rows: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Add its latest job's filters to each row of `list_vehicle_rows`."""
    vehicles: dict[UUID, dict[str, Any]] = {
        row["last_job_id"]: row | {"filters": []} for row in rows
    }
    for job_id, serial, filter_type in FILTER_ROWS.filter(job_id__in=vehicles):
        vehicles[job_id]["filters"].append({"serial": serial, "type": filter_type})
    return list(vehicles.values())
