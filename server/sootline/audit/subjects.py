from auditlog.models import LogEntry
from django.db import models
from django.db.models import Case, Value, When

from sootline.accounts.models import User
from sootline.core.roles import Role


class AuditSubjectType(models.TextChoices):
    ORGANISATION = "organisation"
    OEM_USER = "oem_user"
    EMPLOYEE = "employee"
    INVITATION = "invitation"
    CENTRE = "centre"


class AuditAction(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"


ACTIONS_BY_NUMBER = {
    LogEntry.Action.CREATE: AuditAction.CREATE,
    LogEntry.Action.UPDATE: AuditAction.UPDATE,
    LogEntry.Action.DELETE: AuditAction.DELETE,
}

# Only a user's entries have a role. Any other subject type is the name of its model.
SUBJECT_TYPE = Case(
    When(additional_data__role=Role.OEM, then=Value(AuditSubjectType.OEM_USER)),
    When(additional_data__has_key="role", then=Value(AuditSubjectType.EMPLOYEE)),
    default="content_type__model",
)


def get_subject_name(entry: LogEntry) -> str:
    """A user's `object_repr` is "name (address)". The address is there for search only."""
    name: str = entry.object_repr
    return name.rsplit(" (", 1)[0] if entry.content_type.model_class() is User else name
