import pytest

from sootline.centres.gazetteer import load_cities

CITY_CASES = [
    ("Bombay", "Maharashtra", "Pune", 119.5),
    ("bangalore ", "Karnataka", "Hosur", 36.8),
    ("Chakan", "Maharashtra", "Pune", 26.8),
    ("Gurgaon", "Haryana", "Chennai", 1742.2),
    ("Jamshedpur", "Jharkhand", "Kolkata", 225.0),
]


def search_cities(client, search):
    return client.get("/api/cities", {"search": search}).json()["results"]


def test_gazetteer_loads_every_row():
    assert len(load_cities()) == 7073


@pytest.mark.parametrize(("search", "expected_state"), [case[:2] for case in CITY_CASES])
def test_first_result_is_in_the_expected_state(oem_client, search, expected_state):
    assert search_cities(oem_client, search)[0]["state"] == expected_state


@pytest.mark.parametrize(
    ("search", "destination", "expected_km"), [(case[0], *case[2:]) for case in CITY_CASES]
)
def test_distance_to_a_centre(admin_client, search, destination, expected_km):
    admin_client.post("/api/centres", {"name": "Works", "city": destination})
    city_id = search_cities(admin_client, search)[0]["id"]

    [centre] = admin_client.get("/api/centres", {"city_id": city_id}).json()["results"]

    assert centre["distance_km"] == pytest.approx(expected_km, rel=0.05)


@pytest.mark.parametrize(
    ("search", "expected_name"),
    [("mum", "Mumbai"), ("Madras", "Chennai"), ("पुणे", "Pune"), ("navi-mumbai", "Navi Mumbai")],
)
def test_prefix_old_name_and_other_spellings_match(oem_client, search, expected_name):
    assert search_cities(oem_client, search)[0]["name"] == expected_name


@pytest.mark.parametrize(
    ("search", "expected_state"), [("Aurangabad", "Maharashtra"), ("Aurangabad, bih", "Bihar")]
)
def test_shared_name_resolves_by_population_or_state(oem_client, search, expected_state):
    assert search_cities(oem_client, search)[0]["state"] == expected_state


def test_unknown_city_has_no_results(oem_client):
    assert search_cities(oem_client, "Xyzzy") == []
