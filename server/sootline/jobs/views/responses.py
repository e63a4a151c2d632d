from typing import Any

from rest_framework import status
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts.authentication import get_actor
from sootline.jobs.image_urls import ImageUrlBuilder
from sootline.jobs.models import Job
from sootline.jobs.selectors.detail import describe_job
from sootline.jobs.selectors.records import JobRecords


class FileContentNegotiation(DefaultContentNegotiation):
    """For views that return a file: `Accept: application/pdf` must not cause a 406."""

    def select_renderer(
        self, request: Request, renderers: Any, format_suffix: str | None = None
    ) -> tuple[Any, str]:
        return renderers[0], renderers[0].media_type


def create_image_url_builder(request: Request) -> ImageUrlBuilder:
    return ImageUrlBuilder(request.build_absolute_uri("/api/images/"))


def get_creation_status(*, is_created: bool) -> int:
    return status.HTTP_201_CREATED if is_created else status.HTTP_200_OK


def build_job_detail(request: Request, records: JobRecords) -> dict[str, Any]:
    image_urls = create_image_url_builder(request)
    return describe_job(records=records, actor=get_actor(request), image_urls=image_urls)


def build_job_response(request: Request, job: Job, *, is_created: bool = False) -> Response:
    detail = build_job_detail(request, JobRecords(job))
    return Response(detail, get_creation_status(is_created=is_created))
