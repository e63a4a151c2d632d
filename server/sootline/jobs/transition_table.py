"""Every status change that a job can make, and the roles that may make it."""

from typing import NamedTuple

from sootline.core.roles import STAFF_ROLES, Role
from sootline.jobs.models import OPEN_STATUSES, UNACCEPTED_STATUSES, JobAction, JobStatus

OEM = (Role.OEM,)
ADMIN = (Role.ADMIN,)
STAFF = STAFF_ROLES


class Transition(NamedTuple):
    from_status: JobStatus
    action: JobAction
    to_status: JobStatus
    roles: tuple[Role, ...]


# No role requests this transition: it follows from the deactivation of the job's centre.
CENTRE_DEACTIVATION = Transition(
    JobStatus.CENTRE_SELECTED, JobAction.DEACTIVATE_CENTRE, JobStatus.APPROVED, ()
)

TRANSITIONS = (
    Transition(JobStatus.SUBMITTED, JobAction.APPROVE, JobStatus.APPROVED, ADMIN),
    Transition(JobStatus.SUBMITTED, JobAction.REJECT, JobStatus.REJECTED, ADMIN),
    Transition(JobStatus.REJECTED, JobAction.RESUBMIT, JobStatus.SUBMITTED, OEM),
    Transition(JobStatus.APPROVED, JobAction.SELECT_CENTRE, JobStatus.CENTRE_SELECTED, OEM),
    Transition(JobStatus.CENTRE_SELECTED, JobAction.ACCEPT, JobStatus.ACCEPTED, STAFF),
    Transition(JobStatus.CENTRE_SELECTED, JobAction.TRANSFER, JobStatus.CENTRE_SELECTED, STAFF),
    Transition(JobStatus.CENTRE_SELECTED, JobAction.REJECT, JobStatus.APPROVED, STAFF),
    CENTRE_DEACTIVATION,
    Transition(JobStatus.ACCEPTED, JobAction.ADVANCE, JobStatus.LOGISTICS, STAFF),
    Transition(JobStatus.LOGISTICS, JobAction.ADVANCE, JobStatus.PROCESSING, STAFF),
    Transition(JobStatus.PROCESSING, JobAction.ADVANCE, JobStatus.QUALITY_CHECK, STAFF),
    Transition(JobStatus.QUALITY_CHECK, JobAction.ADVANCE, JobStatus.DELIVERY, STAFF),
    Transition(JobStatus.QUALITY_CHECK, JobAction.REWORK, JobStatus.PROCESSING, STAFF),
    Transition(JobStatus.DELIVERY, JobAction.ADVANCE, JobStatus.DELIVERED, STAFF),
    Transition(JobStatus.DELIVERED, JobAction.CLOSE, JobStatus.CLOSED, OEM),
    Transition(JobStatus.DELIVERED, JobAction.DISPUTE, JobStatus.DISPUTED, OEM),
    Transition(JobStatus.DISPUTED, JobAction.ADVANCE, JobStatus.PROCESSING, STAFF),
    Transition(JobStatus.DISPUTED, JobAction.DECLINE_DISPUTE, JobStatus.DELIVERED, ADMIN),
    *(
        Transition(status, JobAction.CANCEL, JobStatus.CANCELLED, OEM)
        for status in UNACCEPTED_STATUSES
    ),
    *(Transition(status, JobAction.CANCEL, JobStatus.CANCELLED, ADMIN) for status in OPEN_STATUSES),
)


def get_transitions(*, status: str, role: str) -> dict[JobAction, Transition]:
    """Return, by action, the transitions that `role` may make from `status`."""
    return {
        row.action: row for row in TRANSITIONS if row.from_status == status and role in row.roles
    }


def has_action(*, role: str, action: JobAction) -> bool:
    """Return whether `role` may take `action` from any status."""
    return any(row.action == action and role in row.roles for row in TRANSITIONS)
