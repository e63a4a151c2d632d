import pytest

from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import JobStatus
from sootline.jobs.tests.api import post_comment
from sootline.notifications.tests.factories import create_account_notification


def list_kinds(client):
    return [row["kind"] for row in client.get("/api/notifications").json()["results"]]


def get_unread_count(client):
    return client.get("/api/notifications/counts").json()["unread"]


def get_unread_comment_counts(client):
    return client.get("/api/notifications/comment-counts").json()["unread_by_job_id"]


@pytest.fixture
def create_commented_job(create_job, technician_client):
    """Create a job of which the OEM has two status notifications and one of a comment."""

    def create_job_with_comment():
        job = create_job(JobStatus.ACCEPTED)
        post_comment(technician_client, job)
        return job

    return create_job_with_comment


@pytest.fixture
def transferred_job(create_job, technician_client, other_centre):
    job = create_job(JobStatus.CENTRE_SELECTED)
    body = {"centre_id": other_centre.id, "reason": "Kiln is full"}
    assert technician_client.post(f"/api/jobs/{job.id}/transfer", body).status_code == 200
    return job


def test_list_has_own_notifications_newest_first(create_job, oem_client):
    create_job(JobStatus.LOGISTICS)

    assert list_kinds(oem_client) == ["job_logistics", "job_accepted", "job_approved"]


def test_row_holds_the_parameters_of_its_text(transferred_job, oem_client, centre, other_centre):
    row = oem_client.get("/api/notifications").json()["results"][0]

    assert row["job_id"] == str(transferred_job.id)
    assert row["parameters"] == {
        "ticket_number": transferred_job.ticket_number,
        "vehicle_registration": "MH 14 HG 0937",
        "organisation_name": transferred_job.organisation_name,
        "centre_name": other_centre.name,
        "former_centre_name": centre.name,
        "reason": "Kiln is full",
        **dict.fromkeys(["failed_serials", "author_name", "comment_text", "promised_date"], ""),
    }


def test_parameters_that_do_not_apply_are_empty(oem_user, oem_client):
    create_account_notification(oem_user)

    row = oem_client.get("/api/notifications").json()["results"][0]

    assert row["parameters"]["ticket_number"] == ""


def test_former_centre_no_longer_lists_a_transferred_job(transferred_job, technician_client):
    assert list_kinds(technician_client) == []


def test_former_centre_no_longer_counts_a_transferred_job(transferred_job, technician_client):
    assert get_unread_count(technician_client) == 0


def test_list_takes_two_queries_for_any_number_of_rows(
    create_job, oem_client, django_assert_num_queries
):
    create_job(JobStatus.CLOSED)

    with django_assert_num_queries(2):
        oem_client.get("/api/notifications")


def test_unread_count_stops_at_100(oem_user, oem_client):
    for _ in range(101):
        create_account_notification(oem_user)

    assert get_unread_count(oem_client) == 100


def test_read_marks_only_the_named_notification(oem_user, oem_client):
    first, second = create_account_notification(oem_user), create_account_notification(oem_user)

    oem_client.post(f"/api/notifications/{first.id}/read")

    assert list(oem_user.notifications.filter(read_at__isnull=True)) == [second]


def test_repeated_read_succeeds(oem_user, oem_client):
    path = f"/api/notifications/{create_account_notification(oem_user).id}/read"
    oem_client.post(path)

    assert oem_client.post(path).status_code == 204


def test_read_all_clears_only_the_actors_count(create_job, oem_client, technician_client):
    create_job(JobStatus.ACCEPTED)

    oem_client.post("/api/notifications/read-all")

    assert (get_unread_count(oem_client), get_unread_count(technician_client)) == (0, 1)


def test_read_job_leaves_other_jobs_unread(create_job, oem_client):
    job = create_job(JobStatus.LOGISTICS)
    create_job(JobStatus.APPROVED)

    oem_client.post("/api/notifications/read-job", {"job_id": job.id})

    assert get_unread_count(oem_client) == 1


def test_read_job_leaves_other_recipients_unread(create_job, oem_client, technician_client):
    job = create_job(JobStatus.ACCEPTED)

    oem_client.post("/api/notifications/read-job", {"job_id": job.id})

    assert (get_unread_count(oem_client), get_unread_count(technician_client)) == (0, 1)


def test_read_job_leaves_comments_unread(create_commented_job, oem_client):
    job = create_commented_job()

    oem_client.post("/api/notifications/read-job", {"job_id": job.id})

    assert get_unread_count(oem_client) == 1


def test_comments_are_counted_by_job(create_commented_job, oem_client, technician_client):
    first, second = create_commented_job(), create_commented_job()
    post_comment(technician_client, second)

    assert get_unread_comment_counts(oem_client) == {str(first.id): 1, str(second.id): 2}


def test_own_comment_is_not_counted(create_commented_job, technician_client):
    create_commented_job()

    assert get_unread_comment_counts(technician_client) == {}


def test_former_centre_no_longer_counts_the_comments_of_a_transferred_job(
    create_job, oem_client, technician_client, other_centre
):
    job = create_job(JobStatus.CENTRE_SELECTED)
    post_comment(oem_client, job)
    assert get_unread_comment_counts(technician_client) == {str(job.id): 1}

    body = {"centre_id": other_centre.id, "reason": "Kiln is full"}
    technician_client.post(f"/api/jobs/{job.id}/transfer", body)

    assert get_unread_comment_counts(technician_client) == {}


def test_comment_counts_omit_the_oldest_past_the_limit(
    create_commented_job, oem_client, monkeypatch
):
    monkeypatch.setattr("sootline.notifications.selectors.MAX_UNREAD_COMMENT_COUNT", 1)
    _, newest = create_commented_job(), create_commented_job()

    assert get_unread_comment_counts(oem_client) == {str(newest.id): 1}


def test_comment_counts_take_two_queries_for_any_number_of_jobs(
    create_commented_job, oem_client, django_assert_num_queries
):
    for _ in range(3):
        create_commented_job()

    with django_assert_num_queries(2):
        get_unread_comment_counts(oem_client)


def test_read_comments_clears_only_that_jobs_count(create_commented_job, oem_client):
    jobs = [create_commented_job(), create_commented_job()]

    oem_client.post("/api/notifications/read-comments", {"job_id": jobs[0].id})

    assert get_unread_comment_counts(oem_client) == {str(jobs[1].id): 1}


def test_read_comments_leaves_status_notifications_unread(create_commented_job, oem_client):
    oem_client.post("/api/notifications/read-comments", {"job_id": create_commented_job().id})

    assert get_unread_count(oem_client) == 2


def test_every_push_category_is_enabled_by_default(oem_client):
    assert set(oem_client.get("/api/notification-preferences").json().values()) == {True}


def test_preference_change_keeps_the_other_preferences(oem_client):
    oem_client.patch("/api/notification-preferences", {"is_progress_push_enabled": False})
    oem_client.patch("/api/notification-preferences", {"is_account_push_enabled": False})

    assert oem_client.get("/api/notification-preferences").json() == {
        "is_action_push_enabled": True,
        "is_progress_push_enabled": False,
        "is_account_push_enabled": False,
    }


def test_preference_must_be_boolean(oem_client):
    response = oem_client.patch("/api/notification-preferences", {"is_action_push_enabled": "x"})

    assert_error(response, 400, "invalid", "is_action_push_enabled")
