from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sootline.jobs.models import Job


class Reading(NamedTuple):
    """A vehicle's meters when a job was submitted."""

    centre_id: UUID
    vehicle_key: str
    odometer_km: int
    engine_hours: int | None
    submitted_at: datetime


def list_readings(*, organisation_id: UUID, vehicle_keys: Collection[str]) -> list[Reading]:
    """Return the readings of delivered jobs, which can no longer be edited, oldest first."""
    jobs = Job.objects.filter(
        organisation_id=organisation_id,
        vehicle_key__in=vehicle_keys,
        first_delivered_at__isnull=False,
    )
    rows = jobs.order_by("created_at").values_list(
        "centre_id", "vehicle_key", "odometer_km", "engine_hours", "created_at"
    )
    return [Reading._make(row) for row in rows]
