import re
from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from sootline.accounts.gstin import GSTIN_PATTERN, normalize_gstin
from sootline.accounts.models import UserManager


class EmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: str) -> str:
        return UserManager.normalize_email(super().to_internal_value(data))


class GstinField(serializers.CharField):
    default_error_messages = {
        "gstin_invalid_format": "A GSTIN has 15 characters, in the form 22AAAAA0000A1Z5."
    }

    def to_internal_value(self, data: str) -> str:
        gstin = normalize_gstin(super().to_internal_value(data))
        if not re.fullmatch(GSTIN_PATTERN, gstin):
            self.fail("gstin_invalid_format")
        return gstin


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class NewPasswordField(PasswordField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validators=[validate_password], **kwargs)
