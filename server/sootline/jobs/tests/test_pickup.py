import pytest

from sootline.accounts.models import User
from sootline.accounts.tests.factories import OemUserFactory
from sootline.centres.gazetteer import find_city_by_name
from sootline.core.tests.assertions import assert_error
from sootline.jobs.services.erasure import erase_personal_details
from sootline.jobs.tests.api import get_detail, post_action

PICKUP = {"address": "Gate 2, Talegaon", "contact_name": "Asha", "contact_phone": "+919822012345"}


@pytest.fixture
def select_centre(oem_client, centre):
    def select_with_pickup(job, **pickup):
        body = {"centre_id": centre.id, "pickup": PICKUP | pickup}
        return post_action(oem_client, job, "select-centre", **body)

    return select_with_pickup


def get_defaults(client, job):
    return client.get(f"/api/jobs/{job.id}/pickup-defaults").json()


def test_first_defaults_are_the_billing_address_and_the_user(
    create_job, oem_client, oem_user, organisation
):
    assert get_defaults(oem_client, create_job("Approved")) == {
        "address": organisation.address,
        "contact_name": oem_user.name,
        "contact_phone": oem_user.phone,
        "city": None,
    }


def test_defaults_repeat_the_last_pickup(create_job, select_centre, oem_client):
    select_centre(create_job("Approved"))

    assert get_defaults(oem_client, create_job("Approved")) == PICKUP | {"city": None}


def test_city_is_remembered(create_job, select_centre, oem_client):
    select_centre(create_job("Approved"), city_id=find_city_by_name("Pune").id)

    assert get_defaults(oem_client, create_job("Approved"))["city"]["name"] == "Pune"


def test_returned_job_keeps_its_own_pickup(
    create_job, select_centre, oem_client, technician_client
):
    job = create_job("Approved")
    select_centre(job)
    select_centre(create_job("Approved"), address="Another yard")

    post_action(technician_client, job, "reject", reason="Full")

    assert get_defaults(oem_client, job)["address"] == PICKUP["address"]


def test_defaults_ignore_another_organisation(
    create_job, select_centre, other_oem_user, other_oem_client
):
    select_centre(create_job("Approved"))

    defaults = get_defaults(other_oem_client, create_job("Approved", oem_user=other_oem_user))

    assert defaults["address"] == other_oem_user.organisation.address


def test_selection_without_a_pickup_takes_the_defaults(create_job, oem_client, organisation):
    job = create_job("CentreSelected")

    assert get_detail(oem_client, job)["pickup"]["address"] == organisation.address


def test_staff_see_the_pickup_with_a_normalised_phone(create_job, select_centre, technician_client):
    job = create_job("Approved")

    select_centre(job, contact_phone="098220 12345")

    assert get_detail(technician_client, job)["pickup"] == PICKUP


def test_oem_sees_the_address_of_the_centre(create_job, oem_client, centre):
    centre.address = "Plot 7, MIDC"
    centre.save()

    assert get_detail(oem_client, create_job("Accepted"))["centre"]["address"] == "Plot 7, MIDC"


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("contact_phone", "12", "invalid_phone"),
        ("address", " ", "blank"),
        ("city_id", 10**12, "unknown_city"),
    ],
)
def test_invalid_pickup_is_refused(field, value, code, create_job, select_centre):
    response = select_centre(create_job("Approved"), **{field: value})

    assert_error(response, 400, code, f"pickup.{field}")


def test_owner_is_the_contact_after_the_creator_leaves(
    create_job, oem_client, oem_user, organisation
):
    colleague = OemUserFactory(organisation=organisation, is_owner=False)
    job = create_job(oem_user=colleague)

    User.objects.filter(id=colleague.id).update(is_active=False)

    assert get_detail(oem_client, job)["contact"]["name"] == oem_user.name


def test_owner_replaces_an_erased_pickup_contact(create_job, oem_client, oem_user, organisation):
    colleague = OemUserFactory(organisation=organisation, is_owner=False, phone="+919822054321")
    job = create_job("Accepted", oem_user=colleague)

    erase_personal_details(user=colleague, anonymous_name="Deleted user")
    User.objects.filter(id=colleague.id).update(is_active=False)

    pickup = get_detail(oem_client, job)["pickup"]
    assert (pickup["contact_name"], pickup["contact_phone"]) == (oem_user.name, oem_user.phone)
