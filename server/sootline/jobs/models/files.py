import uuid

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from sootline.jobs.models.choices import ImageKind, ReportSource
from sootline.jobs.models.comment import Comment
from sootline.jobs.models.filter import Filter, QcRound
from sootline.jobs.models.history import StageEvent
from sootline.jobs.models.job import Job


class JobImage(models.Model):
    """An image of a job. All but an after image are held, jobless, until a request names them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    job = models.ForeignKey(Job, null=True, on_delete=models.CASCADE, related_name="images")
    held_for_job_id = models.UUIDField(null=True)
    qc_round = models.ForeignKey(
        QcRound, null=True, on_delete=models.CASCADE, related_name="images"
    )
    # The filter that an intake image shows. An after image has its filter through `qc_round`.
    filter = models.ForeignKey(
        Filter, null=True, on_delete=models.SET_NULL, related_name="intake_images"
    )
    # The event that a dispute or receipt image documents.
    event = models.ForeignKey(
        StageEvent, null=True, on_delete=models.CASCADE, related_name="images"
    )
    comment = models.ForeignKey(Comment, null=True, on_delete=models.CASCADE, related_name="images")
    kind = models.CharField(max_length=10, choices=ImageKind)
    position = models.PositiveSmallIntegerField(default=0)
    file = models.FileField(upload_to="images/%Y/%m")
    thumbnail = models.FileField(upload_to="thumbnails/%Y/%m")
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    # SHA-256 of the upload, which tells a repeated request from a reused id.
    upload_digest = models.CharField(max_length=64)
    uploaded_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+"
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (
            models.Index(
                name="job_image_held",
                fields=["uploaded_by", "created_at"],
                condition=Q(job__isnull=True),
            ),
        )
        constraints = (
            models.CheckConstraint(
                name="job_image_held_or_attached",
                condition=Q(job__isnull=True, held_for_job_id__isnull=False)
                | Q(job__isnull=False, held_for_job_id__isnull=True),
            ),
            models.CheckConstraint(
                name="job_image_round_matches_kind",
                condition=(~Q(kind=ImageKind.AFTER) & Q(qc_round__isnull=True))
                | Q(kind=ImageKind.AFTER, qc_round__isnull=False, job__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return f"{self.kind} image {self.id}"


class Report(models.Model):
    """One revision of a job's PDF. The OEM sees it from `released_at`, which Delivery sets."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    job = models.ForeignKey(Job, on_delete=models.CASCADE, related_name="reports", db_index=False)
    revision = models.PositiveSmallIntegerField()
    file = models.FileField(upload_to="reports/%Y/%m")
    source = models.CharField(max_length=10, choices=ReportSource, default=ReportSource.UPLOADED)
    size_bytes = models.PositiveIntegerField()
    is_outdated = models.BooleanField(default=False)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+"
    )
    created_at = models.DateTimeField(default=timezone.now)
    released_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="report_revision_unique", fields=["job", "revision"]),
            models.UniqueConstraint(
                name="report_one_current_per_job", fields=["job"], condition=Q(is_outdated=False)
            ),
        )

    def __str__(self) -> str:
        return f"Report revision {self.revision} of job {self.job_id}"
