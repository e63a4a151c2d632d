import pytest

from sootline.centres.tests.factories import CentreFactory
from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import JobStatus
from sootline.jobs.tests.factories import create_job


def post_intake(client, centre, **body):
    return client.post(f"/api/centres/{centre.id}/intake", body)


def count_selectable_centres(oem_client):
    return len(oem_client.get("/api/centres").json()["results"])


@pytest.mark.parametrize(("is_accepting_jobs", "expected_count"), [(False, 0), (True, 1)])
def test_manager_pauses_and_resumes_intake(
    centre_manager_client, oem_client, centre, is_accepting_jobs, expected_count
):
    post_intake(centre_manager_client, centre, is_accepting_jobs=not is_accepting_jobs)

    post_intake(centre_manager_client, centre, is_accepting_jobs=is_accepting_jobs)

    assert count_selectable_centres(oem_client) == expected_count


def test_manager_cannot_pause_another_centre(centre_manager_client, other_centre):
    response = post_intake(centre_manager_client, other_centre, is_accepting_jobs=False)

    assert_error(response, 404, "not_found")


def test_intake_route_changes_no_other_field(centre_manager_client, centre):
    response = post_intake(centre_manager_client, centre, is_accepting_jobs=True, is_active=False)

    assert response.json()["is_active"] is True


def test_manager_sees_the_open_job_count_of_their_own_centre_only(
    centre_manager_client, centre, other_centre
):
    rows = centre_manager_client.get("/api/centres").json()["results"]

    assert {row["name"]: row["open_job_count"] for row in rows} == {
        centre.name: 0,
        other_centre.name: None,
    }


def test_preview_splits_the_centres_open_jobs(admin_client, centre, technician, other_technician):
    for status in (
        JobStatus.CENTRE_SELECTED,
        JobStatus.ACCEPTED,
        JobStatus.DELIVERED,
        JobStatus.CLOSED,
    ):
        create_job(status, staff_user=technician)
    create_job(JobStatus.CENTRE_SELECTED, staff_user=other_technician)

    preview = admin_client.get(f"/api/centres/{centre.id}/deactivation-preview").json()

    assert preview == {"returned_job_count": 1, "continuing_job_count": 2, "active_staff_count": 1}


def test_reactivated_centre_can_be_chosen(admin_client, oem_client):
    centre = CentreFactory(is_active=False)

    admin_client.patch(f"/api/centres/{centre.id}", {"is_active": True})

    assert count_selectable_centres(oem_client) == 1
