from hashlib import sha256
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.errors import InvalidFieldError, NotFoundError
from sootline.jobs.errors import IdConflictError, InvalidTransitionError, QcLockedError
from sootline.jobs.image_processing import process_image
from sootline.jobs.limits import (
    HELD_IMAGE_LIFETIME,
    MAX_AFTER_IMAGES_PER_ROUND,
    MAX_HELD_IMAGES_PER_USER,
    MAX_IMAGE_BYTES,
)
from sootline.jobs.models import ImageKind, Job, JobImage
from sootline.jobs.selectors.scope import get_visible_job
from sootline.jobs.services.access import (
    get_approved_organisation,
    get_editable_round,
    lock_job_for_staff,
    require_qc_status,
)
from sootline.jobs.services.quality_check import record_qc_change
from sootline.jobs.services.uploads import read_upload


@transaction.atomic
def upload_intake_image(
    *, job_id: UUID, image_id: UUID, file: "File[bytes]", actor: User
) -> tuple[JobImage, bool]:
    """Hold an image until `actor` submits the job `job_id`. Return it and `is_created`."""
    # No job row exists yet, so the uploader's row serialises retries and the limit check.
    User.objects.select_for_update(no_key=True).get(id=actor.id)
    content = read_upload(file=file, max_bytes=MAX_IMAGE_BYTES)
    if image := find_repeated_upload(image_id, job_id, None, content, actor):
        return image, False

    get_approved_organisation(actor=actor)
    if Job.objects.filter(id=job_id).exists():
        job = get_visible_job(job_id=job_id, actor=actor)
        raise InvalidTransitionError(f"Job {job.ticket_number} is already submitted.")
    held_count = JobImage.objects.filter(uploaded_by=actor, job__isnull=True).count()
    validate_image_count(image_count=held_count, max_count=MAX_HELD_IMAGES_PER_USER)

    image = JobImage(id=image_id, held_for_job_id=job_id, kind=ImageKind.INTAKE, uploaded_by=actor)
    store_image(image=image, content=content)
    return image, True


@transaction.atomic
def upload_after_image(
    *, job_id: UUID, filter_id: UUID, image_id: UUID, file: "File[bytes]", actor: User
) -> tuple[JobImage, bool]:
    """Add an image to the filter's open round. Return it and `is_created`."""
    job = lock_job_for_staff(job_id=job_id, actor=actor)
    content = read_upload(file=file, max_bytes=MAX_IMAGE_BYTES)
    if image := find_repeated_upload(image_id, job_id, filter_id, content, actor):
        return image, False

    qc_round = get_editable_round(job=job, filter_id=filter_id)
    validate_image_count(image_count=qc_round.images.count(), max_count=MAX_AFTER_IMAGES_PER_ROUND)

    image = JobImage(
        id=image_id, job=job, qc_round=qc_round, kind=ImageKind.AFTER, uploaded_by=actor
    )
    store_image(image=image, content=content)
    record_qc_change(job=job)
    return image, True


@transaction.atomic
def delete_after_image(*, job_id: UUID, image_id: UUID, actor: User) -> None:
    job = lock_job_for_staff(job_id=job_id, actor=actor)
    image = get_object_or_404(job.images.select_related("qc_round"), id=image_id)
    require_qc_status(job=job)
    if image.qc_round is None or image.qc_round.finished_at:
        raise QcLockedError(f"Image {image_id} is not an after image of an open round.")
    delete_image(image)
    record_qc_change(job=job)


@transaction.atomic
def delete_expired_held_images() -> None:
    expired_images = JobImage.objects.filter(
        job__isnull=True, created_at__lt=timezone.now() - HELD_IMAGE_LIFETIME
    )
    # A locked row belongs to a submission in progress.
    for image in expired_images.select_for_update(skip_locked=True):
        delete_image(image)


def find_repeated_upload(
    image_id: UUID, job_id: UUID, filter_id: UUID | None, content: bytes, actor: User
) -> JobImage | None:
    """Return the result of an identical earlier upload. Raise if `image_id` has another use."""
    image = JobImage.objects.select_related("qc_round").filter(id=image_id).first()
    if image is None:
        return None
    if image.uploaded_by_id != actor.id:
        raise NotFoundError
    is_identical = (
        job_id in (image.job_id, image.held_for_job_id)
        and filter_id == (image.qc_round.filter_id if image.qc_round else None)
        and sha256(content).hexdigest() == image.upload_digest
    )
    if not is_identical:
        raise IdConflictError(f"Image {image_id} exists with other content.")
    return image


def validate_image_count(*, image_count: int, max_count: int) -> None:
    if image_count >= max_count:
        raise InvalidFieldError(
            field="file",
            code="too_many_images",
            detail=f"The limit of {max_count} images is reached.",
        )


def store_image(*, image: JobImage, content: bytes) -> None:
    processed = process_image(content)
    image.file = ContentFile(processed.content, name=f"{image.id}.jpg")
    image.thumbnail = ContentFile(processed.thumbnail_content, name=f"{image.id}.jpg")
    image.width, image.height = processed.width, processed.height
    image.upload_digest = sha256(content).hexdigest()
    image.save()


def delete_image(image: JobImage) -> None:
    def delete_files() -> None:
        image.file.delete(save=False)
        image.thumbnail.delete(save=False)

    image.delete()
    transaction.on_commit(delete_files, robust=True)
