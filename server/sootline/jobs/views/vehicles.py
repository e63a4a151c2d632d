from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts.authentication import get_actor
from sootline.core.permissions import IsOem
from sootline.core.serializers import SearchQuerySerializer, validate_input
from sootline.core.viewsets import ApiViewSet
from sootline.jobs.selectors.vehicles import describe_vehicles, list_vehicle_rows
from sootline.jobs.serializers.vehicles import VehicleSerializer


class VehicleViewSet(ApiViewSet):
    permission_classes = [IsOem]

    @extend_schema(
        operation_id="listVehicles",
        parameters=[SearchQuerySerializer],
        responses=VehicleSerializer(many=True),
    )
    def list(self, request: Request) -> Response:
        """List the organisation's vehicles, last submitted first. `search` is a registration."""
        query = validate_input(SearchQuerySerializer, request.query_params)
        rows: Any = self.paginate_queryset(list_vehicle_rows(actor=get_actor(request), **query))
        return self.get_paginated_response(describe_vehicles(rows))
