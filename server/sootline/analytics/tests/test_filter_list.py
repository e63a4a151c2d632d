from functools import partial

import pytest

from sootline.analytics.models import FilterSummary
from sootline.analytics.tests.api import set_interval
from sootline.analytics.tests.scenarios import build_values
from sootline.core.tests.concurrency import run_concurrently
from sootline.jobs.models import JobAction, JobStatus
from sootline.jobs.services.transitions import transition_job
from sootline.jobs.tests.factories import create_job


def list_filters(client, **query):
    response = client.get("/api/filters", query)
    assert response.status_code == 200, response.content
    return response.json()["results"]


def list_serials(client, **query):
    return [row["serial"] for row in list_filters(client, **query)]


@pytest.fixture
def deliver_twice(deliver_filter):
    def deliver_job(serial, first_day, second_day):
        deliver_filter(first_day, serial=serial, odometer_km=50_000)
        deliver_filter(second_day, serial=serial, odometer_km=90_000)

    return deliver_job


def test_row_agrees_with_the_filters_history(deliver_twice, oem_client):
    deliver_twice("AB-1001", "2026-01-01", "2026-07-01")
    [record] = oem_client.get("/api/filters/AB-1001").json()["records"]
    del record["vehicles"], record["cleanings"]

    assert list_filters(oem_client) == [record]


def test_row_uses_the_organisations_current_interval(deliver_filter, oem_client):
    deliver_filter(odometer_km=50_000)
    set_interval(oem_client, interval_km=70_000)

    assert list_filters(oem_client)[0]["next_cleaning"]["due_reading"] == 120_000


def test_pages_follow_the_serial(deliver_filter, oem_client):
    deliver_filter(serial="BB-2000")
    deliver_filter(serial="AA-1000")

    first_page = oem_client.get("/api/filters", {"page_size": 1}).json()

    assert first_page["results"][0]["serial"] == "AA-1000"
    assert list_serials(oem_client, cursor=first_page["next"]) == ["BB-2000"]


@pytest.mark.parametrize(
    ("search", "expected"), [("aa 10", ["AA-1000"]), ("ka51-af", ["BB-2000"]), ("%", [])]
)
def test_search_matches_a_serial_or_a_vehicle(search, expected, deliver_filter, oem_client):
    deliver_filter(serial="AA-1000")
    deliver_filter(serial="BB-2000", vehicle_registration="KA 51 AF 7710")

    assert list_serials(oem_client, search=search) == expected


def test_due_soon_reaches_30_days_ahead_and_starts_with_the_overdue(deliver_twice, oem_client):
    deliver_twice("IN-30-DAYS", "2026-08-03", "2026-11-11")
    deliver_twice("IN-31-DAYS", "2026-08-04", "2026-11-12")
    deliver_twice("OVERDUE", "2026-01-01", "2026-06-01")

    assert list_serials(oem_client, is_due_soon="true") == ["OVERDUE", "IN-30-DAYS"]


def test_due_soon_omits_a_filter_that_has_been_sent_in(deliver_twice, submit_job, oem_client):
    deliver_twice("AB-1001", "2026-01-01", "2026-06-01")
    submit_job("2027-01-10")

    assert list_serials(oem_client, is_due_soon="true") == []


def test_due_soon_ignores_another_organisations_open_job(
    deliver_twice, submit_job, oem_client, other_oem_user
):
    deliver_twice("AB-1001", "2026-01-01", "2026-06-01")
    submit_job("2027-01-10", oem_user=other_oem_user)

    assert list_serials(oem_client, is_due_soon="true") == ["AB-1001"]


def test_each_role_counts_the_cleanings_in_its_scope(
    deliver_filter, other_oem_user, other_technician, oem_client, technician_client, admin_client
):
    deliver_filter("2026-01-01")
    deliver_filter("2026-02-01", staff_user=other_technician)
    deliver_filter("2026-03-01", staff_user=other_technician, oem_user=other_oem_user)

    assert [
        [row["cleaning_count"] for row in list_filters(client)]
        for client in (oem_client, technician_client, admin_client)
    ] == [[2], [1], [2, 1]]


def test_second_round_after_a_dispute_replaces_the_verdict(deliver_filter, oem_client):
    job = deliver_filter()
    job.dispute_delivery()
    job.deliver_results({"AB-1001": build_values(10, 9, "melted")})

    [row] = list_filters(oem_client)

    assert (row["cleaning_count"], row["qc_pass"]) == (1, False)


def test_list_takes_one_query_after_authentication(
    deliver_filter, oem_client, django_assert_num_queries
):
    deliver_filter()

    with django_assert_num_queries(2):
        list_filters(oem_client)


@pytest.mark.django_db(transaction=True)
def test_concurrent_deliveries_of_one_serial_are_all_counted(oem_user, technician):
    jobs = [
        create_job(JobStatus.DELIVERY, oem_user=oem_user, staff_user=technician) for _ in range(3)
    ]

    run_concurrently(
        [
            partial(transition_job, job_id=job.id, actor=technician, action=JobAction.ADVANCE)
            for job in jobs
        ]
    )

    assert {summary.cleaning_count for summary in FilterSummary.objects.all()} == {3}


@pytest.fixture
def deliver_on_one_vehicle(deliver_filter):
    """AB-1001 is cleaned once. Another filter's job shows that the vehicle does 400 km a day."""

    def deliver_jobs(odometer_km=90_000, **fields):
        deliver_filter("2026-07-01", odometer_km=50_000)
        deliver_filter("2026-10-09", serial="ZZ-9999", odometer_km=odometer_km, **fields)

    return deliver_jobs


def get_due_date(client):
    return list_filters(client)[0]["next_cleaning"]["due_date"]


def test_later_reading_of_the_vehicle_puts_a_filter_in_due_soon(deliver_on_one_vehicle, oem_client):
    set_interval(oem_client, interval_km=80_000)
    deliver_on_one_vehicle()

    [row] = list_filters(oem_client, is_due_soon="true")

    assert (row["serial"], row["next_cleaning"]["due_date"]) == ("AB-1001", "2027-01-17")


def test_new_organisation_interval_moves_the_due_date(deliver_on_one_vehicle, oem_client):
    deliver_on_one_vehicle()

    set_interval(oem_client, interval_km=20_000)

    assert get_due_date(oem_client) == "2026-08-20"


def test_cleared_organisation_interval_empties_due_soon(deliver_on_one_vehicle, oem_client):
    set_interval(oem_client, interval_km=20_000)
    deliver_on_one_vehicle()

    set_interval(oem_client, interval_km=None)

    assert list_serials(oem_client, is_due_soon="true") == []


def test_later_reading_that_fell_gives_no_due_date(deliver_on_one_vehicle, oem_client):
    set_interval(oem_client, interval_km=80_000)
    deliver_on_one_vehicle(odometer_km=9000)

    assert get_due_date(oem_client) is None


def test_staff_get_no_due_date_from_another_centres_reading(
    deliver_on_one_vehicle, oem_client, technician_client, other_technician
):
    set_interval(oem_client, interval_km=80_000)
    deliver_on_one_vehicle(staff_user=other_technician)

    assert get_due_date(technician_client) is None
