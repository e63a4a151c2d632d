"""An organisation's users and invitations, which its owner or an admin manages."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from sootline.accounts import selectors
from sootline.accounts.authentication import get_actor
from sootline.accounts.serializers.colleagues import (
    InvitationInputSerializer,
    InvitationSerializer,
    OrganisationUserSerializer,
)
from sootline.accounts.services import colleagues, invitations
from sootline.accounts.throttles import InvitationThrottle
from sootline.core.audit import AuditedView
from sootline.core.pagination import SinglePagePagination
from sootline.core.permissions import IsAdmin, IsOem
from sootline.core.serializers import validate_input
from sootline.core.viewsets import ApiViewSet


class OrganisationUserViewSet(AuditedView, ApiViewSet):
    permission_classes = [IsAdmin | IsOem]
    serializer_class = OrganisationUserSerializer
    pagination_class = SinglePagePagination

    @extend_schema(operation_id="listOrganisationUsers")
    def list(self, request: Request, organisation_id: UUID) -> Response:
        """The owner comes first. Only an admin also gets removed users."""
        return self.build_page_response(
            selectors.list_organisation_users(
                organisation_id=organisation_id, actor=get_actor(request)
            )
        )

    @extend_schema(operation_id="removeColleague")
    def destroy(self, request: Request, organisation_id: UUID, pk: UUID) -> Response:
        colleagues.remove_colleague(
            organisation_id=organisation_id, user_id=pk, actor=get_actor(request)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)


class InvitationViewSet(AuditedView, ApiViewSet):
    permission_classes = [IsAdmin | IsOem]
    serializer_class = InvitationSerializer
    pagination_class = SinglePagePagination

    def get_throttles(self) -> list[BaseThrottle]:
        return [InvitationThrottle()] if self.action == "create" else []

    @extend_schema(operation_id="listInvitations")
    def list(self, request: Request, organisation_id: UUID) -> Response:
        return self.build_page_response(
            selectors.list_invitations(organisation_id=organisation_id, actor=get_actor(request))
        )

    @extend_schema(operation_id="inviteColleague", request=InvitationInputSerializer)
    def create(self, request: Request, organisation_id: UUID) -> Response:
        invitee = validate_input(InvitationInputSerializer, request.data)
        invitation = invitations.invite_colleague(
            organisation_id=organisation_id, actor=get_actor(request), **invitee
        )
        return Response(InvitationSerializer(invitation).data, status.HTTP_201_CREATED)

    @extend_schema(operation_id="withdrawInvitation")
    def destroy(self, request: Request, organisation_id: UUID, pk: UUID) -> Response:
        invitations.withdraw_invitation(
            organisation_id=organisation_id, invitation_id=pk, actor=get_actor(request)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
