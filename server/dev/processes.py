"""Runs production processes on loopback, for the benchmark and the integration tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory
from urllib.parse import urlencode

from django.conf import settings
from django.db import connection

HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 60
STOP_TIMEOUT_SECONDS = 10
# Production settings redirect any request that the proxy has not marked as HTTPS.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}

Environment = dict[str, str]
Process = subprocess.Popen[bytes]


_port_reservations: list[socket.socket] = []


def find_free_port() -> int:
    """Return a port that stays reserved until this process exits.

    A bound socket keeps the kernel from assigning the port to another process while its service
    starts or restarts. The socket never listens, so a service that sets SO_REUSEADDR can.
    """
    reservation = socket.socket()
    reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    # BSD lets two sockets share a port only if their addresses differ, and services bind HOST.
    reservation.bind(("", 0))
    _port_reservations.append(reservation)
    return int(reservation.getsockname()[1])


def wait_until(condition: Callable[[], object], *, timeout_seconds: float) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__qualname__} was false for {timeout_seconds} s.")
        time.sleep(0.05)


def build_production_environment(*, redis_url: str) -> Environment:
    """Return variables for config.settings that share this process's database and token key."""
    database = connection.settings_dict
    libpq_options = {name.lower(): database[name] for name in ("HOST", "PORT", "USER", "PASSWORD")}
    query = urlencode({name: value for name, value in libpq_options.items() if value})
    return {
        "PATH": os.environ["PATH"],
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": settings.SECRET_KEY,
        "ALLOWED_HOSTS": HOST,
        "DATABASE_URL": f"postgres:///{database['NAME']}?{query}",
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        "REDIS_URL": redis_url,
        "EMAIL_URL": "dummymail://",
        "DEFAULT_FROM_EMAIL": "no-reply@sootline.example",
        "MALLOC_ARENA_MAX": "2",
        "MALLOC_MMAP_THRESHOLD_": "1048576",
    }


@contextmanager
def run_redis_server(port: int) -> Iterator[Process]:
    with TemporaryDirectory() as directory:
        options = ["--bind", HOST, "--port", str(port), "--dir", directory, "--save", ""]
        with _run_process(["redis-server", *options]) as process:
            wait_for_listener(process, port)
            yield process


@contextmanager
def run_api_server(environment: Environment) -> Iterator[int]:
    """Yield the port of one uvicorn process."""
    port = find_free_port()
    with run_api_process(environment, port):
        yield port


@contextmanager
def run_api_process(environment: Environment, port: int) -> Iterator[Process]:
    options = ["--host", HOST, "--port", str(port), "--lifespan", "off", "--log-level", "warning"]
    options += ["--ws-per-message-deflate", "false"]
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application", *options]
    with _run_process(command, environment) as process:
        wait_for_listener(process, port)
        yield process


@contextmanager
def run_celery_worker(environment: Environment) -> Iterator[None]:
    with _run_celery(["worker", "--concurrency", "1"], environment):
        yield


@contextmanager
def run_celery_beat(environment: Environment) -> Iterator[None]:
    with (
        TemporaryDirectory() as directory,
        _run_celery(["beat", "--schedule", f"{directory}/schedule"], environment),
    ):
        yield


@contextmanager
def _run_celery(arguments: list[str], environment: Environment) -> Iterator[None]:
    command = [sys.executable, "-m", "celery", "--app", "config.celery", *arguments]
    with _run_process(command, environment):
        yield


@contextmanager
def _run_process(command: list[str], environment: Environment | None = None) -> Iterator[Process]:
    process = subprocess.Popen(
        command, cwd=settings.BASE_DIR, env=environment, stdout=subprocess.DEVNULL
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def wait_for_listener(process: Process, port: int) -> None:
    def is_listening() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"{process.args!r} exited with status {process.returncode}.")
        with socket.socket() as client:
            return client.connect_ex((HOST, port)) == 0

    wait_until(is_listening, timeout_seconds=START_TIMEOUT_SECONDS)
