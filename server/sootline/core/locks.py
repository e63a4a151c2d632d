from django.db import connection


def acquire_advisory_lock(key: str) -> None:
    """Hold a lock on `key` until the transaction ends, for data that may have no row to lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])
