"""JobFigures and FilterSummary derive from jobs. `manage.py rebuild_figures` recomputes them."""

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from sootline.accounts.models import Organisation, User
from sootline.centres.models import Centre
from sootline.jobs.models import FailureReason, FilterType, Job, JobStatus

# The JobFigures field that holds the time in each stage.
STAGE_FIELDS: dict[str, str] = {
    JobStatus.SUBMITTED: "submitted_days",
    JobStatus.APPROVED: "approved_days",
    JobStatus.CENTRE_SELECTED: "centre_selected_days",
    JobStatus.ACCEPTED: "accepted_days",
    JobStatus.LOGISTICS: "logistics_days",
    JobStatus.PROCESSING: "processing_days",
    JobStatus.QUALITY_CHECK: "quality_check_days",
    JobStatus.DELIVERY: "delivery_days",
    JobStatus.DELIVERED: "delivered_days",
    JobStatus.DISPUTED: "disputed_days",
}


class UsageUnit(models.TextChoices):
    KM = "km"
    HOURS = "hours"


class EstimateBasis(models.TextChoices):
    OWN_INTERVALS = "own_intervals"
    ORGANISATION_INTERVAL = "organisation_interval"


class JobFigures(models.Model):
    """One narrow row for each delivered job, so that analytics reads no events or rounds."""

    job = models.OneToOneField(Job, models.CASCADE, primary_key=True, related_name="+")
    centre = models.ForeignKey(Centre, models.PROTECT, related_name="+")
    first_delivered_at = models.DateTimeField(db_index=True)
    turnaround_days = models.FloatField()

    submitted_days = models.FloatField()
    approved_days = models.FloatField()
    centre_selected_days = models.FloatField()
    accepted_days = models.FloatField()
    logistics_days = models.FloatField()
    processing_days = models.FloatField()
    quality_check_days = models.FloatField()
    delivery_days = models.FloatField()
    # Null until the job has left the stage.
    delivered_days = models.FloatField(null=True)
    disputed_days = models.FloatField(null=True)

    reduction_percent_sum = models.FloatField()
    cleaned_count = models.PositiveSmallIntegerField()
    filter_count = models.PositiveSmallIntegerField()
    passed_count = models.PositiveSmallIntegerField()
    first_round_passed_count = models.PositiveSmallIntegerField()
    dispute_count = models.PositiveSmallIntegerField()
    failure_reasons = ArrayField(models.CharField(max_length=20, choices=FailureReason))
    make = models.TextField()
    model = models.TextField()

    def __str__(self) -> str:
        return f"Figures of job {self.job_id}"


class StaleJob(models.Model):
    """The outbox of delivered jobs whose status has changed since their figures were stored."""

    job = models.OneToOneField(Job, models.CASCADE, primary_key=True, related_name="+")

    def __str__(self) -> str:
        return f"Stale figures of job {self.job_id}"


class FilterSummary(models.Model):
    """A row of the filter list.

    The row without a centre covers all of the organisation's cleanings of the serial. Each centre
    has another row that covers only its own, which is all that its staff may see.
    """

    organisation = models.ForeignKey(Organisation, models.CASCADE, related_name="+", db_index=False)
    centre = models.ForeignKey(Centre, models.CASCADE, null=True, related_name="+", db_index=False)
    serial = models.CharField(max_length=30)
    type = models.CharField(max_length=10, choices=FilterType)
    organisation_name = models.TextField()
    vehicle_registration = models.TextField()
    search_key = models.TextField()
    cleaning_count = models.PositiveIntegerField()
    last_delivered_at = models.DateTimeField()
    qc_pass = models.BooleanField()
    odometer_km = models.PositiveIntegerField()
    engine_hours = models.PositiveIntegerField(null=True)

    # The filter's own interval. The organisation's is applied on reading, since it can change.
    unit = models.CharField(max_length=5, choices=UsageUnit, blank=True)
    interval = models.PositiveIntegerField(null=True)
    interval_count = models.PositiveSmallIntegerField(default=0)
    due_date = models.DateField(null=True)
    # Whether the vehicle's readings can turn the organisation's interval into a `due_date`.
    has_usage_rate = models.BooleanField(default=False)

    class Meta:
        indexes = (
            models.Index(
                name="filter_summary_serial", fields=["serial"], condition=Q(centre__isnull=True)
            ),
            models.Index(
                name="filter_summary_due",
                fields=["due_date"],
                condition=Q(centre__isnull=True, due_date__isnull=False),
            ),
            models.Index(
                name="filter_summary_org_due",
                fields=["organisation", "due_date"],
                condition=Q(centre__isnull=True, due_date__isnull=False),
            ),
            models.Index(
                name="filter_summary_centre_due",
                fields=["centre", "due_date"],
                condition=Q(centre__isnull=False, due_date__isnull=False),
            ),
            GinIndex(
                name="filter_summary_search_trigram",
                fields=["search_key"],
                opclasses=["gin_trgm_ops"],
                fastupdate=False,
            ),
        )
        constraints = (
            models.UniqueConstraint(
                name="filter_summary_unique_in_organisation",
                fields=["organisation", "serial"],
                condition=Q(centre__isnull=True),
            ),
            models.UniqueConstraint(
                name="filter_summary_unique_in_centre",
                fields=["centre", "serial", "organisation"],
                condition=Q(centre__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return self.serial


class CleaningInterval(models.Model):
    """What an organisation expects between cleanings. Writers of its summaries lock this row."""

    organisation = models.OneToOneField(
        Organisation, models.CASCADE, primary_key=True, related_name="cleaning_interval"
    )
    interval_km = models.PositiveIntegerField(null=True)
    interval_hours = models.PositiveIntegerField(null=True)

    def __str__(self) -> str:
        return f"Cleaning interval of organisation {self.organisation_id}"


class ExportProgress(models.Model):
    """How far a user's latest workbook is. Any server process can then answer a poll."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    export_id = models.BigIntegerField()
    written_row_count = models.PositiveIntegerField()

    def __str__(self) -> str:
        return f"Progress of export {self.export_id}"
