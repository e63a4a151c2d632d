"""Public routes where a mailed code stands in for a password."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from sootline.accounts.serializers.auth import (
    InvitationAcceptanceSerializer,
    InvitationPreviewSerializer,
    MailedCodeSerializer,
    PasswordResetSerializer,
    ResetCodeSerializer,
    TokenPairSerializer,
)
from sootline.accounts.services import invitations, passwords
from sootline.accounts.throttles import (
    CODE_THROTTLES,
    RESET_REQUEST_THROTTLES,
    FailedSignInAccountThrottle,
    ThrottledView,
)
from sootline.core.serializers import validate_input


class MailedCodeViewSet(ThrottledView, ViewSet):
    authentication_classes = []
    permission_classes = []
    throttle_classes = CODE_THROTTLES

    @extend_schema(
        operation_id="requestPasswordReset",
        request=ResetCodeSerializer,
        responses={status.HTTP_204_NO_CONTENT: None},
    )
    @action(
        methods=["post"],
        detail=False,
        url_path="request-password-reset",
        throttle_classes=RESET_REQUEST_THROTTLES,
    )
    def request_password_reset(self, request: Request) -> Response:
        """Mail a code if an account has the address. The response is always the same."""
        passwords.request_password_reset(**validate_input(ResetCodeSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        operation_id="resetPassword", request=PasswordResetSerializer, responses=TokenPairSerializer
    )
    @action(methods=["post"], detail=False, url_path="reset-password")
    def reset_password(self, request: Request) -> Response:
        """Replace the password, revoke every session and sign in."""
        tokens = passwords.reset_password(**validate_input(PasswordResetSerializer, request.data))
        # The guesses that led to the reset must not block the new password.
        FailedSignInAccountThrottle().delete_entries(request, self)
        return Response(tokens)

    @extend_schema(
        operation_id="previewInvitation",
        request=MailedCodeSerializer,
        responses=InvitationPreviewSerializer,
    )
    @action(methods=["post"], detail=False, url_path="preview-invitation")
    def preview_invitation(self, request: Request) -> Response:
        """Check the code without using it."""
        mailed_code = validate_input(MailedCodeSerializer, request.data)
        return Response(invitations.preview_invitation(**mailed_code))

    @extend_schema(
        operation_id="acceptInvitation",
        request=InvitationAcceptanceSerializer,
        responses=TokenPairSerializer,
    )
    @action(methods=["post"], detail=False, url_path="accept-invitation")
    def accept_invitation(self, request: Request) -> Response:
        """Join the inviting organisation, and sign in."""
        acceptance = validate_input(InvitationAcceptanceSerializer, request.data)
        return Response(invitations.accept_invitation(**acceptance))
