from django.contrib.postgres.fields import ArrayField
from django.db import models

from sootline.accounts.models import Session, User
from sootline.core.models import BaseModel


class NotificationKind(models.TextChoices):
    JOB_APPROVED = "job_approved"
    JOB_REJECTED = "job_rejected"
    JOB_RESUBMITTED = "job_resubmitted"
    JOB_CENTRE_SELECTED = "job_centre_selected"
    JOB_TRANSFERRED = "job_transferred"
    JOB_RETURNED = "job_returned"
    JOB_ACCEPTED = "job_accepted"
    JOB_LOGISTICS = "job_logistics"
    JOB_PROCESSING = "job_processing"
    JOB_QUALITY_CHECK = "job_quality_check"
    JOB_REWORK = "job_rework"
    JOB_DELIVERY = "job_delivery"
    JOB_DELIVERY_WITH_FAILURE = "job_delivery_with_failure"
    JOB_DELIVERED = "job_delivered"
    JOB_DISPUTED = "job_disputed"
    JOB_DISPUTE_DECLINED = "job_dispute_declined"
    JOB_CLOSED = "job_closed"
    JOB_CANCELLED = "job_cancelled"
    JOB_COMMENTED = "job_commented"
    JOB_PROMISED_DATE_CHANGED = "job_promised_date_changed"
    APPROVAL_REMINDER = "approval_reminder"
    ACCEPTANCE_REMINDER = "acceptance_reminder"
    OVERDUE_REMINDER = "overdue_reminder"
    CLOSURE_REMINDER = "closure_reminder"
    ORGANISATION_APPROVED = "organisation_approved"
    ORGANISATION_REJECTED = "organisation_rejected"


class Notification(BaseModel):
    """One update for one user. Clients build its text from `kind` and `parameters`.

    The row is also the push outbox entry: `push_due_at` is null once no attempt remains.
    """

    recipient = models.ForeignKey(
        User,
        on_delete=models.CASCADE,
        related_name="notifications",
        db_index=False,
    )
    kind = models.CharField(max_length=40, choices=NotificationKind.choices)
    # Not a foreign key, because the models of `jobs` are above this app in the import order.
    job_id = models.UUIDField(null=True, blank=True)
    parameters = models.JSONField(default=dict)
    read_at = models.DateTimeField(null=True, blank=True)

    push_due_at = models.DateTimeField(null=True, blank=True)
    push_attempt_count = models.PositiveSmallIntegerField(default=0)
    pushed_device_ids = ArrayField(models.UUIDField(), default=list, blank=True)

    class Meta:
        indexes = (
            models.Index(fields=["recipient", "-created_at"], name="notification_by_recipient"),
            models.Index(
                fields=["recipient", "-created_at"],
                condition=models.Q(read_at__isnull=True),
                name="notification_unread",
            ),
            models.Index(
                fields=["recipient", "job_id"],
                condition=models.Q(read_at__isnull=True),
                name="notification_unread_by_job",
            ),
            models.Index(
                fields=["recipient", "-created_at"],
                condition=models.Q(read_at__isnull=True, kind=NotificationKind.JOB_COMMENTED),
                name="notification_unread_comment",
            ),
            models.Index(
                fields=["push_due_at"],
                condition=models.Q(push_due_at__isnull=False),
                name="notification_push_due",
            ),
        )

    def __str__(self) -> str:
        return f"{self.kind} for {self.recipient_id}"


class NotificationPreferences(models.Model):
    """The push categories that a user receives. Notifications are listed whatever these are."""

    user = models.OneToOneField(
        User,
        on_delete=models.CASCADE,
        primary_key=True,
        related_name="notification_preferences",
    )
    is_action_push_enabled = models.BooleanField(
        default=True, help_text="Comments, reminders, and jobs that wait for this user's side."
    )
    is_progress_push_enabled = models.BooleanField(
        default=True, help_text="Every other change to a job."
    )
    is_account_push_enabled = models.BooleanField(
        default=True, help_text="Approval or rejection of the user's organisation."
    )

    def __str__(self) -> str:
        return f"Notification preferences of {self.user_id}"


class PushPlatform(models.TextChoices):
    ANDROID = "android"
    IOS = "ios"


class Language(models.TextChoices):
    ENGLISH = "en"
    HINDI = "hi"


class PushDevice(BaseModel):
    """A phone's push token. It is deleted with its session, so a revocation also ends pushes.

    The phone generates `id` and no route returns it to anyone else, so it is the credential that
    unregisters the device after the phone has discarded its tokens.
    """

    session = models.OneToOneField(Session, on_delete=models.CASCADE, related_name="push_device")
    platform = models.CharField(max_length=10, choices=PushPlatform.choices)
    token = models.CharField(max_length=1024, unique=True)
    language = models.CharField(max_length=8, choices=Language.choices, db_default="en")

    def __str__(self) -> str:
        return f"{self.platform} device of session {self.session_id}"
