import pytest
from rest_framework.test import APIClient

from sootline.accounts.tests.factories import OrganisationFactory, build_registration
from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import JobStatus
from sootline.jobs.tests.factories import create_job


@pytest.fixture
def revoke_approval(admin_client):
    return lambda organisation, reason="GSTIN cancelled": admin_client.post(
        f"/api/organisations/{organisation.id}/revoke", {"reason": reason}
    )


def test_users_see_the_rejection_and_its_reason(revoke_approval, organisation, oem_client):
    revoke_approval(organisation)

    revoked = oem_client.get("/api/me").json()["organisation"]
    assert (revoked["status"], revoked["reject_reason"]) == ("Rejected", "GSTIN cancelled")


def test_gstin_can_be_registered_again(revoke_approval, organisation):
    revoke_approval(organisation)

    response = APIClient().post("/api/auth/register", build_registration(gstin=organisation.gstin))

    assert response.status_code == 201


def test_existing_jobs_carry_on(revoke_approval, organisation, oem_user, oem_client):
    job = create_job(JobStatus.DELIVERED, oem_user=oem_user)

    revoke_approval(organisation)

    assert oem_client.post(f"/api/jobs/{job.id}/close").status_code == 200


def test_reason_is_required(revoke_approval, organisation):
    assert_error(revoke_approval(organisation, " "), 400, "blank", "reason")


@pytest.mark.parametrize("trait", ["pending", "rejected"])
def test_unapproved_organisation_returns_409(revoke_approval, trait):
    response = revoke_approval(OrganisationFactory(**{trait: True}))

    assert_error(response, 409, "invalid_organisation_status")
