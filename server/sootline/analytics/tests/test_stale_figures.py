from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from sootline.analytics.models import JobFigures, StaleJob
from sootline.analytics.services.centre_performance import MIN_JOB_COUNT
from sootline.analytics.services.stored_figures import store_derived_figures
from sootline.analytics.tasks import refresh_stale_figures
from sootline.core.tests.concurrency import run_before_commit
from sootline.jobs.models import CentrePerformance, JobStatus
from sootline.jobs.tests.factories import create_job

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def deliver_job(oem_user, technician):
    return lambda: create_job(JobStatus.DELIVERED, oem_user=oem_user, staff_user=technician)


@pytest.fixture
def stop_broker(monkeypatch):
    monkeypatch.setattr(refresh_stale_figures, "delay", Mock(side_effect=OperationalError))


def test_delivery_stores_the_figures_after_its_commit(deliver_job):
    job = deliver_job()

    assert JobFigures.objects.get().job == job
    assert not StaleJob.objects.exists()


def test_periodic_run_stores_what_a_broker_outage_left(deliver_job, stop_broker):
    job = deliver_job()
    assert not JobFigures.objects.exists()

    refresh_stale_figures()

    assert JobFigures.objects.get().job == job


def test_history_is_not_found_until_the_first_summary_exists(deliver_job, stop_broker, oem_client):
    serial = deliver_job().filters.earliest("position").serial

    assert oem_client.get(f"/api/filters/{serial}").status_code == 404


def test_centre_performance_counts_the_jobs_of_two_simultaneous_workers(technician, stop_broker):
    *earlier_jobs, first_job, second_job = [
        create_job(JobStatus.DELIVERED, staff_user=technician) for _ in range(MIN_JOB_COUNT)
    ]
    for job in earlier_jobs:
        store_derived_figures(job)

    run_before_commit(
        lambda: store_derived_figures(first_job), lambda: store_derived_figures(second_job)
    )

    assert CentrePerformance.objects.exists()
