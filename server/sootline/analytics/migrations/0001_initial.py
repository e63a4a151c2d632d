import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("centres", "0001_initial"),
        ("jobs", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="CleaningInterval",
            fields=[
                (
                    "organisation",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="cleaning_interval",
                        serialize=False,
                        to="accounts.organisation",
                    ),
                ),
                ("interval_km", models.PositiveIntegerField(null=True)),
                ("interval_hours", models.PositiveIntegerField(null=True)),
            ],
        ),
        migrations.CreateModel(
            name="ExportProgress",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                ("export_id", models.BigIntegerField()),
                ("written_row_count", models.PositiveIntegerField()),
            ],
        ),
        migrations.CreateModel(
            name="StaleJob",
            fields=[
                (
                    "job",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="jobs.job",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="JobFigures",
            fields=[
                (
                    "job",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="jobs.job",
                    ),
                ),
                ("first_delivered_at", models.DateTimeField(db_index=True)),
                ("turnaround_days", models.FloatField()),
                ("submitted_days", models.FloatField()),
                ("approved_days", models.FloatField()),
                ("centre_selected_days", models.FloatField()),
                ("accepted_days", models.FloatField()),
                ("logistics_days", models.FloatField()),
                ("processing_days", models.FloatField()),
                ("quality_check_days", models.FloatField()),
                ("delivery_days", models.FloatField()),
                ("delivered_days", models.FloatField(null=True)),
                ("disputed_days", models.FloatField(null=True)),
                ("reduction_percent_sum", models.FloatField()),
                ("cleaned_count", models.PositiveSmallIntegerField()),
                ("filter_count", models.PositiveSmallIntegerField()),
                ("passed_count", models.PositiveSmallIntegerField()),
                ("first_round_passed_count", models.PositiveSmallIntegerField()),
                ("dispute_count", models.PositiveSmallIntegerField()),
                (
                    "failure_reasons",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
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
                        ),
                        size=None,
                    ),
                ),
                ("make", models.TextField()),
                ("model", models.TextField()),
                (
                    "centre",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="centres.centre",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="FilterSummary",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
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
                ("organisation_name", models.TextField()),
                ("vehicle_registration", models.TextField()),
                ("search_key", models.TextField()),
                ("cleaning_count", models.PositiveIntegerField()),
                ("last_delivered_at", models.DateTimeField()),
                ("qc_pass", models.BooleanField()),
                ("odometer_km", models.PositiveIntegerField()),
                ("engine_hours", models.PositiveIntegerField(null=True)),
                (
                    "unit",
                    models.CharField(
                        blank=True, choices=[("km", "Km"), ("hours", "Hours")], max_length=5
                    ),
                ),
                ("interval", models.PositiveIntegerField(null=True)),
                ("interval_count", models.PositiveSmallIntegerField(default=0)),
                ("due_date", models.DateField(null=True)),
                ("has_usage_rate", models.BooleanField(default=False)),
                (
                    "centre",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="centres.centre",
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        condition=models.Q(("centre__isnull", True)),
                        fields=["serial"],
                        name="filter_summary_serial",
                    ),
                    models.Index(
                        condition=models.Q(("centre__isnull", True), ("due_date__isnull", False)),
                        fields=["due_date"],
                        name="filter_summary_due",
                    ),
                    models.Index(
                        condition=models.Q(("centre__isnull", True), ("due_date__isnull", False)),
                        fields=["organisation", "due_date"],
                        name="filter_summary_org_due",
                    ),
                    models.Index(
                        condition=models.Q(("centre__isnull", False), ("due_date__isnull", False)),
                        fields=["centre", "due_date"],
                        name="filter_summary_centre_due",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        fastupdate=False,
                        fields=["search_key"],
                        name="filter_summary_search_trigram",
                        opclasses=["gin_trgm_ops"],
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("centre__isnull", True)),
                        fields=("organisation", "serial"),
                        name="filter_summary_unique_in_organisation",
                    ),
                    models.UniqueConstraint(
                        condition=models.Q(("centre__isnull", False)),
                        fields=("centre", "serial", "organisation"),
                        name="filter_summary_unique_in_centre",
                    ),
                ],
            },
        ),
    ]
