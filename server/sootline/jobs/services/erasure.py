from django.db.models import Q

from sootline.accounts.models import User
from sootline.audit.selectors import get_known_values
from sootline.jobs.models import Job, StageEvent
from sootline.notifications.models import Notification, NotificationKind


def erase_personal_details(*, user: User, anonymous_name: str) -> None:
    """Remove the copies of the user's name and phone. Call it before the user's row changes."""
    # An invitation can move a user to another organisation.
    former_organisations = StageEvent.objects.filter(actor=user).values("job__organisation")
    jobs = Job.objects.filter(
        Q(organisation=user.organisation) | Q(organisation__in=former_organisations),
        Q(pickup_contact_name__in=get_known_values(user=user, field="name"))
        | Q(pickup_contact_phone__in=get_known_values(user=user, field="phone")),
    )
    jobs.update(pickup_contact_name="", pickup_contact_phone="")

    notifications = list(
        Notification.objects.filter(
            kind=NotificationKind.JOB_COMMENTED, parameters__author_id=str(user.id)
        )
    )
    for notification in notifications:
        notification.parameters["author_name"] = anonymous_name
    Notification.objects.bulk_update(notifications, ["parameters"])
