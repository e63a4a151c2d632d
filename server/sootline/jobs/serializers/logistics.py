import re
from typing import Any

from rest_framework import serializers

from sootline.centres.gazetteer import get_city
from sootline.centres.serializers import CitySerializer
from sootline.core.serializers import LongTextField, PhoneField
from sootline.jobs.search import normalize_typed_text

EWAY_BILL_PATTERN = re.compile(r"\d{12}")


class PickupSerializer(serializers.Serializer[Any]):
    address = serializers.CharField(max_length=500)
    contact_name = serializers.CharField(max_length=120)
    contact_phone = PhoneField()


class PickupInputSerializer(PickupSerializer):
    city_id = serializers.IntegerField(
        required=False, allow_null=True, help_text="Remembered for the next job."
    )

    def validate_city_id(self, city_id: int | None) -> int | None:
        if city_id is not None and get_city(city_id) is None:
            raise serializers.ValidationError(f"No city has id {city_id}.", "unknown_city")
        return city_id


class PickupDefaultsSerializer(PickupSerializer):
    city = CitySerializer(allow_null=True)


class ShipmentDetailsSerializer(serializers.Serializer[Any]):
    """`receiver_name` applies to Delivered, and the other fields to Logistics and Delivery."""

    carrier = serializers.CharField(max_length=100, allow_blank=True, required=False)
    docket_number = serializers.CharField(max_length=40, allow_blank=True, required=False)
    challan_number = serializers.CharField(max_length=40, allow_blank=True, required=False)
    eway_bill_number = serializers.CharField(allow_blank=True, required=False)
    receiver_name = serializers.CharField(max_length=120, allow_blank=True, required=False)


class ShipmentInputSerializer(ShipmentDetailsSerializer):
    receiver_image_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="Uploaded with kind `receipt`. Null removes it."
    )

    def validate_eway_bill_number(self, text: str) -> str:
        digits = re.sub(r"[\s-]", "", normalize_typed_text(text))
        if text and not EWAY_BILL_PATTERN.fullmatch(digits):
            raise serializers.ValidationError(
                "eway_bill_number must have 12 digits.", "invalid_eway_bill_number"
            )
        return digits


class ShipmentSerializer(ShipmentDetailsSerializer):
    """A detail that was not recorded is an empty string."""

    corrected_at = serializers.DateTimeField(
        allow_null=True, help_text="The last change after the event itself."
    )


class PromisedDateInputSerializer(serializers.Serializer[Any]):
    promised_date = serializers.DateField()
    reason = LongTextField(
        required=False, allow_blank=True, help_text="Required if the job has a promised date."
    )


class PromisedDateChangeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    previous_date = serializers.DateField(allow_null=True)
    promised_date = serializers.DateField()
    reason = serializers.CharField(allow_blank=True)
    actor_name = serializers.CharField()
    occurred_at = serializers.DateTimeField()


class VehicleOffRoadSerializer(serializers.Serializer[Any]):
    is_vehicle_off_road = serializers.BooleanField()
