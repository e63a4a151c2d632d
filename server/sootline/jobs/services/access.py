"""Checks that several services make before they write."""

from uuid import UUID

from sootline.accounts.errors import OrganisationNotApprovedError
from sootline.accounts.models import Organisation, User
from sootline.core.errors import ForbiddenError, NotFoundError
from sootline.core.roles import STAFF_ROLES
from sootline.jobs.errors import QcLockedError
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


def get_editable_round(*, job: Job, filter_id: UUID) -> QcRound:
    rounds = QcRound.objects.filter(filter_id=filter_id, filter__job=job).select_related("filter")
    qc_round = rounds.order_by("number").last()
    if qc_round is None:
        raise NotFoundError(f"Filter {filter_id} does not belong to the job.")
    require_qc_status(job=job)
    if qc_round.finished_at:
        raise QcLockedError(f"Filter {qc_round.filter.serial} has no open round.")
    return qc_round
