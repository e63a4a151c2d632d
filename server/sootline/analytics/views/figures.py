from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.analytics.selectors.centre_figures import describe_centres, list_reported_centres
from sootline.analytics.selectors.figures import get_analytics
from sootline.analytics.serializers.figures import (
    AnalyticsQuerySerializer,
    AnalyticsSerializer,
    CentreFiguresSerializer,
)
from sootline.core.permissions import IsAdmin, IsCentreManager
from sootline.core.serializers import validate_input


class AnalyticsView(APIView):
    permission_classes = [IsAdmin | IsCentreManager]

    @extend_schema(
        operation_id="getAnalytics",
        parameters=[AnalyticsQuerySerializer],
        responses=AnalyticsSerializer,
    )
    def get(self, request: Request) -> Response:
        """Dates are inclusive days in India. A centre manager gets their own centre's figures."""
        query = validate_input(AnalyticsQuerySerializer, request.query_params)
        return Response(get_analytics(actor=get_actor(request), **query))


class CentreFiguresView(GenericAPIView[Any]):
    permission_classes = [IsAdmin | IsCentreManager]

    @extend_schema(
        operation_id="listCentreFigures",
        parameters=[AnalyticsQuerySerializer],
        responses=CentreFiguresSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = validate_input(AnalyticsQuerySerializer, request.query_params)
        actor = get_actor(request)
        centres = self.paginate_queryset(list_reported_centres(actor=actor, **query)) or []
        rows = describe_centres(
            centres=centres,
            actor=actor,
            date_from=query.get("date_from"),
            date_to=query.get("date_to"),
        )
        return self.get_paginated_response(rows)
