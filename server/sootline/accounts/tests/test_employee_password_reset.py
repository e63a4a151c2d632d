import pytest

from sootline.accounts.tests.clients import post_login
from sootline.accounts.tests.factories import PASSWORD
from sootline.core.tests.assertions import assert_error


@pytest.fixture
def reset_password(admin_client):
    return lambda user: admin_client.post(f"/api/employees/{user.id}/reset-password")


def test_new_password_is_temporary(reset_password, technician):
    password = reset_password(technician).json()["temporary_password"]

    assert_error(post_login(technician.email, password), 403, "password_change_required")


def test_former_password_stops_working(reset_password, technician):
    reset_password(technician)

    assert_error(post_login(technician.email, PASSWORD), 401, "invalid_credentials")


def test_employee_is_signed_out(reset_password, technician, technician_client):
    reset_password(technician)

    assert technician_client.get("/api/me").status_code == 401


def test_admin_cannot_reset_their_own_password(reset_password, admin_user):
    assert_error(reset_password(admin_user), 409, "own_password_reset")


def test_oem_user_is_not_found(reset_password, oem_user):
    assert_error(reset_password(oem_user), 404, "not_found")
