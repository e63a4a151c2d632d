from sootline.core.tests.permission_table import PermissionRow, RouteRequest, build_statuses
from sootline.jobs.models import JobStatus
from sootline.jobs.tests.factories import complete_qc, create_job


def build_generation_request(records):
    job = create_job(
        JobStatus.QUALITY_CHECK,
        oem_user=records.oem_user,
        admin_user=records.admin_user,
        staff_user=records.technician,
        serials=["AB-1001"],
    )
    complete_qc(job, records.technician)
    return RouteRequest(f"/api/jobs/{job.id}/report/generate")


ROWS = [
    PermissionRow(
        "POST",
        "/api/jobs/{job_id}/report/generate",
        build_generation_request,
        build_statuses(default=404, oem=403, admin=403, staff=201),
    ),
]
