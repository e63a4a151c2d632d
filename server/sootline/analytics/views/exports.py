from collections.abc import Callable, Iterable, Iterator

from django.db.models import QuerySet
from django.http import StreamingHttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.analytics.exports.columns import Row
from sootline.analytics.exports.csv_file import encode_csv
from sootline.analytics.exports.xlsx_file import MAX_XLSX_ROWS, encode_xlsx
from sootline.analytics.selectors.export_progress import get_written_row_count
from sootline.analytics.selectors.history_rows import count_history_rows, iterate_history_batches
from sootline.analytics.serializers.exports import (
    ExportProgressSerializer,
    HistoryExportSizeSerializer,
    WorkbookQuerySerializer,
)
from sootline.analytics.services.export_progress import record_progress
from sootline.core.errors import UnprocessableError
from sootline.core.permissions import RolePermission
from sootline.core.roles import Role
from sootline.core.serializers import validate_input
from sootline.core.streaming import build_download_response
from sootline.jobs.models import Job
from sootline.jobs.selectors.criteria import filter_jobs
from sootline.jobs.serializers.lists import JobCriteriaSerializer
from sootline.jobs.views.responses import FileContentNegotiation

XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

Encoder = Callable[[Iterable[list[Row]]], Iterator[bytes]]


class TooManyRowsError(UnprocessableError):
    default_code = "too_many_rows"
    default_detail = f"A worksheet holds {MAX_XLSX_ROWS} rows. Narrow the criteria or use CSV."


class CanExportHistory(RolePermission):
    allowed_roles = (Role.ADMIN, Role.OEM, Role.CENTRE_MANAGER)


class HistoryView(APIView):
    permission_classes = [CanExportHistory]
    content_negotiation_class = FileContentNegotiation

    def get_jobs(self) -> QuerySet[Job]:
        criteria = validate_input(JobCriteriaSerializer, self.request.query_params)
        return filter_jobs(actor=get_actor(self.request), **criteria)

    def iterate_batches(self) -> Iterator[list[Row]]:
        return iterate_history_batches(jobs=self.get_jobs(), actor=get_actor(self.request))


class HistoryExportSizeView(HistoryView):
    @extend_schema(
        operation_id="getHistoryExportSize",
        parameters=[JobCriteriaSerializer],
        responses=HistoryExportSizeSerializer,
    )
    def get(self, request: Request) -> Response:
        row_count = count_history_rows(self.get_jobs())
        sample = next(self.iterate_batches(), [])
        return Response(
            {
                "row_count": row_count,
                "estimated_csv_bytes": estimate_file_size(encode_csv, sample, row_count),
                "estimated_xlsx_bytes": estimate_file_size(encode_xlsx, sample, row_count),
            }
        )


class HistoryCsvView(HistoryView):
    @extend_schema(
        operation_id="downloadHistoryCsv",
        parameters=[JobCriteriaSerializer],
        responses={(200, "text/csv"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        """Stream one row for each filter of the user's jobs that match."""
        chunks = encode_csv(self.iterate_batches())
        return build_history_response(chunks, "csv", "text/csv; charset=utf-8")


class HistoryXlsxView(HistoryView):
    @extend_schema(
        operation_id="downloadHistoryXlsx",
        parameters=[JobCriteriaSerializer, WorkbookQuerySerializer],
        responses={(200, XLSX_TYPE): OpenApiTypes.BINARY},
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        """The CSV's rows. The first byte follows the last row, so poll the progress."""
        query = validate_input(WorkbookQuerySerializer, request.query_params)
        if count_history_rows(self.get_jobs()) > MAX_XLSX_ROWS:
            raise TooManyRowsError
        batches = self.iterate_batches()
        if query:
            batches = record_progress(batches, actor=get_actor(request), **query)
        return build_history_response(encode_xlsx(batches), "xlsx", XLSX_TYPE)


class ExportProgressView(APIView):
    permission_classes = [CanExportHistory]

    @extend_schema(operation_id="getExportProgress", responses=ExportProgressSerializer)
    def get(self, request: Request, export_id: int) -> Response:
        row_count = get_written_row_count(export_id=export_id, actor=get_actor(request))
        return Response({"written_row_count": row_count})


def estimate_file_size(encode: Encoder, sample: list[Row], row_count: int) -> int:
    empty_size, sample_size = (sum(map(len, encode([rows]))) for rows in ([], sample))
    return empty_size + (sample_size - empty_size) * row_count // max(len(sample), 1)


def build_history_response(
    chunks: Iterator[bytes], extension: str, content_type: str
) -> StreamingHttpResponse:
    file_name = f"sootline-history-{timezone.localdate()}.{extension}"
    return build_download_response(chunks, file_name=file_name, content_type=content_type)
