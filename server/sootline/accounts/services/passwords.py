"""The ways in which a user replaces a password."""

from uuid import UUID

from auditlog.context import set_actor
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from sootline.accounts.codes import MAX_RESET_ATTEMPTS, hash_code
from sootline.accounts.errors import AccountRemovedError, InvalidCodeError, PasswordUnchangedError
from sootline.accounts.models import EmailKind, PasswordResetCode, Session, User
from sootline.accounts.selectors import filter_resettable_users
from sootline.accounts.services.credentials import (
    confirm_password,
    store_password,
    verify_credentials,
)
from sootline.accounts.services.mail import queue_email
from sootline.accounts.services.sessions import revoke_sessions
from sootline.accounts.services.users import lock_user
from sootline.accounts.tokens import TokenPair, create_session, encode_token_pair
from sootline.notifications.events import publish_account_change
from sootline.notifications.models import PushDevice


@transaction.atomic
def change_own_password(
    *, actor: User, session_id: UUID, current_password: str, new_password: str
) -> TokenPair:
    """Revoke every token, and return a new session that keeps the current one's push device."""
    user = lock_user(actor)
    confirm_password(user=user, password=current_password, field="current_password")
    if new_password == current_password:
        raise PasswordUnchangedError
    store_password(user=user, password=new_password)
    session = Session.objects.create(user=user)
    PushDevice.objects.filter(session=session_id).update(session=session)
    user.sessions.exclude(id=session.id).delete()
    publish_account_change(user_id=user.id)
    queue_email(kind=EmailKind.PASSWORD_CHANGED, recipient=user.email)
    return encode_token_pair(user=user, session_id=session.id)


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


def request_password_reset(*, email: str) -> None:
    """Queue a code. Only the worker looks `email` up, so the request reveals no account."""
    queue_email(kind=EmailKind.PASSWORD_RESET, recipient=email)


def reset_password(*, email: str, code: str, new_password: str) -> TokenPair:
    """Replace the password and sign in. Every refusal of the code is the same InvalidCodeError.

    For a removed colleague, replace the password and raise AccountRemovedError.
    """
    reset_codes = PasswordResetCode.objects.filter(
        user__in=filter_resettable_users(email=email), expires_at__gt=timezone.now()
    )
    # Counted outside the transaction below, which a wrong code rolls back.
    if not reset_codes.filter(attempt_count__lt=MAX_RESET_ATTEMPTS).update(
        attempt_count=F("attempt_count") + 1
    ):
        raise InvalidCodeError
    with transaction.atomic():
        user = User.objects.select_for_update(no_key=True).filter(email=email).first()
        if not user or not reset_codes.filter(code_hash=hash_code(email=email, code=code)).exists():
            raise InvalidCodeError
        with set_actor(user):
            change_password(user=user, new_password=new_password)
        queue_email(kind=EmailKind.PASSWORD_CHANGED, recipient=email)
        if user.is_active:
            return create_session(user)
    raise AccountRemovedError


def change_password(*, user: User, new_password: str) -> None:
    store_password(user=user, password=new_password)
    revoke_sessions(user=user)
