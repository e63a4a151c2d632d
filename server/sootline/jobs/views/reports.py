from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.core.serializers import validate_input
from sootline.core.streaming import build_download_response, iterate_file_chunks
from sootline.jobs.selectors.files import (
    build_report_file_name,
    describe_report,
    get_visible_report,
)
from sootline.jobs.selectors.scope import get_visible_job
from sootline.jobs.serializers.files import (
    JobReportSerializer,
    ReportQuerySerializer,
    ReportUploadSerializer,
)
from sootline.jobs.services.reports import upload_report
from sootline.jobs.views.responses import FileContentNegotiation


class JobReportView(APIView):
    parser_classes = [MultiPartParser]
    content_negotiation_class = FileContentNegotiation

    @extend_schema(
        operation_id="downloadReport",
        parameters=[ReportQuerySerializer],
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, job_id: UUID) -> StreamingHttpResponse:
        actor = get_actor(request)
        query = validate_input(ReportQuerySerializer, request.query_params)
        job = get_visible_job(job_id=job_id, actor=actor)
        report = get_visible_report(job=job, actor=actor, **query)
        file = report.file.open("rb")
        # S3 storage downloads on first use. A failure here is still in time to become a 503.
        file.seek(0)
        response = build_download_response(
            iterate_file_chunks(file),
            file_name=build_report_file_name(report),
            content_type="application/pdf",
        )
        response["Content-Length"] = report.size_bytes
        return response

    @extend_schema(
        operation_id="uploadReport",
        request=ReportUploadSerializer,
        responses={201: JobReportSerializer},
    )
    def post(self, request: Request, job_id: UUID) -> Response:
        """Upload the report's next revision."""
        data = validate_input(ReportUploadSerializer, request.data)
        report = upload_report(job_id=job_id, file=data["file"], actor=get_actor(request))
        return Response(describe_report(report), status.HTTP_201_CREATED)
