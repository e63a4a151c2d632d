from sootline.accounts.models import OrganisationStatus
from sootline.accounts.tests.factories import (
    PASSWORD,
    OrganisationFactory,
    TechnicianFactory,
    build_registration,
)
from sootline.accounts.tokens import create_session
from sootline.core.models import apply_changes
from sootline.core.tests.permission_table import PermissionRow, RouteRequest, build_statuses

PUBLIC = build_statuses(default=200, anonymous=200)
SIGNED_IN = build_statuses(default=200)
ADMIN_ONLY = build_statuses(default=403, admin=200)
OWNER_ONLY = build_statuses(default=403, oem=200, other_oem=404)


def build_first_password_request(records):
    email = TechnicianFactory(with_temporary_password=True).email
    body = {"email": email, "temporary_password": PASSWORD, "new_password": "a-new-password"}
    return RouteRequest("/api/auth/set-password", body)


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


ROWS = [
    PermissionRow(
        "POST",
        "/api/auth/register",
        lambda records: RouteRequest("/api/auth/register", build_registration()),
        build_statuses(default=201, anonymous=201),
    ),
    PermissionRow(
        "POST",
        "/api/auth/login",
        lambda records: RouteRequest(
            "/api/auth/login", {"email": records.oem_user.email, "password": PASSWORD}
        ),
        PUBLIC,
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
    PermissionRow("GET", "/api/me", lambda records: RouteRequest("/api/me"), SIGNED_IN),
    PermissionRow(
        "PATCH", "/api/me", lambda records: RouteRequest("/api/me", {"name": "Asha"}), SIGNED_IN
    ),
    PermissionRow(
        "GET", "/api/organisations", lambda records: RouteRequest("/api/organisations"), ADMIN_ONLY
    ),
    PermissionRow(
        "GET",
        "/api/organisations/counts",
        lambda records: RouteRequest("/api/organisations/counts"),
        ADMIN_ONLY,
    ),
    PermissionRow("POST", "/api/organisations/{id}/approve", build_approval_request, ADMIN_ONLY),
    PermissionRow("POST", "/api/organisations/{id}/reject", build_rejection_request, ADMIN_ONLY),
    PermissionRow(
        "POST", "/api/organisations/{id}/resubmit", build_resubmission_request, OWNER_ONLY
    ),
    PermissionRow(
        "PATCH",
        "/api/organisations/{id}",
        lambda records: RouteRequest(
            f"/api/organisations/{records.organisation.id}", {"name": "Deccan Earthmovers"}
        ),
        OWNER_ONLY,
    ),
    PermissionRow(
        "GET", "/api/employees", lambda records: RouteRequest("/api/employees"), ADMIN_ONLY
    ),
    PermissionRow(
        "POST",
        "/api/employees",
        lambda records: RouteRequest(
            "/api/employees", {"name": "Ravi", "email": "ravi@example.com", "role": "admin"}
        ),
        build_statuses(default=403, admin=201),
    ),
    PermissionRow(
        "PATCH",
        "/api/employees/{id}",
        lambda records: RouteRequest(
            f"/api/employees/{records.technician.id}", {"role": "centre_manager"}
        ),
        ADMIN_ONLY,
    ),
]
