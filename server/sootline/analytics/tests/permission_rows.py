from sootline.analytics.services.stored_figures import store_stale_figures
from sootline.core.tests.permission_table import PermissionRow, RouteRequest, build_statuses
from sootline.jobs.models import JobStatus
from sootline.jobs.tests.factories import create_job

OEM_ONLY = build_statuses(default=403, oem=200, other_oem=200)
EXPORTERS = build_statuses(default=200, technician=403, other_technician=403)


def build_row(method, path, expected_statuses):
    return PermissionRow(method, path, lambda records: RouteRequest(path), expected_statuses)


def build_history_request(records):
    create_job(
        JobStatus.DELIVERED,
        oem_user=records.oem_user,
        admin_user=records.admin_user,
        staff_user=records.technician,
        serials=["AB-1001"],
    )
    store_stale_figures()
    return RouteRequest("/api/filters/AB-1001")


ROWS = [
    build_row("GET", "/api/analytics", build_statuses(default=403, admin=200, centre_manager=200)),
    build_row(
        "GET", "/api/analytics/centres", build_statuses(default=403, admin=200, centre_manager=200)
    ),
    build_row("GET", "/api/exports/history-size", EXPORTERS),
    build_row("GET", "/api/exports/history.csv", EXPORTERS),
    build_row("GET", "/api/exports/history.xlsx", EXPORTERS),
    PermissionRow(
        "GET",
        "/api/exports/progress/{export_id}",
        lambda records: RouteRequest("/api/exports/progress/1"),
        EXPORTERS,
    ),
    build_row("GET", "/api/filters", build_statuses(default=200)),
    PermissionRow(
        "GET",
        "/api/filters/{serial}",
        build_history_request,
        build_statuses(default=200, other_oem=404, other_technician=404),
    ),
    build_row("GET", "/api/cleaning-interval", OEM_ONLY),
    build_row("PATCH", "/api/cleaning-interval", OEM_ONLY),
]
