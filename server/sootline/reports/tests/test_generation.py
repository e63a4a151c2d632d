from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from django.db import connection

from sootline.analytics.tests.scenarios import build_values
from sootline.core.tests.assertions import assert_error, get_errors
from sootline.jobs.services.quality_check import update_qc_values
from sootline.jobs.tests.api import post_action
from sootline.reports import services
from sootline.reports.tests.api import post_generation

# Long enough for a write that is not blocked to commit.
BLOCKED_WRITE_TIMEOUT_SECONDS = 0.5


def test_generated_report_allows_delivery(create_checked_job, technician_client):
    job = create_checked_job()
    post_generation(technician_client, job)

    response = post_action(technician_client, job.job, "advance", to_status="Delivery")

    assert response.status_code == 200


def test_generated_report_names_its_source(create_checked_job, technician_client):
    response = post_generation(technician_client, create_checked_job())

    assert response.json()["source"] == "generated"


def test_incomplete_filter_is_named(create_checked_job, technician_client):
    job = create_checked_job()
    job.rework_filters()

    response = post_generation(technician_client, job)

    assert response.status_code == 422
    assert get_errors(response) == [
        ("filters.AB-1001", "missing_qc_values"),
        ("filters.AB-1001", "missing_after_image"),
    ]


def test_generation_is_refused_after_delivery(create_checked_job, technician_client):
    job = create_checked_job()
    job.deliver_results({})

    assert_error(post_generation(technician_client, job), 409, "qc_locked")


@pytest.mark.django_db(transaction=True)
def test_qc_change_during_rendering_outdates_the_report(
    create_checked_job, technician, monkeypatch
):
    job_filter = create_checked_job().job.filters.get()

    def change_values():
        update_qc_values(
            job_id=job_filter.job_id,
            filter_id=job_filter.id,
            values=build_values(20, 6),
            actor=technician,
        )
        connection.close()

    with ThreadPoolExecutor(1) as executor:

        def render_during_change(certificate):
            wait([executor.submit(change_values)], BLOCKED_WRITE_TIMEOUT_SECONDS)
            return b"%PDF-"

        monkeypatch.setattr(services, "render_certificate", render_during_change)
        report = services.generate_report(job_id=job_filter.job_id, actor=technician)

    report.refresh_from_db()
    assert report.is_outdated
