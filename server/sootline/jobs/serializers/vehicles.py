from typing import Any

from rest_framework import serializers

from sootline.jobs.models import FilterType


class VehicleFilterSerializer(serializers.Serializer[Any]):
    serial = serializers.CharField()
    type = serializers.ChoiceField(FilterType.choices)


class VehicleSerializer(serializers.Serializer[Any]):
    """A vehicle as its latest job describes it. Rejected and cancelled jobs do not count."""

    vehicle_registration = serializers.CharField()
    make = serializers.CharField()
    model = serializers.CharField()
    year = serializers.IntegerField()
    odometer_km = serializers.IntegerField()
    engine_hours = serializers.IntegerField(allow_null=True)
    filters = VehicleFilterSerializer(many=True)
    last_job_id = serializers.UUIDField()
    last_submitted_at = serializers.DateTimeField()
