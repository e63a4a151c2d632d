from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from sootline.accounts.models import PasswordResetCode
from sootline.accounts.services.passwords import change_password
from sootline.accounts.tests.clients import (
    create_bearer_client,
    get_mailed_code,
    post_login,
    post_reset,
    post_reset_request,
)
from sootline.accounts.tests.factories import NEW_PASSWORD, TechnicianFactory
from sootline.core.models import apply_changes
from sootline.core.tests.assertions import assert_error
from sootline.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

WRONG_CODE = "0000000"


@pytest.fixture
def code(oem_user, outbox):
    post_reset_request(oem_user.email)
    return get_mailed_code(outbox[-1])


def assert_invalid_code(response):
    assert_error(response, 400, "invalid_code", "code")


def test_reset_signs_in(oem_user, code):
    tokens = post_reset(oem_user.email, code).json()

    assert create_bearer_client(tokens["access"]).get("/api/me").json()["email"] == oem_user.email


def test_new_password_works_for_later_sign_ins(oem_user, code):
    post_reset(oem_user.email, code)

    assert post_login(oem_user.email, NEW_PASSWORD).status_code == 200


def test_reset_revokes_every_session(oem_client, oem_user, code):
    post_reset(oem_user.email, code)

    assert oem_client.get("/api/me").status_code == 401


def test_reset_replaces_a_temporary_password(outbox):
    technician = TechnicianFactory(with_temporary_password=True)
    post_reset_request(technician.email)

    post_reset(technician.email, get_mailed_code(outbox[-1]))

    assert post_login(technician.email, NEW_PASSWORD).status_code == 200


def test_code_can_be_typed_with_spaces_and_devanagari_digits(oem_user, code):
    typed_code = " ".join(chr(0x0966 + int(digit)) for digit in code)

    assert post_reset(oem_user.email.upper(), typed_code).status_code == 200


def test_code_is_never_written_to_the_database(oem_user, outbox, monkeypatch):
    monkeypatch.setattr("sootline.accounts.codes.generate_reset_code", lambda: "PLAINTEXT")

    with CaptureQueriesContext(connection) as queries:
        post_reset_request(oem_user.email)

    assert get_mailed_code(outbox[-1]) not in str(queries.captured_queries)


def test_code_works_once(oem_user, code):
    post_reset(oem_user.email, code)

    assert_invalid_code(post_reset(oem_user.email, code))


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 400)])
def test_code_lasts_15_minutes(oem_user, code, time_machine, minutes, expected_status):
    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    assert post_reset(oem_user.email, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(oem_user, code, failure_count, expected_status):
    for _ in range(failure_count):
        post_reset(oem_user.email, WRONG_CODE)

    assert post_reset(oem_user.email, code).status_code == expected_status


def test_weak_password_does_not_use_an_attempt(oem_user, code):
    post_reset(oem_user.email, code, "xq7")

    assert PasswordResetCode.objects.get().attempt_count == 0


def test_new_request_voids_the_earlier_code(oem_user, code, monkeypatch):
    monkeypatch.setattr("sootline.accounts.codes.generate_reset_code", lambda: "1234567")
    post_reset_request(oem_user.email)

    assert_invalid_code(post_reset(oem_user.email, code))


def test_password_change_voids_the_code(oem_user, code):
    change_password(user=oem_user, new_password="another-password")

    assert_invalid_code(post_reset(oem_user.email, code))


def test_email_change_voids_the_code(oem_user, code):
    apply_changes(oem_user, {"email": "corrected@example.com"})

    assert_invalid_code(post_reset(oem_user.email, code))


def test_deactivation_voids_an_employees_code(technician, outbox):
    post_reset_request(technician.email)
    apply_changes(technician, {"is_active": False})

    assert_invalid_code(post_reset(technician.email, get_mailed_code(outbox[-1])))


class TestEnumeration:
    def test_request_runs_the_same_queries_for_an_unknown_address(
        self, oem_user, django_assert_num_queries
    ):
        for email in (oem_user.email, "nobody@example.com"):
            with django_assert_num_queries(11):
                assert post_reset_request(email).status_code == 204

    def test_unknown_and_deactivated_addresses_get_no_mail(self, outbox):
        post_reset_request("nobody@example.com")
        post_reset_request(TechnicianFactory(is_active=False).email)

        assert outbox == []

    def test_unknown_address_gets_the_error_of_a_wrong_code(self, oem_user, code):
        wrong_code_error = post_reset(oem_user.email, WRONG_CODE).json()

        assert post_reset("nobody@example.com", code).json() == wrong_code_error


class TestThrottle:
    def test_requests_are_limited_for_each_email_even_without_an_account(self):
        responses = [
            post_reset_request("nobody@example.com", REMOTE_ADDR=f"192.0.2.{index}")
            for index in range(6)
        ]

        assert [response.status_code for response in responses] == [204] * 5 + [429]

    def test_blank_email_always_gets_its_validation_error(self):
        assert {post_reset_request("").status_code for _ in range(6)} == {400}

    def test_requests_are_limited_for_each_address(self, set_throttle_rate):
        set_throttle_rate("reset_request_address", "1/hour")
        post_reset_request("first@example.com")

        assert_error(post_reset_request("second@example.com"), 429, "throttled")

    def test_request_from_a_blocked_address_does_not_count_for_the_account(self, set_throttle_rate):
        set_throttle_rate("reset_request_address", "1/hour")
        set_throttle_rate("reset_request_account", "1/hour")
        post_reset_request("first@example.com")
        post_reset_request("second@example.com")

        response = post_reset_request("second@example.com", REMOTE_ADDR="192.0.2.1")

        assert response.status_code == 204

    @pytest.mark.parametrize("scope", ["failed_code_account", "failed_code_address"])
    def test_wrong_codes_are_limited(self, oem_user, code, set_throttle_rate, scope):
        set_throttle_rate(scope, "1/hour")
        post_reset(oem_user.email, WRONG_CODE)

        assert_error(post_reset(oem_user.email, code), 429, "throttled")

    def test_reset_lifts_the_sign_in_block(self, oem_user, code, set_throttle_rate):
        set_throttle_rate("failed_sign_in_account", "1/hour")
        post_login(oem_user.email, "wrong")

        post_reset(oem_user.email, code)

        assert post_login(oem_user.email, NEW_PASSWORD).status_code == 200


@pytest.mark.django_db(transaction=True)
class TestConcurrency:
    def test_code_is_accepted_once(self, oem_user, mailoutbox):
        post_reset_request(oem_user.email)
        code = get_mailed_code(mailoutbox[-1])

        responses = run_concurrently([lambda: post_reset(oem_user.email, code)] * 3)

        assert sorted(response.status_code for response in responses) == [200, 400, 400]

    def test_attempt_limit_holds(self, oem_user):
        post_reset_request(oem_user.email)

        run_concurrently([lambda: post_reset(oem_user.email, WRONG_CODE)] * 8)

        assert PasswordResetCode.objects.get().attempt_count == 5
