from sootline.core.tests.permission_table import PermissionRow, RouteRequest, build_statuses

ROWS = [
    PermissionRow(
        "GET",
        "/api/health",
        lambda records: RouteRequest("/api/health"),
        build_statuses(default=200, anonymous=200),
    )
]
