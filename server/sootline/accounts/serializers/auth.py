from typing import Any

from rest_framework import serializers

from sootline.accounts.serializers.fields import (
    EmailField,
    NewPasswordField,
    PasswordField,
)
from sootline.core.serializers import GstinField, PhoneField


class RegistrationSerializer(serializers.Serializer[Any]):
    company_name = serializers.CharField(max_length=200)
    gstin = GstinField()
    state_code = serializers.CharField(max_length=2)
    address = serializers.CharField(max_length=500)
    name = serializers.CharField(max_length=120)
    phone = PhoneField()
    email = EmailField()
    password = NewPasswordField()


class LoginSerializer(serializers.Serializer[Any]):
    email = EmailField()
    password = PasswordField()


class FirstPasswordSerializer(serializers.Serializer[Any]):
    email = EmailField()
    temporary_password = PasswordField()
    new_password = NewPasswordField()


class PasswordChangeSerializer(serializers.Serializer[Any]):
    current_password = PasswordField()
    new_password = NewPasswordField()


class AccountDeletionSerializer(serializers.Serializer[Any]):
    password = PasswordField()


class DeletedAccountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(help_text="The user whose local data the client now erases.")


class ResetCodeSerializer(serializers.Serializer[Any]):
    email = EmailField()


class MailedCodeSerializer(serializers.Serializer[Any]):
    email = EmailField()
    code = serializers.CharField(max_length=40, help_text="Case and separators are ignored.")


class PasswordResetSerializer(MailedCodeSerializer):
    new_password = NewPasswordField()


class InvitationAcceptanceSerializer(MailedCodeSerializer):
    name = serializers.CharField(max_length=120)
    phone = PhoneField()
    password = NewPasswordField()


class InvitationPreviewSerializer(serializers.Serializer[Any]):
    organisation_name = serializers.CharField()
    invited_by_name = serializers.CharField()
    replaced_organisation_name = serializers.CharField(
        allow_null=True, help_text="The address's unapproved registration, which accepting deletes."
    )


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField()


class AccessTokenSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()


class TokenPairSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    pass
