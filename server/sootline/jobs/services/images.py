from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.errors import ForbiddenError, InvalidFieldError, NotFoundError
from sootline.core.roles import STAFF_ROLES, Role
from sootline.jobs.change_rules import CONTENT_RULE
from sootline.jobs.errors import IdConflictError, QcLockedError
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
    get_round,
    lock_job_for_staff,
    require_editable_round,
    require_qc_status,
    require_status,
)
from sootline.jobs.services.quality_check import record_qc_change
from sootline.jobs.services.uploads import (
    compute_file_digest,
    process_uploaded_image,
    validate_file_size,
)

UPLOADER_ROLES: dict[str, tuple[Role, ...]] = {
    ImageKind.DISPUTE: (Role.OEM,),
    ImageKind.RECEIPT: STAFF_ROLES,
    ImageKind.COMMENT: tuple(Role),
}


@transaction.atomic
def upload_intake_image(
    *, job_id: UUID, image_id: UUID, file: "File[bytes]", actor: User
) -> tuple[JobImage, bool]:
    """Hold an image until `actor` submits or edits the job `job_id`. Return it and `is_created`."""
    lock_uploader(actor)
    validate_file_size(file=file, max_bytes=MAX_IMAGE_BYTES)
    image = JobImage(id=image_id, held_for_job_id=job_id, kind=ImageKind.INTAKE, uploaded_by=actor)
    if earlier_image := find_repeated_upload(image=image, file=file):
        return earlier_image, False

    get_approved_organisation(actor=actor)
    if Job.objects.filter(id=job_id).exists():
        job = get_visible_job(job_id=job_id, actor=actor)
        require_status(job=job, rule=CONTENT_RULE)
    store_held_image(image=image, file=file)
    return image, True


@transaction.atomic
def upload_attachment_image(
    *, job_id: UUID, image_id: UUID, kind: str, file: "File[bytes]", actor: User
) -> tuple[JobImage, bool]:
    """Hold an image until a dispute, a receipt or a comment names it.

    Return the image and `is_created`.
    """
    get_visible_job(job_id=job_id, actor=actor)
    if actor.role not in UPLOADER_ROLES[kind]:
        raise ForbiddenError(f"Role {actor.role} cannot upload an image of kind {kind}.")
    lock_uploader(actor)
    validate_file_size(file=file, max_bytes=MAX_IMAGE_BYTES)
    image = JobImage(id=image_id, held_for_job_id=job_id, kind=kind, uploaded_by=actor)
    if earlier_image := find_repeated_upload(image=image, file=file):
        return earlier_image, False

    store_held_image(image=image, file=file)
    return image, True


@transaction.atomic
def upload_after_image(
    *,
    job_id: UUID,
    filter_id: UUID,
    image_id: UUID,
    file: "File[bytes]",
    actor: User,
    round_number: int | None = None,
) -> tuple[JobImage, bool]:
    """Add an image to the filter's open round. Return it and `is_created`."""
    job = lock_job_for_staff(job_id=job_id, actor=actor)
    qc_round = get_round(job=job, filter_id=filter_id, round_number=round_number)
    validate_file_size(file=file, max_bytes=MAX_IMAGE_BYTES)
    image = JobImage(
        id=image_id, job=job, qc_round=qc_round, kind=ImageKind.AFTER, uploaded_by=actor
    )
    if earlier_image := find_repeated_upload(image=image, file=file):
        return earlier_image, False

    require_editable_round(job=job, qc_round=qc_round)
    validate_image_count(image_count=qc_round.images.count(), max_count=MAX_AFTER_IMAGES_PER_ROUND)
    store_image(image=image, file=file)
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
    # A locked row belongs to a request that is attaching it.
    for image in expired_images.select_for_update(skip_locked=True):
        delete_image(image)


def lock_uploader(actor: User) -> None:
    """Serialise the retries and limit checks of held images, whose job may not exist yet."""
    User.objects.select_for_update(no_key=True).get(id=actor.id)


def find_repeated_upload(*, image: JobImage, file: "File[bytes]") -> JobImage | None:
    """Return the stored duplicate of the unsaved `image`. Raise if its id has another use."""
    earlier_image = JobImage.objects.select_related("qc_round").filter(id=image.id).first()
    if earlier_image is None:
        return None
    if earlier_image.uploaded_by_id != image.uploaded_by_id:
        raise NotFoundError
    is_same_content = earlier_image.upload_digest == compute_file_digest(file)
    if not is_same_content or get_upload_target(earlier_image) != get_upload_target(image):
        raise IdConflictError(f"Image {image.id} exists with other content.")
    return earlier_image


def get_upload_target(image: JobImage) -> tuple[str, UUID | None, UUID | None]:
    filter_id = image.qc_round.filter_id if image.qc_round else None
    return image.kind, image.job_id or image.held_for_job_id, filter_id


def store_held_image(*, image: JobImage, file: "File[bytes]") -> None:
    held_images = JobImage.objects.filter(uploaded_by=image.uploaded_by, job__isnull=True)
    validate_image_count(image_count=held_images.count(), max_count=MAX_HELD_IMAGES_PER_USER)
    store_image(image=image, file=file)


def validate_image_count(*, image_count: int, max_count: int) -> None:
    if image_count >= max_count:
        raise InvalidFieldError(
            field="file",
            code="too_many_images",
            detail=f"The limit of {max_count} images is reached.",
        )


def store_image(*, image: JobImage, file: "File[bytes]") -> None:
    processed = process_uploaded_image(file)
    image.file = ContentFile(processed.content, name=f"{image.id}.jpg")
    image.thumbnail = ContentFile(processed.thumbnail_content, name=f"{image.id}.jpg")
    image.width, image.height = processed.width, processed.height
    image.upload_digest = compute_file_digest(file)
    image.save()


def delete_image(image: JobImage) -> None:
    def delete_files() -> None:
        image.file.delete(save=False)
        image.thumbnail.delete(save=False)

    image.delete()
    transaction.on_commit(delete_files, robust=True)
