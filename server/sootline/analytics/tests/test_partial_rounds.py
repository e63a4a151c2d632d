"""A rework can end a round that has only its before values."""

from decimal import Decimal

import pytest

from sootline.analytics.tests.scenarios import build_values
from sootline.analytics.tests.test_export import read_csv

BEFORE_VALUES = {"back_pressure_before_kpa": Decimal(20), "weight_before_kg": Decimal(15)}


@pytest.fixture
def reworked_job(submit_job):
    job = submit_job("2026-06-01")
    job.start_quality_check()
    job.record_values({"AB-1001": BEFORE_VALUES})
    job.rework_filters()
    return job


def test_reduction_starts_from_the_partial_rounds_before_value(reworked_job, admin_client):
    reworked_job.deliver_results({"AB-1001": build_values(10, 5)})

    totals = admin_client.get("/api/analytics").json()["totals"]

    assert totals["back_pressure_reduction_percent"] == 75


def test_export_has_no_result_until_a_round_is_complete(reworked_job, admin_client):
    assert read_csv(admin_client)[0]["Result"] == ""
