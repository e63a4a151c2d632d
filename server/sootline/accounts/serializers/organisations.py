from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sootline.accounts.models import Organisation, OrganisationStatus, User
from sootline.core.serializers import GstinField, SearchQuerySerializer


class OrganisationSerializer(serializers.ModelSerializer[Organisation]):
    class Meta:
        model = Organisation
        fields = [
            "id",
            "name",
            "gstin",
            "state_code",
            "address",
            "status",
            "reject_reason",
            "created_at",
        ]


class OrganisationOwnerSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "name", "email", "phone"]


class OrganisationReviewSerializer(OrganisationSerializer):
    """An organisation with what an admin needs in order to decide on it."""

    owner = serializers.SerializerMethodField()
    has_duplicate_gstin = serializers.BooleanField(
        help_text="Another Pending or Approved organisation has the same GSTIN."
    )
    is_gstin_taken = serializers.BooleanField(
        help_text="Another Approved organisation has the same GSTIN, which blocks approval."
    )

    class Meta(OrganisationSerializer.Meta):
        fields = [
            *OrganisationSerializer.Meta.fields,
            "owner",
            "has_valid_gstin_checksum",
            "has_duplicate_gstin",
            "is_gstin_taken",
        ]

    @extend_schema_field(OrganisationOwnerSerializer(allow_null=True))
    def get_owner(self, organisation: Any) -> dict[str, Any] | None:
        owners = organisation.owners
        return OrganisationOwnerSerializer(owners[0]).data if owners else None


class OrganisationCountsSerializer(serializers.Serializer[Any]):
    pending = serializers.IntegerField()
    approved = serializers.IntegerField()
    rejected = serializers.IntegerField()


class OrganisationQuerySerializer(SearchQuerySerializer):
    status = serializers.ChoiceField(OrganisationStatus.choices, required=False)


class OrganisationApprovalSerializer(serializers.Serializer[Any]):
    gstin = GstinField(help_text="The GSTIN that the admin saw.")


class OrganisationInputSerializer(serializers.ModelSerializer[Organisation]):
    """An omitted state_code follows gstin."""

    gstin = GstinField()

    class Meta:
        model = Organisation
        fields = ["name", "gstin", "state_code", "address"]
