"""The only entry points that change the status of a job."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from django.db import transaction

from sootline.accounts.models import User
from sootline.centres.models import Centre
from sootline.core.errors import ForbiddenError, InvalidFieldError
from sootline.jobs.errors import CentreUnavailableError, InvalidTransitionError
from sootline.jobs.models import Filter, ImageKind, Job, JobAction, JobStatus
from sootline.jobs.selectors.parties import Pickup, get_pickup_defaults
from sootline.jobs.selectors.records import JobRecords
from sootline.jobs.selectors.scope import lock_visible_job
from sootline.jobs.services.access import get_approved_organisation, require_version
from sootline.jobs.services.attachments import attach_images, lock_images
from sootline.jobs.services.promised_dates import validate_promised_date
from sootline.jobs.services.shipments import ShipmentValues, write_shipment
from sootline.jobs.services.stage_effects import apply_transition
from sootline.jobs.transition_table import (
    CENTRE_DEACTIVATION,
    Transition,
    get_transitions,
    has_action,
)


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
    pickup: Pickup | None = None,
    promised_date: date | None = None,
    shipment: ShipmentValues | None = None,
) -> JobRecords:
    """Apply `action` as the transition table allows, and return the job with its records.

    `from_status`, `to_status` and `version`, if given, must match. `note` holds the reason of an
    action that needs one, `centre_id` the target of a selection or a transfer, `filter_ids` the
    filters of a rework or a dispute (all by default), and `image_ids` a dispute's held images.
    `pickup` belongs to a selection, `promised_date` to an acceptance and `shipment` to an advance.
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
    if action == JobAction.SELECT_CENTRE:
        set_pickup(job=job, pickup=pickup or get_pickup_defaults(job=job, actor=actor))
    if promised_date:
        validate_promised_date(promised_date)
        job.promised_date = promised_date
    has_filters = action in (JobAction.REWORK, JobAction.DISPUTE)
    filters = resolve_filters(job=job, filter_ids=filter_ids) if has_filters else []

    records = JobRecords(job)
    event = apply_transition(
        records=records,
        actor=actor,
        transition=transition,
        note=note,
        centre=centre,
        filters=filters,
    )
    if image_ids:
        images = lock_images(
            job_id=job.id, kind=ImageKind.DISPUTE, image_ids=image_ids, actor=actor
        )
        attach_images(job=job, images=images, event=event)
    if shipment:
        write_shipment(job=job, event=event, values=shipment, actor=actor)
    return records


@transaction.atomic
def return_unaccepted_jobs(*, centre: Centre, actor: User) -> None:
    """Return a deactivated centre's incoming jobs to Approved. The caller locks the centre."""
    jobs = Job.objects.filter(centre=centre, status=CENTRE_DEACTIVATION.from_status)
    for job in jobs.select_for_update(no_key=True):
        apply_transition(records=JobRecords(job), actor=actor, transition=CENTRE_DEACTIVATION)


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


def set_pickup(*, job: Job, pickup: Pickup) -> None:
    job.pickup_address = pickup["address"]
    job.pickup_contact_name = pickup["contact_name"]
    job.pickup_contact_phone = pickup["contact_phone"]
    job.pickup_city_id = pickup.get("city_id")


def resolve_filters(*, job: Job, filter_ids: Collection[UUID] | None) -> list[Filter]:
    filters = list(job.filters.order_by("position"))
    if not filter_ids:
        return filters
    if unknown_ids := set(filter_ids) - {job_filter.id for job_filter in filters}:
        raise InvalidFieldError(
            field="filter_ids",
            code="unknown_filter",
            detail=f"Filter {min(unknown_ids)} does not belong to the job.",
        )
    return [job_filter for job_filter in filters if job_filter.id in filter_ids]
