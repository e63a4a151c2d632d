"""The notification kind of each job transition."""

from sootline.jobs.models import JobAction, JobStatus, StageEvent
from sootline.notifications.models import NotificationKind as Kind

# Actions whose target status does not identify them.
KINDS_BY_ACTION: dict[str, Kind] = {
    JobAction.TRANSFER: Kind.JOB_TRANSFERRED,
    JobAction.REWORK: Kind.JOB_REWORK,
    JobAction.DECLINE_DISPUTE: Kind.JOB_DISPUTE_DECLINED,
}

KINDS_BY_STATUS: dict[str, Kind] = {
    JobStatus.SUBMITTED: Kind.JOB_RESUBMITTED,
    JobStatus.APPROVED: Kind.JOB_APPROVED,
    JobStatus.REJECTED: Kind.JOB_REJECTED,
    JobStatus.CENTRE_SELECTED: Kind.JOB_CENTRE_SELECTED,
    JobStatus.ACCEPTED: Kind.JOB_ACCEPTED,
    JobStatus.LOGISTICS: Kind.JOB_LOGISTICS,
    JobStatus.PROCESSING: Kind.JOB_PROCESSING,
    JobStatus.QUALITY_CHECK: Kind.JOB_QUALITY_CHECK,
    JobStatus.DELIVERY: Kind.JOB_DELIVERY,
    JobStatus.DELIVERED: Kind.JOB_DELIVERED,
    JobStatus.DISPUTED: Kind.JOB_DISPUTED,
    JobStatus.CLOSED: Kind.JOB_CLOSED,
    JobStatus.CANCELLED: Kind.JOB_CANCELLED,
}

# The event's note is a reason that is addressed to the recipients.
KINDS_WITH_REASON = frozenset(
    {
        Kind.JOB_REJECTED,
        Kind.JOB_TRANSFERRED,
        Kind.JOB_RETURNED,
        Kind.JOB_DISPUTED,
        Kind.JOB_DISPUTE_DECLINED,
        Kind.JOB_CANCELLED,
    }
)


def get_event_kind(event: StageEvent) -> Kind:
    if (event.from_status, event.to_status) == (JobStatus.CENTRE_SELECTED, JobStatus.APPROVED):
        return Kind.JOB_RETURNED
    return KINDS_BY_ACTION.get(event.action) or KINDS_BY_STATUS[event.to_status]
