from auditlog.context import set_actor
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from sootline.accounts.errors import OwnershipTransferRequiredError
from sootline.accounts.models import (
    Invitation,
    Organisation,
    OrganisationStatus,
    OutgoingEmail,
    PasswordResetCode,
    User,
)
from sootline.accounts.services.credentials import confirm_password, verify_password
from sootline.accounts.services.sessions import revoke_sessions
from sootline.accounts.services.users import lock_user
from sootline.audit.services import anonymise_user_entries
from sootline.core.models import apply_changes
from sootline.core.roles import Role
from sootline.jobs.models import JobImage
from sootline.jobs.services.erasure import erase_personal_details
from sootline.jobs.services.images import delete_image
from sootline.notifications.events import publish_organisation_change
from sootline.notifications.models import NotificationPreferences

DELETED_USER_NAME = "Deleted user"
ABANDONED_ORGANISATION_REASON = "The last user deleted their account."


@transaction.atomic
def delete_account(*, actor: User, password: str) -> None:
    """Anonymise the signed-in OEM user."""
    organisation = Organisation.objects.select_for_update(no_key=True).get(users=actor)
    user = lock_user(actor)
    confirm_password(user=user, password=password, field="password")
    if user.is_owner:
        if organisation.users.filter(is_active=True).exclude(id=user.id).exists():
            raise OwnershipTransferRequiredError
        close_organisation(organisation)

    anonymise_user(user)
    publish_organisation_change(organisation_id=organisation.id)


@transaction.atomic
def delete_removed_account(*, email: str, password: str) -> User:
    """Anonymise a removed colleague, who has no session, and so free the address."""
    removed_users = User.objects.filter(email=email, role=Role.OEM, is_active=False)
    user = verify_password(removed_users.select_for_update(no_key=True).first(), password)
    with set_actor(user):
        anonymise_user(user)
    return user


def anonymise_user(user: User) -> None:
    """Erase the locked user's personal details. The row stays, because job records refer to it."""
    former_email = user.email
    delete_personal_records(user)
    apply_changes(
        user,
        {
            "name": DELETED_USER_NAME,
            "email": f"{user.id}@deleted.invalid",
            "phone": "",
            "password": make_password(None),
            "is_active": False,
            "is_owner": False,
            "deleted_at": timezone.now(),
        },
    )
    anonymise_user_entries(user=user, former_email=former_email)


def close_organisation(organisation: Organisation) -> None:
    """Free the GSTIN and leave the approval queue, since no user remains to invite anyone."""
    organisation.invitations.all().delete()
    apply_changes(
        organisation,
        {"status": OrganisationStatus.REJECTED, "reject_reason": ABANDONED_ORGANISATION_REASON},
    )


def delete_personal_records(user: User) -> None:
    erase_personal_details(user=user, anonymous_name=DELETED_USER_NAME)
    revoke_sessions(user=user)
    user.notifications.all().delete()
    NotificationPreferences.objects.filter(user=user).delete()
    PasswordResetCode.objects.filter(user=user).delete()
    OutgoingEmail.objects.filter(recipient=user.email).delete()
    Invitation.objects.filter(email=user.email).delete()
    held_images = JobImage.objects.filter(uploaded_by=user, job__isnull=True)
    # The lock waits for a request that is attaching an image, which then no longer matches.
    for image in held_images.select_for_update():
        delete_image(image)
