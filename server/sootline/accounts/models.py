from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Left, Lower
from django.utils import timezone

from sootline.centres.models import Centre
from sootline.core.gstin import GSTIN_PATTERN, STATE_CODES, has_valid_checksum
from sootline.core.models import BaseModel
from sootline.core.roles import STAFF_ROLES, Role
from sootline.core.text import normalize_identifier


class OrganisationStatus(models.TextChoices):
    PENDING = "Pending"
    APPROVED = "Approved"
    REJECTED = "Rejected"


class Organisation(BaseModel):
    name = models.CharField(max_length=200)
    gstin = models.CharField(max_length=15, db_index=True)
    state_code = models.CharField(max_length=2)
    address = models.CharField(max_length=500)
    status = models.CharField(
        max_length=8, choices=OrganisationStatus, default=OrganisationStatus.PENDING
    )
    reject_reason = models.TextField(blank=True)
    first_approved_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(name="organisation_status_created", fields=["status", "created_at"])
        ]
        constraints = [
            # Pending duplicates are allowed, so that nobody can block a company's GSTIN.
            models.UniqueConstraint(
                name="organisation_approved_gstin_unique",
                fields=["gstin"],
                condition=Q(status=OrganisationStatus.APPROVED),
            ),
            models.CheckConstraint(
                name="organisation_gstin_format", condition=Q(gstin__regex=GSTIN_PATTERN)
            ),
            models.CheckConstraint(
                name="organisation_state_matches_gstin",
                condition=Q(state_code=Left(F("gstin"), 2), state_code__in=STATE_CODES),
            ),
            models.CheckConstraint(
                name="organisation_status_valid", condition=Q(status__in=OrganisationStatus.values)
            ),
            models.CheckConstraint(
                name="organisation_rejection_has_reason",
                condition=~Q(status=OrganisationStatus.REJECTED, reject_reason=""),
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def is_approved(self) -> bool:
        return self.status == OrganisationStatus.APPROVED

    @property
    def has_valid_gstin_checksum(self) -> bool:
        return has_valid_checksum(self.gstin)


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return normalize_identifier(email or "").lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_user(self, *, email: str, password: str | None, **fields: Any) -> "User":
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, *, email: str, password: str | None = None, name: str) -> "User":
        return self.create_user(email=email, password=password, name=name, role=Role.ADMIN)


class User(BaseModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=120)
    phone = models.CharField(max_length=16, blank=True)
    role = models.CharField(max_length=14, choices=Role)
    organisation = models.ForeignKey(
        Organisation, models.PROTECT, null=True, blank=True, related_name="users"
    )
    is_owner = models.BooleanField(default=False)
    centre = models.ForeignKey(Centre, models.PROTECT, null=True, blank=True, related_name="staff")
    is_active = models.BooleanField(default=True)
    temporary_password_expires_at = models.DateTimeField(
        null=True, blank=True, help_text="Set while the password is one that an admin issued."
    )
    deleted_at = models.DateTimeField(null=True, blank=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    REQUIRED_FIELDS = ["name"]

    class Meta:
        constraints = [
            models.CheckConstraint(name="user_email_lower_case", condition=Q(email=Lower("email"))),
            models.CheckConstraint(
                name="user_scope_matches_role",
                condition=Q(role=Role.OEM, organisation__isnull=False, centre__isnull=True)
                | Q(role=Role.ADMIN, organisation__isnull=True, centre__isnull=True)
                | Q(role__in=STAFF_ROLES, organisation__isnull=True, centre__isnull=False),
            ),
            models.CheckConstraint(
                name="user_owner_is_oem", condition=Q(is_owner=False) | Q(role=Role.OEM)
            ),
            models.UniqueConstraint(
                name="user_one_owner_per_organisation",
                fields=["organisation"],
                condition=Q(is_owner=True),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.name} ({self.email})"

    def get_additional_data(self) -> dict[str, str]:
        """django-auditlog stores this with each entry; it tells employees from OEM users."""
        return {"role": self.role}

    @property
    def has_temporary_password(self) -> bool:
        return self.temporary_password_expires_at is not None


class Session(BaseModel):
    """One sign-in. Its tokens carry its id, so deleting the row revokes them at once."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")

    def __str__(self) -> str:
        return str(self.id)


class PasswordResetCode(models.Model):
    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Password reset code of {self.user_id}"


class Invitation(BaseModel):
    """An open invitation. Accepting or withdrawing it deletes the row."""

    organisation = models.ForeignKey(
        Organisation, models.CASCADE, related_name="invitations", db_index=False
    )
    email = models.EmailField(db_index=True)
    invited_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    code_hash = models.CharField(max_length=64, blank=True, help_text="Empty until it is mailed.")
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="invitation_email_unique", fields=["organisation", "email"]
            )
        ]

    def __str__(self) -> str:
        return self.email

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= timezone.now()


class EmailKind(models.TextChoices):
    """Each value names a template in templates/accounts/mail."""

    PASSWORD_RESET = "password_reset"
    PASSWORD_CHANGED = "password_changed"
    INVITATION = "invitation"
    ORGANISATION_APPROVED = "organisation_approved"
    ORGANISATION_REJECTED = "organisation_rejected"
    APPROVAL_REVOKED = "approval_revoked"
    OWNERSHIP_RECEIVED = "ownership_received"
    COLLEAGUE_REMOVED = "colleague_removed"
    APPROVAL_REMINDER = "approval_reminder"


class OutgoingEmail(BaseModel):
    """An outbox row. It is deleted once the mail server has taken the message."""

    kind = models.CharField(max_length=40, choices=EmailKind)
    recipient = models.EmailField()
    parameters = models.JSONField(default=dict)
    due_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"{self.kind} e-mail {self.id}"


class ThrottleEntry(models.Model):
    """One counted request. `key` is a keyed hash of the throttle's scope and subject."""

    key = models.CharField(max_length=64)
    expires_at = models.DateTimeField()

    class Meta:
        indexes = [models.Index(name="throttle_entry_key_expiry", fields=["key", "expires_at"])]

    def __str__(self) -> str:
        return self.key
