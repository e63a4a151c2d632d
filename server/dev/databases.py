"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from django.core.management import CommandError, call_command
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def create_database_if_absent(name: str) -> None:
    with _connect_to_server() as server:
        if server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            return
        # The server's default encoding may be SQL_ASCII, which mishandles Hindi text.
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            server.execute(statement.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege as error:
            raise CommandError(
                f"The user in DATABASE_URL needs the CREATEDB privilege to create {name}."
            ) from error


@contextmanager
def use_temporary_database(prefix: str) -> Iterator[str]:
    """Point Django at a new, migrated database, yield its name, and drop it on exit.

    Call it before the first query: the connection pool keeps the name that it was opened with.
    """
    name = f"{prefix}_{secrets.token_hex(6)}"
    try:
        create_database_if_absent(name)
        connection.settings_dict["NAME"] = name
        call_command("migrate", verbosity=0, skip_checks=True)
        yield name
    finally:
        connection.close()
        with _connect_to_server() as server:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            server.execute(statement.format(sql.Identifier(name)))


def _connect_to_server() -> psycopg.Connection:
    parameters = connection.get_connection_params()
    parameters |= {"dbname": "postgres", "connect_timeout": CONNECT_TIMEOUT_SECONDS}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise CommandError(
            f"Cannot connect to PostgreSQL. Start it, or correct DATABASE_URL ({cause})."
        ) from error
