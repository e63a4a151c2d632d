from uuid import uuid4

from sootline.core.tests.assertions import assert_error
from sootline.jobs.tests.api import get_detail, post_action, post_image, upload_image
from sootline.jobs.tests.factories import build_submission


def list_images(client, job, kind):
    return [image for image in get_detail(client, job)["images"] if image["kind"] == kind]


class TestIntakeImageOfAFilter:
    def test_names_its_filter(self, oem_user, oem_client):
        submission = build_submission(oem_user, image_count=2)
        row = submission["filters"][1]
        row["image_ids"] = submission["image_ids"][1:]

        images = oem_client.post("/api/jobs", submission).json()["images"]

        assert [image["filter_id"] for image in images] == [None, str(row["id"])]

    def test_must_be_an_image_of_the_job(self, submission, oem_client):
        submission["filters"][0]["image_ids"] = [uuid4()]

        response = oem_client.post("/api/jobs", submission)

        assert_error(response, 400, "invalid_filter_image", "filters.0.image_ids")

    def test_cannot_belong_to_two_filters(self, submission, oem_client):
        for row in submission["filters"]:
            row["image_ids"] = submission["image_ids"]

        response = oem_client.post("/api/jobs", submission)

        assert_error(response, 400, "invalid_filter_image", "filters.1.image_ids")


class TestDisputeImage:
    def test_is_shown_to_staff_with_its_event(self, create_job, oem_client, technician_client):
        job = create_job("Delivered")
        image_id = upload_image(oem_client, job, "dispute")

        response = post_action(oem_client, job, "dispute", reason="Dented", image_ids=[image_id])

        [image] = list_images(technician_client, job, "dispute")
        assert (image["id"], image["event_id"]) == (image_id, response.json()["events"][-1]["id"])

    def test_is_hidden_until_the_dispute_is_raised(self, create_job, oem_client, technician_client):
        job = create_job("Delivered")

        upload_image(oem_client, job, "dispute")

        assert list_images(technician_client, job, "dispute") == []

    def test_missing_image_leaves_the_job_delivered(self, create_job, oem_client):
        job = create_job("Delivered")

        response = post_action(oem_client, job, "dispute", reason="Dented", image_ids=[uuid4()])

        assert_error(response, 400, "missing_image", "image_ids.0")
        assert get_detail(oem_client, job)["status"] == "Delivered"

    def test_image_of_another_job_is_refused(self, create_job, oem_client):
        job = create_job("Delivered")
        image_id = upload_image(oem_client, create_job("Delivered"), "dispute")

        response = post_action(oem_client, job, "dispute", reason="Dented", image_ids=[image_id])

        assert_error(response, 400, "missing_image", "image_ids.0")

    def test_repeated_upload_returns_200(self, create_job, oem_client):
        job = create_job("Delivered")
        image_id = upload_image(oem_client, job, "dispute")

        assert post_image(oem_client, job.id, id=image_id, kind="dispute").status_code == 200

    def test_id_of_another_kind_gets_409(self, create_job, oem_client):
        job = create_job("Delivered")
        image_id = upload_image(oem_client, job, "comment")

        response = post_image(oem_client, job.id, id=image_id, kind="dispute")

        assert_error(response, 409, "id_conflict")
