"""Request bodies of job actions. Their validated data are arguments of `transition_job`."""

from typing import Any

from rest_framework import serializers

from sootline.core.serializers import LongTextField
from sootline.jobs.limits import MAX_DISPUTE_IMAGES, MAX_FILTERS_PER_JOB
from sootline.jobs.models import JobStatus
from sootline.jobs.serializers.fields import IdListField
from sootline.jobs.serializers.logistics import PickupInputSerializer, ShipmentInputSerializer


class JobActionSerializer(serializers.Serializer[Any]):
    from_status = serializers.ChoiceField(
        JobStatus.choices,
        required=False,
        help_text="The status that the client last saw. The answer is 409 if it has changed.",
    )
    version = serializers.IntegerField(
        required=False,
        help_text="The job's version that the client last saw. The answer is 409 after an edit.",
    )


class ReasonedActionSerializer(JobActionSerializer):
    reason = LongTextField(source="note")


class FilterActionSerializer(ReasonedActionSerializer):
    filter_ids = serializers.ListField(
        child=serializers.UUIDField(),
        required=False,
        min_length=1,
        max_length=MAX_FILTERS_PER_JOB,
        help_text="Defaults to all of the job's filters.",
    )


class DisputeSerializer(FilterActionSerializer):
    image_ids = IdListField(
        required=False, max_length=MAX_DISPUTE_IMAGES, help_text="Uploaded with kind `dispute`."
    )


class CentreSelectionSerializer(JobActionSerializer):
    centre_id = serializers.UUIDField()
    pickup = PickupInputSerializer(required=False, help_text="Defaults to the pickup defaults.")


class AcceptanceSerializer(JobActionSerializer):
    promised_date = serializers.DateField(required=False, allow_null=True)


class TransferActionSerializer(ReasonedActionSerializer):
    centre_id = serializers.UUIDField()


class AdvanceSerializer(JobActionSerializer):
    to_status = serializers.ChoiceField(JobStatus.choices)
    note = LongTextField(required=False, allow_blank=True)
    shipment = ShipmentInputSerializer(required=False)
