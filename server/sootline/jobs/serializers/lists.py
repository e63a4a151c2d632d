from typing import Any

from rest_framework import serializers

from sootline.core.serializers import SearchQuerySerializer
from sootline.jobs.models import JobStatus, JobTab


class JobListQuerySerializer(SearchQuerySerializer):
    tab = serializers.ChoiceField(JobTab.choices, required=False)
    status = serializers.ListField(
        child=serializers.ChoiceField(JobStatus.choices), source="statuses", required=False
    )
    ordering = serializers.ChoiceField(["-created_at", "created_at"], required=False)


class JobSummarySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    ticket_number = serializers.CharField()
    status = serializers.ChoiceField(JobStatus.choices)
    vehicle_registration = serializers.CharField()
    make = serializers.CharField()
    model = serializers.CharField()
    organisation_name = serializers.CharField()
    filter_count = serializers.IntegerField()
    pending_qc_count = serializers.IntegerField(
        help_text="Filters that lack QC values or an after image. "
        "0 for an OEM, and outside Processing and QualityCheck."
    )
    cover_image_id = serializers.UUIDField()
    thumbnail_url = serializers.CharField()
    status_changed_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()
    created_at = serializers.DateTimeField()


class JobCountsSerializer(serializers.Serializer[Any]):
    active = serializers.IntegerField()
    incoming = serializers.IntegerField()
    in_progress = serializers.IntegerField()
    awaiting_approval = serializers.IntegerField()
