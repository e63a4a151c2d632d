from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from sootline.accounts.tests.clients import create_api_client
from sootline.accounts.tests.factories import OemUserFactory
from sootline.core.tests.concurrency import run_concurrently
from sootline.jobs.models import Job
from sootline.jobs.tasks import send_reminders
from sootline.jobs.tests.api import patch_filter, post_action, post_comment, post_image, put_edit
from sootline.jobs.tests.factories import build_submission, update_job
from sootline.notifications.models import Notification

pytestmark = pytest.mark.django_db(transaction=True)


def send_concurrently(user, send_requests):
    """Call each function at once with its own client of `user`; return the sorted statuses."""
    calls = [partial(send_request, create_api_client(user)) for send_request in send_requests]
    return sorted(response.status_code for response in run_concurrently(calls))


def test_20_simultaneous_submissions_get_20_ticket_numbers():
    users = OemUserFactory.create_batch(20)
    calls = [
        partial(create_api_client(user).post, "/api/jobs", build_submission(user)) for user in users
    ]

    responses = run_concurrently(calls)

    numbers = sorted(int(response.json()["ticket_number"][-6:]) for response in responses)
    assert numbers == list(range(1, 21))


def test_simultaneous_repeats_of_a_submission_make_one_job(oem_user, submission):
    statuses = send_concurrently(
        oem_user, [lambda client: client.post("/api/jobs", submission)] * 5
    )

    assert statuses == [200, 200, 200, 200, 201]
    assert Job.objects.count() == 1


def test_simultaneous_repeats_of_an_upload_make_one_image(oem_user):
    upload_image = partial(post_image, job_id=uuid4(), id=uuid4())

    assert send_concurrently(oem_user, [upload_image] * 3) == [200, 200, 201]


def test_two_simultaneous_advances_move_one_stage(create_job, technician):
    job = create_job("Accepted")
    advance = partial(post_action, job=job, action="advance", to_status="Logistics")

    statuses = send_concurrently(technician, [advance] * 2)

    job.refresh_from_db()
    assert (statuses, job.status) == ([200, 409], "Logistics")


def test_two_simultaneous_reworks_start_one_round(qc_job, job_filter, technician):
    rework = partial(post_action, job=qc_job, action="rework", reason="Ash")

    statuses = send_concurrently(technician, [rework] * 2)

    job_filter.refresh_from_db()
    assert (statuses, job_filter.round_count, job_filter.rounds.count()) == ([200, 409], 2, 2)


def test_one_of_two_simultaneous_qc_writes_gets_409(job_filter, technician):
    writes = [
        partial(patch_filter, job_filter=job_filter, version=1, weight_before_kg=weight)
        for weight in ("14.1", "14.2")
    ]

    assert send_concurrently(technician, writes) == [200, 409]


def test_selection_during_deactivation_leaves_no_job_at_the_centre(
    create_job, centre, oem_client, admin_client
):
    job = create_job("Approved")

    run_concurrently(
        [
            partial(post_action, oem_client, job, "select-centre", centre_id=centre.id),
            partial(admin_client.patch, f"/api/centres/{centre.id}", {"is_active": False}),
        ]
    )

    job.refresh_from_db()
    assert (job.status, job.centre) == ("Approved", None)


def test_opposite_transfers_do_not_deadlock(
    create_job, centre, other_centre, other_technician, technician_client, other_technician_client
):
    job = create_job("CentreSelected")
    other_job = create_job("CentreSelected", staff_user=other_technician)
    transfer = partial(post_action, action="transfer", reason="Full")

    responses = run_concurrently(
        [
            partial(transfer, technician_client, job, centre_id=other_centre.id),
            partial(transfer, other_technician_client, other_job, centre_id=centre.id),
        ]
    )

    assert [response.status_code for response in responses] == [200, 200]


def test_simultaneous_repeats_of_a_comment_make_one_comment(create_job, oem_user):
    send_comment = partial(post_comment, job=create_job(), id=uuid4())

    assert send_concurrently(oem_user, [send_comment] * 3) == [200, 200, 201]


def test_either_an_edit_or_the_approval_of_its_old_version_gets_409(
    create_job, oem_client, admin_client
):
    job = create_job()

    responses = run_concurrently(
        [
            partial(put_edit, oem_client, job, make="Tata"),
            partial(post_action, admin_client, job, "approve", version=1),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_simultaneous_reminder_runs_send_one_reminder(create_job):
    job = create_job("CentreSelected")
    update_job(job, status_changed_at=job.status_changed_at - timedelta(days=2))

    run_concurrently([send_reminders] * 3)

    assert Notification.objects.filter(kind="acceptance_reminder").count() == 1
