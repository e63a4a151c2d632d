import pytest
from django.db import connection

from config.base_settings import build_database_settings


@pytest.mark.django_db
def test_queries_run_without_jit_compilation():
    with connection.cursor() as cursor:
        cursor.execute("SHOW jit")

        assert cursor.fetchone() == ("off",)


def test_connections_send_no_startup_options():
    """PgBouncer refuses a connection that has them."""
    database = build_database_settings("postgres:///sootline")["default"]

    assert "options" not in database["OPTIONS"]
