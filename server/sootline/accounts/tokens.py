"""JWTs that are bound to a Session row."""

from typing import TypedDict
from uuid import UUID

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from sootline.accounts.errors import InvalidTokenError
from sootline.accounts.models import Session, User

SESSION_ID_CLAIM = "session_id"


class TokenPair(TypedDict):
    access: str
    refresh: str


def encode_token(token_class: type[Token], *, user: User, session_id: UUID) -> str:
    token = token_class.for_user(user)
    token[SESSION_ID_CLAIM] = str(session_id)
    token["role"] = user.role
    return str(token)


def decode_session_id(token_class: type[Token], encoded_token: str) -> UUID:
    try:
        # simplejwt annotates the encoded string as Token.
        return UUID(token_class(encoded_token)[SESSION_ID_CLAIM])  # type: ignore[arg-type]
    except (TokenError, KeyError) as error:
        raise InvalidTokenError from error


def get_session_user(session_id: UUID) -> User:
    """Return the session's active user, with organisation and centre, in one query."""
    try:
        return User.objects.select_related("organisation", "centre").get(
            sessions=session_id, is_active=True
        )
    except User.DoesNotExist as error:
        raise InvalidTokenError from error


def create_session(user: User) -> TokenPair:
    return encode_token_pair(user=user, session_id=Session.objects.create(user=user).id)


def encode_token_pair(*, user: User, session_id: UUID) -> TokenPair:
    return {
        "access": encode_token(AccessToken, user=user, session_id=session_id),
        "refresh": encode_token(RefreshToken, user=user, session_id=session_id),
    }


def authenticate_access_token(access_token: str) -> User:
    return get_session_user(decode_session_id(AccessToken, access_token))
