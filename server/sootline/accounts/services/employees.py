from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from sootline.accounts.codes import generate_temporary_password
from sootline.accounts.errors import LastAdminError, OwnPasswordResetError
from sootline.accounts.models import User
from sootline.accounts.services.credentials import store_password
from sootline.accounts.services.sessions import revoke_sessions
from sootline.accounts.services.users import require_unique_email
from sootline.centres.models import Centre
from sootline.core.errors import InvalidFieldError
from sootline.core.models import apply_changes
from sootline.core.roles import EMPLOYEE_ROLES, Role
from sootline.notifications.events import publish_account_change

TEMPORARY_PASSWORD_LIFETIME = timedelta(days=7)


def create_employee(
    *,
    name: str,
    email: str,
    role: str,
    phone: str = "",
    centre: Centre | None = None,
    is_active: bool = True,
) -> tuple[User, str]:
    """Return the new employee and their temporary password, which is stored only as a hash."""
    temporary_password = generate_temporary_password()
    with require_unique_email():
        employee = User.objects.create_user(
            email=email,
            password=temporary_password,
            name=name,
            phone=phone,
            role=role,
            centre=resolve_centre(role=role, centre=centre, current_centre=None),
            is_active=is_active,
            temporary_password_expires_at=timezone.now() + TEMPORARY_PASSWORD_LIFETIME,
        )
    return employee, temporary_password


@transaction.atomic
def update_employee(*, employee_id: UUID, changes: dict[str, Any]) -> User:
    """Apply `changes`. Deactivation revokes every session of the employee."""
    locked_users = User.objects.select_for_update(no_key=True)
    # Locking every active admin, in one order, serializes two admins who remove each other.
    active_admins = list(locked_users.filter(role=Role.ADMIN, is_active=True).order_by("id"))
    employee = get_object_or_404(locked_users, id=employee_id, role__in=EMPLOYEE_ROLES)

    role = changes.get("role", employee.role)
    is_active = changes.get("is_active", employee.is_active)
    if active_admins == [employee] and not (is_active and role == Role.ADMIN):
        raise LastAdminError
    centre = resolve_centre(
        role=role, centre=changes.get("centre", employee.centre), current_centre=employee.centre
    )
    with require_unique_email():
        apply_changes(employee, {**changes, "centre": centre})
    if is_active:
        publish_account_change(user_id=employee.id)
    else:
        revoke_sessions(user=employee)
    return employee


@transaction.atomic
def reset_employee_password(*, employee_id: UUID, actor: User) -> tuple[User, str]:
    """Sign the employee out everywhere, and return them with a new temporary password."""
    if employee_id == actor.id:
        raise OwnPasswordResetError
    employees = User.objects.select_for_update(no_key=True).filter(role__in=EMPLOYEE_ROLES)
    employee = get_object_or_404(employees, id=employee_id)
    temporary_password = generate_temporary_password()
    expires_at = timezone.now() + TEMPORARY_PASSWORD_LIFETIME
    store_password(user=employee, password=temporary_password, expires_at=expires_at)
    revoke_sessions(user=employee)
    return employee, temporary_password


def resolve_centre(
    *, role: str, centre: Centre | None, current_centre: Centre | None
) -> Centre | None:
    """Return the centre to store: none for an admin; for staff, an active or unchanged one."""
    if role == Role.ADMIN:
        return None
    if centre is None:
        raise InvalidFieldError(
            field="centre_id", code="centre_required", detail=f"A {role} needs a centre_id."
        )
    if not centre.is_active and centre != current_centre:
        raise InvalidFieldError(
            field="centre_id", code="centre_inactive", detail="The centre is deactivated."
        )
    return centre
