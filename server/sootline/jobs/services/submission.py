from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.errors import NotFoundError
from sootline.jobs.errors import IdConflictError
from sootline.jobs.models import (
    ImageKind,
    Job,
    JobAction,
    JobStatus,
    StageEvent,
    TicketCounter,
)
from sootline.jobs.search import build_search_key
from sootline.jobs.services.access import get_approved_organisation
from sootline.jobs.services.attachments import attach_images, lock_images
from sootline.jobs.services.content import (
    JobContent,
    build_content_fields,
    compute_digest,
    create_filters,
)
from sootline.notifications.events import publish_job_change


class JobSubmission(JobContent):
    id: UUID


@transaction.atomic
def submit_job(*, submission: JobSubmission, actor: User) -> tuple[Job, bool]:
    """Create a job from `submission` and its held images. Return the job and `is_created`."""
    now = timezone.now()
    # The counter's lock serialises submissions, so a simultaneous repeat finds the first job.
    counter, _ = TicketCounter.objects.select_for_update().get_or_create(
        year=timezone.localtime(now).year
    )
    if job := find_repeated_submission(submission=submission, actor=actor):
        return job, False

    job = build_job(submission=submission, actor=actor, counter=counter, now=now)
    images = lock_images(
        job_id=job.id, kind=ImageKind.INTAKE, image_ids=submission["image_ids"], actor=actor
    )
    job.save()
    counter.save()
    attach_images(job=job, images=images)
    create_filters(job=job, rows=submission["filters"])
    StageEvent.objects.create(
        job=job,
        sequence=1,
        action=JobAction.SUBMIT,
        to_status=JobStatus.SUBMITTED,
        actor=actor,
        occurred_at=now,
    )
    publish_job_change(job=job)
    return job, True


def find_repeated_submission(*, submission: JobSubmission, actor: User) -> Job | None:
    """Return the result of an identical earlier submission. Raise if its id has another use."""
    job = Job.objects.filter(id=submission["id"]).first()
    if job is None:
        return None
    if job.created_by_id != actor.id:
        raise NotFoundError
    if job.submission_digest != compute_digest(submission):
        raise IdConflictError(f"Job {job.id} exists with other content.")
    return job


def build_job(
    *, submission: JobSubmission, actor: User, counter: TicketCounter, now: datetime
) -> Job:
    """Return the unsaved job, with the next number of `counter`."""
    organisation = get_approved_organisation(actor=actor)
    counter.last_number += 1
    ticket_number = f"DPF-{counter.year}-{counter.last_number:06d}"
    return Job(
        id=submission["id"],
        ticket_number=ticket_number,
        organisation=organisation,
        organisation_name=organisation.name,
        organisation_gstin=organisation.gstin,
        organisation_address=organisation.address,
        created_by=actor,
        is_vehicle_off_road=submission.get("is_vehicle_off_road", False),
        company_search_key=build_search_key(organisation.name),
        submission_digest=compute_digest(submission),
        created_at=now,
        updated_at=now,
        status_changed_at=now,
        **build_content_fields(content=submission, ticket_number=ticket_number),
    )
