from typing import Any

from rest_framework import serializers

from sootline.accounts.capabilities import Capability
from sootline.accounts.serializers.users import EMPLOYEE_ROLE_CHOICES


class RoleCapabilitySerializer(serializers.Serializer[Any]):
    capability = serializers.ChoiceField(Capability.choices)
    description = serializers.CharField()
    is_granted = serializers.BooleanField()


class RoleSummarySerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(EMPLOYEE_ROLE_CHOICES)
    holder_count = serializers.IntegerField(help_text="Active employees with this role.")
    capabilities = RoleCapabilitySerializer(
        many=True, help_text="Every capability, in the same order for each role."
    )
