import pytest

from sootline.accounts.capabilities import ROLES_BY_CAPABILITY, Capability
from sootline.accounts.tests.factories import TechnicianFactory
from sootline.core.roles import EMPLOYEE_ROLES
from sootline.core.tests.permission_table import Actor, load_permission_rows

ROUTES_BY_CAPABILITY = {
    Capability.REVIEW_ACCOUNTS: ("POST", "/api/organisations/{id}/revoke"),
    Capability.REVIEW_JOBS: ("POST", "/api/jobs/{job_id}/approve"),
    Capability.RESOLVE_JOBS: ("POST", "/api/jobs/{job_id}/decline-dispute"),
    Capability.MANAGE_CENTRES: ("PATCH", "/api/centres/{id}"),
    Capability.MANAGE_EMPLOYEES: ("PATCH", "/api/employees/{id}"),
    Capability.VIEW_AUDIT_LOG: ("GET", "/api/audit-entries"),
    Capability.VIEW_ANALYTICS: ("GET", "/api/analytics"),
    Capability.PAUSE_INTAKE: ("POST", "/api/centres/{id}/intake"),
    Capability.RECEIVE_JOBS: ("POST", "/api/jobs/{job_id}/accept"),
    Capability.ADVANCE_JOBS: ("POST", "/api/jobs/{job_id}/advance"),
    Capability.RECORD_QC: ("POST", "/api/jobs/{job_id}/report"),
}


@pytest.mark.parametrize("capability", Capability)
def test_capability_matches_the_permission_table(capability):
    rows = {(row.method, row.route): row for row in load_permission_rows()}
    statuses = rows[ROUTES_BY_CAPABILITY[capability]].expected_statuses

    allowed_roles = {role for role in EMPLOYEE_ROLES if statuses[Actor(role)] < 400}

    assert allowed_roles == set(ROLES_BY_CAPABILITY[capability])


def test_holder_count_includes_only_active_employees(admin_client, oem_user):
    TechnicianFactory.create_batch(2)
    TechnicianFactory(is_active=False)

    rows = admin_client.get("/api/roles").json()["results"]

    assert {row["role"]: row["holder_count"] for row in rows} == {
        "admin": 1,
        "centre_manager": 0,
        "technician": 2,
    }


def test_technician_is_granted_only_job_work(admin_client):
    rows = {row["role"]: row for row in admin_client.get("/api/roles").json()["results"]}

    granted = [
        item["capability"] for item in rows["technician"]["capabilities"] if item["is_granted"]
    ]

    assert granted == ["receive_jobs", "advance_jobs", "record_qc"]
