import uuid

import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Centre",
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
                ("name", models.CharField(max_length=120)),
                ("city", models.CharField(max_length=100)),
                ("address", models.CharField(blank=True, max_length=500)),
                ("phone", models.CharField(blank=True, max_length=16)),
                ("gstin", models.CharField(blank=True, max_length=15)),
                ("latitude", models.FloatField(blank=True, null=True)),
                ("longitude", models.FloatField(blank=True, null=True)),
                (
                    "capacity",
                    models.PositiveSmallIntegerField(
                        default=20, help_text="Number of open jobs at which the centre is busy."
                    ),
                ),
                ("is_active", models.BooleanField(default=True)),
                ("is_accepting_jobs", models.BooleanField(default=True)),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("capacity__gt", 0)), name="centre_capacity_positive"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("gstin", ""),
                            ("gstin__regex", "^[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][A-Z0-9]Z[A-Z0-9]$"),
                            _connector="OR",
                        ),
                        name="centre_gstin_format",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("latitude__isnull", True), ("longitude__isnull", True)),
                            models.Q(("latitude__isnull", False), ("longitude__isnull", False)),
                            _connector="OR",
                        ),
                        name="centre_coordinates_paired",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("latitude__range", (-90, 90)), ("longitude__range", (-180, 180))
                        ),
                        name="centre_coordinates_in_range",
                    ),
                ],
            },
        ),
    ]
