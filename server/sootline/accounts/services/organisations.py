from typing import Any
from uuid import UUID

from auditlog.context import set_actor
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from sootline.accounts.errors import (
    GstinAlreadyApprovedError,
    GstinChangedError,
    GstinTakenError,
    InvalidOrganisationStatusError,
)
from sootline.accounts.models import EmailKind, Organisation, OrganisationStatus, User
from sootline.accounts.selectors import (
    get_visible_organisations,
    is_gstin_approved,
    require_owner_or_admin,
)
from sootline.accounts.services.mail import queue_email
from sootline.accounts.services.users import require_unique_email
from sootline.core.constraints import convert_unique_violation
from sootline.core.errors import InvalidFieldError
from sootline.core.gstin import STATE_CODES
from sootline.core.models import apply_changes
from sootline.core.roles import Role
from sootline.notifications.events import publish_organisation_change
from sootline.notifications.services import notify_organisation_decision

PENDING_FIELDS = {"status": OrganisationStatus.PENDING, "reject_reason": ""}


@transaction.atomic
def register_organisation(
    *,
    company_name: str,
    gstin: str,
    state_code: str,
    address: str,
    name: str,
    phone: str,
    email: str,
    password: str,
) -> User:
    """Create a Pending organisation and return its owner."""
    validate_state_code(gstin=gstin, state_code=state_code)
    validate_gstin_available(gstin)
    organisation = Organisation(
        name=company_name, gstin=gstin, state_code=state_code, address=address
    )
    owner = User(
        email=email, name=name, phone=phone, role=Role.OEM, organisation=organisation, is_owner=True
    )
    owner.set_password(password)
    # Foreign keys are checked at commit, so the owner can be the actor before their row exists.
    with set_actor(owner), require_unique_email():
        organisation.save()
        owner.save()
    publish_organisation_change(organisation_id=organisation.id)
    return owner


@transaction.atomic
def approve_organisation(*, organisation_id: UUID, actor: User, gstin: str) -> Organisation:
    """Approve a Pending organisation if `gstin`, the one that the admin saw, is still its own."""
    organisation = lock_pending_organisation(organisation_id, actor)
    if organisation.gstin != gstin:
        raise GstinChangedError
    with convert_unique_violation(
        "organisation_approved_gstin_unique", GstinAlreadyApprovedError()
    ):
        apply_changes(
            organisation,
            {
                "status": OrganisationStatus.APPROVED,
                "first_approved_at": organisation.first_approved_at or timezone.now(),
            },
        )
    announce_decision(organisation, EmailKind.ORGANISATION_APPROVED)
    return organisation


@transaction.atomic
def reject_organisation(*, organisation_id: UUID, actor: User, reason: str) -> Organisation:
    organisation = lock_pending_organisation(organisation_id, actor)
    apply_changes(organisation, {"status": OrganisationStatus.REJECTED, "reject_reason": reason})
    announce_decision(organisation, EmailKind.ORGANISATION_REJECTED)
    return organisation


@transaction.atomic
def revoke_approval(*, organisation_id: UUID, actor: User, reason: str) -> Organisation:
    """Move an Approved organisation to Rejected, which frees its GSTIN. Its jobs carry on."""
    organisation = lock_organisation(organisation_id, actor)
    if not organisation.is_approved:
        raise InvalidOrganisationStatusError
    apply_changes(organisation, {"status": OrganisationStatus.REJECTED, "reject_reason": reason})
    organisation.invitations.all().delete()
    announce_decision(organisation, EmailKind.APPROVAL_REVOKED)
    return organisation


@transaction.atomic
def update_organisation(
    *, organisation_id: UUID, actor: User, changes: dict[str, Any]
) -> Organisation:
    """Apply `changes`. A new GSTIN returns an Approved organisation to Pending."""
    organisation = lock_managed_organisation(organisation_id, actor)
    gstin = changes.get("gstin", organisation.gstin)
    changes = {"state_code": gstin[:2], **changes}
    validate_state_code(gstin=gstin, state_code=changes["state_code"])
    if gstin != organisation.gstin:
        validate_gstin_available(gstin)
        if organisation.is_approved:
            changes |= PENDING_FIELDS
    apply_changes(organisation, changes)
    publish_organisation_change(organisation_id=organisation.id)
    return organisation


@transaction.atomic
def resubmit_organisation(*, organisation_id: UUID, actor: User) -> Organisation:
    """Return a Rejected organisation to Pending. Repeating the call changes nothing."""
    organisation = lock_managed_organisation(organisation_id, actor)
    if organisation.is_approved:
        raise InvalidOrganisationStatusError
    validate_gstin_available(organisation.gstin)
    apply_changes(organisation, PENDING_FIELDS)
    publish_organisation_change(organisation_id=organisation.id)
    return organisation


def announce_decision(organisation: Organisation, email_kind: EmailKind) -> None:
    notify_organisation_decision(organisation=organisation)
    for user in organisation.users.filter(is_active=True):
        queue_email(
            kind=email_kind,
            recipient=user.email,
            organisation_name=organisation.name,
            reason=organisation.reject_reason,
        )


def lock_organisation(organisation_id: UUID, actor: User) -> Organisation:
    organisations = get_visible_organisations(actor=actor).select_for_update(no_key=True)
    return get_object_or_404(organisations, id=organisation_id)


def lock_pending_organisation(organisation_id: UUID, actor: User) -> Organisation:
    organisation = lock_organisation(organisation_id, actor)
    if organisation.status != OrganisationStatus.PENDING:
        raise InvalidOrganisationStatusError
    return organisation


def lock_managed_organisation(organisation_id: UUID, actor: User) -> Organisation:
    organisation = lock_organisation(organisation_id, actor)
    require_owner_or_admin(organisation=organisation, actor=actor)
    return organisation


def validate_state_code(*, gstin: str, state_code: str) -> None:
    if state_code not in STATE_CODES:
        raise InvalidFieldError(
            field="state_code",
            code="unknown_state",
            detail=f"{state_code} is not a GST state code.",
        )
    if gstin[:2] != state_code:
        raise InvalidFieldError(
            field="gstin",
            code="gstin_state_mismatch",
            detail=f"gstin starts with {gstin[:2]}, but state_code is {state_code}.",
        )


def validate_gstin_available(gstin: str) -> None:
    if is_gstin_approved(gstin):
        raise GstinTakenError
