from typing import Any

from auditlog.models import LogEntry
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sootline.accounts.models import User
from sootline.audit.changes import AuditChange, describe_changes
from sootline.audit.subjects import (
    ACTIONS_BY_NUMBER,
    AuditAction,
    AuditSubjectType,
    get_subject_name,
)
from sootline.core.serializers import SearchQuerySerializer


class AuditActorSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "name", "role"]


class AuditChangeSerializer(serializers.Serializer[Any]):
    """Values are display text, or null if empty. A password has null on both sides."""

    field = serializers.CharField()
    field_label = serializers.CharField()
    before = serializers.CharField(allow_null=True)
    after = serializers.CharField(allow_null=True)


class AuditEntrySerializer(serializers.Serializer[LogEntry]):
    id = serializers.IntegerField()
    occurred_at = serializers.DateTimeField(source="timestamp")
    actor = AuditActorSerializer(allow_null=True, help_text="Null for a management command.")
    action = serializers.SerializerMethodField()
    subject_type = serializers.ChoiceField(AuditSubjectType.choices)
    subject_id = serializers.UUIDField(source="object_pk")
    subject_name = serializers.SerializerMethodField()
    changes = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(AuditAction.choices))
    def get_action(self, entry: LogEntry) -> str:
        return ACTIONS_BY_NUMBER[entry.action]

    def get_subject_name(self, entry: LogEntry) -> str:
        return get_subject_name(entry)

    @extend_schema_field(AuditChangeSerializer(many=True))
    def get_changes(self, entry: LogEntry) -> list[AuditChange]:
        return describe_changes(entry)


class AuditQuerySerializer(SearchQuerySerializer):
    subject_type = serializers.ChoiceField(AuditSubjectType.choices, required=False)
    subject_id = serializers.UUIDField(required=False)
    actor_id = serializers.UUIDField(required=False)
    changed_field = serializers.CharField(
        max_length=40, required=False, help_text="A change's `field`, such as `role`."
    )
    date_from = serializers.DateField(required=False)
    date_to = serializers.DateField(required=False)
