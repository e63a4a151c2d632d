"""The services around the server, each on free loopback ports with its data in `directory`."""

import json
import os
import secrets
import shutil
import signal
import ssl
import subprocess
from email import message_from_bytes, policy
from pathlib import Path

import psycopg
from aiosmtpd.controller import Controller
from django.conf import settings

from dev.processes import HOST, START_TIMEOUT_SECONDS, find_free_port, wait_until
from tests.deployment.service import BASE_ENVIRONMENT, Service, run_command

REGION = "us-east-1"


class PostgreSql(Service):
    # SIGTERM would wait for every client to disconnect.
    stop_signal = signal.SIGINT

    def __init__(self, directory):
        self.programs = Path(run_command(["pg_config", "--bindir"]).strip())
        data_directory = directory / "postgresql"
        data_directory.mkdir()
        # PostgreSQL refuses to run as root.
        options = {"cwd": directory, "user": "nobody" if os.geteuid() == 0 else None}
        shutil.chown(data_directory, options["user"] or os.geteuid())
        initdb = [self.programs / "initdb", "--username=sootline", "--encoding=UTF8", "--no-sync"]
        run_command([*initdb, "--auth=trust", data_directory], **options)
        port = find_free_port()
        super().__init__(
            [self.programs / "postgres", "-D", data_directory, "-h", HOST, "-p", port, "-k", ""],
            log_path=directory / "postgresql.log",
            port=port,
            **options,
        )

    def build_url(self, database_name):
        return f"postgres://sootline@{HOST}:{self.port}/{database_name}"

    def wait_until_ready(self):
        command = [self.programs / "pg_isready", "--quiet", "--dbname", self.build_url("postgres")]
        wait_until(
            lambda: subprocess.call(command, env=BASE_ENVIRONMENT) == 0,
            timeout_seconds=START_TIMEOUT_SECONDS,
        )

    def create_database(self, name):
        with psycopg.connect(self.build_url("postgres"), autocommit=True) as connection:
            connection.execute(f"CREATE DATABASE {name}")
        return self.build_url(name)


class Redis(Service):
    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://{HOST}:{port}"
        super().__init__(
            ["redis-server", "--bind", HOST, "--port", port, "--dir", directory, "--save", ""],
            log_path=directory / "redis.log",
            port=port,
        )


class ObjectStore(Service):
    """SeaweedFS, which admits only the key in `variables`."""

    stop_signal = signal.SIGKILL

    def __init__(self, directory):
        data_directory = directory / "seaweedfs"
        data_directory.mkdir()
        self.ports = ports = {
            f"-{component}.{kind}": find_free_port()
            for component in ("master", "volume", "filer", "s3")
            for kind in ("port", "port.grpc")
        }
        self.url = f"http://{HOST}:{ports['-s3.port']}"
        self.access_key, self.secret_key = secrets.token_hex(10), secrets.token_hex(20)
        identity = {
            "name": "sootline",
            "credentials": [{"accessKey": self.access_key, "secretKey": self.secret_key}],
            "actions": ["Admin", "Read", "Write", "List"],
        }
        identity_path = data_directory / "identities.json"
        identity_path.write_text(json.dumps({"identities": [identity]}))
        options = ports | {
            "-ip": HOST,
            "-ip.bind": HOST,
            "-dir": data_directory,
            "-master.telemetry": "false",
            "-master.peers": "none",
            "-master.volumeSizeLimitMB": 64,
            "-volume.max": 32,
            "-filer.localSocket": data_directory / "filer.sock",
            "-s3": "true",
            "-s3.config": identity_path,
            "-s3.localSocket": data_directory / "s3.sock",
            "-s3.port.iceberg": 0,
        }
        super().__init__(
            ["weed", "server", *(f"{name}={value}" for name, value in options.items())],
            log_path=directory / "seaweedfs.log",
            port=ports["-s3.port"],
            cwd=data_directory,
        )

    def wait_until_ready(self):
        """The port opens several seconds before the store accepts a write, which rclone retries."""
        super().wait_until_ready()
        self.run_rclone("copyto", "--ignore-times", __file__, "store:readiness/probe")

    def stop_process(self, stop_signal=None):
        super().stop_process(stop_signal)
        # SeaweedFS has no option for the path of these sockets.
        for port in self.ports.values():
            for path in Path("/tmp").glob(f"seaweedfs-*-grpc-{port}.sock"):
                path.unlink()

    def build_variables(self, bucket):
        return {
            "S3_BUCKET": bucket,
            "S3_ENDPOINT_URL": self.url,
            "S3_REGION": REGION,
            "S3_ACCESS_KEY_ID": self.access_key,
            "S3_SECRET_ACCESS_KEY": self.secret_key,
            "AWS_EC2_METADATA_DISABLED": "true",
        }

    def run_rclone(self, *arguments):
        """Run rclone with this store as the remote `store:`."""
        environment = {
            "RCLONE_CONFIG": os.devnull,
            "RCLONE_CONFIG_STORE_TYPE": "s3",
            "RCLONE_CONFIG_STORE_PROVIDER": "SeaweedFS",
            "RCLONE_CONFIG_STORE_ENDPOINT": self.url,
            "RCLONE_CONFIG_STORE_REGION": REGION,
            "RCLONE_CONFIG_STORE_ACCESS_KEY_ID": self.access_key,
            "RCLONE_CONFIG_STORE_SECRET_ACCESS_KEY": self.secret_key,
            "AWS_EC2_METADATA_DISABLED": "true",
        }
        return run_command(["rclone", *arguments], environment=environment)


