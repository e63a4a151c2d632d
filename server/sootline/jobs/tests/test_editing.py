from uuid import uuid4

import pytest

from sootline.accounts.models import Organisation
from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import JobImage
from sootline.jobs.tests.api import (
    advance_job,
    get_detail,
    list_job_ids,
    post_action,
    put_edit,
    upload_image,
)
from sootline.jobs.tests.factories import build_edit, update_job


@pytest.fixture
def job(create_job):
    return create_job()


def put_off_road(client, job, *, is_vehicle_off_road=True):
    body = {"is_vehicle_off_road": is_vehicle_off_road}
    return client.put(f"/api/jobs/{job.id}/vehicle-off-road", body)


class TestEdit:
    def test_changes_the_content_and_the_version(self, job, oem_client):
        body = put_edit(oem_client, job, odometer_km="1,90,000").json()

        assert (body["odometer_km"], body["version"]) == (190_000, 2)

    def test_replaces_the_filters(self, job, oem_client):
        filters = [{"id": uuid4(), "serial": "CD-2002", "type": "DOC"}]

        body = put_edit(oem_client, job, filters=filters).json()

        assert ([row["serial"] for row in body["filters"]], body["filter_count"]) == (
            ["CD-2002"],
            1,
        )

    def test_can_swap_two_serials(self, job, oem_client):
        first, second = build_edit(job)["filters"]
        first["serial"], second["serial"] = second["serial"], first["serial"]

        body = put_edit(oem_client, job, filters=[first, second]).json()

        assert [row["serial"] for row in body["filters"]] == ["AB-1002", "AB-1001"]

    def test_updates_the_search(self, job, oem_client):
        put_edit(oem_client, job, vehicle_registration="KA 51 AF 7710")

        assert list_job_ids(oem_client, search="ka51") == [str(job.id)]
        assert list_job_ids(oem_client, search="mh14") == []

    def test_keeps_the_named_photos_in_their_new_order(self, job, oem_client):
        image_ids = [upload_image(oem_client, job, "intake"), str(job.cover_image_id)]

        body = put_edit(oem_client, job, image_ids=image_ids).json()

        assert [image["id"] for image in body["images"]] == image_ids

    def test_deletes_a_cover_photo_that_it_omits(self, job, oem_client):
        image_id = upload_image(oem_client, job, "intake")

        put_edit(oem_client, job, image_ids=[image_id])

        assert [str(image.id) for image in JobImage.objects.all()] == [image_id]

    def test_moves_a_photo_to_another_filter(self, job, oem_client):
        first, second = build_edit(job)["filters"]
        photo_fields = {"image_ids": [job.cover_image_id]}
        put_edit(oem_client, job, filters=[first | photo_fields, second])

        body = put_edit(oem_client, job, version=2, filters=[first, second | photo_fields]).json()

        assert body["images"][0]["filter_id"] == str(second["id"])

    def test_refuses_a_photo_of_another_job(self, job, create_job, oem_client):
        response = put_edit(oem_client, job, image_ids=[create_job().cover_image_id])

        assert_error(response, 400, "missing_image", "image_ids.0")

    def test_refuses_a_filter_of_another_job_and_keeps_its_own(self, job, create_job, oem_client):
        response = put_edit(oem_client, job, filters=build_edit(create_job())["filters"])

        assert_error(response, 409, "id_conflict")
        assert job.filters.count() == 2

    def test_stale_version_gets_409(self, job, oem_client):
        put_edit(oem_client, job, version=1, make="Tata")

        assert_error(put_edit(oem_client, job, version=1, make="Volvo"), 409, "version_conflict")

    def test_repetition_succeeds_even_after_approval(self, job, oem_client, admin_client):
        put_edit(oem_client, job, version=1, make="Tata")
        post_action(admin_client, job, "approve")

        assert put_edit(oem_client, job, version=1, make="Tata").json()["version"] == 2

    def test_unchanged_content_keeps_the_version(self, submission, oem_client):
        oem_client.post("/api/jobs", submission)

        assert oem_client.put(f"/api/jobs/{submission['id']}", submission).json()["version"] == 1

    def test_late_repetition_of_the_submission_does_not_undo_it(self, submission, oem_client):
        oem_client.post("/api/jobs", submission)
        oem_client.put(f"/api/jobs/{submission['id']}", submission | {"make": "Tata"})

        assert oem_client.post("/api/jobs", submission).json()["make"] == "Tata"

    def test_is_refused_after_approval(self, create_job, oem_client):
        assert_error(put_edit(oem_client, create_job("Approved"), make="Tata"), 409, "job_locked")

    def test_is_refused_for_an_unapproved_organisation(self, job, oem_client):
        Organisation.objects.update(status="Pending")

        assert_error(put_edit(oem_client, job, make="Tata"), 403, "organisation_not_approved")

    def test_rejected_job_is_resubmitted_with_its_edit(self, create_job, oem_client):
        job = create_job("Rejected")
        put_edit(oem_client, job, make="Tata")

        body = post_action(oem_client, job, "resubmit", from_status="Rejected").json()

        assert (body["status"], body["make"]) == ("Submitted", "Tata")

    @pytest.mark.parametrize("action", ["approve", "reject"])
    def test_decision_on_an_earlier_version_gets_409(self, action, job, oem_client, admin_client):
        put_edit(oem_client, job, make="Tata")

        response = post_action(admin_client, job, action, version=1, reason="Blurred")

        assert_error(response, 409, "version_conflict")


class TestVehicleOffRoad:
    def test_can_be_set_at_submission(self, submission, oem_client):
        response = oem_client.post("/api/jobs", submission | {"is_vehicle_off_road": True})

        assert response.json()["is_vehicle_off_road"] is True

    def test_filter_selects_the_marked_job(self, create_job, oem_client, technician_client):
        job = create_job("Processing")
        create_job("Processing")

        put_off_road(oem_client, job)

        assert list_job_ids(technician_client, is_vehicle_off_road=True) == [str(job.id)]

    def test_does_not_invalidate_an_approval_in_progress(self, job, oem_client, admin_client):
        put_off_road(oem_client, job)

        assert post_action(admin_client, job, "approve", version=1).status_code == 200

    def test_survives_an_edit_that_omits_it(self, job, oem_client):
        put_off_road(oem_client, job)

        assert put_edit(oem_client, job, make="Tata").json()["is_vehicle_off_road"] is True

    def test_is_cleared_by_delivery(self, create_job, technician_client):
        job = update_job(create_job("Delivery"), is_vehicle_off_road=True)

        advance_job(technician_client, job, "Delivered")

        assert get_detail(technician_client, job)["is_vehicle_off_road"] is False

    def test_is_refused_on_a_closed_job(self, create_job, oem_client):
        assert_error(put_off_road(oem_client, create_job("Closed")), 409, "job_locked")
