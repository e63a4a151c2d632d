from typing import Any

from rest_framework import serializers

from sootline.analytics.models import EstimateBasis, UsageUnit
from sootline.core.serializers import SearchQuerySerializer
from sootline.jobs.models import CleaningMethod, FailureReason, FilterType
from sootline.jobs.serializers.fields import WholeNumberField

MAX_INTERVAL_KM = 1_000_000
MAX_INTERVAL_HOURS = 50_000


class FilterListQuerySerializer(SearchQuerySerializer):
    is_due_soon = serializers.BooleanField(
        default=False,
        help_text="Only filters that are due within 30 days or overdue, and have not been sent in.",
    )


class NextCleaningSerializer(serializers.Serializer[Any]):
    unit = serializers.ChoiceField(UsageUnit.choices)
    due_reading = serializers.IntegerField(help_text="The odometer or engine hours when it is due.")
    interval = serializers.IntegerField()
    basis = serializers.ChoiceField(EstimateBasis.choices)
    interval_count = serializers.IntegerField(
        help_text="How many of the filter's own intervals `interval` is the mean of."
    )
    due_date = serializers.DateField(
        allow_null=True, help_text="Null until two delivered jobs show the current vehicle's usage."
    )
    is_due_soon = serializers.BooleanField()


class FilterSummarySerializer(serializers.Serializer[Any]):
    """One serial of one organisation, as of its latest delivered cleaning."""

    serial = serializers.CharField()
    type = serializers.ChoiceField(FilterType.choices)
    organisation_id = serializers.UUIDField()
    organisation_name = serializers.CharField()
    vehicle_registration = serializers.CharField()
    cleaning_count = serializers.IntegerField()
    last_delivered_at = serializers.DateTimeField()
    qc_pass = serializers.BooleanField()
    next_cleaning = NextCleaningSerializer(
        allow_null=True, help_text="Null after a failure, and without a basis."
    )


class FilterCleaningSerializer(serializers.Serializer[Any]):
    """The before value is the filter's first in that job, and the rest is its last round's."""

    job_id = serializers.UUIDField()
    ticket_number = serializers.CharField()
    centre_name = serializers.CharField()
    delivered_at = serializers.DateTimeField()
    vehicle_registration = serializers.CharField()
    odometer_km = serializers.IntegerField()
    engine_hours = serializers.IntegerField(allow_null=True)
    round_count = serializers.IntegerField()
    back_pressure_before_kpa = serializers.FloatField()
    back_pressure_after_kpa = serializers.FloatField()
    back_pressure_reduction_percent = serializers.FloatField(allow_null=True)
    mass_removed_grams = serializers.IntegerField(allow_null=True)
    cleaning_method = serializers.ChoiceField(CleaningMethod.choices, allow_null=True)
    qc_pass = serializers.BooleanField()
    failure_reason = serializers.ChoiceField(FailureReason.choices, allow_null=True)
    is_not_cleaned = serializers.BooleanField()


class FilterVehicleSerializer(serializers.Serializer[Any]):
    vehicle_registration = serializers.CharField()
    make = serializers.CharField()
    model = serializers.CharField()
    cleaning_count = serializers.IntegerField()
    first_delivered_at = serializers.DateTimeField()
    last_delivered_at = serializers.DateTimeField()


class FilterRecordSerializer(FilterSummarySerializer):
    vehicles = FilterVehicleSerializer(many=True, help_text="The latest first.")
    cleanings = FilterCleaningSerializer(many=True, help_text="The latest first.")


class FilterHistorySerializer(serializers.Serializer[Any]):
    serial = serializers.CharField()
    records = FilterRecordSerializer(many=True, help_text="One for each organisation.")


class CleaningIntervalSerializer(serializers.Serializer[Any]):
    """The organisation's estimate for filters that have no interval of their own."""

    interval_km = WholeNumberField(
        min_value=1, max_value=MAX_INTERVAL_KM, allow_null=True, required=False
    )
    interval_hours = WholeNumberField(
        min_value=1, max_value=MAX_INTERVAL_HOURS, allow_null=True, required=False
    )
