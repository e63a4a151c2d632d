from typing import Any

from rest_framework import serializers

from sootline.core.serializers import LongTextField
from sootline.jobs.models import CleaningMethod, FailureReason, FilterType
from sootline.jobs.serializers.fields import MeasurementField


class QcValuesSerializer(serializers.Serializer[Any]):
    back_pressure_before_kpa = MeasurementField()
    back_pressure_after_kpa = MeasurementField()
    weight_before_kg = MeasurementField()
    weight_after_kg = MeasurementField()
    cleaning_method = serializers.ChoiceField(
        CleaningMethod.choices, allow_null=True, required=False
    )
    qc_pass = serializers.BooleanField(allow_null=True, required=False)
    failure_reason = serializers.ChoiceField(FailureReason.choices, allow_null=True, required=False)
    failure_note = LongTextField(allow_blank=True, required=False)
    is_not_cleaned = serializers.BooleanField(
        required=False,
        help_text="Fails the filter and copies its before values to its after values.",
    )
    is_increase_confirmed = serializers.BooleanField(
        required=False, help_text="Confirms an after value that is above its before value."
    )
    version = serializers.IntegerField(
        required=False, help_text="The filter's version that the client last saw."
    )
    round_number = serializers.IntegerField(
        required=False, help_text="The round of the values. 409 if a later one has started."
    )


class QcRoundSerializer(serializers.Serializer[Any]):
    round_number = serializers.IntegerField()
    back_pressure_before_kpa = MeasurementField()
    back_pressure_after_kpa = MeasurementField()
    weight_before_kg = MeasurementField()
    weight_after_kg = MeasurementField()
    cleaning_method = serializers.ChoiceField(CleaningMethod.choices, allow_null=True)
    qc_pass = serializers.BooleanField(allow_null=True)
    failure_reason = serializers.ChoiceField(FailureReason.choices, allow_null=True)
    failure_note = serializers.CharField(allow_blank=True)
    is_not_cleaned = serializers.BooleanField()
    checked_by_name = serializers.CharField(allow_null=True)
    checked_at = serializers.DateTimeField(allow_null=True)


class OtherOpenJobSerializer(serializers.Serializer[Any]):
    """Both fields are null when the user may not see that job."""

    ticket_number = serializers.CharField(allow_null=True)
    centre_name = serializers.CharField(allow_null=True)


class SerialWarningSerializer(OtherOpenJobSerializer):
    """An open job with this serial. Its details are null when the user may not see it."""

    serial = serializers.CharField()


class EarlierCleaningsSerializer(serializers.Serializer[Any]):
    """The delivered jobs with this serial that the user may see."""

    count = serializers.IntegerField()
    last_delivered_at = serializers.DateTimeField(allow_null=True)


class JobFilterSerializer(QcRoundSerializer):
    """A filter with the values of the latest round that the user may see."""

    id = serializers.UUIDField()
    serial = serializers.CharField()
    type = serializers.ChoiceField(FilterType.choices)
    version = serializers.IntegerField()
    is_editable = serializers.BooleanField()
    initial_back_pressure_kpa = MeasurementField(help_text="The first before value of any round.")
    initial_weight_kg = MeasurementField(help_text="The first before value of any round.")
    back_pressure_reduction_percent = serializers.FloatField(
        allow_null=True, help_text="From `initial_back_pressure_kpa` to `back_pressure_after_kpa`."
    )
    mass_removed_grams = serializers.IntegerField(
        allow_null=True, help_text="From `initial_weight_kg` to `weight_after_kg`."
    )
    earlier_rounds = QcRoundSerializer(many=True)
    other_open_job = OtherOpenJobSerializer(
        allow_null=True, help_text="Another open job with this serial. Set until acceptance."
    )
    earlier_cleanings = EarlierCleaningsSerializer(
        allow_null=True, help_text="Set until acceptance."
    )
