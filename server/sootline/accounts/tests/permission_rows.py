from sootline.accounts.mail.messages import issue_invitation_code, issue_reset_code
from sootline.accounts.models import OrganisationStatus
from sootline.accounts.services.invitations import invite_colleague
from sootline.accounts.tests.factories import (
    NEW_PASSWORD,
    PASSWORD,
    OemUserFactory,
    OrganisationFactory,
    TechnicianFactory,
    build_acceptance,
    build_registration,
)
from sootline.accounts.tokens import create_session
from sootline.core.models import apply_changes
from sootline.core.tests.permission_table import PermissionRow, RouteRequest, build_statuses

INVITEE_EMAIL = "nisha@example.com"

PUBLIC = build_statuses(default=200, anonymous=200)
SIGNED_IN = build_statuses(default=200)
ADMIN_ONLY = build_statuses(default=403, admin=200)
OWNER_ONLY = build_statuses(default=403, oem=200, other_oem=404)


def build_row(method, route, statuses, data=None):
    """A route that needs no further records. An id in its path is the organisation's."""

    def build_request(records):
        organisation_id = records.organisation.id
        return RouteRequest(route.format(id=organisation_id, organisation_id=organisation_id), data)

    return PermissionRow(method, route, build_request, statuses)


def build_first_password_request(records):
    email = TechnicianFactory(with_temporary_password=True).email
    body = {"email": email, "temporary_password": PASSWORD, "new_password": NEW_PASSWORD}
    return RouteRequest("/api/auth/set-password", body)


def build_removed_account_deletion(records):
    email = OemUserFactory(organisation=records.organisation, is_active=False).email
    return RouteRequest("/api/auth/delete-removed-account", {"email": email, "password": PASSWORD})


def build_approval_request(records):
    pending = OrganisationFactory(pending=True)
    return RouteRequest(f"/api/organisations/{pending.id}/approve", {"gstin": pending.gstin})


def build_rejection_request(records):
    pending = OrganisationFactory(pending=True)
    return RouteRequest(f"/api/organisations/{pending.id}/reject", {"reason": "Wrong GSTIN"})


def build_resubmission_request(records):
    rejection = {"status": OrganisationStatus.REJECTED, "reject_reason": "Wrong GSTIN"}
    apply_changes(records.organisation, rejection)
    return RouteRequest(f"/api/organisations/{records.organisation.id}/resubmit")


def build_owner_or_admin_statuses(status):
    return build_statuses(default=403, oem=status, admin=status, other_oem=404)


def build_reset_request(records):
    email = records.oem_user.email
    body = {"email": email, "code": issue_reset_code(email)["code"], "new_password": NEW_PASSWORD}
    return RouteRequest("/api/auth/reset-password", body)


def create_invitation(records):
    return invite_colleague(
        organisation_id=records.organisation.id, actor=records.oem_user, email=INVITEE_EMAIL
    )


def build_invitation_code_request(records, path):
    code = issue_invitation_code(create_invitation(records).id)["code"]
    return RouteRequest(path, build_acceptance(INVITEE_EMAIL, code))


def build_withdrawal_request(records):
    invitation = create_invitation(records)
    return RouteRequest(f"/api/organisations/{records.organisation.id}/invitations/{invitation.id}")


def build_removal_request(records):
    colleague = OemUserFactory(organisation=records.organisation)
    return RouteRequest(f"/api/organisations/{records.organisation.id}/users/{colleague.id}")


def build_ownership_request(records):
    body = {"user_id": OemUserFactory(organisation=records.organisation).id}
    return RouteRequest(f"/api/organisations/{records.organisation.id}/transfer-ownership", body)


