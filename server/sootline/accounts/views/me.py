from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts.authentication import get_actor, get_session_id
from sootline.accounts.serializers.auth import (
    AccountDeletionSerializer,
    PasswordChangeSerializer,
    TokenPairSerializer,
)
from sootline.accounts.serializers.users import MeSerializer, ProfileSerializer
from sootline.accounts.services.deletion import delete_account
from sootline.accounts.services.passwords import change_own_password
from sootline.accounts.services.users import update_profile
from sootline.accounts.throttles import FailedSignInAccountThrottle, ThrottledView
from sootline.core.audit import AuditedView
from sootline.core.permissions import IsOem
from sootline.core.serializers import validate_input


class MeView(AuditedView):
    @extend_schema(operation_id="getMe", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        return Response(MeSerializer(get_actor(request)).data)

    @extend_schema(operation_id="updateMe", request=ProfileSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        changes = validate_input(ProfileSerializer, request.data, partial=True)
        return Response(MeSerializer(update_profile(user=get_actor(request), changes=changes)).data)


class PasswordChangeView(ThrottledView, AuditedView):
    throttle_classes = [FailedSignInAccountThrottle]

    @extend_schema(
        operation_id="changePassword",
        request=PasswordChangeSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        """Revoke every token of the user, the caller's too, and return a new pair."""
        passwords = validate_input(PasswordChangeSerializer, request.data)
        return Response(
            change_own_password(
                actor=get_actor(request), session_id=get_session_id(request), **passwords
            )
        )


class AccountDeletionView(ThrottledView, AuditedView):
    permission_classes = [IsOem]
    throttle_classes = [FailedSignInAccountThrottle]

    @extend_schema(
        operation_id="deleteAccount",
        request=AccountDeletionSerializer,
        responses={status.HTTP_204_NO_CONTENT: None},
    )
    def post(self, request: Request) -> Response:
        """Anonymise the user. Job records and issued reports stay."""
        confirmation = validate_input(AccountDeletionSerializer, request.data)
        delete_account(actor=get_actor(request), **confirmation)
        return Response(status=status.HTTP_204_NO_CONTENT)
