"""Attachment of held images to their job. Each function runs in its caller's transaction."""

from collections.abc import Sequence
from uuid import UUID

from django.db.models import Q
from rest_framework.exceptions import ErrorDetail, ValidationError

from sootline.accounts.models import User
from sootline.jobs.models import ImageKind, Job, JobImage


def lock_images(
    *,
    job_id: UUID,
    kind: ImageKind,
    image_ids: Sequence[UUID],
    actor: User,
    field_template: str = "image_ids.{index}",
) -> list[JobImage]:
    """Return the images in the order of `image_ids`. Raise a 400 that names each missing one."""
    condition = Q(uploaded_by=actor, held_for_job_id=job_id)
    if kind == ImageKind.INTAKE:
        # An edit also names the images that the job keeps.
        condition |= Q(job_id=job_id)
    images = JobImage.objects.filter(condition, kind=kind)
    images_by_id = images.select_for_update(no_key=True).in_bulk(image_ids)
    errors = {
        field_template.format(index=index): ErrorDetail(
            f"Image {image_id} is not uploaded.", "missing_image"
        )
        for index, image_id in enumerate(image_ids)
        if image_id not in images_by_id
    }
    if errors:
        raise ValidationError(errors)
    return [images_by_id[image_id] for image_id in image_ids]


def attach_images(*, job: Job, images: Sequence[JobImage], **relations: object) -> None:
    """Attach `images` to `job` in their order, and set the foreign keys in `relations`."""
    for position, image in enumerate(images):
        image.job, image.held_for_job_id, image.position = job, None, position
        for field, value in relations.items():
            setattr(image, field, value)
    JobImage.objects.bulk_update(images, ["job", "held_for_job_id", "position", *relations])
