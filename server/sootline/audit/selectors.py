from datetime import date
from uuid import UUID

from auditlog.models import LogEntry
from django.db.models import Q, QuerySet

from sootline.accounts.models import User
from sootline.audit.subjects import SUBJECT_TYPE


def list_audit_entries(
    *,
    search: str = "",
    subject_type: str | None = None,
    subject_id: UUID | None = None,
    actor_id: UUID | None = None,
    changed_field: str | None = None,
    date_from: date | None = None,
    date_to: date | None = None,
) -> QuerySet[LogEntry]:
    """Return entries, newest first. Both dates are inclusive and in India's time zone."""
    lookups = {
        "subject_type": subject_type,
        "object_pk": subject_id,
        "actor": actor_id,
        "changes__has_key": changed_field,
        "timestamp__date__gte": date_from,
        "timestamp__date__lte": date_to,
    }
    entries: QuerySet[LogEntry] = LogEntry.objects.annotate(subject_type=SUBJECT_TYPE).filter(
        **{lookup: value for lookup, value in lookups.items() if value}
    )
    if search:
        entries = entries.filter(
            Q(object_repr__icontains=search)
            | Q(actor__name__icontains=search)
            | Q(actor__email__icontains=search)
        )
    return entries.select_related("actor", "content_type").order_by("-id")


def get_known_values(*, user: User, field: str) -> set[str]:
    """Return the current value of the user's `field` and every former one, without blanks."""
    changes = LogEntry.objects.get_for_object(user).values_list(f"changes__{field}", flat=True)
    former_values = [value for change in changes if change for value in change]
    return {value for value in (*former_values, getattr(user, field)) if value}
