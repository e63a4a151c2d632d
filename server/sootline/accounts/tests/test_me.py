import pytest


@pytest.mark.parametrize("client_fixture", ["oem_client", "technician_client", "admin_client"])
def test_me_takes_one_query(request, client_fixture, django_assert_num_queries):
    client = request.getfixturevalue(client_fixture)

    with django_assert_num_queries(1):
        client.get("/api/me")


def test_me_includes_the_centre_of_staff(technician_client, centre):
    me = technician_client.get("/api/me").json()

    assert (me["centre"]["name"], me["organisation"]) == (centre.name, None)


def test_update_stores_contact_fields(oem_client, oem_user):
    oem_client.patch("/api/me", {"name": " आशा कुलकर्णी ", "phone": "020-26123456"})

    oem_user.refresh_from_db()
    assert (oem_user.name, oem_user.phone) == ("आशा कुलकर्णी", "+912026123456")


def test_update_ignores_role(technician_client, technician):
    technician_client.patch("/api/me", {"role": "centre_manager"})

    technician.refresh_from_db()
    assert technician.role == "technician"
