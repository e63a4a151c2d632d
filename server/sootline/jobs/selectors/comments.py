from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet
from django.http import Http404

from sootline.accounts.models import User
from sootline.jobs.image_urls import ImageUrlBuilder
from sootline.jobs.models import Comment, JobImage
from sootline.jobs.selectors.files import describe_image
from sootline.jobs.selectors.scope import get_visible_jobs


def list_comment_rows(*, job_id: UUID, actor: User) -> QuerySet[Comment, Any]:
    """Return the comments of a visible job, newest first."""
    if not get_visible_jobs(actor=actor).filter(id=job_id).exists():
        raise Http404
    return select_columns(Comment.objects.filter(job_id=job_id).order_by("-created_at"))


def get_comment_row(comment: Comment) -> dict[str, Any]:
    row: dict[str, Any] = select_columns(Comment.objects.all()).get(id=comment.id)
    return row


def select_columns(comments: QuerySet[Comment]) -> QuerySet[Comment, Any]:
    return comments.values(
        "id",
        "text",
        "author_id",
        "image_count",
        "created_at",
        author_name=F("author__name"),
        author_role=F("author__role"),
    )


def describe_comments(
    *, rows: list[dict[str, Any]], image_urls: ImageUrlBuilder
) -> list[dict[str, Any]]:
    """Replace `image_count` with the images in each row of `list_comment_rows`."""
    comments: dict[UUID | None, dict[str, Any]] = {row["id"]: row | {"images": []} for row in rows}
    ids_with_images = [row["id"] for row in comments.values() if row.pop("image_count")]
    if ids_with_images:
        for image in JobImage.objects.filter(comment_id__in=ids_with_images).order_by("position"):
            description = describe_image(image=image, qc_round=None, image_urls=image_urls)
            comments[image.comment_id]["images"].append(description)
    return list(comments.values())
