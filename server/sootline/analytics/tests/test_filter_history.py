import pytest

from sootline.analytics.serializers.filters import FilterHistorySerializer
from sootline.analytics.tests.api import list_records
from sootline.analytics.tests.scenarios import NOT_CLEANED, build_values
from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.test_response_schema import assert_matches_serializer

OTHER_VEHICLE = "KA 51 AF 7710"


def get_next_cleaning(client):
    [record] = list_records(client)
    return record["next_cleaning"]


def set_interval(client, **intervals):
    assert client.patch("/api/cleaning-interval", intervals).status_code == 200


def test_cleanings_are_listed_latest_first(deliver_filter, oem_client):
    deliver_filter("2025-11-01", values=build_values(16, 4))
    deliver_filter("2026-06-01", values=build_values(20, 6))

    [record] = list_records(oem_client)

    assert [
        (row["back_pressure_before_kpa"], row["back_pressure_reduction_percent"])
        for row in record["cleanings"]
    ] == [(20, 70), (16, 75)]


def test_spellings_of_a_registration_are_one_vehicle(deliver_filter, oem_client):
    deliver_filter("2025-06-01", vehicle_registration="mh14hg0937")
    deliver_filter("2025-11-01", vehicle_registration="MH 14 HG 0937")
    deliver_filter("2026-06-01", vehicle_registration=OTHER_VEHICLE)

    [record] = list_records(oem_client)

    assert [(row["vehicle_registration"], row["cleaning_count"]) for row in record["vehicles"]] == [
        (OTHER_VEHICLE, 1),
        ("MH 14 HG 0937", 2),
    ]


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


@pytest.fixture
def shared_serial(deliver_filter, other_oem_user, other_oem_client):
    """Two organisations with the same serial and registration. Only the second has an interval."""
    deliver_filter("2026-01-01", odometer_km=50_000)
    deliver_filter("2026-07-01", odometer_km=90_000, oem_user=other_oem_user)
    set_interval(other_oem_client, interval_km=30_000)


def test_organisations_with_the_same_serial_see_nothing_of_each_other(shared_serial, oem_client):
    [record] = list_records(oem_client)

    assert [cleaning["odometer_km"] for cleaning in record["cleanings"]] == [50_000]
    assert record["next_cleaning"] is None


def test_admin_sees_each_organisations_estimate_apart(shared_serial, admin_client):
    first, second = list_records(admin_client)

    assert first["next_cleaning"] is None
    assert second["next_cleaning"]["due_reading"] == 120_000


def test_staff_see_only_their_centres_cleanings(
    deliver_filter, technician_client, other_technician
):
    deliver_filter("2026-01-01", odometer_km=50_000)
    deliver_filter("2026-07-01", odometer_km=90_000, staff_user=other_technician)

    [record] = list_records(technician_client)

    assert [cleaning["odometer_km"] for cleaning in record["cleanings"]] == [50_000]


def test_serial_is_read_as_typed(deliver_filter, oem_client):
    deliver_filter()

    assert list_records(oem_client, " ab\u20131001 ") == list_records(oem_client)


@pytest.mark.parametrize("serial", ["AB-1001", "x", "AB%001001"])
def test_serial_without_a_delivered_cleaning_is_not_found(serial, submit_job, oem_client):
    submit_job("2026-06-01")

    assert_error(oem_client.get(f"/api/filters/{serial}"), 404, "not_found")


def test_history_matches_its_serializer(deliver_filter, oem_client):
    deliver_filter("2026-01-01", odometer_km=50_000, values=NOT_CLEANED)
    deliver_filter("2026-07-01", odometer_km=90_000)

    body = oem_client.get("/api/filters/AB-1001").json()

    assert_matches_serializer(body, FilterHistorySerializer)
