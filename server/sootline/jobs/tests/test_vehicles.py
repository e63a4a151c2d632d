import pytest


def list_vehicles(client, **query):
    return client.get("/api/vehicles", query).json()["results"]


def list_registrations(client, **query):
    return [row["vehicle_registration"] for row in list_vehicles(client, **query)]


def test_vehicle_has_the_readings_and_filters_of_its_latest_job(create_job, oem_client):
    create_job("Closed", odometer_km=100_000)
    create_job(odometer_km=150_000, serials=["CD-2002"])

    [vehicle] = list_vehicles(oem_client)

    assert vehicle["odometer_km"] == 150_000
    assert vehicle["filters"] == [{"serial": "CD-2002", "type": "DPF"}]


def test_spellings_of_one_registration_are_one_vehicle(create_job, oem_client):
    create_job(vehicle_registration="mh-14-hg-0937")
    create_job(vehicle_registration="MH14HG0937")

    assert list_registrations(oem_client) == ["MH14HG0937"]


@pytest.mark.parametrize("status", ["Rejected", "Cancelled"])
def test_abandoned_job_does_not_set_the_reading(status, create_job, oem_client):
    create_job("Closed", odometer_km=100_000)
    create_job(status, odometer_km=9_000_000)

    assert list_vehicles(oem_client)[0]["odometer_km"] == 100_000


def test_another_organisation_does_not_affect_the_vehicle(create_job, oem_client, other_oem_user):
    create_job(odometer_km=100_000)
    create_job(odometer_km=150_000, oem_user=other_oem_user)

    assert [row["odometer_km"] for row in list_vehicles(oem_client)] == [100_000]


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("", ["KA 51 AF 7710", "MH 14 HG 0937"]),
        ("mh14 hg", ["MH 14 HG 0937"]),
        ("k", ["KA 51 AF 7710"]),
        ("7710", ["KA 51 AF 7710"]),
        ("AB-1001", []),
        ("%", []),
    ],
)
def test_search_matches_part_of_a_registration(search, expected, create_job, oem_client):
    create_job(vehicle_registration="MH 14 HG 0937")
    create_job(vehicle_registration="KA 51 AF 7710")

    assert list_registrations(oem_client, search=search) == expected


def test_next_page_continues_the_list(create_job, oem_client):
    create_job(vehicle_registration="OLDER")
    create_job(vehicle_registration="NEWER")

    cursor = oem_client.get("/api/vehicles?page_size=1").json()["next"]

    assert list_registrations(oem_client, cursor=cursor) == ["OLDER"]


@pytest.mark.parametrize("search", ["", "MH1"])
@pytest.mark.parametrize("vehicle_count", [2, 5])
def test_list_takes_3_queries(
    search, vehicle_count, create_job, oem_client, django_assert_num_queries
):
    for index in range(vehicle_count):
        create_job(vehicle_registration=f"MH {index}")

    with django_assert_num_queries(3):
        list_vehicles(oem_client, search=search)
