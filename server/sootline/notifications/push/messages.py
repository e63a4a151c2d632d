"""The text of each push, and the preference that governs it."""

from datetime import date

from sootline.core.roles import Role
from sootline.notifications.models import Notification, NotificationPreferences
from sootline.notifications.models import NotificationKind as Kind
from sootline.notifications.push.base import PushMessage
from sootline.notifications.push.catalogues import CATALOGUES, Catalogue

# Keeps a payload in any script under the providers' limit of 4 kB.
MAX_BODY_LENGTH = 240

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


def build_push_message(
    notification: Notification, *, language: str, unread_count: int
) -> PushMessage:
    job_id = str(notification.job_id) if notification.job_id else None
    title_template = "{vehicle_registration} · {ticket_number}" if job_id else "{organisation_name}"
    return PushMessage(
        collapse_id=str(notification.id),
        title=title_template.format_map(notification.parameters),
        body=format_body(notification.kind, notification.parameters, language=language),
        data={
            "notification_id": str(notification.id),
            "recipient_id": str(notification.recipient_id),
            "kind": notification.kind,
            "job_id": job_id,
        },
        unread_count=unread_count,
    )


def format_body(kind: str, parameters: dict[str, str], *, language: str) -> str:
    catalogue = CATALOGUES[language]
    is_photo_comment = kind == Kind.JOB_COMMENTED and not parameters["comment_text"]
    template = (
        catalogue.photo_comment_template if is_photo_comment else catalogue.body_templates[kind]
    )
    if promised_date := parameters.get("promised_date"):
        formatted_date = _format_day(date.fromisoformat(promised_date), catalogue)
        parameters = parameters | {"promised_date": formatted_date}
    body = template.format_map(parameters).strip()
    return body if len(body) <= MAX_BODY_LENGTH else f"{body[:MAX_BODY_LENGTH]}…"


def _format_day(day: date, catalogue: Catalogue) -> str:
    weekday_name = catalogue.weekday_names[day.weekday()]
    return f"{weekday_name}, {day.day} {catalogue.month_names[day.month - 1]}"
