from rest_framework.exceptions import ErrorDetail

from sootline.core.errors import ConflictError, PayloadTooLargeError, UnprocessableError
from sootline.jobs.models import RequirementCode
from sootline.jobs.requirements import MissingRequirement

REQUIREMENT_MESSAGES = {
    RequirementCode.MISSING_QC_VALUES: "Filter {serial} lacks QC values.",
    RequirementCode.MISSING_AFTER_IMAGE: "Filter {serial} lacks an after image.",
    RequirementCode.MISSING_REPORT: "The job lacks a report.",
    RequirementCode.OUTDATED_REPORT: "The report predates the latest QC change.",
}


class InvalidTransitionError(ConflictError):
    default_code = "invalid_transition"


class IdConflictError(ConflictError):
    default_code = "id_conflict"


class CentreUnavailableError(ConflictError):
    default_code = "centre_unavailable"


class QcLockedError(ConflictError):
    default_code = "qc_locked"


class JobLockedError(ConflictError):
    default_code = "job_locked"


class RoundChangedError(ConflictError):
    default_code = "round_changed"


class VersionConflictError(ConflictError):
    default_code = "version_conflict"


class FileTooLargeError(PayloadTooLargeError):
    default_code = "file_too_large"

    def __init__(self, *, size_bytes: int, max_bytes: int) -> None:
        super().__init__(f"file has {size_bytes} bytes; the limit is {max_bytes}.")


class TooManyPixelsError(PayloadTooLargeError):
    default_code = "too_many_pixels"

    def __init__(self, *, max_pixels: int, max_side: int) -> None:
        super().__init__(f"The image has more than {max_pixels} pixels, or {max_side} on a side.")


class MissingRequirementsError(UnprocessableError):
    """Reports one error for each requirement, under `filters.<serial>` or `report`."""

    def __init__(self, requirements: list[MissingRequirement]) -> None:
        details: dict[str, list[ErrorDetail]] = {}
        for requirement in requirements:
            code, serial = requirement["code"], requirement["serial"]
            detail = ErrorDetail(REQUIREMENT_MESSAGES[code].format(serial=serial), code)
            details.setdefault(f"filters.{serial}" if serial else "report", []).append(detail)
        super().__init__(details)
