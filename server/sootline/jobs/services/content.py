"""The part of a job that the OEM enters, which a submission creates and an edit replaces."""

import json
from collections.abc import Mapping
from hashlib import sha256
from typing import Any, NotRequired, TypedDict
from uuid import UUID

from sootline.jobs.errors import IdConflictError
from sootline.jobs.models import Filter, Job, JobImage, QcRound
from sootline.jobs.search import build_search_key


class FilterSubmission(TypedDict):
    id: UUID
    serial: str
    type: str
    image_ids: NotRequired[list[UUID]]


class JobContent(TypedDict):
    vehicle_registration: str
    make: str
    model: str
    year: int
    odometer_km: int
    engine_hours: NotRequired[int | None]
    notes: NotRequired[str]
    is_vehicle_off_road: NotRequired[bool]
    filters: list[FilterSubmission]
    image_ids: list[UUID]


def compute_digest(data: Mapping[str, object]) -> str:
    return sha256(json.dumps(data, sort_keys=True, default=str).encode()).hexdigest()


def compute_content_digest(content: JobContent) -> str:
    # `is_vehicle_off_road` is left out because it also changes without an edit.
    return compute_digest({**content, "id": None, "is_vehicle_off_road": None})


def build_content_fields(*, content: JobContent, ticket_number: str) -> dict[str, Any]:
    """Return the values of the Job fields that `content` determines."""
    registration = content["vehicle_registration"]
    serials = [row["serial"] for row in content["filters"]]
    return {
        "vehicle_registration": registration,
        "vehicle_key": build_search_key(registration),
        "make": content["make"],
        "model": content["model"],
        "year": content["year"],
        "odometer_km": content["odometer_km"],
        "engine_hours": content.get("engine_hours"),
        "notes": content.get("notes", ""),
        "filter_count": len(serials),
        "pending_qc_count": len(serials),
        "cover_image_id": content["image_ids"][0],
        "search_key": build_search_key(ticket_number, registration, *serials),
        "content_digest": compute_content_digest(content),
    }


def create_filters(*, job: Job, rows: list[FilterSubmission]) -> None:
    if Filter.objects.filter(id__in=[row["id"] for row in rows]).exists():
        raise IdConflictError("A filter id belongs to another job.")
    filters = Filter.objects.bulk_create(
        Filter(id=row["id"], job=job, position=position, serial=row["serial"], type=row["type"])
        for position, row in enumerate(rows)
    )
    QcRound.objects.bulk_create(
        QcRound(filter=job_filter, created_at=job.created_at) for job_filter in filters
    )
    for row in rows:
        if image_ids := row.get("image_ids"):
            JobImage.objects.filter(id__in=image_ids).update(filter_id=row["id"])
