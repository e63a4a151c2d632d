from typing import Any, cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.analytics.estimates import get_due_soon_cutoff
from sootline.analytics.selectors.cleaning_interval import get_cleaning_interval
from sootline.analytics.selectors.filter_history import get_filter_history
from sootline.analytics.selectors.filter_list import describe_summary, list_summary_rows
from sootline.analytics.serializers.filters import (
    CleaningIntervalSerializer,
    FilterHistorySerializer,
    FilterListQuerySerializer,
    FilterSummarySerializer,
)
from sootline.analytics.services.filter_summaries import update_cleaning_interval
from sootline.core.errors import NotFoundError
from sootline.core.permissions import IsOem
from sootline.core.serializers import validate_input
from sootline.jobs.serializers.fields import SerialField


class FilterListView(GenericAPIView[Any]):
    @extend_schema(
        operation_id="listFilters",
        parameters=[FilterListQuerySerializer],
        responses=FilterSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """List delivered filters by serial, or by due date. `search` matches a serial or the
        latest vehicle."""
        query = validate_input(FilterListQuerySerializer, request.query_params)
        rows: Any = self.paginate_queryset(list_summary_rows(actor=get_actor(request), **query))
        due_soon_cutoff = get_due_soon_cutoff()
        return self.get_paginated_response([describe_summary(row, due_soon_cutoff) for row in rows])


class FilterHistoryView(APIView):
    @extend_schema(operation_id="getFilterHistory", responses=FilterHistorySerializer)
    def get(self, request: Request, serial: str) -> Response:
        try:
            serial = SerialField().run_validation(serial)
        except ValidationError as error:
            raise NotFoundError("serial is not a valid serial.") from error
        return Response(get_filter_history(serial=serial, actor=get_actor(request)))


class CleaningIntervalView(APIView):
    permission_classes = [IsOem]

    @extend_schema(operation_id="getCleaningInterval", responses=CleaningIntervalSerializer)
    def get(self, request: Request) -> Response:
        return Response(get_cleaning_interval(organisation_id=get_actor(request).organisation_id))

    @extend_schema(
        operation_id="updateCleaningInterval",
        request=CleaningIntervalSerializer,
        responses=CleaningIntervalSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = validate_input(CleaningIntervalSerializer, request.data)
        organisation_id = cast(UUID, get_actor(request).organisation_id)
        update_cleaning_interval(organisation_id=organisation_id, changes=changes)
        return self.get(request)
