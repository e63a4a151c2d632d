"""What has happened to a job: its events, transfers and changes of the promised date."""

from typing import Any

from django.db.models import F, QuerySet

from sootline.accounts.models import User
from sootline.jobs.change_rules import SHIPMENT_RULE
from sootline.jobs.models import Job, JobAction, PromisedDateChange, StageEvent, Transfer
from sootline.jobs.shipments import get_shipment_fields

EVENT_ROWS: QuerySet[Any] = StageEvent.objects.order_by("sequence").values(
    "id",
    "action",
    "from_status",
    "to_status",
    "note",
    "filter_ids",
    "shipment",
    "shipment_corrected_at",
    "occurred_at",
    actor_name=F("actor__name"),
    actor_role=F("actor__role"),
)


def describe_timeline(*, job: Job, actor: User) -> dict[str, Any]:
    can_edit_shipments = SHIPMENT_RULE.is_allowed(role=actor.role, status=job.status)
    events = [
        describe_event(row=row, can_edit_shipments=can_edit_shipments)
        for row in EVENT_ROWS.filter(job_id=job.id)
    ]
    has_transfers = any(event["action"] == JobAction.TRANSFER for event in events)
    date_changes = list_date_change_rows(job) if job.has_promised_date_changes else ()
    return {
        "events": events,
        "transfers": list(list_transfer_rows(job)) if has_transfers else [],
        "promised_date_changes": list(date_changes),
    }


def describe_event(*, row: dict[str, Any], can_edit_shipments: bool) -> dict[str, Any]:
    corrected_at = row.pop("shipment_corrected_at")
    shipment_fields = get_shipment_fields(action=row["action"], to_status=row["to_status"])
    return row | {
        "shipment": row["shipment"] and row["shipment"] | {"corrected_at": corrected_at},
        "can_edit_shipment": can_edit_shipments and bool(shipment_fields),
    }


def list_transfer_rows(job: Job) -> QuerySet[Any]:
    transfers = Transfer.objects.filter(job_id=job.id).order_by("occurred_at")
    return transfers.values(
        "id",
        "event_id",
        "reason",
        "occurred_at",
        from_centre_name=F("from_centre__name"),
        to_centre_name=F("to_centre__name"),
    )


def list_date_change_rows(job: Job) -> QuerySet[Any]:
    changes = PromisedDateChange.objects.filter(job_id=job.id).order_by("occurred_at")
    return changes.values(
        "id", "previous_date", "promised_date", "reason", "occurred_at", actor_name=F("actor__name")
    )
