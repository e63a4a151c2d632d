from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from sootline.accounts.services.passwords import change_password
from sootline.accounts.tests.clients import create_bearer_client, post_login, post_refresh
from sootline.accounts.tests.factories import PASSWORD
from sootline.accounts.tokens import create_session
from sootline.core.models import apply_changes
from sootline.core.roles import Role
from sootline.core.tests.assertions import assert_error


@pytest.fixture
def tokens(technician):
    return create_session(technician)


def get_me(access_token):
    return create_bearer_client(access_token).get("/api/me")


@pytest.mark.parametrize(("age_minutes", "status_code"), [(14, 200), (16, 401)])
def test_access_token_lasts_15_minutes(tokens, time_machine, age_minutes, status_code):
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert get_me(tokens["access"]).status_code == status_code


@pytest.mark.parametrize(("age_days", "status_code"), [(29, 200), (31, 401)])
def test_refresh_token_lasts_30_days(tokens, time_machine, age_days, status_code):
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    assert post_refresh(tokens["refresh"]).status_code == status_code


def test_refresh_token_can_be_used_again(tokens):
    post_refresh(tokens["refresh"])

    assert get_me(post_refresh(tokens["refresh"]).json()["access"]).status_code == 200


def test_refreshed_token_carries_the_current_role(technician, tokens):
    apply_changes(technician, {"role": Role.CENTRE_MANAGER})

    access_token = AccessToken(post_refresh(tokens["refresh"]).json()["access"])

    assert access_token["role"] == "centre_manager"


def test_authorisation_ignores_a_stale_role_claim(admin_user, admin_client, centre):
    apply_changes(admin_user, {"role": Role.TECHNICIAN, "centre": centre})

    assert admin_client.get("/api/employees").status_code == 403


def test_refresh_token_is_not_an_access_token(tokens):
    assert_error(get_me(tokens["refresh"]), 401, "token_not_valid")


def test_access_token_is_not_a_refresh_token(tokens):
    assert_error(post_refresh(tokens["access"]), 401, "token_not_valid")


@pytest.mark.parametrize("text", ["not-a-token", "a.b.c", "é.é.é"])
def test_malformed_token_returns_401(db, text):
    assert_error(post_refresh(text), 401, "token_not_valid")


def test_refresh_for_a_deleted_user_returns_401(technician, tokens):
    technician.delete()

    assert_error(post_refresh(tokens["refresh"]), 401, "token_not_valid")


def test_sign_out_revokes_both_tokens(anonymous_client, tokens):
    anonymous_client.post("/api/auth/logout", {"refresh": tokens["refresh"]})

    assert get_me(tokens["access"]).status_code == 401
    assert post_refresh(tokens["refresh"]).status_code == 401


def test_sign_out_keeps_other_sessions(anonymous_client, technician, tokens):
    anonymous_client.post("/api/auth/logout", {"refresh": create_session(technician)["refresh"]})

    assert post_refresh(tokens["refresh"]).status_code == 200


def test_sign_out_can_be_repeated(anonymous_client, tokens):
    body = {"refresh": tokens["refresh"]}
    anonymous_client.post("/api/auth/logout", body)

    assert anonymous_client.post("/api/auth/logout", body).status_code == 204


def test_password_change_revokes_refresh_tokens(technician, tokens):
    change_password(user=technician, new_password="a-new-password")

    assert post_refresh(tokens["refresh"]).status_code == 401


def test_sign_in_deletes_expired_sessions(technician, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=31))

    post_login(technician.email, PASSWORD)

    assert technician.sessions.count() == 1
