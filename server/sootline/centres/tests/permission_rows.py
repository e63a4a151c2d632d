from sootline.core.tests.permission_table import PermissionRow, RouteRequest, build_statuses

SIGNED_IN = build_statuses(default=200)
ADMIN_OR_MANAGER = build_statuses(default=403, admin=200, centre_manager=200)

ROWS = [
    PermissionRow("GET", "/api/cities", lambda records: RouteRequest("/api/cities"), SIGNED_IN),
    PermissionRow("GET", "/api/centres", lambda records: RouteRequest("/api/centres"), SIGNED_IN),
    PermissionRow(
        "POST",
        "/api/centres",
        lambda records: RouteRequest("/api/centres", {"name": "Hosur Works", "city": "Hosur"}),
        build_statuses(default=403, admin=201),
    ),
    PermissionRow(
        "PATCH",
        "/api/centres/{id}",
        lambda records: RouteRequest(f"/api/centres/{records.centre.id}", {"is_active": False}),
        build_statuses(default=403, admin=200),
    ),
    PermissionRow(
        "GET",
        "/api/centres/{id}",
        lambda records: RouteRequest(f"/api/centres/{records.centre.id}"),
        ADMIN_OR_MANAGER,
    ),
    PermissionRow(
        "POST",
        "/api/centres/{id}/intake",
        lambda records: RouteRequest(
            f"/api/centres/{records.centre.id}/intake", {"is_accepting_jobs": False}
        ),
        ADMIN_OR_MANAGER,
    ),
    PermissionRow(
        "GET",
        "/api/centres/{id}/deactivation-preview",
        lambda records: RouteRequest(f"/api/centres/{records.centre.id}/deactivation-preview"),
        build_statuses(default=403, admin=200),
    ),
]
