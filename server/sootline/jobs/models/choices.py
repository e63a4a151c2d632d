from django.db import models


class JobStatus(models.TextChoices):
    SUBMITTED = "Submitted"
    APPROVED = "Approved"
    REJECTED = "Rejected"
    CENTRE_SELECTED = "CentreSelected"
    ACCEPTED = "Accepted"
    LOGISTICS = "Logistics"
    PROCESSING = "Processing"
    QUALITY_CHECK = "QualityCheck"
    DELIVERY = "Delivery"
    DELIVERED = "Delivered"
    DISPUTED = "Disputed"
    CLOSED = "Closed"
    CANCELLED = "Cancelled"


CLOSED_STATUSES = (JobStatus.REJECTED, JobStatus.CLOSED, JobStatus.CANCELLED)
OPEN_STATUSES = tuple(status for status in JobStatus if status not in CLOSED_STATUSES)
STATUSES_WITHOUT_CENTRE = (JobStatus.SUBMITTED, JobStatus.APPROVED, JobStatus.REJECTED)
UNACCEPTED_STATUSES = (JobStatus.SUBMITTED, JobStatus.APPROVED, JobStatus.CENTRE_SELECTED)
QC_STATUSES = (JobStatus.PROCESSING, JobStatus.QUALITY_CHECK)
EDITABLE_STATUSES = (JobStatus.SUBMITTED, JobStatus.REJECTED)
# A job is often rejected or cancelled because its details are wrong.
ABANDONED_STATUSES = (JobStatus.REJECTED, JobStatus.CANCELLED)
# The centre owes the filters, so a promised date applies.
PROMISED_STATUSES = (JobStatus.ACCEPTED, JobStatus.LOGISTICS, *QC_STATUSES, JobStatus.DELIVERY)


class JobAction(models.TextChoices):
    SUBMIT = "submit"
    APPROVE = "approve"
    REJECT = "reject"
    RESUBMIT = "resubmit"
    SELECT_CENTRE = "select_centre"
    ACCEPT = "accept"
    TRANSFER = "transfer"
    DEACTIVATE_CENTRE = "deactivate_centre"
    ADVANCE = "advance"
    REWORK = "rework"
    CLOSE = "close"
    DISPUTE = "dispute"
    DECLINE_DISPUTE = "decline_dispute"
    CANCEL = "cancel"


class JobTab(models.TextChoices):
    ALL = "all"
    ACTIVE = "active"
    CLOSED = "closed"
    INCOMING = "incoming"
    IN_PROGRESS = "in_progress"
    DONE = "done"


class FilterType(models.TextChoices):
    DPF = "DPF", "DPF"
    DOC = "DOC", "DOC"
    DOC_DPF = "DOC_DPF", "DOC and DPF"
    SCR = "SCR", "SCR"
    OTHER = "OTHER", "Other"


class FailureReason(models.TextChoices):
    CRACKED = "cracked"
    MELTED = "melted"
    SOOT_BYPASS = "soot_bypass"
    OIL_OR_COOLANT = "oil_or_coolant"
    LOOSE_CORE = "loose_core"
    HOUSING_DAMAGE = "housing_damage"
    STILL_RESTRICTED = "still_restricted"
    OTHER = "other"


class CleaningMethod(models.TextChoices):
    PNEUMATIC = "pneumatic"
    THERMAL = "thermal"
    AQUEOUS = "aqueous"
    ULTRASONIC = "ultrasonic"


class ImageKind(models.TextChoices):
    INTAKE = "intake"
    AFTER = "after"
    DISPUTE = "dispute"
    RECEIPT = "receipt"
    COMMENT = "comment"


class ReportSource(models.TextChoices):
    UPLOADED = "uploaded"
    GENERATED = "generated"


class RequirementCode(models.TextChoices):
    MISSING_QC_VALUES = "missing_qc_values"
    MISSING_AFTER_IMAGE = "missing_after_image"
    MISSING_REPORT = "missing_report"
    OUTDATED_REPORT = "outdated_report"
