from datetime import UTC

from django.utils import timezone


def assert_matches_serializer(body, serializer_class):
    """A round trip drops undeclared fields, refuses missing ones and converts wrong types."""
    serializer = serializer_class(data=body)
    assert serializer.is_valid(), serializer.errors
    with timezone.override(UTC):
        assert serializer.data == body
