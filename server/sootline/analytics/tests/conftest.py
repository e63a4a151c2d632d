from functools import partial

import pytest
import time_machine

from sootline.analytics.tests.scenarios import NOT_CLEANED, NOW, TimedJob, build_values
from sootline.jobs.models import JobAction

SERIALS = ["AB-1001", "AB-1002"]
TATA = {"make": "Tata", "model": "Signa 4825"}


@pytest.fixture(autouse=True)
def set_current_time():
    with time_machine.travel(NOW):
        yield


@pytest.fixture
def submit_job(oem_user, admin_user, technician):
    return partial(
        TimedJob,
        oem_user=oem_user,
        admin_user=admin_user,
        staff_user=technician,
        serials=["AB-1001"],
    )


@pytest.fixture
def deliver_filter(submit_job):
    """Deliver a job with one filter, five days after `submitted_at`."""

    def deliver_job(submitted_at="2026-06-01", *, serial="AB-1001", values=None, **fields):
        job = submit_job(submitted_at, serials=[serial], **fields)
        job.start_quality_check()
        job.deliver_results({serial: values or build_values()})
        return job

    return deliver_job


@pytest.fixture
def history(submit_job, oem_user, other_technician):
    """Work out expected values from this table, and never with the code under test.

    job          submitted    delivered  centre  model   turnaround  filters (kPa, reduction)
    plain        5 Oct        10 Oct     first   Tata    4 days      20>5 75%; 10>4 60%
    transferred  28 Nov       4 Dec      first   Tata    4 days      16>4 75%
    reworked     10 Dec       16 Dec     second  Eicher  5.5 days    20>12, 12>2 90%; 10>7, 7>5 50%
    disputed     15 Dec       20 Dec     second  Tata    4 days      20>8 passed, 10>9 failed 55%
    not cleaned  1 Jan 00:30  6 Jan      first   Eicher  4 days      cracked; 10>2 80%
    open         15 Jan
    """
    plain = submit_job("2026-10-05 10:00", serials=SERIALS, **TATA)
    plain.start_quality_check()
    plain.deliver_results({"AB-1001": build_values(20, 5), "AB-1002": build_values(10, 4)})
    plain.apply_action(JobAction.CLOSE, 48, oem_user)

    transferred = submit_job("2026-11-28 10:00", make="TATA", model="signa-4825")
    transferred.start_quality_check(transferring_user=other_technician)
    transferred.deliver_results({"AB-1001": build_values(16, 4)})

    reworked = submit_job("2026-12-10 10:00", serials=SERIALS, staff_user=other_technician)
    reworked.start_quality_check()
    reworked.record_values(
        {"AB-1001": build_values(20, 12), "AB-1002": build_values(10, 7, "oil_or_coolant")}
    )
    reworked.rework_filters()
    reworked.deliver_results({"AB-1001": build_values(12, 2), "AB-1002": build_values(7, 5)})

    disputed = submit_job("2026-12-15 10:00", staff_user=other_technician, **TATA)
    disputed.start_quality_check()
    disputed.deliver_results({"AB-1001": build_values(20, 8)})
    disputed.dispute_delivery()
    disputed.deliver_results({"AB-1001": build_values(10, 9, "still_restricted")})

    not_cleaned = submit_job("2027-01-01 00:30", serials=SERIALS)
    not_cleaned.start_quality_check()
    not_cleaned.deliver_results({"AB-1001": NOT_CLEANED, "AB-1002": build_values(10, 2)})

    submit_job("2027-01-15 10:00")
