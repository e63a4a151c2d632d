"""The only code that changes the status of a job."""

from collections.abc import Collection, Sequence
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from sootline.accounts.models import User
from sootline.centres.models import Centre
from sootline.core.errors import ForbiddenError, InvalidFieldError
from sootline.jobs.errors import CentreUnavailableError, InvalidTransitionError
from sootline.jobs.models import ImageKind, Job, JobAction, JobStatus, StageEvent, Transfer
from sootline.jobs.selectors.quality_check import list_failed_serials
from sootline.jobs.selectors.scope import lock_visible_job
from sootline.jobs.services.access import get_approved_organisation, require_version
from sootline.jobs.services.attachments import attach_images, lock_images
from sootline.jobs.services.rounds import release_rounds, start_rounds
from sootline.jobs.transition_table import (
    CENTRE_DEACTIVATION,
    Transition,
    get_transitions,
    has_action,
)
from sootline.notifications.services import notify_job_transition


@transaction.atomic
def transition_job(
    *,
    job_id: UUID,
    actor: User,
    action: JobAction,
    from_status: str | None = None,
    to_status: str | None = None,
    version: int | None = None,
    note: str = "",
    centre_id: UUID | None = None,
    filter_ids: Collection[UUID] | None = None,
    image_ids: Sequence[UUID] = (),
) -> Job:
    """Apply `action` as the transition table allows.

    `from_status`, `to_status` and `version`, if given, must match. `note` holds the reason of an
    action that needs one, `centre_id` the target of a selection or a transfer, `filter_ids` the
    filters of a rework or a dispute (all by default), and `image_ids` a dispute's held images.
    """
    # A deactivation locks the centre and then its jobs; the same order here prevents a deadlock.
    centre = lock_centre(centre_id) if centre_id else None
    job = lock_visible_job(job_id=job_id, actor=actor)
    transition = get_requested_transition(
        job=job, actor=actor, action=action, from_status=from_status, to_status=to_status
    )
    require_version(job=job, version=version)

    if action == JobAction.RESUBMIT:
        get_approved_organisation(actor=actor)
    if transition.to_status == JobStatus.CENTRE_SELECTED:
        validate_target_centre(job=job, centre=centre)
    names_filters = action in (JobAction.REWORK, JobAction.DISPUTE)
    named_ids = resolve_filter_ids(job=job, filter_ids=filter_ids) if names_filters else []

    event = apply_transition(
        job=job, actor=actor, transition=transition, note=note, centre=centre, filter_ids=named_ids
    )
    if image_ids:
        images = lock_images(
            job_id=job.id, kind=ImageKind.DISPUTE, image_ids=image_ids, actor=actor
        )
        attach_images(job=job, images=images, event=event)
    return job


@transaction.atomic
def return_unaccepted_jobs(*, centre: Centre, actor: User) -> None:
    """Return a deactivated centre's incoming jobs to Approved. The caller locks the centre."""
    jobs = Job.objects.filter(centre=centre, status=CENTRE_DEACTIVATION.from_status)
    for job in jobs.select_for_update(no_key=True):
        apply_transition(job=job, actor=actor, transition=CENTRE_DEACTIVATION)


def lock_centre(centre_id: UUID) -> Centre | None:
    # FOR UPDATE would also block the foreign key checks of transfers out of this centre.
    return Centre.objects.select_for_update(no_key=True).filter(id=centre_id).first()


def get_requested_transition(
    *, job: Job, actor: User, action: JobAction, from_status: str | None, to_status: str | None
) -> Transition:
    if not has_action(role=actor.role, action=action):
        raise ForbiddenError(f"Role {actor.role} cannot take action {action}.")
    if from_status not in (None, job.status):
        raise InvalidTransitionError(f"from_status is {from_status}, but the job is {job.status}.")
    transition = get_transitions(status=job.status, role=actor.role).get(action)
    if transition is None:
        raise InvalidTransitionError(f"Action {action} is not allowed in status {job.status}.")
    if to_status not in (None, transition.to_status):
        raise InvalidTransitionError(
            f"to_status is {to_status}, but {transition.to_status} follows {job.status}."
        )
    return transition


def validate_target_centre(*, job: Job, centre: Centre | None) -> None:
    if centre is None or not centre.is_selectable:
        raise CentreUnavailableError("centre_id is not an active centre that accepts jobs.")
    if centre.id == job.centre_id:
        raise CentreUnavailableError("centre_id is already the job's centre.")


def resolve_filter_ids(*, job: Job, filter_ids: Collection[UUID] | None) -> list[UUID]:
    job_filter_ids = list(job.filters.order_by("position").values_list("id", flat=True))
    if not filter_ids:
        return job_filter_ids
    if unknown_ids := set(filter_ids) - set(job_filter_ids):
        raise InvalidFieldError(
            field="filter_ids",
            code="unknown_filter",
            detail=f"Filter {min(unknown_ids)} does not belong to the job.",
        )
    return [filter_id for filter_id in job_filter_ids if filter_id in filter_ids]


def apply_transition(
    *,
    job: Job,
    actor: User,
    transition: Transition,
    note: str = "",
    centre: Centre | None = None,
    filter_ids: Collection[UUID] = (),
) -> StageEvent:
    now = timezone.now()
    former_centre_id = job.centre_id
    previous_event = job.events.latest("sequence")
    event = StageEvent.objects.create(
        job=job,
        sequence=previous_event.sequence + 1,
        action=transition.action,
        from_status=transition.from_status,
        to_status=transition.to_status,
        actor=actor,
        note=note,
        filter_ids=list(filter_ids),
        stage_duration=now - job.status_changed_at,
        stage_centre_id=former_centre_id,
        occurred_at=now,
    )

    match transition.from_status, transition.to_status:
        case _, JobStatus.APPROVED | JobStatus.CENTRE_SELECTED:
            job.centre = centre
        case _, JobStatus.ACCEPTED:
            job.accepted_at = now
        case JobStatus.QUALITY_CHECK, JobStatus.PROCESSING:
            start_rounds(job=job, filter_ids=filter_ids, now=now)
        # A dispute's rounds start only here, because an admin may still decline the dispute.
        case JobStatus.DISPUTED, JobStatus.PROCESSING:
            start_rounds(job=job, filter_ids=previous_event.filter_ids, now=now)
        case _, JobStatus.DELIVERY:
            release_rounds(job=job, now=now)
        case _, JobStatus.DELIVERED:
            job.first_delivered_at = job.first_delivered_at or now
        case _, JobStatus.CLOSED:
            job.closed_at = now

    if former_centre_id and centre:
        Transfer.objects.create(
            job=job,
            event=event,
            from_centre_id=former_centre_id,
            to_centre=centre,
            reason=note,
            occurred_at=now,
        )
    job.status = transition.to_status
    job.status_changed_at = job.updated_at = now
    job.save()
    notify_job_transition(
        job=job,
        event=event,
        former_centre_id=former_centre_id,
        failed_serials=list_failed_serials(job=job) if job.status == JobStatus.DELIVERY else (),
    )
    return event
