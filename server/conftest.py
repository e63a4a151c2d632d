import socket

import pytest
from rest_framework.test import APIClient

from dev.processes import HOST
from dev.stand_ins import SELF_CONTAINED_SETTINGS
from sootline.accounts.tests.clients import create_api_client
from sootline.accounts.tests.factories import (
    AdminFactory,
    CentreManagerFactory,
    OemUserFactory,
    OrganisationFactory,
    TechnicianFactory,
)
from sootline.centres.tests.factories import CentreFactory


@pytest.fixture(autouse=True)
def isolate_settings(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    for name, value in SELF_CONTAINED_SETTINGS.items():
        setattr(settings, name, value)


@pytest.fixture
def start_clock_at_noon(time_machine):
    """Keeps midnight in India from passing between two readings of today's date."""
    time_machine.move_to("2026-06-15T12:00+05:30")


@pytest.fixture
def refusing_socket():
    """Holds a loopback port without listening, so that every connection to it is refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind((HOST, 0))
        yield bound_socket


@pytest.fixture
def organisation(db):
    return OrganisationFactory()


@pytest.fixture
def centre(db):
    return CentreFactory()


@pytest.fixture
def other_centre(db):
    return CentreFactory()


@pytest.fixture
def oem_user(organisation):
    return OemUserFactory(organisation=organisation)


@pytest.fixture
def other_oem_user(db):
    return OemUserFactory()


@pytest.fixture
def admin_user(db):
    return AdminFactory()


@pytest.fixture
def technician(centre):
    return TechnicianFactory(centre=centre)


@pytest.fixture
def centre_manager(centre):
    return CentreManagerFactory(centre=centre)


@pytest.fixture
def other_technician(other_centre):
    return TechnicianFactory(centre=other_centre)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def oem_client(oem_user):
    return create_api_client(oem_user)


@pytest.fixture
def other_oem_client(other_oem_user):
    return create_api_client(other_oem_user)


@pytest.fixture
def admin_client(admin_user):
    return create_api_client(admin_user)


@pytest.fixture
def technician_client(technician):
    return create_api_client(technician)


@pytest.fixture
def centre_manager_client(centre_manager):
    return create_api_client(centre_manager)


@pytest.fixture
def other_technician_client(other_technician):
    return create_api_client(other_technician)
