"""An entry's changes as text that an admin reads."""

from datetime import UTC, datetime
from typing import TypedDict

from auditlog.models import LogEntry

from sootline.audit.tracking import FIELD_LABELS, PASSWORD_FIELD
from sootline.core.dates import format_time
from sootline.core.roles import Role

ROLE_LABELS: dict[str, str] = {
    Role.OEM: "Customer",
    Role.ADMIN: "Administrator",
    Role.CENTRE_MANAGER: "Centre manager",
    Role.TECHNICIAN: "Technician",
}
DATETIME_FIELDS = ("expires_at", "deleted_at")


class AuditChange(TypedDict):
    field: str
    field_label: str
    before: str | None
    after: str | None


def describe_changes(entry: LogEntry) -> list[AuditChange]:
    changes: list[AuditChange] = []
    for field, label in FIELD_LABELS[entry.content_type.model_class()].items():
        values = entry.changes.get(field)
        # "Owner: No" says nothing about a new user, least of all an employee.
        if values is None or (field == "is_owner" and values == [None, False]):
            continue
        before, after = (format_value(field, value) for value in values)
        is_password_change = field == PASSWORD_FIELD and entry.action == LogEntry.Action.UPDATE
        if before or after or is_password_change:
            changes.append({"field": field, "field_label": label, "before": before, "after": after})
    return changes


def format_value(field: str, value: object) -> str | None:
    if value is None or value == "":
        return None
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if field == "role":
        return ROLE_LABELS[str(value)]
    if field in DATETIME_FIELDS:
        # django-auditlog stores a datetime as UTC without an offset.
        return format_time(datetime.fromisoformat(str(value)).replace(tzinfo=UTC))
    return str(value)
