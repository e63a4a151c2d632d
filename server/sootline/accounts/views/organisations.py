from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts import selectors
from sootline.accounts.authentication import get_actor
from sootline.accounts.serializers.colleagues import (
    OrganisationUserSerializer,
    OwnershipTransferSerializer,
)
from sootline.accounts.serializers.organisations import (
    OrganisationApprovalSerializer,
    OrganisationCountsSerializer,
    OrganisationInputSerializer,
    OrganisationQuerySerializer,
    OrganisationReviewSerializer,
    OrganisationSerializer,
)
from sootline.accounts.services import colleagues, organisations
from sootline.core.audit import AuditedView
from sootline.core.permissions import IsAdmin, IsOem
from sootline.core.serializers import ReasonSerializer, validate_input
from sootline.core.viewsets import ApiViewSet


@extend_schema(responses=OrganisationSerializer)
class OrganisationViewSet(AuditedView, ApiViewSet):
    permission_classes = [IsAdmin]
    serializer_class = OrganisationReviewSerializer

    def get_permissions(self) -> Sequence[Any]:
        return [IsOem()] if self.action == "partial_update" else super().get_permissions()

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

    @extend_schema(operation_id="getOrganisation", responses=OrganisationReviewSerializer)
    def retrieve(self, request: Request, pk: UUID) -> Response:
        organisation = get_object_or_404(
            selectors.list_organisations(actor=get_actor(request)), id=pk
        )
        return Response(OrganisationReviewSerializer(organisation).data)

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

    @extend_schema(operation_id="revokeOrganisationApproval", request=ReasonSerializer)
    @action(methods=["post"], detail=True)
    def revoke(self, request: Request, pk: UUID) -> Response:
        revocation = validate_input(ReasonSerializer, request.data)
        organisation = organisations.revoke_approval(
            organisation_id=pk, actor=get_actor(request), **revocation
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
    @action(methods=["post"], detail=True, permission_classes=[IsOem])
    def resubmit(self, request: Request, pk: UUID) -> Response:
        organisation = organisations.resubmit_organisation(
            organisation_id=pk, actor=get_actor(request)
        )
        return Response(OrganisationSerializer(organisation).data)

    @extend_schema(
        operation_id="transferOwnership",
        request=OwnershipTransferSerializer,
        responses=OrganisationUserSerializer,
    )
    @action(
        methods=["post"],
        detail=True,
        url_path="transfer-ownership",
        permission_classes=[IsAdmin | IsOem],
    )
    def transfer_ownership(self, request: Request, pk: UUID) -> Response:
        transfer = validate_input(OwnershipTransferSerializer, request.data)
        owner = colleagues.transfer_ownership(
            organisation_id=pk, actor=get_actor(request), **transfer
        )
        return Response(OrganisationUserSerializer(owner).data)
