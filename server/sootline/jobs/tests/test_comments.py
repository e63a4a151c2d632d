from uuid import uuid4

import pytest

from sootline.core.tests.assertions import assert_error
from sootline.jobs.services.erasure import erase_personal_details
from sootline.jobs.tests.api import get_detail, post_action, post_comment, upload_image
from sootline.notifications.models import Notification


@pytest.fixture
def job(create_job):
    return create_job("CentreSelected")


def list_comments(client, job):
    return client.get(f"/api/jobs/{job.id}/comments").json()["results"]


def list_notifications():
    return Notification.objects.filter(kind="job_commented")


def get_recipients(comment_text):
    return {
        row.recipient for row in list_notifications().filter(parameters__comment_text=comment_text)
    }


def test_all_three_roles_share_one_list_newest_first(
    job, oem_client, technician_client, admin_client
):
    for client in (oem_client, technician_client, admin_client):
        post_comment(client, job)

    roles = [row["author_role"] for row in list_comments(oem_client, job)]

    assert roles == ["admin", "technician", "oem"]


def test_comment_can_have_only_photos(job, oem_client, technician_client):
    image_ids = [upload_image(oem_client, job, "comment") for _ in range(2)]

    post_comment(oem_client, job, text="", image_ids=image_ids)

    [comment] = list_comments(technician_client, job)
    assert [image["id"] for image in comment["images"]] == image_ids


def test_photos_are_not_among_the_images_of_the_job(job, oem_client):
    post_comment(oem_client, job, image_ids=[upload_image(oem_client, job, "comment")])

    assert [image["kind"] for image in get_detail(oem_client, job)["images"]] == ["intake"]


@pytest.mark.parametrize(("text", "code"), [(" \n", "blank"), ("x" * 2001, "max_length")])
def test_invalid_text_is_refused(text, code, job, oem_client):
    assert_error(post_comment(oem_client, job, text=text), 400, code, "text")


def test_missing_photo_stores_no_comment(job, oem_client):
    response = post_comment(oem_client, job, image_ids=[uuid4()])

    assert_error(response, 400, "missing_image", "image_ids.0")
    assert list_comments(oem_client, job) == []


def test_repetition_doubles_nothing(job, oem_client):
    body = {"id": uuid4(), "image_ids": [upload_image(oem_client, job, "comment")]}

    statuses = [post_comment(oem_client, job, **body).status_code for _ in range(2)]

    assert statuses == [201, 200]
    assert (get_detail(oem_client, job)["comment_count"], list_notifications().count()) == (1, 1)


def test_same_id_with_other_text_gets_409(job, oem_client):
    comment_id = post_comment(oem_client, job).json()["id"]

    assert_error(post_comment(oem_client, job, id=comment_id, text="Other"), 409, "id_conflict")


def test_id_of_another_user_gets_404(job, oem_client, technician_client):
    comment_id = post_comment(oem_client, job).json()["id"]

    assert_error(post_comment(technician_client, job, id=comment_id), 404, "not_found")


def test_both_sides_are_notified_of_an_admins_comment(job, admin_client, oem_user, technician):
    post_comment(admin_client, job, text="Any news?")

    assert get_recipients("Any news?") == {oem_user, technician}


def test_earlier_author_is_notified_of_a_reply(
    job, admin_client, oem_client, admin_user, technician
):
    post_comment(admin_client, job)

    post_comment(oem_client, job, text="Reply")

    assert get_recipients("Reply") == {admin_user, technician}


def test_author_at_a_former_centre_is_not_notified(
    job, technician_client, oem_client, other_technician
):
    post_comment(technician_client, job)
    post_action(
        technician_client, job, "transfer", centre_id=other_technician.centre_id, reason="x"
    )

    post_comment(oem_client, job, text="Reply")

    assert get_recipients("Reply") == {other_technician}


def test_comment_publishes_a_live_event(job, oem_client, monkeypatch):
    published_jobs = []
    monkeypatch.setattr(
        "sootline.notifications.services.publish_job_change",
        lambda *, job, **arguments: published_jobs.append(job),
    )

    post_comment(oem_client, job)

    assert published_jobs == [job]


def test_erasure_removes_the_authors_name_from_notifications(job, oem_client, oem_user):
    post_comment(oem_client, job)

    erase_personal_details(user=oem_user, anonymous_name="Deleted user")

    assert list_notifications().get().parameters["author_name"] == "Deleted user"


@pytest.mark.parametrize("comment_count", [1, 5])
@pytest.mark.parametrize(("image_count", "query_count"), [(0, 3), (2, 4)])
def test_list_takes_a_fixed_number_of_queries(
    comment_count, image_count, query_count, job, oem_client, django_assert_num_queries
):
    for _ in range(comment_count):
        image_ids = [upload_image(oem_client, job, "comment") for _ in range(image_count)]
        post_comment(oem_client, job, image_ids=image_ids)

    with django_assert_num_queries(query_count):
        list_comments(oem_client, job)


class TestLongComments:
    @pytest.fixture
    def comment_ids(self, job, oem_client):
        """Newest first. Each text has 6 kB in UTF-8."""
        return [post_comment(oem_client, job, text="क" * 2000).json()["id"] for _ in range(8)][::-1]

    def test_page_is_at_most_20_kb(self, job, comment_ids, oem_client):
        assert len(oem_client.get(f"/api/jobs/{job.id}/comments").content) <= 20_000

    def test_pages_hold_every_comment_once(self, job, comment_ids, oem_client):
        listed_ids, cursor = [], ""
        while cursor is not None:
            query = {"cursor": cursor} if cursor else {}
            page = oem_client.get(f"/api/jobs/{job.id}/comments", query).json()
            listed_ids += [comment["id"] for comment in page["results"]]
            cursor = page["next"]

        assert listed_ids == comment_ids
