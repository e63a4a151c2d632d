from sootline.jobs.models.choices import (
    CLOSED_STATUSES,
    EDITABLE_STATUSES,
    OPEN_STATUSES,
    PROMISED_STATUSES,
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
from sootline.jobs.models.comment import Comment
from sootline.jobs.models.files import JobImage, Report
from sootline.jobs.models.filter import (
    MEASUREMENT_FIELDS,
    MEASUREMENT_PAIRS,
    SERIAL_PATTERN,
    Filter,
    QcRound,
)
from sootline.jobs.models.history import PromisedDateChange, StageEvent, Transfer
from sootline.jobs.models.job import Job, TicketCounter
from sootline.jobs.models.performance import CentrePerformance

__all__ = [
    "CLOSED_STATUSES",
    "EDITABLE_STATUSES",
    "MEASUREMENT_FIELDS",
    "MEASUREMENT_PAIRS",
    "OPEN_STATUSES",
    "PROMISED_STATUSES",
    "QC_STATUSES",
    "SERIAL_PATTERN",
    "STATUSES_WITHOUT_CENTRE",
    "UNACCEPTED_STATUSES",
    "CentrePerformance",
    "CleaningMethod",
    "Comment",
    "FailureReason",
    "Filter",
    "FilterType",
    "ImageKind",
    "Job",
    "JobAction",
    "JobImage",
    "JobStatus",
    "JobTab",
    "PromisedDateChange",
    "QcRound",
    "Report",
    "ReportSource",
    "RequirementCode",
    "StageEvent",
    "TicketCounter",
    "Transfer",
]
