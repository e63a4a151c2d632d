from collections.abc import Sequence
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts.authentication import get_actor
from sootline.centres import gazetteer, selectors, services
from sootline.centres.models import Centre
from sootline.centres.serializers import (
    CentreInputSerializer,
    CentreQuerySerializer,
    CentreSerializer,
    CitySerializer,
)
from sootline.core.pagination import SinglePagePagination
from sootline.core.permissions import IsAdmin
from sootline.core.serializers import SearchQuerySerializer, validate_input
from sootline.core.viewsets import ApiViewSet


class CityViewSet(ApiViewSet):
    serializer_class = CitySerializer
    pagination_class = SinglePagePagination

    @extend_schema(operation_id="listCities", parameters=[SearchQuerySerializer])
    def list(self, request: Request) -> Response:
        query = validate_input(SearchQuerySerializer, request.query_params)
        return self.build_page_response(gazetteer.search_cities(query["search"]))


class CentreViewSet(ApiViewSet):
    serializer_class = CentreSerializer
    pagination_class = SinglePagePagination

    def get_permissions(self) -> Sequence[BasePermission]:
        return [IsAuthenticated() if self.action == "list" else IsAdmin()]

    @extend_schema(operation_id="listCentres", parameters=[CentreQuerySerializer])
    def list(self, request: Request) -> Response:
        query = validate_input(CentreQuerySerializer, request.query_params)
        return self.build_page_response(selectors.list_centres(actor=get_actor(request), **query))

    @extend_schema(operation_id="createCentre", request=CentreInputSerializer)
    def create(self, request: Request) -> Response:
        centre = services.create_centre(fields=validate_input(CentreInputSerializer, request.data))
        return self.build_centre_response(centre, status.HTTP_201_CREATED)

    @extend_schema(operation_id="updateCentre", request=CentreInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = validate_input(CentreInputSerializer, request.data, partial=True)
        centre = services.update_centre(centre_id=pk, actor=get_actor(request), changes=changes)
        return self.build_centre_response(centre, status.HTTP_200_OK)

    def build_centre_response(self, centre: Centre, status_code: int) -> Response:
        [listing] = selectors.build_listings(centres=[centre], actor=get_actor(self.request))
        return Response(CentreSerializer(listing).data, status_code)
