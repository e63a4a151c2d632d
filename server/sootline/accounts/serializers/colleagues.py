from typing import Any

from rest_framework import serializers

from sootline.accounts.models import Invitation, User
from sootline.accounts.serializers.fields import EmailField


class OrganisationUserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "name", "email", "phone", "is_owner", "is_active", "created_at"]


class OwnershipTransferSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField()


class InvitationSerializer(serializers.ModelSerializer[Invitation]):
    invited_by_name = serializers.CharField(source="invited_by.name")

    class Meta:
        model = Invitation
        fields = ["id", "email", "invited_by_name", "expires_at", "is_expired", "created_at"]


class InvitationInputSerializer(serializers.Serializer[Any]):
    email = EmailField()
