import pytest
from django.db import connection


@pytest.mark.django_db
def test_queries_run_without_jit_compilation():
    with connection.cursor() as cursor:
        cursor.execute("SHOW jit")

        assert cursor.fetchone() == ("off",)
