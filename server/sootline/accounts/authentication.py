from typing import cast
from uuid import UUID

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import AccessToken

from sootline.accounts.models import User
from sootline.accounts.tokens import decode_session_id, get_session_user


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts a bearer access token while its session exists."""

    def authenticate(self, request: Request) -> tuple[User, UUID] | None:  # type: ignore[override]
        raw_token = self.get_raw_token(self.get_header(request) or b"")
        if raw_token is None:
            return None
        session_id = decode_session_id(AccessToken, raw_token.decode("latin-1"))
        return get_session_user(session_id), session_id


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "sootline.accounts.authentication.SessionTokenAuthentication"


def get_actor(request: Request) -> User:
    """Return the user of a request that has passed an authenticating permission class."""
    return cast(User, request.user)


def get_session_id(request: Request) -> UUID:
    """Return the session of a request that has passed an authenticating permission class."""
    return cast(UUID, request.auth)
