from botocore.exceptions import BotoCoreError, ClientError
from django.core.exceptions import RequestDataTooBig, SuspiciousOperation
from django.db import InterfaceError, OperationalError
from drf_standardized_errors.handler import ExceptionHandler
from rest_framework.exceptions import ParseError
from s3transfer.exceptions import RetriesExceededError

from sootline.core.errors import (
    DatabaseUnavailableError,
    PayloadTooLargeError,
    StorageUnavailableError,
)

DATABASE_ERRORS = (InterfaceError, OperationalError)
# OSError comes from MEDIA_ROOT, or from the temporary file of a large upload.
STORAGE_ERRORS = (BotoCoreError, ClientError, RetriesExceededError, OSError)


class ApiExceptionHandler(ExceptionHandler):
    """Reports request limits as 4xx and outages as 503; the base class would answer 500."""

    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return PayloadTooLargeError()
        if isinstance(exc, SuspiciousOperation):
            return ParseError()
        if isinstance(exc, DATABASE_ERRORS):
            return DatabaseUnavailableError()
        if isinstance(exc, STORAGE_ERRORS):
            return StorageUnavailableError()
        return super().convert_known_exceptions(exc)
