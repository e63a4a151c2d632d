from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.core.serializers import validate_input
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
from sootline.jobs.views.responses import FileContentNegotiation, build_file_response


class JobReportView(APIView):
    parser_classes = [MultiPartParser]
    content_negotiation_class = FileContentNegotiation

    @extend_schema(
        operation_id="downloadReport",
        parameters=[ReportQuerySerializer],
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, job_id: UUID) -> HttpResponse:
        actor = get_actor(request)
        query = validate_input(ReportQuerySerializer, request.query_params)
        job = get_visible_job(job_id=job_id, actor=actor)
        report = get_visible_report(job=job, actor=actor, **query)
        headers = {
            "Content-Type": "application/pdf",
            "Content-Disposition": f'attachment; filename="{build_report_file_name(report)}"',
            "Cache-Control": "no-store",
        }
        return build_file_response(report.file, headers)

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
