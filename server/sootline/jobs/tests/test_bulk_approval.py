from uuid import uuid4

from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import Job
from sootline.notifications.models import Notification


def approve_jobs(client, *approvals):
    return client.post("/api/jobs/approve", {"jobs": approvals})


def test_each_job_gets_its_own_result(create_job, admin_client):
    approvals = [
        {"id": str(create_job("Cancelled").id)},
        {"id": str(uuid4())},
        {"id": str(create_job().id), "version": 2},
        {"id": str(create_job().id), "version": 1},
    ]

    results = approve_jobs(admin_client, *approvals).json()

    assert results == [
        {"id": approvals[0]["id"], "error_code": "invalid_transition"},
        {"id": approvals[1]["id"], "error_code": "not_found"},
        {"id": approvals[2]["id"], "error_code": "version_conflict"},
        {"id": approvals[3]["id"], "error_code": None},
    ]


def test_refusal_does_not_undo_the_other_approvals(create_job, admin_client):
    approve_jobs(admin_client, {"id": create_job().id}, {"id": uuid4()}, {"id": create_job().id})

    assert Job.objects.filter(status="Approved").count() == 2


def test_job_that_is_named_twice_notifies_once(create_job, admin_client):
    approval = {"id": create_job().id}

    approve_jobs(admin_client, approval, approval)

    assert Notification.objects.filter(kind="job_approved").count() == 1


def test_more_than_100_jobs_are_refused(admin_client):
    response = approve_jobs(admin_client, *({"id": uuid4()} for _ in range(101)))

    assert_error(response, 400, "max_length", "jobs.non_field_errors")
