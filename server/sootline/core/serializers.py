"""Serializer fields and helpers that several apps use."""

import re
from typing import Any

import phonenumbers
from rest_framework import serializers

from sootline.core.gstin import GSTIN_PATTERN, normalize_gstin
from sootline.core.text import normalize_identifier

MAX_TEXT_LENGTH = 2000


def validate_input(
    serializer_class: type[serializers.BaseSerializer[Any]], data: object, *, partial: bool = False
) -> dict[str, Any]:
    """Return the validated form of `data`, or raise a 400."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class LongTextField(serializers.CharField):
    """A note, reason or comment."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_TEXT_LENGTH, **kwargs)


class PhoneField(serializers.CharField):
    """A phone number as typed, Indian unless it has a country code, converted to E.164."""

    default_error_messages = {"invalid_phone": "Enter one valid phone number."}

    def to_internal_value(self, data: str) -> str:
        text = normalize_identifier(super().to_internal_value(data))
        try:
            number = phonenumbers.parse(text, "IN")
        except phonenumbers.NumberParseException:
            self.fail("invalid_phone")
        if not phonenumbers.is_valid_number(number):
            self.fail("invalid_phone")
        return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class GstinField(serializers.CharField):
    default_error_messages = {
        "gstin_invalid_format": "A GSTIN has 15 characters, in the form 22AAAAA0000A1Z5."
    }

    def to_internal_value(self, data: str) -> str:
        gstin = normalize_gstin(super().to_internal_value(data))
        if not re.fullmatch(GSTIN_PATTERN, gstin):
            self.fail("gstin_invalid_format")
        return gstin


class ReasonSerializer(serializers.Serializer[Any]):
    reason = LongTextField()


class SearchQuerySerializer(serializers.Serializer[Any]):
    search = serializers.CharField(max_length=100, allow_blank=True, default="")
