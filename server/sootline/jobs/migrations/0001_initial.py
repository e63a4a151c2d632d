import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("centres", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        TrigramExtension(),
        migrations.CreateModel(
            name="CentrePerformance",
            fields=[
                (
                    "centre",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="performance",
                        serialize=False,
                        to="centres.centre",
                    ),
                ),
                ("usual_turnaround_days", models.PositiveIntegerField()),
                ("pass_rate_percent", models.FloatField()),
            ],
        ),
        migrations.CreateModel(
            name="TicketCounter",
            fields=[
                ("year", models.PositiveSmallIntegerField(primary_key=True, serialize=False)),
                ("last_number", models.PositiveIntegerField(default=0)),
            ],
        ),
        migrations.CreateModel(
            name="Job",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("ticket_number", models.CharField(max_length=20, unique=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("Submitted", "Submitted"),
                            ("Approved", "Approved"),
                            ("Rejected", "Rejected"),
                            ("CentreSelected", "Centre Selected"),
                            ("Accepted", "Accepted"),
                            ("Logistics", "Logistics"),
                            ("Processing", "Processing"),
                            ("QualityCheck", "Quality Check"),
                            ("Delivery", "Delivery"),
                            ("Delivered", "Delivered"),
                            ("Disputed", "Disputed"),
                            ("Closed", "Closed"),
                            ("Cancelled", "Cancelled"),
                        ],
                        default="Submitted",
                        max_length=20,
                    ),
                ),
                ("version", models.PositiveIntegerField(default=1)),
                ("organisation_name", models.TextField()),
                ("organisation_gstin", models.CharField(max_length=15)),
                ("organisation_address", models.TextField()),
                ("vehicle_registration", models.CharField(max_length=40)),
                ("vehicle_key", models.TextField()),
                ("make", models.CharField(max_length=60)),
                ("model", models.CharField(max_length=60)),
                ("year", models.PositiveSmallIntegerField()),
                ("odometer_km", models.PositiveIntegerField()),
                ("engine_hours", models.PositiveIntegerField(null=True)),
                ("notes", models.TextField(blank=True)),
                ("is_vehicle_off_road", models.BooleanField(default=False)),
                ("pickup_address", models.TextField(blank=True)),
                ("pickup_contact_name", models.TextField(blank=True)),
                ("pickup_contact_phone", models.CharField(blank=True, max_length=16)),
                ("pickup_city_id", models.PositiveIntegerField(null=True)),
                ("promised_date", models.DateField(null=True)),
                ("is_stage_reminder_sent", models.BooleanField(default=False)),
                ("is_overdue_reminder_sent", models.BooleanField(default=False)),
                ("event_count", models.PositiveIntegerField(default=1)),
                ("filter_count", models.PositiveSmallIntegerField()),
                ("pending_qc_count", models.PositiveSmallIntegerField()),
                ("comment_count", models.PositiveIntegerField(default=0)),
                ("has_promised_date_changes", models.BooleanField(default=False)),
                ("search_key", models.TextField()),
                ("company_search_key", models.TextField()),
                ("submission_digest", models.CharField(max_length=64)),
                ("content_digest", models.CharField(blank=True, max_length=64)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("updated_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("status_changed_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("accepted_at", models.DateTimeField(null=True)),
                ("first_delivered_at", models.DateTimeField(null=True)),
                ("closed_at", models.DateTimeField(null=True)),
                (
                    "centre",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="jobs",
                        to="centres.centre",
                    ),
                ),
                (
                    "created_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="created_jobs",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="jobs",
                        to="accounts.organisation",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Filter",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("position", models.PositiveSmallIntegerField()),
                ("serial", models.CharField(max_length=30)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("DPF", "DPF"),
                            ("DOC", "DOC"),
                            ("DOC_DPF", "DOC and DPF"),
                            ("SCR", "SCR"),
                            ("OTHER", "Other"),
                        ],
                        max_length=10,
                    ),
                ),
                ("round_count", models.PositiveSmallIntegerField(default=1)),
                ("version", models.PositiveIntegerField(default=1)),
                (
                    "job",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="filters",
                        to="jobs.job",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Comment",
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
                ("text", models.TextField(blank=True)),
                ("image_count", models.PositiveSmallIntegerField()),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="comments",
                        to="jobs.job",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="JobImage",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("held_for_job_id", models.UUIDField(null=True)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("intake", "Intake"),
                            ("after", "After"),
                            ("dispute", "Dispute"),
                            ("receipt", "Receipt"),
                            ("comment", "Comment"),
                        ],
                        max_length=10,
                    ),
                ),
                ("position", models.PositiveSmallIntegerField(default=0)),
                ("file", models.FileField(upload_to="images/%Y/%m")),
                ("thumbnail", models.FileField(upload_to="thumbnails/%Y/%m")),
                ("width", models.PositiveSmallIntegerField()),
                ("height", models.PositiveSmallIntegerField()),
                ("upload_digest", models.CharField(max_length=64)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "comment",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="images",
                        to="jobs.comment",
                    ),
                ),
                (
                    "filter",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="intake_images",
                        to="jobs.filter",
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="images",
                        to="jobs.job",
                    ),
                ),
                (
                    "uploaded_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="job",
            name="cover_image",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT, related_name="+", to="jobs.jobimage"
            ),
        ),
        migrations.CreateModel(
            name="PromisedDateChange",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("previous_date", models.DateField(null=True)),
                ("promised_date", models.DateField()),
                ("reason", models.TextField(blank=True)),
                ("occurred_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "actor",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="promised_date_changes",
                        to="jobs.job",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="QcRound",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("number", models.PositiveSmallIntegerField(default=1)),
                (
                    "back_pressure_before_kpa",
                    models.DecimalField(decimal_places=3, max_digits=7, null=True),
                ),
                (
                    "back_pressure_after_kpa",
                    models.DecimalField(decimal_places=3, max_digits=7, null=True),
                ),
                (
                    "weight_before_kg",
                    models.DecimalField(decimal_places=3, max_digits=7, null=True),
                ),
                ("weight_after_kg", models.DecimalField(decimal_places=3, max_digits=7, null=True)),
                (
                    "cleaning_method",
                    models.CharField(
                        choices=[
                            ("pneumatic", "Pneumatic"),
                            ("thermal", "Thermal"),
                            ("aqueous", "Aqueous"),
                            ("ultrasonic", "Ultrasonic"),
                        ],
                        max_length=10,
                        null=True,
                    ),
                ),
                ("qc_pass", models.BooleanField(null=True)),
                (
                    "failure_reason",
                    models.CharField(
                        choices=[
                            ("cracked", "Cracked"),
                            ("melted", "Melted"),
                            ("soot_bypass", "Soot Bypass"),
                            ("oil_or_coolant", "Oil Or Coolant"),
                            ("loose_core", "Loose Core"),
                            ("housing_damage", "Housing Damage"),
                            ("still_restricted", "Still Restricted"),
                            ("other", "Other"),
                        ],
                        max_length=20,
                        null=True,
                    ),
                ),
                ("failure_note", models.TextField(blank=True)),
                ("is_not_cleaned", models.BooleanField(default=False)),
                ("checked_at", models.DateTimeField(null=True)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("finished_at", models.DateTimeField(null=True)),
                ("released_at", models.DateTimeField(null=True)),
                (
                    "checked_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "filter",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="rounds",
                        to="jobs.filter",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="jobimage",
            name="qc_round",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="images",
                to="jobs.qcround",
            ),
        ),
        migrations.CreateModel(
            name="Report",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("revision", models.PositiveSmallIntegerField()),
                ("file", models.FileField(upload_to="reports/%Y/%m")),
                (
                    "source",
                    models.CharField(
                        choices=[("uploaded", "Uploaded"), ("generated", "Generated")],
                        default="uploaded",
                        max_length=10,
                    ),
                ),
                ("size_bytes", models.PositiveIntegerField()),
                ("is_outdated", models.BooleanField(default=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("released_at", models.DateTimeField(null=True)),
                (
                    "created_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="reports",
                        to="jobs.job",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="StageEvent",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("sequence", models.PositiveIntegerField()),
                (
                    "action",
                    models.CharField(
                        choices=[
                            ("submit", "Submit"),
                            ("approve", "Approve"),
                            ("reject", "Reject"),
                            ("resubmit", "Resubmit"),
                            ("select_centre", "Select Centre"),
                            ("accept", "Accept"),
                            ("transfer", "Transfer"),
                            ("deactivate_centre", "Deactivate Centre"),
                            ("advance", "Advance"),
                            ("rework", "Rework"),
                            ("close", "Close"),
                            ("dispute", "Dispute"),
                            ("decline_dispute", "Decline Dispute"),
                            ("cancel", "Cancel"),
                        ],
                        max_length=20,
                    ),
                ),
                (
                    "from_status",
                    models.CharField(
                        choices=[
                            ("Submitted", "Submitted"),
                            ("Approved", "Approved"),
                            ("Rejected", "Rejected"),
                            ("CentreSelected", "Centre Selected"),
                            ("Accepted", "Accepted"),
                            ("Logistics", "Logistics"),
                            ("Processing", "Processing"),
                            ("QualityCheck", "Quality Check"),
                            ("Delivery", "Delivery"),
                            ("Delivered", "Delivered"),
                            ("Disputed", "Disputed"),
                            ("Closed", "Closed"),
                            ("Cancelled", "Cancelled"),
                        ],
                        max_length=20,
                        null=True,
                    ),
                ),
                (
                    "to_status",
                    models.CharField(
                        choices=[
                            ("Submitted", "Submitted"),
                            ("Approved", "Approved"),
                            ("Rejected", "Rejected"),
                            ("CentreSelected", "Centre Selected"),
                            ("Accepted", "Accepted"),
                            ("Logistics", "Logistics"),
                            ("Processing", "Processing"),
                            ("QualityCheck", "Quality Check"),
                            ("Delivery", "Delivery"),
                            ("Delivered", "Delivered"),
                            ("Disputed", "Disputed"),
                            ("Closed", "Closed"),
                            ("Cancelled", "Cancelled"),
                        ],
                        max_length=20,
                    ),
                ),
                ("note", models.TextField(blank=True)),
                (
                    "filter_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                ("shipment", models.JSONField(null=True)),
                ("shipment_corrected_at", models.DateTimeField(null=True)),
                ("stage_duration", models.DurationField(null=True)),
                ("occurred_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "actor",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="events",
                        to="jobs.job",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="jobimage",
            name="event",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="images",
                to="jobs.stageevent",
            ),
        ),
        migrations.CreateModel(
            name="Transfer",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("reason", models.TextField()),
                ("occurred_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "event",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="transfer",
                        to="jobs.stageevent",
                    ),
                ),
                (
                    "from_centre",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="centres.centre",
                    ),
                ),
                (
                    "job",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="transfers",
                        to="jobs.job",
                    ),
                ),
                (
                    "to_centre",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="centres.centre",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="filter",
            index=models.Index(fields=["serial"], name="filter_serial"),
        ),
        migrations.AddConstraint(
            model_name="filter",
            constraint=models.UniqueConstraint(
                fields=("job", "serial"), name="filter_serial_unique_in_job"
            ),
        ),
        migrations.AddConstraint(
            model_name="filter",
            constraint=models.CheckConstraint(
                condition=models.Q(("serial__regex", "^[A-Z0-9-]{4,30}$")),
                name="filter_serial_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="filter",
            constraint=models.CheckConstraint(
                condition=models.Q(("type__in", ["DPF", "DOC", "DOC_DPF", "SCR", "OTHER"])),
                name="filter_type_valid",
            ),
        ),
        migrations.AddIndex(
            model_name="comment",
            index=models.Index(fields=["job", "created_at"], name="comment_job_created"),
        ),
        migrations.AddConstraint(
            model_name="comment",
            constraint=models.CheckConstraint(
                condition=models.Q(("image_count", 0), ("text", ""), _negated=True),
                name="comment_has_content",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(fields=["created_at"], name="job_created"),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(fields=["status", "created_at"], name="job_status_created"),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["organisation", "created_at"], name="job_organisation_created"
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(fields=["centre", "created_at"], name="job_centre_created"),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                fields=["organisation", "vehicle_key", "created_at"], name="job_vehicle_created"
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(("status__in", ("Rejected", "Cancelled")), _negated=True),
                fields=["organisation", "created_at"],
                include=(
                    "id",
                    "vehicle_key",
                    "vehicle_registration",
                    "make",
                    "model",
                    "year",
                    "odometer_km",
                    "engine_hours",
                ),
                name="job_vehicle_list",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(
                    (
                        "status__in",
                        (
                            "Submitted",
                            "Approved",
                            "CentreSelected",
                            "Accepted",
                            "Logistics",
                            "Processing",
                            "QualityCheck",
                            "Delivery",
                            "Delivered",
                            "Disputed",
                        ),
                    )
                ),
                fields=["created_at"],
                name="job_open",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(
                    (
                        "status__in",
                        (
                            "Submitted",
                            "Approved",
                            "CentreSelected",
                            "Accepted",
                            "Logistics",
                            "Processing",
                            "QualityCheck",
                            "Delivery",
                            "Delivered",
                            "Disputed",
                        ),
                    )
                ),
                fields=["organisation", "created_at"],
                include=("status",),
                name="job_organisation_open",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=models.Index(
                condition=models.Q(
                    (
                        "status__in",
                        (
                            "Submitted",
                            "Approved",
                            "CentreSelected",
                            "Accepted",
                            "Logistics",
                            "Processing",
                            "QualityCheck",
                            "Delivery",
                            "Delivered",
                            "Disputed",
                        ),
                    )
                ),
                fields=["centre", "created_at"],
                include=("status",),
                name="job_centre_open",
            ),
        ),
        migrations.AddIndex(
            model_name="job",
            index=django.contrib.postgres.indexes.GinIndex(
                fastupdate=False,
                fields=["search_key", "company_search_key", "vehicle_key"],
                name="job_search_trigram",
                opclasses=["gin_trgm_ops", "gin_trgm_ops", "gin_trgm_ops"],
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "status__in",
                        [
                            "Submitted",
                            "Approved",
                            "Rejected",
                            "CentreSelected",
                            "Accepted",
                            "Logistics",
                            "Processing",
                            "QualityCheck",
                            "Delivery",
                            "Delivered",
                            "Disputed",
                            "Closed",
                            "Cancelled",
                        ],
                    )
                ),
                name="job_status_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("status", "Cancelled"),
                    models.Q(
                        ("centre__isnull", True),
                        ("status__in", ("Submitted", "Approved", "Rejected")),
                    ),
                    models.Q(
                        models.Q(
                            ("status__in", ("Submitted", "Approved", "Rejected")), _negated=True
                        ),
                        ("centre__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="job_centre_matches_status",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("closed_at__isnull", False), ("status", "Closed")),
                    models.Q(
                        models.Q(("status", "Closed"), _negated=True), ("closed_at__isnull", True)
                    ),
                    _connector="OR",
                ),
                name="job_closed_at_matches_status",
            ),
        ),
        migrations.AddConstraint(
            model_name="job",
            constraint=models.CheckConstraint(
                condition=models.Q(("filter_count__range", (1, 10))),
                name="job_filter_count_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="promiseddatechange",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("previous_date__isnull", True),
                    models.Q(("reason", ""), _negated=True),
                    _connector="OR",
                ),
                name="promised_date_change_has_reason",
            ),
        ),
        migrations.AddConstraint(
            model_name="qcround",
            constraint=models.UniqueConstraint(
                fields=("filter", "number"), name="qc_round_number_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="qcround",
            constraint=models.UniqueConstraint(
                condition=models.Q(("finished_at__isnull", True)),
                fields=("filter",),
                name="qc_round_one_open_per_filter",
            ),
        ),
        migrations.AddConstraint(
            model_name="qcround",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("back_pressure_before_kpa__gt", 0),
                    ("back_pressure_after_kpa__gt", 0),
                    ("weight_before_kg__gt", 0),
                    ("weight_after_kg__gt", 0),
                ),
                name="qc_round_measurements_positive",
            ),
        ),
        migrations.AddConstraint(
            model_name="qcround",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        ("failure_reason__isnull", False),
                        ("qc_pass", False),
                        ("qc_pass__isnull", False),
                    ),
                    models.Q(
                        models.Q(("qc_pass", False), _negated=True),
                        ("failure_reason__isnull", True),
                    ),
                    _connector="OR",
                ),
                name="qc_round_failure_has_reason",
            ),
        ),
        migrations.AddConstraint(
            model_name="qcround",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("is_not_cleaned", False),
                    models.Q(
                        ("back_pressure_after_kpa", models.F("back_pressure_before_kpa")),
                        ("weight_after_kg", models.F("weight_before_kg")),
                        ("failure_reason__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="qc_round_not_cleaned_is_unchanged_failure",
            ),
        ),
        migrations.AddConstraint(
            model_name="qcround",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("released_at__isnull", True),
                    models.Q(
                        ("back_pressure_before_kpa__isnull", False),
                        ("back_pressure_after_kpa__isnull", False),
                        ("weight_before_kg__isnull", False),
                        ("weight_after_kg__isnull", False),
                        ("finished_at__isnull", False),
                        ("qc_pass__isnull", False),
                    ),
                    _connector="OR",
                ),
                name="qc_round_released_is_complete",
            ),
        ),
        migrations.AddConstraint(
            model_name="report",
            constraint=models.UniqueConstraint(
                fields=("job", "revision"), name="report_revision_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="report",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_outdated", False)),
                fields=("job",),
                name="report_one_current_per_job",
            ),
        ),
        migrations.AddConstraint(
            model_name="stageevent",
            constraint=models.UniqueConstraint(
                fields=("job", "sequence"), name="stage_event_sequence_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="stageevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "to_status__in",
                        [
                            "Submitted",
                            "Approved",
                            "Rejected",
                            "CentreSelected",
                            "Accepted",
                            "Logistics",
                            "Processing",
                            "QualityCheck",
                            "Delivery",
                            "Delivered",
                            "Disputed",
                            "Closed",
                            "Cancelled",
                        ],
                    )
                ),
                name="stage_event_to_status_valid",
            ),
        ),
        migrations.AddConstraint(
            model_name="stageevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "action__in",
                        ("reject", "transfer", "rework", "dispute", "decline_dispute", "cancel"),
                    ),
                    ("note", ""),
                    _negated=True,
                ),
                name="stage_event_has_reason",
            ),
        ),
        migrations.AddConstraint(
            model_name="stageevent",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("action", "submit"), ("from_status__isnull", True)),
                    models.Q(("from_status__isnull", False), ("stage_duration__isnull", False)),
                    _connector="OR",
                ),
                name="stage_event_ends_a_stage",
            ),
        ),
        migrations.AddIndex(
            model_name="jobimage",
            index=models.Index(
                condition=models.Q(("job__isnull", True)),
                fields=["uploaded_by", "created_at"],
                name="job_image_held",
            ),
        ),
        migrations.AddConstraint(
            model_name="jobimage",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("held_for_job_id__isnull", False), ("job__isnull", True)),
                    models.Q(("held_for_job_id__isnull", True), ("job__isnull", False)),
                    _connector="OR",
                ),
                name="job_image_held_or_attached",
            ),
        ),
        migrations.AddConstraint(
            model_name="jobimage",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        models.Q(("kind", "after"), _negated=True), ("qc_round__isnull", True)
                    ),
                    models.Q(
                        ("job__isnull", False), ("kind", "after"), ("qc_round__isnull", False)
                    ),
                    _connector="OR",
                ),
                name="job_image_round_matches_kind",
            ),
        ),
        migrations.AddConstraint(
            model_name="transfer",
            constraint=models.CheckConstraint(
                condition=models.Q(("from_centre", models.F("to_centre")), _negated=True),
                name="transfer_centres_differ",
            ),
        ),
        migrations.AddConstraint(
            model_name="transfer",
            constraint=models.CheckConstraint(
                condition=models.Q(("reason", ""), _negated=True), name="transfer_has_reason"
            ),
        ),
    ]
