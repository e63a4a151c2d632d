from collections.abc import Iterable, Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.text import Truncator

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
    Recipient,
    get_visible_notifications,
    list_job_recipients,
    list_organisation_recipients,
    list_recipients_by_id,
)
from sootline.notifications.tasks import send_pushes

# The job or the account has the whole text; a page of notifications stays small.
EXCERPT_PARAMETERS = ("reason", "comment_text")
MAX_EXCERPT_LENGTH = 200


def notify_job_transition(
    *,
    job: Job,
    event: StageEvent,
    former_centre_id: UUID | None = None,
    failed_serials: Sequence[str] = (),
) -> None:
    """Notify everyone concerned but the actor. Call it in the transition's transaction.

    `failed_serials` applies to a move to Delivery only.
    """
    kind = NotificationKind.JOB_DELIVERY_WITH_FAILURE if failed_serials else get_event_kind(event)
    is_transfer = kind == NotificationKind.JOB_TRANSFERRED
    _notify_about_job(
        job=job,
        kind=kind,
        recipients=[row for row in list_job_recipients(job=job) if row.id != event.actor_id],
        parameters={
            "former_centre_name": event.transfer.from_centre.name if is_transfer else "",
            "reason": event.note if kind in KINDS_WITH_REASON else "",
            "failed_serials": ", ".join(failed_serials),
        },
        former_centre_id=former_centre_id,
    )


def notify_job_update(
    *,
    job: Job,
    kind: NotificationKind,
    recipient_ids: Iterable[UUID],
    parameters: dict[str, str] | None = None,
) -> None:
    """Notify the active users of `recipient_ids` of something other than a transition."""
    recipients = list_recipients_by_id(user_ids=recipient_ids)
    _notify_about_job(job=job, kind=kind, recipients=recipients, parameters=parameters or {})


def notify_organisation_decision(*, organisation: Organisation) -> None:
    """Notify the organisation's users of its approval or rejection, in that transaction."""
    recipients = list_organisation_recipients(organisation_id=organisation.id)
    recipient_ids = [recipient.id for recipient in recipients]
    publish_organisation_change(organisation_id=organisation.id, notified_user_ids=recipient_ids)
    _create_notifications(
        recipients=recipients,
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


def mark_job_notifications_read(*, job_id: UUID, actor: User) -> None:
    """Leave comment notifications unread, since the job's screen does not show the comments."""
    notifications = Notification.objects.filter(recipient=actor, job_id=job_id)
    _mark_read(notifications.exclude(kind=NotificationKind.JOB_COMMENTED), actor)


def mark_comment_notifications_read(*, job_id: UUID, actor: User) -> None:
    notifications = get_visible_notifications(actor=actor).filter(job_id=job_id)
    _mark_read(notifications.filter(kind=NotificationKind.JOB_COMMENTED), actor)


def update_preferences(*, actor: User, changes: dict[str, bool]) -> NotificationPreferences:
    preferences, _ = NotificationPreferences.objects.update_or_create(user=actor, defaults=changes)
    return preferences


def _mark_read(notifications: QuerySet[Notification], actor: User) -> None:
    if notifications.filter(read_at__isnull=True).update(read_at=timezone.now()):
        publish_notifications_change(user_id=actor.id)


def _notify_about_job(
    *,
    job: Job,
    kind: NotificationKind,
    recipients: list[Recipient],
    parameters: dict[str, str],
    former_centre_id: UUID | None = None,
) -> None:
    recipient_ids = [recipient.id for recipient in recipients]
    publish_job_change(job=job, former_centre_id=former_centre_id, notified_user_ids=recipient_ids)
    _create_notifications(
        recipients=recipients,
        kind=kind,
        job_id=job.id,
        parameters={
            "ticket_number": job.ticket_number,
            "vehicle_registration": job.vehicle_registration,
            "organisation_name": job.organisation_name,
            "centre_name": job.centre.name if job.centre else "",
            **parameters,
        },
    )


def _create_notifications(
    *,
    recipients: list[Recipient],
    kind: NotificationKind,
    job_id: UUID | None,
    parameters: dict[str, str],
) -> None:
    excerpts = {
        name: Truncator(text).chars(MAX_EXCERPT_LENGTH)
        for name, text in parameters.items()
        if name in EXCERPT_PARAMETERS
    }
    notifications = Notification.objects.bulk_create(
        Notification(
            recipient_id=recipient.id,
            kind=kind,
            job_id=job_id,
            parameters=parameters | excerpts,
            push_due_at=timezone.now() if recipient.device_count else None,
        )
        for recipient in recipients
    )
    if due_ids := [str(row.id) for row in notifications if row.push_due_at]:
        # With the broker down this fails after the commit, and `send_due_pushes` sends them later.
        transaction.on_commit(lambda: send_pushes.delay(due_ids), robust=True)
