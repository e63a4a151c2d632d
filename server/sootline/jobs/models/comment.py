from django.conf import settings
from django.db import models

from sootline.core.models import BaseModel
from sootline.jobs.models.job import Job


class Comment(BaseModel):
    """A message to everyone who sees the job. The client generates `id`."""

    job = models.ForeignKey(Job, on_delete=models.CASCADE, related_name="comments", db_index=False)
    author = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+")
    # Blank in a comment that has only images.
    text = models.TextField(blank=True)
    # Denormalised, so that a page without images skips their query.
    image_count = models.PositiveSmallIntegerField()

    class Meta:
        indexes = (models.Index(name="comment_job_created", fields=["job", "created_at"]),)
        constraints = (
            models.CheckConstraint(
                name="comment_has_content", condition=~models.Q(text="", image_count=0)
            ),
        )

    def __str__(self) -> str:
        return f"Comment {self.id} on job {self.job_id}"
