import pytest

from sootline.analytics.serializers.filters import FilterHistorySerializer
from sootline.analytics.tests.api import list_records, set_interval
from sootline.analytics.tests.scenarios import NOT_CLEANED, build_values
from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.assertions import assert_matches_serializer

OTHER_VEHICLE = "KA 51 AF 7710"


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
