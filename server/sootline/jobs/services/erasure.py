from sootline.accounts.models import User
from sootline.audit.selectors import get_known_phones
from sootline.jobs.models import Job
from sootline.notifications.models import Notification, NotificationKind


def erase_personal_details(*, user: User, anonymous_name: str) -> None:
    """Remove the copies of the user's name and phone. Call it before the user's row changes."""
    phones = get_known_phones(user=user)
    jobs = Job.objects.filter(organisation=user.organisation, pickup_contact_phone__in=phones)
    jobs.update(pickup_contact_name="", pickup_contact_phone="")

    notifications = list(
        Notification.objects.filter(
            kind=NotificationKind.JOB_COMMENTED, parameters__author_id=str(user.id)
        )
    )
    for notification in notifications:
        notification.parameters["author_name"] = anonymous_name
    Notification.objects.bulk_update(notifications, ["parameters"])
