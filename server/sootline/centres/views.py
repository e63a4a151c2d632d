from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts.authentication import get_actor
from sootline.centres import gazetteer, selectors, services
from sootline.centres.models import Centre
from sootline.centres.serializers import (
    CentreInputSerializer,
    CentreIntakeSerializer,
    CentreQuerySerializer,
    CentreSerializer,
    CitySerializer,
    DeactivationPreviewSerializer,
)
from sootline.core.audit import AuditedView
from sootline.core.pagination import SinglePagePagination
from sootline.core.permissions import IsAdmin, IsCentreManager
from sootline.core.roles import Role
from sootline.core.serializers import SearchQuerySerializer, validate_input
from sootline.core.viewsets import ApiViewSet


class CityViewSet(ApiViewSet):
    serializer_class = CitySerializer
    pagination_class = SinglePagePagination

    @extend_schema(operation_id="listCities", parameters=[SearchQuerySerializer])
    def list(self, request: Request) -> Response:
        query = validate_input(SearchQuerySerializer, request.query_params)
        return self.build_page_response(gazetteer.search_cities(query["search"]))


class CentreViewSet(AuditedView, ApiViewSet):
    serializer_class = CentreSerializer

    def get_permissions(self) -> Sequence[Any]:
        if self.action == "list":
            return [IsAuthenticated()]
        if self.action in ("retrieve", "set_intake"):
            return [(IsAdmin | IsCentreManager)()]
        return [IsAdmin()]

    @extend_schema(operation_id="listCentres", parameters=[CentreQuerySerializer])
    def list(self, request: Request) -> Response:
        """An admin's list without city_id is paged, newest first. Any other is one ranked page."""
        query = validate_input(CentreQuerySerializer, request.query_params)
        actor, city_id = get_actor(request), query.pop("city_id", None)
        centres = selectors.filter_centres(actor=actor, **query)
        if actor.role == Role.ADMIN and city_id is None:
            page = self.paginate_queryset(centres) or []
            listings = selectors.build_listings(centres=page, actor=actor)
            return self.get_paginated_response(self.get_serializer(listings, many=True).data)
        listings = selectors.rank_centres(centres=centres, actor=actor, city_id=city_id)
        return Response({"results": self.get_serializer(listings, many=True).data, "next": None})

    @extend_schema(operation_id="getCentre")
    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_centre_response(self.get_managed_centre(pk), status.HTTP_200_OK)

    @extend_schema(operation_id="createCentre", request=CentreInputSerializer)
    def create(self, request: Request) -> Response:
        centre = services.create_centre(fields=validate_input(CentreInputSerializer, request.data))
        return self.build_centre_response(centre, status.HTTP_201_CREATED)

    @extend_schema(operation_id="updateCentre", request=CentreInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = validate_input(CentreInputSerializer, request.data, partial=True)
        centre = services.update_centre(centre_id=pk, actor=get_actor(request), changes=changes)
        return self.build_centre_response(centre, status.HTTP_200_OK)

    @extend_schema(operation_id="setCentreIntake", request=CentreIntakeSerializer)
    @action(methods=["post"], detail=True, url_path="intake")
    def set_intake(self, request: Request, pk: UUID) -> Response:
        """Pause or resume intake. Jobs that the centre already has are not affected."""
        changes = validate_input(CentreIntakeSerializer, request.data)
        centre = services.update_centre(centre_id=pk, actor=get_actor(request), changes=changes)
        return self.build_centre_response(centre, status.HTTP_200_OK)

    @extend_schema(
        operation_id="previewCentreDeactivation", responses=DeactivationPreviewSerializer
    )
    @action(detail=True, url_path="deactivation-preview")
    def preview_deactivation(self, request: Request, pk: UUID) -> Response:
        return Response(selectors.preview_deactivation(centre=self.get_managed_centre(pk)))

    def get_managed_centre(self, centre_id: UUID) -> Centre:
        centres = selectors.get_managed_centres(actor=get_actor(self.request))
        return get_object_or_404(centres, id=centre_id)

    def build_centre_response(self, centre: Centre, status_code: int) -> Response:
        [listing] = selectors.build_listings(centres=[centre], actor=get_actor(self.request))
        return Response(CentreSerializer(listing).data, status_code)
