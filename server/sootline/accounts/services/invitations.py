from typing import TypedDict
from uuid import UUID

from auditlog.context import disable_auditlog, set_actor
from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from sootline.accounts.codes import INVITATION_LIFETIME, hash_code
from sootline.accounts.errors import (
    EmailTakenError,
    InvalidCodeError,
    InvitationExpiredError,
    OrganisationNotApprovedError,
)
from sootline.accounts.models import EmailKind, Invitation, Organisation, User
from sootline.accounts.services.mail import queue_email
from sootline.accounts.services.organisations import lock_managed_organisation
from sootline.accounts.services.sessions import revoke_sessions
from sootline.accounts.services.users import require_unique_email
from sootline.accounts.tokens import TokenPair, create_session
from sootline.core.errors import InvalidFieldError
from sootline.core.roles import Role
from sootline.notifications.events import publish_organisation_change


class InvitationPreview(TypedDict):
    organisation_name: str
    invited_by_name: str
    replaced_organisation_name: str | None


@transaction.atomic
def invite_colleague(*, organisation_id: UUID, actor: User, email: str) -> Invitation:
    """Mail a code. Inviting an address again renews its invitation and revokes the earlier code."""
    organisation = lock_managed_organisation(organisation_id, actor)
    if not organisation.is_approved:
        raise OrganisationNotApprovedError
    if organisation.users.filter(email=email, is_active=True).exists():
        raise InvalidFieldError(
            field="email", code="already_colleague", detail="A user of the organisation has email."
        )
    get_replaced_organisation(User.objects.filter(email=email).first())
    invitation, _ = organisation.invitations.update_or_create(
        email=email,
        defaults={
            "invited_by": actor,
            "code_hash": "",
            "expires_at": timezone.now() + INVITATION_LIFETIME,
        },
    )
    queue_email(kind=EmailKind.INVITATION, recipient=email, invitation_id=str(invitation.id))
    publish_organisation_change(organisation_id=organisation.id)
    return invitation


@transaction.atomic
def withdraw_invitation(*, organisation_id: UUID, invitation_id: UUID, actor: User) -> None:
    organisation = lock_managed_organisation(organisation_id, actor)
    get_object_or_404(organisation.invitations, id=invitation_id).delete()
    publish_organisation_change(organisation_id=organisation.id)


def preview_invitation(*, email: str, code: str) -> InvitationPreview:
    invitation = get_valid_invitation(email=email, code=code)
    replaced_organisation = get_replaced_organisation(User.objects.filter(email=email).first())
    return {
        "organisation_name": invitation.organisation.name,
        "invited_by_name": invitation.invited_by.name,
        "replaced_organisation_name": replaced_organisation.name if replaced_organisation else None,
    }


@transaction.atomic
def accept_invitation(*, email: str, code: str, name: str, phone: str, password: str) -> TokenPair:
    """Create or restore the user in the inviting organisation, and sign in."""
    lock_organisations(email)
    invitation = get_valid_invitation(email=email, code=code)
    user = User.objects.select_for_update(no_key=True).filter(email=email).first()
    replaced_organisation = get_replaced_organisation(user)
    user = user or User(email=email, role=Role.OEM)

    user.name, user.phone = name, phone
    user.organisation, user.is_owner, user.is_active = invitation.organisation, False, True
    user.set_password(password)
    with set_actor(user), require_unique_email():
        user.save()
        if replaced_organisation:
            publish_organisation_change(organisation_id=replaced_organisation.id)
            replaced_organisation.delete()
    # In the audit log, the deletion of an invitation means that it was withdrawn.
    with disable_auditlog():
        invitation.delete()

    revoke_sessions(user=user)
    user.notifications.all().delete()
    publish_organisation_change(organisation_id=invitation.organisation_id)
    return create_session(user)


def lock_organisations(email: str) -> None:
    """Lock, in one order, the organisations that have invited `email` or have it as a user."""
    organisations = Organisation.objects.filter(
        Q(id__in=Invitation.objects.filter(email=email).values("organisation"))
        | Q(id__in=User.objects.filter(email=email).values("organisation"))
    )
    list(organisations.select_for_update(no_key=True).order_by("id"))


def get_valid_invitation(*, email: str, code: str) -> Invitation:
    code_hash = hash_code(email=email, code=code)
    invitation = Invitation.objects.filter(email=email, code_hash=code_hash).first()
    if invitation is None:
        raise InvalidCodeError
    if invitation.is_expired:
        raise InvitationExpiredError
    return invitation


def get_replaced_organisation(user: User | None) -> Organisation | None:
    """Return the never-approved registration that `user` gives up by accepting an invitation.

    Raise EmailTakenError for an employee, and for an active user of any other organisation.
    """
    if user is None:
        return None
    if user.organisation is None:
        raise EmailTakenError
    if not user.is_active:
        return None
    if user.organisation.first_approved_at:
        raise EmailTakenError
    return user.organisation