class Proxy(Service):
    """nginx with deploy/nginx.conf, a self-signed certificate and the given ports."""

    def __init__(self, directory, api_ports):
        port, self.plain_port = find_free_port(), find_free_port()
        self.url = f"https://{HOST}:{port}"
        self.tls_context = create_certificate(directory)
        site = (settings.BASE_DIR.parent / "deploy" / "nginx.conf").read_text()
        replacements = {
            "127.0.0.1:8001 ": f"{HOST}:{api_ports[0]} ",
            "127.0.0.1:8002 ": f"{HOST}:{api_ports[1]} ",
            "listen 80;": f"listen {HOST}:{self.plain_port};",
            "listen 443 ": f"listen {HOST}:{port} ",
            "/etc/sootline": str(directory),
        }
        for example, value in replacements.items():
            assert example in site
            site = site.replace(example, value)
        temporary_paths = "".join(
            f"{module}_temp_path {directory}/{module};"
            for module in ("client_body", "proxy", "fastcgi", "scgi", "uwsgi")
        )
        config_path = directory / "nginx.conf"
        config_path.write_text(
            # One process, which never switches to `user`; the default group is absent on Debian.
            "daemon off; master_process off; user root;"
            f"pid {directory}/nginx.pid; error_log stderr;"
            f"events {{}} http {{ {temporary_paths}\n{site} }}"
        )
        super().__init__(
            ["nginx", "-e", "stderr", "-c", config_path],
            log_path=directory / "nginx.log",
            port=port,
        )


def create_certificate(directory):
    """Write a certificate for HOST with its key, and return a TLS context that trusts it."""
    certificate_path = directory / "fullchain.pem"
    request = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", "1"]
    subject = ["-subj", f"/CN={HOST}", "-addext", f"subjectAltName=IP:{HOST}"]
    run_command(
        [*request, *subject, "-keyout", directory / "privkey.pem", "-out", certificate_path]
    )
    return ssl.create_default_context(cafile=certificate_path)


class MailServer:
    def __init__(self):
        self.messages = []
        self.controller = Controller(self, hostname=HOST, port=find_free_port())
        self.url = f"smtp://{HOST}:{self.controller.port}"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def wait_for_message(self, recipient, text=""):
        def has_message():
            return any(
                message["To"] == recipient and text in message.get_content()
                for message in self.messages
            )

        wait_until(has_message, timeout_seconds=START_TIMEOUT_SECONDS)
