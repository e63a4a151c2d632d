import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="NotificationPreferences",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="notification_preferences",
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "is_action_push_enabled",
                    models.BooleanField(
                        default=True,
                        help_text="Comments, reminders, and jobs that wait for this user's side.",
                    ),
                ),
                (
                    "is_progress_push_enabled",
                    models.BooleanField(default=True, help_text="Every other change to a job."),
                ),
                (
                    "is_account_push_enabled",
                    models.BooleanField(
                        default=True, help_text="Approval or rejection of the user's organisation."
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="PushDevice",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "platform",
                    models.CharField(
                        choices=[("android", "Android"), ("ios", "Ios")], max_length=10
                    ),
                ),
                ("token", models.CharField(max_length=1024, unique=True)),
                (
                    "language",
                    models.CharField(
                        choices=[("en", "English"), ("hi", "Hindi")], db_default="en", max_length=8
                    ),
                ),
                (
                    "session",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="push_device",
                        to="accounts.session",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="Notification",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("job_approved", "Job Approved"),
                            ("job_rejected", "Job Rejected"),
                            ("job_resubmitted", "Job Resubmitted"),
                            ("job_centre_selected", "Job Centre Selected"),
                            ("job_transferred", "Job Transferred"),
                            ("job_returned", "Job Returned"),
                            ("job_accepted", "Job Accepted"),
                            ("job_logistics", "Job Logistics"),
                            ("job_processing", "Job Processing"),
                            ("job_quality_check", "Job Quality Check"),
                            ("job_rework", "Job Rework"),
                            ("job_delivery", "Job Delivery"),
                            ("job_delivery_with_failure", "Job Delivery With Failure"),
                            ("job_delivered", "Job Delivered"),
                            ("job_disputed", "Job Disputed"),
                            ("job_dispute_declined", "Job Dispute Declined"),
                            ("job_closed", "Job Closed"),
                            ("job_cancelled", "Job Cancelled"),
                            ("job_commented", "Job Commented"),
                            ("job_promised_date_changed", "Job Promised Date Changed"),
                            ("approval_reminder", "Approval Reminder"),
                            ("acceptance_reminder", "Acceptance Reminder"),
                            ("overdue_reminder", "Overdue Reminder"),
                            ("closure_reminder", "Closure Reminder"),
                            ("organisation_approved", "Organisation Approved"),
                            ("organisation_rejected", "Organisation Rejected"),
                        ],
                        max_length=40,
                    ),
                ),
                ("job_id", models.UUIDField(blank=True, null=True)),
                ("parameters", models.JSONField(default=dict)),
                ("read_at", models.DateTimeField(blank=True, null=True)),
                ("push_due_at", models.DateTimeField(blank=True, null=True)),
                ("push_attempt_count", models.PositiveSmallIntegerField(default=0)),
                (
                    "pushed_device_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), blank=True, default=list, size=None
                    ),
                ),
                (
                    "recipient",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="notifications",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["recipient", "-created_at"], name="notification_by_recipient"
                    ),
                    models.Index(
                        condition=models.Q(("read_at__isnull", True)),
                        fields=["recipient", "-created_at"],
                        name="notification_unread",
                    ),
                    models.Index(
                        condition=models.Q(("read_at__isnull", True)),
                        fields=["recipient", "job_id"],
                        name="notification_unread_by_job",
                    ),
                    models.Index(
                        condition=models.Q(("kind", "job_commented"), ("read_at__isnull", True)),
                        fields=["recipient", "-created_at"],
                        name="notification_unread_comment",
                    ),
                    models.Index(
                        condition=models.Q(("push_due_at__isnull", False)),
                        fields=["push_due_at"],
                        name="notification_push_due",
                    ),
                ],
            },
        ),
    ]
