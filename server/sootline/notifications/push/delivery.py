"""Sends a notification to each of its recipient's devices, at least once."""

import logging
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from sootline.notifications.models import Notification, PushDevice
from sootline.notifications.push.base import (
    PUSH_LIFETIME,
    PushError,
    TransientPushError,
    UnregisteredTokenError,
)
from sootline.notifications.push.messages import build_push_message, is_push_enabled
from sootline.notifications.push.registry import get_push_backend
from sootline.notifications.selectors import (
    count_unread_notifications,
    get_preferences,
    get_signed_in_devices,
    get_visible_notifications,
)

logger = logging.getLogger(__name__)

# FCM requires at least a minute after a 429. The delay doubles with each attempt.
INITIAL_RETRY_DELAY = timedelta(minutes=1)


def attempt_push(notification_id: UUID) -> None:
    """Make one attempt if one is due, then schedule a retry or finish the push."""
    notification = _claim_notification(notification_id)
    if notification is None:
        return
    retry_after = _send_to_devices(notification) if _is_deliverable(notification) else None
    due_at = None
    if retry_after is not None:
        due_at = timezone.now() + max(retry_after, _get_backoff(notification))
    # `save` would raise if an account deletion has removed the row meanwhile.
    Notification.objects.filter(id=notification_id).update(
        push_due_at=due_at, pushed_device_ids=notification.pushed_device_ids
    )


@transaction.atomic
def _claim_notification(notification_id: UUID) -> Notification | None:
    """Postpone the row before sending: other workers skip it, and a crash leaves a retry."""
    now = timezone.now()
    notification = (
        Notification.objects.select_for_update(of=["self"])
        .select_related("recipient")
        .filter(id=notification_id, push_due_at__lte=now)
        .first()
    )
    if notification is not None:
        notification.push_attempt_count += 1
        notification.push_due_at = now + _get_backoff(notification)
        notification.save(update_fields=["push_attempt_count", "push_due_at"])
    return notification


def _get_backoff(notification: Notification) -> timedelta:
    return INITIAL_RETRY_DELAY * (1 << (notification.push_attempt_count - 1))


def _is_deliverable(notification: Notification) -> bool:
    recipient = notification.recipient
    # An open job screen marks the row read sooner than a worker claims it, so `read_at` cancels
    # only a retry. Otherwise that race would decide whether any of the user's devices is pushed.
    is_first_attempt = notification.push_attempt_count == 1
    return (
        (is_first_attempt or notification.read_at is None)
        and notification.created_at > timezone.now() - PUSH_LIFETIME
        and is_push_enabled(notification, get_preferences(user=recipient))
        and get_visible_notifications(actor=recipient).filter(id=notification.id).exists()
    )


def _send_to_devices(notification: Notification) -> timedelta | None:
    """Return the longest delay that a provider asked for, or None if no device needs a retry."""
    unread_count = count_unread_notifications(actor=notification.recipient)
    devices = (
        get_signed_in_devices(user=notification.recipient)
        .filter(platform__in=list(settings.PUSH_BACKENDS))
        .exclude(id__in=notification.pushed_device_ids)
    )
    retry_delays = []
    for device in devices:
        message = build_push_message(
            notification, language=device.language, unread_count=unread_count
        )
        try:
            get_push_backend(device.platform).send_message(token=device.token, message=message)
        except UnregisteredTokenError:
            # Matches the token too, in case the device has just registered a new one.
            PushDevice.objects.filter(id=device.id, token=device.token).delete()
        except TransientPushError as error:
            logger.warning("Push of notification %s will be retried: %s", notification.id, error)
            retry_delays.append(error.retry_after)
        except PushError as error:
            logger.error("Push of notification %s was refused: %s", notification.id, error)
        else:
            notification.pushed_device_ids.append(device.id)
    return max(retry_delays, default=None)
