from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Prefetch, Q, QuerySet

from sootline.accounts.gstin import normalize_gstin
from sootline.accounts.models import Organisation, OrganisationStatus, User
from sootline.core.roles import EMPLOYEE_ROLES, Role


def get_visible_organisations(*, actor: User) -> QuerySet[Organisation]:
    if actor.role == Role.ADMIN:
        return Organisation.objects.all()
    if actor.organisation_id is None:
        return Organisation.objects.none()
    return Organisation.objects.filter(id=actor.organisation_id)


def is_gstin_approved(gstin: str) -> bool:
    return Organisation.objects.filter(gstin=gstin, status=OrganisationStatus.APPROVED).exists()


def list_organisations(
    *, actor: User, status: str | None = None, search: str = ""
) -> QuerySet[Organisation]:
    """Return organisations with owner and GSTIN flags: Pending oldest first, else newest first."""
    organisations = get_visible_organisations(actor=actor)
    if status:
        organisations = organisations.filter(status=status)
    if search:
        contacts = User.objects.filter(Q(name__icontains=search) | Q(email__icontains=search))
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
            Q(name__icontains=search)
            | Q(email__icontains=search)
            | Q(centre__name__icontains=search)
        )
    if centre_id:
        employees = employees.filter(centre_id=centre_id)
    if is_active is not None:
        employees = employees.filter(is_active=is_active)
    return employees.select_related("centre").order_by("-created_at", "id")
