"""Django's PostgreSQL backend, with a pool that recovers at once after a database restart."""

from typing import Any

import psycopg
from django.db.backends.postgresql import base


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> psycopg.Connection:
        """Replace all idle connections if the first statement on a pooled one fails.

        CONN_HEALTH_CHECKS discards dead connections one at a time, and sleeps 1, 2, 4... seconds
        between them, so a request would time out on a pool that holds more than a few.
        """
        connection: psycopg.Connection = super().get_new_connection(conn_params)
        if not self.pool:
            return connection
        try:
            disable_jit(connection)
        except psycopg.OperationalError:
            self.pool.putconn(connection)
            self.pool.drain()
            connection = super().get_new_connection(conn_params)
            disable_jit(connection)
        return connection


def disable_jit(connection: psycopg.Connection) -> None:
    """PostgreSQL would spend 10 ms compiling a 1 ms query whose cost it overestimates.

    This is a statement because PgBouncer refuses the startup parameter `options`.
    """
    # A rollback would undo SET. Django applies its own autocommit setting afterwards.
    connection.autocommit = True
    connection.execute("SET jit = off", prepare=False)
