import uuid

from django.conf import settings
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from sootline.jobs.limits import MAX_FILTERS_PER_JOB
from sootline.jobs.models.choices import (
    ABANDONED_STATUSES,
    OPEN_STATUSES,
    STATUSES_WITHOUT_CENTRE,
    JobStatus,
)

VEHICLE_FIELDS = ("vehicle_registration", "make", "model", "year", "odometer_km", "engine_hours")


class TicketCounter(models.Model):
    """The last ticket number issued in one calendar year, India time."""

    year = models.PositiveSmallIntegerField(primary_key=True)
    last_number = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"{self.year}: {self.last_number}"


class Job(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    ticket_number = models.CharField(max_length=20, unique=True)
    organisation = models.ForeignKey(
        "accounts.Organisation", on_delete=models.PROTECT, related_name="jobs", db_index=False
    )
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="created_jobs"
    )
    centre = models.ForeignKey(
        "centres.Centre", null=True, on_delete=models.PROTECT, related_name="jobs", db_index=False
    )
    status = models.CharField(max_length=20, choices=JobStatus, default=JobStatus.SUBMITTED)
    # Incremented by each edit of the submitted content.
    version = models.PositiveIntegerField(default=1)

    # Copied at submission, so that a profile change does not alter the record.
    organisation_name = models.TextField()
    organisation_gstin = models.CharField(max_length=15)
    organisation_address = models.TextField()

    vehicle_registration = models.CharField(max_length=40)
    # The search key of `vehicle_registration`, equal for all spellings of one registration.
    vehicle_key = models.TextField()
    make = models.CharField(max_length=60)
    model = models.CharField(max_length=60)
    year = models.PositiveSmallIntegerField()
    odometer_km = models.PositiveIntegerField()
    engine_hours = models.PositiveIntegerField(null=True)
    notes = models.TextField(blank=True)
    is_vehicle_off_road = models.BooleanField(default=False)

    # Blank until a centre is selected. The contact is blank again if its user deletes the account.
    pickup_address = models.TextField(blank=True)
    pickup_contact_name = models.TextField(blank=True)
    pickup_contact_phone = models.CharField(max_length=16, blank=True)
    # The gazetteer's id of the city from which the user compared centres.
    pickup_city_id = models.PositiveIntegerField(null=True)

    promised_date = models.DateField(null=True)
    # The first is reset by each transition, and the second by each new promised date.
    is_stage_reminder_sent = models.BooleanField(default=False)
    is_overdue_reminder_sent = models.BooleanField(default=False)

    # The `sequence` of the latest StageEvent.
    event_count = models.PositiveIntegerField(default=1)

    # Denormalised, so that a list page is one query and the detail skips empty relations.
    filter_count = models.PositiveSmallIntegerField()
    pending_qc_count = models.PositiveSmallIntegerField()
    comment_count = models.PositiveIntegerField(default=0)
    has_promised_date_changes = models.BooleanField(default=False)
    cover_image = models.ForeignKey("jobs.JobImage", on_delete=models.PROTECT, related_name="+")
    search_key = models.TextField()
    company_search_key = models.TextField()

    # SHA-256 of the submission, which tells a repeated request from a reused id.
    submission_digest = models.CharField(max_length=64)
    # SHA-256 of the current content, which tells a repeated edit from a conflicting one.
    content_digest = models.CharField(max_length=64, blank=True)

    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    status_changed_at = models.DateTimeField(default=timezone.now)
    accepted_at = models.DateTimeField(null=True)
    first_delivered_at = models.DateTimeField(null=True)
    closed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(name="job_created", fields=["created_at"]),
            models.Index(name="job_status_created", fields=["status", "created_at"]),
            models.Index(name="job_organisation_created", fields=["organisation", "created_at"]),
            models.Index(name="job_centre_created", fields=["centre", "created_at"]),
            models.Index(
                name="job_vehicle_created", fields=["organisation", "vehicle_key", "created_at"]
            ),
            # Covers the vehicle list, so that a search skips other vehicles without reading them.
            models.Index(
                name="job_vehicle_list",
                fields=["organisation", "created_at"],
                include=["id", "vehicle_key", *VEHICLE_FIELDS],
                condition=~Q(status__in=ABANDONED_STATUSES),
            ),
            models.Index(
                name="job_open", fields=["created_at"], condition=Q(status__in=OPEN_STATUSES)
            ),
            models.Index(
                name="job_organisation_open",
                fields=["organisation", "created_at"],
                include=["status"],
                condition=Q(status__in=OPEN_STATUSES),
            ),
            models.Index(
                name="job_centre_open",
                fields=["centre", "created_at"],
                include=["status"],
                condition=Q(status__in=OPEN_STATUSES),
            ),
            # With fastupdate, every search would also scan the index's pending list.
            GinIndex(
                name="job_search_trigram",
                fields=["search_key", "company_search_key", "vehicle_key"],
                opclasses=["gin_trgm_ops"] * 3,
                fastupdate=False,
            ),
        )
        constraints = (
            models.CheckConstraint(
                name="job_status_valid", condition=Q(status__in=JobStatus.values)
            ),
            models.CheckConstraint(
                name="job_centre_matches_status",
                condition=Q(status=JobStatus.CANCELLED)
                | Q(status__in=STATUSES_WITHOUT_CENTRE, centre__isnull=True)
                | (~Q(status__in=STATUSES_WITHOUT_CENTRE) & Q(centre__isnull=False)),
            ),
            models.CheckConstraint(
                name="job_closed_at_matches_status",
                condition=Q(status=JobStatus.CLOSED, closed_at__isnull=False)
                | (~Q(status=JobStatus.CLOSED) & Q(closed_at__isnull=True)),
            ),
            models.CheckConstraint(
                name="job_filter_count_in_range",
                condition=Q(filter_count__range=(1, MAX_FILTERS_PER_JOB)),
            ),
        )

    def __str__(self) -> str:
        return self.ticket_number
