from typing import Any

from rest_framework import serializers

from sootline.accounts.serializers.fields import (
    EmailField,
    GstinField,
    NewPasswordField,
    PasswordField,
)
from sootline.core.serializers import PhoneField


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


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField()


class AccessTokenSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()


class TokenPairSerializer(AccessTokenSerializer, RefreshTokenSerializer):
    pass
