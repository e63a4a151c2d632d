from datetime import timedelta

import pytest
from django.utils import timezone

from sootline.analytics.services import centre_performance
from sootline.analytics.services.stored_figures import store_stale_figures
from sootline.jobs.models import CentrePerformance
from sootline.jobs.tests.api import advance_job, get_detail, patch_filter, post_action, post_report
from sootline.jobs.tests.factories import complete_qc, get_future_date, update_job

pytestmark = pytest.mark.usefixtures("start_clock_at_noon")


@pytest.fixture
def deliver_jobs(create_job, technician_client):
    def deliver_with_turnarounds(*turnaround_days):
        for days in turnaround_days:
            accepted_at = timezone.now() - timedelta(days=days)
            job = update_job(create_job("Delivery"), accepted_at=accepted_at)
            advance_job(technician_client, job, "Delivered")
        store_stale_figures()

    return deliver_with_turnarounds


def test_four_delivered_jobs_give_no_figures(deliver_jobs):
    deliver_jobs(1, 1, 1, 1)

    assert not CentrePerformance.objects.exists()


def test_usual_turnaround_is_the_median_rounded_up(deliver_jobs):
    deliver_jobs(1.5, 2.5, 3.2, 4.5, 60)

    assert CentrePerformance.objects.get().usual_turnaround_days == 4


def test_only_the_latest_jobs_count(deliver_jobs, monkeypatch):
    monkeypatch.setattr(centre_performance, "MAX_JOB_COUNT", 5)

    deliver_jobs(9.5, 9.5, 9.5, 9.5, 1.5, 1.5, 1.5)

    assert CentrePerformance.objects.get().usual_turnaround_days == 2


def test_pass_rate_counts_filters(deliver_jobs, ready_job, job_filter, technician_client):
    patch_filter(technician_client, job_filter, qc_pass=False, failure_reason="cracked")
    post_report(technician_client, ready_job)
    advance_job(technician_client, ready_job, "Delivery", "Delivered")

    deliver_jobs(1, 1, 1, 1)

    assert CentrePerformance.objects.get().pass_rate_percent == 90


def test_pass_rate_takes_the_latest_round(
    deliver_jobs, qc_job, job_filter, technician, technician_client
):
    patch_filter(technician_client, job_filter, qc_pass=False, failure_reason="still_restricted")
    post_action(technician_client, qc_job, "rework", reason="Again")
    complete_qc(qc_job, technician)
    advance_job(technician_client, qc_job, "QualityCheck", "Delivery", "Delivered")

    deliver_jobs(1, 1, 1, 1)

    assert CentrePerformance.objects.get().pass_rate_percent == 100


def test_promised_date_is_suggested_from_the_usual_turnaround(
    create_job, centre, technician_client
):
    CentrePerformance.objects.create(centre=centre, usual_turnaround_days=4, pass_rate_percent=95)

    detail = get_detail(technician_client, create_job("CentreSelected"))

    assert detail["suggested_promised_date"] == get_future_date(4)


def test_no_date_is_suggested_without_figures(create_job, technician_client):
    detail = get_detail(technician_client, create_job("CentreSelected"))

    assert detail["suggested_promised_date"] is None
