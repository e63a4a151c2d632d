import re
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Prefetch, Q, QuerySet
from django.shortcuts import get_object_or_404

from sootline.accounts.capabilities import ROLES_BY_CAPABILITY
from sootline.accounts.errors import OwnerRequiredError
from sootline.accounts.models import Invitation, Organisation, OrganisationStatus, User
from sootline.core.gstin import normalize_gstin
from sootline.core.roles import EMPLOYEE_ROLES, Role
from sootline.jobs.search import normalize_typed_text

PHONE_SEPARATORS = re.compile(r"[\s()+.-]")
# Fewer digits would match most numbers. A country code or trunk prefix precedes the last ten.
PHONE_SEARCH_PATTERN = re.compile(r"[0-9]*?([0-9]{5,10})")


def build_person_condition(search: str) -> Q:
    """Match a user's name or e-mail address, or the phone number if `search` looks like one."""
    condition = Q(name__icontains=search) | Q(email__icontains=search)
    digits = PHONE_SEPARATORS.sub("", normalize_typed_text(search))
    if match := PHONE_SEARCH_PATTERN.fullmatch(digits):
        condition |= Q(phone__contains=match[1])
    return condition


def get_visible_organisations(*, actor: User) -> QuerySet[Organisation]:
    if actor.role == Role.ADMIN:
        return Organisation.objects.all()
    if actor.organisation_id is None:
        return Organisation.objects.none()
    return Organisation.objects.filter(id=actor.organisation_id)


def require_owner_or_admin(*, organisation: Organisation, actor: User) -> None:
    """Ownership is read again, in case it was just transferred."""
    if (
        actor.role != Role.ADMIN
        and not organisation.users.filter(id=actor.id, is_owner=True).exists()
    ):
        raise OwnerRequiredError


def is_gstin_approved(gstin: str) -> bool:
    return Organisation.objects.filter(gstin=gstin, status=OrganisationStatus.APPROVED).exists()


def filter_resettable_users(*, email: str) -> QuerySet[User]:
    """A removed colleague can reset a password too, because deleting the account needs it."""
    return User.objects.filter(Q(is_active=True) | Q(role=Role.OEM), email=email)


def list_organisations(
    *, actor: User, status: str | None = None, search: str = ""
) -> QuerySet[Organisation]:
    """Return organisations with owner and GSTIN flags: Pending oldest first, else newest first."""
    organisations = get_visible_organisations(actor=actor)
    if status:
        organisations = organisations.filter(status=status)
    if search:
        contacts = User.objects.filter(build_person_condition(search))
        organisations = organisations.filter(
            Q(name__icontains=search)
            | Q(gstin__contains=normalize_gstin(search) or search)
            | Q(id__in=contacts.values("organisation"))
        )
    duplicates = Organisation.objects.filter(gstin=OuterRef("gstin")).exclude(id=OuterRef("id"))
    return (
        organisations.annotate(
            has_duplicate_gstin=Exists(duplicates.exclude(status=OrganisationStatus.REJECTED)),
            is_gstin_taken=Exists(duplicates.filter(status=OrganisationStatus.APPROVED)),
        )
        .prefetch_related(Prefetch("users", User.objects.filter(is_owner=True), to_attr="owners"))
        .order_by("created_at" if status == OrganisationStatus.PENDING else "-created_at", "id")
    )


def count_organisations(*, actor: User) -> dict[str, int]:
    return get_visible_organisations(actor=actor).aggregate(
        **{status.lower(): Count("id", filter=Q(status=status)) for status in OrganisationStatus}
    )


def list_organisation_users(*, organisation_id: UUID, actor: User) -> QuerySet[User]:
    organisation = get_object_or_404(get_visible_organisations(actor=actor), id=organisation_id)
    users = organisation.users.filter(deleted_at__isnull=True)
    if actor.role != Role.ADMIN:
        users = users.filter(is_active=True)
    return users.order_by("-is_owner", "-is_active", "name", "id")


def list_invitations(*, organisation_id: UUID, actor: User) -> QuerySet[Invitation]:
    organisation = get_object_or_404(get_visible_organisations(actor=actor), id=organisation_id)
    require_owner_or_admin(organisation=organisation, actor=actor)
    return organisation.invitations.select_related("invited_by").order_by("-created_at")


def list_employees(
    *,
    search: str = "",
    role: str | None = None,
    centre_id: UUID | None = None,
    is_active: bool | None = None,
) -> QuerySet[User]:
    employees = User.objects.filter(role__in=[role] if role else EMPLOYEE_ROLES)
    if search:
        employees = employees.filter(
            build_person_condition(search) | Q(centre__name__icontains=search)
        )
    if centre_id:
        employees = employees.filter(centre_id=centre_id)
    if is_active is not None:
        employees = employees.filter(is_active=is_active)
    return employees.select_related("centre").order_by("-created_at", "id")


def list_roles() -> list[dict[str, object]]:
    employees = User.objects.filter(role__in=EMPLOYEE_ROLES, is_active=True)
    holder_counts = dict(employees.values_list("role").annotate(holder_count=Count("*")))
    return [
        {
            "role": role,
            "holder_count": holder_counts.get(role, 0),
            "capabilities": [
                {
                    "capability": capability,
                    "description": capability.label,
                    "is_granted": role in roles,
                }
                for capability, roles in ROLES_BY_CAPABILITY.items()
            ],
        }
        for role in EMPLOYEE_ROLES
    ]
