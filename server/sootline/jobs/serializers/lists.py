from datetime import date
from typing import Any

from rest_framework import serializers

from sootline.core.errors import InvalidFieldError
from sootline.core.serializers import SearchQuerySerializer
from sootline.jobs.models import JobStatus, JobTab

MAX_STAGE_HOURS = 24 * 365


class JobPeriodSerializer(serializers.Serializer[Any]):
    centre_id = serializers.UUIDField(required=False)
    date_from = serializers.DateField(
        required=False, help_text="The first day of submission, in India's time zone."
    )
    date_to = serializers.DateField(
        required=False, help_text="The last day of submission, in India's time zone."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("date_from", date.min) > attrs.get("date_to", date.max):
            raise InvalidFieldError(
                field="date_to", code="invalid_date_range", detail="date_to precedes date_from."
            )
        return attrs


class JobCriteriaSerializer(SearchQuerySerializer, JobPeriodSerializer):
    """Its validated data are arguments of `filter_jobs`."""

    organisation_id = serializers.UUIDField(required=False)
    tab = serializers.ChoiceField(JobTab.choices, required=False)
    status = serializers.ListField(
        child=serializers.ChoiceField(JobStatus.choices), source="statuses", required=False
    )
    min_stage_hours = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=MAX_STAGE_HOURS,
        help_text="Selects the open jobs that have been in their status at least this long.",
    )
    is_overdue = serializers.BooleanField(
        required=False, help_text="True selects the jobs that are past their promised date."
    )
    is_vehicle_off_road = serializers.BooleanField(
        required=False, help_text="True selects the open jobs whose vehicle is off road."
    )


class JobListQuerySerializer(JobCriteriaSerializer):
    ordering = serializers.ChoiceField(["-created_at", "created_at"], required=False)


class JobSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    ticket_number = serializers.CharField()
    status = serializers.ChoiceField(JobStatus.choices)
    version = serializers.IntegerField(help_text="Incremented by each edit of the job.")
    vehicle_registration = serializers.CharField()
    make = serializers.CharField()
    model = serializers.CharField()
    organisation_name = serializers.CharField()
    centre_name = serializers.CharField(allow_null=True)
    filter_count = serializers.IntegerField()
    pending_qc_count = serializers.IntegerField(
        help_text="Filters that lack QC values or an after image. "
        "0 for an OEM, and outside Processing and QualityCheck."
    )
    cover_image_id = serializers.UUIDField()
    thumbnail_url = serializers.CharField()
    is_vehicle_off_road = serializers.BooleanField(help_text="Cleared by delivery or cancellation.")
    promised_date = serializers.DateField(allow_null=True)
    is_overdue = serializers.BooleanField(
        help_text="Whether the promised date has passed, in India, before Delivered."
    )
    status_changed_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()
    created_at = serializers.DateTimeField()


class JobCountsSerializer(serializers.Serializer[Any]):
    active = serializers.IntegerField()
    incoming = serializers.IntegerField()
    in_progress = serializers.IntegerField()
    awaiting_approval = serializers.IntegerField()
