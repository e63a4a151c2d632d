import uuid

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from sootline.jobs.models.choices import JobAction, JobStatus
from sootline.jobs.models.job import Job

ACTIONS_WITH_REASON = (
    JobAction.REJECT,
    JobAction.TRANSFER,
    JobAction.REWORK,
    JobAction.DISPUTE,
    JobAction.DECLINE_DISPUTE,
    JobAction.CANCEL,
)


class StageEvent(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    job = models.ForeignKey(Job, on_delete=models.CASCADE, related_name="events", db_index=False)
    # 1 for the submission. Orders a job's events even when their timestamps are equal.
    sequence = models.PositiveIntegerField()
    action = models.CharField(max_length=20, choices=JobAction)
    from_status = models.CharField(max_length=20, choices=JobStatus, null=True)  # noqa: DJ001
    to_status = models.CharField(max_length=20, choices=JobStatus)
    actor = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+")
    note = models.TextField(blank=True)
    # The filters that a rework or a dispute names.
    filter_ids = ArrayField(models.UUIDField(), default=list)
    # The fields of `shipments.EMPTY_SHIPMENT`. They are displayed and never queried.
    shipment = models.JSONField(null=True)
    shipment_corrected_at = models.DateTimeField(null=True)
    # The length of the visit to `from_status` that this event ends.
    stage_duration = models.DurationField(null=True)
    occurred_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="stage_event_sequence_unique", fields=["job", "sequence"]),
            models.CheckConstraint(
                name="stage_event_to_status_valid", condition=Q(to_status__in=JobStatus.values)
            ),
            models.CheckConstraint(
                name="stage_event_has_reason",
                condition=~Q(action__in=ACTIONS_WITH_REASON, note=""),
            ),
            models.CheckConstraint(
                name="stage_event_ends_a_stage",
                condition=Q(action=JobAction.SUBMIT, from_status__isnull=True)
                | Q(from_status__isnull=False, stage_duration__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return f"{self.from_status} to {self.to_status}"


class Transfer(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    job = models.ForeignKey(Job, on_delete=models.CASCADE, related_name="transfers")
    event = models.OneToOneField(StageEvent, on_delete=models.CASCADE, related_name="transfer")
    from_centre = models.ForeignKey("centres.Centre", on_delete=models.PROTECT, related_name="+")
    to_centre = models.ForeignKey("centres.Centre", on_delete=models.PROTECT, related_name="+")
    reason = models.TextField()
    occurred_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="transfer_centres_differ", condition=~Q(from_centre=F("to_centre"))
            ),
            models.CheckConstraint(name="transfer_has_reason", condition=~Q(reason="")),
        )

    def __str__(self) -> str:
        return f"Transfer of job {self.job_id}"


class PromisedDateChange(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    job = models.ForeignKey(Job, on_delete=models.CASCADE, related_name="promised_date_changes")
    previous_date = models.DateField(null=True)
    promised_date = models.DateField()
    reason = models.TextField(blank=True)
    actor = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+")
    occurred_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="promised_date_change_has_reason",
                condition=Q(previous_date__isnull=True) | ~Q(reason=""),
            ),
        )

    def __str__(self) -> str:
        return f"{self.previous_date} to {self.promised_date}"
