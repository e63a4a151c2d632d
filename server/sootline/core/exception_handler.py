from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from drf_standardized_errors.handler import ExceptionHandler
from rest_framework.exceptions import ParseError

from sootline.core.errors import PayloadTooLargeError


class ApiExceptionHandler(ExceptionHandler):
    """Reports Django's request limits as 4xx; the base class would answer 500."""

    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return PayloadTooLargeError()
        if isinstance(exc, SuspiciousOperation):
            return ParseError()
        return super().convert_known_exceptions(exc)
