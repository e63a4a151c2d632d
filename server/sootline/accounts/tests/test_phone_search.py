import pytest

from sootline.accounts.tests.factories import OemUserFactory, TechnicianFactory

PHONE = "+919123456780"
SEARCHES = ["91234 56780", "+91 91234-56780", "09123456780", "56780", "९१२३४५६७८०"]


def list_ids(client, path, search):
    return [row["id"] for row in client.get(path, {"search": search}).json()["results"]]


@pytest.mark.parametrize("search", SEARCHES)
def test_organisation_is_found_by_a_users_phone(search, admin_client, oem_user):
    caller = OemUserFactory(phone=PHONE)

    assert list_ids(admin_client, "/api/organisations", search) == [str(caller.organisation_id)]


@pytest.mark.parametrize("search", SEARCHES)
def test_employee_is_found_by_phone(search, admin_client):
    caller = TechnicianFactory(phone=PHONE)

    assert list_ids(admin_client, "/api/employees", search) == [str(caller.id)]


def test_four_digits_do_not_search_phones(admin_client):
    TechnicianFactory(phone=PHONE)

    assert list_ids(admin_client, "/api/employees", "6780") == []
