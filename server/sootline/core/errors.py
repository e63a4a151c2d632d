"""API errors. Clients branch on `code`, so a published code never changes.

Subclass one of these for each cause and set `default_code` and `default_detail`.
"""

from rest_framework import status
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError


class InvalidFieldError(ValidationError):
    """A 400 for one request field, for checks that run outside a serializer."""

    def __init__(self, *, field: str, code: str, detail: str) -> None:
        super().__init__({field: [ErrorDetail(detail, code)]})


class ForbiddenError(APIException):
    status_code = status.HTTP_403_FORBIDDEN
    default_code = "permission_denied"
    default_detail = "The user's role does not allow this action."


class NotFoundError(APIException):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "not_found"
    default_detail = "Not found."


class ConflictError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "conflict"
    default_detail = "The request conflicts with the current state of the resource."


class PayloadTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"
    default_detail = "The request body exceeds the size limit."


class UnprocessableError(APIException):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = "unprocessable"
    default_detail = "The resource lacks data that this action requires."


class DatabaseUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "database_unavailable"
    default_detail = "The database is unavailable. Repeat the request later."


class StorageUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "storage_unavailable"
    default_detail = "The file storage is unavailable. Repeat the request later."


def build_error_body(error: APIException) -> dict[str, object]:
    """Return the standard body for a 4xx that is raised outside a DRF view."""
    return {
        "type": "client_error",
        "errors": [{"code": error.default_code, "detail": str(error.detail), "attr": None}],
    }
