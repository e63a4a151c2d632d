import pytest

from sootline.accounts.tests.clients import create_api_client
from sootline.accounts.tests.factories import PASSWORD, OemUserFactory
from sootline.core.tests.assertions import assert_error
from sootline.core.tests.concurrency import run_concurrently
from sootline.jobs.models import JobStatus
from sootline.jobs.tests.factories import create_job


def list_user_emails(client, organisation):
    response = client.get(f"/api/organisations/{organisation.id}/users")
    return [row["email"] for row in response.json()["results"]]


def delete_user(client, organisation, user):
    return client.delete(f"/api/organisations/{organisation.id}/users/{user.id}")


def post_transfer(client, organisation, user):
    path = f"/api/organisations/{organisation.id}/transfer-ownership"
    return client.post(path, {"user_id": user.id})


class TestList:
    def test_colleague_sees_active_users_with_the_owner_first(self, organisation, oem_user):
        colleague = OemUserFactory(organisation=organisation, name="Aarav")
        OemUserFactory(organisation=organisation, is_active=False)

        emails = list_user_emails(create_api_client(colleague), organisation)

        assert emails == [oem_user.email, colleague.email]

    def test_admin_also_sees_removed_users(self, admin_client, organisation, oem_user):
        removed_user = OemUserFactory(organisation=organisation, is_active=False)

        assert list_user_emails(admin_client, organisation) == [oem_user.email, removed_user.email]

    def test_deleted_user_is_not_listed(self, admin_client, organisation, oem_user, colleague):
        create_api_client(colleague).post("/api/me/delete", {"password": PASSWORD})

        assert list_user_emails(admin_client, organisation) == [oem_user.email]


class TestRemoval:
    def test_colleague_is_signed_out_on_the_next_request(self, oem_client, organisation, colleague):
        client = create_api_client(colleague)

        delete_user(oem_client, organisation, colleague)

        assert client.get("/api/me").status_code == 401

    def test_colleagues_jobs_stay_with_the_organisation(self, oem_client, organisation, colleague):
        job = create_job(JobStatus.SUBMITTED, oem_user=colleague)

        delete_user(oem_client, organisation, colleague)

        assert oem_client.get(f"/api/jobs/{job.id}").status_code == 200

    def test_repeated_removal_mails_once(self, oem_client, organisation, colleague, outbox):
        for _ in range(2):
            delete_user(oem_client, organisation, colleague)

        assert [message.to for message in outbox] == [[colleague.email]]

    def test_owner_cannot_be_removed(self, admin_client, organisation, oem_user):
        assert_error(
            delete_user(admin_client, organisation, oem_user), 409, "ownership_transfer_required"
        )

    def test_colleague_cannot_remove(self, organisation, colleague):
        response = delete_user(create_api_client(colleague), organisation, colleague)

        assert_error(response, 403, "owner_required")

    def test_user_of_another_organisation_is_not_found(
        self, oem_client, organisation, other_oem_user
    ):
        assert_error(delete_user(oem_client, organisation, other_oem_user), 404, "not_found")


class TestOwnership:
    @pytest.mark.parametrize("client_fixture", ["oem_client", "admin_client"])
    def test_colleague_becomes_the_only_owner(
        self, request, client_fixture, organisation, colleague
    ):
        post_transfer(request.getfixturevalue(client_fixture), organisation, colleague)

        assert organisation.users.get(is_owner=True) == colleague

    def test_new_owner_is_notified_by_email(self, oem_client, organisation, colleague, outbox):
        post_transfer(oem_client, organisation, colleague)

        assert [message.to for message in outbox] == [[colleague.email]]

    def test_former_owner_cannot_take_it_back(self, oem_client, organisation, oem_user, colleague):
        post_transfer(oem_client, organisation, colleague)

        assert_error(post_transfer(oem_client, organisation, oem_user), 403, "owner_required")

    def test_removed_user_is_refused(self, oem_client, organisation):
        removed_user = OemUserFactory(organisation=organisation, is_active=False)

        response = post_transfer(oem_client, organisation, removed_user)

        assert_error(response, 400, "not_a_colleague", "user_id")

    def test_user_of_another_organisation_is_refused(
        self, oem_client, organisation, other_oem_user
    ):
        response = post_transfer(oem_client, organisation, other_oem_user)

        assert_error(response, 400, "not_a_colleague", "user_id")

    @pytest.mark.django_db(transaction=True)
    def test_simultaneous_transfer_and_removal_leave_an_active_owner(
        self, admin_client, oem_client, organisation, colleague
    ):
        run_concurrently(
            [
                lambda: post_transfer(admin_client, organisation, colleague),
                lambda: delete_user(oem_client, organisation, colleague),
            ]
        )

        assert organisation.users.get(is_owner=True).is_active
