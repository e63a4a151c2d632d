"""Input fields. They read numbers and serials as the clients' parsers do."""

import re
from decimal import Decimal
from typing import Any
from uuid import UUID

from rest_framework import serializers

from sootline.jobs.models import SERIAL_PATTERN
from sootline.jobs.search import normalize_typed_text

# Ungrouped, or in Indian (1,25,000) or international (125,000) groups.
WHOLE_NUMBER_PATTERN = re.compile(r"\d+|[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3}")
MEASUREMENT_PATTERN = re.compile(r"-?(\d+([.,]\d*)?|[.,]\d+)")


class WholeNumberField(serializers.IntegerField):
    def to_internal_value(self, data: Any) -> int:
        if isinstance(data, str):
            text = normalize_typed_text(data)
            if not WHOLE_NUMBER_PATTERN.fullmatch(text):
                self.fail("invalid")
            data = re.sub("[, ]", "", text)
        return super().to_internal_value(data)


class MeasurementField(serializers.DecimalField):
    """An optional value in kPa or kg, above zero. A comma is a decimal separator."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_digits=7,
            decimal_places=3,
            min_value=Decimal("0.001"),
            allow_null=True,
            required=False,
            **kwargs,
        )

    def to_internal_value(self, data: Any) -> Decimal:
        text = normalize_typed_text(str(data))
        if not MEASUREMENT_PATTERN.fullmatch(text):
            self.fail("invalid")
        return super().to_internal_value(Decimal(text.replace(",", ".")).normalize())


class SerialField(serializers.CharField):
    default_error_messages = {
        "invalid_serial": "A serial has 4 to 30 characters: letters, digits and hyphens."
    }

    def to_internal_value(self, data: str) -> str:
        text = normalize_typed_text(super().to_internal_value(data))
        if not text.isascii() or not re.fullmatch(SERIAL_PATTERN, text.upper()):
            self.fail("invalid_serial")
        return text.upper()


class IdListField(serializers.ListField):
    child = serializers.UUIDField()
    default_error_messages = {"duplicate_id": "The list contains an id twice."}

    def to_internal_value(self, data: list[Any]) -> list[UUID]:
        ids = super().to_internal_value(data)
        if len(set(ids)) < len(ids):
            self.fail("duplicate_id")
        return ids
