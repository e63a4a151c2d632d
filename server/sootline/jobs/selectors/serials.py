"""The open and delivered jobs that share a serial."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sootline.accounts.models import User
from sootline.jobs.models import OPEN_STATUSES, Filter
from sootline.jobs.selectors.scope import is_in_scope

# The existence of an open job is the one fact that crosses organisations.
HIDDEN_JOB: dict[str, str | None] = {"ticket_number": None, "centre_name": None}


@dataclass
class SerialUsage:
    open_job: dict[str, str | None] | None = None
    delivery_times: list[datetime] = field(default_factory=list)


def get_serial_usages(
    *, serials: Collection[str], excluded_job_id: UUID | None, actor: User
) -> dict[str, SerialUsage]:
    """Return, for each serial, an open job and the deliveries that `actor` may see."""
    rows = Filter.objects.filter(serial__in=serials).values_list(
        "serial",
        "job_id",
        "job__status",
        "job__first_delivered_at",
        "job__organisation_id",
        "job__centre_id",
        "job__ticket_number",
        "job__centre__name",
        named=True,
    )
    usages = {serial: SerialUsage() for serial in serials}
    for row in rows:
        if row.job_id == excluded_job_id:
            continue
        usage = usages[row.serial]
        is_open = row.job__status in OPEN_STATUSES
        if is_in_scope(
            organisation_id=row.job__organisation_id, centre_id=row.job__centre_id, actor=actor
        ):
            if is_open:
                usage.open_job = {
                    "ticket_number": row.job__ticket_number,
                    "centre_name": row.job__centre__name,
                }
            if row.job__first_delivered_at:
                usage.delivery_times.append(row.job__first_delivered_at)
        elif is_open:
            usage.open_job = usage.open_job or HIDDEN_JOB
    return usages


def list_serial_warnings(
    *, serials: Collection[str], actor: User, job_id: UUID | None = None
) -> list[dict[str, Any]]:
    """Return a SerialWarning for each of `serials` that has an open job other than `job_id`."""
    usages = get_serial_usages(serials=serials, excluded_job_id=job_id, actor=actor)
    return [
        {"serial": serial, **usage.open_job} for serial, usage in usages.items() if usage.open_job
    ]


def describe_serial_usage(usage: SerialUsage | None) -> dict[str, Any]:
    return {
        "other_open_job": usage and usage.open_job,
        "earlier_cleanings": usage
        and {
            "count": len(usage.delivery_times),
            "last_delivered_at": max(usage.delivery_times, default=None),
        },
    }
