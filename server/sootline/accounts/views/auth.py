from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from sootline.accounts.serializers.auth import (
    AccessTokenSerializer,
    DeletedAccountSerializer,
    FirstPasswordSerializer,
    LoginSerializer,
    RefreshTokenSerializer,
    RegistrationSerializer,
    TokenPairSerializer,
)
from sootline.accounts.services import deletion, organisations, passwords, sessions
from sootline.accounts.throttles import SIGN_IN_THROTTLES, RegistrationThrottle, ThrottledView
from sootline.accounts.tokens import create_session
from sootline.core.serializers import validate_input


class AuthViewSet(ThrottledView, ViewSet):
    authentication_classes = []
    permission_classes = []

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, DRF turns AuthenticationFailed into a 403.
        return 'Bearer realm="api"'

    @extend_schema(
        operation_id="register",
        request=RegistrationSerializer,
        responses={status.HTTP_201_CREATED: TokenPairSerializer},
    )
    @action(methods=["post"], detail=False, throttle_classes=[RegistrationThrottle])
    def register(self, request: Request) -> Response:
        """Create a Pending organisation, and sign in as its owner."""
        registration = validate_input(RegistrationSerializer, request.data)
        owner = organisations.register_organisation(**registration)
        return Response(create_session(owner), status.HTTP_201_CREATED)

    @extend_schema(operation_id="login", request=LoginSerializer, responses=TokenPairSerializer)
    @action(methods=["post"], detail=False, url_path="login", throttle_classes=SIGN_IN_THROTTLES)
    def sign_in(self, request: Request) -> Response:
        """A correct temporary password gets 403 `password_change_required` and no token."""
        return Response(sessions.sign_in(**validate_input(LoginSerializer, request.data)))

    @extend_schema(
        operation_id="setFirstPassword",
        request=FirstPasswordSerializer,
        responses=TokenPairSerializer,
    )
    @action(
        methods=["post"], detail=False, url_path="set-password", throttle_classes=SIGN_IN_THROTTLES
    )
    def set_first_password(self, request: Request) -> Response:
        """Replace a temporary password and sign in."""
        credentials = validate_input(FirstPasswordSerializer, request.data)
        return Response(passwords.replace_temporary_password(**credentials))

    @extend_schema(
        operation_id="deleteRemovedAccount",
        request=LoginSerializer,
        responses=DeletedAccountSerializer,
    )
    @action(
        methods=["post"],
        detail=False,
        url_path="delete-removed-account",
        throttle_classes=SIGN_IN_THROTTLES,
    )
    def delete_removed_account(self, request: Request) -> Response:
        """Anonymise a user whose sign-in gets 401 `account_removed`."""
        user = deletion.delete_removed_account(**validate_input(LoginSerializer, request.data))
        return Response(DeletedAccountSerializer(user).data)

    @extend_schema(
        operation_id="refreshToken", request=RefreshTokenSerializer, responses=AccessTokenSerializer
    )
    @action(methods=["post"], detail=False, url_path="refresh")
    def refresh_token(self, request: Request) -> Response:
        """Return a new access token. The refresh token stays valid."""
        token = validate_input(RefreshTokenSerializer, request.data)
        return Response({"access": sessions.refresh_access_token(**token)})

    @extend_schema(
        operation_id="logout",
        request=RefreshTokenSerializer,
        responses={status.HTTP_204_NO_CONTENT: None},
    )
    @action(methods=["post"], detail=False, url_path="logout")
    def sign_out(self, request: Request) -> Response:
        """Revoke the refresh token and the access tokens that were issued with it."""
        sessions.sign_out(**validate_input(RefreshTokenSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
