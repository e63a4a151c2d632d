from uuid import uuid4

from sootline.accounts.models import Session
from sootline.notifications.models import Notification, NotificationKind, PushDevice


def create_device(user, platform="android"):
    return PushDevice.objects.create(
        session=Session.objects.create(user=user), platform=platform, token=uuid4().hex
    )


def create_account_notification(user, **fields):
    return Notification.objects.create(
        recipient=user,
        kind=NotificationKind.ORGANISATION_APPROVED,
        parameters={"organisation_name": "Deccan Motors", "reason": ""},
        **fields,
    )


def build_registration(**fields):
    return {"id": str(uuid4()), "platform": "android", "token": uuid4().hex, **fields}
