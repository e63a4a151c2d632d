"""The text of each push, and the preference that governs it."""

from sootline.core.roles import Role
from sootline.notifications.models import Notification, NotificationPreferences
from sootline.notifications.models import NotificationKind as Kind
from sootline.notifications.push.base import PushMessage

# Keeps a payload in any script under the providers' limit of 4 kB.
MAX_BODY_LENGTH = 240

BODY_TEMPLATES: dict[str, str] = {
    Kind.JOB_APPROVED: "Approved. Choose a centre for it.",
    Kind.JOB_REJECTED: "Not approved. {reason}",
    Kind.JOB_RESUBMITTED: "Sent for approval again.",
    Kind.JOB_CENTRE_SELECTED: "{organisation_name} sent this job to {centre_name}.",
    Kind.JOB_TRANSFERRED: "Transferred to {centre_name}. {reason}",
    Kind.JOB_RETURNED: "The centre cannot take this job. Choose another centre. {reason}",
    Kind.JOB_ACCEPTED: "Accepted by {centre_name}.",
    Kind.JOB_LOGISTICS: "On the way to {centre_name}.",
    Kind.JOB_PROCESSING: "Cleaning has started.",
    Kind.JOB_QUALITY_CHECK: "Cleaning is done and the quality check has started.",
    Kind.JOB_REWORK: "Sent back for another cleaning.",
    Kind.JOB_DELIVERY: "Checked and on the way back.",
    Kind.JOB_DELIVERED: "Delivered. The report is ready.",
    Kind.JOB_DISPUTED: "{organisation_name} raised an issue. {reason}",
    Kind.JOB_DISPUTE_DECLINED: "The issue was declined. {reason}",
    Kind.JOB_CLOSED: "The ticket is closed.",
    Kind.JOB_CANCELLED: "Cancelled. {reason}",
    Kind.ORGANISATION_APPROVED: "Your company is approved. You can send jobs now.",
    Kind.ORGANISATION_REJECTED: "Your company was not approved. {reason}",
}

OEM_ACTION_KINDS = frozenset(
    {
        Kind.JOB_APPROVED,
        Kind.JOB_REJECTED,
        Kind.JOB_RETURNED,
        Kind.JOB_DELIVERED,
        Kind.JOB_DISPUTE_DECLINED,
    }
)
STAFF_ACTION_KINDS = frozenset(
    {Kind.JOB_CENTRE_SELECTED, Kind.JOB_TRANSFERRED, Kind.JOB_DISPUTED, Kind.JOB_CANCELLED}
)


def is_push_enabled(notification: Notification, preferences: NotificationPreferences) -> bool:
    if notification.job_id is None:
        return preferences.is_account_push_enabled
    is_oem = notification.recipient.role == Role.OEM
    if notification.kind in (OEM_ACTION_KINDS if is_oem else STAFF_ACTION_KINDS):
        return preferences.is_action_push_enabled
    return preferences.is_progress_push_enabled


def build_push_message(notification: Notification, *, unread_count: int) -> PushMessage:
    job_id = str(notification.job_id) if notification.job_id else None
    title_template = "{vehicle_registration} · {ticket_number}" if job_id else "{organisation_name}"
    body = BODY_TEMPLATES[notification.kind].format_map(notification.parameters)
    if len(body) > MAX_BODY_LENGTH:
        body = f"{body[:MAX_BODY_LENGTH]}…"
    return PushMessage(
        collapse_id=str(notification.id),
        title=title_template.format_map(notification.parameters),
        body=body.strip(),
        data={
            "notification_id": str(notification.id),
            "recipient_id": str(notification.recipient_id),
            "kind": notification.kind,
            "job_id": job_id,
        },
        unread_count=unread_count,
    )
