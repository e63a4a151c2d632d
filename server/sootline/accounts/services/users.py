from contextlib import AbstractContextManager
from typing import Any

from sootline.accounts.errors import EmailTakenError
from sootline.accounts.models import User
from sootline.core.constraints import convert_unique_violation
from sootline.core.models import apply_changes


def require_unique_email() -> AbstractContextManager[None]:
    return convert_unique_violation("accounts_user_email_key", EmailTakenError())


def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    apply_changes(user, changes)
    return user
