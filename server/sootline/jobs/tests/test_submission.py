from datetime import UTC, datetime
from uuid import uuid4

from sootline.accounts.models import Organisation
from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import Job
from sootline.jobs.tests.api import get_detail
from sootline.jobs.tests.factories import build_submission, list_filters


def test_submission_creates_a_submitted_job(oem_client, submission):
    response = oem_client.post("/api/jobs", submission)

    assert response.status_code == 201
    assert (response.json()["id"], response.json()["status"]) == (
        str(submission["id"]),
        "Submitted",
    )


def test_images_keep_the_order_of_image_ids(oem_client, oem_user):
    submission = build_submission(oem_user, image_count=3)
    submission["image_ids"].reverse()

    images = oem_client.post("/api/jobs", submission).json()["images"]

    assert [image["id"] for image in images] == list(map(str, submission["image_ids"]))


def test_ticket_sequence_restarts_at_new_year_in_india(create_job, time_machine):
    time_machine.move_to(datetime(2026, 12, 31, 18, 29, tzinfo=UTC))
    jobs = [create_job(), create_job()]
    time_machine.move_to(datetime(2026, 12, 31, 18, 31, tzinfo=UTC))
    jobs.append(create_job())

    ticket_numbers = [job.ticket_number for job in jobs]

    assert ticket_numbers == ["DPF-2026-000001", "DPF-2026-000002", "DPF-2027-000001"]


def test_repeated_submission_returns_the_first_job(oem_client, submission):
    first_response = oem_client.post("/api/jobs", submission)

    response = oem_client.post("/api/jobs", submission)

    assert response.status_code == 200
    assert response.json()["ticket_number"] == first_response.json()["ticket_number"]
    assert Job.objects.count() == 1


def test_repeat_succeeds_after_the_organisation_returns_to_pending(oem_client, submission):
    oem_client.post("/api/jobs", submission)
    Organisation.objects.update(status="Pending")

    assert oem_client.post("/api/jobs", submission).status_code == 200


def test_same_id_with_other_content_returns_409(oem_client, submission):
    oem_client.post("/api/jobs", submission)

    response = oem_client.post("/api/jobs", submission | {"make": "Tata"})

    assert_error(response, 409, "id_conflict")


def test_another_users_job_id_returns_404(oem_client, other_oem_client, submission):
    oem_client.post("/api/jobs", submission)

    assert_error(other_oem_client.post("/api/jobs", submission), 404, "not_found")


def test_filter_id_of_another_job_returns_409(oem_client, submission, create_job):
    submission["filters"][0]["id"] = list_filters(create_job())[0].id

    assert_error(oem_client.post("/api/jobs", submission), 409, "id_conflict")


def test_unapproved_organisation_cannot_submit(oem_client, submission):
    Organisation.objects.update(status="Pending")

    assert_error(oem_client.post("/api/jobs", submission), 403, "organisation_not_approved")


def test_missing_image_is_named(oem_client, submission):
    submission["image_ids"].append(uuid4())

    assert_error(oem_client.post("/api/jobs", submission), 400, "missing_image", "image_ids.1")


def test_job_keeps_the_organisation_details_of_its_submission(create_job, organisation, oem_client):
    job = create_job()

    Organisation.objects.update(name="Renamed Ltd", address="New address")

    snapshot = get_detail(oem_client, job)["organisation"]
    assert (snapshot["name"], snapshot["address"]) == (organisation.name, organisation.address)
