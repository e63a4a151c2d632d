from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from sootline.accounts.models import User
from sootline.core.errors import NotFoundError
from sootline.core.models import apply_changes
from sootline.jobs.errors import IdConflictError
from sootline.jobs.models import Comment, ImageKind, Job
from sootline.jobs.selectors.recipients import get_participant_ids
from sootline.jobs.selectors.scope import lock_visible_job
from sootline.jobs.services.attachments import attach_images, lock_images
from sootline.notifications.models import NotificationKind
from sootline.notifications.services import notify_job_update


@transaction.atomic
def create_comment(
    *, job_id: UUID, comment_id: UUID, actor: User, text: str = "", image_ids: Sequence[UUID] = ()
) -> tuple[Comment, bool]:
    """Add a comment with its held images. Return the comment and `is_created`."""
    job = lock_visible_job(job_id=job_id, actor=actor)
    comment, is_created = Comment.objects.get_or_create(
        id=comment_id,
        defaults={"job": job, "author": actor, "text": text, "image_count": len(image_ids)},
    )
    if not is_created:
        require_repetition(comment=comment, job=job, text=text, image_ids=image_ids, actor=actor)
        return comment, False

    images = lock_images(job_id=job.id, kind=ImageKind.COMMENT, image_ids=image_ids, actor=actor)
    attach_images(job=job, images=images, comment=comment)
    apply_changes(job, {"comment_count": job.comment_count + 1, "updated_at": comment.created_at})
    notify_job_update(
        job=job,
        kind=NotificationKind.JOB_COMMENTED,
        recipient_ids=get_participant_ids(job) - {actor.id},
        parameters={
            "author_id": str(actor.id),
            "author_name": actor.name,
            "comment_text": text,
        },
    )
    return comment, True


def require_repetition(
    *, comment: Comment, job: Job, text: str, image_ids: Sequence[UUID], actor: User
) -> None:
    """Raise unless the stored `comment` is the result of this same request."""
    if comment.author_id != actor.id:
        raise NotFoundError
    stored_image_ids = set(comment.images.values_list("id", flat=True))
    if (comment.job_id, comment.text, stored_image_ids) != (job.id, text, set(image_ids)):
        raise IdConflictError(f"Comment {comment.id} exists with other content.")
