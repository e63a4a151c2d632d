from uuid import UUID

from celery import shared_task
from django.utils import timezone

from sootline.notifications.models import Notification
from sootline.notifications.push.delivery import attempt_push

MAX_PUSHES_PER_RUN = 500


@shared_task
def send_pushes(notification_ids: list[str]) -> None:
    for notification_id in notification_ids:
        attempt_push(UUID(notification_id))


@shared_task
def send_due_pushes() -> None:
    """Send the pushes that never reached the broker, and those whose retry is due."""
    notifications = Notification.objects.filter(push_due_at__lte=timezone.now())
    notification_ids = notifications.order_by("push_due_at").values_list("id", flat=True)
    for notification_id in notification_ids[:MAX_PUSHES_PER_RUN]:
        attempt_push(notification_id)
