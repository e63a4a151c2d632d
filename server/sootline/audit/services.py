from auditlog.models import LogEntry

from sootline.accounts.models import Invitation, User

PERSONAL_FIELDS = ("name", "email", "phone")


def anonymise_user_entries(*, user: User, former_email: str) -> None:
    """Remove the personal values of `user`, whose row is already anonymised, from every entry."""
    LogEntry.objects.filter(actor=user).update(actor_email=None)
    invitation_entries = LogEntry.objects.get_for_model(Invitation).filter(object_repr=former_email)
    entries = list(LogEntry.objects.get_for_object(user) | invitation_entries)
    for entry in entries:
        entry.object_repr = user.name
        entry.changes = {
            field: values for field, values in entry.changes.items() if field not in PERSONAL_FIELDS
        }
    # `save` would let the request's audit context write the former address back as actor_email.
    LogEntry.objects.bulk_update(entries, ["object_repr", "changes"])
