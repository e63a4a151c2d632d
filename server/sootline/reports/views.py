from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.jobs.selectors.files import describe_report
from sootline.jobs.serializers.files import JobReportSerializer
from sootline.reports.services import generate_report


class ReportGenerationView(APIView):
    @extend_schema(
        operation_id="generateReport", request=None, responses={201: JobReportSerializer}
    )
    def post(self, request: Request, job_id: UUID) -> Response:
        """Make the report's next revision from the QC data. 422 names each incomplete filter."""
        report = generate_report(job_id=job_id, actor=get_actor(request))
        return Response(describe_report(report), status.HTTP_201_CREATED)
