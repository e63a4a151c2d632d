from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from sootline.accounts.models import Organisation, OrganisationStatus
from sootline.accounts.tests.clients import (
    create_api_client,
    create_bearer_client,
    get_mailed_code,
    post_acceptance,
    post_invitation,
    post_login,
)
from sootline.accounts.tests.factories import (
    NEW_PASSWORD,
    PASSWORD,
    OemUserFactory,
    TechnicianFactory,
)
from sootline.core.models import apply_changes
from sootline.core.tests.assertions import assert_error
from sootline.core.tests.concurrency import run_concurrently

EMAIL = "nisha@example.com"


@pytest.fixture
def code(oem_user, outbox):
    post_invitation(oem_user, EMAIL)
    return get_mailed_code(outbox[-1])


@pytest.fixture
def invitations_path(organisation):
    return f"/api/organisations/{organisation.id}/invitations"


def accept_and_get_me(code):
    return create_bearer_client(post_acceptance(EMAIL, code).json()["access"]).get("/api/me").json()


def post_preview(code):
    return APIClient().post("/api/auth/preview-invitation", {"email": EMAIL, "code": code})


class TestInviting:
    def test_mail_names_the_inviter_and_the_organisation(
        self, oem_user, organisation, code, outbox
    ):
        assert f"{oem_user.name} has invited you to join {organisation.name}" in outbox[0].body

    def test_mail_gives_the_expiry_in_india_time(self, oem_user, outbox, time_machine):
        time_machine.move_to("2027-01-11T10:00Z")

        post_invitation(oem_user, EMAIL)

        assert "until 18 January 2027, 3:30 pm India time" in outbox[0].body

    def test_list_shows_the_open_invitation(self, oem_client, invitations_path, code):
        rows = oem_client.get(invitations_path).json()["results"]

        assert [(row["email"], row["is_expired"]) for row in rows] == [(EMAIL, False)]

    def test_colleague_cannot_invite(self, colleague):
        assert_error(post_invitation(colleague, EMAIL), 403, "owner_required")

    def test_colleague_cannot_list_invitations(self, colleague, invitations_path):
        assert_error(create_api_client(colleague).get(invitations_path), 403, "owner_required")

    def test_unapproved_organisation_cannot_invite(self, db):
        owner = OemUserFactory(organisation__pending=True)

        assert_error(post_invitation(owner, EMAIL), 403, "organisation_not_approved")

    def test_colleagues_address_is_refused(self, oem_user, colleague):
        response = post_invitation(oem_user, colleague.email.upper())

        assert_error(response, 400, "already_colleague", "email")

    @pytest.mark.parametrize("factory", [OemUserFactory, TechnicianFactory])
    def test_address_of_another_account_is_refused(self, oem_user, factory):
        assert_error(post_invitation(oem_user, factory().email), 400, "email_taken", "email")

    def test_inviting_again_replaces_the_code(self, oem_user, code, outbox):
        post_invitation(oem_user, EMAIL)

        assert post_preview(code).status_code == 400
        assert post_preview(get_mailed_code(outbox[-1])).status_code == 200

    def test_invitations_are_throttled(self, oem_user, set_throttle_rate):
        set_throttle_rate("invitation", "1/day")
        post_invitation(oem_user, EMAIL)

        assert_error(post_invitation(oem_user, "other@example.com"), 429, "throttled")


class TestAccepting:
    def test_invitee_joins_as_a_colleague(self, organisation, code):
        me = accept_and_get_me(code)

        assert (me["organisation"]["id"], me["role"], me["is_owner"]) == (
            str(organisation.id),
            "oem",
            False,
        )

    def test_code_ignores_case_and_separators(self, code):
        typed_code = f" {code.lower().replace('-', ' ')} "

        assert post_acceptance(EMAIL.upper(), typed_code).status_code == 200

    def test_preview_does_not_use_the_code(self, code):
        post_preview(code)

        assert post_acceptance(EMAIL, code).status_code == 200

    def test_code_works_once(self, code):
        post_acceptance(EMAIL, code)

        assert_error(post_acceptance(EMAIL, code), 400, "invalid_code", "code")

    def test_code_is_bound_to_its_address(self, oem_user, code):
        post_invitation(oem_user, "other@example.com")

        assert_error(post_acceptance("other@example.com", code), 400, "invalid_code", "code")

    def test_code_expires_after_7_days(self, code, time_machine):
        time_machine.move_to(timezone.now() + timedelta(days=7))

        assert_error(post_acceptance(EMAIL, code), 400, "invitation_expired", "code")

    def test_withdrawal_voids_the_code(self, oem_client, organisation, invitations_path, code):
        oem_client.delete(f"{invitations_path}/{organisation.invitations.get().id}")

        assert_error(post_acceptance(EMAIL, code), 400, "invalid_code", "code")

    def test_revoked_approval_voids_the_code(self, admin_client, organisation, code):
        admin_client.post(f"/api/organisations/{organisation.id}/revoke", {"reason": "Impostor"})

        assert_error(post_acceptance(EMAIL, code), 400, "invalid_code", "code")

    def test_wrong_codes_are_throttled(self, code, set_throttle_rate):
        set_throttle_rate("failed_code_account", "1/day")
        post_preview("AAAA")

        assert_error(post_acceptance(EMAIL, code), 429, "throttled")


class TestExistingAccount:
    @pytest.fixture
    def registrant(self, db):
        return OemUserFactory(email=EMAIL, organisation__pending=True)

    def test_preview_names_the_registration_that_is_replaced(self, oem_user, registrant, code):
        assert post_preview(code).json() == {
            "organisation_name": oem_user.organisation.name,
            "invited_by_name": oem_user.name,
            "replaced_organisation_name": registrant.organisation.name,
        }

    def test_never_approved_registration_is_deleted(self, organisation, registrant, code):
        post_acceptance(EMAIL, code)

        assert list(Organisation.objects.all()) == [organisation]

    def test_registrants_session_is_revoked(self, registrant, code):
        client = create_api_client(registrant)

        post_acceptance(EMAIL, code)

        assert client.get("/api/me").status_code == 401

    def test_registrants_password_stops_working(self, registrant, code):
        post_acceptance(EMAIL, code)

        assert post_login(EMAIL, PASSWORD).status_code == 401

    def test_organisation_that_was_once_approved_is_not_replaced(
        self, admin_client, registrant, code
    ):
        former = registrant.organisation
        admin_client.post(f"/api/organisations/{former.id}/approve", {"gstin": former.gstin})
        apply_changes(former, {"status": OrganisationStatus.PENDING})

        assert_error(post_acceptance(EMAIL, code), 400, "email_taken", "email")

    def test_removed_user_is_restored(self, organisation, code):
        removed_user = OemUserFactory(email=EMAIL, organisation=organisation, is_active=False)

        assert accept_and_get_me(code)["id"] == str(removed_user.id)

    def test_user_removed_from_another_organisation_can_join(self, other_oem_user, code):
        OemUserFactory(email=EMAIL, organisation=other_oem_user.organisation, is_active=False)

        post_acceptance(EMAIL, code)

        assert post_login(EMAIL, NEW_PASSWORD).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_simultaneous_acceptances_use_the_code_once(oem_user, mailoutbox):
    post_invitation(oem_user, EMAIL)
    code = get_mailed_code(mailoutbox[-1])

    responses = run_concurrently([lambda: post_acceptance(EMAIL, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]
