"""One deployment for the whole directory. A test may stop services; they restart after it."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.deployment.installation import Deployment
from tests.deployment.scenarios import (
    Client,
    Users,
    create_approved_oem,
    create_http_client,
    create_technician,
    sign_in_admin,
)
from tests.deployment.service import start_services


@pytest.fixture(scope="session")
def deployment():
    # pytest's own temporary directories are closed to the user that runs PostgreSQL.
    with TemporaryDirectory(prefix="sootline-") as directory, Deployment(Path(directory)) as stack:
        stack.directory.chmod(0o711)
        stack.install_services()
        yield stack


@pytest.fixture(autouse=True)
def restart_services(deployment):
    """Also prints what each service logged, which pytest shows for a failed test."""
    log_offsets = {service: len(service.read_log()) for service in deployment.services}
    yield
    start_services(*deployment.services)
    for service, offset in log_offsets.items():
        print(f"--- {service.log_path.name}\n{service.read_log()[offset:]}")  # noqa: T201


@pytest.fixture(scope="session")
def anonymous(deployment):
    with create_http_client(deployment.proxy) as http:
        yield Client(http, deployment.proxy.url)


@pytest.fixture(scope="session")
def users(anonymous):
    admin = sign_in_admin(anonymous)
    return Users(
        oem=create_approved_oem(anonymous, admin),
        admin=admin,
        technician=create_technician(anonymous, admin),
    )


@pytest.fixture(scope="session")
def delivered_job(users):
    return users.create_delivered_job()
