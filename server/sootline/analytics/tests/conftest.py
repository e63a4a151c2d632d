from functools import partial

import pytest
import time_machine

from sootline.analytics.tests.scenarios import NOW, TimedJob, build_values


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
