from collections.abc import Hashable, Sequence
from typing import Any

from django.utils import timezone
from rest_framework import serializers
from rest_framework.exceptions import ErrorDetail, ValidationError

from sootline.core.errors import InvalidFieldError
from sootline.core.serializers import LongTextField
from sootline.jobs.limits import MAX_FILTERS_PER_JOB, MAX_INTAKE_IMAGES
from sootline.jobs.models import FilterType
from sootline.jobs.serializers.fields import IdListField, SerialField, WholeNumberField


def find_duplicate_indexes(values: Sequence[Hashable]) -> list[int]:
    return [index for index, value in enumerate(values) if value in values[:index]]


class FilterSubmissionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    serial = SerialField()
    type = serializers.ChoiceField(FilterType.choices)
    image_ids = IdListField(
        required=False,
        max_length=MAX_INTAKE_IMAGES,
        help_text="Those of the job's `image_ids` that show this filter.",
    )


class JobContentSerializer(serializers.Serializer[Any]):
    vehicle_registration = serializers.CharField(max_length=40)
    make = serializers.CharField(max_length=60)
    model = serializers.CharField(max_length=60)
    year = WholeNumberField(min_value=1950)
    odometer_km = WholeNumberField(min_value=0, max_value=9_999_999)
    engine_hours = WholeNumberField(min_value=0, max_value=999_999, allow_null=True, default=None)
    notes = LongTextField(allow_blank=True, default="")
    is_vehicle_off_road = serializers.BooleanField(required=False)
    filters = serializers.ListSerializer[Any](
        child=FilterSubmissionSerializer(), allow_empty=False, max_length=MAX_FILTERS_PER_JOB
    )
    image_ids = IdListField(min_length=1, max_length=MAX_INTAKE_IMAGES)

    def validate_year(self, year: int) -> int:
        max_year = timezone.localdate().year + 1
        if year > max_year:
            raise ValidationError(f"year must be at most {max_year}.", "max_value")
        return year

    def validate_filters(self, filters: list[dict[str, Any]]) -> list[dict[str, Any]]:
        errors: dict[str, ErrorDetail] = {}
        for field in ("id", "serial"):
            values = [row[field] for row in filters]
            for index in find_duplicate_indexes(values):
                detail = f"{field} {values[index]} occurs twice in the job."
                errors[f"{index}.{field}"] = ErrorDetail(detail, f"duplicate_{field}")
        if errors:
            raise ValidationError(errors)
        return filters

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        unassigned_image_ids = set(attrs["image_ids"])
        for index, row in enumerate(attrs["filters"]):
            image_ids = set(row.get("image_ids", ()))
            if not image_ids <= unassigned_image_ids:
                raise InvalidFieldError(
                    field=f"filters.{index}.image_ids",
                    code="invalid_filter_image",
                    detail="Each id must be in the job's image_ids and belong to only one filter.",
                )
            unassigned_image_ids -= image_ids
        return attrs


class JobSubmissionSerializer(JobContentSerializer):
    id = serializers.UUIDField()


class JobEditSerializer(JobContentSerializer):
    version = serializers.IntegerField(
        required=False, help_text="The version that the client edited. 409 if it has changed."
    )


class SerialWarningQuerySerializer(serializers.Serializer[Any]):
    serial = serializers.ListField(
        child=SerialField(), source="serials", min_length=1, max_length=MAX_FILTERS_PER_JOB
    )
    job_id = serializers.UUIDField(required=False, help_text="The job that is being edited.")
