from functools import partial

import pytest

from sootline.accounts.tests.clients import create_api_client
from sootline.accounts.tests.factories import OemUserFactory, OrganisationFactory
from sootline.core.tests.assertions import assert_error
from sootline.core.tests.concurrency import run_concurrently
from sootline.notifications.models import Notification, NotificationKind


@pytest.fixture
def organisation(db):
    return OrganisationFactory(pending=True, name="Deccan Earthmovers", gstin="27AAACZ9999Z1ZC")


def list_pending(client, **query):
    return client.get("/api/organisations", {"status": "Pending", **query}).json()["results"]


def post_approval(client, organisation, gstin=None):
    body = {"gstin": gstin or organisation.gstin}
    return client.post(f"/api/organisations/{organisation.id}/approve", body)


def test_pending_list_has_only_pending_organisations_oldest_first(admin_client, organisation):
    OrganisationFactory()
    newer = OrganisationFactory(pending=True)

    assert [row["name"] for row in list_pending(admin_client)] == [organisation.name, newer.name]


def test_row_has_the_contact_details_of_the_owner(admin_client, organisation, oem_user):
    OemUserFactory(organisation=organisation)

    assert list_pending(admin_client)[0]["owner"]["email"] == oem_user.email


@pytest.mark.parametrize("search", ["deccan earth", "27 aaacz-9999", "ASHA@", "kulkarni"])
def test_search_matches_name_gstin_and_contact(admin_client, organisation, search):
    OemUserFactory(organisation=organisation, name="Asha Kulkarni", email="asha@example.com")
    OemUserFactory(organisation__pending=True)

    assert [row["name"] for row in list_pending(admin_client, search=search)] == [organisation.name]


@pytest.mark.parametrize(
    ("duplicate_traits", "expected_flags"),
    [({"pending": True}, (True, False)), ({}, (True, True)), ({"rejected": True}, (False, False))],
    ids=["pending", "approved", "rejected"],
)
def test_row_flags_a_duplicate_gstin(admin_client, organisation, duplicate_traits, expected_flags):
    OrganisationFactory(gstin=organisation.gstin, **duplicate_traits)

    row = list_pending(admin_client)[0]

    assert (row["has_duplicate_gstin"], row["is_gstin_taken"]) == expected_flags


def test_row_flags_a_wrong_check_character(admin_client):
    OrganisationFactory(pending=True, gstin="27AAACZ9999Z1ZA")

    assert list_pending(admin_client)[0]["has_valid_gstin_checksum"] is False


@pytest.mark.parametrize("row_count", [1, 10])
def test_list_query_count_is_constant(admin_client, row_count, django_assert_num_queries):
    OemUserFactory.create_batch(row_count, organisation__pending=True)

    with django_assert_num_queries(3):
        list_pending(admin_client)


def test_counts_are_by_status(admin_client, organisation):
    OrganisationFactory.create_batch(2)

    counts = admin_client.get("/api/organisations/counts").json()

    assert counts == {"pending": 1, "approved": 2, "rejected": 0}


def test_approval_shows_on_the_next_request_of_the_owner(admin_client, oem_client, organisation):
    post_approval(admin_client, organisation)

    assert oem_client.get("/api/me").json()["organisation"]["status"] == "Approved"


def test_approval_notifies_the_owner(admin_client, organisation, oem_user):
    post_approval(admin_client, organisation)

    assert (
        Notification.objects.get(recipient=oem_user).kind == NotificationKind.ORGANISATION_APPROVED
    )


def test_approval_of_a_changed_gstin_returns_409(admin_client, organisation):
    assert_error(post_approval(admin_client, organisation, "08AAACZ9999Z1ZC"), 409, "gstin_changed")


def test_approval_of_a_rejected_organisation_returns_409(admin_client):
    response = post_approval(admin_client, OrganisationFactory(rejected=True))

    assert_error(response, 409, "invalid_organisation_status")


def test_approval_of_an_approved_gstin_returns_409(admin_client, organisation):
    OrganisationFactory(gstin=organisation.gstin)

    assert_error(post_approval(admin_client, organisation), 409, "gstin_taken")


@pytest.mark.django_db(transaction=True)
def test_simultaneous_approvals_of_one_gstin_approve_one(admin_user, organisation):
    duplicates = [organisation, OrganisationFactory(pending=True, gstin=organisation.gstin)]

    responses = run_concurrently(
        [partial(post_approval, create_api_client(admin_user), row) for row in duplicates]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_rejection_shows_its_reason_to_the_owner(admin_client, oem_client, organisation):
    admin_client.post(f"/api/organisations/{organisation.id}/reject", {"reason": "Name differs"})

    rejected = oem_client.get("/api/me").json()["organisation"]

    assert (rejected["status"], rejected["reject_reason"]) == ("Rejected", "Name differs")


@pytest.mark.parametrize(
    ("reason", "code"), [("  ", "blank"), ("x" * 2001, "max_length")], ids=["blank", "too long"]
)
def test_rejection_needs_a_valid_reason(admin_client, organisation, reason, code):
    response = admin_client.post(f"/api/organisations/{organisation.id}/reject", {"reason": reason})

    assert_error(response, 400, code, "reason")
