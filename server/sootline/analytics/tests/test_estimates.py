import pytest

from sootline.analytics.tests.api import list_records, set_interval
from sootline.analytics.tests.scenarios import NOT_CLEANED, build_values
from sootline.core.tests.assertions import assert_error

OTHER_VEHICLE = "KA 51 AF 7710"


def get_next_cleaning(client):
    [record] = list_records(client)
    return record["next_cleaning"]


def test_estimate_is_the_mean_of_the_filters_own_intervals(deliver_filter, oem_client):
    set_interval(oem_client, interval_km=10_000)
    deliver_filter("2026-01-01", odometer_km=59_300)
    deliver_filter("2026-04-11", odometer_km=122_700)
    deliver_filter("2026-08-09", odometer_km=185_100)

    assert get_next_cleaning(oem_client) == {
        "unit": "km",
        "due_reading": 248_000,
        "interval": 62_900,
        "basis": "own_intervals",
        "interval_count": 2,
        "due_date": "2026-11-27",  # The intervals took 100 and 120 days.
        "is_due_soon": True,
    }


def test_estimate_uses_the_last_three_intervals(deliver_filter, oem_client):
    for month, odometer_km in enumerate((1000, 91_000, 101_000, 121_000, 151_000), start=1):
        deliver_filter(f"2026-0{month}-01", odometer_km=odometer_km)

    assert get_next_cleaning(oem_client)["interval"] == 20_000


def test_machine_without_an_odometer_is_due_in_engine_hours(deliver_filter, oem_client):
    deliver_filter("2026-01-01", odometer_km=0, engine_hours=2000)
    deliver_filter("2026-07-01", odometer_km=0, engine_hours=3500)

    estimate = get_next_cleaning(oem_client)

    assert (estimate["unit"], estimate["due_reading"]) == ("hours", 5000)


@pytest.mark.parametrize(
    "second_cleaning",
    [
        {"odometer_km": 50_000},
        {"odometer_km": 40_000},
        {"odometer_km": 90_000, "vehicle_registration": OTHER_VEHICLE},
    ],
)
def test_interval_needs_a_rising_reading_on_one_vehicle(
    second_cleaning, deliver_filter, oem_client
):
    deliver_filter("2026-01-01", odometer_km=50_000)
    deliver_filter("2026-07-01", **second_cleaning)

    assert get_next_cleaning(oem_client) is None


def test_filter_on_a_new_vehicle_keeps_its_interval_without_a_date(deliver_filter, oem_client):
    deliver_filter("2026-01-01", odometer_km=50_000)
    deliver_filter("2026-05-01", odometer_km=90_000)
    deliver_filter("2026-09-01", odometer_km=10_000, vehicle_registration=OTHER_VEHICLE)

    estimate = get_next_cleaning(oem_client)

    assert (estimate["due_reading"], estimate["due_date"]) == (50_000, None)


def test_vehicle_that_stood_still_for_years_gets_no_date(deliver_filter, oem_client):
    deliver_filter("2024-01-01", odometer_km=50_000)
    deliver_filter("2024-06-01", odometer_km=90_000)
    deliver_filter("2025-01-01", odometer_km=10_000, vehicle_registration=OTHER_VEHICLE)
    deliver_filter("2026-09-01", odometer_km=10_001, vehicle_registration=OTHER_VEHICLE)

    assert get_next_cleaning(oem_client)["due_date"] is None


@pytest.mark.parametrize(
    ("readings", "expected"),
    [
        ({"odometer_km": 50_000, "engine_hours": 900}, ("km", 130_000)),
        ({"odometer_km": 0, "engine_hours": 900}, ("hours", 3900)),
    ],
)
def test_first_cleaning_uses_the_organisations_interval(
    readings, expected, deliver_filter, oem_client
):
    deliver_filter(**readings)
    set_interval(oem_client, interval_km="80,000", interval_hours=3000)

    estimate = get_next_cleaning(oem_client)

    assert (estimate["unit"], estimate["due_reading"]) == expected
    assert estimate["basis"] == "organisation_interval"


@pytest.mark.parametrize("values", [build_values(20, 15, "still_restricted"), NOT_CLEANED])
def test_failed_filter_has_no_estimate(values, deliver_filter, oem_client):
    set_interval(oem_client, interval_km=80_000)
    deliver_filter("2026-01-01", odometer_km=50_000)
    deliver_filter("2026-07-01", odometer_km=90_000, values=values)

    assert get_next_cleaning(oem_client) is None


def test_interval_update_keeps_the_other_unit(oem_client):
    set_interval(oem_client, interval_km=80_000, interval_hours=3000)
    set_interval(oem_client, interval_km=None)

    body = oem_client.get("/api/cleaning-interval").json()

    assert body == {"interval_km": None, "interval_hours": 3000}


def test_interval_of_zero_is_refused(oem_client):
    response = oem_client.patch("/api/cleaning-interval", {"interval_km": 0})

    assert_error(response, 400, "min_value", "interval_km")
