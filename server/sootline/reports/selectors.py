from dataclasses import dataclass
from datetime import datetime

from django.db.models import Prefetch
from django.utils import timezone

from sootline.accounts.models import User
from sootline.centres.models import Centre
from sootline.jobs.models import Filter, ImageKind, Job, JobImage, QcRound
from sootline.jobs.reduction import Reduction, compute_reduction


@dataclass(frozen=True)
class CertifiedFilter:
    filter: Filter
    latest_round: QcRound
    # The OEM reads the report, so this leaves out the rounds that ended in a rework.
    earlier_rounds: list[QcRound]
    reduction: Reduction
    before_image: JobImage | None
    after_image: JobImage


@dataclass(frozen=True)
class Certificate:
    job: Job
    centre: Centre
    revision: int
    issuer_name: str
    issued_at: datetime
    filters: list[CertifiedFilter]
    # Intake images that belong to no particular filter.
    shared_images: list[JobImage]


def get_certificate(*, job: Job, revision: int, issuer: User) -> Certificate:
    """Collect the content of the report for a job whose open rounds are complete."""
    assert job.centre
    rounds = QcRound.objects.select_related("checked_by").order_by("number")
    filters = job.filters.order_by("position").prefetch_related(Prefetch("rounds", rounds))
    images = list(job.images.order_by("position", "created_at"))
    certified_filters = [certify_filter(job_filter, images, len(filters)) for job_filter in filters]
    shown_images = [certified.before_image for certified in certified_filters]
    return Certificate(
        job=job,
        centre=job.centre,
        revision=revision,
        issuer_name=issuer.name,
        issued_at=timezone.now(),
        filters=certified_filters,
        shared_images=[
            image
            for image in images
            if image.kind == ImageKind.INTAKE and not image.filter_id and image not in shown_images
        ],
    )


def certify_filter(
    job_filter: Filter, images: list[JobImage], filter_count: int
) -> CertifiedFilter:
    rounds = list(job_filter.rounds.all())
    *earlier_rounds, latest_round = rounds
    intake_images = [image for image in images if image.kind == ImageKind.INTAKE]
    before_images = [image for image in intake_images if image.filter_id == job_filter.id]
    if not before_images and filter_count == 1:
        before_images = intake_images
    return CertifiedFilter(
        filter=job_filter,
        latest_round=latest_round,
        earlier_rounds=[qc_round for qc_round in earlier_rounds if qc_round.released_at],
        reduction=compute_reduction(rounds),
        before_image=before_images[0] if before_images else None,
        after_image=next(image for image in images if image.qc_round_id == latest_round.id),
    )
