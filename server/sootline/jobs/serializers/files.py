from typing import Any

from rest_framework import serializers

from sootline.core.errors import InvalidFieldError
from sootline.jobs.models import ImageKind, ReportSource


class ImageUploadSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    file = serializers.FileField()
    kind = serializers.ChoiceField(ImageKind.choices)
    filter_id = serializers.UUIDField(required=False, help_text="Required for an after image.")
    round_number = serializers.IntegerField(
        required=False, help_text="The round of an after image. 409 if a later one has started."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["kind"] == ImageKind.AFTER) != ("filter_id" in attrs):
            raise InvalidFieldError(
                field="filter_id",
                code="invalid",
                detail="filter_id is required for an after image and refused for any other kind.",
            )
        return attrs


class JobImageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ImageKind.choices)
    filter_id = serializers.UUIDField(allow_null=True)
    event_id = serializers.UUIDField(allow_null=True, help_text="Of a dispute or receipt image.")
    round_number = serializers.IntegerField(allow_null=True)
    storage_key = serializers.CharField()
    url = serializers.CharField(help_text="Signed, and valid for one hour.")
    thumbnail_url = serializers.CharField(help_text="Signed, and valid for one hour.")
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class ReportUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField()


class ReportQuerySerializer(serializers.Serializer[Any]):
    revision = serializers.IntegerField(required=False, help_text="Defaults to the latest.")


class JobReportSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    revision = serializers.IntegerField()
    file_name = serializers.CharField()
    # The metaclass removes declared fields from the class, so this does not shadow `Field.source`.
    source = serializers.ChoiceField(ReportSource.choices)  # type: ignore[assignment]
    size_bytes = serializers.IntegerField()
    is_outdated = serializers.BooleanField(help_text="True after a QC change or a newer revision.")
    created_at = serializers.DateTimeField()
