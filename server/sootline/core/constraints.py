from collections.abc import Iterator
from contextlib import contextmanager

from django.db import IntegrityError, transaction
from psycopg.errors import UniqueViolation


@contextmanager
def convert_unique_violation(constraint_name: str, error: Exception) -> Iterator[None]:
    """Raise `error` if the block violates the constraint. Unlike a prior check, it cannot race."""
    try:
        with transaction.atomic():
            yield
    except IntegrityError as integrity_error:
        cause = integrity_error.__cause__
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == constraint_name:
            raise error from integrity_error
        raise
