from contextlib import suppress
from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest

from sootline.accounts.errors import LastAdminError
from sootline.accounts.models import User
from sootline.accounts.services.employees import update_employee
from sootline.accounts.tests.clients import post_login, post_refresh
from sootline.accounts.tests.factories import PASSWORD, AdminFactory, TechnicianFactory
from sootline.accounts.tokens import create_session
from sootline.centres.tests.factories import CentreFactory
from sootline.core.tests.assertions import assert_error
from sootline.core.tests.concurrency import run_concurrently


@pytest.fixture
def post_employee(admin_client, centre):
    body = {
        "name": "Ravi",
        "email": "ravi@example.com",
        "role": "technician",
        "centre_id": centre.id,
    }
    return lambda **overrides: admin_client.post("/api/employees", body | overrides)


@pytest.fixture
def patch_employee(admin_client):
    return lambda user, **changes: admin_client.patch(f"/api/employees/{user.id}", changes)


def list_names(client, **query):
    return [row["name"] for row in client.get("/api/employees", query).json()["results"]]


def test_new_employee_gets_a_temporary_password(post_employee):
    employee = post_employee().json()

    response = post_login(employee["email"], employee["temporary_password"])

    assert_error(response, 403, "password_change_required")


def test_temporary_password_lasts_7_days(time_machine, post_employee):
    time_machine.move_to(datetime.now(UTC), tick=False)

    expires_at = datetime.fromisoformat(post_employee().json()["temporary_password_expires_at"])

    assert expires_at - datetime.now(UTC) == timedelta(days=7)


def test_temporary_password_is_not_shown_again(admin_client, post_employee):
    temporary_password = post_employee().json()["temporary_password"]

    assert temporary_password not in admin_client.get("/api/employees").text


@pytest.mark.parametrize(
    ("overrides", "attr", "code"),
    [
        ({"centre_id": None}, "centre_id", "centre_required"),
        ({"centre_id": uuid4()}, "centre_id", "does_not_exist"),
        ({"centre_id": "Pune"}, "centre_id", "invalid"),
        ({"role": "oem"}, "role", "invalid_choice"),
    ],
)
def test_invalid_employee_is_refused(post_employee, overrides, attr, code):
    assert_error(post_employee(**overrides), 400, code, attr)


def test_deactivated_centre_takes_no_new_staff(post_employee):
    response = post_employee(centre_id=CentreFactory(is_active=False).id)

    assert_error(response, 400, "centre_inactive", "centre_id")


def test_staff_of_a_deactivated_centre_can_be_edited(patch_employee):
    technician = TechnicianFactory(centre__is_active=False)

    assert patch_employee(technician, centre_id=technician.centre_id).status_code == 200


def test_creation_with_a_taken_email_is_refused(post_employee, oem_user):
    assert_error(post_employee(email=oem_user.email.upper()), 400, "email_taken", "email")


def test_change_to_a_taken_email_is_refused(patch_employee, technician, oem_user):
    assert_error(patch_employee(technician, email=oem_user.email), 400, "email_taken", "email")


def test_promotion_to_admin_clears_the_centre(patch_employee, technician):
    assert patch_employee(technician, role="admin").json()["centre"] is None


def test_move_applies_on_the_next_request(
    patch_employee, technician, technician_client, other_centre
):
    patch_employee(technician, centre_id=other_centre.id)

    assert technician_client.get("/api/me").json()["centre"]["name"] == other_centre.name


def test_oem_user_is_not_an_employee(patch_employee, oem_user):
    assert_error(patch_employee(oem_user, role="admin"), 404, "not_found")


def test_deactivated_employee_gets_401_on_the_next_request(
    patch_employee, technician, technician_client
):
    patch_employee(technician, is_active=False)

    assert technician_client.get("/api/me").status_code == 401


def test_reactivated_employee_can_sign_in(patch_employee):
    technician = TechnicianFactory(is_active=False)

    patch_employee(technician, is_active=True)

    assert post_login(technician.email, PASSWORD).status_code == 200


def test_role_change_applies_on_the_next_request(patch_employee, technician, technician_client):
    patch_employee(technician, role="admin")

    assert technician_client.get("/api/employees").status_code == 200


def test_reactivation_does_not_restore_sessions(patch_employee, technician):
    tokens = create_session(technician)
    patch_employee(technician, is_active=False)
    patch_employee(technician, is_active=True)

    assert post_refresh(tokens["refresh"]).status_code == 401


def test_last_active_admin_cannot_be_deactivated(patch_employee, admin_user):
    AdminFactory(is_active=False)

    assert_error(patch_employee(admin_user, is_active=False), 409, "last_admin")


def test_last_active_admin_cannot_be_demoted(patch_employee, admin_user, centre):
    response = patch_employee(admin_user, role="technician", centre_id=centre.id)

    assert_error(response, 409, "last_admin")


def test_last_active_admin_can_be_renamed(patch_employee, admin_user):
    assert patch_employee(admin_user, name="Meera").json()["name"] == "Meera"


@pytest.mark.django_db(transaction=True)
def test_simultaneous_deactivation_of_every_admin_leaves_one():
    def deactivate_admin(admin):
        with suppress(LastAdminError):
            update_employee(employee_id=admin.id, changes={"is_active": False})

    run_concurrently([partial(deactivate_admin, admin) for admin in AdminFactory.create_batch(6)])

    assert User.objects.filter(is_active=True).count() == 1


def test_list_omits_oem_users(admin_client, admin_user, technician, oem_user):
    assert set(list_names(admin_client)) == {admin_user.name, technician.name}


@pytest.mark.parametrize(
    "query", [{"search": "rAVI"}, {"search": "hosur"}, {"is_active": False}, {"role": "technician"}]
)
def test_list_applies_the_filter(admin_client, centre_manager, query):
    TechnicianFactory(name="Ravi", is_active=False, centre__name="Hosur Works")

    assert list_names(admin_client, **query) == ["Ravi"]


def test_list_filters_by_centre(admin_client, centre, technician, other_technician):
    assert list_names(admin_client, centre_id=centre.id) == [technician.name]


@pytest.mark.parametrize("row_count", [1, 10])
def test_list_query_count_is_constant(admin_client, row_count, django_assert_num_queries):
    TechnicianFactory.create_batch(row_count)

    with django_assert_num_queries(2):
        list_names(admin_client)
