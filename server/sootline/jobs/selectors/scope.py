"""What each actor may see. Every lookup starts here, so anything else is a 404."""

from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from sootline.accounts.models import User
from sootline.core.roles import STAFF_ROLES, Role
from sootline.jobs.models import Job, QcRound, Report


def build_scope_condition(*, actor: User) -> Q:
    if actor.role == Role.ADMIN:
        return Q()
    if actor.role == Role.OEM:
        return Q(organisation=actor.organisation)
    return Q(centre=actor.centre)


def get_visible_jobs(*, actor: User) -> QuerySet[Job]:
    return Job.objects.filter(build_scope_condition(actor=actor))


def is_in_scope(*, organisation_id: UUID, centre_id: UUID | None, actor: User) -> bool:
    """The rule of `build_scope_condition`, for the columns of a job that is already loaded."""
    if actor.role == Role.ADMIN:
        return True
    if actor.role == Role.OEM:
        return organisation_id == actor.organisation_id
    return centre_id == actor.centre_id


def is_job_visible(*, job: Job, actor: User) -> bool:
    return is_in_scope(organisation_id=job.organisation_id, centre_id=job.centre_id, actor=actor)


def is_result_visible(*, result: QcRound | Report, actor: User) -> bool:
    """An OEM sees a round, its images and a report only once they have reached Delivery."""
    return actor.role != Role.OEM or result.released_at is not None


def get_visible_job(*, job_id: UUID, actor: User) -> Job:
    return get_object_or_404(get_visible_jobs(actor=actor), id=job_id)


def lock_visible_job(*, job_id: UUID, actor: User) -> Job:
    """Lock the job's row. Every write to a job or to its filters and files takes this lock."""
    # The response to a write names the creator, and a join costs less than a second query.
    jobs = get_visible_jobs(actor=actor).select_related("created_by")
    job = get_object_or_404(jobs.select_for_update(no_key=True, of=["self"]), id=job_id)
    if actor.role in STAFF_ROLES:
        # Saves the query that would load the same centre again.
        job.centre = actor.centre
    return job
