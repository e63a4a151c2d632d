"""The text of each e-mail. It is plain text, and no header holds anything but the address.

A code is generated when its message is about to be sent. The outbox therefore never holds a code,
and an outage does not shorten a reset code's lifetime.
"""

from django.core.mail import EmailMessage
from django.template.loader import render_to_string
from django.utils import timezone

from sootline.accounts import codes
from sootline.accounts.models import (
    EmailKind,
    Invitation,
    OutgoingEmail,
    PasswordResetCode,
)
from sootline.accounts.selectors import filter_resettable_users

SUBJECTS: dict[str, str] = {
    EmailKind.PASSWORD_RESET: "Your Sootline password reset code",
    EmailKind.PASSWORD_CHANGED: "Your Sootline password was changed",
    EmailKind.INVITATION: "You are invited to join your company on Sootline",
    EmailKind.ORGANISATION_APPROVED: "Your Sootline account is approved",
    EmailKind.ORGANISATION_REJECTED: "Your Sootline account was not approved",
    EmailKind.APPROVAL_REVOKED: "Your Sootline account is no longer approved",
    EmailKind.OWNERSHIP_RECEIVED: "You now own your company's Sootline account",
    EmailKind.COLLEAGUE_REMOVED: "Your access to Sootline has ended",
    EmailKind.APPROVAL_REMINDER: "Jobs are waiting for your approval",
}


def prepare_message(email: OutgoingEmail) -> EmailMessage | None:
    """Return the message, or None if the account or invitation that it is for does not exist."""
    context: dict[str, object] | None
    match email.kind:
        case EmailKind.PASSWORD_RESET:
            context = issue_reset_code(email.recipient)
        case EmailKind.INVITATION:
            context = issue_invitation_code(email.parameters["invitation_id"])
        case _:
            context = email.parameters
    if context is None:
        return None
    body = render_to_string(f"accounts/mail/{email.kind}.txt", context)
    return EmailMessage(SUBJECTS[email.kind], body, to=[email.recipient])


def issue_reset_code(address: str) -> dict[str, object] | None:
    """Replace the user's reset code, and return the template context."""
    user = filter_resettable_users(email=address).first()
    if user is None:
        return None
    code = codes.generate_reset_code()
    PasswordResetCode.objects.update_or_create(
        user=user,
        defaults={
            "code_hash": codes.hash_code(email=address, code=code),
            "expires_at": timezone.now() + codes.RESET_CODE_LIFETIME,
            "attempt_count": 0,
        },
    )
    return {"code": code, "lifetime_minutes": codes.RESET_CODE_LIFETIME.seconds // 60}


def issue_invitation_code(invitation_id: str) -> dict[str, object] | None:
    """Replace the invitation's code, and return the template context."""
    invitations = Invitation.objects.filter(id=invitation_id, expires_at__gt=timezone.now())
    invitation = invitations.select_related("organisation", "invited_by").first()
    if invitation is None:
        return None
    code = codes.generate_invitation_code()
    invitations.update(code_hash=codes.hash_code(email=invitation.email, code=code))
    return {"code": code, "invitation": invitation}
