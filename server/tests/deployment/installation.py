"""The steps of docs/deployment.md, on a copy of the server that has no dev directory."""

import os
import secrets
import shutil
import sys
from contextlib import ExitStack

import psycopg
from django.conf import settings

from dev.processes import HOST, find_free_port
from tests.deployment.infrastructure import MailServer, ObjectStore, PostgreSql, Proxy, Redis
from tests.deployment.service import Service, run_command, start_services

BUCKET = "sootline"
ADMIN_EMAIL = "admin@sootline.example"
PASSWORD = secrets.token_urlsafe()
CELERY = [sys.executable, "-m", "celery", "--app", "config.celery"]


class Deployment(ExitStack):
    """Every process of a production installation. They stop on exit."""

    def __init__(self, directory):
        super().__init__()
        self.directory = directory
        self.server_directory = directory / "server"
        self.services = []

    def install_services(self):
        self.store = self.add_service(ObjectStore(self.directory))
        self.store.launch_process()
        self.postgresql = self.add_service(PostgreSql(self.directory))
        self.redis = self.add_service(Redis(self.directory))
        self.mail = MailServer()
        self.mail.controller.start()
        self.callback(self.mail.controller.stop)
        start_services(self.postgresql, self.redis)
        self.environment = self._build_environment()
        self._build_release()
        self._initialise_database()
        self.store.wait_until_ready()
        self.store.run_rclone("mkdir", f"store:{BUCKET}")
        self._start_processes()

    def add_service(self, service):
        self.services.append(service)
        self.callback(service.stop_process)
        return service

    def create_api_process(self, **variables):
        port = find_free_port()
        uvicorn = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
        options = ["--host", HOST, "--port", port, "--lifespan", "off", "--ws-max-size", 16384]
        options += ["--ws-per-message-deflate", "false"]
        return self._create_process(f"api-{port}", [*uvicorn, *options], port, variables)

    def run_manage(self, *arguments, **variables):
        return run_command(
            [sys.executable, "manage.py", *arguments],
            cwd=self.server_directory,
            environment=self.environment | variables,
        )

    def connect_to_database(self):
        return psycopg.connect(self.environment["DATABASE_URL"])

    def _build_environment(self):
        return self.store.build_variables(BUCKET) | {
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": HOST,
            "PROXY_COUNT": "1",
            "DATABASE_URL": self.postgresql.create_database("sootline"),
            "DATABASE_POOL_TIMEOUT_SECONDS": "3",
            "REDIS_URL": self.redis.url,
            "EMAIL_URL": self.mail.url,
            "DEFAULT_FROM_EMAIL": "no-reply@sootline.example",
            "MALLOC_ARENA_MAX": "2",
            "MALLOC_MMAP_THRESHOLD_": "1048576",
        }

    def _build_release(self):
        excluded = shutil.ignore_patterns(".*", "benchmarks", "dev", "tests", "var", "conftest.py")
        shutil.copytree(settings.BASE_DIR, self.server_directory, ignore=excluded)
        portal_root = self.directory / "portal" / "dist"
        run_command(
            ["npm", "run", "build", "--workspace=@sootline/portal", "--", "--outDir", portal_root],
            cwd=settings.BASE_DIR.parent,
            environment={"HOME": os.environ["HOME"], "npm_config_update_notifier": "false"},
        )
        run_command([sys.executable, "-m", "whitenoise.compress", portal_root / "assets"])

    def _initialise_database(self):
        self.run_manage("migrate")
        self.run_manage(
            "createsuperuser",
            "--no-input",
            f"--email={ADMIN_EMAIL}",
            "--name=First admin",
            DJANGO_SUPERUSER_PASSWORD=PASSWORD,
        )

    def _start_processes(self):
        self.api_processes = [self.add_service(self.create_api_process()) for _ in range(2)]
        worker_command = [*CELERY, "worker", "--concurrency", 2]
        self.worker = self.add_service(self._create_process("worker", worker_command))
        self.schedule_path = self.directory / "beat-schedule"
        beat_command = [*CELERY, "beat", "--schedule", self.schedule_path]
        self.beat = self.add_service(self._create_process("beat", beat_command))
        api_ports = [process.port for process in self.api_processes]
        self.proxy = self.add_service(Proxy(self.directory, api_ports))
        start_services(*self.services)

    def _create_process(self, name, command, port=None, variables=None):
        return Service(
            command,
            log_path=self.directory / f"{name}.log",
            port=port,
            environment=self.environment | (variables or {}),
            cwd=self.server_directory,
        )
