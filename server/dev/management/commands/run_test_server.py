import signal
import socket
from argparse import ArgumentParser
from io import StringIO
from tempfile import TemporaryDirectory
from types import FrameType
from typing import Any

import uvicorn
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from django.test import override_settings

from dev.databases import use_temporary_database
from dev.logins import create_demo_admin
from dev.processes import HOST
from dev.stand_ins import SELF_CONTAINED_SETTINGS
from sootline.core.logs import access_logger

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


class Command(BaseCommand):
    help = "Serve the API from a temporary database and media directory until SIGINT or SIGTERM."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--demo", action="store_true", help="Seed all demo data.")
        parser.add_argument("--port", type=int, default=0, help="Default: a free port.")

    def handle(self, *args: Any, demo: bool, port: int, **options: Any) -> None:
        for stop_signal in STOP_SIGNALS:
            signal.signal(stop_signal, exit_on_signal)
        with (
            create_listener(port) as listener,
            TemporaryDirectory(prefix="sootline-media-") as media_directory,
            override_settings(MEDIA_ROOT=media_directory, **SELF_CONTAINED_SETTINGS),
            use_temporary_database("sootline_test"),
        ):
            if demo:
                call_command("seed_demo", stdout=StringIO())
            else:
                create_demo_admin()
            connection.close()
            self._serve_requests(listener)

    def _serve_requests(self, listener: socket.socket) -> None:
        config = uvicorn.Config(
            "config.asgi:application",
            lifespan="off",
            log_level="warning",
            timeout_graceful_shutdown=2,
            # Longer than a test run, so that no client reuses a connection just as it is closed.
            timeout_keep_alive=3600,
        )
        config.load()
        # Loading configures the logging again, so this must follow it.
        access_logger.disabled = True
        server = uvicorn.Server(config)
        # uvicorn imports modules before it installs these handlers, and an import can swallow the
        # SystemExit of `exit_on_signal`.
        for stop_signal in STOP_SIGNALS:
            signal.signal(stop_signal, server.handle_exit)
        # Connections wait in the listener's backlog until the event loop starts.
        self.stdout.write(f"Test server ready at http://{HOST}:{listener.getsockname()[1]}")
        self.stdout.flush()
        server.run(sockets=[listener])


def create_listener(port: int) -> socket.socket:
    try:
        return socket.create_server((HOST, port))
    except OSError as error:
        raise CommandError(f"Cannot listen on port {port}: {error.strerror}") from error


def exit_on_signal(signal_number: int, frame: FrameType | None) -> None:
    """Unwind the stack so that cleanup runs."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise SystemExit
