from uuid import uuid4

from sootline.core.tests.permission_table import PermissionRow, RouteRequest, build_statuses
from sootline.notifications.tests.factories import (
    build_registration,
    create_account_notification,
    create_device,
)

ANY_JOB = {"job_id": str(uuid4())}


def build_own_records_row(method, route, status, data=None):
    """A route on which each signed-in user reaches their own records only."""
    return PermissionRow(
        method, route, lambda records: RouteRequest(route, data), build_statuses(default=status)
    )


ROWS = [
    build_own_records_row("GET", "/api/notifications", 200),
    build_own_records_row("GET", "/api/notifications/counts", 200),
    build_own_records_row("POST", "/api/notifications/read-all", 204),
    build_own_records_row("POST", "/api/notifications/read-job", 204, ANY_JOB),
    build_own_records_row("GET", "/api/notifications/comment-counts", 200),
    build_own_records_row("POST", "/api/notifications/read-comments", 204, ANY_JOB),
    build_own_records_row("GET", "/api/notification-preferences", 200),
    build_own_records_row("PATCH", "/api/notification-preferences", 200, {}),
    build_own_records_row("POST", "/api/push-devices", 204, build_registration()),
    PermissionRow(
        "POST",
        "/api/notifications/{id}/read",
        lambda records: RouteRequest(
            f"/api/notifications/{create_account_notification(records.oem_user).id}/read"
        ),
        build_statuses(default=404, oem=204),
    ),
    PermissionRow(
        "DELETE",
        "/api/push-devices/{id}",
        lambda records: RouteRequest(f"/api/push-devices/{create_device(records.oem_user).id}"),
        build_statuses(default=204, anonymous=204),
    ),
]
