from contextlib import AbstractContextManager
from typing import Any

from django.db import transaction

from sootline.accounts.errors import EmailTakenError, InvalidTokenError
from sootline.accounts.models import User
from sootline.core.constraints import convert_unique_violation
from sootline.core.models import apply_changes


def require_unique_email() -> AbstractContextManager[None]:
    return convert_unique_violation("accounts_user_email_key", EmailTakenError())


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    lock_user(user)
    apply_changes(user, changes)
    return user


def lock_user(actor: User) -> User:
    """Return the actor's current row, which may have been deactivated since authentication."""
    user = User.objects.select_for_update(no_key=True).filter(id=actor.id, is_active=True).first()
    if user is None:
        raise InvalidTokenError
    return user
