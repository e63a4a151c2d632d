from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication

from sootline.accounts.models import User
from sootline.accounts.tokens import authenticate_access_token


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts a bearer access token while its session exists."""

    def authenticate(self, request: Request) -> tuple[User, None] | None:  # type: ignore[override]
        raw_token = self.get_raw_token(self.get_header(request) or b"")
        if raw_token is None:
            return None
        return authenticate_access_token(raw_token.decode("latin-1")), None


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "sootline.accounts.authentication.SessionTokenAuthentication"


def get_actor(request: Request) -> User:
    """Return the user of a request that has passed an authenticating permission class."""
    return cast(User, request.user)
