import os
import signal
import subprocess
import sys
from types import SimpleNamespace
from uuid import uuid4

import httpx
import pytest
from django.conf import settings
from django.db import connection

from dev.logins import load_logins


def start_command(name, **environment):
    return subprocess.Popen(
        [sys.executable, "manage.py", name],
        cwd=settings.BASE_DIR,
        env=os.environ | {"DJANGO_SETTINGS_MODULE": "dev.settings"} | environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


@pytest.fixture
def server(tmp_path):
    """A ready `run_test_server` process, whose connections carry a unique application name."""
    temporary_directory = tmp_path / "server"
    temporary_directory.mkdir()
    application_name = uuid4().hex
    with start_command(
        "run_test_server", TMPDIR=str(temporary_directory), PGAPPNAME=application_name
    ) as process:
        url = process.stdout.readline().removeprefix("Test server ready at ").strip()
        yield SimpleNamespace(
            process=process,
            url=url,
            temporary_directory=temporary_directory,
            application_name=application_name,
        )
        process.terminate()


def fetch_row(query, parameter):
    with connection.cursor() as cursor:
        cursor.execute(query, [parameter])
        return cursor.fetchone()


def test_test_server_accepts_the_admin_login(server):
    login = load_logins()[0]

    response = httpx.post(
        f"{server.url}/api/auth/login",
        json={"email": login.email, "password": login.password},
        timeout=30,
    )

    assert response.status_code == 200


@pytest.mark.django_db
@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_test_server_removes_its_database_and_files(server, stop_signal):
    [database_name] = fetch_row(
        "SELECT datname FROM pg_stat_activity WHERE application_name = %s",
        server.application_name,
    )

    server.process.send_signal(stop_signal)
    server.process.wait()

    assert fetch_row("SELECT 1 FROM pg_database WHERE datname = %s", database_name) is None
    assert list(server.temporary_directory.iterdir()) == []


def test_prepare_database_names_database_url_when_postgresql_does_not_answer(refusing_socket):
    host, port = refusing_socket.getsockname()
    url = f"postgres://{host}:{port}/sootline"

    output, _ = start_command("prepare_database", DATABASE_URL=url).communicate()

    [line] = output.splitlines()
    assert "DATABASE_URL" in line
