from datetime import date
from typing import Any

from django.core.validators import MinValueValidator
from rest_framework import serializers

from sootline.jobs.models import FailureReason, JobStatus
from sootline.jobs.serializers.lists import JobPeriodSerializer

# Bounds the length of `jobs_per_month`.
MIN_DATE = date(2000, 1, 1)


class AnalyticsQuerySerializer(JobPeriodSerializer):
    date_from = serializers.DateField(required=False, validators=[MinValueValidator(MIN_DATE)])


class FiguresSerializer(serializers.Serializer[Any]):
    """Figures of the jobs that were first delivered in the range. Null means no data."""

    delivered_job_count = serializers.IntegerField()
    turnaround_days = serializers.FloatField(
        allow_null=True, help_text="Mean time from Accepted to the first Delivered."
    )
    dispute_count = serializers.IntegerField()
    filter_count = serializers.IntegerField()
    passed_count = serializers.IntegerField()
    pass_rate_percent = serializers.FloatField(
        allow_null=True, help_text="On each filter's latest finished round."
    )
    first_round_pass_rate_percent = serializers.FloatField(
        allow_null=True, help_text="A rework counts as a failure."
    )
    back_pressure_reduction_percent = serializers.FloatField(
        allow_null=True, help_text="Mean over the filters that were cleaned."
    )


class CentreFiguresSerializer(FiguresSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    job_count = serializers.IntegerField(help_text="Jobs submitted in the range.")


class VehicleModelFiguresSerializer(FiguresSerializer):
    make = serializers.CharField()
    model = serializers.CharField()


class MonthJobCountSerializer(serializers.Serializer[Any]):
    month = serializers.DateField(help_text="The month's first day.")
    job_count = serializers.IntegerField()
    is_current = serializers.BooleanField()


class StageTimeSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(JobStatus.choices)
    average_days = serializers.FloatField(
        allow_null=True, help_text="A job's visits to the stage are added up."
    )
    job_count = serializers.IntegerField(help_text="Delivered jobs that have left the stage.")


class FailureCountSerializer(serializers.Serializer[Any]):
    reason = serializers.ChoiceField(FailureReason.choices)
    filter_count = serializers.IntegerField()


class AnalyticsSerializer(serializers.Serializer[Any]):
    job_count = serializers.IntegerField(help_text="Jobs submitted in the range.")
    current_month_job_count = serializers.IntegerField(
        allow_null=True, help_text="Null if the range lies outside the current month."
    )
    totals = FiguresSerializer()
    jobs_per_month = MonthJobCountSerializer(many=True)
    stages = StageTimeSerializer(many=True)
    failure_reasons = FailureCountSerializer(many=True)
    vehicle_models = VehicleModelFiguresSerializer(
        many=True, help_text="The 20 models with the most delivered jobs."
    )
