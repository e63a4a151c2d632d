from typing import Any

from rest_framework import serializers

from sootline.accounts.models import User
from sootline.accounts.serializers.fields import EmailField
from sootline.accounts.serializers.organisations import OrganisationSerializer
from sootline.centres.models import Centre
from sootline.centres.serializers import CentreSummarySerializer
from sootline.core.roles import EMPLOYEE_ROLES
from sootline.core.serializers import PhoneField, SearchQuerySerializer

EMPLOYEE_ROLE_CHOICES = [(role.value, role.label) for role in EMPLOYEE_ROLES]


class MeSerializer(serializers.ModelSerializer[User]):
    organisation = OrganisationSerializer(allow_null=True)
    centre = CentreSummarySerializer(allow_null=True)

    class Meta:
        model = User
        fields = ["id", "name", "email", "phone", "role", "is_owner", "organisation", "centre"]


class ProfileSerializer(serializers.ModelSerializer[User]):
    phone = PhoneField()

    class Meta:
        model = User
        fields = ["name", "phone"]


class EmployeeSerializer(serializers.ModelSerializer[User]):
    role = serializers.ChoiceField(EMPLOYEE_ROLE_CHOICES)
    centre_id = serializers.UUIDField(allow_null=True)
    centre = CentreSummarySerializer(allow_null=True)

    class Meta:
        model = User
        fields = [
            "id",
            "name",
            "email",
            "phone",
            "role",
            "centre_id",
            "centre",
            "is_active",
            "has_temporary_password",
            "temporary_password_expires_at",
            "created_at",
        ]


class CreatedEmployeeSerializer(EmployeeSerializer):
    temporary_password = serializers.SerializerMethodField(help_text="Returned only this once.")

    class Meta(EmployeeSerializer.Meta):
        fields = [*EmployeeSerializer.Meta.fields, "temporary_password"]

    def get_temporary_password(self, employee: User) -> str:
        return str(self.context["temporary_password"])


class EmployeeQuerySerializer(SearchQuerySerializer):
    role = serializers.ChoiceField(EMPLOYEE_ROLE_CHOICES, required=False)
    centre_id = serializers.UUIDField(required=False)
    is_active = serializers.BooleanField(required=False, allow_null=True)


class EmployeeInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=120)
    email = EmailField()
    phone = PhoneField(required=False, allow_blank=True)
    role = serializers.ChoiceField(EMPLOYEE_ROLE_CHOICES)
    centre_id = serializers.PrimaryKeyRelatedField(
        source="centre",
        queryset=Centre.objects.all(),
        pk_field=serializers.UUIDField(),
        required=False,
        allow_null=True,
        help_text="Required for centre staff, and ignored for an admin.",
    )
    is_active = serializers.BooleanField(required=False)
