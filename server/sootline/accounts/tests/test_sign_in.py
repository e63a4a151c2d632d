from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone
from rest_framework.test import APIClient

from sootline.accounts.models import ThrottleEntry, User
from sootline.accounts.tasks import delete_expired_records
from sootline.accounts.tests.clients import create_bearer_client, post_login
from sootline.accounts.tests.factories import NEW_PASSWORD, PASSWORD, TechnicianFactory
from sootline.core.tests.assertions import assert_error

pytestmark = pytest.mark.django_db


@pytest.fixture
def new_technician():
    return TechnicianFactory(with_temporary_password=True)


@pytest.fixture
def low_throttle_rates(set_throttle_rate):
    set_throttle_rate("failed_sign_in_account", "2/hour")
    set_throttle_rate("failed_sign_in_address", "3/hour")


def post_first_password(user, temporary_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {
        "email": user.email,
        "temporary_password": temporary_password,
        "new_password": new_password,
    }
    return APIClient().post("/api/auth/set-password", body)


def test_email_compares_without_case_or_surrounding_space(oem_user):
    assert post_login(f" {oem_user.email.upper()} ", PASSWORD).status_code == 200


def test_wrong_password_returns_401(oem_user):
    assert_error(post_login(oem_user.email, "wrong"), 401, "invalid_credentials")


def test_unknown_email_gets_the_same_error_as_a_wrong_password():
    assert_error(post_login("nobody@example.com", PASSWORD), 401, "invalid_credentials")


def test_deactivated_user_cannot_sign_in():
    user = TechnicianFactory(is_active=False)

    assert_error(post_login(user.email, PASSWORD), 401, "account_deactivated")


@pytest.mark.parametrize("changes", [{"password": "another-hash"}, {"is_active": False}])
def test_revocation_during_the_password_check_leaves_no_session(changes, technician, monkeypatch):
    def revoke_and_accept(user, password):
        User.objects.filter(id=user.id).update(**changes)
        return True

    monkeypatch.setattr(User, "check_password", revoke_and_accept)

    assert post_login(technician.email, PASSWORD).status_code == 401
    assert not technician.sessions.exists()


def test_wrong_password_does_not_reveal_deactivation():
    user = TechnicianFactory(is_active=False)

    assert_error(post_login(user.email, "wrong"), 401, "invalid_credentials")


def test_createsuperuser_makes_an_admin_who_can_sign_in(monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", PASSWORD)
    call_command("createsuperuser", "--noinput", email="Admin@Example.com", name="Meera")

    tokens = post_login("admin@example.com", PASSWORD).json()

    assert create_bearer_client(tokens["access"]).get("/api/me").json()["role"] == "admin"


class TestTemporaryPassword:
    def test_sign_in_requires_a_password_change(self, new_technician):
        assert_error(post_login(new_technician.email, PASSWORD), 403, "password_change_required")

    def test_setting_a_password_signs_in(self, new_technician):
        tokens = post_first_password(new_technician).json()

        assert create_bearer_client(tokens["access"]).get("/api/me").status_code == 200

    def test_new_password_works_for_later_sign_ins(self, new_technician):
        post_first_password(new_technician)

        assert post_login(new_technician.email, NEW_PASSWORD).status_code == 200

    def test_pasted_whitespace_is_ignored(self, new_technician):
        assert post_first_password(new_technician, f" {PASSWORD}\n").status_code == 200

    def test_works_once(self, new_technician):
        post_first_password(new_technician)

        assert_error(post_first_password(new_technician), 401, "invalid_credentials")

    def test_cannot_be_kept_as_the_new_password(self, new_technician):
        response = post_first_password(new_technician, new_password=PASSWORD)

        assert_error(response, 400, "password_unchanged", "new_password")

    def test_expires(self, new_technician, time_machine):
        time_machine.move_to(new_technician.temporary_password_expires_at + timedelta(seconds=1))

        assert_error(post_first_password(new_technician), 401, "temporary_password_expired")

    def test_permanent_password_is_not_accepted_as_temporary(self, technician):
        assert_error(post_first_password(technician), 401, "invalid_credentials")


@pytest.mark.usefixtures("low_throttle_rates")
class TestThrottle:
    def test_successful_sign_ins_are_not_counted(self, oem_user):
        assert {post_login(oem_user.email, PASSWORD).status_code for _ in range(5)} == {200}

    def test_failures_block_the_account_from_any_address(self, oem_user):
        post_login(oem_user.email, "wrong", REMOTE_ADDR="192.0.2.1")
        post_login(oem_user.email.upper(), "wrong", REMOTE_ADDR="192.0.2.2")

        assert_error(post_login(oem_user.email, PASSWORD), 429, "throttled")

    def test_failures_of_one_account_do_not_block_a_colleague(self, technician, centre_manager):
        for _ in range(5):
            post_login(technician.email, "wrong")

        assert post_login(centre_manager.email, PASSWORD).status_code == 200

    def test_failures_block_the_address_whatever_it_forwards(self, oem_user):
        for index in range(3):
            post_login(
                f"unknown{index}@example.com", "wrong", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}"
            )

        assert_error(post_login(oem_user.email, PASSWORD), 429, "throttled")

    def test_wrong_temporary_passwords_are_counted(self, new_technician):
        for _ in range(2):
            post_first_password(new_technician, "wrong")

        assert_error(post_first_password(new_technician), 429, "throttled")

    def test_block_ends_after_retry_after(self, oem_user, time_machine):
        for _ in range(2):
            post_login(oem_user.email, "wrong")
        retry_after = int(post_login(oem_user.email, PASSWORD)["Retry-After"])

        time_machine.move_to(timezone.now() + timedelta(seconds=retry_after))

        assert post_login(oem_user.email, PASSWORD).status_code == 200

    def test_cleanup_deletes_only_expired_entries(self):
        ThrottleEntry.objects.create(key="expired", expires_at=timezone.now())
        ThrottleEntry.objects.create(key="current", expires_at=timezone.now() + timedelta(hours=1))

        delete_expired_records()

        assert ThrottleEntry.objects.get().key == "current"
