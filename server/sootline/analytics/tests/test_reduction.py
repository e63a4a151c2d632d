"""On every route, a reduction runs from a filter's first before value to its last after value."""

from decimal import Decimal

import pytest

from sootline.analytics.tests.api import list_records, read_csv
from sootline.analytics.tests.scenarios import NOT_CLEANED, build_values
from sootline.jobs.tests.api import get_detail

FIRST_ROUND = build_values(20, 12, weight_before_kg=Decimal(15))
BEFORE_VALUES = {"back_pressure_before_kpa": Decimal(20), "weight_before_kg": Decimal(15)}


def read_job_detail(client, job):
    [row] = get_detail(client, job)["filters"]
    before_kpa = float(row["initial_back_pressure_kpa"])
    return before_kpa, row["back_pressure_reduction_percent"], row["mass_removed_grams"]


def read_filter_history(client, job):
    [row] = list_records(client)[0]["cleanings"]
    before_kpa = row["back_pressure_before_kpa"]
    return before_kpa, row["back_pressure_reduction_percent"], row["mass_removed_grams"]


def read_export(client, job):
    [row] = read_csv(client)
    headings = ("Back-pressure before (kPa)", "Reduction (%)", "Mass removed (g)")
    return tuple(float(row[heading]) for heading in headings)


@pytest.fixture
def rework_job(submit_job):
    """Return a job in QualityCheck whose first round ended in a rework with `values`."""

    def rework_with_values(values):
        job = submit_job("2026-06-01")
        job.start_quality_check()
        job.record_values({"AB-1001": values})
        job.rework_filters()
        return job

    return rework_with_values


@pytest.mark.parametrize("client_name", ["oem_client", "centre_manager_client"])
@pytest.mark.parametrize("read_reduction", [read_job_detail, read_filter_history, read_export])
def test_reduction_spans_a_rework(read_reduction, client_name, rework_job, request):
    job = rework_job(FIRST_ROUND)
    job.deliver_results({"AB-1001": build_values(12, 3)})

    assert read_reduction(request.getfixturevalue(client_name), job.job) == (20, 85, 450)


@pytest.mark.parametrize("read_reduction", [read_job_detail, read_filter_history, read_export])
def test_oem_keeps_the_delivered_reduction_during_a_dispute(
    read_reduction, deliver_filter, oem_client
):
    job = deliver_filter(values=FIRST_ROUND)
    job.dispute_delivery()
    job.record_values({"AB-1001": build_values(12, 3)})
    job.rework_filters()

    assert read_reduction(oem_client, job.job) == (20, 40, 450)


def test_oem_sees_no_initial_values_before_delivery(rework_job, oem_client):
    [row] = get_detail(oem_client, rework_job(FIRST_ROUND).job)["filters"]

    assert (row["initial_back_pressure_kpa"], row["initial_weight_kg"]) == (None, None)


def test_filter_that_was_not_cleaned_in_its_last_round_has_no_reduction(rework_job, oem_client):
    job = rework_job(FIRST_ROUND)
    job.deliver_results({"AB-1001": NOT_CLEANED})

    assert read_job_detail(oem_client, job.job) == (20, None, None)


def test_next_round_supplies_a_missing_before_value(rework_job, oem_client):
    job = rework_job({"back_pressure_before_kpa": Decimal(20)})
    job.deliver_results({"AB-1001": build_values(10, 5)})

    assert read_job_detail(oem_client, job.job) == (20, 75, 270)


def test_analytics_starts_from_a_partial_rounds_before_value(rework_job, admin_client):
    rework_job(BEFORE_VALUES).deliver_results({"AB-1001": build_values(10, 5)})

    totals = admin_client.get("/api/analytics").json()["totals"]

    assert totals["back_pressure_reduction_percent"] == 75


def test_export_has_no_result_until_a_round_is_complete(rework_job, admin_client):
    rework_job(BEFORE_VALUES)

    assert read_csv(admin_client)[0]["Result"] == ""
