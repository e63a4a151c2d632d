"""Django's PostgreSQL backend, with a pool that recovers at once after a database restart."""

from typing import Any

import psycopg
from django.db.backends.postgresql import base
from psycopg_pool import ConnectionPool


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> psycopg.Connection:
        """Check the pooled connection, and replace all idle ones if it is dead.

        CONN_HEALTH_CHECKS discards dead connections one at a time, and sleeps 1, 2, 4... seconds
        between them, so a request would time out on a pool that holds more than a few.
        """
        connection: psycopg.Connection = super().get_new_connection(conn_params)
        if not self.pool:
            return connection
        try:
            ConnectionPool.check_connection(connection)
        except psycopg.OperationalError:
            self.pool.putconn(connection)
            self.pool.drain()
            connection = super().get_new_connection(conn_params)
        return connection
