"""Expressions that spare the export from creating Python objects for each of its rows."""

from django.conf import settings
from django.db.models import BooleanField, F, Func, TextField, Value
from django.db.models.functions import Cast


class LocalTimeText(Func):
    """Formats a timestamp in PostgreSQL, which takes a fraction of the time that Python does."""

    template = (
        f"to_char(%(expressions)s AT TIME ZONE '{settings.TIME_ZONE}', 'YYYY-MM-DD HH24:MI:SS')"
    )
    output_field = TextField()


class EqualsAnyUuid(Func):
    """An `in` lookup with one array parameter. Django's own converts and quotes each value."""

    template = "%(expressions)s::uuid[])"
    arg_joiner = " = ANY("
    output_field = BooleanField()

    def __init__(self, column: F, uuids: list[str]) -> None:
        super().__init__(column, Value(f"{{{','.join(uuids)}}}"))


def convert_to_text(field_name: str) -> Cast:
    return Cast(field_name, TextField())
