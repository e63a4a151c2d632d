from datetime import timedelta
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage

from sootline.accounts.models import Organisation
from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import JobImage
from sootline.jobs.tasks import delete_expired_images
from sootline.jobs.tests.api import get_detail, post_action, post_after_image, post_image
from sootline.jobs.tests.factories import add_after_image, list_filters
from sootline.jobs.tests.files import encode_image


def delete_image(client, image):
    return client.delete(f"/api/jobs/{image.job_id}/images/{image.id}")


class TestIntakeUpload:
    @pytest.fixture
    def held_image(self, submission):
        return JobImage.objects.get()

    def test_repeat_returns_the_first_image(self, oem_client, held_image):
        response = post_image(oem_client, held_image.held_for_job_id, id=held_image.id)

        assert (response.status_code, response.json()["storage_key"]) == (200, held_image.file.name)

    def test_repeat_after_submission_succeeds(self, oem_client, create_job):
        job = create_job()

        assert post_image(oem_client, job.id, id=job.cover_image_id).status_code == 200

    def test_same_id_with_other_content_returns_409(self, oem_client, held_image):
        content = encode_image(image_format="PNG")

        response = post_image(oem_client, held_image.held_for_job_id, content, id=held_image.id)

        assert_error(response, 409, "id_conflict")

    def test_another_users_image_id_returns_404(self, other_oem_client, held_image):
        response = post_image(other_oem_client, held_image.held_for_job_id, id=held_image.id)

        assert_error(response, 404, "not_found")

    def test_approved_job_takes_no_more(self, oem_client, create_job):
        assert_error(post_image(oem_client, create_job("Approved").id), 409, "job_locked")

    def test_another_organisations_job_returns_404(self, other_oem_client, create_job):
        assert_error(post_image(other_oem_client, create_job().id), 404, "not_found")

    def test_unapproved_organisation_is_refused(self, oem_client):
        Organisation.objects.update(status="Pending")

        assert_error(post_image(oem_client, uuid4()), 403, "organisation_not_approved")

    def test_user_holds_at_most_200(self, oem_client, held_image):
        fields = JobImage.objects.values().get()
        JobImage.objects.bulk_create(JobImage(**fields | {"id": uuid4()}) for _ in range(198))

        assert post_image(oem_client, uuid4()).status_code == 201
        assert_error(post_image(oem_client, uuid4()), 400, "too_many_images", "file")


class TestAfterImage:
    def test_belongs_to_the_filters_round(self, technician_client, job_filter):
        body = post_after_image(technician_client, job_filter).json()

        assert (body["filter_id"], body["round_number"]) == (str(job_filter.id), 1)

    def test_needs_a_filter(self, technician_client, qc_job):
        response = post_image(technician_client, qc_job.id, kind="after")

        assert_error(response, 400, "invalid", "filter_id")

    def test_round_takes_at_most_10(self, technician, technician_client, job_filter):
        for _ in range(10):
            add_after_image(job_filter, technician)

        response = post_after_image(technician_client, job_filter)

        assert_error(response, 400, "too_many_images", "file")

    def test_cannot_be_added_from_delivery(self, technician_client, create_job):
        job_filter = list_filters(create_job("Delivery"))[0]

        assert_error(post_after_image(technician_client, job_filter), 409, "qc_locked")

    def test_deletion_renews_the_requirements(self, technician_client, ready_job, job_filter):
        delete_image(technician_client, ready_job.images.get(qc_round__filter=job_filter))

        requirements = get_detail(technician_client, ready_job)["missing_requirements"]
        assert [row["code"] for row in requirements] == ["missing_after_image", "outdated_report"]

    def test_cannot_be_deleted_from_delivery(self, technician_client, create_job):
        image = create_job("Delivery").images.filter(kind="after").first()

        assert_error(delete_image(technician_client, image), 409, "qc_locked")

    def test_of_an_earlier_round_cannot_be_deleted(self, technician_client, ready_job):
        post_action(technician_client, ready_job, "rework", reason="Ash")
        image = ready_job.images.filter(kind="after").first()

        assert_error(delete_image(technician_client, image), 409, "qc_locked")


def test_intake_image_cannot_be_deleted(technician_client, qc_job):
    assert_error(delete_image(technician_client, qc_job.cover_image), 409, "qc_locked")


class TestSignedUrl:
    @pytest.fixture
    def url(self, create_job, oem_client):
        return get_detail(oem_client, create_job())["thumbnail_url"]

    @pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (61, 404)])
    def test_lasts_an_hour(self, minutes, expected_status, url, anonymous_client, time_machine):
        time_machine.move_to(timedelta(minutes=minutes))

        assert anonymous_client.get(url).status_code == expected_status

    def test_opens_only_the_file_that_it_names(self, url, anonymous_client):
        response = anonymous_client.get(url.replace("thumbnail", "file"))

        assert_error(response, 404, "not_found")

    def test_serves_a_client_that_accepts_only_images(self, url, anonymous_client):
        assert anonymous_client.get(url, HTTP_ACCEPT="image/*")["Content-Type"] == "image/jpeg"


class TestHeldImageCleanUp:
    def test_keeps_an_image_of_29_days(self, submission, time_machine):
        time_machine.move_to(timedelta(days=29))

        delete_expired_images()

        assert JobImage.objects.count() == 1

    def test_keeps_an_attached_image(self, create_job, time_machine):
        create_job()
        time_machine.move_to(timedelta(days=31))

        delete_expired_images()

        assert JobImage.objects.count() == 1

    @pytest.mark.django_db(transaction=True)
    def test_deletes_an_image_of_31_days_and_its_files(self, submission, time_machine):
        file_names = JobImage.objects.values_list("file", "thumbnail").get()
        time_machine.move_to(timedelta(days=31))

        delete_expired_images()

        assert not JobImage.objects.exists()
        assert not any(map(default_storage.exists, file_names))
