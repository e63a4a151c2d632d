import uuid

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from sootline.jobs.models.choices import CleaningMethod, FailureReason, FilterType
from sootline.jobs.models.job import Job

SERIAL_PATTERN = r"^[A-Z0-9-]{4,30}$"

# Each pair is a (before, after) field of QcRound.
MEASUREMENT_PAIRS = (
    ("back_pressure_before_kpa", "back_pressure_after_kpa"),
    ("weight_before_kg", "weight_after_kg"),
)
MEASUREMENT_FIELDS = tuple(field for pair in MEASUREMENT_PAIRS for field in pair)


class Filter(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    job = models.ForeignKey(Job, on_delete=models.CASCADE, related_name="filters", db_index=False)
    position = models.PositiveSmallIntegerField()
    serial = models.CharField(max_length=30)
    type = models.CharField(max_length=10, choices=FilterType)
    # The `number` of the latest QcRound.
    round_count = models.PositiveSmallIntegerField(default=1)
    # Incremented by each change of QC values and each new round.
    version = models.PositiveIntegerField(default=1)

    class Meta:
        indexes = (models.Index(name="filter_serial", fields=["serial"]),)
        constraints = (
            models.UniqueConstraint(name="filter_serial_unique_in_job", fields=["job", "serial"]),
            models.CheckConstraint(
                name="filter_serial_valid", condition=Q(serial__regex=SERIAL_PATTERN)
            ),
            models.CheckConstraint(
                name="filter_type_valid", condition=Q(type__in=FilterType.values)
            ),
        )

    def __str__(self) -> str:
        return self.serial


class QcRound(models.Model):
    """One cleaning attempt on a filter. Round 1 exists from submission.

    A round is open until `finished_at` is set, by Delivery or by a rework. Only Delivery also
    sets `released_at`, from which time the OEM sees the round.
    """

    filter = models.ForeignKey(
        Filter, on_delete=models.CASCADE, related_name="rounds", db_index=False
    )
    number = models.PositiveSmallIntegerField(default=1)
    back_pressure_before_kpa = models.DecimalField(max_digits=7, decimal_places=3, null=True)
    back_pressure_after_kpa = models.DecimalField(max_digits=7, decimal_places=3, null=True)
    weight_before_kg = models.DecimalField(max_digits=7, decimal_places=3, null=True)
    weight_after_kg = models.DecimalField(max_digits=7, decimal_places=3, null=True)
    cleaning_method = models.CharField(max_length=10, choices=CleaningMethod, null=True)  # noqa: DJ001
    qc_pass = models.BooleanField(null=True)
    failure_reason = models.CharField(max_length=20, choices=FailureReason, null=True)  # noqa: DJ001
    failure_note = models.TextField(blank=True)
    is_not_cleaned = models.BooleanField(default=False)
    checked_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.PROTECT, related_name="+"
    )
    checked_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    finished_at = models.DateTimeField(null=True)
    released_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="qc_round_number_unique", fields=["filter", "number"]),
            models.UniqueConstraint(
                name="qc_round_one_open_per_filter",
                fields=["filter"],
                condition=Q(finished_at__isnull=True),
            ),
            models.CheckConstraint(
                name="qc_round_measurements_positive",
                condition=Q(*[(f"{field}__gt", 0) for field in MEASUREMENT_FIELDS]),
            ),
            models.CheckConstraint(
                name="qc_round_failure_has_reason",
                condition=Q(qc_pass__isnull=False, qc_pass=False, failure_reason__isnull=False)
                | (~Q(qc_pass=False) & Q(failure_reason__isnull=True)),
            ),
            models.CheckConstraint(
                name="qc_round_not_cleaned_is_unchanged_failure",
                condition=Q(is_not_cleaned=False)
                | Q(
                    *[(after, F(before)) for before, after in MEASUREMENT_PAIRS],
                    failure_reason__isnull=False,
                ),
            ),
            models.CheckConstraint(
                name="qc_round_released_is_complete",
                condition=Q(released_at__isnull=True)
                | Q(
                    *[(f"{field}__isnull", False) for field in MEASUREMENT_FIELDS],
                    qc_pass__isnull=False,
                    finished_at__isnull=False,
                ),
            ),
        )

    def __str__(self) -> str:
        return f"Round {self.number} of filter {self.filter_id}"

    @property
    def has_all_values(self) -> bool:
        return all(getattr(self, field) is not None for field in (*MEASUREMENT_FIELDS, "qc_pass"))
