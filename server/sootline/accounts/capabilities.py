"""What each employee role may do, for the portal's Roles page.

The views enforce these; tests/test_roles.py holds this table to the permission table.
"""

from django.db import models

from sootline.core.roles import STAFF_ROLES, Role


class Capability(models.TextChoices):
    REVIEW_ACCOUNTS = "review_accounts", "Approve, reject and revoke company accounts"
    REVIEW_JOBS = "review_jobs", "Approve and reject submitted jobs"
    RESOLVE_JOBS = "resolve_jobs", "Decline disputes and cancel stuck jobs"
    MANAGE_CENTRES = "manage_centres", "Add, edit and deactivate centres"
    MANAGE_EMPLOYEES = "manage_employees", "Add employees and assign their roles"
    VIEW_AUDIT_LOG = "view_audit_log", "Read the audit log"
    VIEW_ANALYTICS = "view_analytics", "See figures (a manager, for their own centre)"
    PAUSE_INTAKE = "pause_intake", "Pause and resume intake (a manager, at their own centre)"
    RECEIVE_JOBS = "receive_jobs", "Accept, transfer and reject their centre's incoming jobs"
    ADVANCE_JOBS = "advance_jobs", "Move their centre's jobs through the stages"
    RECORD_QC = "record_qc", "Record quality checks, photos and reports"


ROLES_BY_CAPABILITY: dict[Capability, tuple[Role, ...]] = {
    Capability.REVIEW_ACCOUNTS: (Role.ADMIN,),
    Capability.REVIEW_JOBS: (Role.ADMIN,),
    Capability.RESOLVE_JOBS: (Role.ADMIN,),
    Capability.MANAGE_CENTRES: (Role.ADMIN,),
    Capability.MANAGE_EMPLOYEES: (Role.ADMIN,),
    Capability.VIEW_AUDIT_LOG: (Role.ADMIN,),
    Capability.VIEW_ANALYTICS: (Role.ADMIN, Role.CENTRE_MANAGER),
    Capability.PAUSE_INTAKE: (Role.ADMIN, Role.CENTRE_MANAGER),
    Capability.RECEIVE_JOBS: STAFF_ROLES,
    Capability.ADVANCE_JOBS: STAFF_ROLES,
    Capability.RECORD_QC: STAFF_ROLES,
}
