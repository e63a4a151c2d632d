from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from sootline.accounts.models import Organisation, User
from sootline.core.errors import NotFoundError
from sootline.jobs.models import Job, StageEvent
from sootline.notifications.events import (
    publish_job_change,
    publish_notifications_change,
    publish_organisation_change,
)
from sootline.notifications.kinds import KINDS_WITH_REASON, get_event_kind
from sootline.notifications.models import Notification, NotificationKind, NotificationPreferences
from sootline.notifications.selectors import (
    get_job_recipient_ids,
    get_signed_in_devices,
    get_visible_notifications,
)
from sootline.notifications.tasks import send_pushes


def notify_job_transition(
    *, job: Job, event: StageEvent, former_centre_id: UUID | None = None
) -> None:
    """Notify everyone concerned but the actor. Call it in the transition's transaction."""
    kind = get_event_kind(event)
    recipient_ids = get_job_recipient_ids(job=job) - {event.actor_id}
    publish_job_change(job=job, former_centre_id=former_centre_id, notified_user_ids=recipient_ids)
    _create_notifications(
        recipient_ids=recipient_ids,
        kind=kind,
        job_id=job.id,
        parameters={
            "ticket_number": job.ticket_number,
            "vehicle_registration": job.vehicle_registration,
            "organisation_name": job.organisation_name,
            "centre_name": job.centre.name if job.centre else "",
            "reason": event.note if kind in KINDS_WITH_REASON else "",
        },
    )


def notify_organisation_decision(*, organisation: Organisation) -> None:
    """Notify the organisation's users of its approval or rejection, in that transaction."""
    recipient_ids = list(organisation.users.filter(is_active=True).values_list("id", flat=True))
    publish_organisation_change(organisation_id=organisation.id, notified_user_ids=recipient_ids)
    _create_notifications(
        recipient_ids=recipient_ids,
        kind=NotificationKind.ORGANISATION_APPROVED
        if organisation.is_approved
        else NotificationKind.ORGANISATION_REJECTED,
        job_id=None,
        parameters={"organisation_name": organisation.name, "reason": organisation.reject_reason},
    )


def mark_notification_read(*, notification_id: UUID, actor: User) -> None:
    notifications = get_visible_notifications(actor=actor).filter(id=notification_id)
    if not notifications.exists():
        raise NotFoundError
    _mark_read(notifications, actor)


def mark_all_notifications_read(*, actor: User) -> None:
    _mark_read(Notification.objects.filter(recipient=actor), actor)


def update_preferences(*, actor: User, changes: dict[str, bool]) -> NotificationPreferences:
    preferences, _ = NotificationPreferences.objects.update_or_create(user=actor, defaults=changes)
    return preferences


def _mark_read(notifications: QuerySet[Notification], actor: User) -> None:
    if notifications.filter(read_at__isnull=True).update(read_at=timezone.now()):
        publish_notifications_change(user_id=actor.id)


def _create_notifications(
    *,
    recipient_ids: Collection[UUID],
    kind: NotificationKind,
    job_id: UUID | None,
    parameters: dict[str, str],
) -> None:
    devices = get_signed_in_devices().filter(session__user__in=recipient_ids)
    push_user_ids = set(devices.values_list("session__user", flat=True))
    notifications = Notification.objects.bulk_create(
        Notification(
            recipient_id=recipient_id,
            kind=kind,
            job_id=job_id,
            parameters=parameters,
            push_due_at=timezone.now() if recipient_id in push_user_ids else None,
        )
        for recipient_id in recipient_ids
    )
    if due_ids := [str(row.id) for row in notifications if row.push_due_at]:
        # With the broker down this fails after the commit, and `send_due_pushes` sends them later.
        transaction.on_commit(lambda: send_pushes.delay(due_ids), robust=True)
