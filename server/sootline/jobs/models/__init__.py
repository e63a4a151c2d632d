from sootline.jobs.models.choices import (
    CLOSED_STATUSES,
    OPEN_STATUSES,
    QC_STATUSES,
    STATUSES_WITHOUT_CENTRE,
    UNACCEPTED_STATUSES,
    CleaningMethod,
    FailureReason,
    FilterType,
    ImageKind,
    JobAction,
    JobStatus,
    JobTab,
    ReportSource,
    RequirementCode,
)
from sootline.jobs.models.files import JobImage, Report
from sootline.jobs.models.filter import (
    MEASUREMENT_FIELDS,
    MEASUREMENT_PAIRS,
    SERIAL_PATTERN,
    Filter,
    QcRound,
)
from sootline.jobs.models.history import StageEvent, Transfer
from sootline.jobs.models.job import Job, TicketCounter

__all__ = [
    "CLOSED_STATUSES",
    "MEASUREMENT_FIELDS",
    "MEASUREMENT_PAIRS",
    "OPEN_STATUSES",
    "QC_STATUSES",
    "SERIAL_PATTERN",
    "STATUSES_WITHOUT_CENTRE",
    "UNACCEPTED_STATUSES",
    "CleaningMethod",
    "FailureReason",
    "Filter",
    "FilterType",
    "ImageKind",
    "Job",
    "JobAction",
    "JobImage",
    "JobStatus",
    "JobTab",
    "QcRound",
    "Report",
    "ReportSource",
    "RequirementCode",
    "StageEvent",
    "TicketCounter",
    "Transfer",
]
