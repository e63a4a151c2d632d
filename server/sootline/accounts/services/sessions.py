from datetime import datetime

from auditlog.context import set_actor
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from sootline.accounts.errors import (
    AccountDeactivatedError,
    AccountRemovedError,
    InvalidCredentialsError,
    PasswordChangeRequiredError,
    PasswordUnchangedError,
    TemporaryPasswordExpiredError,
)
from sootline.accounts.models import PasswordResetCode, Session, User
from sootline.accounts.tokens import (
    TokenPair,
    create_session,
    decode_session_id,
    encode_token,
    get_session_user,
)
from sootline.core.roles import Role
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


@transaction.atomic
def replace_temporary_password(
    *, email: str, temporary_password: str, new_password: str
) -> TokenPair:
    users = User.objects.filter(email=email, temporary_password_expires_at__isnull=False)
    user = verify_credentials(users.select_for_update(no_key=True).first(), temporary_password)
    if new_password.strip() == temporary_password.strip():
        raise PasswordUnchangedError
    with set_actor(user):
        change_password(user=user, new_password=new_password)
    return create_session(user)


def change_password(*, user: User, new_password: str) -> None:
    store_password(user=user, password=new_password)
    revoke_sessions(user=user)


def store_password(*, user: User, password: str, expires_at: datetime | None = None) -> None:
    """Replace the password and void any reset code. `expires_at` makes the password temporary."""
    user.set_password(password)
    user.temporary_password_expires_at = expires_at
    user.save(update_fields=["password", "temporary_password_expires_at"])
    PasswordResetCode.objects.filter(user=user).delete()


def verify_credentials(user: User | None, password: str) -> User:
    """Return `user` if `password` is theirs and usable. A wrong password reveals nothing."""
    user = verify_password(user, password)
    if not user.is_active:
        raise AccountRemovedError if user.role == Role.OEM else AccountDeactivatedError
    if user.temporary_password_expires_at and user.temporary_password_expires_at <= timezone.now():
        raise TemporaryPasswordExpiredError
    return user


def verify_password(user: User | None, password: str) -> User:
    if user is None:
        # Hashing keeps the response time of an unknown address equal to that of a known one.
        make_password(password)
        raise InvalidCredentialsError
    # A temporary password is often pasted from a message, with whitespace around it.
    if not user.check_password(password.strip() if user.has_temporary_password else password):
        raise InvalidCredentialsError
    return user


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
