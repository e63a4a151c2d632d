from typing import Any, cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts.authentication import get_actor
from sootline.core.permissions import IsOem
from sootline.core.serializers import validate_input
from sootline.core.viewsets import ApiViewSet
from sootline.jobs.selectors.detail import get_job_for_detail
from sootline.jobs.selectors.lists import describe_job_rows, get_job_counts, list_job_rows
from sootline.jobs.serializers.detail import JobDetailSerializer
from sootline.jobs.serializers.lists import (
    JobCountsSerializer,
    JobListQuerySerializer,
    JobSummarySerializer,
)
from sootline.jobs.serializers.submission import JobEditSerializer, JobSubmissionSerializer
from sootline.jobs.services.content import JobContent
from sootline.jobs.services.editing import edit_job
from sootline.jobs.services.submission import JobSubmission, submit_job
from sootline.jobs.views.responses import build_job_response, create_image_url_builder


class JobViewSet(ApiViewSet):
    lookup_url_kwarg = "job_id"

    def get_permissions(self) -> Any:
        return [IsOem()] if self.action == "create" else super().get_permissions()

    @extend_schema(
        operation_id="listJobs",
        parameters=[JobListQuerySerializer],
        responses=JobSummarySerializer(many=True),
    )
    def list(self, request: Request) -> Response:
        """List the user's jobs. `search` matches a ticket, vehicle or serial, and for employees
        a company."""
        actor = get_actor(request)
        query = validate_input(JobListQuerySerializer, request.query_params)
        rows: Any = self.paginate_queryset(list_job_rows(actor=actor, **query))
        image_urls = create_image_url_builder(request)
        return self.get_paginated_response(
            describe_job_rows(rows=rows, actor=actor, image_urls=image_urls)
        )

    @extend_schema(operation_id="getJobCounts", responses=JobCountsSerializer)
    @action(detail=False, url_path="counts")
    def get_counts(self, request: Request) -> Response:
        return Response(get_job_counts(actor=get_actor(request)))

    @extend_schema(operation_id="getJob", responses=JobDetailSerializer)
    def retrieve(self, request: Request, job_id: UUID) -> Response:
        job = get_job_for_detail(job_id=job_id, actor=get_actor(request))
        return build_job_response(request, job)

    @extend_schema(
        operation_id="submitJob",
        request=JobSubmissionSerializer,
        responses={200: JobDetailSerializer, 201: JobDetailSerializer},
    )
    def create(self, request: Request) -> Response:
        """Submit a job whose images are uploaded. A repeated request returns the job with 200."""
        submission = cast(JobSubmission, validate_input(JobSubmissionSerializer, request.data))
        job, is_created = submit_job(submission=submission, actor=get_actor(request))
        return build_job_response(request, job, is_created=is_created)

    @extend_schema(operation_id="editJob", request=JobEditSerializer, responses=JobDetailSerializer)
    def update(self, request: Request, job_id: UUID) -> Response:
        """Replace the content of a Submitted or Rejected job. A repeated request succeeds."""
        data = validate_input(JobEditSerializer, request.data)
        version = data.pop("version", None)
        job = edit_job(
            job_id=job_id, content=cast(JobContent, data), version=version, actor=get_actor(request)
        )
        return build_job_response(request, job)
