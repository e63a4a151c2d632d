"""The OEM's changes to a job that it has submitted."""

from uuid import UUID

from django.db import transaction

from sootline.accounts.models import User
from sootline.jobs.change_rules import CONTENT_RULE, VEHICLE_OFF_ROAD_RULE
from sootline.jobs.models import ImageKind, Job
from sootline.jobs.services.access import (
    get_approved_organisation,
    lock_job_for_change,
    require_status,
    require_version,
)
from sootline.jobs.services.attachments import attach_images, lock_images
from sootline.jobs.services.changes import save_job_changes
from sootline.jobs.services.content import (
    JobContent,
    build_content_fields,
    compute_content_digest,
    create_filters,
)
from sootline.jobs.services.images import delete_image


@transaction.atomic
def edit_job(*, job_id: UUID, content: JobContent, actor: User, version: int | None = None) -> Job:
    """Replace the job's content and increment its version. A Rejected job stays Rejected."""
    job = lock_job_for_change(job_id=job_id, actor=actor, rule=CONTENT_RULE)
    is_vehicle_off_road = content.get("is_vehicle_off_road", job.is_vehicle_off_road)
    is_same_content = compute_content_digest(content) == job.content_digest
    if is_same_content and is_vehicle_off_road == job.is_vehicle_off_road:
        return job
    require_status(job=job, rule=CONTENT_RULE)
    require_version(job=job, version=version)
    get_approved_organisation(actor=actor)

    image_ids = content["image_ids"]
    images = lock_images(job_id=job.id, kind=ImageKind.INTAKE, image_ids=image_ids, actor=actor)
    attach_images(job=job, images=images)
    # No centre has had the job yet, so the filters' rounds hold no values.
    job.filters.all().delete()
    create_filters(job=job, rows=content["filters"])
    save_job_changes(
        job,
        version=job.version + 1,
        is_vehicle_off_road=is_vehicle_off_road,
        **build_content_fields(content=content, ticket_number=job.ticket_number),
    )
    for image in job.images.filter(kind=ImageKind.INTAKE).exclude(id__in=image_ids):
        delete_image(image)
    return job


@transaction.atomic
def set_vehicle_off_road(*, job_id: UUID, is_vehicle_off_road: bool, actor: User) -> Job:
    job = lock_job_for_change(job_id=job_id, actor=actor, rule=VEHICLE_OFF_ROAD_RULE)
    if is_vehicle_off_road != job.is_vehicle_off_road:
        require_status(job=job, rule=VEHICLE_OFF_ROAD_RULE)
        save_job_changes(job, is_vehicle_off_road=is_vehicle_off_road)
    return job
