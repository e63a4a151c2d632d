from typing import Any

from rest_framework import serializers

from sootline.centres.gazetteer import City
from sootline.centres.models import CapacityStatus, Centre
from sootline.centres.selectors import CentreListing
from sootline.core.errors import InvalidFieldError
from sootline.core.gstin import STATE_CODES
from sootline.core.serializers import GstinField, PhoneField, SearchQuerySerializer


class CitySerializer(serializers.Serializer[City]):
    id = serializers.IntegerField()
    name = serializers.CharField()
    state = serializers.CharField()
    latitude = serializers.FloatField()
    longitude = serializers.FloatField()


class CentreSummarySerializer(serializers.ModelSerializer[Centre]):
    class Meta:
        model = Centre
        fields = ["id", "name", "city", "address", "phone", "is_active", "is_accepting_jobs"]


class CentreSerializer(serializers.Serializer[CentreListing]):
    id = serializers.UUIDField(source="centre.id")
    name = serializers.CharField(source="centre.name")
    city = serializers.CharField(source="centre.city")
    address = serializers.CharField(source="centre.address")
    phone = serializers.CharField(source="centre.phone")
    gstin = serializers.CharField(source="centre.gstin")
    latitude = serializers.FloatField(source="centre.latitude", allow_null=True)
    longitude = serializers.FloatField(source="centre.longitude", allow_null=True)
    capacity = serializers.IntegerField(source="centre.capacity")
    is_active = serializers.BooleanField(source="centre.is_active")
    is_accepting_jobs = serializers.BooleanField(source="centre.is_accepting_jobs")
    capacity_status = serializers.ChoiceField(CapacityStatus.choices)
    open_job_count = serializers.IntegerField(
        allow_null=True, help_text="Null except for admins and the centre's manager."
    )
    has_active_staff = serializers.BooleanField(
        allow_null=True, help_text="Null except for admins."
    )
    distance_km = serializers.FloatField(
        allow_null=True, help_text="Straight line from city_id or, without it, the user's centre."
    )
    usual_turnaround_days = serializers.IntegerField(
        source="centre.performance.usual_turnaround_days",
        allow_null=True,
        help_text="Null until the centre has delivered enough jobs.",
    )
    pass_rate_percent = serializers.FloatField(
        source="centre.performance.pass_rate_percent", allow_null=True
    )


class CentreQuerySerializer(SearchQuerySerializer):
    city_id = serializers.IntegerField(required=False)
    is_active = serializers.BooleanField(required=False, allow_null=True)


class CentreInputSerializer(serializers.ModelSerializer[Centre]):
    """Omitted coordinates are looked up by city name."""

    phone = PhoneField(required=False, allow_blank=True)
    gstin = GstinField(required=False, allow_blank=True)

    class Meta:
        model = Centre
        fields = [
            "name",
            "city",
            "address",
            "phone",
            "gstin",
            "latitude",
            "longitude",
            "capacity",
            "is_active",
            "is_accepting_jobs",
        ]
        extra_kwargs = {
            "latitude": {"min_value": -90, "max_value": 90},
            "longitude": {"min_value": -180, "max_value": 180},
            "capacity": {"min_value": 1},
        }

    def validate_gstin(self, gstin: str) -> str:
        if gstin and gstin[:2] not in STATE_CODES:
            raise serializers.ValidationError(
                f"{gstin[:2]} is not a GST state code.", "unknown_state"
            )
        return gstin

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        is_one_omitted = ("latitude" in attrs) != ("longitude" in attrs)
        is_one_null = (attrs.get("latitude") is None) != (attrs.get("longitude") is None)
        if is_one_omitted or is_one_null:
            raise InvalidFieldError(
                field="latitude",
                code="incomplete_coordinates",
                detail="latitude and longitude must both be numbers or both be null.",
            )
        return attrs


class CentreIntakeSerializer(serializers.Serializer[Any]):
    is_accepting_jobs = serializers.BooleanField()


class DeactivationPreviewSerializer(serializers.Serializer[Any]):
    returned_job_count = serializers.IntegerField(
        help_text="Unaccepted jobs, which go back to Approved."
    )
    continuing_job_count = serializers.IntegerField(
        help_text="Accepted jobs, which the centre's staff finish."
    )
    active_staff_count = serializers.IntegerField(help_text="They can still sign in.")
