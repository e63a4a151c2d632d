from collections.abc import Sequence
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts import selectors
from sootline.accounts.authentication import get_actor
from sootline.accounts.serializers.organisations import (
    OrganisationApprovalSerializer,
    OrganisationCountsSerializer,
    OrganisationInputSerializer,
    OrganisationQuerySerializer,
    OrganisationReviewSerializer,
    OrganisationSerializer,
)
from sootline.accounts.services import organisations
from sootline.core.permissions import IsAdmin, IsOem
from sootline.core.serializers import ReasonSerializer, validate_input
from sootline.core.viewsets import ApiViewSet


@extend_schema(responses=OrganisationSerializer)
class OrganisationViewSet(ApiViewSet):
    serializer_class = OrganisationReviewSerializer

    def get_permissions(self) -> Sequence[BasePermission]:
        return [IsOem() if self.action in ("partial_update", "resubmit") else IsAdmin()]

    @extend_schema(
        operation_id="listOrganisations",
        parameters=[OrganisationQuerySerializer],
        responses=OrganisationReviewSerializer,
    )
    def list(self, request: Request) -> Response:
        query = validate_input(OrganisationQuerySerializer, request.query_params)
        return self.build_page_response(
            selectors.list_organisations(actor=get_actor(request), **query)
        )

    @extend_schema(operation_id="getOrganisationCounts", responses=OrganisationCountsSerializer)
    @action(detail=False, url_path="counts")
    def get_counts(self, request: Request) -> Response:
        return Response(selectors.count_organisations(actor=get_actor(request)))

    @extend_schema(operation_id="approveOrganisation", request=OrganisationApprovalSerializer)
    @action(methods=["post"], detail=True)
    def approve(self, request: Request, pk: UUID) -> Response:
        approval = validate_input(OrganisationApprovalSerializer, request.data)
        organisation = organisations.approve_organisation(
            organisation_id=pk, actor=get_actor(request), **approval
        )
        return Response(OrganisationSerializer(organisation).data)

    @extend_schema(operation_id="rejectOrganisation", request=ReasonSerializer)
    @action(methods=["post"], detail=True)
    def reject(self, request: Request, pk: UUID) -> Response:
        rejection = validate_input(ReasonSerializer, request.data)
        organisation = organisations.reject_organisation(
            organisation_id=pk, actor=get_actor(request), **rejection
        )
        return Response(OrganisationSerializer(organisation).data)

    @extend_schema(operation_id="updateOrganisation", request=OrganisationInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        changes = validate_input(OrganisationInputSerializer, request.data, partial=True)
        organisation = organisations.update_organisation(
            organisation_id=pk, actor=get_actor(request), changes=changes
        )
        return Response(OrganisationSerializer(organisation).data)

    @extend_schema(operation_id="resubmitOrganisation", request=None)
    @action(methods=["post"], detail=True)
    def resubmit(self, request: Request, pk: UUID) -> Response:
        organisation = organisations.resubmit_organisation(
            organisation_id=pk, actor=get_actor(request)
        )
        return Response(OrganisationSerializer(organisation).data)
