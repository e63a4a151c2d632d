"""The text of each push, and the preference that governs it."""

from datetime import date

from django.utils.dateformat import format as format_date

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
    Kind.JOB_DELIVERY_WITH_FAILURE: "On the way back. Failed the quality check: {failed_serials}.",
    Kind.JOB_DELIVERED: "Delivered. The report is ready.",
    Kind.JOB_DISPUTED: "{organisation_name} raised an issue. {reason}",
    Kind.JOB_DISPUTE_DECLINED: "The issue was declined. {reason}",
    Kind.JOB_CLOSED: "The ticket is closed.",
    Kind.JOB_CANCELLED: "Cancelled. {reason}",
    Kind.JOB_COMMENTED: "{author_name}: {comment_text}",
    Kind.JOB_PROMISED_DATE_CHANGED: "Now expected back by {promised_date}. {reason}",
    Kind.APPROVAL_REMINDER: "Waiting for approval for more than a day.",
    Kind.ACCEPTANCE_REMINDER: "{organisation_name} has waited more than a day for an answer.",
    Kind.OVERDUE_REMINDER: "Overdue. It was promised for {promised_date}.",
    Kind.CLOSURE_REMINDER: "Check the results, then close the ticket.",
    Kind.ORGANISATION_APPROVED: "Your company is approved. You can send jobs now.",
    Kind.ORGANISATION_REJECTED: "Your company was not approved. {reason}",
}
PHOTO_COMMENT_TEMPLATE = "{author_name} sent a photo."

COMMON_ACTION_KINDS = {
    Kind.JOB_COMMENTED,
    Kind.APPROVAL_REMINDER,
    Kind.ACCEPTANCE_REMINDER,
    Kind.OVERDUE_REMINDER,
    Kind.CLOSURE_REMINDER,
}
OEM_ACTION_KINDS = COMMON_ACTION_KINDS | {
    Kind.JOB_APPROVED,
    Kind.JOB_REJECTED,
    Kind.JOB_RETURNED,
    Kind.JOB_DELIVERY_WITH_FAILURE,
    Kind.JOB_DELIVERED,
    Kind.JOB_DISPUTE_DECLINED,
}
STAFF_ACTION_KINDS = COMMON_ACTION_KINDS | {
    Kind.JOB_CENTRE_SELECTED,
    Kind.JOB_TRANSFERRED,
    Kind.JOB_DISPUTED,
    Kind.JOB_CANCELLED,
}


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
    return PushMessage(
        collapse_id=str(notification.id),
        title=title_template.format_map(notification.parameters),
        body=format_body(notification.kind, notification.parameters),
        data={
            "notification_id": str(notification.id),
            "recipient_id": str(notification.recipient_id),
            "kind": notification.kind,
            "job_id": job_id,
        },
        unread_count=unread_count,
    )


def format_body(kind: str, parameters: dict[str, str]) -> str:
    is_photo_comment = kind == Kind.JOB_COMMENTED and not parameters["comment_text"]
    template = PHOTO_COMMENT_TEMPLATE if is_photo_comment else BODY_TEMPLATES[kind]
    if promised_date := parameters.get("promised_date"):
        formatted_date = format_date(date.fromisoformat(promised_date), "D, j M")
        parameters = parameters | {"promised_date": formatted_date}
    body = template.format_map(parameters).strip()
    return body if len(body) <= MAX_BODY_LENGTH else f"{body[:MAX_BODY_LENGTH]}…"
