from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from sootline.accounts.models import User
from sootline.jobs.models import Job
from sootline.jobs.selectors.scope import get_visible_jobs
from sootline.notifications.models import (
    Notification,
    NotificationKind,
    NotificationPreferences,
    PushDevice,
)

# A badge shows "99+" from here on, so the cost of counting need not grow with the backlog.
MAX_UNREAD_COUNT = 100
# Over all jobs. It bounds the cost and the response for a user who never reads comments.
MAX_UNREAD_COMMENT_COUNT = 500


class Recipient(NamedTuple):
    id: UUID
    is_owner: bool
    device_count: int


def get_visible_notifications(*, actor: User) -> QuerySet[Notification]:
    """Return the actor's notifications, newest first, without those of jobs now out of scope."""
    # A scalar subquery is one index lookup per row. For EXISTS, PostgreSQL hashes the whole scope.
    visible_job = Subquery(get_visible_jobs(actor=actor).filter(id=OuterRef("job_id")).values("id"))
    return Notification.objects.filter(
        Q(job_id__isnull=True) | Q(job_id=visible_job), recipient=actor
    ).order_by("-created_at")


def count_unread_notifications(*, actor: User) -> int:
    unread = get_visible_notifications(actor=actor).filter(read_at__isnull=True)
    return unread[:MAX_UNREAD_COUNT].count()


def count_unread_comments(*, actor: User) -> dict[str, int]:
    """Return the counts by job id, of the newest MAX_UNREAD_COMMENT_COUNT unread comments."""
    unread = Notification.objects.filter(
        recipient=actor, kind=NotificationKind.JOB_COMMENTED, read_at__isnull=True
    )
    # The limit precedes the scope check, which PostgreSQL would otherwise run on every unread row.
    newest_ids = unread.order_by("-created_at").values("id")[:MAX_UNREAD_COMMENT_COUNT]
    newest = get_visible_notifications(actor=actor).filter(id__in=newest_ids)
    return Counter(str(job_id) for job_id in newest.values_list("job_id", flat=True))


def get_preferences(*, user: User) -> NotificationPreferences:
    """Return the user's row, or an unsaved one with the defaults."""
    preferences = NotificationPreferences.objects.filter(user=user).first()
    return preferences or NotificationPreferences(user=user)


def get_signed_in_devices(*, user: User) -> QuerySet[PushDevice]:
    return PushDevice.objects.filter(
        session__user=user,
        session__user__is_active=True,
        session__created_at__gt=timezone.now() - RefreshToken.lifetime,
    )


def list_job_recipients(*, job: Job) -> list[Recipient]:
    """Return the job's creator, or the owner if the creator has left, and its centre's staff."""
    condition = Q(organisation=job.organisation_id) & (Q(id=job.created_by_id) | Q(is_owner=True))
    if job.centre_id:
        condition |= Q(centre=job.centre_id)
    recipients = _list_recipients(condition)
    if all(recipient.id != job.created_by_id for recipient in recipients):
        return recipients
    return [row for row in recipients if row.id == job.created_by_id or not row.is_owner]


def list_organisation_recipients(*, organisation_id: UUID) -> list[Recipient]:
    return _list_recipients(Q(organisation=organisation_id))


def list_recipients_by_id(*, user_ids: Iterable[UUID]) -> list[Recipient]:
    return _list_recipients(Q(id__in=user_ids))


def _list_recipients(condition: Q) -> list[Recipient]:
    users = User.objects.filter(condition, is_active=True)
    rows = users.values_list("id", "is_owner").annotate(Count("sessions__push_device"))
    return [Recipient(*row) for row in rows]
