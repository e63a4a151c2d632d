import json
from datetime import datetime
from hashlib import sha256
from typing import NotRequired, TypedDict
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from sootline.accounts.models import User
from sootline.core.errors import NotFoundError
from sootline.jobs.errors import IdConflictError
from sootline.jobs.models import (
    Filter,
    ImageKind,
    Job,
    JobAction,
    JobImage,
    JobStatus,
    QcRound,
    StageEvent,
    TicketCounter,
)
from sootline.jobs.search import build_search_key
from sootline.jobs.services.access import get_approved_organisation
from sootline.jobs.services.attachments import attach_images, lock_images
from sootline.notifications.events import publish_job_change


class FilterSubmission(TypedDict):
    id: UUID
    serial: str
    type: str
    image_ids: NotRequired[list[UUID]]


class JobSubmission(TypedDict):
    id: UUID
    vehicle_registration: str
    make: str
    model: str
    year: int
    odometer_km: int
    engine_hours: NotRequired[int | None]
    notes: NotRequired[str]
    filters: list[FilterSubmission]
    image_ids: list[UUID]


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


def compute_digest(submission: JobSubmission) -> str:
    return sha256(json.dumps(submission, sort_keys=True, default=str).encode()).hexdigest()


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
    serials = [row["serial"] for row in submission["filters"]]
    return Job(
        id=submission["id"],
        ticket_number=ticket_number,
        organisation=organisation,
        organisation_name=organisation.name,
        organisation_gstin=organisation.gstin,
        organisation_address=organisation.address,
        created_by=actor,
        vehicle_registration=submission["vehicle_registration"],
        vehicle_key=build_search_key(submission["vehicle_registration"]),
        make=submission["make"],
        model=submission["model"],
        year=submission["year"],
        odometer_km=submission["odometer_km"],
        engine_hours=submission.get("engine_hours"),
        notes=submission.get("notes", ""),
        filter_count=len(serials),
        pending_qc_count=len(serials),
        cover_image_id=submission["image_ids"][0],
        search_key=build_search_key(ticket_number, submission["vehicle_registration"], *serials),
        company_search_key=build_search_key(organisation.name),
        submission_digest=compute_digest(submission),
        created_at=now,
        updated_at=now,
        status_changed_at=now,
    )


def create_filters(*, job: Job, rows: list[FilterSubmission]) -> None:
    if Filter.objects.filter(id__in=[row["id"] for row in rows]).exists():
        raise IdConflictError("A filter id belongs to another job.")
    filters = Filter.objects.bulk_create(
        Filter(id=row["id"], job=job, position=position, serial=row["serial"], type=row["type"])
        for position, row in enumerate(rows)
    )
    QcRound.objects.bulk_create(
        QcRound(filter=job_filter, created_at=job.created_at) for job_filter in filters
    )
    for row in rows:
        if image_ids := row.get("image_ids"):
            JobImage.objects.filter(id__in=image_ids).update(filter_id=row["id"])
