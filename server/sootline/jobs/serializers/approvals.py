from typing import Any

from rest_framework import serializers

from sootline.jobs.limits import MAX_JOBS_PER_APPROVAL


class JobApprovalSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    version = serializers.IntegerField(required=False, help_text="The version that the admin saw.")


class BulkApprovalSerializer(serializers.Serializer[Any]):
    jobs = serializers.ListSerializer[Any](
        child=JobApprovalSerializer(), allow_empty=False, max_length=MAX_JOBS_PER_APPROVAL
    )


class ApprovalResultSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    error_code = serializers.CharField(
        allow_null=True,
        help_text="Null if approved; else not_found, invalid_transition or version_conflict.",
    )
