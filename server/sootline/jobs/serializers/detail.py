from typing import Any

from rest_framework import serializers

from sootline.core.roles import Role
from sootline.jobs.models import JobAction, JobStatus, RequirementCode
from sootline.jobs.serializers.files import JobImageSerializer, JobReportSerializer
from sootline.jobs.serializers.lists import JobSummarySerializer
from sootline.jobs.serializers.logistics import (
    PickupSerializer,
    PromisedDateChangeSerializer,
    ShipmentSerializer,
)
from sootline.jobs.serializers.quality_check import JobFilterSerializer


class JobOrganisationSerializer(serializers.Serializer[Any]):
    """The organisation as it was at submission."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    gstin = serializers.CharField()
    address = serializers.CharField()


class JobContactSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    phone = serializers.CharField(allow_blank=True)


class JobCentreSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    city = serializers.CharField()
    address = serializers.CharField(allow_blank=True)
    phone = serializers.CharField(allow_blank=True)


class StageEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    action = serializers.ChoiceField(JobAction.choices)
    from_status = serializers.ChoiceField(JobStatus.choices, allow_null=True)
    to_status = serializers.ChoiceField(JobStatus.choices)
    actor_name = serializers.CharField()
    actor_role = serializers.ChoiceField(Role.choices)
    note = serializers.CharField(allow_blank=True, help_text="The action's note or reason.")
    filter_ids = serializers.ListField(
        child=serializers.UUIDField(), help_text="The filters that a rework or a dispute names."
    )
    shipment = ShipmentSerializer(allow_null=True)
    can_edit_shipment = serializers.BooleanField()
    occurred_at = serializers.DateTimeField()


class TransferSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    event_id = serializers.UUIDField()
    from_centre_name = serializers.CharField()
    to_centre_name = serializers.CharField()
    reason = serializers.CharField()
    occurred_at = serializers.DateTimeField()


class MissingRequirementSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(RequirementCode.choices)
    filter_id = serializers.UUIDField(allow_null=True)
    serial = serializers.CharField(allow_null=True)


class JobDetailSerializer(JobSummarySerializer):
    year = serializers.IntegerField()
    odometer_km = serializers.IntegerField()
    engine_hours = serializers.IntegerField(allow_null=True)
    notes = serializers.CharField(allow_blank=True)
    closed_at = serializers.DateTimeField(allow_null=True)
    organisation = JobOrganisationSerializer()
    contact = JobContactSerializer()
    pickup = PickupSerializer(allow_null=True, help_text="Set by the selection of a centre.")
    centre = JobCentreSerializer(allow_null=True)
    filters = JobFilterSerializer(many=True)
    images = JobImageSerializer(many=True)
    events = StageEventSerializer(many=True)
    transfers = TransferSerializer(many=True)
    promised_date_changes = PromisedDateChangeSerializer(many=True)
    suggested_promised_date = serializers.DateField(
        allow_null=True,
        help_text="For staff before acceptance, once their centre has a usual turnaround.",
    )
    comment_count = serializers.IntegerField()
    report = JobReportSerializer(allow_null=True)
    earlier_reports = JobReportSerializer(many=True)
    allowed_actions = serializers.ListField(child=serializers.ChoiceField(JobAction.choices))
    next_status = serializers.ChoiceField(
        JobStatus.choices, allow_null=True, help_text="The `to_status` of `advance`, if allowed."
    )
    can_edit_qc = serializers.BooleanField(
        help_text="Whether the user may change QC values, after images and the report."
    )
    can_edit = serializers.BooleanField(help_text="Whether the user may edit the job's content.")
    can_change_promised_date = serializers.BooleanField()
    can_mark_vehicle_off_road = serializers.BooleanField()
    missing_requirements = MissingRequirementSerializer(
        many=True, help_text="What Delivery still needs, during Processing and QualityCheck."
    )
