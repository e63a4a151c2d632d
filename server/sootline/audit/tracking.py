"""The models and fields that django-auditlog tracks. A field that is not listed is never logged."""

from auditlog.registry import auditlog
from django.db import models

from sootline.accounts.models import Invitation, Organisation, User
from sootline.centres.models import Centre

PASSWORD_FIELD = "password"

# Each field's label, in display order.
FIELD_LABELS: dict[type[models.Model], dict[str, str]] = {
    Organisation: {
        "name": "Name",
        "gstin": "GSTIN",
        "address": "Address",
        "status": "Status",
        "reject_reason": "Reason",
    },
    User: {
        "name": "Name",
        "email": "E-mail",
        "phone": "Phone",
        "role": "Role",
        "organisation": "Company",
        "centre": "Centre",
        "is_owner": "Owner",
        "is_active": "Active",
        PASSWORD_FIELD: "Password",
        "deleted_at": "Account deleted",
    },
    Invitation: {"email": "E-mail", "organisation": "Company", "expires_at": "Expires"},
    Centre: {
        "name": "Name",
        "city": "City",
        "address": "Address",
        "phone": "Phone",
        "gstin": "GSTIN",
        "latitude": "Latitude",
        "longitude": "Longitude",
        "capacity": "Capacity",
        "is_active": "Active",
        "is_accepting_jobs": "Accepting jobs",
    },
}


def register_models() -> None:
    for model, labels in FIELD_LABELS.items():
        auditlog.register(
            model,
            include_fields=list(labels),
            mask_fields=[PASSWORD_FIELD],
            mask_callable="sootline.audit.tracking.mask_secret",
        )


def mask_secret(value: str) -> str:
    """Log that the value changed and nothing of it; the library's own mask keeps half."""
    return ""
