from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.api import list_job_ids
from sootline.jobs.tests.factories import update_job


def test_centre_id_selects_the_jobs_of_that_centre(
    create_job, admin_client, centre, other_technician
):
    job = create_job("Accepted")
    create_job("Accepted", staff_user=other_technician)

    assert list_job_ids(admin_client, centre_id=centre.id) == [str(job.id)]


def test_centre_id_does_not_widen_the_scope(create_job, other_technician_client, centre):
    create_job("Accepted")

    assert list_job_ids(other_technician_client, centre_id=centre.id) == []


@pytest.mark.parametrize(
    ("created_at", "expected_count"),
    [
        (datetime(2025, 12, 31, 18, 29, 59, tzinfo=UTC), 0),
        (datetime(2025, 12, 31, 18, 30, tzinfo=UTC), 1),
        (datetime(2026, 1, 1, 18, 29, 59, tzinfo=UTC), 1),
        (datetime(2026, 1, 1, 18, 30, tzinfo=UTC), 0),
    ],
)
def test_date_range_covers_whole_days_in_india(
    created_at, expected_count, create_job, admin_client
):
    update_job(create_job(), created_at=created_at)

    job_ids = list_job_ids(admin_client, date_from="2026-01-01", date_to="2026-01-01")

    assert len(job_ids) == expected_count


def test_widest_date_range_selects_every_job(create_job, admin_client):
    job = create_job()

    assert list_job_ids(admin_client, date_from="0001-01-01", date_to="9999-12-31") == [str(job.id)]


def test_reversed_date_range_is_refused(admin_client):
    response = admin_client.get("/api/jobs?date_from=2026-01-02&date_to=2026-01-01")

    assert_error(response, 400, "invalid_date_range", "date_to")


@pytest.mark.parametrize(
    ("status", "stage_hours", "expected_count"),
    [("Accepted", 47, 0), ("Accepted", 49, 1), ("Closed", 49, 0)],
)
def test_min_stage_hours_selects_open_jobs_that_waited_that_long(
    status, stage_hours, expected_count, create_job, admin_client
):
    update_job(create_job(status), status_changed_at=timezone.now() - timedelta(hours=stage_hours))

    assert len(list_job_ids(admin_client, min_stage_hours=48)) == expected_count


def test_organisation_id_selects_that_organisations_jobs(create_job, other_oem_user, admin_client):
    job = create_job()
    create_job(oem_user=other_oem_user)

    assert list_job_ids(admin_client, organisation_id=job.organisation_id) == [str(job.id)]


def test_organisation_id_does_not_widen_the_scope(create_job, other_oem_client):
    assert list_job_ids(other_oem_client, organisation_id=create_job().organisation_id) == []
