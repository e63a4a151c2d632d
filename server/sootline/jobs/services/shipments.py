from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.errors import InvalidFieldError
from sootline.core.models import apply_changes
from sootline.jobs.change_rules import SHIPMENT_RULE
from sootline.jobs.models import ImageKind, Job, StageEvent
from sootline.jobs.services.access import lock_job_for_change, require_status
from sootline.jobs.services.attachments import attach_images, lock_images
from sootline.jobs.services.changes import save_job_changes
from sootline.jobs.services.images import delete_image
from sootline.jobs.shipments import EMPTY_SHIPMENT, get_shipment_fields

ShipmentValues = Mapping[str, Any]


@transaction.atomic
def update_shipment(*, job_id: UUID, event_id: UUID, values: ShipmentValues, actor: User) -> Job:
    """Add or correct the details that `values` names, and keep the others."""
    job = lock_job_for_change(job_id=job_id, actor=actor, rule=SHIPMENT_RULE)
    event = get_object_or_404(job.events, id=event_id)
    require_status(job=job, rule=SHIPMENT_RULE)
    if write_shipment(job=job, event=event, values=values, actor=actor):
        apply_changes(event, {"shipment_corrected_at": timezone.now()})
        save_job_changes(job)
    return job


def write_shipment(*, job: Job, event: StageEvent, values: ShipmentValues, actor: User) -> bool:
    """Write `values` to an event of the locked job. Return whether anything changed."""
    validate_fields(event=event, values=values)
    is_image_changed = "receiver_image_id" in values and replace_receiver_image(
        job=job, event=event, image_id=values["receiver_image_id"], actor=actor
    )
    old_details = event.shipment or EMPTY_SHIPMENT
    new_details = {field: values.get(field, old_details[field]) for field in EMPTY_SHIPMENT}
    if new_details == old_details and not is_image_changed:
        return False
    apply_changes(event, {"shipment": new_details})
    return True


def validate_fields(*, event: StageEvent, values: ShipmentValues) -> None:
    allowed_fields = get_shipment_fields(action=event.action, to_status=event.to_status)
    for field, value in values.items():
        if value and field not in allowed_fields:
            raise InvalidFieldError(
                field=field,
                code="not_applicable",
                detail=f"{field} does not apply to {event.action} to {event.to_status}.",
            )


def replace_receiver_image(
    *, job: Job, event: StageEvent, image_id: UUID | None, actor: User
) -> bool:
    """Make `image_id` the event's one receipt image, or remove it. Return whether it changed."""
    old_image = event.images.filter(kind=ImageKind.RECEIPT).first()
    if image_id == (old_image and old_image.id):
        return False
    if image_id:
        images = lock_images(
            job_id=job.id,
            kind=ImageKind.RECEIPT,
            image_ids=[image_id],
            actor=actor,
            field_template="receiver_image_id",
        )
        attach_images(job=job, images=images, event=event)
    if old_image:
        delete_image(old_image)
    return True
