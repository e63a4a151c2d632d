from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from sootline.accounts.errors import OwnershipTransferRequiredError
from sootline.accounts.models import EmailKind, User
from sootline.accounts.services.mail import queue_email
from sootline.accounts.services.organisations import lock_managed_organisation
from sootline.accounts.services.sessions import revoke_sessions
from sootline.core.errors import InvalidFieldError
from sootline.core.models import apply_changes
from sootline.notifications.events import publish_organisation_change


@transaction.atomic
def remove_colleague(*, organisation_id: UUID, user_id: UUID, actor: User) -> None:
    """Deactivate the user, whose jobs stay. Repeating the call changes nothing."""
    organisation = lock_managed_organisation(organisation_id, actor)
    user = get_object_or_404(organisation.users, id=user_id)
    if user.is_owner:
        raise OwnershipTransferRequiredError
    if not user.is_active:
        return
    apply_changes(user, {"is_active": False})
    revoke_sessions(user=user)
    queue_email(
        kind=EmailKind.COLLEAGUE_REMOVED, recipient=user.email, organisation_name=organisation.name
    )
    publish_organisation_change(organisation_id=organisation.id)


@transaction.atomic
def transfer_ownership(*, organisation_id: UUID, user_id: UUID, actor: User) -> User:
    """Make an active user the owner. The former owner stays as a colleague."""
    organisation = lock_managed_organisation(organisation_id, actor)
    new_owner = organisation.users.filter(id=user_id, is_active=True).first()
    if new_owner is None:
        raise InvalidFieldError(
            field="user_id",
            code="not_a_colleague",
            detail="user_id is not an active user of the organisation.",
        )
    if new_owner.is_owner:
        return new_owner
    if former_owner := organisation.users.filter(is_owner=True).first():
        apply_changes(former_owner, {"is_owner": False})
    apply_changes(new_owner, {"is_owner": True})
    queue_email(
        kind=EmailKind.OWNERSHIP_RECEIVED,
        recipient=new_owner.email,
        organisation_name=organisation.name,
    )
    publish_organisation_change(organisation_id=organisation.id)
    return new_owner
