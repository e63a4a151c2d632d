from operator import attrgetter
from typing import Any

from django.db.models.fields.files import FieldFile
from django.shortcuts import get_object_or_404

from sootline.accounts.models import User
from sootline.core.errors import NotFoundError
from sootline.jobs.image_urls import ImageUrlBuilder, ImageVariant, decode_image_token
from sootline.jobs.models import ImageKind, Job, JobImage, QcRound, Report
from sootline.jobs.selectors.scope import is_result_visible


def get_signed_image_file(*, token: str) -> FieldFile:
    image_id, variant = decode_image_token(token)
    image = get_object_or_404(JobImage, id=image_id)
    return image.thumbnail if variant == ImageVariant.THUMBNAIL else image.file


def list_job_images(*, job: Job) -> list[JobImage]:
    """Return the job's images but those of its comments, with the intake images first."""
    images = JobImage.objects.filter(job_id=job.id, comment__isnull=True)
    return sorted(
        images, key=lambda image: (image.kind != ImageKind.INTAKE, image.position, image.created_at)
    )


def describe_image(
    *, image: JobImage, qc_round: QcRound | None, image_urls: ImageUrlBuilder
) -> dict[str, Any]:
    return {
        "id": image.id,
        "kind": image.kind,
        "filter_id": qc_round.filter_id if qc_round else image.filter_id,
        "event_id": image.event_id,
        "round_number": qc_round and qc_round.number,
        "storage_key": image.file.name,
        "url": image_urls.build_url(image.id, ImageVariant.FULL),
        "thumbnail_url": image_urls.build_url(image.id, ImageVariant.THUMBNAIL),
        "width": image.width,
        "height": image.height,
    }


def list_reports(*, job: Job) -> list[Report]:
    """Return every revision, oldest first. A job has none before it is accepted."""
    return sorted(job.reports.all(), key=attrgetter("revision")) if job.accepted_at else []


def get_visible_report(*, job: Job, actor: User, revision: int | None = None) -> Report:
    """Return `revision`, or else the latest revision that `actor` may see."""
    for report in reversed(list_reports(job=job)):
        if revision in (None, report.revision) and is_result_visible(result=report, actor=actor):
            return report
    raise NotFoundError(f"Job {job.ticket_number} has no such report.")


def build_report_file_name(report: Report) -> str:
    return f"{report.job.ticket_number}-report-{report.revision}.pdf"


def describe_report(report: Report) -> dict[str, Any]:
    return {
        "id": report.id,
        "revision": report.revision,
        "file_name": build_report_file_name(report),
        "source": report.source,
        "size_bytes": report.size_bytes,
        "is_outdated": report.is_outdated,
        "created_at": report.created_at,
    }
