from uuid import uuid4

import pytest
from django.apps import apps
from rest_framework.test import APIClient

from sootline.accounts.models import User
from sootline.accounts.tests.clients import (
    create_api_client,
    get_mailed_code,
    post_acceptance,
    post_invitation,
    post_login,
    post_reset_request,
)
from sootline.accounts.tests.factories import NEW_PASSWORD, PASSWORD, build_registration
from sootline.core.models import apply_changes
from sootline.core.tests.assertions import assert_error
from sootline.core.tests.concurrency import run_before_commit
from sootline.jobs.models import Job, JobStatus
from sootline.jobs.services.submission import submit_job
from sootline.jobs.tests.factories import build_submission, create_job


def post_deletion(user, password=PASSWORD):
    return create_api_client(user).post("/api/me/delete", {"password": password})


def find_models_containing(texts):
    """Return the models that have any of `texts` in any column of any row."""
    rows_by_model = {model: str(list(model.objects.values())) for model in apps.get_models()}
    return [model for model, rows in rows_by_model.items() if any(text in rows for text in texts)]


def test_no_table_keeps_the_users_current_or_former_details(oem_user, outbox):
    email = "nisha@example.com"
    post_invitation(oem_user, email)
    post_acceptance(email, get_mailed_code(outbox[-1]))
    user = User.objects.get(email=email)
    job = create_job(JobStatus.DELIVERED, oem_user=user)
    comment = {"id": uuid4(), "text": "Received, thank you"}
    create_api_client(user).post(f"/api/jobs/{job.id}/comments", comment)
    create_api_client(user).patch("/api/me", {"name": "Nisha Iyer", "phone": "9123456780"})
    post_reset_request(email)
    details = [email, "Nisha", "9876501234", "9123456780"]
    assert User in find_models_containing(details)

    post_deletion(user, NEW_PASSWORD)

    assert find_models_containing(details) == []


def test_pickup_contact_is_erased_at_a_former_organisation(colleague, other_oem_user):
    job = create_job(JobStatus.CENTRE_SELECTED, oem_user=colleague)
    apply_changes(colleague, {"organisation": other_oem_user.organisation})

    post_deletion(colleague)

    job.refresh_from_db()
    assert (job.pickup_contact_name, job.pickup_contact_phone) == ("", "")


def test_pickup_contact_with_the_users_name_and_another_phone_is_erased(colleague):
    job = create_job(JobStatus.CENTRE_SELECTED, oem_user=colleague)
    apply_changes(job, {"pickup_contact_phone": "+919123456780"})

    post_deletion(colleague)

    job.refresh_from_db()
    assert (job.pickup_contact_name, job.pickup_contact_phone) == ("", "")


def test_audit_log_keeps_the_entries_under_the_anonymous_name(admin_client, colleague):
    post_deletion(colleague)

    entries = admin_client.get("/api/audit-entries", {"subject_id": colleague.id}).json()["results"]

    assert [(entry["action"], entry["subject_name"]) for entry in entries] == [
        ("update", "Deleted user"),
        ("create", "Deleted user"),
    ]


@pytest.mark.django_db(transaction=True)
def test_job_submitted_during_the_deletion_keeps_its_images(colleague):
    submission = build_submission(colleague, image_count=2)

    response = run_before_commit(
        lambda: submit_job(submission=submission, actor=colleague), lambda: post_deletion(colleague)
    )

    assert (response.status_code, Job.objects.get().images.count()) == (204, 2)


def test_sessions_are_revoked(oem_client, oem_user):
    post_deletion(oem_user)

    assert oem_client.get("/api/me").status_code == 401


def test_sign_in_finds_no_account(oem_user):
    post_deletion(oem_user)

    assert_error(post_login(oem_user.email, PASSWORD), 401, "invalid_credentials")


def test_job_and_its_report_stay_with_the_organisation(oem_client, colleague):
    job = create_job(JobStatus.DELIVERED, oem_user=colleague)

    post_deletion(colleague)

    detail = oem_client.get(f"/api/jobs/{job.id}").json()
    assert detail["events"][0]["actor_name"] == "Deleted user"
    assert detail["report"] is not None


def test_sole_owners_email_and_gstin_can_be_registered_again(oem_user, organisation):
    post_deletion(oem_user)

    registration = build_registration(email=oem_user.email, gstin=organisation.gstin)
    assert APIClient().post("/api/auth/register", registration).status_code == 201


def test_sole_owners_invitations_are_withdrawn(oem_user, organisation):
    post_invitation(oem_user, "nisha@example.com")

    post_deletion(oem_user)

    assert not organisation.invitations.exists()


def test_colleagues_deletion_leaves_the_organisation_approved(colleague, organisation):
    post_deletion(colleague)

    organisation.refresh_from_db()
    assert organisation.is_approved


def test_owner_with_a_colleague_must_transfer_ownership(oem_user, colleague):
    assert_error(post_deletion(oem_user), 409, "ownership_transfer_required")


def test_removed_colleague_does_not_block_the_owner(oem_user, colleague):
    apply_changes(colleague, {"is_active": False})

    assert post_deletion(oem_user).status_code == 204


def test_wrong_password_is_refused(oem_user):
    assert_error(post_deletion(oem_user, "wrong"), 400, "incorrect_password", "password")
