"""Checks that several services make before they write."""

from uuid import UUID

from sootline.accounts.errors import OrganisationNotApprovedError
from sootline.accounts.models import Organisation, User
from sootline.core.errors import ForbiddenError, NotFoundError
from sootline.core.roles import STAFF_ROLES
from sootline.jobs.change_rules import ChangeRule
from sootline.jobs.errors import (
    JobLockedError,
    QcLockedError,
    RoundChangedError,
    VersionConflictError,
)
from sootline.jobs.models import QC_STATUSES, Job, QcRound
from sootline.jobs.selectors.scope import lock_visible_job


def get_approved_organisation(*, actor: User) -> Organisation:
    if actor.organisation is None:
        raise ForbiddenError(f"Role {actor.role} cannot submit jobs.")
    if not actor.organisation.is_approved:
        raise OrganisationNotApprovedError
    return actor.organisation


def lock_job_for_staff(*, job_id: UUID, actor: User) -> Job:
    job = lock_visible_job(job_id=job_id, actor=actor)
    if actor.role not in STAFF_ROLES:
        raise ForbiddenError(f"Role {actor.role} cannot change QC data.")
    return job


def require_qc_status(*, job: Job) -> None:
    if job.status not in QC_STATUSES:
        raise QcLockedError(f"QC data cannot change in status {job.status}.")


def lock_job_for_change(*, job_id: UUID, actor: User, rule: ChangeRule) -> Job:
    """Check the role only: a repeated request must succeed before `require_status` refuses it."""
    job = lock_visible_job(job_id=job_id, actor=actor)
    if actor.role not in rule.roles:
        raise ForbiddenError(f"Role {actor.role} cannot change {rule.subject}.")
    return job


def require_status(*, job: Job, rule: ChangeRule) -> None:
    if job.status not in rule.statuses:
        raise JobLockedError(f"Status {job.status} does not allow a change to {rule.subject}.")


def require_version(*, job: Job, version: int | None) -> None:
    if version not in (None, job.version):
        raise VersionConflictError(f"version is {version}, but the job is at {job.version}.")


def get_round(*, job: Job, filter_id: UUID, round_number: int | None) -> QcRound:
    """Return the filter's round `round_number`, or else its latest."""
    rounds = QcRound.objects.filter(filter_id=filter_id, filter__job=job).select_related("filter")
    if round_number is not None:
        rounds = rounds.filter(number=round_number)
    qc_round = rounds.order_by("number").last()
    if qc_round is None:
        raise NotFoundError(f"The job has no filter {filter_id} with such a round.")
    return qc_round


def require_editable_round(*, job: Job, qc_round: QcRound) -> None:
    job_filter = qc_round.filter
    if qc_round.number < job_filter.round_count:
        raise RoundChangedError(
            f"round_number is {qc_round.number}, but filter {job_filter.serial} has a later round."
        )
    require_qc_status(job=job)
    if qc_round.finished_at:
        raise QcLockedError(f"Filter {job_filter.serial} has no open round.")
