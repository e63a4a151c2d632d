from functools import partial

import pytest

from sootline.accounts.services.passwords import change_password
from sootline.accounts.tests.clients import create_api_client, create_bearer_client
from sootline.accounts.tokens import create_session
from sootline.core.tests.assertions import assert_error
from sootline.core.tests.concurrency import run_concurrently
from sootline.notifications.models import PushDevice
from sootline.notifications.tests.factories import build_registration


def register_device(client, **fields):
    registration = build_registration(**fields)
    assert client.post("/api/push-devices", registration).status_code == 204
    return registration


def list_tokens(user):
    return sorted(PushDevice.objects.filter(session__user=user).values_list("token", flat=True))


def test_user_keeps_a_device_for_each_session(oem_user):
    register_device(create_api_client(oem_user), token="phone")
    register_device(create_api_client(oem_user), token="tablet", platform="ios")

    assert list_tokens(oem_user) == ["phone", "tablet"]


def test_repeated_registration_makes_one_device(oem_user, oem_client):
    register_device(oem_client, **register_device(oem_client, token="phone"))

    assert list_tokens(oem_user) == ["phone"]


def test_new_token_replaces_the_sessions_old_one(oem_user, oem_client):
    register_device(oem_client, token="old")
    register_device(oem_client, token="new")

    assert list_tokens(oem_user) == ["new"]


def test_token_moves_to_the_account_that_registered_it_last(
    oem_user, oem_client, technician, technician_client
):
    register_device(oem_client, token="phone")
    register_device(technician_client, token="phone")

    assert (list_tokens(oem_user), list_tokens(technician)) == ([], ["phone"])


def test_device_is_unregistered_without_a_session(oem_user, oem_client, anonymous_client):
    registration = register_device(oem_client)

    anonymous_client.delete(f"/api/push-devices/{registration['id']}")

    assert list_tokens(oem_user) == []


def test_late_unregistration_keeps_the_next_users_device(
    oem_client, technician, technician_client, anonymous_client
):
    first_registration = register_device(oem_client, token="phone")
    register_device(technician_client, token="phone")

    anonymous_client.delete(f"/api/push-devices/{first_registration['id']}")

    assert list_tokens(technician) == ["phone"]


def test_sign_out_removes_only_that_sessions_device(oem_user, oem_client, anonymous_client):
    tokens = create_session(oem_user)
    register_device(create_bearer_client(tokens["access"]), token="phone")
    register_device(oem_client, token="tablet")

    anonymous_client.post("/api/auth/logout", {"refresh": tokens["refresh"]})

    assert list_tokens(oem_user) == ["tablet"]


def test_password_change_removes_every_device(oem_user, oem_client):
    register_device(oem_client)

    change_password(user=oem_user, new_password="another-long-password")

    assert list_tokens(oem_user) == []


@pytest.mark.parametrize("token", ["../other", "two words", ".."])
def test_token_of_another_alphabet_is_refused(oem_client, token):
    response = oem_client.post("/api/push-devices", build_registration(token=token))

    assert_error(response, 400, "invalid", "token")


@pytest.mark.django_db(transaction=True)
def test_simultaneous_registrations_of_a_token_leave_one_device(oem_user):
    clients = [create_api_client(oem_user) for _ in range(5)]

    responses = run_concurrently(
        [
            partial(client.post, "/api/push-devices", build_registration(token="phone"))
            for client in clients
        ]
    )

    assert {response.status_code for response in responses} <= {204, 409}
    assert list_tokens(oem_user) == ["phone"]