ROWS = [
    build_row(
        "POST",
        "/api/auth/register",
        build_statuses(default=201, anonymous=201),
        build_registration(),
    ),
    PermissionRow(
        "POST",
        "/api/auth/login",
        lambda records: RouteRequest(
            "/api/auth/login", {"email": records.oem_user.email, "password": PASSWORD}
        ),
        PUBLIC,
    ),
    PermissionRow(
        "POST", "/api/auth/delete-removed-account", build_removed_account_deletion, PUBLIC
    ),
    PermissionRow("POST", "/api/auth/set-password", build_first_password_request, PUBLIC),
    PermissionRow(
        "POST",
        "/api/auth/refresh",
        lambda records: RouteRequest("/api/auth/refresh", create_session(records.oem_user)),
        PUBLIC,
    ),
    PermissionRow(
        "POST",
        "/api/auth/logout",
        lambda records: RouteRequest("/api/auth/logout", create_session(records.oem_user)),
        build_statuses(default=204, anonymous=204),
    ),
    build_row("GET", "/api/me", SIGNED_IN),
    build_row("PATCH", "/api/me", SIGNED_IN, {"name": "Asha"}),
    build_row("GET", "/api/organisations", ADMIN_ONLY),
    build_row("GET", "/api/organisations/counts", ADMIN_ONLY),
    PermissionRow("POST", "/api/organisations/{id}/approve", build_approval_request, ADMIN_ONLY),
    PermissionRow("POST", "/api/organisations/{id}/reject", build_rejection_request, ADMIN_ONLY),
    PermissionRow(
        "POST", "/api/organisations/{id}/resubmit", build_resubmission_request, OWNER_ONLY
    ),
    build_row("PATCH", "/api/organisations/{id}", OWNER_ONLY, {"name": "Deccan Earthmovers"}),
    build_row("GET", "/api/employees", ADMIN_ONLY),
    build_row(
        "POST",
        "/api/employees",
        build_statuses(default=403, admin=201),
        {"name": "Ravi", "email": "ravi@example.com", "role": "admin"},
    ),
    PermissionRow(
        "PATCH",
        "/api/employees/{id}",
        lambda records: RouteRequest(
            f"/api/employees/{records.technician.id}", {"role": "centre_manager"}
        ),
        ADMIN_ONLY,
    ),
    build_row(
        "POST",
        "/api/auth/request-password-reset",
        build_statuses(default=204, anonymous=204),
        {"email": INVITEE_EMAIL},
    ),
    PermissionRow("POST", "/api/auth/reset-password", build_reset_request, PUBLIC),
    PermissionRow(
        "POST",
        "/api/auth/preview-invitation",
        lambda records: build_invitation_code_request(records, "/api/auth/preview-invitation"),
        PUBLIC,
    ),
    PermissionRow(
        "POST",
        "/api/auth/accept-invitation",
        lambda records: build_invitation_code_request(records, "/api/auth/accept-invitation"),
        PUBLIC,
    ),
    build_row(
        "POST",
        "/api/me/change-password",
        SIGNED_IN,
        {"current_password": PASSWORD, "new_password": NEW_PASSWORD},
    ),
    build_row(
        "POST",
        "/api/me/delete",
        build_statuses(default=403, oem=204, other_oem=204),
        {"password": PASSWORD},
    ),
    build_row("GET", "/api/organisations/{id}", ADMIN_ONLY),
    build_row("POST", "/api/organisations/{id}/revoke", ADMIN_ONLY, {"reason": "Impostor"}),
    PermissionRow(
        "POST",
        "/api/organisations/{id}/transfer-ownership",
        build_ownership_request,
        build_owner_or_admin_statuses(200),
    ),
    build_row(
        "GET", "/api/organisations/{organisation_id}/users", build_owner_or_admin_statuses(200)
    ),
    PermissionRow(
        "DELETE",
        "/api/organisations/{organisation_id}/users/{id}",
        build_removal_request,
        build_owner_or_admin_statuses(204),
    ),
    build_row(
        "GET",
        "/api/organisations/{organisation_id}/invitations",
        build_owner_or_admin_statuses(200),
    ),
    build_row(
        "POST",
        "/api/organisations/{organisation_id}/invitations",
        build_owner_or_admin_statuses(201),
        {"email": INVITEE_EMAIL},
    ),
    PermissionRow(
        "DELETE",
        "/api/organisations/{organisation_id}/invitations/{id}",
        build_withdrawal_request,
        build_owner_or_admin_statuses(204),
    ),
    PermissionRow(
        "POST",
        "/api/employees/{id}/reset-password",
        lambda records: RouteRequest(f"/api/employees/{records.technician.id}/reset-password"),
        ADMIN_ONLY,
    ),
    build_row("GET", "/api/roles", ADMIN_ONLY),
]
