"""Checks and stores a user's password."""

from datetime import datetime

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from sootline.accounts.errors import (
    AccountDeactivatedError,
    AccountRemovedError,
    IncorrectPasswordError,
    InvalidCredentialsError,
    TemporaryPasswordExpiredError,
)
from sootline.accounts.models import PasswordResetCode, User
from sootline.core.roles import Role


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


def confirm_password(*, user: User, password: str, field: str) -> None:
    """Check the password of a signed-in user. `field` names it in the error."""
    if not user.check_password(password):
        raise IncorrectPasswordError(field)


def store_password(*, user: User, password: str, expires_at: datetime | None = None) -> None:
    """Replace the password and void any reset code. `expires_at` makes the password temporary."""
    user.set_password(password)
    user.temporary_password_expires_at = expires_at
    user.save(update_fields=["password", "temporary_password_expires_at"])
    PasswordResetCode.objects.filter(user=user).delete()
