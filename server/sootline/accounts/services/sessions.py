from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from sootline.accounts.errors import (
    InvalidCredentialsError,
    PasswordChangeRequiredError,
)
from sootline.accounts.models import Session, User
from sootline.accounts.services.credentials import verify_credentials
from sootline.accounts.tokens import (
    TokenPair,
    create_session,
    decode_session_id,
    encode_token,
    get_session_user,
)
from sootline.notifications.events import publish_account_change


def sign_in(*, email: str, password: str) -> TokenPair:
    user = verify_credentials(User.objects.filter(email=email).first(), password)
    if user.has_temporary_password:
        raise PasswordChangeRequiredError
    # Hashing is slow and runs without a lock, so a revocation may have committed meanwhile.
    unchanged_users = User.objects.filter(id=user.id, password=user.password, is_active=True)
    with transaction.atomic():
        if not unchanged_users.select_for_update(no_key=True).exists():
            raise InvalidCredentialsError
        user.sessions.filter(created_at__lt=timezone.now() - RefreshToken.lifetime).delete()
        return create_session(user)


def refresh_access_token(*, refresh: str) -> str:
    """Return an access token with the user's current role. The refresh token is not rotated."""
    session_id = decode_session_id(RefreshToken, refresh)
    return encode_token(AccessToken, user=get_session_user(session_id), session_id=session_id)


def sign_out(*, refresh: str) -> None:
    """Revoke one session. Repeating the call changes nothing."""
    session = Session.objects.filter(id=decode_session_id(RefreshToken, refresh)).first()
    if session:
        session.delete()
        publish_account_change(user_id=session.user_id)


def revoke_sessions(*, user: User) -> None:
    user.sessions.all().delete()
    publish_account_change(user_id=user.id)
