from sootline.core.tests.permission_table import PermissionRow, RouteRequest, build_statuses

ROWS = [
    PermissionRow(
        "GET",
        "/api/audit-entries",
        lambda records: RouteRequest("/api/audit-entries"),
        build_statuses(default=403, admin=200),
    ),
]
