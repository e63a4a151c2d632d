from uuid import UUID

from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from sootline.accounts.models import User
from sootline.jobs.models import Job
from sootline.jobs.selectors.scope import get_visible_jobs
from sootline.notifications.models import Notification, NotificationPreferences, PushDevice

# A badge shows "99+" from here on, so the cost of counting need not grow with the backlog.
MAX_UNREAD_COUNT = 100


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


def get_preferences(*, user: User) -> NotificationPreferences:
    """Return the user's row, or an unsaved one with the defaults."""
    preferences = NotificationPreferences.objects.filter(user=user).first()
    return preferences or NotificationPreferences(user=user)


def get_signed_in_devices() -> QuerySet[PushDevice]:
    return PushDevice.objects.filter(
        session__user__is_active=True,
        session__created_at__gt=timezone.now() - RefreshToken.lifetime,
    )


def get_job_recipient_ids(*, job: Job) -> set[UUID]:
    """Return the job's creator, or the owner if the creator has left, and its centre's staff."""
    condition = Q(organisation=job.organisation_id) & (Q(id=job.created_by_id) | Q(is_owner=True))
    if job.centre_id:
        condition |= Q(centre=job.centre_id)
    users = dict(User.objects.filter(condition, is_active=True).values_list("id", "is_owner"))
    if job.created_by_id not in users:
        return set(users)
    return {user_id for user_id, is_owner in users.items() if not is_owner} | {job.created_by_id}
