"""A removed colleague has no session, but can still delete the account and reuse the address."""

import pytest
from rest_framework.test import APIClient

from sootline.accounts.tests.clients import (
    get_mailed_code,
    post_login,
    post_reset,
    post_reset_request,
)
from sootline.accounts.tests.factories import (
    NEW_PASSWORD,
    PASSWORD,
    OemUserFactory,
    TechnicianFactory,
    build_registration,
)
from sootline.core.tests.assertions import assert_error


@pytest.fixture
def removed_user(oem_user):
    return OemUserFactory(organisation=oem_user.organisation, is_active=False)


def post_deletion(user, password=PASSWORD):
    body = {"email": user.email, "password": password}
    return APIClient().post("/api/auth/delete-removed-account", body)


def reset_forgotten_password(user, outbox):
    post_reset_request(user.email)
    return post_reset(user.email, get_mailed_code(outbox[-1]))


def test_sign_in_names_the_removal(removed_user):
    assert_error(post_login(removed_user.email, PASSWORD), 401, "account_removed")


def test_deletion_anonymises_the_user(removed_user):
    post_deletion(removed_user)

    removed_user.refresh_from_db()
    assert (removed_user.name, removed_user.phone) == ("Deleted user", "")


def test_address_can_be_registered_after_the_deletion(removed_user):
    post_deletion(removed_user)

    response = APIClient().post("/api/auth/register", build_registration(email=removed_user.email))

    assert response.status_code == 201


def test_deletion_needs_the_password(removed_user):
    assert_error(post_deletion(removed_user, "wrong"), 401, "invalid_credentials")


def test_wrong_passwords_count_towards_the_sign_in_limit(removed_user, set_throttle_rate):
    set_throttle_rate("failed_sign_in_account", "1/hour")
    post_deletion(removed_user, "wrong")

    assert_error(post_login(removed_user.email, PASSWORD), 429, "throttled")


def test_deletion_does_not_apply_to_an_active_user(oem_user):
    assert_error(post_deletion(oem_user), 401, "invalid_credentials")


def test_deletion_does_not_apply_to_a_deactivated_employee(db):
    assert_error(post_deletion(TechnicianFactory(is_active=False)), 401, "invalid_credentials")


def test_password_reset_gives_no_session(removed_user, outbox):
    assert_error(reset_forgotten_password(removed_user, outbox), 401, "account_removed")
    assert not removed_user.sessions.exists()


def test_reset_password_allows_the_deletion(removed_user, outbox):
    reset_forgotten_password(removed_user, outbox)

    assert post_deletion(removed_user, NEW_PASSWORD).json() == {"id": str(removed_user.id)}
