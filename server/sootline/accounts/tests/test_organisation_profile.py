import pytest

from sootline.accounts.tests.clients import create_api_client
from sootline.accounts.tests.factories import OemUserFactory, OrganisationFactory
from sootline.core.tests.assertions import assert_error

OTHER_GSTIN = "08AAACZ9999Z1ZC"


@pytest.fixture
def rejected_owner(db):
    return OemUserFactory(organisation__rejected=True)


def patch_organisation(user, **changes):
    return create_api_client(user).patch(f"/api/organisations/{user.organisation_id}", changes)


def post_resubmission(user):
    return create_api_client(user).post(f"/api/organisations/{user.organisation_id}/resubmit")


def test_gstin_change_returns_the_organisation_to_pending(oem_user):
    assert patch_organisation(oem_user, gstin=OTHER_GSTIN).json()["status"] == "Pending"


def test_omitted_state_code_follows_the_gstin(oem_user):
    assert patch_organisation(oem_user, gstin=OTHER_GSTIN).json()["state_code"] == "08"


def test_edit_with_the_same_gstin_keeps_the_approval(oem_user, organisation):
    edited = patch_organisation(oem_user, address="Hosur", gstin=organisation.gstin.lower()).json()

    assert (edited["address"], edited["status"]) == ("Hosur", "Approved")


def test_state_code_must_match_the_stored_gstin(oem_user):
    assert_error(
        patch_organisation(oem_user, state_code="29"), 400, "gstin_state_mismatch", "gstin"
    )


def test_change_to_an_approved_gstin_is_refused(oem_user):
    response = patch_organisation(oem_user, gstin=OrganisationFactory().gstin)

    assert_error(response, 400, "gstin_taken", "gstin")


def test_edit_ignores_status(rejected_owner):
    assert patch_organisation(rejected_owner, status="Approved").json()["status"] == "Rejected"


def test_colleague_of_the_owner_cannot_edit(oem_user, organisation):
    colleague = OemUserFactory(organisation=organisation)

    assert_error(patch_organisation(colleague, name="Renamed"), 403, "owner_required")


def test_resubmission_returns_to_pending_without_the_reason(rejected_owner):
    resubmitted = post_resubmission(rejected_owner).json()

    assert (resubmitted["status"], resubmitted["reject_reason"]) == ("Pending", "")


def test_resubmission_can_be_repeated(rejected_owner):
    post_resubmission(rejected_owner)

    assert post_resubmission(rejected_owner).status_code == 200


def test_resubmission_of_an_approved_organisation_returns_409(oem_user):
    assert_error(post_resubmission(oem_user), 409, "invalid_organisation_status")


def test_resubmission_with_a_gstin_approved_meanwhile_is_refused(rejected_owner):
    OrganisationFactory(gstin=rejected_owner.organisation.gstin)

    assert_error(post_resubmission(rejected_owner), 400, "gstin_taken", "gstin")
