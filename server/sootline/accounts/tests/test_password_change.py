import pytest

from sootline.accounts.tests.clients import (
    create_api_client,
    create_bearer_client,
    post_login,
    post_refresh,
)
from sootline.accounts.tests.factories import NEW_PASSWORD, PASSWORD
from sootline.accounts.tokens import create_session
from sootline.core.tests.assertions import assert_error
from sootline.notifications.models import PushDevice


def post_change(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"current_password": current_password, "new_password": new_password}
    return client.post("/api/me/change-password", body)


def test_returned_tokens_are_valid(oem_client):
    tokens = post_change(oem_client).json()

    assert create_bearer_client(tokens["access"]).get("/api/me").status_code == 200
    assert post_refresh(tokens["refresh"]).status_code == 200


def test_callers_former_tokens_are_revoked(oem_user):
    tokens = create_session(oem_user)

    post_change(create_bearer_client(tokens["access"]))

    assert_error(post_refresh(tokens["refresh"]), 401, "token_not_valid")


def test_other_devices_are_signed_out(oem_client, oem_user):
    other_device = create_api_client(oem_user)

    post_change(oem_client)

    assert other_device.get("/api/me").status_code == 401


def test_only_the_new_password_signs_in(oem_client, oem_user):
    post_change(oem_client)

    assert post_login(oem_user.email, NEW_PASSWORD).status_code == 200
    assert post_login(oem_user.email, PASSWORD).status_code == 401


def test_only_the_callers_push_device_is_kept(oem_client, oem_user):
    PushDevice.objects.create(session=oem_user.sessions.get(), platform="ios", token="caller")
    PushDevice.objects.create(session=oem_user.sessions.create(), platform="ios", token="other")

    post_change(oem_client)

    assert PushDevice.objects.get().token == "caller"


def test_user_is_notified_by_email(oem_client, oem_user, outbox):
    post_change(oem_client)

    assert [(message.to, message.subject) for message in outbox] == [
        ([oem_user.email], "Your Sootline password was changed")
    ]


@pytest.mark.parametrize(
    ("overrides", "attr", "code"),
    [
        ({"current_password": "wrong"}, "current_password", "incorrect_password"),
        ({"new_password": PASSWORD}, "new_password", "password_unchanged"),
        ({"new_password": "xq7"}, "new_password", "password_too_short"),
    ],
)
def test_invalid_change_is_refused(oem_client, overrides, attr, code):
    assert_error(post_change(oem_client, **overrides), 400, code, attr)


def test_wrong_passwords_are_throttled(oem_client, set_throttle_rate):
    set_throttle_rate("failed_sign_in_account", "1/hour")
    post_change(oem_client, "wrong")

    assert_error(post_change(oem_client), 429, "throttled")
