"""Builds jobs through the real services, so that every record is one that the API can produce."""

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from django.utils import timezone

from sootline.accounts.tests.factories import AdminFactory, OemUserFactory, TechnicianFactory
from sootline.jobs.models import Job, JobAction, JobStatus
from sootline.jobs.selectors.quality_check import get_open_rounds
from sootline.jobs.services.images import upload_after_image, upload_intake_image
from sootline.jobs.services.quality_check import update_qc_values
from sootline.jobs.services.reports import upload_report
from sootline.jobs.services.submission import submit_job
from sootline.jobs.services.transitions import transition_job
from sootline.jobs.tests.files import build_image_file, build_pdf_file

SERIALS = ("AB-1001", "AB-1002")

PASSING_VALUES = {
    "back_pressure_before_kpa": Decimal("16.200"),
    "back_pressure_after_kpa": Decimal("4.200"),
    "weight_before_kg": Decimal("14.820"),
    "weight_after_kg": Decimal("14.550"),
    "qc_pass": True,
}

# For each status: the status before it, and the action and the party that lead to it.
STEPS = {
    JobStatus.APPROVED: (JobStatus.SUBMITTED, JobAction.APPROVE, "admin"),
    JobStatus.REJECTED: (JobStatus.SUBMITTED, JobAction.REJECT, "admin"),
    JobStatus.CENTRE_SELECTED: (JobStatus.APPROVED, JobAction.SELECT_CENTRE, "oem"),
    JobStatus.CANCELLED: (JobStatus.CENTRE_SELECTED, JobAction.CANCEL, "oem"),
    JobStatus.ACCEPTED: (JobStatus.CENTRE_SELECTED, JobAction.ACCEPT, "staff"),
    JobStatus.LOGISTICS: (JobStatus.ACCEPTED, JobAction.ADVANCE, "staff"),
    JobStatus.PROCESSING: (JobStatus.LOGISTICS, JobAction.ADVANCE, "staff"),
    JobStatus.QUALITY_CHECK: (JobStatus.PROCESSING, JobAction.ADVANCE, "staff"),
    JobStatus.DELIVERY: (JobStatus.QUALITY_CHECK, JobAction.ADVANCE, "staff"),
    JobStatus.DELIVERED: (JobStatus.DELIVERY, JobAction.ADVANCE, "staff"),
    JobStatus.DISPUTED: (JobStatus.DELIVERED, JobAction.DISPUTE, "oem"),
    JobStatus.CLOSED: (JobStatus.DELIVERED, JobAction.CLOSE, "oem"),
}


def build_submission(oem_user, serials=SERIALS, image_count=1, **fields):
    """Upload `image_count` intake images, and return a body for `POST /jobs` that names them."""
    job_id = uuid4()
    image_ids = [uuid4() for _ in range(image_count)]
    for image_id in image_ids:
        upload_intake_image(
            job_id=job_id, image_id=image_id, file=build_image_file(), actor=oem_user
        )
    return {
        "id": job_id,
        "vehicle_registration": "MH 14 HG 0937",
        "make": "Eicher",
        "model": "Pro 6028",
        "year": 2023,
        "odometer_km": 184200,
        "filters": [{"id": uuid4(), "serial": serial, "type": "DPF"} for serial in serials],
        "image_ids": image_ids,
        **fields,
    }


def build_edit(job, **fields):
    """Return a body for `PUT /jobs/{id}` that changes only `fields`."""
    content_fields = ("version", "vehicle_registration", "make", "model", "year", "odometer_km")
    return {
        **{field: getattr(job, field) for field in content_fields},
        "filters": list(job.filters.order_by("position").values("id", "serial", "type")),
        "image_ids": list(job.images.order_by("position").values_list("id", flat=True)),
        **fields,
    }


def get_future_date(days):
    return (timezone.localdate() + timedelta(days=days)).isoformat()


def create_job(
    status=JobStatus.SUBMITTED, *, oem_user=None, admin_user=None, staff_user=None, **fields
):
    """Return a job in `status`. It goes to the centre of `staff_user`."""
    actors = {
        "oem": oem_user or OemUserFactory(),
        "admin": admin_user or AdminFactory(),
        "staff": staff_user or TechnicianFactory(),
    }
    submission = build_submission(actors["oem"], **fields)
    job, _ = submit_job(submission=submission, actor=actors["oem"])
    return move_job(job, status, actors)


def move_job(job, status, actors):
    if job.status == status:
        return job
    previous_status, action, party = STEPS[status]
    move_job(job, previous_status, actors)
    if status == JobStatus.DELIVERY:
        complete_qc(job, actors["staff"])
    return transition_job(
        job_id=job.id,
        actor=actors[party],
        action=action,
        note="A reason"
        if action in (JobAction.REJECT, JobAction.CANCEL, JobAction.DISPUTE)
        else "",
        centre_id=actors["staff"].centre_id if action == JobAction.SELECT_CENTRE else None,
    ).job


def update_job(job, **fields):
    """Set fields that no request can, such as a time in the past."""
    Job.objects.filter(id=job.id).update(**fields)
    job.refresh_from_db()
    return job


def list_filters(job):
    return list(job.filters.order_by("position"))


def add_after_image(job_filter, staff_user):
    image, _ = upload_after_image(
        job_id=job_filter.job_id,
        filter_id=job_filter.id,
        image_id=uuid4(),
        file=build_image_file(),
        actor=staff_user,
    )
    return image


def complete_filter(job_filter, staff_user):
    update_qc_values(
        job_id=job_filter.job_id, filter_id=job_filter.id, values=PASSING_VALUES, actor=staff_user
    )
    add_after_image(job_filter, staff_user)


def complete_qc(job, staff_user):
    """Give every open round its values and an after image, and the job a report."""
    for qc_round in get_open_rounds(job=job):
        complete_filter(qc_round.filter, staff_user)
    upload_report(job_id=job.id, file=build_pdf_file(), actor=staff_user)
